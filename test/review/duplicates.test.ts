import { buildFortnightly, buildItem, buildWeekly } from '../support/builders';
import {
  buildDraft,
  buildEdits,
  reviewDrafts,
  toSavedSources,
} from '../support/reviewBuilders';

const listChildIds = ({ creations }) =>
  creations.map(({ fields }) => fields.childId);
const buildTrip = (overrides = {}) =>
  buildItem({
    childId: 'sam',
    title: 'Farm trip',
    kind: 'event',
    dueDate: '2027-03-17',
    ...overrides,
  });

describe('an item from another source', () => {
  test.each([
    ['event', 'Farm trip', 'FARM TRIP'],
    ['event', 'Year 4 farm visit', 'Trip to Hall Farm'],
    ['event', 'Parents’ evening', "Parent's evening"],
    ['form', 'Return farm trip consent form', 'Farm permission slip'],
    ['money', 'Pay for farm trip', 'Farm money'],
    ['kit', 'Packed lunch for farm trip', 'Packed lunch'],
  ])('%s "%s" duplicates "%s"', (kind, title, itemTitle) => {
    const items = [buildTrip({ kind, title: itemTitle })];
    const guess = buildDraft({ kind, title, subject: 'farm trip' });
    expect(reviewDrafts([guess], { items }).creations).toEqual([]);
  });

  test.each([
    ['event', 'Farm trip', 'Zoo trip'],
    ['event', 'Christmas fair', 'Christmas concert'],
    ['event', 'Farm trip meeting', 'Farm trip'],
    ['event', 'Football tournament', 'Football club'],
    ['form', 'Return flu consent form', 'Return photo consent form'],
    ['form', 'Return flu consent form', 'Return consent form'],
    ['form', 'Return consent form', 'Return flu consent form'],
    ['kit', 'Packed lunch and wellies', 'Packed lunch'],
    ['money', 'Pay for football club', 'Pay for football shirts'],
    ['kit', 'Swimming kit', 'PE kit'],
  ])('%s "%s" does not duplicate "%s"', (kind, title, itemTitle) => {
    const items = [buildTrip({ kind, title: itemTitle })];
    const guess = buildDraft({
      kind,
      title,
      subject: kind === 'event' ? title : null,
    });
    expect(reviewDrafts([guess], { items }).creations).toHaveLength(1);
  });

  test.each([
    ['date', { dueDate: '2027-03-18' }],
    ['child', { childId: 'mia' }],
    ['time', { dueTime: '18:00' }],
  ])('is not a duplicate with another %s', (_field, overrides) => {
    const guess = buildDraft({ dueTime: '14:00' });
    expect(
      reviewDrafts([guess], { items: [buildTrip(overrides)] }).creations,
    ).toHaveLength(1);
  });

  test('is matched by a generic title whose source line names it', () => {
    const items = [
      buildTrip({ kind: 'form', title: 'Return Hall Farm consent form' }),
    ];
    const guess = buildDraft({
      kind: 'form',
      title: 'Return consent form',
      sourceLine: 'The farm trip payment and consent form are now due.',
    });
    expect(reviewDrafts([guess], { items }).creations).toEqual([]);
  });

  test('is a duplicate when it is done', () => {
    const { entry } = reviewDrafts([buildDraft()], {
      items: [buildTrip({ status: 'done' })],
    });
    expect(entry).toMatchObject({
      isChecked: false,
      warnings: [{ type: 'duplicate', childIds: ['sam'] }],
    });
  });

  test('is added only for the sibling who lacks it', () => {
    const guess = buildDraft({ childIds: ['sam', 'mia'] });
    expect(
      listChildIds(reviewDrafts([guess], { items: [buildTrip()] })),
    ).toEqual(['mia']);
  });

  test('is added again when the user checks it', () => {
    const edits = buildEdits(buildDraft(), { isChecked: true });
    expect(
      listChildIds(
        reviewDrafts([buildDraft()], { edits, items: [buildTrip()] }),
      ),
    ).toEqual(['sam']);
  });

  test('does not hide a draft that may be for a sibling', () => {
    const { groups } = reviewDrafts([buildDraft({ childIds: [] })], {
      items: [buildTrip()],
    });
    expect(groups.found).toMatchObject([{ invalidFields: ['childIds'] }]);
  });
});

describe('a repeat', () => {
  function countCreations(
    draftRecurrence,
    seriesRecurrence,
    nextDate = '2027-03-03',
  ) {
    const guess = buildDraft({
      title: 'PE kit',
      kind: 'kit',
      recurrence: draftRecurrence,
    });
    const template = buildItem({ childId: 'sam', title: 'Bring PE kit' });
    const series = [{ template, recurrence: seriesRecurrence, nextDate }];
    return reviewDrafts([guess], { series }).creations.length;
  }

  test('duplicates a series with the same rule', () => {
    expect(countCreations(buildWeekly(3), buildWeekly(3))).toBe(0);
  });

  test('is new on another weekday', () => {
    expect(countCreations(buildWeekly(3), buildWeekly(2))).toBe(1);
  });

  test('is new when the series ends before it starts', () => {
    expect(
      countCreations(buildWeekly(3), buildWeekly(3, { endDate: '2027-03-10' })),
    ).toBe(1);
  });

  test('is new in the other week of a fortnight', () => {
    expect(
      countCreations(buildFortnightly(3), buildFortnightly(3), '2027-03-10'),
    ).toBe(1);
  });
});

describe('the same letter again', () => {
  function reviewAgain(firstGuesses, edits, secondGuesses = firstGuesses) {
    const savedSources = toSavedSources(reviewDrafts(firstGuesses, { edits }));
    return reviewDrafts(secondGuesses, { savedSources });
  }

  test('remembers that the child was corrected', () => {
    const edits = buildEdits(buildDraft(), { fields: { childIds: ['mia'] } });
    expect(reviewAgain([buildDraft()], edits).creations).toEqual([]);
  });

  test('leaves a draft unchecked that was left out the first time', () => {
    const guesses = [buildDraft({ id: 'disco', title: 'Disco' }), buildDraft()];
    const { entry } = reviewAgain(
      guesses,
      buildEdits(guesses[0], { isChecked: false }),
    );
    expect(entry).toMatchObject({
      isChecked: false,
      warnings: [{ type: 'previouslyOmitted' }],
    });
  });

  test('adds the item for a child who was not guessed the first time', () => {
    const secondGuesses = [buildDraft({ childIds: ['sam', 'mia'] })];
    expect(
      listChildIds(reviewAgain([buildDraft()], undefined, secondGuesses)),
    ).toEqual(['mia']);
  });

  test('adds the item when the same words now mean a later date', () => {
    const secondGuesses = [buildDraft({ dueDate: '2027-03-24' })];
    expect(
      listChildIds(reviewAgain([buildDraft()], undefined, secondGuesses)),
    ).toEqual(['sam']);
  });
});
