import { useEffect, useRef, useState } from 'react';
import { useCore } from '../../../hooks/useCore';
import type { ReadShareResult } from '../../../store/imports/readShare';
import type { ReadingProgress } from '../../../types/reading';

type ReadingState =
  | { status: 'reading'; progress: ReadingProgress }
  | { status: 'failed' }
  | ReadShareResult;

const INITIAL_STATE: ReadingState = {
  status: 'reading',
  progress: { stage: 'extracting', completedCount: 0, totalCount: 1 },
};

/** Reads a share while mounted. Unmounting cancels the read. */
export function useShareReading(shareId: string) {
  const { imports } = useCore();
  const [state, setState] = useState<ReadingState>(INITIAL_STATE);
  const [attemptCount, setAttemptCount] = useState(0);
  const modelControllerRef = useRef<AbortController>(null);

  useEffect(() => {
    const controller = new AbortController();
    const modelController = new AbortController();
    modelControllerRef.current = modelController;
    function updateState(nextState: ReadingState) {
      if (!controller.signal.aborted) {
        setState(nextState);
      }
    }

    updateState(INITIAL_STATE);
    imports
      .readShare(shareId, {
        signal: controller.signal,
        modelSignal: modelController.signal,
        onProgress: progress => updateState({ status: 'reading', progress }),
      })
      .then(updateState, () => updateState({ status: 'failed' }));
    return () => {
      controller.abort();
      modelController.abort();
    };
  }, [imports, shareId, attemptCount]);

  return {
    state,
    skipModel: () => modelControllerRef.current?.abort(),
    retryReading: () => setAttemptCount(count => count + 1),
  };
}
