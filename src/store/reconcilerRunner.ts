import { createSerialQueue, type TaskTracker } from './taskTracker';

/**
 * Returns a function that requests a pass of `reconcile`. Passes never overlap,
 * and requests made before a pass starts share that pass.
 */
export function createReconcilerRunner(
  reconcile: () => Promise<void>,
  tracker: TaskTracker,
): () => Promise<void> {
  const enqueue = createSerialQueue(tracker);
  let queuedPass: Promise<void> | null = null;
  return () => {
    queuedPass ??= enqueue(() => {
      queuedPass = null;
      return reconcile();
    });
    return queuedPass;
  };
}
