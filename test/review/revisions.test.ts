import { buildWeekly, toPounds } from '../support/builders';
import { createImportsApp } from '../support/createImportsApp';
import { buildDraft, buildEdits } from '../support/reviewBuilders';

const MOVED = { type: 'moved', previousDate: null };

let app;
beforeEach(async () => {
  app = await createImportsApp({ now: '2027-03-01T07:00' });
});

const buildGuess = overrides =>
  buildDraft({ childIds: [app.getState().children[0].id], ...overrides });
const saveLaterLetter = (guesses, edits = undefined) =>
  app.saveLetter(guesses, { letterHash: 'later', edits });
const listMarchItems = () => app.listItems('2027-03-01', '2027-03-31');
const listMarchDays = async () =>
  (await listMarchItems()).map(item => Number(item.dueDate.slice(8)));
const listMarchAmounts = async () =>
  (await listMarchItems()).map(item => item.amount.minorUnits);
const listMarchTimes = async () =>
  (await listMarchItems()).map(item => item.dueTime);

describe('a one-off item that a later letter restates', () => {
  const buildDisco = (overrides = {}) =>
    buildGuess({
      title: 'Disco',
      dueTime: '17:30',
      amount: toPounds(350),
      ...overrides,
    });

  beforeEach(() => app.saveLetter([buildDisco()]));

  test('takes a new amount', async () => {
    await saveLaterLetter([buildDisco({ amount: toPounds(400) })]);
    expect(await listMarchAmounts()).toEqual([400]);
  });

  test('takes a new time that the letter announces as a change', async () => {
    await saveLaterLetter([
      buildDisco({ dueTime: '18:00', scheduleChange: MOVED }),
    ]);
    expect(await listMarchTimes()).toEqual(['18:00']);
  });

  test('stays beside another time that may be a second session', async () => {
    await saveLaterLetter([buildDisco({ dueTime: '18:00' })]);
    expect(await listMarchTimes()).toEqual(['17:30', '18:00']);
  });

  test('takes that time when the user accepts the update', async () => {
    const guess = buildDisco({ dueTime: '18:00' });
    await saveLaterLetter(
      [guess],
      buildEdits(guess, { isUpdateDeclined: false }),
    );
    expect(await listMarchTimes()).toEqual(['18:00']);
  });

  test('is unchanged when the letter lists both amounts', async () => {
    await saveLaterLetter([
      buildDisco(),
      buildDisco({ id: 'adult', amount: toPounds(400) }),
    ]);
    expect((await listMarchAmounts()).sort()).toEqual([350, 400]);
  });
});

test.each([
  ['Pay for swimming hats', 'Pay for swimming'],
  ['Pay for football club', 'Pay for football trip'],
  ['Make payment', 'Make payment'],
])(
  '"%s" keeps its amount when a later letter adds "%s"',
  async (title, laterTitle) => {
    const kind = 'money';
    await app.saveLetter([buildGuess({ kind, title, amount: toPounds(300) })]);
    await saveLaterLetter([
      buildGuess({ kind, title: laterTitle, amount: toPounds(500) }),
    ]);
    expect((await listMarchAmounts()).sort()).toEqual([300, 500]);
  },
);

describe.each([
  { amount: toPounds(1250) },
  { dueTime: '09:15' },
  { notes: 'Side gate' },
])('an item that a later letter restates with %j', details => {
  beforeEach(async () => {
    await app.saveLetter([buildGuess({})]);
    await saveLaterLetter([buildGuess(details)]);
  });

  test('gains that detail', async () => {
    expect(await listMarchItems()).toMatchObject([details]);
  });

  test('is unchanged when that letter is saved twice', async () => {
    const importId = await saveLaterLetter([buildGuess(details)]);
    expect(await app.core.imports.getImport(importId)).toMatchObject({
      itemCount: 0,
      updatedCount: 0,
    });
  });
});

describe('an extended deadline', () => {
  const buildPayment = (title, minorUnits) =>
    buildGuess({
      id: title,
      title,
      kind: 'money',
      dueDate: '2027-02-26',
      amount: toPounds(minorUnits),
    });
  const extendDeadline = () =>
    saveLaterLetter([
      {
        ...buildPayment('Pay for swimming', 1800),
        dueDate: '2027-03-05',
        scheduleChange: MOVED,
      },
    ]);

  test('adds nothing when the payment is already made', async () => {
    await app.saveLetter([buildPayment('Pay for swimming lessons', 1800)]);
    await app.core.items.setItemsDone(
      [app.getState().overdueItems[0].id],
      true,
    );
    await extendDeadline();
    expect(await listMarchItems()).toEqual([]);
  });

  test('keeps the amount of each of two payments that it moves', async () => {
    await app.saveLetter([
      buildPayment('Pay for swimming hats', 600),
      buildPayment('Pay for swimming lessons', 1800),
    ]);
    await extendDeadline();
    expect(await listMarchAmounts()).toEqual([600, 1800]);
  });
});

describe('the holiday of a saved closure', () => {
  const buildClosure = (overrides = {}) =>
    buildGuess({ title: 'INSET day', isSchoolClosure: true, ...overrides });

  beforeEach(() => app.saveLetter([buildClosure()]));

  test('moves with the closure', async () => {
    await saveLaterLetter([
      buildClosure({ dueDate: '2027-03-24', scheduleChange: MOVED }),
    ]);
    expect(app.getState().holidays).toMatchObject([
      { startDate: '2027-03-24', endDate: '2027-03-24' },
    ]);
  });

  test('is deleted when the closure is cancelled', async () => {
    const guess = buildClosure({
      scheduleChange: { type: 'cancelled', previousDate: null },
    });
    await saveLaterLetter([guess], buildEdits(guess, { isChecked: true }));
    expect(app.getState().holidays).toEqual([]);
  });
});

describe('a weekly payment that a later letter restates', () => {
  const buildDinner = (dueDate, minorUnits, recurrence = buildWeekly(1)) =>
    buildGuess({
      title: 'Pay dinner money',
      kind: 'money',
      dueDate,
      amount: toPounds(minorUnits),
      recurrence,
    });

  beforeEach(() => app.saveLetter([buildDinner('2027-03-01', 1200)]));

  test('takes the new amount from its start date', async () => {
    await saveLaterLetter([buildDinner('2027-03-15', 1300)]);
    expect(await listMarchAmounts()).toEqual([1200, 1200, 1300, 1300, 1300]);
  });

  test('is unchanged when that letter is saved twice', async () => {
    await saveLaterLetter([buildDinner('2027-03-15', 1300)]);
    await saveLaterLetter([buildDinner('2027-03-15', 1300)]);
    expect(await listMarchAmounts()).toEqual([1200, 1200, 1300, 1300, 1300]);
  });

  test('is not owed again for a week that is already paid', async () => {
    const [firstItem] = await listMarchItems();
    await app.core.items.setItemsDone([firstItem.id], true);
    await saveLaterLetter([buildDinner('2027-03-01', 1300)]);
    expect(await listMarchAmounts()).toEqual([1200, 1300, 1300, 1300, 1300]);
  });

  test('is not ended by a temporary amount', async () => {
    const recurrence = buildWeekly(1, { endDate: '2027-03-08' });
    await saveLaterLetter([buildDinner('2027-03-01', 1000, recurrence)]);
    expect(await listMarchDays()).toContain(29);
  });
});

describe('a weekly kit day that a later letter restates', () => {
  const buildKit = (weekday, dueDate, overrides = {}) =>
    buildGuess({
      id: `kit-${weekday}`,
      title: 'Bring PE kit',
      kind: 'kit',
      dueDate,
      recurrence: buildWeekly(weekday),
      ...overrides,
    });
  const moveToWednesday = (scheduleChange = MOVED) =>
    saveLaterLetter([buildKit(3, '2027-03-10', { scheduleChange })]);

  beforeEach(() => {
    const recurrence = buildWeekly(2, { endDate: '2027-03-19' });
    return app.saveLetter([buildKit(2, '2027-03-02', { recurrence })]);
  });

  test('moves to an announced weekday, and keeps its end date', async () => {
    await moveToWednesday();
    expect(await listMarchDays()).toEqual([2, 10, 17]);
  });

  test('gains the new weekday in a week that is already done', async () => {
    const [, secondItem] = await listMarchItems();
    await app.core.items.setItemsDone([secondItem.id], true);
    await moveToWednesday();
    expect(await listMarchDays()).toEqual([2, 9, 10, 17]);
  });

  test('stays beside another weekday that may be a second lesson', async () => {
    await moveToWednesday(null);
    expect(await listMarchDays()).toEqual([2, 9, 10, 16, 17, 24, 31]);
  });

  test('moves only the stated one of two weekdays', async () => {
    await app.saveLetter([buildKit(5, '2027-03-05')], { letterHash: 'friday' });
    await moveToWednesday({ type: 'moved', previousDate: '2027-03-09' });
    expect(await listMarchDays()).toEqual([2, 5, 10, 12, 17, 19, 26]);
  });
});
