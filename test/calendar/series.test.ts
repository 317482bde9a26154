import { buildMonthly, buildWeekly } from '../support/builders';
import { describeEachTimeZone } from '../support/timeZones';
import { createCalendarApp } from './support';

const TUESDAYS = buildWeekly(2, { isTermTimeOnly: true });

let app;
let firstItem;

beforeEach(async () => {
  app = await createCalendarApp();
  await app.addChild({ schoolName: 'Oak Primary' });
  firstItem = await app.addItem({ dueDate: '2027-01-12' }, [TUESDAYS]);
});

const getItemOn = async date => (await app.listItems(date, date))[0];

function addHalfTerm() {
  return app.core.family.addHoliday({
    schoolId: app.getState().schools[0].id,
    name: 'Half term',
    startDate: '2027-02-15',
    endDate: '2027-02-19',
  });
}

test('adding one projected occurrence adds no other', async () => {
  await app.core.calendar.addItems([await getItemOn('2027-01-26')]);
  await app.restart('2027-02-10');

  expect(await app.listDates()).toEqual(['2027-01-26']);
});

test('a linked one-off keeps its event when it becomes a series', async () => {
  const item = await app.addLinkedItem();
  const events = await app.listEvents();

  const { itemId } = await app.editItem(
    item,
    {},
    { recurrences: [buildWeekly(5)] },
  );

  expect(await app.listEvents()).toEqual(events);
  expect(await app.core.calendar.hasItem(itemId)).toBe(true);
});

describe('a series in the calendar', () => {
  let initialDates;
  beforeEach(async () => {
    await app.core.calendar.addItemsWithSeries([firstItem]);
    initialDates = await app.listDates();
  });

  const listInitialDatesExcept = date =>
    initialDates.filter(other => other !== date);

  describeEachTimeZone(() => {
    test('has single events for 12 weeks', () => {
      expect(initialDates).toHaveLength(12);
      expect([initialDates[0], initialDates[11]]).toEqual([
        '2027-01-12',
        '2027-03-30',
      ]);
    });

    test('is topped up as weeks pass, and keeps its past events', async () => {
      await app.enterForeground('2027-01-21');

      expect(await app.listDates()).toEqual([
        ...initialDates,
        '2027-04-06',
        '2027-04-13',
      ]);
    });
  });

  test('loses the event inside a holiday that is added later', async () => {
    await addHalfTerm();

    expect(await app.listDates()).toEqual(listInitialDatesExcept('2027-02-16'));
  });

  test('regains that event when the holiday is removed', async () => {
    await addHalfTerm();
    await app.core.waitUntilIdle();

    await app.core.family.deleteHoliday(app.getState().holidays[0].id);

    expect(await app.listDates()).toEqual(initialDates);
  });

  test('loses only the event of a deleted occurrence', async () => {
    await app.core.items.deleteItem(firstItem.id, 'occurrence');
    await app.restart();

    expect(await app.listDates()).toEqual(listInitialDatesExcept('2027-01-12'));
  });

  test('does not regain an event that the user deleted', async () => {
    app.calendar.deleteEventAsUser((await app.listEvents())[1].id);

    await app.enterForeground();
    await app.restart();

    expect(await app.listDates()).toEqual(listInitialDatesExcept('2027-01-19'));
  });

  test('regains a deleted event when the series is added again', async () => {
    app.calendar.deleteEventAsUser((await app.listEvents())[1].id);

    await app.core.calendar.addItemsWithSeries([firstItem]);

    expect(await app.listDates()).toEqual(initialDates);
  });

  test('does not regain an occurrence that was removed', async () => {
    await app.core.calendar.removeItem(await getItemOn('2027-01-19'));
    await app.restart();

    expect(await app.listDates()).toEqual(listInitialDatesExcept('2027-01-19'));
  });

  test('keeps only past events once it is removed', async () => {
    await app.enterForeground('2027-01-14');

    await app.core.calendar.removeSeries(await getItemOn('2027-01-19'));
    await app.enterForeground('2027-03-01');

    expect(await app.listDates()).toEqual(['2027-01-12']);
  });

  test('follows a "this and future" edit', async () => {
    const item = await getItemOn('2027-01-19');

    await app.editItem(item, { title: 'Swimming kit' }, { scope: 'future' });

    expect(await app.listTitles()).toEqual([
      'Sam: PE kit',
      ...Array(11).fill('Sam: Swimming kit'),
    ]);
  });

  test('follows a change from weekly to monthly', async () => {
    await app.editItem(firstItem, {}, { recurrences: [buildMonthly(12)] });

    expect(await app.listDates()).toEqual([
      '2027-01-12',
      '2027-02-12',
      '2027-03-12',
    ]);
  });

  test('follows the undoing of a change of frequency', async () => {
    const update = await app.editItem(
      firstItem,
      {},
      { recurrences: [buildMonthly(12)] },
    );
    await app.core.waitUntilIdle();

    await update.undo();

    expect(await app.listDates()).toEqual(initialDates);
  });

  test('gains a weekday that is added to it', async () => {
    const recurrences = [TUESDAYS, buildWeekly(3)];

    await app.editItem(firstItem, {}, { recurrences });

    expect(await app.listDates()).toHaveLength(24);
  });

  test('loses its events when it is stopped', async () => {
    await app.core.items.stopSeries(firstItem.seriesId);

    expect(await app.listEvents()).toEqual([]);
  });

  test('makes no device write for an unrelated change', async () => {
    const calls = ['createEvent', 'updateEvent', 'findEventId'].map(method =>
      jest.spyOn(app.calendar, method),
    );

    await app.core.items.setItemsDone([firstItem.id], true);
    await app.addItem({ title: 'Reading book' });

    calls.forEach(call => expect(call).not.toHaveBeenCalled());
  });
});
