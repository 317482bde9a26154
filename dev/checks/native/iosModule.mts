import { findAll, readText } from './support.mjs';

const SPECS_HEADER =
  'build/generated/ios/ReactCodegen/CoatpegSpecs/CoatpegSpecs.h';

function readOnOneLine(path: string): string {
  return readText(path).replace(/\s+/g, ' ');
}

/** `name` is the spec's name without the "Native" prefix. */
export function* checkIosModule(name: string, codegenDirectory: string) {
  const wrapperPath = `ios/Coatpeg/Modules/RCTNative${name}.mm`;
  const swiftPath = `ios/Coatpeg/Modules/${name}Module.swift`;
  const wrapper = readOnOneLine(wrapperPath);
  const [spec = ''] = findAll(
    readOnOneLine(`${codegenDirectory}/${SPECS_HEADER}`),
    new RegExp(`@protocol Native${name}Spec (.*?) namespace`, 'g'),
  );
  if (!spec) {
    yield `Codegen produced no Native${name}Spec protocol`;
  }

  const expectedFragments = [
    ...findAll(spec, /(- \(void\)[^;]*\)reject);/g),
    ...findAll(spec, /(emitOn\w+)/g).map(emitter => `[self ${emitter}]`),
    `return @"Native${name}";`,
    `facebook::react::Native${name}SpecJSI`,
  ];
  for (const fragment of expectedFragments) {
    if (!wrapper.includes(fragment)) {
      yield `${wrapperPath} lacks: ${fragment}`;
    }
  }

  for (const call of findAll(
    wrapper,
    new RegExp(`\\[${name}Module (.*?)\\];`, 'g'),
  )) {
    const selector = findAll(call, /(\w+:)/g).join('');
    if (!readText(swiftPath).includes(`@objc(${selector})`)) {
      yield `${swiftPath} lacks the selector ${selector}`;
    }
  }

  const { codegenConfig } = JSON.parse(readText('package.json'));
  if (
    codegenConfig.ios.modulesProvider[`Native${name}`] !== `RCTNative${name}`
  ) {
    yield `package.json does not register RCTNative${name} in modulesProvider`;
  }
}
