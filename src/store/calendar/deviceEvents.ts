import {
  deleteEventRow,
  updateEventRow,
} from '../../database/queries/calendarEvents';
import { excludeLinks } from '../../database/queries/calendarLinks';
import type { CalendarEventRow } from '../../database/schema';
import { toCalendarEvent } from '../../planner/calendar';
import type { CoreContext } from '../feature';

/** Stores a newly found id at once: after an update, `deviceDate` may not find it. */
async function resolveDeviceEventId(
  { database, services }: CoreContext,
  { token, deviceEventId, deviceDate }: CalendarEventRow,
): Promise<string | null> {
  if (deviceDate === null) {
    return null;
  }
  const foundId = await services.calendar.findEventId({
    token,
    eventId: deviceEventId,
    startDate: deviceDate,
  });
  if (foundId !== null && foundId !== deviceEventId) {
    await updateEventRow(database, token, { deviceEventId: foundId });
  }
  return foundId;
}

/** Keeps the event's items out of the calendar until the user adds them again. */
function recordUserDeletion({ database }: CoreContext, token: string) {
  return database.transaction().execute(async transaction => {
    await excludeLinks(transaction, 'eventToken', token);
    await deleteEventRow(transaction, token);
  });
}

/** Records that the user deleted the event, or that a sync changed its id. */
export async function verifyEvent(
  context: CoreContext,
  row: CalendarEventRow,
): Promise<void> {
  if (
    row.deviceEventId !== null &&
    (await resolveDeviceEventId(context, row)) === null
  ) {
    await recordUserDeletion(context, row.token);
  }
}

/**
 * Writes one pending change to the device. It looks the event up first, so it
 * is safe to repeat after the app has stopped at any point.
 */
export async function writeEvent(
  context: CoreContext,
  row: CalendarEventRow,
  calendarId: string | undefined,
): Promise<void> {
  const { database } = context;
  const { calendar } = context.services;
  const { token, content } = row;
  let deviceEventId = await resolveDeviceEventId(context, row);

  if (content === null) {
    if (deviceEventId !== null) {
      await calendar.deleteEvent(deviceEventId);
    }
    return deleteEventRow(database, token);
  }
  if (deviceEventId === null && row.deviceEventId !== null) {
    return recordUserDeletion(context, token);
  }

  const event = toCalendarEvent(JSON.parse(content), token);
  const deviceDate = event.startDate;
  if (deviceEventId !== null) {
    await calendar.updateEvent(deviceEventId, event);
  } else if (calendarId !== undefined) {
    // Stored first, so that the token look-up can find an event with no stored id.
    await updateEventRow(database, token, { deviceDate });
    deviceEventId = await calendar.createEvent(calendarId, event);
  } else {
    throw new Error(
      'Cannot create an event: settings.calendar is not writable',
    );
  }
  await updateEventRow(database, token, {
    deviceEventId,
    deviceDate,
    isPending: 0,
  });
}
