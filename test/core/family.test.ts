import { buildWeekly } from '../support/builders';
import { createTestCore } from '../support/createTestCore';
import {
  addHoliday,
  setDoneOn,
  updateFutureFrom,
  updateOccurrenceOn,
} from './support/actions';
import {
  dumpTables,
  listDatesUntil,
  listFieldUntil,
} from './support/snapshots';

let app;
let family;
let sam;
let mia;

beforeEach(async () => {
  app = await createTestCore();
  family = app.core.family;
  sam = await app.addChild({ schoolName: 'St Mary’s' });
  mia = await app.addChild({ name: 'Mia', schoolName: 'Riverside' });
});

test('children are listed in the order that they were added', () => {
  expect(app.getState().children).toEqual([sam, mia]);
});

test('updating a child changes only the given fields', async () => {
  await family.updateChild(sam.id, { yearGroup: 'Year 4' });
  expect(app.getState().children[0]).toEqual({ ...sam, yearGroup: 'Year 4' });
});

test('a change of school adds no version to a series that has ended', async () => {
  await app.addItem({ dueDate: '2027-01-12' }, [
    buildWeekly(2, { endDate: '2027-01-19' }),
  ]);
  await app.setTime('2027-02-01');
  await family.updateChild(sam.id, { schoolName: 'Riverside' });
  expect((await dumpTables(app.database)).seriesVersions).toHaveLength(1);
});

describe('a school', () => {
  test.each(['st mary’s', " ST. MARY'S ", 'St  Marys'])(
    'is matched when typed as "%s"',
    async schoolName => {
      const child = await app.addChild({ schoolName });
      expect(child.schoolId).toBe(sam.schoolId);
    },
  );

  test('is not listed once no child attends it', async () => {
    await family.updateChild(sam.id, { schoolName: null });
    expect(app.getState().schools).toMatchObject([{ name: 'Riverside' }]);
  });

  test('still has its holidays when a child returns to it', async () => {
    const holiday = await addHoliday(
      app,
      sam.schoolId,
      '2027-02-15',
      '2027-02-19',
    );
    await family.updateChild(sam.id, { schoolName: 'Riverside' });
    await family.updateChild(sam.id, { schoolName: 'St Mary’s' });
    expect(app.getState().children[0].schoolId).toBe(holiday.schoolId);
  });

  test('can be renamed', async () => {
    await family.renameSchool(sam.schoolId, 'Abbey');
    expect(app.getState().schools[0]).toEqual({
      id: sam.schoolId,
      name: 'Abbey',
    });
  });

  test("cannot take another school's name", () =>
    expect(
      family.renameSchool(sam.schoolId, 'riverside'),
    ).rejects.toMatchObject({ code: 'duplicateName' }));
});

describe('deleting a child', () => {
  beforeEach(() => app.addItem({ dueDate: '2027-01-12' }, [buildWeekly(2)]));

  test('leaves none of their items or series in the database', async () => {
    await app.addItem({ dueDate: '2027-01-08' });
    await setDoneOn(app, '2027-01-12');
    await family.deleteChild(sam.id, null);
    expect(await dumpTables(app.database)).toMatchObject({
      items: [],
      series: [],
      seriesVersions: [],
    });
  });

  test('can reassign their items and series', async () => {
    await app.addItem({ dueDate: '2027-01-08' });
    await family.deleteChild(sam.id, mia.id);
    expect(await listFieldUntil(app, 'childId', '2027-01-19')).toEqual([
      ['2027-01-08', mia.id],
      ['2027-01-12', mia.id],
      ['2027-01-19', mia.id],
    ]);
  });

  test('keeps an occurrence that was given to a sibling', async () => {
    await updateOccurrenceOn(app, '2027-01-19', { childId: mia.id });
    await family.deleteChild(sam.id, null);
    expect(await listFieldUntil(app, 'seriesId', '2027-12-31')).toEqual([
      ['2027-01-19', null],
    ]);
  });

  test("removes their one occurrence from a sibling's series", async () => {
    await updateOccurrenceOn(app, '2027-01-19', { childId: mia.id });
    await family.deleteChild(mia.id, null);
    expect(await listDatesUntil(app, '2027-01-26')).toEqual([
      '2027-01-12',
      '2027-01-26',
    ]);
  });

  test("keeps the later part of a series that became a sibling's", async () => {
    await updateFutureFrom(app, '2027-01-26', { childId: mia.id });
    await family.deleteChild(sam.id, null);
    expect(await listDatesUntil(app, '2027-02-02')).toEqual([
      '2027-01-26',
      '2027-02-02',
    ]);
  });

  test("keeps the earlier part of a series that was a sibling's", async () => {
    await updateFutureFrom(app, '2027-01-26', { childId: mia.id });
    await family.deleteChild(mia.id, null);
    expect(await listDatesUntil(app, '2027-12-31')).toEqual([
      '2027-01-12',
      '2027-01-19',
    ]);
  });

  test('clears a filter on that child', async () => {
    await app.core.week.setChildFilter(sam.id);
    await family.deleteChild(sam.id, null);
    expect(app.getState().childFilterId).toBeNull();
  });
});

describe('adults', () => {
  test('the self adult is created once, and listed first', async () => {
    await family.addAdult('Alex');
    await family.ensureSelfAdult('Me');
    await family.ensureSelfAdult('Me');
    expect(app.getState().adults).toMatchObject([
      { name: 'Me', isSelf: true },
      { name: 'Alex', isSelf: false },
    ]);
  });

  test('an adult can be renamed', async () => {
    const alex = await family.addAdult('Alex');
    await family.renameAdult(alex.id, 'Dad');
    expect(app.getState().adults).toEqual([{ ...alex, name: 'Dad' }]);
  });

  test('deleting an adult unassigns their items and series', async () => {
    const { id: assigneeId } = await family.addAdult('Alex');
    await app.addItem({ dueDate: '2027-01-08', assigneeId });
    await app.addItem({ dueDate: '2027-01-12', assigneeId }, [buildWeekly(2)]);
    await family.deleteAdult(assigneeId);
    expect(await listFieldUntil(app, 'assigneeId', '2027-01-19')).toEqual([
      ['2027-01-08', null],
      ['2027-01-12', null],
      ['2027-01-19', null],
    ]);
  });
});
