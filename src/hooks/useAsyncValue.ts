import { useCallback, useEffect, useState } from 'react';

type AsyncValue<Value> =
  | { status: 'loading' }
  | { status: 'failed'; error: unknown }
  | { status: 'loaded'; value: Value };

/**
 * Runs the memoised `load`, and again when `revision` changes or `reload` is
 * called. The previous value stays available while the next one loads.
 */
export function useAsyncValue<Value>(load: () => Promise<Value>, revision = 0) {
  const [result, setResult] = useState<AsyncValue<Value>>({
    status: 'loading',
  });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    load().then(
      value => isCurrent && setResult({ status: 'loaded', value }),
      (error: unknown) => isCurrent && setResult({ status: 'failed', error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [load, revision, attemptCount]);

  const reload = useCallback(() => setAttemptCount(count => count + 1), []);
  return { ...result, reload };
}
