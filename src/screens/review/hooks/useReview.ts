import { useCallback, useMemo, useRef, useState } from 'react';
import { NO_EDITS } from '../../../planner/review/edits';
import { buildEntries } from '../../../planner/review/entries';
import { groupEntries } from '../../../planner/review/groups';
import type { ShareReading } from '../../../store/imports/readShare';
import type { IsoDate } from '../../../types/dates';
import type { Review, ReviewEdits } from '../../../types/review';
import { useReadingResult } from './useReadingResult';
import { useReviewContext } from './useReviewContext';

export type ReviewState = ReturnType<typeof useReview>;

/** Holds the user's edits, and reapplies them whenever the drafts are re-guessed. */
export function useReview(reading: ShareReading) {
  const { letterHash } = reading;
  const [sentDateOverride, setSentDateOverride] = useState<IsoDate | null>(
    null,
  );
  const [isSaving, setIsSaving] = useState(false);

  // Typing renders in a transition, so `edits` can lag behind `latestEdits`.
  const latestEdits = useRef(NO_EDITS);
  const [edits, setEdits] = useState(NO_EDITS);
  const updateEdits = useCallback(
    (update: (edits: ReviewEdits) => ReviewEdits) => {
      latestEdits.current = update(latestEdits.current);
      setEdits(latestEdits.current);
    },
    [],
  );

  const result = useReadingResult(reading, sentDateOverride);
  const guesses = result.drafts;
  const review: Review = { letterHash, guesses, edits };
  const { context, comparison } = useReviewContext(review, isSaving);
  const uneditedEntries = useMemo(
    () =>
      context
        ? buildEntries({ letterHash, guesses, edits: NO_EDITS }, context)
        : [],
    [context, guesses, letterHash],
  );
  const entries = context ? buildEntries(review, context) : [];

  return {
    result,
    comparison,
    entries,
    groups: groupEntries(entries, uneditedEntries),
    edits,
    updateEdits,
    getLatestReview: (): Review => ({ ...review, edits: latestEdits.current }),
    isDirty: edits !== NO_EDITS || sentDateOverride !== null,
    sentDateOverride,
    setSentDateOverride,
    isSaving,
    setIsSaving,
  };
}
