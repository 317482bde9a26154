import { MIN_CHECKED_CONFIDENCE } from '../../constants/limits';
import type { IsoDate } from '../../types/dates';
import type { Draft } from '../../types/drafts';
import type {
  ComparisonQuery,
  Review,
  ReviewContext,
  ReviewEntry,
  ScheduleUpdate,
} from '../../types/review';
import { addDaysToDate } from '../../utils/dates';
import { isCancellation } from './affectedItems';
import { compareDraft } from './comparison';
import { listGuesses } from './edits';
import { addsDetails, isPriceChange } from './revisions';
import { applyScheduleUpdates } from './scheduleChanges';
import { listHolidayOffers } from './schools';
import { listInvalidFields } from './warnings';

const NEARBY_DAY_OFFSETS = [-28, 28];

/** A repeat or a moved item is also compared with the weeks around its date. */
function listNearbyDates({
  recurrence,
  scheduleChange,
  dueDate,
}: Draft): IsoDate[] {
  return dueDate && (recurrence || scheduleChange)
    ? NEARBY_DAY_OFFSETS.map(offset => addDaysToDate(dueDate, offset))
    : [];
}

export function createComparisonQuery(review: Review): ComparisonQuery {
  const guesses = listGuesses(review);
  const dates = guesses.flatMap(guess => [
    guess.dueDate,
    guess.scheduleChange?.previousDate,
    review.edits.byDraftId.get(guess.id)?.fields?.dueDate,
    ...listNearbyDates(guess),
  ]);
  const months = dates.flatMap(date => date?.slice(0, 7) ?? []);
  return {
    letterHash: review.letterHash,
    months: [...new Set(months)].sort(),
    hasScheduleChange: guesses.some(guess => guess.scheduleChange),
  };
}

export function getAcceptedUpdates(entry: ReviewEntry): ScheduleUpdate[] {
  return entry.isChecked && !entry.isUpdateDeclined ? entry.updates : [];
}

function buildEntry(
  guess: Draft,
  review: Review,
  context: ReviewContext,
): ReviewEntry {
  const edit = review.edits.byDraftId.get(guess.id);
  const { draft, warnings, updates, duplicateIds, isPreviouslyOmitted } =
    compareDraft(guess, review, context);
  // Another time or weekday may be a second session, unless the letter says not.
  const isUpdateCertain =
    draft.scheduleChange !== null ||
    updates.every(
      ({ item }) => isPriceChange(draft, item) || addsDetails(draft, item),
    );
  const isUpdateDeclined = edit?.isUpdateDeclined ?? !isUpdateCertain;
  const updatedIds = isUpdateDeclined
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
    isUpdateDeclined,
    holidays: listHolidayOffers(draft, context),
    isHolidayAccepted: edit?.isHolidayAccepted ?? isChecked,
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
