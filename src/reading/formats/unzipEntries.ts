import { Unzip, UnzipInflate } from 'fflate';
import type { Checkpoint } from '../checkpoint';
import { UnreadableFileError } from '../errors';

/** Deflate expands at most about 1,000 times, so one push yields at most 4 MB. */
const BYTES_PER_PUSH = 4 * 1024;
const BYTES_PER_CHECKPOINT = 512 * 1024;

/**
 * Inflates the entries whose names match `namePattern`. Sizes declared in the
 * archive can be false, so `maxBytes` limits the bytes actually produced.
 */
export async function unzipEntries(
  archive: Uint8Array,
  namePattern: RegExp,
  maxBytes: number,
  checkpoint: Checkpoint,
): Promise<Map<string, Uint8Array>> {
  const chunksByName = new Map<string, Uint8Array[]>();
  let inflatedBytes = 0;
  let isCorrupt = false;

  const unzip = new Unzip(entry => {
    if (!namePattern.test(entry.name)) {
      return;
    }
    const chunks: Uint8Array[] = [];
    chunksByName.set(entry.name, chunks);
    entry.ondata = (error, chunk) => {
      if (error) {
        isCorrupt = true;
      } else {
        inflatedBytes += chunk.length;
        chunks.push(chunk);
      }
    };
    entry.start();
  });
  unzip.register(UnzipInflate);

  let nextCheckpoint = BYTES_PER_CHECKPOINT;
  for (let offset = 0; offset < archive.length; offset += BYTES_PER_PUSH) {
    const end = offset + BYTES_PER_PUSH;
    unzip.push(archive.subarray(offset, end), end >= archive.length);
    if (isCorrupt) {
      throw new UnreadableFileError('corrupt');
    }
    if (inflatedBytes > maxBytes) {
      throw new UnreadableFileError('tooMuchText');
    }
    if (end + inflatedBytes >= nextCheckpoint) {
      nextCheckpoint = end + inflatedBytes + BYTES_PER_CHECKPOINT;
      await checkpoint();
    }
  }
  return new Map(
    [...chunksByName].map(([name, chunks]) => [
      name,
      concatenateChunks(chunks),
    ]),
  );
}

function concatenateChunks(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(
    chunks.reduce((sum, { length }) => sum + length, 0),
  );
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}
