import { buildFortnightly, buildWeekly } from '../support/builders';
import { createTestCore } from '../support/createTestCore';
import {
  addHoliday,
  updateFutureFrom,
  updateOccurrenceOn,
} from './support/actions';
import { listDatesUntil, listOpenDates } from './support/snapshots';

const TERM_TIME = { isTermTimeOnly: true };
let app;
let sam;
let mia;

const addHalfTerm = child =>
  addHoliday(app, child.schoolId, '2027-02-15', '2027-02-19');

beforeEach(async () => {
  app = await createTestCore({ now: '2027-02-11' });
  sam = await app.addChild({ schoolName: 'Oakfield' });
  mia = await app.addChild({ name: 'Mia', schoolName: 'Riverside' });
  await app.addItem({ dueDate: '2027-02-16' }, [buildWeekly(2, TERM_TIME)]);
});

test('a holiday withdraws the term-time occurrence inside it', async () => {
  await addHalfTerm(sam);
  expect(await listOpenDates(app)).toEqual(['2027-02-23']);
});

test("another school's holiday withdraws nothing", async () => {
  await addHalfTerm(mia);
  expect(await listOpenDates(app)).toEqual(['2027-02-16']);
});

test('a series that is not term-time ignores holidays', async () => {
  await updateFutureFrom(app, '2027-02-16', {}, [buildWeekly(2)]);
  await addHalfTerm(sam);
  expect(await listOpenDates(app)).toEqual(['2027-02-16']);
});

test('a holiday keeps an occurrence that was edited', async () => {
  await updateOccurrenceOn(app, '2027-02-16', { title: 'Holiday club kit' });
  await addHalfTerm(sam);
  expect(await listOpenDates(app)).toEqual(['2027-02-16']);
});

test('a holiday added after it has ended withdraws overdue occurrences', async () => {
  await app.setTime('2027-03-01');
  await addHalfTerm(sam);
  expect(await listOpenDates(app)).toEqual(['2027-02-23', '2027-03-02']);
});

test('a fortnightly series counts holiday weeks', async () => {
  await updateFutureFrom(app, '2027-02-16', {}, [
    buildFortnightly(2, TERM_TIME),
  ]);
  await addHalfTerm(sam);
  expect(await listOpenDates(app)).toEqual(['2027-03-02']);
});

test('moving a holiday moves the gap', async () => {
  const holiday = await addHalfTerm(sam);
  await app.core.family.updateHoliday(holiday.id, {
    ...holiday,
    startDate: '2027-02-22',
    endDate: '2027-02-26',
  });
  expect(await listDatesUntil(app, '2027-03-02')).toEqual([
    '2027-02-16',
    '2027-03-02',
  ]);
});

test('adding the same holiday twice stores it once', async () => {
  await addHalfTerm(sam);
  await addHalfTerm(sam);
  expect(app.getState().holidays).toHaveLength(1);
});

describe('a holiday that has ended', () => {
  let holiday;
  beforeEach(async () => {
    holiday = await addHalfTerm(sam);
    await app.setTime('2027-02-20');
  });

  test('cannot be deleted', () =>
    expect(app.core.family.deleteHoliday(holiday.id)).rejects.toMatchObject({
      code: 'holidayEnded',
    }));

  test('cannot be shortened', () =>
    expect(
      app.core.family.updateHoliday(holiday.id, {
        ...holiday,
        startDate: '2027-02-18',
      }),
    ).rejects.toMatchObject({ code: 'holidayEnded' }));

  test('is not listed a year later, but still applies', async () => {
    await app.setTime('2028-03-01');
    await app.core.family.updateChild(sam.id, { schoolName: 'Riverside' });
    await addHoliday(app, sam.schoolId, '2027-02-01', '2027-02-02');
    expect(app.getState().holidays).toEqual([]);
    expect(await listDatesUntil(app, '2027-02-28')).toEqual(['2027-02-23']);
  });

  test('can be renamed', async () => {
    await app.core.family.updateHoliday(holiday.id, {
      ...holiday,
      name: 'February break',
    });
    expect(app.getState().holidays).toMatchObject([{ name: 'February break' }]);
  });

  test('still applies after the child changes school', async () => {
    await app.core.family.updateChild(sam.id, { schoolName: 'Riverside' });
    expect(await listOpenDates(app)).toEqual(['2027-02-23']);
  });

  test('still applies after the series is reassigned to a sibling', async () => {
    await app.core.family.deleteChild(sam.id, mia.id);
    expect(await listOpenDates(app)).toEqual(['2027-02-23']);
  });
});

test.each([
  [
    'the child changes school',
    () => app.core.family.updateChild(sam.id, { schoolName: 'Riverside' }),
  ],
  [
    'it is given to a sibling',
    () => updateFutureFrom(app, '2027-02-16', { childId: mia.id }),
  ],
  [
    'its child is deleted and it is reassigned',
    () => app.core.family.deleteChild(sam.id, mia.id),
  ],
])(
  "a series follows the new school's holidays when %s",
  async (_name, changeSchool) => {
    await addHalfTerm(mia);
    await changeSchool();
    expect(await listOpenDates(app)).toEqual(['2027-02-23']);
  },
);
