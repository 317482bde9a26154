import type * as ReactNativeFs from '@dr.pogodin/react-native-fs';
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { createId } from '../../utils/ids';
import type { FileStore } from '../files';

export type FileSystem = Pick<
  typeof ReactNativeFs,
  | 'CachesDirectoryPath'
  | 'TemporaryDirectoryPath'
  | 'exists'
  | 'mkdir'
  | 'moveFile'
  | 'read'
  | 'readDir'
  | 'readFile'
  | 'stat'
  | 'unlink'
  | 'writeFile'
>;

/** Returns the directory that `writeTemporaryFile` writes to. */
export function getTemporaryDirectory(fileSystem: FileSystem): string {
  return `${fileSystem.CachesDirectoryPath}/letters`;
}

/** Deletes a file or a directory tree. `unlink` rejects for a missing path. */
export async function deletePath(fileSystem: FileSystem, path: string) {
  if (await fileSystem.exists(path)) {
    await fileSystem.unlink(path);
  }
}

export function toFileUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

export function toFilePath(fileUri: string): string {
  return decodeURIComponent(fileUri.replace(/^file:\/\//, ''));
}

export function createPhoneFiles(fileSystem: FileSystem): FileStore {
  const getSize = async (path: string) => (await fileSystem.stat(path)).size;

  return {
    getSize,
    async readBytes(path, maxBytes) {
      // On Android, `read` allocates `maxBytes` and fails on an empty file.
      const isPartial =
        maxBytes !== undefined && maxBytes < (await getSize(path));
      return fromBase64(
        isPartial
          ? await fileSystem.read(path, maxBytes, 0, 'base64')
          : await fileSystem.readFile(path, 'base64'),
      );
    },
    async writeTemporaryFile(bytes) {
      const directory = getTemporaryDirectory(fileSystem);
      const path = `${directory}/${createId()}`;
      await fileSystem.mkdir(directory);
      await fileSystem.writeFile(path, toBase64(bytes), 'base64');
      return path;
    },
    deleteFile: path => deletePath(fileSystem, path),
    getUri: async path => toFileUri(path),
  };
}
