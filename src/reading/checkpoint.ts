import { ReadingAbortedError } from './errors';

/** Awaited between slices of long work, so that the UI can render and cancel. */
export type Checkpoint = () => Promise<void>;

/** A timer can cost a whole frame, so work pauses only after this long. */
const TIME_SLICE_MS = 16;

export function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) {
    throw new ReadingAbortedError();
  }
}

export function createCheckpoint(signal: AbortSignal | undefined): Checkpoint {
  let resumeTime = performance.now();
  return async () => {
    if (performance.now() - resumeTime >= TIME_SLICE_MS) {
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      resumeTime = performance.now();
    }
    throwIfAborted(signal);
  };
}

/** Calls `action` on each slice of `[0, length)`, with a checkpoint between. */
export async function forEachSlice(
  length: number,
  sliceLength: number,
  checkpoint: Checkpoint,
  action: (start: number, end: number) => void,
): Promise<void> {
  for (let start = 0; start < length; start += sliceLength) {
    if (start > 0) {
      await checkpoint();
    }
    action(start, Math.min(start + sliceLength, length));
  }
}

/** Settles as `promise` does, or rejects as soon as `signal` is aborted. */
export function raceWithSignal<Result>(
  promise: Promise<Result>,
  signal: AbortSignal | undefined,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const handleAbort = () => reject(new ReadingAbortedError());
    if (signal?.aborted) {
      handleAbort();
    }
    signal?.addEventListener('abort', handleAbort);
    promise
      .then(resolve, reject)
      .finally(() => signal?.removeEventListener('abort', handleAbort));
  });
}
