import uuid from 'react-native-uuid';
import type { Clock } from '../../src/services/device';
import type { FileStore, LocalFile } from '../../src/services/files';
import type {
  IncomingShare,
  IncomingShares,
} from '../../src/services/incomingShares';
import { createEmitter } from './emitter';

const TEMPORARY_DIRECTORY = '/temporary/';
const INBOX_DIRECTORY = '/inbox/';
const MANIFEST_NAME = 'manifest';

/** File contents and share manifests, keyed by path. */
export interface RecordStore {
  get<Value>(path: string): Promise<Value | undefined>;
  set(path: string, value: unknown): Promise<void>;
  deleteMany(paths: string[]): Promise<void>;
  listPaths(): Promise<string[]>;
}

export interface FileContent extends Omit<LocalFile, 'path'> {
  bytes: Uint8Array;
}

interface Manifest extends IncomingShare {
  /** Orders shares that arrive while the development clock is stopped. */
  sequenceNumber: number;
}

function createFileStore(records: RecordStore): FileStore {
  async function readBytes(path: string, maxBytes?: number) {
    const bytes = await records.get<Uint8Array<ArrayBuffer>>(path);
    if (!bytes) {
      throw new Error(`No such file: ${path}`);
    }
    return bytes.subarray(0, maxBytes);
  }

  return {
    readBytes,
    getSize: async path => (await readBytes(path)).length,
    async writeTemporaryFile(bytes) {
      const path = TEMPORARY_DIRECTORY + uuid.v4();
      await records.set(path, bytes);
      return path;
    },
    deleteFile: path => records.deleteMany([path]),
    getUri: async path =>
      URL.createObjectURL(new Blob([await readBytes(path)])),
  };
}

/** Creates a `FileStore` and `IncomingShares` that share `records`. */
export function createLetterStorage(records: RecordStore, clock: Clock) {
  const files = createFileStore(records);
  const shareEmitter = createEmitter();

  async function deleteDirectory(directory: string) {
    const paths = await records.listPaths();
    await records.deleteMany(paths.filter(path => path.startsWith(directory)));
  }

  async function listManifests(): Promise<Manifest[]> {
    const paths = await records.listPaths();
    const manifests = await Promise.all(
      paths
        .filter(path => path.endsWith(MANIFEST_NAME))
        .map(path => records.get<Manifest>(path)),
    );
    return manifests
      .filter(manifest => manifest !== undefined)
      .sort((first, second) => first.sequenceNumber - second.sequenceNumber);
  }

  async function storeShare(
    contents: FileContent[],
    failure: IncomingShare['failure'] = null,
  ): Promise<IncomingShare> {
    const id = uuid.v4();
    const directory = `${INBOX_DIRECTORY}${id}/`;
    const storedFiles = await Promise.all(
      contents.map(async ({ bytes, name, mimeType }, index) => {
        await records.set(directory + index, bytes);
        return { path: directory + index, name, mimeType };
      }),
    );
    const manifest: Manifest = {
      id,
      receivedAt: clock.now().toISOString(),
      files: storedFiles,
      failure,
      sequenceNumber: ((await listManifests()).at(-1)?.sequenceNumber ?? 0) + 1,
    };
    await records.set(directory + MANIFEST_NAME, manifest);
    return manifest;
  }

  const incomingShares: IncomingShares = {
    listShares: listManifests,
    async addFiles(localFiles) {
      const share = await storeShare(
        await Promise.all(
          localFiles.map(async file => ({
            ...file,
            bytes: await files.readBytes(file.path),
          })),
        ),
      );
      await records.deleteMany(localFiles.map(file => file.path));
      return share;
    },
    addText(text) {
      const bytes = new TextEncoder().encode(text);
      return storeShare([{ bytes, name: '', mimeType: 'text/plain' }]);
    },
    deleteShare: shareId => deleteDirectory(`${INBOX_DIRECTORY}${shareId}/`),
    deleteOrphanedFiles: () => deleteDirectory(TEMPORARY_DIRECTORY),
    subscribe: shareEmitter.subscribe,
  };

  /** Stores a share and announces it, as the native share receiver does. */
  async function receiveShare(
    contents: FileContent[],
    failure?: IncomingShare['failure'],
  ) {
    const share = await storeShare(contents, failure);
    shareEmitter.emit();
    return share;
  }

  return { files, incomingShares, receiveShare };
}
