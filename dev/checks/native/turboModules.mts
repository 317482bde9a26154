import { basename } from 'node:path';
import { checkAndroidModule } from './androidModule.mjs';
import { checkIosModule } from './iosModule.mjs';
import { listFiles, runTool } from './support.mjs';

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
    .flatMap(name => [
      ...checkIosModule(name, codegenDirectory),
      ...checkAndroidModule(name, codegenDirectory),
    ]);
}
