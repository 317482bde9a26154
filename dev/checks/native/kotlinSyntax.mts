import { listFiles, runTool } from './support.mjs';

/** android/.editorconfig selects the rules. */
export function checkKotlinSyntax(): string[] {
  return runTool('ktlint', ['--relative', ...listFiles('android/*.kt')]);
}
