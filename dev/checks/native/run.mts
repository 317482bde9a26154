// Checks ios/ and android/ as far as is possible without the platform SDKs.
// Usage: npm run check:native [-- <check name>...]
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { checkAndroidResources } from './androidResources.mjs';
import { checkAppGroup } from './appGroup.mjs';
import { checkKotlinSyntax } from './kotlinSyntax.mjs';
import { checkKotlinTests } from './kotlinTests.mjs';
import { checkPatches } from './patches.mjs';
import { checkSwiftSyntax } from './swiftSyntax.mjs';
import { checkTurboModules } from './turboModules.mjs';
import { checkXcodeProject } from './xcodeProject.mjs';
import { checkXmlSyntax } from './xmlSyntax.mjs';

/** Returns one message for each problem, or throws. */
type Check = (temporaryDirectory: string) => Iterable<string>;

const CHECKS: Record<string, Check> = {
  turboModules: checkTurboModules,
  swiftSyntax: checkSwiftSyntax,
  kotlinSyntax: checkKotlinSyntax,
  kotlinTests: checkKotlinTests,
  xmlSyntax: checkXmlSyntax,
  androidResources: checkAndroidResources,
  xcodeProject: checkXcodeProject,
  appGroup: checkAppGroup,
  patches: checkPatches,
};

function runCheck(name: string): string[] {
  const check = CHECKS[name];
  if (!check) {
    return [`Unknown check. Choose from: ${Object.keys(CHECKS).join(', ')}`];
  }
  const temporaryDirectory = mkdtempSync(join(tmpdir(), 'coatpeg-native-'));
  try {
    return [...check(temporaryDirectory)];
  } catch (error) {
    return [String(error)];
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
}

const requestedNames = process.argv.slice(2);
const names = requestedNames.length ? requestedNames : Object.keys(CHECKS);
for (const name of names) {
  const problems = runCheck(name);
  console.log(`${problems.length ? 'FAIL' : 'ok  '} ${name}`);
  for (const problem of problems) {
    console.log(problem.replace(/^/gm, '     '));
    process.exitCode = 1;
  }
}
