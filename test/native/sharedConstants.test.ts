// Values that TypeScript, Swift and Kotlin must each declare.
import { dependencies } from '../../package.json';
import { WEEK_DEEP_LINK } from '../../src/constants/deepLinks';
import { MAX_IMPORT_MEGABYTES } from '../../src/constants/limits';
import { DARK_PALETTE, LIGHT_PALETTE } from '../../src/constants/theme';
import { ITEM_KINDS } from '../../src/types/items';
import {
  ANDROID_RESOURCES,
  KOTLIN_SOURCES,
  readPlist,
  readText,
} from './nativeFiles';

test.each([
  'ios/Shared/ShareWriter.swift',
  `${KOTLIN_SOURCES}/share/Attachments.kt`,
])('%s has the import size limit', path => {
  const [, megabytes] = readText(path).match(/max_?megabytes = (\d+)/i);
  expect(Number(megabytes)).toBe(MAX_IMPORT_MEGABYTES);
});

test('the iOS model schema has the item kinds', () => {
  const [, kinds] = readText('ios/Coatpeg/Reader/OnDeviceModel.swift').match(
    /anyOf: (\[.*\])/,
  );
  expect(JSON.parse(kinds)).toEqual(ITEM_KINDS);
});

test.each([
  ['ios/CoatpegWidget/WidgetSnapshot.swift', /(?<=let )\w+(?=:)/g],
  [`${KOTLIN_SOURCES}/widget/SnapshotStorage.kt`, /(?<=json\.get\w+\(")\w+/g],
])('%s reads only fields that the snapshot has', (path, fieldPattern) => {
  const snapshotFields = readText('src/services/widget.ts').match(
    /(?<=^ +)\w+(?=:)/gm,
  );
  expect(snapshotFields).toEqual(
    expect.arrayContaining(readText(path).match(fieldPattern)),
  );
});

test.each([
  'ios/Shared/AppLink.swift',
  `${KOTLIN_SOURCES}/widget/WidgetViews.kt`,
])('%s has the Week deep link', path => {
  expect(readText(path)).toContain(`"${WEEK_DEEP_LINK}"`);
});

test('iOS registers the scheme of the deep link', () => {
  const [urlType] = readPlist('ios/Coatpeg/Info.plist').CFBundleURLTypes;
  expect(urlType.CFBundleURLSchemes).toEqual([WEEK_DEEP_LINK.split(':')[0]]);
});

test.each([
  ['"CoatpegAppGroup"', 'ios/Shared/AppGroup.swift'],
  ['"completed-items"', 'ios/Shared/AppGroup.swift'],
  ['"CoatpegItemCompleted"', 'ios/Coatpeg/AppNotification.swift'],
])('the Notifee patch shares %s with %s', (literal, path) => {
  const version = dependencies['@notifee/react-native'];
  expect(readText(`patches/@notifee+react-native+${version}.patch`)).toContain(
    literal,
  );
  expect(readText(path)).toContain(literal);
});

test('the app and react-native-pdf use the same Pdfium version', () => {
  const [dependency] = readText(
    'node_modules/react-native-pdf/android/build.gradle',
  ).match(/io\.legere:pdfiumandroid:[\d.]+/);
  expect(readText('android/app/build.gradle')).toContain(`"${dependency}"`);
});

describe('the launch screen has the theme background', () => {
  const backgrounds = [LIGHT_PALETTE.background, DARK_PALETTE.background];

  test('on iOS', () => {
    const { colors } = JSON.parse(
      readText(
        'ios/Shared/Colors.xcassets/ScreenBackground.colorset/Contents.json',
      ),
    );
    const hexColors = colors
      .map(({ color }) => color.components)
      .map(({ red, green, blue }) =>
        `#${red}${green}${blue}`.replaceAll('0x', ''),
      );
    expect(hexColors).toEqual(backgrounds);
  });

  test('on Android', () => {
    const hexColors = ['values', 'values-night'].map(
      directory =>
        readText(`${ANDROID_RESOURCES}/${directory}/colors.xml`).match(
          /"screen_background">(#\w+)/,
        )[1],
    );
    expect(hexColors).toEqual(backgrounds);
  });
});
