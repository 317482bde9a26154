import { existsSync } from 'node:fs';
import { findAll, listFiles, readText } from './support.mjs';

const MAIN_DIRECTORY = 'android/app/src/main';

// Each pattern captures a resource's type and name.
const RESOURCE_FILE = /res\/([a-z]+)[\w-]*\/(\w+)\./g;
const VALUE_DEFINITION = /<(color|dimen|string|style) name="([\w.]+)"/g;
const ID_DEFINITION = /@\+(id)\/(\w+)/g;
const KOTLIN_REFERENCE = /(?<![\w.])R\.(\w+)\.(\w+)/g;
// AppCompat defines the resources whose names start with "abc_".
const XML_REFERENCE = /@([a-z]+)\/(?!abc_)([\w.]+)/g;

function findResources(text: string, ...patterns: RegExp[]): string[] {
  return patterns
    .flatMap(pattern => [...text.matchAll(pattern)])
    .map(([, type, name]) => `${type}/${name}`);
}

/** Checks that every referenced resource and manifest component exists. */
export function* checkAndroidResources() {
  const sourcePaths = listFiles(
    `${MAIN_DIRECTORY}/*.xml`,
    `${MAIN_DIRECTORY}/*.kt`,
  );
  const definedResources = new Set([
    ...findResources(listFiles(MAIN_DIRECTORY).join('\n'), RESOURCE_FILE),
    ...findResources(
      sourcePaths.map(readText).join('\n'),
      VALUE_DEFINITION,
      ID_DEFINITION,
    ),
  ]);
  for (const path of sourcePaths) {
    yield* findResources(readText(path), KOTLIN_REFERENCE, XML_REFERENCE)
      .filter(resource => !definedResources.has(resource))
      .map(resource => `${path} refers to the undefined resource ${resource}`);
  }

  const manifest = readText(`${MAIN_DIRECTORY}/AndroidManifest.xml`);
  for (const className of findAll(manifest, /android:name="(\.[\w.]+)"/g)) {
    const path = `${MAIN_DIRECTORY}/java/app/coatpeg${className.replaceAll(
      '.',
      '/',
    )}.kt`;
    if (!existsSync(path)) {
      yield `AndroidManifest.xml declares ${className}, but ${path} is missing`;
    }
  }
}
