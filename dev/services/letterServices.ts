import { createStore, delMany, get, keys, set } from 'idb-keyval';
import type { Clock } from '../../src/services/device';
import { createLetterStorage, type RecordStore } from './letterStorage';
import { createBrowserPdfViewer } from './PdfViewer';
import { createBrowserPickers } from './pickers';

function createIndexedDbRecords(): RecordStore {
  const store = createStore('coatpeg-letters', 'records');
  return {
    get: path => get(path, store),
    set: (path, value) => set(path, value, store),
    deleteMany: paths => delMany(paths, store),
    listPaths: () => keys<string>(store),
  };
}

export type DevLetterServices = ReturnType<typeof createDevLetterServices>;

export function createDevLetterServices(clock: Clock) {
  const records = createIndexedDbRecords();
  const { files, incomingShares, receiveShare } = createLetterStorage(
    records,
    clock,
  );

  return {
    files,
    incomingShares,
    pickers: createBrowserPickers(files),
    PdfViewer: createBrowserPdfViewer(files),
    /** Shares `browserFiles` in as one letter, as another app would. */
    async shareFiles(browserFiles: File[]) {
      const contents = browserFiles.map(async file => ({
        bytes: new Uint8Array(await file.arrayBuffer()),
        name: file.name,
        mimeType: file.type,
      }));
      await receiveShare(await Promise.all(contents));
    },
  };
}
