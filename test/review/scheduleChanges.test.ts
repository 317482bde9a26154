import { buildItem } from '../support/builders';
import {
  buildDraft,
  buildEdits,
  reviewDrafts,
  toSavedSources,
} from '../support/reviewBuilders';

const buildLetterItem = (id, kind, title, dueDate, overrides = {}) =>
  buildItem({
    id,
    kind,
    title,
    dueDate,
    childId: 'sam',
    importId: 'letter',
    ...overrides,
  });

const TRIP = buildLetterItem('trip', 'event', 'Farm trip', '2027-03-17');
const LUNCH = buildLetterItem('lunch', 'kit', 'Packed lunch', '2027-03-17');
const PAYMENT = buildLetterItem(
  'payment',
  'money',
  'Pay for farm trip',
  '2027-03-12',
);
const UNRELATED = [
  buildLetterItem('dinner', 'money', 'Dinner money', '2027-03-17'),
  buildLetterItem('recorder', 'kit', 'Recorder', '2027-03-17', {
    importId: null,
  }),
];
const ITEMS = [TRIP, LUNCH, PAYMENT, ...UNRELATED];

const buildMove = (overrides = {}, previousDate = '2027-03-17') =>
  buildDraft({
    subject: 'farm visit',
    dueDate: '2027-03-24',
    scheduleChange: { type: 'moved', previousDate },
    ...overrides,
  });
const buildCancellation = (overrides = {}) =>
  buildDraft({
    subject: 'farm trip',
    confidence: 0.2,
    scheduleChange: { type: 'cancelled', previousDate: null },
    ...overrides,
  });
const listUpdatedIds = ({ updates }) => updates.map(({ item }) => item.id);

describe('a moved event', () => {
  test('moves the event and its kit, and leaves earlier deadlines', () => {
    const { updates } = reviewDrafts([buildMove()], { items: ITEMS });
    expect(updates).toMatchObject([
      { item: TRIP, changes: { dueDate: '2027-03-24' } },
      { item: LUNCH, changes: { dueDate: '2027-03-24' } },
    ]);
  });

  test('applies a corrected title to the event', () => {
    const edits = buildEdits(buildMove(), { fields: { title: 'Hall Farm' } });
    const { updates } = reviewDrafts([buildMove()], { edits, items: [TRIP] });
    expect(updates[0].changes.title).toBe('Hall Farm');
  });

  test('keeps the notes of both letters', () => {
    const items = [{ ...TRIP, notes: 'No sweets' }];
    const { updates } = reviewDrafts([buildMove({ notes: 'Side gate' })], {
      items,
    });
    expect(updates[0].changes.notes).toBe('No sweets\nSide gate');
  });

  test('creates no second event', () => {
    expect(reviewDrafts([buildMove()], { items: ITEMS }).creations).toEqual([]);
  });

  test('is found without its previous date', () => {
    expect(
      listUpdatedIds(reviewDrafts([buildMove({}, null)], { items: ITEMS })),
    ).toEqual(['trip', 'lunch']);
  });

  test('is found through its source line after it was renamed', () => {
    const items = [
      {
        ...TRIP,
        title: 'Lambs!',
        sourceSnippet: 'Our farm trip is on 17 March.',
      },
    ];
    expect(listUpdatedIds(reviewDrafts([buildMove()], { items }))).toEqual([
      'trip',
    ]);
  });

  test('leaves another event that shares its source line', () => {
    const sourceSnippet = 'The farm trip and the disco are on 17 March.';
    const items = [
      { ...TRIP, sourceSnippet },
      { ...TRIP, id: 'disco', title: 'Disco', sourceSnippet },
    ];
    expect(listUpdatedIds(reviewDrafts([buildMove()], { items }))).toEqual([
      'trip',
    ]);
  });

  test('takes its child from the event when the letter names none', () => {
    const { entry } = reviewDrafts([buildMove({ childIds: [] })], {
      items: ITEMS,
    });
    expect(entry.draft.childIds).toEqual(['sam']);
  });

  test('moves nothing when two events match', () => {
    const items = [
      TRIP,
      buildLetterItem('zoo', 'event', 'Zoo trip', '2027-04-20'),
    ];
    expect(
      reviewDrafts([buildMove({ subject: 'trip' }, null)], { items }).updates,
    ).toEqual([]);
  });

  test('leaves another term’s event when no previous date is stated', () => {
    const items = [{ ...TRIP, dueDate: '2027-07-07' }];
    expect(reviewDrafts([buildMove({}, null)], { items }).updates).toEqual([]);
  });

  test('moves nothing of a sibling whom the letter is not for', () => {
    expect(
      reviewDrafts([buildMove({ childIds: ['mia'] })], { items: ITEMS })
        .updates,
    ).toEqual([]);
  });

  test('offers nothing when the letter is for another year', () => {
    const guess = buildMove({
      childIds: [],
      warnings: [{ type: 'otherAudience' }],
    });
    expect(reviewDrafts([guess], { items: ITEMS }).entry.updates).toEqual([]);
  });

  test('leaves completed kit', () => {
    const items = [TRIP, { ...LUNCH, status: 'done' }];
    expect(listUpdatedIds(reviewDrafts([buildMove()], { items }))).toEqual([
      'trip',
    ]);
  });

  test('leaves kit that may belong to another event of that date', () => {
    const items = [
      TRIP,
      LUNCH,
      buildLetterItem('picnic', 'event', 'Picnic', '2027-03-17'),
    ];
    expect(listUpdatedIds(reviewDrafts([buildMove()], { items }))).toEqual([
      'trip',
    ]);
  });

  test('keeps the length of a multi-day event', () => {
    const { updates } = reviewDrafts([buildMove()], {
      items: [{ ...TRIP, endDate: '2027-03-19' }],
    });
    expect(updates[0].changes.endDate).toBe('2027-03-26');
  });

  test('treats restated kit as a duplicate of the kit that moves', () => {
    const lunch = buildDraft({
      id: 'lunch',
      kind: 'kit',
      title: 'Packed lunch',
      dueDate: '2027-03-24',
    });
    expect(
      reviewDrafts([lunch, buildMove()], { items: ITEMS }).creations,
    ).toEqual([]);
  });

  test('is not applied by a second review after it was declined', () => {
    const edits = buildEdits(buildMove(), { isUpdateDeclined: true });
    const savedSources = toSavedSources(
      reviewDrafts([buildMove()], { edits, items: ITEMS }),
    );
    expect(
      reviewDrafts([buildMove()], { savedSources, items: ITEMS }).updates,
    ).toEqual([]);
  });

  test('saves a new event when the move is declined', () => {
    const edits = buildEdits(buildMove(), { isUpdateDeclined: true });
    expect(reviewDrafts([buildMove()], { edits, items: ITEMS })).toMatchObject({
      updates: [],
      creations: [{ fields: { dueDate: '2027-03-24' } }],
    });
  });
});

describe('a cancelled event', () => {
  function acceptCancellation(guess, items) {
    return reviewDrafts([guess], {
      items,
      edits: buildEdits(guess, { isChecked: true }),
    });
  }

  test('deletes nothing until it is checked', () => {
    expect(
      reviewDrafts([buildCancellation()], { items: ITEMS }).updates,
    ).toEqual([]);
  });

  test('deletes nothing when only a field is corrected', () => {
    const edits = buildEdits(buildCancellation(), {
      fields: { title: 'No trip' },
    });
    expect(
      reviewDrafts([buildCancellation()], { edits, items: ITEMS }).updates,
    ).toEqual([]);
  });

  test('deletes the event with its kit and payment', () => {
    expect(
      listUpdatedIds(acceptCancellation(buildCancellation(), ITEMS)),
    ).toEqual(['trip', 'lunch', 'payment']);
  });

  test('creates no item for a sibling who never had it', () => {
    const guess = buildCancellation({ childIds: ['sam', 'mia'] });
    expect(acceptCancellation(guess, ITEMS).creations).toEqual([]);
  });

  test('needs no date', () => {
    const { entry } = acceptCancellation(
      buildCancellation({ dueDate: null }),
      ITEMS,
    );
    expect(entry.invalidFields).toEqual([]);
  });

  test('deletes only the stated occurrence of a series', () => {
    const items = ['2027-03-10', '2027-03-17'].map(date =>
      buildLetterItem(date, 'kit', 'Swimming kit', date, {
        seriesId: 'swimming',
      }),
    );
    const guess = buildCancellation({ subject: 'swimming' });
    expect(listUpdatedIds(acceptCancellation(guess, items))).toEqual([
      '2027-03-17',
    ]);
  });
});
