import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { FileSystem } from '../../src/services/phone/files';

/** react-native-fs over a new temporary directory, with the library's quirks. */
export function createFakeFileSystem() {
  const root = fs.mkdtempSync(join(tmpdir(), 'coatpeg '));
  const fileSystem: FileSystem = {
    CachesDirectoryPath: join(root, 'Caches'),
    TemporaryDirectoryPath: join(root, 'tmp/'),
    exists: async path => fs.existsSync(path),
    async mkdir(path) {
      fs.mkdirSync(path, { recursive: true });
    },
    moveFile: fs.promises.rename,
    async read(path, length, position, encoding) {
      const bytes = fs.readFileSync(path);
      if (bytes.length === 0) {
        throw new Error('Android encodes a byte count of -1');
      }
      return bytes.subarray(position, position + length).toString(encoding);
    },
    readDir: async directory =>
      fs.readdirSync(directory).map(name => {
        const path = join(directory, name);
        return Object.assign(fs.statSync(path), { name, path });
      }),
    readFile: (path, encoding = 'utf8') => fs.promises.readFile(path, encoding),
    stat: fs.promises.stat,
    // Rejects for a missing path, as the library does.
    unlink: path => fs.promises.rm(path, { recursive: true }),
    writeFile: fs.promises.writeFile,
  };
  fs.mkdirSync(fileSystem.CachesDirectoryPath);
  fs.mkdirSync(fileSystem.TemporaryDirectoryPath);

  return {
    ...fileSystem,
    root,
    /** Writes a file and its parent directories. Returns its absolute path. */
    addFile(relativePath, content = '') {
      const path = join(root, relativePath);
      fs.mkdirSync(join(path, '..'), { recursive: true });
      fs.writeFileSync(path, content);
      return path;
    },
    listFiles: () =>
      fs
        .readdirSync(root, { recursive: true })
        .filter(path => fs.statSync(join(root, path)).isFile())
        .sort(),
    deleteRoot: () => fs.rmSync(root, { recursive: true }),
  };
}
