import fc from 'fast-check';
import { editDraft, NO_EDITS } from '../../src/planner/review/edits';
import { splitByHighlights } from '../../src/planner/review/highlights';
import { summarizeEntries } from '../../src/planner/review/savePlan';
import { hashLetter } from '../../src/planner/review/sourceKeys';
import { ITEM_KINDS } from '../../src/types/items';
import { buildItem } from '../support/builders';
import {
  buildDraft,
  reviewDrafts,
  toSavedSources,
} from '../support/reviewBuilders';

const OPTIONS = { seed: 20270107, numRuns: 300 };
const CHILD_IDS = ['sam', 'mia', 'theo'];

const dateArbitrary = fc.constantFrom('2027-03-12', '2027-03-17', '2027-03-24');
const fieldArbitraries = {
  title: fc.constantFrom(
    'Farm trip',
    'Trip',
    'Pay for farm trip',
    'Packed lunch',
    'Disco',
  ),
  kind: fc.constantFrom(...ITEM_KINDS),
  dueDate: dateArbitrary,
};
const childIdsArbitrary = fc.subarray(CHILD_IDS, { minLength: 1 });
const changeArbitrary = fc.option(
  fc.record({
    type: fc.constantFrom('moved', 'cancelled'),
    previousDate: fc.option(dateArbitrary),
  }),
  { freq: 2 },
);

const itemsArbitrary = fc
  .array(
    fc.record({
      ...fieldArbitraries,
      childId: fc.constantFrom(...CHILD_IDS),
      status: fc.constantFrom('open', 'done'),
      importId: fc.constantFrom('letter', null),
    }),
    { maxLength: 20, size: 'max' },
  )
  .map(items =>
    items.map((item, index) => buildItem({ ...item, id: `item-${index}` })),
  );

function createReviewArbitrary(scheduleChange) {
  const guessArbitrary = fc.record({
    ...fieldArbitraries,
    childIds: childIdsArbitrary,
    confidence: fc.constantFrom(0.2, 0.9),
    scheduleChange,
  });
  const editArbitrary = fc.record(
    {
      fields: fc.record(
        { ...fieldArbitraries, childIds: childIdsArbitrary },
        { requiredKeys: [] },
      ),
      isChecked: fc.boolean(),
    },
    { requiredKeys: [] },
  );
  return fc
    .array(fc.tuple(guessArbitrary, editArbitrary), { maxLength: 6 })
    .map(pairs => {
      const guesses = pairs.map(([guess], index) =>
        buildDraft({ ...guess, id: `draft-${index}` }),
      );
      const edits = pairs.reduce(
        (result, [, edit], index) => editDraft(result, guesses[index], edit),
        NO_EDITS,
      );
      return { guesses, edits };
    });
}

function assertForEveryReview(assertResult) {
  fc.assert(
    fc.property(
      createReviewArbitrary(changeArbitrary),
      itemsArbitrary,
      ({ guesses, edits }, items) => {
        assertResult(reviewDrafts(guesses, { edits, items }));
      },
    ),
    OPTIONS,
  );
}

test('a saved letter adds nothing the second time, whatever was edited', () => {
  fc.assert(
    fc.property(
      createReviewArbitrary(fc.constant(null)),
      ({ guesses, edits }) => {
        const savedSources = toSavedSources(reviewDrafts(guesses, { edits }));
        fc.pre(savedSources.length > 0);
        expect(reviewDrafts(guesses, { savedSources }).creations).toEqual([]);
      },
    ),
    OPTIONS,
  );
});

test('each entry is in exactly one group', () => {
  const listIds = entries => entries.map(({ draft }) => draft.id).sort();
  assertForEveryReview(({ entries, groups }) =>
    expect(listIds(Object.values(groups).flat())).toEqual(listIds(entries)),
  );
});

test('no collapsed entry is saved', () => {
  assertForEveryReview(({ groups }) =>
    expect(summarizeEntries(groups.collapsed).hasChanges).toBe(false),
  );
});

test('no completed item is moved or deleted', () => {
  assertForEveryReview(({ updates }) =>
    expect(updates.filter(({ item }) => item.status === 'done')).toEqual([]),
  );
});

test('no item is updated twice', () => {
  assertForEveryReview(({ updates }) =>
    expect(new Set(updates.map(({ item }) => item.id)).size).toBe(
      updates.length,
    ),
  );
});

test('highlight segments reproduce the text', () => {
  const rangeArbitrary = fc.record({ start: fc.nat(20), end: fc.nat(20) });
  fc.assert(
    fc.property(fc.string(), fc.array(rangeArbitrary), (text, ranges) => {
      expect(
        splitByHighlights(text, ranges)
          .map(segment => segment.text)
          .join(''),
      ).toBe(text);
    }),
    OPTIONS,
  );
});

test('the letter hash ignores letter case and line breaks', () => {
  const hashLines = lines =>
    hashLetter({ blocks: lines.map(text => ({ type: 'paragraph', text })) });
  fc.assert(
    fc.property(fc.array(fc.string()), lines => {
      expect(hashLines([lines.join(' ').toUpperCase()])).toBe(hashLines(lines));
    }),
    OPTIONS,
  );
});
