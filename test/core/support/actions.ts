import { getItemOn } from './snapshots';

export async function setDoneOn(app, date, isDone = true) {
  const { id } = await getItemOn(app, date);
  return app.core.items.setItemsDone([id], isDone);
}

export async function moveItemOn(app, date, newDate) {
  const { id } = await getItemOn(app, date);
  return app.core.items.moveItems([id], newDate);
}

export async function updateOccurrenceOn(app, date, changes) {
  const { id } = await getItemOn(app, date);
  return app.core.items.updateItem(id, { changes, scope: 'occurrence' });
}

export async function updateFutureFrom(
  app,
  date,
  changes,
  recurrences = undefined,
) {
  const { id } = await getItemOn(app, date);
  return app.core.items.updateItem(id, {
    changes,
    recurrences,
    scope: 'future',
  });
}

export async function deleteItemOn(app, date, scope = 'occurrence') {
  const { id } = await getItemOn(app, date);
  return app.core.items.deleteItem(id, scope);
}

/** Returns the new holiday, or `undefined` if it was a duplicate. */
export async function addHoliday(app, schoolId, startDate, endDate) {
  const { holidays } = app.getState();
  await app.core.family.addHoliday({
    schoolId,
    name: 'Half term',
    startDate,
    endDate,
  });
  return app.getState().holidays.find(holiday => !holidays.includes(holiday));
}
