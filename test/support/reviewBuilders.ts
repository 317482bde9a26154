import { editDraft, NO_EDITS } from '../../src/planner/review/edits';
import { buildEntries } from '../../src/planner/review/entries';
import { groupEntries } from '../../src/planner/review/groups';
import { planSave } from '../../src/planner/review/savePlan';
import type { Draft } from '../../src/types/drafts';

export function buildDraft(overrides = {}): Draft {
  return {
    id: 'draft-1',
    title: 'Farm trip',
    kind: 'event',
    subject: null,
    childIds: ['sam'],
    dueDate: '2027-03-17',
    endDate: null,
    dueTime: null,
    amount: null,
    recurrence: null,
    notes: null,
    confidence: 0.9,
    sourceLine: 'A sentence of the letter.',
    highlights: [],
    warnings: [],
    isSchoolClosure: false,
    scheduleChange: null,
    ...overrides,
  };
}

/** Returns the edits that result from applying each of `draftEdits` to `guess`. */
export function buildEdits(guess, ...draftEdits) {
  return draftEdits.reduce(
    (edits, edit) => editDraft(edits, guess, edit),
    NO_EDITS,
  );
}

/** Runs the review rules for Sam and Mia at one school and Theo at another. */
export function reviewDrafts(guesses, { edits = NO_EDITS, ...overrides } = {}) {
  const context = {
    today: '2027-03-01',
    children: [
      { id: 'sam', name: 'Sam', schoolId: 'oak' },
      { id: 'mia', name: 'Mia', schoolId: 'oak' },
      { id: 'theo', name: 'Theo', schoolId: 'elm' },
    ],
    holidays: [],
    series: [],
    items: [],
    savedSources: [],
    ...overrides,
  };
  const review = { letterHash: 'hash', guesses, edits };
  const entries = buildEntries(review, context);
  const uneditedEntries = buildEntries({ ...review, edits: NO_EDITS }, context);
  return {
    entries,
    entry: entries[0],
    groups: groupEntries(entries, uneditedEntries),
    ...planSave(entries, review.letterHash),
  };
}

/** Returns the sources that saving `creations` stores. */
export function toSavedSources({ creations }) {
  return creations.map(({ sourceKey, fields }) => ({
    sourceKey,
    childId: fields.childId,
  }));
}
