import { useAsyncValue } from './useAsyncValue';
import { useAppState } from './useCore';

/** Runs the memoised `query` now and after each commit. */
export function useCoreQuery<Value>(query: () => Promise<Value>) {
  const revision = useAppState(state => state.revision);
  return useAsyncValue(query, revision);
}
