import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { readFile, rm, stat, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { pathToFileURL } from 'node:url';
import type { FileStore } from '../../src/services/files';

export const nodeFiles: FileStore = {
  getSize: async path => (await stat(path)).size,

  readBytes: (path, maxBytes) =>
    maxBytes === undefined
      ? readFile(path)
      : buffer(createReadStream(path, { end: maxBytes - 1 })),

  async writeTemporaryFile(bytes) {
    const path = join(tmpdir(), `coatpeg-${randomUUID()}`);
    await writeFile(path, bytes, { flag: 'wx', mode: 0o600 });
    return path;
  },

  deleteFile: path => rm(path, { force: true }),

  getUri: async path => pathToFileURL(path).href,
};
