import { useCallback, useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useAsyncValue } from '../../../hooks/useAsyncValue';
import { useAppState, useCore } from '../../../hooks/useCore';
import { createComparisonQuery } from '../../../planner/review/entries';
import type { AppState } from '../../../store/state';
import type { Review } from '../../../types/review';
import { isDeepEqual } from '../../../utils/equality';

function selectListState({
  today,
  revision,
  children,
  holidays,
  series,
}: AppState) {
  return { today, revision, children, holidays, series };
}

/**
 * Loads the data that `review` is compared with. It ignores commits while
 * `isFrozen`, so that saved drafts do not turn into duplicates on screen.
 */
export function useReviewContext(review: Review, isFrozen: boolean) {
  const { imports } = useCore();

  const latestState = useAppState(useShallow(selectListState));
  const [state, setState] = useState(latestState);
  if (state !== latestState && !isFrozen) {
    setState(latestState);
  }

  const latestQuery = createComparisonQuery(review);
  const [query, setQuery] = useState(latestQuery);
  if (!isDeepEqual(query, latestQuery)) {
    setQuery(latestQuery);
  }

  const comparison = useAsyncValue(
    useCallback(() => imports.loadComparisonData(query), [imports, query]),
    state.revision,
  );
  const data = comparison.status === 'loaded' ? comparison.value : null;
  const context = useMemo(() => data && { ...state, ...data }, [state, data]);
  return { context, comparison };
}
