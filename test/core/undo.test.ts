import { buildWeekly } from '../support/builders';
import { createTestCore } from '../support/createTestCore';
import {
  addHoliday,
  deleteItemOn,
  moveItemOn,
  setDoneOn,
  updateFutureFrom,
  updateOccurrenceOn,
} from './support/actions';
import { createPopulatedApp, ITEM_COMMANDS } from './support/commandCases';
import {
  getItemOn,
  listDatesUntil,
  listFieldUntil,
  listOpenDates,
  takeSnapshot,
} from './support/snapshots';

test.each(Object.entries(ITEM_COMMANDS))(
  'undo reverses: %s',
  async (_name, runCommand) => {
    const { app, ids } = await createPopulatedApp();
    const snapshot = await takeSnapshot(app);
    const { undo } = await runCommand(app.core, ids);
    expect(await takeSnapshot(app)).not.toEqual(snapshot);
    await undo();
    expect(await takeSnapshot(app)).toEqual(snapshot);
  },
);

describe('undo after another change', () => {
  let app;
  beforeEach(async () => {
    app = await createTestCore();
  });

  test('keeps an edit to another field', async () => {
    await app.addItem({ dueDate: '2027-01-12' }, [buildWeekly(2)]);
    const { undo } = await moveItemOn(app, '2027-01-12', '2027-01-13');
    await updateOccurrenceOn(app, '2027-01-13', { title: 'Boots' });
    await undo();
    expect(await listFieldUntil(app, 'title', '2027-01-17')).toEqual([
      ['2027-01-12', 'Boots'],
    ]);
  });

  test('keeps a newer value of the same field', async () => {
    await app.addItem({ dueDate: '2027-01-12' });
    const { undo } = await moveItemOn(app, '2027-01-12', '2027-01-13');
    await moveItemOn(app, '2027-01-13', '2027-01-14');
    await undo();
    expect(await listOpenDates(app)).toEqual(['2027-01-14']);
  });

  test('does not restore an item that was deleted since', async () => {
    await app.addItem({ dueDate: '2027-01-12' });
    const { undo } = await setDoneOn(app, '2027-01-12');
    await deleteItemOn(app, '2027-01-12');
    await undo();
    expect(await listDatesUntil(app, '2027-12-31')).toEqual([]);
  });

  test('does not restore the item of a deleted child', async () => {
    const { childId } = await app.addItem({ dueDate: '2027-01-12' });
    const { undo } = await deleteItemOn(app, '2027-01-12');
    await app.core.family.deleteChild(childId, null);
    await undo();
    expect(await listOpenDates(app)).toEqual([]);
  });

  test('restores an item without its deleted assignee', async () => {
    const { id: assigneeId } = await app.core.family.addAdult('Alex');
    const item = await app.addItem({ dueDate: '2027-01-12', assigneeId });
    const { undo } = await deleteItemOn(app, '2027-01-12');
    await app.core.family.deleteAdult(assigneeId);
    await undo();
    expect(await getItemOn(app, '2027-01-12')).toEqual({
      ...item,
      assigneeId: null,
    });
  });

  test('restores a reopened occurrence as it was completed', async () => {
    await app.addItem({ dueDate: '2027-01-12' }, [buildWeekly(2)]);
    await setDoneOn(app, '2027-01-19');
    await updateFutureFrom(app, '2027-01-12', { title: 'Boots' });
    const completedItem = await getItemOn(app, '2027-01-19');
    const { undo } = await setDoneOn(app, '2027-01-19', false);
    await undo();
    expect(await getItemOn(app, '2027-01-19')).toEqual(completedItem);
  });

  test('keeps a newer version of the series', async () => {
    await app.addItem({ dueDate: '2027-01-12' }, [buildWeekly(2)]);
    const { undo } = await updateFutureFrom(app, '2027-01-12', {
      title: 'Boots',
    });
    await updateFutureFrom(app, '2027-01-19', { title: 'Trainers' });
    await undo();
    expect(await getItemOn(app, '2027-01-26')).toMatchObject({
      title: 'Trainers',
    });
  });

  test("restores a series under its child's new school", async () => {
    const sam = await app.addChild({ schoolName: 'Oakfield' });
    const mia = await app.addChild({ name: 'Mia', schoolName: 'Riverside' });
    await addHoliday(app, mia.schoolId, '2027-01-18', '2027-01-22');
    await app.addItem({ dueDate: '2027-01-12' }, [
      buildWeekly(2, { isTermTimeOnly: true }),
    ]);
    const { undo } = await updateFutureFrom(app, '2027-01-12', {
      childId: mia.id,
    });
    await app.core.family.updateChild(sam.id, { schoolName: 'Riverside' });
    await undo();
    expect(await listFieldUntil(app, 'childId', '2027-01-26')).toEqual([
      ['2027-01-12', sam.id],
      ['2027-01-26', sam.id],
    ]);
  });
});
