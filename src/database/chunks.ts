import { splitIntoChunks } from '../utils/collections';

/** Keeps a statement's bound parameters below SQLite's limit of 32,766. */
const CHUNK_SIZE = 500;

/** Runs one statement for each chunk of `values`, and none if it is empty. */
export async function executeInChunks<Value, Row>(
  values: readonly Value[],
  buildQuery: (chunk: Value[]) => { execute(): Promise<Row[]> },
): Promise<Row[]> {
  const results: Row[][] = [];
  for (const chunk of splitIntoChunks(values, CHUNK_SIZE)) {
    results.push(await buildQuery(chunk).execute());
  }
  return results.flat();
}
