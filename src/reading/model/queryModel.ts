import type { Reader } from '../../services/reader';
import type {
  LoadedLetter,
  ModelItem,
  ReadingOptions,
} from '../../types/reading';
import { raceWithSignal } from '../checkpoint';
import { parseResponse } from './parseResponse';
import { MODEL_INSTRUCTIONS, splitIntoChunks } from './prompt';

export const MODEL_TIMEOUT_MS = 20_000;

/** About 20 pages. The rules alone read any further text. */
const MAX_CHUNKS = 25;

/**
 * Asks the on-device model about each chunk of `letter`. Never rejects: a chunk
 * that fails adds no items, and a timeout or an aborted `signal` ends the query
 * with the items received so far.
 */
export async function queryModel(
  letter: LoadedLetter,
  reader: Reader,
  { signal, onProgress }: ReadingOptions = {},
): Promise<ModelItem[]> {
  const items: ModelItem[] = [];
  if (!(await waitForResult(reader.isModelAvailable(), signal))) {
    return items;
  }
  const chunks = splitIntoChunks(letter.document.blocks).slice(0, MAX_CHUNKS);
  for (const [index, chunk] of chunks.entries()) {
    onProgress?.({
      stage: 'model',
      completedCount: index,
      totalCount: chunks.length,
    });
    const request = reader.runModel(MODEL_INSTRUCTIONS, chunk);
    const chunkItems = await waitForResult(
      request.then(parseResponse, () => []),
      signal,
    );
    if (!chunkItems) {
      // The request cannot be cancelled, so another would only queue behind it.
      break;
    }
    items.push(...chunkItems);
  }
  return items;
}

/** Resolves with `null` on rejection, abort or timeout. */
function waitForResult<Result>(
  promise: Promise<Result>,
  signal: AbortSignal | undefined,
): Promise<Result | null> {
  return new Promise(resolve => {
    const timer = setTimeout(() => resolve(null), MODEL_TIMEOUT_MS);
    raceWithSignal(promise, signal)
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}
