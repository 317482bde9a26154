import { existsSync } from 'node:fs';
import { dependencies } from '../../package.json';
import {
  ANDROID_MANIFEST,
  ANDROID_RESOURCES,
  findAttributes,
  findElements,
  KOTLIN_SOURCES,
  readText,
  readXml,
} from './nativeFiles';

const manifest = readXml(ANDROID_MANIFEST);
const [application] = findElements(manifest, 'application');

function listNames(document, tagName, { isRemoved }) {
  return findElements(document, tagName)
    .filter(
      element =>
        (element.getAttribute('tools:node') === 'remove') === isRemoved,
    )
    .map(element =>
      element.getAttribute('android:name').replace('android.permission.', ''),
    );
}

const keptPermissions = listNames(manifest, 'uses-permission', {
  isRemoved: false,
});
const removedPermissions = listNames(manifest, 'uses-permission', {
  isRemoved: true,
});

test('removes the metrics backend of ML Kit and Play Billing', () => {
  expect(listNames(manifest, 'service', { isRemoved: true })).toContain(
    'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery',
  );
});

describe('permissions', () => {
  test('are only those that a feature needs', () => {
    expect([...keptPermissions].sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'READ_CALENDAR',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
      'WAKE_LOCK',
      'WRITE_CALENDAR',
    ]);
  });

  test('that an npm library declares are each kept or removed explicitly', () => {
    const libraryPermissions = Object.keys(dependencies)
      .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
      .filter(existsSync)
      .flatMap(path =>
        listNames(readXml(path), 'uses-permission', { isRemoved: false }),
      );

    expect(libraryPermissions).not.toEqual([]);
    expect([...keptPermissions, ...removedPermissions]).toEqual(
      expect.arrayContaining(libraryPermissions),
    );
  });

  test.each([
    'SCHEDULE_EXACT_ALARM',
    'USE_FULL_SCREEN_INTENT',
    'FOREGROUND_SERVICE',
  ])("exclude %s, which Notifee's prebuilt core declares", permission => {
    expect(removedPermissions).toContain(permission);
  });
});

describe('backup', () => {
  test('is off', () => {
    expect(application.getAttribute('android:allowBackup')).toBe('false');
  });

  test('to the cloud excludes every storage domain', () => {
    const resource = application.getAttribute('android:dataExtractionRules');
    const rules = readXml(`${ANDROID_RESOURCES}/${resource.slice(1)}.xml`);
    const [cloudBackup] = findElements(rules, 'cloud-backup');

    expect(findAttributes(cloudBackup, 'exclude', 'domain')).toEqual([
      'root',
      'file',
      'database',
      'sharedpref',
      'external',
    ]);
  });

  test.each(['share/Inbox.kt', 'widget/SnapshotStorage.kt'])(
    'and device transfer exclude what %s writes',
    fileName => {
      expect(readText(`${KOTLIN_SOURCES}/${fileName}`)).toContain(
        'File(context.noBackupFilesDir,',
      );
    },
  );
});

test.each(['SEND', 'SEND_MULTIPLE', 'VIEW'])(
  '%s accepts every letter format',
  action => {
    const filter = findElements(manifest, 'intent-filter').find(element =>
      findAttributes(element, 'action', 'android:name').includes(
        `android.intent.action.${action}`,
      ),
    );

    expect(findAttributes(filter, 'data', 'android:mimeType')).toEqual(
      expect.arrayContaining([
        'application/pdf',
        'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
        'image/*',
        'message/rfc822',
        expect.stringMatching(/^text\//),
      ]),
    );
  },
);
