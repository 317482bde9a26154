import { existsSync } from 'node:fs';
import { basename } from 'node:path';
import { checkAndroidModule } from './androidModule.mjs';
import { checkCppModule } from './cppModule.mjs';
import { checkIosModule } from './iosModule.mjs';
import { findMissingFragments, listFiles, runTool } from './support.mjs';

function* checkModule(name: string, codegenDirectory: string) {
  yield* findMissingFragments('package.json', [
    `"Native${name}": "RCTNative${name}"`,
  ]);
  if (existsSync(`cpp/${name}Module.h`)) {
    yield* checkCppModule(name, codegenDirectory);
  } else {
    yield* checkIosModule(name, codegenDirectory);
    yield* checkAndroidModule(name, codegenDirectory);
  }
}

/** Runs codegen on the specs and compares both platforms with its output. */
export function checkTurboModules(codegenDirectory: string): string[] {
  const codegenProblems = runTool('node_modules/.bin/react-native', [
    'codegen',
    '--platform=all',
    '--source=app',
    `--outputPath=${codegenDirectory}`,
  ]);
  if (codegenProblems.length) {
    return codegenProblems;
  }
  return listFiles('src/services/phone/specs/Native*.ts')
    .map(path => basename(path, '.ts').replace('Native', ''))
    .flatMap(name => [...checkModule(name, codegenDirectory)]);
}
