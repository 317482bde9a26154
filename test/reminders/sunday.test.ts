import { buildWeekly } from '../support/builders';
import { describeEachTimeZone } from '../support/timeZones';
import { createRemindersApp } from './support';

let app;
beforeEach(async () => {
  app = await createRemindersApp(['sunday']);
});

const listBodies = async () =>
  (await app.listScheduled()).map(({ body }) => body);

describeEachTimeZone(() => {
  test('fires at 19:00 before each week that has an open item', async () => {
    await app.addItem({ dueDate: '2027-01-11' });
    await app.addItem({ dueDate: '2027-04-04' });

    expect(await app.listTimes()).toEqual([
      '2027-01-10 19:00',
      '2027-03-28 19:00',
    ]);
  });
});

test('counts the items and the children', async () => {
  await app.addItem({ dueDate: '2027-01-11' });
  await app.addItem({ dueDate: '2027-01-17' });
  const mia = await app.addChild({ name: 'Mia' });
  await app.addItem({ childId: mia.id });

  expect(await listBodies()).toEqual(['Week ahead: 3 items across 2 children']);
});

test('names the child when there is only one', async () => {
  await app.addItem();

  expect(await listBodies()).toEqual(['Week ahead: 1 item for Sam']);
});

test("is silent when the week's only item is done", async () => {
  const item = await app.addItem();

  await app.core.items.setItemsDone([item.id], true);

  expect(await app.listScheduled()).toEqual([]);
});

test('counts an event that continues from the week before', async () => {
  await app.addItem({
    kind: 'event',
    dueDate: '2027-01-09',
    endDate: '2027-01-12',
  });

  expect(await app.listTimes()).toEqual(['2027-01-10 19:00']);
});

test('counts projected occurrences', async () => {
  await app.addItem({}, [buildWeekly(2, { endDate: '2027-01-26' })]);

  expect(await app.listScheduled()).toHaveLength(3);
});
