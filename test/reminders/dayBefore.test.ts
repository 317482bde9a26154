import { addDaysToDate } from '../../src/utils/dates';
import { buildMonthly, buildWeekly } from '../support/builders';
import { describeEachTimeZone } from '../support/timeZones';
import { createRemindersApp } from './support';

let app;
beforeEach(async () => {
  app = await createRemindersApp(['dayBefore']);
});

const setDone = ({ id }, isDone) => app.core.items.setItemsDone([id], isDone);

test('names the child, the item, its time and its amount', async () => {
  await app.addItem({
    title: 'Farm trip',
    dueTime: '08:30',
    amount: { minorUnits: 1250, currency: 'GBP' },
  });

  expect(await app.listScheduled()).toMatchObject([
    { title: 'Sam: Farm trip', body: 'Tomorrow, Tue 12 Jan · 8:30 · £12.50' },
  ]);
});

test('follows a change of the reminder time', async () => {
  await app.addItem({ dueDate: '2027-01-12' });

  await app.core.settings.updateSettings({ dayBeforeTime: '18:15' });

  expect(await app.listTimes()).toEqual(['2027-01-11 18:15']);
});

test('keeps its local time after a change of time zone', async () => {
  await app.addItem({ dueDate: '2027-01-12' });

  globalThis.setProcessTimeZone('Pacific/Auckland');
  await app.enterForeground();
  const times = await app.listTimes();
  globalThis.setProcessTimeZone();

  expect(times).toEqual(['2027-01-11 07:30']);
});

describeEachTimeZone(() => {
  test.each([
    ['07:00', ['2027-01-07 07:30']],
    ['18:00', []],
  ])('moving an item to tomorrow at %s schedules %j', async (time, times) => {
    await app.setTime(`2027-01-07T${time}`);
    const item = await app.addItem({ dueDate: '2027-01-07', dueTime: '19:30' });
    const scheduleReminder = jest.spyOn(app.reminders, 'scheduleReminder');

    await app.core.items.moveItems([item.id], '2027-01-08');

    expect(await app.listTimes()).toEqual(times);
    expect(scheduleReminder).toHaveBeenCalledTimes(times.length);
  });

  test('a weekly series has 50 reminders at 07:30, across both clock changes', async () => {
    await app.addItem({ dueDate: '2027-01-12' }, [buildWeekly(2)]);

    expect(await app.listTimes()).toEqual(
      Array.from(
        { length: 50 },
        (_, index) => `${addDaysToDate('2027-01-11', index * 7)} 07:30`,
      ),
    );
  });
});

describe('for a series', () => {
  test('completing, reopening and completing leaves one for the next week', async () => {
    const item = await app.addItem({ dueDate: '2027-01-12' }, [buildWeekly(2)]);

    await setDone(item, true);
    await setDone(item, false);
    await setDone(item, true);

    expect((await app.listTimes()).slice(0, 2)).toEqual([
      '2027-01-18 07:30',
      '2027-01-25 07:30',
    ]);
  });

  test('reopening an occurrence restores the reminders', async () => {
    const item = await app.addItem({ dueDate: '2027-01-12' }, [buildWeekly(2)]);
    await setDone(item, true);
    const expected = await app.listScheduled();
    const [nextItem] = await app.listItems('2027-01-19', '2027-01-19');

    await setDone(nextItem, true);
    await setDone(nextItem, false);

    expect(await app.listScheduled()).toEqual(expected);
  });

  test('they keep arriving while the app is not running', async () => {
    await app.addItem({ dueDate: '2027-02-01' }, [buildMonthly(1)]);

    app.services.clock.setTime('2027-03-03');

    expect(await app.listDisplayed()).toMatchObject([
      { body: 'Tomorrow, Mon 1 Feb' },
      { body: 'Tomorrow, Mon 1 Mar' },
    ]);
  });

  test("a holiday silences only that school's occurrence", async () => {
    const sam = await app.addChild({ name: 'Sam', schoolName: 'Oak' });
    const mia = await app.addChild({ name: 'Mia', schoolName: 'Elm' });
    const recurrences = [buildWeekly(2, { isTermTimeOnly: true })];
    await app.addItem({ childId: sam.id }, recurrences);
    await app.addItem({ childId: mia.id }, recurrences);

    await app.core.family.addHoliday({
      schoolId: sam.schoolId,
      name: 'Half term',
      startDate: '2027-02-15',
      endDate: '2027-02-19',
    });

    const scheduled = await app.listScheduled();
    expect(
      scheduled.filter(({ body }) => body.includes('16 Feb')),
    ).toMatchObject([{ title: 'Mia: PE kit' }]);
  });
});

describe('once it is displayed', () => {
  let item;
  beforeEach(async () => {
    await app.setTime('2027-01-07T07:00');
    item = await app.addItem({ dueDate: '2027-01-08' });
    await app.setTime('2027-01-07T18:00');
  });

  test('it stays while the item is open, even when overdue', async () => {
    await app.restart('2027-01-20');

    expect(await app.listDisplayed()).toHaveLength(1);
  });

  test('moving the item withdraws it and schedules another', async () => {
    await app.core.items.moveItems([item.id], '2027-01-15');

    expect(await app.listDisplayed()).toEqual([]);
    expect(await app.listTimes()).toEqual(['2027-01-14 07:30']);
  });

  test.each([
    ['completing the item', () => setDone(item, true)],
    ['deleting the item', () => app.core.items.deleteItem(item.id, 'future')],
    [
      'switching it off',
      () => app.core.settings.updateSettings({ dayBeforeReminder: false }),
    ],
  ])('%s withdraws it', async (_name, applyChange) => {
    await applyChange();

    expect(await app.listDisplayed()).toEqual([]);
  });
});
