import { findAll, findMissingFragments, readText } from './support.mjs';

// The CLI ignores `javaPackageName`; the Gradle build applies it.
const SPECS_DIRECTORY =
  'android/app/build/generated/source/codegen/java/com/facebook/fbreact/specs';
const SOURCE_DIRECTORY = 'android/app/src/main/java/app/coatpeg';

/** Converts `run(double index)` to `override fun run(index: Double)`. */
function convertToKotlin(javaSignature: string): string {
  const signature = javaSignature
    .replace(
      /\b(double|boolean)\b/g,
      type => type[0]!.toUpperCase() + type.slice(1),
    )
    .replace(/(\w+) (\w+)/g, '$2: $1');
  return `override fun ${signature}`;
}

/** `name` is the spec's name without the "Native" prefix. */
export function* checkAndroidModule(name: string, codegenDirectory: string) {
  const spec = readText(
    `${codegenDirectory}/${SPECS_DIRECTORY}/Native${name}Spec.java`,
  );
  const { codegenConfig } = JSON.parse(readText('package.json'));
  const expectedFragments = {
    [`modules/${name}Module.kt`]: [
      `import ${codegenConfig.android.javaPackageName}.Native${name}Spec`,
      ...findAll(spec, /public abstract \w+ (.*);/g).map(convertToKotlin),
      ...findAll(spec, /void (emitOn\w+\(\))/g),
    ],
    'modules/CoatpegPackage.kt': [`Native${name}Spec.NAME to ::${name}Module`],
    'MainApplication.kt': ['add(CoatpegPackage())'],
  };
  for (const [fileName, fragments] of Object.entries(expectedFragments)) {
    yield* findMissingFragments(`${SOURCE_DIRECTORY}/${fileName}`, fragments);
  }
}
