import { createPhonePickers } from '../../src/services/phone/pickers';

const DOCUMENT = {
  uri: 'content://mail/1',
  name: 'Trip.pdf',
  type: 'application/pdf',
};

function pickDocuments(overrides = {}) {
  const documentPicker = {
    errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
    isErrorWithCode: error => 'code' in error,
    pick: async () => [DOCUMENT],
    keepLocalCopy: async ({ files }) => [
      {
        status: 'success',
        localUri: `file:///My%20Caches/${files[0].fileName}`,
      },
    ],
    ...overrides,
  };
  return createPhonePickers(documentPicker, {}).pickDocuments();
}

const takePhoto = response =>
  createPhonePickers({}, { launchCamera: async () => response }).takePhoto();

test('a document is its local copy under the sender’s name', async () => {
  expect(await pickDocuments()).toEqual([
    {
      path: '/My Caches/document',
      name: 'Trip.pdf',
      mimeType: 'application/pdf',
    },
  ]);
});

test('cancelling the document picker gives no files', async () => {
  const pick = () => Promise.reject({ code: 'OPERATION_CANCELED' });
  expect(await pickDocuments({ pick })).toEqual([]);
});

test('a failed copy rejects although keepLocalCopy resolves', async () => {
  const keepLocalCopy = async () => [
    { status: 'error', copyError: 'No space' },
  ];
  await expect(pickDocuments({ keepLocalCopy })).rejects.toThrow('No space');
});

test('a photo has a path and no display name', async () => {
  const assets = [
    { uri: 'file:///tmp/1.jpg', fileName: '1.jpg', type: 'image/jpg' },
  ];
  expect(await takePhoto({ assets })).toEqual([
    { path: '/tmp/1.jpg', name: '', mimeType: 'image/jpg' },
  ]);
});

test('cancelling the camera gives no files', async () => {
  expect(await takePhoto({ didCancel: true })).toEqual([]);
});

test('the camera opens full screen', async () => {
  const launchCamera = jest.fn(async () => ({ didCancel: true }));
  await createPhonePickers({}, { launchCamera }).takePhoto();
  expect(launchCamera).toHaveBeenCalledWith(
    expect.objectContaining({ presentationStyle: 'fullScreen' }),
  );
});

test('a camera errorCode rejects although launchCamera resolves', async () => {
  await expect(takePhoto({ errorCode: 'permission' })).rejects.toThrow(
    'permission',
  );
});
