import type { Draft } from '../../types/drafts';
import type {
  ComparisonQuery,
  Review,
  ReviewContext,
  ReviewEntry,
  ReviewWarning,
  ScheduleUpdate,
} from '../../types/review';
import { isCancellation } from './affectedItems';
import { concernsOneSchool, listHolidayOffers } from './closures';
import { findDuplicateChildIds } from './duplicates';
import { listGuesses, toReviewDraft } from './edits';
import { applyScheduleUpdates, planScheduleUpdates } from './scheduleChanges';
import { getDraftHistory } from './sourceKeys';
import { listInvalidFields, listUnresolvedWarnings } from './warnings';

const MIN_CHECKED_CONFIDENCE = 0.5;

export function createComparisonQuery(review: Review): ComparisonQuery {
  const guesses = listGuesses(review);
  const dates = guesses.flatMap(guess => [
    guess.dueDate,
    guess.scheduleChange?.previousDate,
    review.edits.byDraftId.get(guess.id)?.fields?.dueDate,
  ]);
  return {
    letterHash: review.letterHash,
    dates: [...new Set(dates.flatMap(date => date ?? []))].sort(),
    hasScheduleChange: guesses.some(guess => guess.scheduleChange),
  };
}

export function getAcceptedUpdates(entry: ReviewEntry): ScheduleUpdate[] {
  return entry.isChecked && !entry.isMoveDeclined ? entry.updates : [];
}

export function hasWarning(
  { warnings }: Pick<ReviewEntry, 'warnings'>,
  type: ReviewWarning['type'],
): boolean {
  return warnings.some(warning => warning.type === type);
}

/** Applies the user's field edits to `guess` and compares it with the list. */
function compareDraft(
  guess: Draft,
  { letterHash, edits }: Review,
  context: ReviewContext,
) {
  const history = getDraftHistory(letterHash, guess, context.savedSources);
  const fields = {
    ...(edits.childIdsForAll && { childIds: edits.childIdsForAll }),
    ...edits.byDraftId.get(guess.id)?.fields,
  };
  const draft = {
    ...toReviewDraft(guess),
    childIds: history.childIds,
    ...fields,
  };
  const warnings: ReviewWarning[] = listUnresolvedWarnings(
    guess.warnings,
    fields,
  );

  const isForOthers =
    draft.childIds.length === 0 && hasWarning({ warnings }, 'otherAudience');
  // A change that was saved as a new item is not applied by a second review.
  const changeableItems = draft.scheduleChange
    ? context.items.filter(
        item => !history.savedChildIds.includes(item.childId),
      )
    : [];
  const updates = isForOthers
    ? []
    : planScheduleUpdates(draft, changeableItems, fields);
  const listedIds = findDuplicateChildIds(draft, context.items, context.series);

  // A change that names no child concerns the children who have the event.
  const candidateIds =
    draft.scheduleChange && draft.childIds.length === 0 && !isForOthers
      ? [...listedIds, ...updates.map(({ item }) => item.childId)]
      : draft.childIds;
  const childIds = context.children
    .map(child => child.id)
    .filter(childId => candidateIds.includes(childId));
  const duplicateIds = childIds.filter(
    id => listedIds.includes(id) || history.savedChildIds.includes(id),
  );

  return {
    draft: { ...draft, childIds },
    warnings,
    updates,
    duplicateIds:
      isCancellation(draft) && updates.length > 0 ? [] : duplicateIds,
    isPreviouslyOmitted: history.isPreviouslyOmitted,
  };
}

function buildEntry(
  guess: Draft,
  review: Review,
  context: ReviewContext,
): ReviewEntry {
  const edit = review.edits.byDraftId.get(guess.id);
  const { draft, warnings, updates, duplicateIds, isPreviouslyOmitted } =
    compareDraft(guess, review, context);
  const isMoveDeclined = edit?.isMoveDeclined ?? false;
  const updatedIds = isMoveDeclined
    ? []
    : updates.map(({ item }) => item.childId);
  const isRemoval = isCancellation(draft) && updates.length > 0;
  const missingIds = draft.childIds.filter(
    id => !isRemoval && !duplicateIds.includes(id) && !updatedIds.includes(id),
  );
  const isDuplicate =
    duplicateIds.length > 0 && missingIds.length + updatedIds.length === 0;
  const isConfident = guess.confidence >= MIN_CHECKED_CONFIDENCE;

  if (duplicateIds.length > 0) {
    warnings.push({ type: 'duplicate', childIds: duplicateIds });
  } else if (isConfident && isPreviouslyOmitted) {
    warnings.push({ type: 'previouslyOmitted' });
  } else if (
    !isConfident &&
    guess.warnings.length === 0 &&
    !isCancellation(draft)
  ) {
    warnings.push({ type: 'lowConfidence' });
  }

  // Correcting a field implies that the user wants the draft.
  const isDesired =
    Boolean(edit?.fields) || (isConfident && !isPreviouslyOmitted);
  const isChecked =
    edit?.isChecked ?? (isDesired && !isDuplicate && !isRemoval);
  return {
    guess,
    draft,
    isChecked,
    warnings,
    invalidFields: isRemoval ? [] : listInvalidFields(draft),
    // Checking a complete duplicate adds it again.
    newChildIds: isDuplicate ? draft.childIds : missingIds,
    updates,
    isMoveDeclined,
    holidays: listHolidayOffers(draft, context),
    isHolidayAccepted:
      edit?.isHolidayAccepted ??
      (isChecked && concernsOneSchool(draft, context.children)),
  };
}

/**
 * Returns the entries in letter order. Schedule changes are applied first, so
 * that kit listed for a trip's new date is a duplicate of the kit that moves.
 */
export function buildEntries(
  review: Review,
  context: ReviewContext,
): ReviewEntry[] {
  const guesses = listGuesses(review);
  const changeEntries = new Map<Draft, ReviewEntry>();
  let { items } = context;
  for (const guess of guesses.filter(({ scheduleChange }) => scheduleChange)) {
    const entry = buildEntry(guess, review, { ...context, items });
    changeEntries.set(guess, entry);
    items = applyScheduleUpdates(items, getAcceptedUpdates(entry));
  }
  return guesses.map(
    guess =>
      changeEntries.get(guess) ??
      buildEntry(guess, review, { ...context, items }),
  );
}
