import plist, { type PlistObject } from 'plist';
import { findMissingFragments, listFiles, readText } from './support.mjs';

const CONFIG_PATH = 'ios/Config/Project.xcconfig';
const ENTITLEMENTS_PATH = 'Config/AppGroup.entitlements';
const GROUP_SETTING = '$(COATPEG_APP_GROUP)';

function readPlistValue(path: string, key: string): string {
  return String((plist.parse(readText(path)) as PlistObject)[key]);
}

/** Checks that every target takes its App Group from the one build setting. */
export function* checkAppGroup() {
  yield* findMissingFragments(CONFIG_PATH, [
    'COATPEG_APP_GROUP = group.',
    `CODE_SIGN_ENTITLEMENTS = ${ENTITLEMENTS_PATH}`,
  ]);

  const references = [
    {
      path: `ios/${ENTITLEMENTS_PATH}`,
      key: 'com.apple.security.application-groups',
    },
    ...listFiles('ios/*/Info.plist').map(path => ({
      path,
      key: 'CoatpegAppGroup',
    })),
  ];
  for (const { path, key } of references) {
    if (readPlistValue(path, key) !== GROUP_SETTING) {
      yield `${path}: ${key} must be ${GROUP_SETTING}`;
    }
  }

  for (const path of listFiles('ios/*.swift', 'ios/*.pbxproj', 'patches')) {
    if (
      /"group\.|CODE_SIGN_ENTITLEMENTS|COATPEG_APP_GROUP/.test(readText(path))
    ) {
      yield `${path} overrides the App Group that ${CONFIG_PATH} sets`;
    }
  }
}
