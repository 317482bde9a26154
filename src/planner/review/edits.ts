import { MAX_NOTES_LENGTH, MAX_TITLE_LENGTH } from '../../constants/limits';
import type { IsoDate } from '../../types/dates';
import type { Draft } from '../../types/drafts';
import type {
  DraftEdit,
  DraftFields,
  Review,
  ReviewDraft,
  ReviewEdits,
} from '../../types/review';
import { shiftEndDate } from '../changes/recordEdits';
import { alignRecurrencesToDate } from '../recurrenceEditing';

const MANUAL_ID_PREFIX = 'manual-';

export const NO_EDITS: ReviewEdits = {
  byDraftId: new Map(),
  childIdsForAll: null,
};

/** Merges `edit` into the earlier edits of `guess`. */
export function editDraft(
  edits: ReviewEdits,
  guess: Draft,
  edit: DraftEdit,
): ReviewEdits {
  const previous = edits.byDraftId.get(guess.id);
  const fields = edit.fields
    ? { ...previous?.fields, ...edit.fields }
    : previous?.fields;
  const merged = { ...previous, ...edit, fields, guess };
  return {
    ...edits,
    byDraftId: new Map(edits.byDraftId).set(guess.id, merged),
  };
}

/** Replaces every draft's children. `[]` restores the guessed ones. */
export function setChildrenForAll(
  edits: ReviewEdits,
  childIds: string[],
): ReviewEdits {
  const byDraftId = new Map(edits.byDraftId);
  byDraftId.forEach((edit, draftId) => {
    if (edit.fields) {
      const { childIds: _childIds, ...fields } = edit.fields;
      byDraftId.set(draftId, { ...edit, fields });
    }
  });
  return { byDraftId, childIdsForAll: childIds.length > 0 ? childIds : null };
}

export function addManualDraft(
  edits: ReviewEdits,
  childIds: string[],
): ReviewEdits {
  const guess: Draft = {
    id: MANUAL_ID_PREFIX + edits.byDraftId.size,
    title: '',
    kind: 'other',
    subject: null,
    childIds,
    dueDate: null,
    endDate: null,
    dueTime: null,
    amount: null,
    recurrence: null,
    notes: null,
    confidence: 1,
    sourceLine: '',
    highlights: [],
    warnings: [],
    isSchoolClosure: false,
    scheduleChange: null,
  };
  return editDraft(edits, guess, {});
}

export function isManualDraft({ id }: Pick<Draft, 'id'>): boolean {
  return id.startsWith(MANUAL_ID_PREFIX);
}

/** Returns the guesses, then the manual and edited drafts that they omit. */
export function listGuesses({ guesses, edits }: Review): Draft[] {
  const guessIds = new Set(guesses.map(guess => guess.id));
  const retained = Array.from(edits.byDraftId.values(), edit => edit.guess);
  return [...guesses, ...retained.filter(guess => !guessIds.has(guess.id))];
}

export function toReviewDraft({ recurrence, ...guess }: Draft): ReviewDraft {
  return {
    ...guess,
    title: guess.title.slice(0, MAX_TITLE_LENGTH),
    notes: guess.notes?.slice(0, MAX_NOTES_LENGTH) ?? null,
    recurrences: recurrence ? [recurrence] : [],
  };
}

/** Returns `dueDate` with the fields that depend on it. */
export function getDateChanges(
  draft: ReviewDraft,
  dueDate: IsoDate,
): Partial<DraftFields> {
  return {
    dueDate,
    endDate: shiftEndDate(draft, dueDate),
    recurrences:
      dueDate === draft.dueDate
        ? draft.recurrences
        : alignRecurrencesToDate(draft.recurrences, dueDate),
  };
}
