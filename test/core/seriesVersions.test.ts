import {
  buildFortnightly,
  buildMonthly,
  buildWeekly,
} from '../support/builders';
import { createTestCore } from '../support/createTestCore';
import {
  deleteItemOn,
  moveItemOn,
  setDoneOn,
  updateFutureFrom,
  updateOccurrenceOn,
} from './support/actions';
import {
  listDatesUntil,
  listFieldUntil,
  listOpenDates,
} from './support/snapshots';

let app;

beforeEach(async () => {
  app = await createTestCore();
});

describe('editing this and future occurrences', () => {
  beforeEach(() => app.addItem({ dueDate: '2027-01-12' }, [buildWeekly(2)]));

  test('leaves earlier ones as they were', async () => {
    await updateFutureFrom(app, '2027-01-19', { title: 'Boots' });
    expect(await listFieldUntil(app, 'title', '2027-01-26')).toEqual([
      ['2027-01-12', 'PE kit'],
      ['2027-01-19', 'Boots'],
      ['2027-01-26', 'Boots'],
    ]);
  });

  test('replaces later versions', async () => {
    await updateFutureFrom(app, '2027-01-19', {}, [buildWeekly(5)]);
    await updateFutureFrom(app, '2027-01-12', {}, [buildWeekly(3)]);
    expect(await listDatesUntil(app, '2027-01-24')).toEqual([
      '2027-01-13',
      '2027-01-20',
    ]);
  });

  test("replaces that occurrence's own changes", async () => {
    await moveItemOn(app, '2027-01-12', '2027-01-14');
    await updateFutureFrom(app, '2027-01-14', { title: 'Boots' });
    expect(await listOpenDates(app)).toEqual(['2027-01-12']);
  });

  test('keeps later occurrences that were edited or deleted', async () => {
    await deleteItemOn(app, '2027-01-19');
    await updateOccurrenceOn(app, '2027-01-26', { title: 'Swimming kit' });
    await updateFutureFrom(app, '2027-01-12', { title: 'Boots' });
    expect(await listFieldUntil(app, 'title', '2027-01-26')).toEqual([
      ['2027-01-12', 'Boots'],
      ['2027-01-26', 'Swimming kit'],
    ]);
  });

  test('keeps a completed occurrence completed', async () => {
    await setDoneOn(app, '2027-01-12');
    const { itemId } = await updateFutureFrom(app, '2027-01-12', {
      title: 'Boots',
    });
    expect(await app.core.items.getItem(itemId)).toMatchObject({
      title: 'Boots',
      status: 'done',
    });
  });

  test('yields no date before today', async () => {
    await app.setTime('2027-01-12');
    const { itemId } = await updateFutureFrom(app, '2027-01-12', {}, [
      buildWeekly(1),
    ]);
    expect(await app.listItems('2027-01-01', '2027-01-24')).toMatchObject([
      { id: itemId, dueDate: '2027-01-18' },
    ]);
  });

  test('keeps the dates of overdue occurrences, and one occurrence a week', async () => {
    await app.setTime('2027-01-21');
    await updateFutureFrom(app, '2027-01-12', { title: 'Boots' }, [
      buildWeekly(5),
    ]);
    expect(await listFieldUntil(app, 'title', '2027-01-31')).toEqual([
      ['2027-01-12', 'Boots'],
      ['2027-01-19', 'Boots'],
      ['2027-01-29', 'Boots'],
    ]);
  });

  test('from an overdue occurrence does not restore an older rule', async () => {
    await app.setTime('2027-01-14');
    await updateFutureFrom(app, '2027-01-12', {}, [buildWeekly(5)]);
    await updateFutureFrom(app, '2027-01-12', { title: 'Boots' });
    expect(await listOpenDates(app)).toEqual(['2027-01-12', '2027-01-22']);
  });

  test('from an overdue occurrence does not restart a stopped series', async () => {
    await app.setTime('2027-01-14');
    await deleteItemOn(app, '2027-01-19', 'future');
    await updateFutureFrom(app, '2027-01-12', { title: 'Boots' });
    expect(await listDatesUntil(app, '2027-12-31')).toEqual(['2027-01-12']);
  });

  test('from an occurrence in a B week keeps the A weeks', async () => {
    await updateOccurrenceOn(app, '2027-01-19', { notes: 'Outdoors' });
    await updateFutureFrom(app, '2027-01-12', {}, [buildFortnightly(2)]);
    await updateFutureFrom(app, '2027-01-19', { title: 'Boots' });
    expect(await listDatesUntil(app, '2027-02-10')).toEqual([
      '2027-01-12',
      '2027-01-19',
      '2027-01-26',
      '2027-02-09',
    ]);
  });

  test('with a later due date postpones the series to that day', async () => {
    await updateFutureFrom(app, '2027-01-12', { dueDate: '2027-01-27' });
    expect(await listDatesUntil(app, '2027-02-07')).toEqual([
      '2027-01-27',
      '2027-02-03',
    ]);
  });

  test('with a due date in the previous week continues from that date', async () => {
    await updateFutureFrom(app, '2027-01-19', { dueDate: '2027-01-15' });
    expect(await listDatesUntil(app, '2027-01-24')).toEqual([
      '2027-01-12',
      '2027-01-15',
      '2027-01-22',
    ]);
  });

  test('with another weekday keeps the series and adds a second', async () => {
    const [{ id }] = app.getState().series;
    await updateFutureFrom(app, '2027-01-12', {}, [
      buildWeekly(1),
      buildWeekly(2),
    ]);
    expect(app.getState().series).toMatchObject([
      { nextDate: '2027-01-11' },
      { nextDate: '2027-01-12', id },
    ]);
  });

  test('with a weekday that its other series covers adds no duplicate', async () => {
    const recurrences = [buildWeekly(2), buildWeekly(4)];
    await updateFutureFrom(app, '2027-01-12', {}, recurrences);
    await updateFutureFrom(app, '2027-01-12', {}, recurrences);
    expect(await listOpenDates(app)).toEqual(['2027-01-12', '2027-01-14']);
  });

  test('with an end date ends the series', async () => {
    await updateFutureFrom(app, '2027-01-12', {}, [
      buildWeekly(2, { endDate: '2027-01-20' }),
    ]);
    expect(await listDatesUntil(app, '2027-12-31')).toEqual([
      '2027-01-12',
      '2027-01-19',
    ]);
  });

  test('that ends the series reports its last rule once it has ended', async () => {
    const recurrence = buildWeekly(5, { endDate: '2027-01-13' });
    await updateOccurrenceOn(app, '2027-02-09', { notes: 'Outdoors' });
    await updateFutureFrom(app, '2027-01-12', {}, [
      buildWeekly(2, { endDate: '2027-01-13' }),
    ]);
    await updateFutureFrom(app, '2027-02-09', {}, [recurrence]);
    await app.setTime('2027-01-20');
    await app.setTime('2027-03-01');
    expect(app.getState().overdueItems[0].recurrence).toEqual(recurrence);
  });

  test('with a monthly rule ends the weekly series', async () => {
    await updateFutureFrom(app, '2027-01-19', {}, [buildMonthly(19)]);
    expect(await listDatesUntil(app, '2027-02-28')).toEqual([
      '2027-01-12',
      '2027-01-19',
      '2027-02-19',
    ]);
  });

  test('with no recurrence makes that occurrence a one-off item', async () => {
    const { itemId } = await updateFutureFrom(app, '2027-01-19', {}, []);
    expect(await app.listItems('2027-01-13', '2027-12-31')).toMatchObject([
      { id: itemId, dueDate: '2027-01-19', seriesId: null },
    ]);
  });

  test('with no recurrence keeps the other overdue occurrences', async () => {
    await app.setTime('2027-01-21');
    await updateFutureFrom(app, '2027-01-12', {}, []);
    expect(await listDatesUntil(app, '2027-12-31')).toEqual([
      '2027-01-12',
      '2027-01-19',
    ]);
  });
});

describe('a one-off item that becomes a series', () => {
  test('is its first occurrence', async () => {
    await app.addItem({ dueDate: '2027-01-12' });
    const { itemId } = await updateFutureFrom(app, '2027-01-12', {}, [
      buildWeekly(2),
    ]);
    expect(await app.listItems('2027-01-01', '2027-01-19')).toMatchObject([
      { id: itemId, dueDate: '2027-01-12' },
      { dueDate: '2027-01-19' },
    ]);
  });

  test('stays overdue and gains no backlog', async () => {
    await app.addItem({ dueDate: '2026-12-14' });
    await updateFutureFrom(app, '2026-12-14', {}, [buildWeekly(2)]);
    expect(await listOpenDates(app)).toEqual(['2026-12-14', '2027-01-12']);
  });

  test('stays done', async () => {
    await app.addItem({ dueDate: '2027-01-12' });
    await setDoneOn(app, '2027-01-12');
    await updateFutureFrom(app, '2027-01-12', {}, [buildWeekly(2)]);
    expect(await listFieldUntil(app, 'status', '2027-01-19')).toEqual([
      ['2027-01-12', 'done'],
      ['2027-01-19', 'open'],
    ]);
  });
});
