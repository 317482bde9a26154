import { buildMonthly, buildWeekly } from '../support/builders';
import { createTestCore } from '../support/createTestCore';
import { updateFutureFrom } from './support/actions';

let app;

const getDates = listName => app.getState()[listName].map(item => item.dueDate);

beforeEach(async () => {
  app = await createTestCore();
});

test("this week's missed occurrence is listed only as overdue", async () => {
  await app.addItem({ dueDate: '2027-01-04' }, [buildWeekly(1)]);
  expect(app.getState()).toMatchObject({
    overdueItems: [{ dueDate: '2027-01-04' }],
    weekItems: [],
    nextItem: { dueDate: '2027-01-11', isProjected: false },
  });
});

test('overdue items are oldest first, whichever week is in view', async () => {
  await app.addItem({ dueDate: '2027-01-05' });
  await app.addItem({ dueDate: '2026-11-02' });
  await app.core.week.showWeek('2027-03-03');
  expect(getDates('overdueItems')).toEqual(['2026-11-02', '2027-01-05']);
});

test('a command keeps the identity of the items that it does not change', async () => {
  await app.addItem({ dueDate: '2027-01-05' });
  await app.addItem({ dueDate: '2027-01-08' }, [buildWeekly(5)]);
  const { id } = await app.addItem({ dueDate: '2027-01-09' });
  const { weekItems, overdueItems } = app.getState();
  await app.core.items.setItemsDone([id], true);
  expect(app.getState().weekItems[0]).toBe(weekItems[0]);
  expect(app.getState().overdueItems).toBe(overdueItems);
});

describe('a multi-day event', () => {
  beforeEach(() =>
    app.addItem({
      kind: 'event',
      dueDate: '2027-01-08',
      endDate: '2027-01-12',
    }),
  );

  test('is in the week of its last day', async () => {
    await app.setTime('2027-01-12T23:59');
    expect(app.getState()).toMatchObject({
      weekItems: [{ dueDate: '2027-01-08' }],
      overdueItems: [],
    });
  });

  test('is overdue after its last day', async () => {
    await app.setTime('2027-01-13T00:00');
    expect(app.getState()).toMatchObject({
      weekItems: [],
      overdueItems: [{ dueDate: '2027-01-08' }],
    });
  });
});

describe('the next item', () => {
  let mia;
  beforeEach(async () => {
    await app.addItem({ dueDate: '2027-01-15' }, [buildMonthly(15)]);
    mia = await app.addChild({ name: 'Mia' });
  });

  test('may be a projected occurrence', async () => {
    await app.core.week.showWeek('2027-01-25');
    expect(app.getState().nextItem).toMatchObject({
      dueDate: '2027-02-15',
      isProjected: true,
    });
  });

  test('follows the child filter', async () => {
    const item = await app.addItem({ childId: mia.id, dueDate: '2027-06-01' });
    await app.core.week.setChildFilter(mia.id);
    expect(app.getState().nextItem).toEqual(item);
  });

  test('is found in a series that passes to the filtered child later', async () => {
    await updateFutureFrom(app, '2027-04-15', { childId: mia.id });
    await app.core.week.setChildFilter(mia.id);
    expect(app.getState().nextItem).toMatchObject({ dueDate: '2027-04-15' });
  });

  test('is null for a child with no items', async () => {
    await app.core.week.setChildFilter(mia.id);
    expect(app.getState().nextItem).toBeNull();
  });
});

test('siblings with the same item are listed in the same order each day', async () => {
  const siblings = [await app.addChild(), await app.addChild({ name: 'Mia' })];
  for (let day = 11; day <= 17; day++) {
    for (const { id } of siblings) {
      await app.addItem({ childId: id, dueDate: `2027-01-${day}` });
    }
  }
  await app.core.week.showWeek('2027-01-11');

  const firstItems = app
    .getState()
    .weekItems.filter((_item, index) => index % 2 === 0);
  expect(new Set(firstItems.map(item => item.childId)).size).toBe(1);
});

describe('when the date changes', () => {
  afterEach(() => globalThis.setProcessTimeZone());

  test.each(['setTime', 'enterForeground', 'restart'])(
    '%s moves the week and the overdue list',
    async method => {
      await app.addItem({ dueDate: '2027-01-10' });
      await app[method]('2027-01-11T00:00');
      expect(app.getState()).toMatchObject({
        today: '2027-01-11',
        weekStart: '2027-01-11',
        overdueItems: [{ dueDate: '2027-01-10' }],
      });
    },
  );

  test('a later week that is in view stays in view', async () => {
    await app.core.week.showWeek('2027-03-03');
    await app.setTime('2027-01-11');
    expect(app.getState().weekStart).toBe('2027-03-01');
  });

  test('a week in view that has passed gives way to the current week', async () => {
    await app.core.week.showWeek('2027-01-11');
    await app.enterForeground('2027-01-26');
    expect(app.getState().weekStart).toBe('2027-01-25');
  });

  test('occurrences missed while the app was closed are overdue', async () => {
    await app.addItem({ dueDate: '2027-02-01' }, [buildMonthly(1)]);
    await app.restart('2027-03-03');
    expect(getDates('overdueItems')).toEqual(['2027-02-01', '2027-03-01']);
  });

  test('a change of time zone alone is enough', async () => {
    await app.addItem({ dueDate: '2027-01-07' });
    globalThis.setProcessTimeZone('Pacific/Auckland');
    await app.enterForeground();
    expect(getDates('overdueItems')).toEqual(['2027-01-07']);
  });
});

test('a clock tick on the same date does not reload the data', async () => {
  const { revision } = app.getState();
  await app.setTime('2027-01-07T18:01');
  expect(app.getState().revision).toBe(revision);
});
