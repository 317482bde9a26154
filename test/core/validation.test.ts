import { holidayInputSchema } from '../../src/planner/validation';
import { buildMonthly, buildWeekly } from '../support/builders';
import { createTestCore } from '../support/createTestCore';

let app;

beforeEach(async () => {
  app = await createTestCore();
});

test.each([
  [{ title: '   ' }, 'title', 'required'],
  [{ title: 'x'.repeat(121) }, 'title', 'tooLong'],
  [{ childId: '' }, 'childId', 'required'],
  [{ kind: 'homework' }, 'kind', 'invalidValue'],
  [{ dueDate: null }, 'dueDate', 'required'],
  [{ dueDate: '2027-02-29' }, 'dueDate', 'invalidDate'],
  [{ dueDate: '0027-01-12' }, 'dueDate', 'invalidDate'],
  [{ endDate: '2027-01-11' }, 'endDate', 'endBeforeStart'],
  [{ dueTime: '24:00' }, 'dueTime', 'invalidTime'],
  [
    { amount: { minorUnits: 12.5, currency: 'GBP' } },
    'amount.minorUnits',
    'invalidAmount',
  ],
  [
    { amount: { minorUnits: -1, currency: 'GBP' } },
    'amount.minorUnits',
    'invalidAmount',
  ],
])('an item with %j is rejected', (fields, field, code) =>
  expect(app.addItem(fields)).rejects.toMatchObject({ field, code }),
);

test.each([buildWeekly(0), buildWeekly(8), buildMonthly(0), buildMonthly(32)])(
  'the rule $rule is rejected',
  recurrence =>
    expect(app.addItem({}, [recurrence])).rejects.toMatchObject({
      code: 'invalidValue',
    }),
);

test.each([
  [{ name: '' }, 'name', 'required'],
  [{ name: 'x'.repeat(41) }, 'name', 'tooLong'],
  [{ colour: 'red' }, 'colour', 'invalidValue'],
])('a child with %j is rejected', (fields, field, code) =>
  expect(app.addChild(fields)).rejects.toMatchObject({ field, code }),
);

test.each([
  ['2027-02-15', '2027-02-14', 'endDate', 'endBeforeStart'],
  ['2027-02-15', '2028-02-19', 'endDate', 'rangeTooLong'],
  ['', '2027-02-19', 'startDate', 'required'],
  ['2027-02-15', '', 'endDate', 'required'],
])(
  'a holiday from %p to %p has one issue',
  (startDate, endDate, field, message) => {
    const { error } = holidayInputSchema.safeParse({
      schoolId: 'school-1',
      name: 'Half term',
      startDate,
      endDate,
    });
    expect(error.issues).toMatchObject([{ path: [field], message }]);
  },
);

test('an edit is checked against the fields that it does not change', async () => {
  const { id } = await app.addItem({
    dueDate: '2027-01-12',
    endDate: '2027-01-14',
  });
  await expect(
    app.core.items.updateItem(id, {
      changes: { dueDate: '2027-01-20' },
      scope: 'occurrence',
    }),
  ).rejects.toMatchObject({ code: 'endBeforeStart' });
});

test('an invalid setting is rejected', () =>
  expect(
    app.core.settings.updateSettings({ sundayTime: '7pm' }),
  ).rejects.toMatchObject({
    field: 'sundayTime',
    code: 'invalidTime',
  }));

test('text is trimmed, and blank text is stored as null', async () => {
  const item = await app.addItem({ title: ' PE kit ', notes: ' \n' });
  expect(item).toMatchObject({ title: 'PE kit', notes: null });
});

test('an event that ends on its first day has no end date', async () => {
  const item = await app.addItem({
    dueDate: '2027-01-12',
    endDate: '2027-01-12',
  });
  expect(item.endDate).toBeNull();
});
