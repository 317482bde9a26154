import { buildWeekly } from '../support/builders';
import { createTestCore } from '../support/createTestCore';
import {
  deleteItemOn,
  moveItemOn,
  setDoneOn,
  updateOccurrenceOn,
} from './support/actions';
import {
  getItemOn,
  listDatesUntil,
  listFieldUntil,
  listOpenDates,
  takeSnapshot,
} from './support/snapshots';

let app;
let firstItem;

beforeEach(async () => {
  app = await createTestCore();
  firstItem = await app.addItem({ dueDate: '2027-01-12' }, [buildWeekly(2)]);
});

describe('completing an occurrence', () => {
  test('stores the next one', async () => {
    await setDoneOn(app, '2027-01-12');
    expect(await listOpenDates(app)).toEqual(['2027-01-19']);
  });

  test('again after reopening it leaves one next occurrence', async () => {
    await setDoneOn(app, '2027-01-12');
    await setDoneOn(app, '2027-01-12', false);
    await setDoneOn(app, '2027-01-12');
    expect(await listOpenDates(app)).toEqual(['2027-01-19']);
  });

  test('by mistake and reopening it leaves no extra row', async () => {
    await setDoneOn(app, '2027-01-12');
    const snapshot = await takeSnapshot(app);
    await setDoneOn(app, '2027-01-19');
    await setDoneOn(app, '2027-01-19', false);
    expect(await takeSnapshot(app)).toEqual(snapshot);
  });

  test('that is projected stores it under the same id', async () => {
    const { id } = await getItemOn(app, '2027-02-02');
    await app.core.items.setItemsDone([id], true);
    expect(await app.core.items.getItem(id)).toMatchObject({
      status: 'done',
      isProjected: false,
    });
  });

  test('that is overdue generates no other overdue one', async () => {
    await app.restart('2027-02-04');
    const overdueIds = app.getState().overdueItems.map(item => item.id);
    await app.core.items.setItemsDone(overdueIds, true);
    expect(overdueIds).toHaveLength(4);
    expect(await listOpenDates(app)).toEqual(['2027-02-09']);
  });
});

describe('moving an occurrence', () => {
  test('does not change the weekday of the series', async () => {
    await moveItemOn(app, '2027-01-12', '2027-01-13');
    await setDoneOn(app, '2027-01-13');
    expect(await listDatesUntil(app, '2027-01-20')).toEqual([
      '2027-01-13',
      '2027-01-19',
    ]);
  });

  test('within its week leaves it as the only open one', async () => {
    await moveItemOn(app, '2027-01-12', '2027-01-13');
    expect(await listOpenDates(app)).toEqual(['2027-01-13']);
  });

  test('past the next one stores the next one', async () => {
    await moveItemOn(app, '2027-01-12', '2027-01-21');
    expect(await listOpenDates(app)).toEqual(['2027-01-19', '2027-01-21']);
  });

  test('that is overdue keeps the next one stored', async () => {
    await app.setTime('2027-01-14');
    await moveItemOn(app, '2027-01-12', '2027-01-14');
    expect(await listOpenDates(app)).toEqual(['2027-01-14', '2027-01-19']);
  });
});

test('editing one occurrence leaves the others as they were', async () => {
  await updateOccurrenceOn(app, '2027-01-19', { title: 'Swimming kit' });
  expect(await listFieldUntil(app, 'title', '2027-01-26')).toEqual([
    ['2027-01-12', 'PE kit'],
    ['2027-01-19', 'Swimming kit'],
    ['2027-01-26', 'PE kit'],
  ]);
});

test('a deleted occurrence stays deleted after a restart', async () => {
  await deleteItemOn(app, '2027-01-12');
  await app.restart();
  expect(await app.core.items.getItem(firstItem.id)).toBeNull();
  expect(await listOpenDates(app)).toEqual(['2027-01-19']);
});

test('completing a deleted occurrence does not restore it', async () => {
  await deleteItemOn(app, '2027-01-12');
  await app.core.items.setItemsDone([firstItem.id], true);
  expect(await app.core.items.getItem(firstItem.id)).toBeNull();
});

describe('deleting this and future occurrences', () => {
  test('keeps the earlier ones', async () => {
    await deleteItemOn(app, '2027-01-26', 'future');
    expect(await listDatesUntil(app, '2027-12-31')).toEqual([
      '2027-01-12',
      '2027-01-19',
    ]);
  });

  test('removes later ones that were moved', async () => {
    await moveItemOn(app, '2027-01-26', '2027-01-28');
    await deleteItemOn(app, '2027-01-12', 'future');
    expect(await listDatesUntil(app, '2027-12-31')).toEqual([]);
  });

  test('keeps later ones that are done', async () => {
    await setDoneOn(app, '2027-01-26');
    await deleteItemOn(app, '2027-01-12', 'future');
    expect(await listDatesUntil(app, '2027-12-31')).toEqual(['2027-01-26']);
  });

  test('removes later ones that are overdue', async () => {
    await app.setTime('2027-02-04');
    await deleteItemOn(app, '2027-01-19', 'future');
    expect(await listDatesUntil(app, '2027-12-31')).toEqual(['2027-01-12']);
  });
});

describe('stopping a series', () => {
  test('keeps only its overdue occurrences', async () => {
    await app.setTime('2027-01-26');
    await moveItemOn(app, '2027-01-19', '2027-01-28');
    await app.core.items.stopSeries(firstItem.seriesId);
    expect(await listDatesUntil(app, '2027-12-31')).toEqual(['2027-01-12']);
  });

  test('removes it from the list of running series', async () => {
    await app.core.items.stopSeries(firstItem.seriesId);
    expect(app.getState().series).toEqual([]);
  });
});
