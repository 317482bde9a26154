import {
  createItemFormSchema,
  diffItemInputs,
  toFormValues,
  toItemInput,
} from '../../src/planner/itemForm';
import { buildItem, buildWeekly } from '../support/builders';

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
