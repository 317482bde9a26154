import fc from 'fast-check';
import { addDaysToDate, getWeekStart } from '../../src/utils/dates';
import { createTestCore } from '../support/createTestCore';
import { copyTestDatabase } from '../support/testDatabase';
import { addHoliday } from './support/actions';
import {
  createAppAfterSteps,
  getOffsetDate,
  pickByIndex,
  pickItem,
  runStep,
  stepsArbitrary,
} from './support/randomSteps';
import { listItemsUntil, selectRows, takeSnapshot } from './support/snapshots';

const PARAMETERS = {
  seed: 20270107,
  numRuns: Number(process.env.PROPERTY_RUNS ?? 8),
  // Shrinking replays whole sequences, which would exceed the test timeout.
  endOnFailure: true,
};
const HORIZON_DAYS = 150;

function listTimeline(app) {
  return listItemsUntil(app, getOffsetDate(app, HORIZON_DAYS));
}

/** Calls `runAndCheckStep(app, step)` for each step of random sequences. */
function assertForEachStep(runAndCheckStep) {
  return fc.assert(
    fc.asyncProperty(stepsArbitrary, async steps => {
      const app = await createAppAfterSteps([]);
      for (const step of steps) {
        await runAndCheckStep(app, step);
      }
    }),
    PARAMETERS,
  );
}

/** Checks that each step of one of `stepTypes` preserves `selectValues(items, target)`. */
function assertStepsPreserve(stepTypes, selectValues) {
  return assertForEachStep(async (app, step) => {
    const endDate = getOffsetDate(app, HORIZON_DAYS);
    const listItems = async () =>
      (await listItemsUntil(app, endDate)).map(
        ({ isProjected, recurrence, ...item }) => item,
      );
    if (!stepTypes.includes(step.type)) {
      await runStep(app, step);
      return;
    }
    const { today } = app.getState();
    const itemsBefore = await listItems();
    const { item } = await runStep(app, step);
    expect(selectValues(await listItems(), item, today)).toEqual(
      selectValues(itemsBefore, item, today),
    );
  });
}

/** Checks that `runRoundTrip(app, step)` changes nothing, from random states. */
function assertRoundTrip(runRoundTrip) {
  return assertForEachStep(async (app, step) => {
    const snapshot = await takeSnapshot(app);
    await runRoundTrip(app, step);
    expect(await takeSnapshot(app)).toEqual(snapshot);
    await runStep(app, step);
  });
}

test('a running series has a stored open occurrence due today or later', () =>
  assertForEachStep(async (app, step) => {
    await runStep(app, step);
    const upcomingItems = (await listTimeline(app)).filter(
      item => item.status === 'open' && item.dueDate >= app.getState().today,
    );
    const getSeriesIds = items => new Set(items.map(item => item.seriesId));
    expect(
      getSeriesIds(upcomingItems.filter(item => !item.isProjected)),
    ).toEqual(getSeriesIds(upcomingItems));
  }));

test('a series has at most one unmodified open row due today or later', () =>
  assertForEachStep(async (app, step) => {
    await runStep(app, step);
    const surplusRows = await selectRows(
      app.database,
      `select seriesId from items
       where seriesId is not null and status = 'open' and not isModified
         and dueDate >= '${app.getState().today}'
       group by seriesId having count(*) > 1`,
    );
    expect(surplusRows).toEqual([]);
  }));

test('a series has at most one row in each week or month', () =>
  assertForEachStep(async (app, step) => {
    await runStep(app, step);
    const rows = await selectRows(
      app.database,
      'select items.id, seriesId, period, occurrenceDate from items join series on series.id = seriesId',
    );
    for (const { id, seriesId, period, occurrenceDate } of rows) {
      const periodStart =
        period === 'week'
          ? getWeekStart(occurrenceDate)
          : `${occurrenceDate.slice(0, 7)}-01`;
      expect(id).toBe(`${seriesId}@${periodStart}`);
    }
  }));

test('a restart or a clock jump neither adds nor loses an occurrence', () =>
  assertStepsPreserve(['restart', 'jumpClock'], items => items));

test('a change to one occurrence leaves every other item as it was', () =>
  assertStepsPreserve(
    ['complete', 'reopen', 'move', 'editOccurrence', 'deleteOccurrence'],
    (items, target) => items.filter(item => item.id !== target?.id),
  ));

test('a new version neither adds nor loses an overdue date', () =>
  assertStepsPreserve(
    [
      'editFuture',
      'changeRecurrence',
      'changeChild',
      'changeSchool',
      'stopSeries',
    ],
    (items, _target, today) =>
      items.map(item => item.dueDate).filter(date => date < today),
  ));

test('completing then reopening an item changes nothing', () =>
  assertRoundTrip(async (app, { index }) => {
    const item = await pickItem(app, index, 'open');
    const itemIds = item ? [item.id] : [];
    await app.core.items.setItemsDone(itemIds, true);
    await app.core.items.setItemsDone(itemIds, false);
  }));

test('adding then removing a holiday changes nothing', () =>
  assertRoundTrip(async (app, { index, dayOffset }) => {
    const { id: schoolId } = pickByIndex(app.getState().schools, index);
    const endDate = getOffsetDate(app, Math.max(dayOffset, 0) + index);
    const holiday = await addHoliday(
      app,
      schoolId,
      getOffsetDate(app, dayOffset),
      endDate,
    );
    if (holiday) {
      await app.core.family.deleteHoliday(holiday.id);
    }
  }));

test('moving the clock in either direction and back changes nothing', () =>
  assertRoundTrip(async (app, { dayOffset }) => {
    const now = app.services.clock.now();
    await app.setTime(getOffsetDate(app, dayOffset * 4));
    await app.setTime(now);
  }));

test('undoing the last command changes nothing', () =>
  assertForEachStep(async (app, step) => {
    const snapshot = await takeSnapshot(app);
    const { undo } = await runStep(app, step);
    if (undo) {
      await undo();
      expect(await takeSnapshot(app)).toEqual(snapshot);
      await runStep(app, step);
    }
  }));

test('opening the app daily or once gives the same list', () =>
  fc.assert(
    fc.asyncProperty(
      stepsArbitrary,
      fc.integer({ min: 2, max: 40 }),
      async (steps, dayCount) => {
        const dailyApp = await createAppAfterSteps(steps);
        const { today } = dailyApp.getState();
        const database = await copyTestDatabase(dailyApp.database);
        for (let dayOffset = 1; dayOffset <= dayCount; dayOffset++) {
          await dailyApp.restart(addDaysToDate(today, dayOffset));
        }
        const onceApp = await createTestCore({
          database,
          now: addDaysToDate(today, dayCount),
        });
        expect(await takeSnapshot(onceApp)).toEqual(
          await takeSnapshot(dailyApp),
        );
      },
    ),
    PARAMETERS,
  ));
