import {
  getItemsByIds,
  listItemsInRange,
} from '../../database/queries/projection';
import {
  diffReminders,
  MAX_SCHEDULED_COUNT,
  planReminders,
  selectUpcomingReminders,
} from '../../planner/reminders';
import type { Reminder } from '../../services/reminders';
import { indexById } from '../../utils/collections';
import { addDaysToDate, getWeekStart } from '../../utils/dates';
import type { CoreContext } from '../feature';

/** The long range is read only when the short one leaves slots unused. */
const SHORT_RANGE_WEEK_COUNT = 10;
const LONG_RANGE_WEEK_COUNT = 53;

/** Covers `weekCount` weeks from this Monday, and the items in `existing`. */
function loadPlannedReminders(
  { runQuery, store, services }: CoreContext,
  weekCount: number,
  existing: Reminder[],
): Promise<Reminder[]> {
  return runQuery(async database => {
    const { today, settings, children } = store.getState();
    const startDate = getWeekStart(today);
    const endDate = addDaysToDate(startDate, weekCount * 7 - 1);
    const range = { startDate, endDate };

    const items = await listItemsInRange(database, range);
    const itemById = indexById(items);
    const otherItems = await getItemsByIds(
      database,
      existing
        .flatMap(({ itemId }) => itemId ?? [])
        .filter(itemId => !itemById.has(itemId)),
    );
    return planReminders([...items, ...otherItems], {
      range,
      settings,
      children,
      locale: services.locale,
    });
  });
}

async function loadDesiredReminders(
  context: CoreContext,
  existing: Reminder[],
): Promise<Reminder[]> {
  const { settings, reminders } = context.store.getState();
  const isEnabled = settings.sundayReminder || settings.dayBeforeReminder;
  if (!isEnabled || !reminders.hasPermission) {
    return [];
  }
  const planned = await loadPlannedReminders(
    context,
    SHORT_RANGE_WEEK_COUNT,
    existing,
  );
  const now = context.services.clock.now().getTime();
  return selectUpcomingReminders(planned, now).length === MAX_SCHEDULED_COUNT
    ? planned
    : loadPlannedReminders(context, LONG_RANGE_WEEK_COUNT, existing);
}

/** Schedules and cancels only what differs. The next pass retries a failure. */
export async function reconcileReminders(context: CoreContext): Promise<void> {
  const { reminders, clock } = context.services;
  const existing = await reminders.listReminders();
  const { toCancel, toSchedule } = diffReminders(
    await loadDesiredReminders(context, existing),
    existing,
    clock.now().getTime(),
  );
  // Cancelling first keeps the device within its limit.
  await Promise.allSettled(
    toCancel.map(({ id }) => reminders.cancelReminder(id)),
  );
  await Promise.allSettled(
    toSchedule.map(reminder => reminders.scheduleReminder(reminder)),
  );
}
