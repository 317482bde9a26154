import { describeEachTimeZone } from '../support/timeZones';
import { createCalendarApp } from './support';

const TWELVE_POUNDS = { minorUnits: 1200, currency: 'GBP' };

let app;
beforeEach(async () => {
  app = await createCalendarApp();
});

describe('an event', () => {
  test('holds the child, title and amount', async () => {
    await app.addLinkedItem({ amount: TWELVE_POUNDS });

    expect(await app.listTitles()).toEqual(['Sam: Farm trip · £12.00']);
  });

  test('keeps template syntax in a title as text', async () => {
    const title = "{{names}} $t(common.undo) $& <b>'; --";
    await app.addLinkedItem({ title });

    expect(await app.listTitles()).toEqual([`Sam: ${title}`]);
  });

  test("does not hold the item's notes", async () => {
    await app.addLinkedItem({ notes: 'Needs an inhaler' });

    expect(JSON.stringify(await app.listEvents())).not.toContain('inhaler');
  });

  test('is timed when the item is', async () => {
    await app.addLinkedItem({ dueTime: '08:30' });

    expect(await app.listEvents()).toMatchObject([{ startTime: '08:30' }]);
  });

  test('is all-day when the item spans days', async () => {
    await app.addLinkedItem({ dueTime: '08:30', endDate: '2027-01-24' });

    expect(await app.listEvents()).toMatchObject([
      { startDate: '2027-01-22', endDate: '2027-01-24', startTime: null },
    ]);
  });

  test('stays in its calendar when another is chosen', async () => {
    await app.addLinkedItem();
    await app.core.settings.updateSettings({
      calendar: { id: 'shared', title: 'Shared' },
    });
    await app.addLinkedItem({ dueDate: '2027-01-29' });

    expect(await app.listEvents()).toMatchObject([
      { calendarId: 'home' },
      { calendarId: 'shared' },
    ]);
  });
});

describe('changing a linked item', () => {
  test('adding it again after a move leaves the same single event', async () => {
    const item = await app.addLinkedItem();
    const [{ id }] = await app.listEvents();

    await app.editItem(item, { dueDate: '2027-01-29' });
    const addedCounts = await Promise.all([
      app.core.calendar.addItems([item]),
      app.core.calendar.addItems([item]),
    ]);

    expect(addedCounts).toEqual([0, 0]);
    expect(await app.listEvents()).toMatchObject([
      { id, startDate: '2027-01-29' },
    ]);
  });

  describeEachTimeZone(() => {
    test('moving it to tomorrow moves its event', async () => {
      const item = await app.addLinkedItem({ dueDate: '2027-01-07' });

      await app.core.items.moveItems([item.id], '2027-01-08');

      expect(await app.listDates()).toEqual(['2027-01-08']);
    });
  });

  test('moving it a year later still moves its event', async () => {
    const item = await app.addLinkedItem();
    await app.restart('2028-03-01');

    await app.core.items.moveItems([item.id], '2028-03-01');

    expect(await app.listDates()).toEqual(['2028-03-01']);
  });

  test('renaming the child renames its event', async () => {
    const item = await app.addLinkedItem();

    await app.core.family.updateChild(item.childId, { name: 'Samuel' });

    expect(await app.listTitles()).toEqual(['Samuel: Farm trip']);
  });

  test('completing it leaves its event alone', async () => {
    const item = await app.addLinkedItem();
    const updateEvent = jest.spyOn(app.calendar, 'updateEvent');

    await app.core.items.setItemsDone([item.id], true);

    expect(await app.listDates()).toEqual(['2027-01-22']);
    expect(updateEvent).not.toHaveBeenCalled();
  });

  describe.each(['2027-01-22', '2026-06-01'])('due on %s', dueDate => {
    test('deleting it deletes its event', async () => {
      const item = await app.addLinkedItem({ dueDate });

      await app.core.items.deleteItem(item.id, 'occurrence');

      expect(await app.listEvents()).toEqual([]);
    });

    test('undoing its deletion restores its event', async () => {
      const item = await app.addLinkedItem({ dueDate });
      const deletion = await app.core.items.deleteItem(item.id, 'occurrence');
      await app.core.waitUntilIdle();

      await deletion.undo();

      expect(await app.listDates()).toEqual([dueDate]);
    });

    test('deleting the child deletes its event', async () => {
      const item = await app.addLinkedItem({ dueDate });

      await app.core.family.deleteChild(item.childId, null);

      expect(await app.listEvents()).toEqual([]);
    });

    test('removing it from the calendar deletes its event', async () => {
      const item = await app.addLinkedItem({ dueDate });

      await app.core.calendar.removeItem(item);

      expect(await app.listEvents()).toEqual([]);
      expect(await app.core.calendar.hasItem(item.id)).toBe(false);
    });
  });
});

describe('siblings', () => {
  let mia;
  beforeEach(async () => {
    await app.addChild({ name: 'Sam' });
    mia = await app.addChild({ name: 'Mia' });
  });

  test.each(['2027-01-22', '2026-06-01'])(
    'share one event on %s that names both',
    async dueDate => {
      await app.addLinkedItem({ dueDate, childId: mia.id });
      await app.addLinkedItem({ dueDate });

      expect(await app.listTitles()).toEqual(['Sam and Mia: Farm trip']);
    },
  );

  test('see an amount for each of them', async () => {
    await app.addLinkedItem({ amount: TWELVE_POUNDS });
    await app.addLinkedItem({ amount: TWELVE_POUNDS, childId: mia.id });

    expect(await app.listTitles()).toEqual([
      'Sam and Mia: Farm trip · 2 × £12.00',
    ]);
  });

  test.each([
    ['2027-01-29', ['Sam: Farm trip', 'Mia: Farm trip']],
    ['2027-01-15', ['Mia: Farm trip', 'Sam: Farm trip']],
  ])('get separate events when one moves to %s', async (dueDate, titles) => {
    await app.addLinkedItem();
    const item = await app.addLinkedItem({ childId: mia.id });

    await app.editItem(item, { dueDate });

    expect(await app.listTitles()).toEqual(titles);
  });

  test("keep the event when one's item is removed", async () => {
    const item = await app.addLinkedItem();
    await app.addLinkedItem({ childId: mia.id });

    await app.core.calendar.removeItem(item);

    expect(await app.listTitles()).toEqual(['Mia: Farm trip']);
  });

  test('copying an item and deleting the copy leaves the event unchanged', async () => {
    const item = await app.addLinkedItem({ dueDate: '2027-02-05' });
    const events = await app.listEvents();

    await app.core.items.copyItem(item.id, [mia.id]);
    const items = await app.listItems('2027-02-05', '2027-02-05');
    const copy = items.find(({ childId }) => childId === mia.id);
    await app.core.items.deleteItem(copy.id, 'occurrence');

    expect(await app.listEvents()).toEqual(events);
  });

  test("adding one after the other's event was deleted names only that one", async () => {
    await app.addLinkedItem();
    app.calendar.deleteEventAsUser((await app.listEvents())[0].id);

    await app.addLinkedItem({ childId: mia.id });

    expect(await app.listTitles()).toEqual(['Mia: Farm trip']);
  });
});

describe('an event that the user deleted in the calendar app', () => {
  let item;
  beforeEach(async () => {
    item = await app.addLinkedItem({ dueDate: '2027-02-12' });
    app.calendar.deleteEventAsUser((await app.listEvents())[0].id);
  });

  test('is noticed on return to the foreground', async () => {
    await app.enterForeground();

    expect(await app.core.calendar.hasItem(item.id)).toBe(false);
  });

  test('stays deleted when the item changes', async () => {
    await app.editItem(item, { title: 'Zoo trip' });
    await app.restart();

    expect(await app.listEvents()).toEqual([]);
  });

  test('is replaced by one that follows the item when added again', async () => {
    expect(await app.core.calendar.addItems([item])).toBe(1);
    await app.editItem(item, { title: 'Zoo trip' });

    expect(await app.listTitles()).toEqual(['Sam: Zoo trip']);
  });
});
