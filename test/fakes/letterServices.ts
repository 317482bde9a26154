import {
  createLetterStorage,
  type FileContent,
} from '../../dev/services/letterStorage';
import type { Clock } from '../../src/services/device';

/** In-memory `files`, `incomingShares` and `pickers`, and a blank `PdfViewer`. */
export function createFakeLetterServices(clock: Clock) {
  const records = new Map();
  const storage = createLetterStorage(
    {
      get: async path => records.get(path),
      async set(path, value) {
        records.set(path, value);
      },
      deleteMany: async paths => paths.forEach(path => records.delete(path)),
      listPaths: async () => [...records.keys()],
    },
    clock,
  );

  const pickerResults: FileContent[][] = [];
  const pickFiles = () =>
    Promise.all(
      (pickerResults.shift() ?? []).map(async ({ bytes, ...file }) => ({
        ...file,
        path: await storage.files.writeTemporaryFile(bytes),
      })),
    );

  return {
    ...storage,
    pickers: {
      pickDocuments: pickFiles,
      pickPhotos: pickFiles,
      takePhoto: pickFiles,
    },
    PdfViewer: () => null,
    /** Each picker call consumes one entry, and is cancelled if there is none. */
    pickerResults,
    listStoredPaths: () => [...records.keys()],
  };
}
