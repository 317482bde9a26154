import { createPhoneFiles } from '../../src/services/phone/files';
import { createPhoneIncomingShares } from '../../src/services/phone/incomingShares';
import { createFakeFileSystem } from '../fakes/fileSystem';

const UUID = '3F2504E0-4F89-11D3-9A0C-0305E82C3301';
const TWO_HOURS_MS = 2 * 60 * 60 * 1000;

let fileSystem;
beforeEach(async () => {
  fileSystem = createFakeFileSystem();
  await fileSystem.mkdir(`${fileSystem.root}/inbox`);
});
afterEach(() => fileSystem.deleteRoot());

function createShares(clockOffsetMs = 0) {
  return createPhoneIncomingShares(
    fileSystem,
    { getInboxDirectory: async () => `${fileSystem.root}/inbox` },
    { now: () => new Date(Date.now() + clockOffsetMs) },
  );
}

function addNativeShare(id, receivedAt = '2027-03-01T08:15:30.000Z') {
  const files = [
    { fileName: '0.pdf', name: 'Trip.pdf', mimeType: 'application/pdf' },
  ];
  fileSystem.addFile(
    `inbox/${id}/manifest.json`,
    JSON.stringify({ receivedAt, files, failure: null }),
  );
  return fileSystem.addFile(`inbox/${id}/0.pdf`, '%PDF');
}

describe('files', () => {
  test('a temporary file holds every byte value', async () => {
    const files = createPhoneFiles(fileSystem);
    const bytes = Uint8Array.from({ length: 256 }, (_, index) => index);
    const path = await files.writeTemporaryFile(bytes);
    expect([...(await files.readBytes(path))]).toEqual([...bytes]);
  });

  test.each([
    ['abcdef', 4],
    ['ab', 2],
    ['', 0],
  ])('reading at most 4 bytes of "%s" gives %i', async (content, byteCount) => {
    const path = fileSystem.addFile('file', content);
    expect(await createPhoneFiles(fileSystem).readBytes(path, 4)).toHaveLength(
      byteCount,
    );
  });

  test('a URI escapes the reserved characters of its path', async () => {
    expect(await createPhoneFiles(fileSystem).getUri('/a b/#1.jpg')).toBe(
      'file:///a%20b/%231.jpg',
    );
  });
});

describe('listShares', () => {
  test('reads a share that native code stored', async () => {
    const path = addNativeShare('a');
    expect(await createShares().listShares()).toEqual([
      {
        id: 'a',
        receivedAt: '2027-03-01T08:15:30.000Z',
        files: [{ path, name: 'Trip.pdf', mimeType: 'application/pdf' }],
        failure: null,
      },
    ]);
  });

  test('returns the oldest first', async () => {
    addNativeShare('a', '2027-03-02T00:00:00.000Z');
    addNativeShare('b', '2027-03-01T00:00:00.000Z');
    expect(await createShares().listShares()).toMatchObject([
      { id: 'b' },
      { id: 'a' },
    ]);
  });

  test('omits a share that is still being written', async () => {
    fileSystem.addFile('inbox/a/0.pdf');
    expect(await createShares().listShares()).toEqual([]);
  });

  test('reports an invalid manifest as a failed share', async () => {
    fileSystem.addFile('inbox/a/manifest.json', '{"rece');
    expect(await createShares().listShares()).toMatchObject([
      { failure: 'copyFailed' },
    ]);
  });
});

describe('adding a share', () => {
  test('never uses the sender’s file name as a path', async () => {
    const path = fileSystem.addFile(`Caches/${UUID}/document`);
    const { id } = await createShares().addFiles([
      { path, name: '../letter.pdf', mimeType: 'application/pdf' },
    ]);
    expect(fileSystem.listFiles()).toEqual([
      `inbox/${id}/0.pdf`,
      `inbox/${id}/manifest.json`,
    ]);
  });

  test('deletes the image picker’s second copy', async () => {
    const path = fileSystem.addFile('Caches/rn_image_picker_lib_temp_1.jpg');
    const copyPath = fileSystem.addFile(
      'Caches/rn_image_picker_lib_temp_2.jpg',
    );
    await createShares().addFiles([{ path, name: '', mimeType: 'image/jpg' }]);
    expect(await fileSystem.exists(copyPath)).toBe(false);
  });

  test('stores text as UTF-8', async () => {
    const { files } = await createShares().addText('£5 for Siân');
    expect(await fileSystem.readFile(files[0].path)).toBe('£5 for Siân');
  });

  test('leaves nothing in the inbox when a file cannot be moved', async () => {
    const files = [
      fileSystem.addFile('page'),
      `${fileSystem.root}/missing`,
    ].map(path => ({ path, name: '', mimeType: '' }));
    await expect(createShares().addFiles(files)).rejects.toThrow('ENOENT');
    expect(fileSystem.listFiles()).toEqual([]);
  });
});

test('deleteShare is idempotent', async () => {
  addNativeShare('a');
  await createShares().deleteShare('a');
  await createShares().deleteShare('a');
  expect(fileSystem.listFiles()).toEqual([]);
});

describe('deleteOrphanedFiles', () => {
  test.each([
    `Caches/${UUID}/document`,
    'Caches/rn_image_picker_lib_temp_1.jpg',
    'Caches/letters/attachment',
    `tmp/${UUID}.jpg`,
    'tmp/app.coatpeg-Inbox/Trip.pdf',
    'inbox/abandoned/0.pdf',
  ])('deletes %s', async path => {
    fileSystem.addFile(path);
    await createShares(TWO_HOURS_MS).deleteOrphanedFiles();
    expect(fileSystem.listFiles()).toEqual([]);
  });

  test('keeps waiting shares and unrelated caches', async () => {
    addNativeShare('a');
    fileSystem.addFile('Caches/image_cache/entry');
    await createShares(TWO_HOURS_MS).deleteOrphanedFiles();
    expect(fileSystem.listFiles()).toHaveLength(3);
  });

  test('keeps a share that the extension may still be writing', async () => {
    fileSystem.addFile('inbox/a/0.pdf');
    await createShares().deleteOrphanedFiles();
    expect(fileSystem.listFiles()).toEqual(['inbox/a/0.pdf']);
  });
});
