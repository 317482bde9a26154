import { useCallback, useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useAppState, useCore } from '../../../hooks/useCore';
import { useCoreQuery } from '../../../hooks/useCoreQuery';
import { NO_EDITS } from '../../../planner/review/edits';
import {
  buildEntries,
  createComparisonQuery,
} from '../../../planner/review/entries';
import { groupEntries } from '../../../planner/review/groups';
import type { ShareReading } from '../../../store/imports/readShare';
import type { IsoDate } from '../../../types/dates';
import type { Review } from '../../../types/review';
import { isDeepEqual } from '../../../utils/equality';

/** Loads the items that `review` is compared with, again if its dates change. */
function useComparisonData(review: Review) {
  const { imports } = useCore();
  const latestQuery = createComparisonQuery(review);
  const [query, setQuery] = useState(latestQuery);
  if (!isDeepEqual(query, latestQuery)) {
    setQuery(latestQuery);
  }
  return useCoreQuery(
    useCallback(() => imports.loadComparisonData(query), [imports, query]),
  );
}

export type ReviewState = ReturnType<typeof useReview>;

/** Holds the user's edits, and reapplies them whenever the drafts are re-guessed. */
export function useReview({ guessDrafts, letterHash }: ShareReading) {
  const appState = useAppState(
    useShallow(({ today, children, schools, holidays, series }) => ({
      today,
      children,
      schools,
      holidays,
      series,
    })),
  );
  const [edits, setEdits] = useState(NO_EDITS);
  const [sentDateOverride, setSentDateOverride] = useState<IsoDate | null>(
    null,
  );

  const result = guessDrafts({ ...appState, sentDateOverride });
  const guesses = result.drafts;
  const review: Review = { letterHash, guesses, edits };

  const comparison = useComparisonData(review);
  const data = comparison.status === 'loaded' ? comparison.value : null;
  const context = useMemo(
    () => data && { ...appState, ...data },
    [appState, data],
  );
  const uneditedEntries = useMemo(
    () =>
      context
        ? buildEntries({ letterHash, guesses, edits: NO_EDITS }, context)
        : [],
    [context, guesses, letterHash],
  );
  const entries = context ? buildEntries(review, context) : [];

  return {
    review,
    result,
    comparison,
    entries,
    groups: groupEntries(entries, uneditedEntries),
    isDirty: edits !== NO_EDITS || sentDateOverride !== null,
    sentDateOverride,
    setSentDateOverride,
    setEdits,
  };
}
