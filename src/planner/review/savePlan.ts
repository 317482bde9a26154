import type { Draft } from '../../types/drafts';
import type { HolidayInput } from '../../types/family';
import type { ItemFields, Recurrence } from '../../types/items';
import type { ReviewEntry, ScheduleUpdate } from '../../types/review';
import { isManualDraft } from './edits';
import { getAcceptedUpdates } from './entries';
import { createSourceKey } from './sourceKeys';

interface ItemCreation {
  fields: ItemFields;
  recurrences: Recurrence[];
  sourceSnippet: string | null;
  sourceKey: string | null;
}

export interface SavePlan {
  creations: ItemCreation[];
  updates: ScheduleUpdate[];
  holidays: HolidayInput[];
}

function listCreations(
  { guess, draft, newChildIds }: ReviewEntry,
  letterHash: string,
  guesses: readonly Draft[],
): ItemCreation[] {
  const { title, kind, dueDate, endDate, dueTime, amount, notes } = draft;
  if (dueDate === null) {
    return [];
  }
  const fields = { title, kind, dueDate, endDate, dueTime, amount, notes };
  return newChildIds.map(childId => ({
    fields: { ...fields, childId, assigneeId: null },
    recurrences: draft.recurrences,
    sourceSnippet: guess.sourceLine || null,
    sourceKey: isManualDraft(guess)
      ? null
      : createSourceKey(letterHash, guess, guesses),
  }));
}

const getAcceptedHolidays = (entry: ReviewEntry) =>
  entry.isHolidayAccepted ? entry.holidays : [];

/** Counts one item for each child whose item `entry` creates or updates. */
function countItems(entry: ReviewEntry): number {
  const updatedChildIds = getAcceptedUpdates(entry).flatMap(update =>
    update.changes ? update.item.childId : [],
  );
  return entry.draft.childIds.length === 0
    ? 1
    : entry.newChildIds.length + new Set(updatedChildIds).size;
}

export function summarizeEntries(entries: readonly ReviewEntry[]) {
  const checkedEntries = entries.filter(entry => entry.isChecked);
  return {
    itemCount: checkedEntries.reduce(
      (total, entry) => total + countItems(entry),
      0,
    ),
    hasChanges:
      checkedEntries.length + entries.flatMap(getAcceptedHolidays).length > 0,
    /** The checked entries that cannot be saved yet. */
    invalidEntries: checkedEntries.filter(
      entry => entry.invalidFields.length > 0,
    ),
  };
}

export function planSave(
  entries: readonly ReviewEntry[],
  letterHash: string,
): SavePlan {
  const guesses = entries.map(entry => entry.guess);
  return {
    creations: entries.flatMap(entry =>
      entry.isChecked ? listCreations(entry, letterHash, guesses) : [],
    ),
    updates: entries.flatMap(getAcceptedUpdates),
    holidays: entries.flatMap(getAcceptedHolidays),
  };
}
