import { listFiles, runTool } from './support.mjs';

/** A patch can be reversed only if node_modules contains all of it. */
export function checkPatches(): string[] {
  return listFiles('patches/*.patch').flatMap(path =>
    runTool('git', ['apply', '--reverse', '--check', path]),
  );
}
