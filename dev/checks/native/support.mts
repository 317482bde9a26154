import { execFileSync, spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

export function readText(path: string): string {
  return readFileSync(path, 'utf8');
}

export function readAsOneLine(path: string): string {
  return readText(path).replace(/\s+/g, ' ');
}

/** Lists the files that Git does not ignore. In a pathspec, `*` matches `/`. */
export function listFiles(...pathspecs: string[]): string[] {
  const options = ['--cached', '--others', '--exclude-standard'];
  return execFileSync('git', ['ls-files', ...options, ...pathspecs])
    .toString()
    .split('\n')
    .filter(existsSync);
}

/** Returns the first capture group of each match of the global `pattern`. */
export function findAll(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(match => match[1]!);
}

/** Returns one problem for each of `fragments` that the file at `path` lacks. */
export function findMissingFragments(
  path: string,
  fragments: string[],
): string[] {
  const text = readAsOneLine(path);
  return fragments
    .filter(fragment => !text.includes(fragment))
    .map(fragment => `${path} lacks: ${fragment}`);
}

/** Returns the tool's output as one problem if it fails, and otherwise none. */
export function runTool(command: string, args: string[]): string[] {
  const result = spawnSync(command, args, { encoding: 'utf8' });
  if (result.error) {
    return [
      `Cannot run ${command} (${result.error.message}). See docs/building.md.`,
    ];
  }
  const output = `${result.stdout}${result.stderr}`.trim();
  return result.status === 0 ? [] : [`${command} failed:\n${output}`];
}
