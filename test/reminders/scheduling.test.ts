import { addDaysToDate } from '../../src/utils/dates';
import { createRemindersApp } from './support';

async function addItems(app, count, getDate) {
  const items = [];
  for (let index = 0; index < count; index++) {
    items.push(await app.addItem({ dueDate: getDate(index) }));
  }
  return items;
}

const getDailyDate = index => addDaysToDate('2027-01-09', index);

describe('with 80 items', () => {
  test('the soonest 50 are scheduled', async () => {
    const app = await createRemindersApp(['dayBefore']);
    await addItems(app, 80, index => getDailyDate(79 - index));

    expect(await app.listTimes()).toEqual(
      Array.from(
        { length: 50 },
        (_, index) => `${getDailyDate(index - 1)} 07:30`,
      ),
    );
  });

  test('opening the app tops them up', async () => {
    const app = await createRemindersApp(['dayBefore']);
    await addItems(app, 80, getDailyDate);

    await app.enterForeground('2027-01-20');

    expect(await app.listScheduled()).toHaveLength(50);
  });

  test("Sunday's reminder keeps its slot", async () => {
    const app = await createRemindersApp(['dayBefore', 'sunday']);
    await app.addItem({ dueDate: '2027-01-12' });
    await addItems(app, 79, () => '2027-01-09');

    const times = await app.listTimes();
    expect(times).toHaveLength(50);
    expect(times.at(-1)).toBe('2027-01-10 19:00');
  });
});

test('an edit touches only its own reminder', async () => {
  const app = await createRemindersApp(['dayBefore', 'sunday']);
  const items = await addItems(app, 40, getDailyDate);
  const scheduleReminder = jest.spyOn(app.reminders, 'scheduleReminder');
  const cancelReminder = jest.spyOn(app.reminders, 'cancelReminder');

  for (const { id } of items.slice(0, 20)) {
    const changes = { title: 'Reading book' };
    await app.core.items.updateItem(id, { changes, scope: 'occurrence' });
    await app.core.waitUntilIdle();
  }

  expect(scheduleReminder).toHaveBeenCalledTimes(20);
  expect(cancelReminder).not.toHaveBeenCalled();
});

describe('when one reminder is rejected', () => {
  let app;
  beforeEach(async () => {
    app = await createRemindersApp([]);
    await addItems(app, 3, getDailyDate);
    jest
      .spyOn(app.reminders, 'scheduleReminder')
      .mockRejectedValueOnce(new Error('Rejected'));
    await app.core.reminders.enableReminder('dayBefore');
    await app.core.waitUntilIdle();
  });

  test('the others are scheduled', async () => {
    expect(await app.listScheduled()).toHaveLength(2);
  });

  test('the next pass retries it', async () => {
    await app.enterForeground();

    expect(await app.listScheduled()).toHaveLength(3);
  });
});

describe('permission', () => {
  test.each([
    ['undetermined', true],
    ['denied', false],
  ])('from "%s", enableReminders sets both to %s', async (status, isOn) => {
    const app = await createRemindersApp([]);
    app.reminders.setPermission(status);

    expect(await app.core.reminders.enableReminders()).toBe(isOn);
    expect(app.getState().settings).toMatchObject({
      hasRequestedNotifications: true,
      sundayReminder: isOn,
      dayBeforeReminder: isOn,
    });
  });

  test('reminders start when it is granted in the system settings', async () => {
    const app = await createRemindersApp([]);
    app.reminders.setPermission('denied');
    await app.core.reminders.enableReminder('dayBefore');
    await app.addItem();
    expect(await app.listScheduled()).toEqual([]);

    app.reminders.setPermission('granted');
    await app.enterForeground();

    expect(await app.listScheduled()).toHaveLength(1);
  });
});
