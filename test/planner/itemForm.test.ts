import fc from 'fast-check';
import {
  createItemFormSchema,
  diffItemInputs,
  toFormValues,
  toItemInput,
} from '../../src/planner/itemForm';
import { previewOccurrenceDates } from '../../src/planner/recurrence/preview';
import { addDaysToDate } from '../../src/utils/dates';
import {
  buildFortnightly,
  buildItem,
  buildItemFields,
  buildMonthly,
  buildWeekly,
} from '../support/builders';
import { createTestCore } from '../support/createTestCore';

const initial = toItemInput(
  buildItem({
    dueDate: '2027-01-12',
    amount: { minorUnits: 1250, currency: 'EUR' },
    recurrence: buildWeekly(2, { endDate: '2027-01-12' }),
  }),
);

function parseForm(edits) {
  return createItemFormSchema(initial, 'GBP').safeParse({
    ...toFormValues(initial),
    ...edits,
  });
}

const diffForm = edits => diffItemInputs(initial, parseForm(edits).data);

describe('the form schema', () => {
  test.each([
    [{ title: '  ' }, 'title', 'required'],
    [{ title: 'x'.repeat(121) }, 'title', 'tooLong'],
    [{ childId: '' }, 'childId', 'required'],
    [{ amount: 'ten' }, 'amount', 'invalidAmount'],
    [{ amount: '1,000,000' }, 'amount', 'invalidAmount'],
    [{ endDate: '2027-01-11' }, 'endDate', 'endBeforeStart'],
    [
      { recurrences: [buildWeekly(2, { endDate: '2027-01-11' })] },
      'recurrences.0.endDate',
      'endBeforeStart',
    ],
  ])('reports %j at %s', (edits, expectedPath, expectedCode) => {
    const issues = parseForm(edits).error.issues.map(({ path, message }) => [
      path.join('.'),
      message,
    ]);
    expect(issues).toEqual([[expectedPath, expectedCode]]);
  });

  test('lets the last occurrence move past the end of its series', () => {
    expect(parseForm({ dueDate: '2027-01-13' }).success).toBe(true);
  });
});

describe('diffItemInputs', () => {
  test('finds no change in an equivalent form', () => {
    expect(diffForm({ title: ' PE kit ', amount: '12,5' })).toBeNull();
  });

  test('holds only the changed field', () => {
    expect(diffForm({ notes: 'Trainers' })).toEqual({
      changes: { notes: 'Trainers' },
    });
  });

  test('keeps the currency of an edited amount', () => {
    expect(diffForm({ amount: '13' }).changes).toEqual({
      amount: { minorUnits: 1300, currency: 'EUR' },
    });
  });

  test('reports a removed recurrence', () => {
    expect(diffForm({ recurrences: [] })).toEqual({
      changes: {},
      recurrences: [],
    });
  });
});

test('the previewed dates of an edited rule are those that saving gives', async () => {
  const weekday = fc.integer({ min: 1, max: 7 });
  const recurrence = fc.oneof(
    weekday.map(day => buildWeekly(day)),
    weekday.map(day => buildFortnightly(day)),
    fc.integer({ min: 1, max: 31 }).map(day => buildMonthly(day)),
  );
  await fc.assert(
    fc.asyncProperty(
      recurrence,
      recurrence,
      fc.nat(20),
      fc.nat(2),
      async (original, edited, dayOffset, occurrenceIndex) => {
        const app = await createTestCore();
        const { id: childId } = await app.addChild();
        const { today, children, holidays } = app.getState();
        const listItems = () => app.listItems(today, '2027-12-31');
        await app.core.items.createItem(
          buildItemFields({
            childId,
            dueDate: addDaysToDate(today, dayOffset),
          }),
          [original],
        );
        const item = (await listItems())[occurrenceIndex];
        const recurrences = [edited];
        const { dueDate } = item;

        await app.core.items.updateItem(item.id, {
          changes: { title: 'Edited' },
          recurrences,
          scope: 'future',
        });

        const savedDates = (await listItems())
          .filter(({ title }) => title === 'Edited')
          .map(saved => saved.dueDate);
        expect(
          previewOccurrenceDates(
            { item, childId, dueDate, recurrences, today, children, holidays },
            3,
          ),
        ).toEqual(savedDates.slice(0, 3));
      },
    ),
    { seed: 20270107, numRuns: 60 },
  );
});
