import { readFileSync } from 'node:fs';
import { readPlist, readText } from './nativeFiles';

const appInfo = readPlist('ios/Coatpeg/Info.plist');

test.each(['Coatpeg', 'CoatpegShare', 'CoatpegWidget'])(
  'the privacy manifest of %s declares no tracking or data collection',
  target => {
    expect(readPlist(`ios/${target}/PrivacyInfo.xcprivacy`)).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  },
);

test('the App Group directories are excluded from backups', () => {
  expect(readText('ios/Shared/AppGroup.swift')).toContain(
    'isExcludedFromBackup = true',
  );
});

test('usage strings cover only the calendar, camera and photos', () => {
  const usageStrings = Object.entries(appInfo).filter(([key]) =>
    key.endsWith('UsageDescription'),
  );
  const explanation = expect.stringContaining('Coatpeg');

  expect(Object.fromEntries(usageStrings)).toEqual({
    NSCalendarsFullAccessUsageDescription: explanation,
    NSCalendarsUsageDescription: explanation,
    NSCameraUsageDescription: explanation,
    NSPhotoLibraryUsageDescription: explanation,
  });
});

test('requests to the internet require TLS', () => {
  expect(appInfo.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});

test('"Open in" delivers a copy, never the original document', () => {
  expect(appInfo.LSSupportsOpeningDocumentsInPlace).toBe(false);
});

test('the app icon has no alpha channel, which the App Store rejects', () => {
  const COLOR_TYPE_OFFSET = 25;
  const RGB_COLOR_TYPE = 2;
  const png = readFileSync(
    'ios/Coatpeg/Images.xcassets/AppIcon.appiconset/light.png',
  );

  expect(png[COLOR_TYPE_OFFSET]).toBe(RGB_COLOR_TYPE);
});
