import { NotFoundError } from '../../src/store/errors';
import { buildWeekly } from '../support/builders';
import { createTestCore } from '../support/createTestCore';

let app;
let items;

beforeEach(async () => {
  app = await createTestCore();
  items = app.core.items;
});

test('an item can be completed with no React mounted', async () => {
  const { id } = await app.addItem({ dueDate: '2027-01-08' });
  await items.setItemsDone([id], true);
  expect(app.getState().weekItems).toMatchObject([
    { id, status: 'done', doneAt: '2027-01-07T18:00:00.000Z' },
  ]);
});

test('completing an item twice keeps the first completion', async () => {
  const { id } = await app.addItem();
  await items.setItemsDone([id], true);
  const completedItem = await items.getItem(id);
  await app.setTime('2027-01-07T19:00');
  await items.setItemsDone([id], true);
  expect(await items.getItem(id)).toEqual(completedItem);
});

test('every field survives a restart', async () => {
  const fields = {
    title: `Robert'); drop table items; -- "£5" 🎒`,
    kind: 'event',
    dueDate: '2027-01-12',
    endDate: '2027-01-14',
    dueTime: '08:30',
    amount: { minorUnits: 1250, currency: 'EUR' },
    notes: 'Line one\nLine two',
    assigneeId: (await app.core.family.addAdult('Alex')).id,
  };
  const { id } = await app.addItem(fields);
  const core = await app.restart();
  expect(await core.items.getItem(id)).toMatchObject(fields);
});

test('moving an item keeps its time', async () => {
  const { id } = await app.addItem({ dueDate: '2027-01-07', dueTime: '19:30' });
  await items.moveItems([id], '2027-01-08');
  expect(await items.getItem(id)).toMatchObject({
    dueDate: '2027-01-08',
    dueTime: '19:30',
  });
});

test('moving a multi-day event keeps its length', async () => {
  const { id } = await app.addItem({
    dueDate: '2027-01-12',
    endDate: '2027-01-14',
  });
  await items.moveItems([id], '2027-01-30');
  expect(await items.getItem(id)).toMatchObject({
    dueDate: '2027-01-30',
    endDate: '2027-02-01',
  });
});

test('an edit and a completion that run concurrently both apply', async () => {
  const { id } = await app.addItem();
  await Promise.all([
    items.updateItem(id, { changes: { title: 'Boots' }, scope: 'occurrence' }),
    items.setItemsDone([id], true),
  ]);
  expect(await items.getItem(id)).toMatchObject({
    title: 'Boots',
    status: 'done',
  });
});

test('a copy for a sibling is open and has no series', async () => {
  const item = await app.addItem({ notes: 'Named, please' }, [buildWeekly(2)]);
  const mia = await app.addChild({ name: 'Mia' });
  await items.setItemsDone([item.id], true);
  await items.copyItem(item.id, [mia.id]);
  const allItems = await app.listItems('2027-01-01', '2027-01-31');
  expect(allItems.filter(({ childId }) => childId === mia.id)).toEqual([
    {
      ...item,
      id: expect.any(String),
      childId: mia.id,
      seriesId: null,
      recurrence: null,
    },
  ]);
});

test('editing a deleted item is rejected', async () => {
  const { id } = await app.addItem();
  await items.deleteItem(id, 'occurrence');
  await expect(
    items.updateItem(id, { changes: { title: 'Boots' }, scope: 'occurrence' }),
  ).rejects.toThrow(NotFoundError);
});

test('thousands of items can be completed in one command', async () => {
  await app.addItem(
    {},
    [1, 2, 3, 4, 5].map(weekday => buildWeekly(weekday)),
  );
  const core = await app.restart('2037-01-07');
  const overdueIds = app.getState().overdueItems.map(item => item.id);
  await core.items.setItemsDone(overdueIds, true);
  expect(overdueIds.length).toBeGreaterThan(2500);
  expect(app.getState().overdueItems).toEqual([]);
});
