import { readFileSync } from 'node:fs';
import { DOMParser } from '@xmldom/xmldom';
import plist from 'plist';

export const ANDROID_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
export const ANDROID_RESOURCES = 'android/app/src/main/res';
export const KOTLIN_SOURCES = 'android/app/src/main/java/app/coatpeg';

export function readText(path) {
  return readFileSync(path, 'utf8');
}

export function readPlist(path) {
  return plist.parse(readText(path));
}

export function readXml(path) {
  return new DOMParser().parseFromString(readText(path).trim(), 'text/xml');
}

export function findElements(parent, tagName) {
  return [...parent.getElementsByTagName(tagName)];
}

/** Returns `attribute` from each `tagName` element under `parent` that has it. */
export function findAttributes(parent, tagName, attribute) {
  return findElements(parent, tagName)
    .map(element => element.getAttribute(attribute))
    .filter(Boolean);
}
