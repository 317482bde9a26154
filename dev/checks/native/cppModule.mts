import { findAll, findMissingFragments, readAsOneLine } from './support.mjs';

const SPECS_HEADER = 'build/generated/ios/ReactCodegen/CoatpegSpecsJSI.h';

/** `name` is the spec's name without the "Native" prefix. */
export function* checkCppModule(name: string, codegenDirectory: string) {
  const [spec] = findAll(
    readAsOneLine(`${codegenDirectory}/${SPECS_HEADER}`),
    new RegExp(`Native${name}CxxSpec : (.*?) private:`, 'g'),
  );
  if (!spec) {
    throw new Error(`Codegen produced no Native${name}CxxSpec class`);
  }

  yield* findMissingFragments(
    `cpp/${name}Module.h`,
    findAll(spec, /methodMap_\["(\w+)"\]/g).map(
      method => ` ${method}(jsi::Runtime&`,
    ),
  );
  yield* findMissingFragments(`ios/Coatpeg/Modules/RCTNative${name}.mm`, [
    `make_shared<facebook::react::${name}Module>`,
  ]);
  yield* findMissingFragments('android/app/src/main/jni/OnLoad.cpp', [
    `make_shared<${name}Module>`,
  ]);
}
