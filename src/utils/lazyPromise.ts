/**
 * Returns a function that calls `create` once and shares its promise. After a
 * rejection, the next call tries again.
 */
export function createLazyPromise<Value>(
  create: () => Promise<Value>,
): () => Promise<Value> {
  let promise: Promise<Value> | null = null;
  return () => {
    promise ??= create().catch((error: unknown) => {
      promise = null;
      throw error;
    });
    return promise;
  };
}
