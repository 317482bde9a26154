import {
  listLinkedEvents,
  listPendingEvents,
} from '../../database/queries/calendarEvents';
import { listLinksFrom } from '../../database/queries/calendarLinks';
import type { CalendarEventRow, CalendarLinkRow } from '../../database/schema';
import type { WritableCalendar } from '../../services/calendar';
import { addDaysToDate } from '../../utils/dates';
import type { CoreContext } from '../feature';
import { verifyEvent, writeEvent } from './deviceEvents';
import { planChanges } from './planChanges';
import { incrementRevision, setProblem } from './state';

/** Older events are not checked on foreground, so the work stays bounded. */
const VERIFIED_PAST_DAY_COUNT = 28;

/** Returns the calendar in the settings, if it still exists and is writable. */
export async function findChosenCalendar({
  services,
  store,
}: CoreContext): Promise<WritableCalendar | undefined> {
  const calendars = await services.calendar.listWritableCalendars();
  const chosenId = store.getState().settings.calendar?.id;
  return calendars.find(({ id }) => id === chosenId);
}

/** Runs `task` for each row in turn, and returns the tokens for which it failed. */
async function processEvents(
  { store }: CoreContext,
  rows: CalendarEventRow[],
  task: (row: CalendarEventRow) => Promise<void>,
): Promise<string[]> {
  const failedTokens: string[] = [];
  for (const row of rows) {
    await task(row).catch(() => failedTokens.push(row.token));
  }
  if (rows.length > 0) {
    incrementRevision(store);
  }
  return failedTokens;
}

/** Checks that the events of `links` still exist. A failed look-up changes nothing. */
export async function verifyLinks(
  context: CoreContext,
  links: CalendarLinkRow[],
): Promise<void> {
  const rows = await listLinkedEvents(context.database, links);
  await processEvents(context, rows, row => verifyEvent(context, row));
}

export async function verifyRecentLinks(context: CoreContext): Promise<void> {
  const { today } = context.store.getState();
  const startDate = addDaysToDate(today, -VERIFIED_PAST_DAY_COUNT);
  await verifyLinks(context, await listLinksFrom(context.database, startDate));
}

/**
 * Brings the device calendar up to date. A failed write stays pending for the
 * next pass, and rejects only the pass that planned it.
 */
export async function reconcileCalendar(context: CoreContext): Promise<void> {
  const { database, services, store } = context;
  if (!(await services.calendar.hasPermission())) {
    setProblem(store, 'denied');
    return;
  }
  const calendar = await findChosenCalendar(context);
  setProblem(store, calendar ? null : 'missing');

  const plannedTokens = await planChanges(context);
  const failedTokens = await processEvents(
    context,
    await listPendingEvents(database),
    row => writeEvent(context, row, calendar?.id),
  );
  if (failedTokens.some(token => plannedTokens.has(token))) {
    throw new Error(`${failedTokens.length} calendar writes failed`);
  }
}
