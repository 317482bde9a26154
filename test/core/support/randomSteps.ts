import fc from 'fast-check';
import uuid from 'react-native-uuid';
import { addDaysToDate } from '../../../src/utils/dates';
import { buildItemFields } from '../../support/builders';
import { createTestCore } from '../../support/createTestCore';
import { addHoliday } from './actions';
import { listItemsUntil } from './snapshots';

const STEP_WEIGHTS = {
  create: 2,
  complete: 4,
  reopen: 2,
  move: 4,
  editOccurrence: 2,
  editFuture: 2,
  moveFuture: 2,
  changeRecurrence: 3,
  changeChild: 1,
  deleteOccurrence: 2,
  deleteFuture: 1,
  stopSeries: 1,
  addHoliday: 2,
  changeSchool: 1,
  replaceChild: 1,
  undo: 3,
  restart: 2,
  jumpClock: 4,
};

const ruleArbitrary = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.record({
      frequency: fc.constantFrom('weekly', 'fortnightly'),
      weekday: fc.integer({ min: 1, max: 7 }),
    }),
  },
  {
    weight: 1,
    arbitrary: fc.record({
      frequency: fc.constant('monthly'),
      monthDay: fc.constantFrom(1, 7, 15, 29, 30, 31),
    }),
  },
);

const stepArbitrary = fc.record({
  type: fc.constantFrom(
    ...Object.entries(STEP_WEIGHTS).flatMap(([type, weight]) =>
      Array(weight).fill(type),
    ),
  ),
  index: fc.nat(40),
  dayOffset: fc.integer({ min: -12, max: 25 }),
  rules: fc.array(ruleArbitrary, { maxLength: 2 }),
  endOffset: fc.option(fc.integer({ min: 0, max: 60 }), { freq: 2 }),
  isFlagSet: fc.boolean(),
});

export const stepsArbitrary = fc.array(stepArbitrary, {
  maxLength: 25,
  size: 'max',
});

export function pickByIndex(values, index) {
  return values[index % values.length];
}

export function getOffsetDate(app, dayOffset) {
  return addDaysToDate(app.getState().today, dayOffset);
}

export async function pickItem(app, index, status = undefined) {
  const items = await listItemsUntil(app, getOffsetDate(app, 30));
  return pickByIndex(
    items.filter(item => !status || item.status === status),
    index,
  );
}

function getRecurrences(app, { rules, endOffset, isFlagSet }) {
  const endDate = endOffset === null ? null : getOffsetDate(app, endOffset);
  return rules.map(rule => ({ rule, endDate, isTermTimeOnly: isFlagSet }));
}

function getItemCommands(app, step, { id, seriesId }) {
  const { items } = app.core;
  const title = `Title ${step.index}`;
  const dueDate = getOffsetDate(app, step.dayOffset);
  const childId = pickByIndex(app.getState().children, step.index).id;
  const recurrences = getRecurrences(app, step);
  const scope = step.isFlagSet ? 'future' : 'occurrence';
  return {
    complete: () => items.setItemsDone([id], true),
    reopen: () => items.setItemsDone([id], false),
    move: () => items.moveItems([id], dueDate),
    editOccurrence: () =>
      items.updateItem(id, { changes: { title }, scope: 'occurrence' }),
    editFuture: () =>
      items.updateItem(id, { changes: { title }, scope: 'future' }),
    moveFuture: () =>
      items.updateItem(id, { changes: { dueDate }, scope: 'future' }),
    changeRecurrence: () =>
      items.updateItem(id, { changes: {}, recurrences, scope: 'future' }),
    changeChild: () => items.updateItem(id, { changes: { childId }, scope }),
    deleteOccurrence: () => items.deleteItem(id, 'occurrence'),
    deleteFuture: () => items.deleteItem(id, 'future'),
    stopSeries: () => seriesId && items.stopSeries(seriesId),
  };
}

function getOtherCommands(app, step) {
  const { items, family } = app.core;
  const { children } = app.getState();
  const child = pickByIndex(children, step.index);
  const sibling = pickByIndex(children, step.index + 1);
  const date = getOffsetDate(app, step.dayOffset);
  const schoolName = step.isFlagSet ? 'Oakfield' : 'Riverside';
  return {
    create: () =>
      items.createItem(
        buildItemFields({
          childId: child.id,
          dueDate: date,
          title: `New ${step.index}`,
        }),
        getRecurrences(app, step),
      ),
    addHoliday: () =>
      addHoliday(
        app,
        child.schoolId,
        date,
        addDaysToDate(date, step.index % 15),
      ),
    changeSchool: () => family.updateChild(child.id, { schoolName }),
    async replaceChild() {
      await family.deleteChild(child.id, step.isFlagSet ? sibling.id : null);
      await app.addChild({ schoolName });
    },
    undo: () =>
      pickByIndex(app.undoFunctions, step.isFlagSet ? 0 : step.index)?.(),
    async restart() {
      app.undoFunctions = [];
      await app.restart(date);
    },
    jumpClock: () => app.setTime(date),
  };
}

/** Returns the item that the step acted on and its `undo`, where it has them. */
export async function runStep(app, step) {
  const otherCommand = getOtherCommands(app, step)[step.type];
  const item = otherCommand
    ? undefined
    : await pickItem(
        app,
        step.index,
        step.type === 'reopen' ? 'done' : undefined,
      );
  const command = item
    ? getItemCommands(app, step, item)[step.type]
    : otherCommand;
  const undo = (await command?.())?.undo;
  if (undo) {
    app.undoFunctions.unshift(undo);
  }
  return { item, undo };
}

/** Ids break ties in the item order, so they must repeat for a run to repeat. */
function makeIdsSequential() {
  let idCount = 0;
  jest.spyOn(uuid, 'v4').mockImplementation(() => `id-${idCount++}`);
}

/** Starts with two children at two schools, each with a series, then runs `steps`. */
export async function createAppAfterSteps(steps) {
  const app = Object.assign(await createTestCore(), { undoFunctions: [] });
  makeIdsSequential();
  await app.addChild({ schoolName: 'Oakfield' });
  await app.addChild({ name: 'Mia', schoolName: 'Riverside' });
  const initialSteps = [
    { frequency: 'weekly', weekday: 2 },
    { frequency: 'monthly', monthDay: 31 },
  ].map((rule, index) => ({
    type: 'create',
    index,
    dayOffset: 0,
    rules: [rule],
    endOffset: null,
    isFlagSet: true,
  }));
  for (const step of [...initialSteps, ...steps]) {
    await runStep(app, step);
  }
  return app;
}
