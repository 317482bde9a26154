import {
  addManualDraft,
  getDateChanges,
  NO_EDITS,
  setChildrenForAll,
  toReviewDraft,
} from '../../src/planner/review/edits';
import { summarizeEntries } from '../../src/planner/review/savePlan';
import { buildItem, buildWeekly } from '../support/builders';
import {
  buildDraft,
  buildEdits,
  reviewDrafts,
} from '../support/reviewBuilders';

const OTHER_YEAR = {
  confidence: 0.2,
  childIds: [],
  warnings: [{ type: 'otherAudience' }],
};

describe('initial state', () => {
  test.each([
    [0.5, true],
    [0.49, false],
  ])('confidence %s gives isChecked=%s', (confidence, isChecked) => {
    expect(reviewDrafts([buildDraft({ confidence })]).entry.isChecked).toBe(
      isChecked,
    );
  });

  test('an unchecked draft always has a reason', () => {
    const { entry } = reviewDrafts([buildDraft({ confidence: 0.3 })]);
    expect(entry.warnings).toEqual([{ type: 'lowConfidence' }]);
  });

  test('a checked draft with no child or date is invalid', () => {
    const { entries } = reviewDrafts([
      buildDraft({ childIds: [], dueDate: null }),
    ]);
    expect(summarizeEntries(entries).invalidEntries).toMatchObject([
      { invalidFields: ['childIds', 'dueDate'] },
    ]);
  });

  test('a draft for two children saves one item for each', () => {
    const { creations } = reviewDrafts([
      buildDraft({ childIds: ['sam', 'mia'] }),
    ]);
    expect(creations.map(({ fields }) => fields.childId)).toEqual([
      'sam',
      'mia',
    ]);
  });
});

describe('groups', () => {
  test.each([
    ['found', {}],
    ['found', { childIds: [] }],
    ['doubtful', { dueDate: null }],
    ['doubtful', { confidence: 0.3 }],
    ['collapsed', OTHER_YEAR],
  ])('%s holds a draft with %j', (group, overrides) => {
    expect(reviewDrafts([buildDraft(overrides)]).groups[group]).toHaveLength(1);
  });

  test('a duplicate is collapsed', () => {
    const { title, kind, dueDate } = buildDraft();
    const items = [buildItem({ childId: 'sam', title, kind, dueDate })];
    expect(
      reviewDrafts([buildDraft()], { items }).groups.collapsed,
    ).toHaveLength(1);
  });

  test('an edit does not move a draft to another group', () => {
    const guess = buildDraft({ dueDate: null });
    const edits = buildEdits(guess, { fields: { dueDate: '2027-03-05' } });
    expect(reviewDrafts([guess], { edits }).groups.doubtful).toHaveLength(1);
  });

  test('a checked draft is never collapsed', () => {
    const guess = buildDraft(OTHER_YEAR);
    const edits = buildEdits(guess, { isChecked: true });
    expect(reviewDrafts([guess], { edits }).groups.doubtful).toHaveLength(1);
  });
});

describe('edits', () => {
  test('a re-guess changes only the fields that were not edited', () => {
    const edits = buildEdits(buildDraft(), { fields: { title: 'Hall Farm' } });
    const { entry } = reviewDrafts(
      [buildDraft({ title: 'Trip', childIds: ['mia'] })],
      { edits },
    );
    expect(entry.draft).toMatchObject({
      title: 'Hall Farm',
      childIds: ['mia'],
    });
  });

  test('an edited draft outlives a re-guess that omits it', () => {
    const edits = buildEdits(buildDraft(), { fields: { title: 'Hall Farm' } });
    expect(reviewDrafts([], { edits }).creations).toHaveLength(1);
  });

  test('correcting a field checks a doubtful draft', () => {
    const guess = buildDraft({ confidence: 0.3 });
    const edits = buildEdits(guess, { fields: { kind: 'kit' } });
    expect(reviewDrafts([guess], { edits }).entry.isChecked).toBe(true);
  });

  test('correcting a field does not check a draft that the user unchecked', () => {
    const edits = buildEdits(
      buildDraft(),
      { isChecked: false },
      { fields: { kind: 'kit' } },
    );
    expect(reviewDrafts([buildDraft()], { edits }).entry.isChecked).toBe(false);
  });

  test('choosing a date resolves the warning about the date', () => {
    const guess = buildDraft({
      warnings: [{ type: 'weekdayMismatch', alternativeDate: '2027-03-12' }],
    });
    const edits = buildEdits(guess, { fields: { dueDate: '2027-03-12' } });
    expect(reviewDrafts([guess], { edits }).entry.warnings).toEqual([]);
  });

  test('a new date keeps the length of a multi-day event', () => {
    const draft = toReviewDraft(buildDraft({ endDate: '2027-03-19' }));
    expect(getDateChanges(draft, '2027-03-27').endDate).toBe('2027-03-29');
  });

  test('a new date moves a weekly repeat to its weekday', () => {
    const draft = toReviewDraft(buildDraft({ recurrence: buildWeekly(3) }));
    expect(getDateChanges(draft, '2027-03-18').recurrences).toEqual([
      buildWeekly(4),
    ]);
  });

  test('manual drafts have distinct ids', () => {
    const edits = addManualDraft(addManualDraft(NO_EDITS, []), []);
    expect(reviewDrafts([], { edits }).groups.manual).toHaveLength(2);
  });
});

describe('setChildrenForAll', () => {
  test('replaces a child that was chosen for one draft', () => {
    const earlierEdits = buildEdits(buildDraft(), {
      fields: { childIds: ['theo'] },
    });
    const edits = setChildrenForAll(earlierEdits, ['mia']);
    expect(
      reviewDrafts([buildDraft()], { edits }).entry.draft.childIds,
    ).toEqual(['mia']);
  });

  test('does not check a doubtful draft', () => {
    const edits = setChildrenForAll(NO_EDITS, ['mia']);
    expect(
      reviewDrafts([buildDraft({ confidence: 0.3 })], { edits }).entry
        .isChecked,
    ).toBe(false);
  });

  test('restores the guessed children when cleared', () => {
    const edits = setChildrenForAll(setChildrenForAll(NO_EDITS, ['mia']), []);
    expect(
      reviewDrafts([buildDraft()], { edits }).entry.draft.childIds,
    ).toEqual(['sam']);
  });
});
