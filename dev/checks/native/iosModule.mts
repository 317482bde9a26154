import { findAll, findMissingFragments, readAsOneLine } from './support.mjs';

const SPECS_HEADER =
  'build/generated/ios/ReactCodegen/CoatpegSpecs/CoatpegSpecs.h';

/** Converts `run:path promise:promise` to `run:promise:`. */
function getSelector(message: string): string {
  return findAll(message, /(\w+:)/g).join('') || message;
}

/** `name` is the spec's name without the "Native" prefix. */
export function* checkIosModule(name: string, codegenDirectory: string) {
  const [spec] = findAll(
    readAsOneLine(`${codegenDirectory}/${SPECS_HEADER}`),
    new RegExp(`@protocol Native${name}Spec (.*?) namespace`, 'g'),
  );
  if (!spec) {
    throw new Error(`Codegen produced no Native${name}Spec protocol`);
  }

  const wrapperPath = `ios/Coatpeg/Modules/RCTNative${name}.mm`;
  const protocol = spec.slice(0, spec.indexOf('@end'));
  yield* findMissingFragments(wrapperPath, [
    ...findAll(protocol, /(- \([^;]*);/g),
    ...findAll(spec, /(emitOn\w+)/g).map(emitter => `[self ${emitter}]`),
    `return @"Native${name}";`,
    `facebook::react::Native${name}SpecJSI`,
  ]);

  const messages = findAll(
    readAsOneLine(wrapperPath),
    new RegExp(`\\[${name}Module (.*?)\\];`, 'g'),
  );
  yield* findMissingFragments(
    `ios/Coatpeg/Modules/${name}Module.swift`,
    messages.map(message => `@objc(${getSelector(message)})`),
  );
}
