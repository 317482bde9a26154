import {
  buildChildInput,
  buildItemFields,
  buildMonthly,
  buildWeekly,
} from '../../support/builders';
import { createTestCore } from '../../support/createTestCore';
import { addHoliday } from './actions';
import { getItemOn } from './snapshots';

/** Two children, an adult, a holiday, a one-off item and a series with overdue occurrences. */
export async function createPopulatedApp(options = {}) {
  const app = await createTestCore({ now: '2026-12-21', ...options });
  const sam = await app.addChild({ schoolName: 'Oakfield' });
  const mia = await app.addChild({ name: 'Mia', schoolName: 'Riverside' });
  const adult = await app.core.family.addAdult('Alex');
  const holiday = await addHoliday(
    app,
    sam.schoolId,
    '2027-01-04',
    '2027-01-08',
  );
  const oneOff = await app.addItem({
    title: 'Consent form',
    dueDate: '2027-01-08',
  });
  const overdue = await app.addItem(
    { dueDate: '2026-12-22', assigneeId: adult.id },
    [buildWeekly(2, { isTermTimeOnly: true })],
  );
  await app.core.settings.updateSettings({ isOnboardingComplete: true });
  await app.setTime('2027-01-07');
  const ids = {
    sam: sam.id,
    mia: mia.id,
    school: sam.schoolId,
    adult: adult.id,
    holiday: holiday.id,
    oneOff: oneOff.id,
    series: overdue.seriesId,
    overdue: overdue.id,
    next: (await getItemOn(app, '2027-01-12')).id,
    projected: (await getItemOn(app, '2027-01-26')).id,
  };
  return { app, ids };
}

function updateFuture(core, itemId, changes, recurrences = undefined) {
  return core.items.updateItem(itemId, {
    changes,
    recurrences,
    scope: 'future',
  });
}

function buildHoliday(schoolId) {
  return {
    schoolId,
    name: 'Snow days',
    startDate: '2027-01-11',
    endDate: '2027-01-13',
  };
}

export const COMPLETION_COMMANDS = {
  'complete items': (core, ids) =>
    core.items.setItemsDone([ids.oneOff, ids.next], true),
  'complete a projected occurrence': (core, ids) =>
    core.items.setItemsDone([ids.projected], true),
};

export const EDITING_COMMANDS = {
  'create an item': (core, ids) =>
    core.items.createItem(buildItemFields({ childId: ids.sam })),
  'create two series': (core, ids) =>
    core.items.createItem(buildItemFields({ childId: ids.sam }), [
      buildWeekly(2),
      buildWeekly(4),
    ]),
  'move items': (core, ids) =>
    core.items.moveItems([ids.oneOff, ids.overdue, ids.next], '2027-01-21'),
  'copy an item': (core, ids) => core.items.copyItem(ids.next, [ids.mia]),
  'edit an occurrence': (core, ids) =>
    core.items.updateItem(ids.projected, {
      changes: { title: 'Boots' },
      scope: 'occurrence',
    }),
  'edit future occurrences': (core, ids) =>
    updateFuture(core, ids.overdue, { title: 'Boots' }, [buildWeekly(5)]),
  'make a one-off repeat': (core, ids) =>
    updateFuture(core, ids.oneOff, {}, [buildWeekly(5)]),
  'make an occurrence a one-off': (core, ids) =>
    updateFuture(core, ids.next, {}, []),
  'make a series monthly': (core, ids) =>
    updateFuture(core, ids.next, {}, [buildMonthly(12)]),
  'delete a one-off': (core, ids) =>
    core.items.deleteItem(ids.oneOff, 'occurrence'),
  'delete an occurrence': (core, ids) =>
    core.items.deleteItem(ids.next, 'occurrence'),
  'delete future occurrences': (core, ids) =>
    core.items.deleteItem(ids.overdue, 'future'),
  'stop a series': (core, ids) => core.items.stopSeries(ids.series),
};

export const ITEM_COMMANDS = { ...COMPLETION_COMMANDS, ...EDITING_COMMANDS };

export const FAMILY_COMMANDS = {
  'add a child': core =>
    core.family.addChild(buildChildInput({ schoolName: 'Abbey' })),
  "change a child's school": (core, ids) =>
    core.family.updateChild(ids.sam, { schoolName: 'Abbey' }),
  'delete a child': (core, ids) => core.family.deleteChild(ids.sam, null),
  'delete a child and reassign': (core, ids) =>
    core.family.deleteChild(ids.sam, ids.mia),
  'add an adult': core => core.family.addAdult('Gran'),
  'add the self adult': core => core.family.ensureSelfAdult('Me'),
  'rename an adult': (core, ids) => core.family.renameAdult(ids.adult, 'Dad'),
  'delete an adult': (core, ids) => core.family.deleteAdult(ids.adult),
  'rename a school': (core, ids) =>
    core.family.renameSchool(ids.school, 'Abbey'),
  'add a holiday': (core, ids) =>
    core.family.addHoliday(buildHoliday(ids.school)),
  'update a holiday': (core, ids) =>
    core.family.updateHoliday(ids.holiday, buildHoliday(ids.school)),
  'delete a holiday': (core, ids) => core.family.deleteHoliday(ids.holiday),
};
