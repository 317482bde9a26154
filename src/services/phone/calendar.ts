import { addHours } from 'date-fns/addHours';
import type { PlatformOSType } from 'react-native';
import type CalendarEvents from 'react-native-calendar-events';
import type {
  CalendarEventReadable,
  CalendarEventWritable,
} from 'react-native-calendar-events';
import type { IsoDate } from '../../types/dates';
import { addDaysToDate, toLocalDate } from '../../utils/dates';
import type { CalendarEvent, DeviceCalendar } from '../calendar';

export type CalendarLibrary = Pick<
  typeof CalendarEvents,
  | 'checkPermissions'
  | 'requestPermissions'
  | 'findCalendars'
  | 'findEventById'
  | 'fetchAllEvents'
  | 'saveEvent'
  | 'removeEvent'
>;

/** The library reads `endTimeZone` on Android but omits it from its types. */
type EventDetails = CalendarEventWritable & { endTimeZone?: string };

const TIMED_EVENT_HOURS = 1;

/** Covers every UTC offset, and a change of time zone since the write. */
const SEARCH_MARGIN_DAYS = 2;

function toUtcMidnight(date: IsoDate): string {
  return `${date}T00:00:00.000Z`;
}

function toEventDates(
  { startDate, endDate, startTime }: CalendarEvent,
  platform: PlatformOSType,
): EventDetails {
  if (startTime) {
    const start = toLocalDate(startDate, startTime);
    return {
      allDay: false,
      startDate: start.toISOString(),
      endDate: addHours(start, TIMED_EVENT_HOURS).toISOString(),
    };
  }
  if (platform === 'android') {
    // Android stores an all-day event in UTC, with an exclusive end.
    return {
      allDay: true,
      startDate: toUtcMidnight(startDate),
      endDate: toUtcMidnight(addDaysToDate(endDate, 1)),
      timeZone: 'UTC',
      endTimeZone: 'UTC',
    };
  }
  // iOS reads an all-day event in local time, and includes the last day.
  return {
    allDay: true,
    startDate: toLocalDate(startDate).toISOString(),
    endDate: toLocalDate(endDate, '23:59').toISOString(),
  };
}

function hasToken(event: CalendarEventReadable, token: string): boolean {
  return (event.notes ?? event.description ?? '').includes(token);
}

export function createPhoneCalendar(
  library: CalendarLibrary,
  platform: PlatformOSType,
): DeviceCalendar {
  function saveEvent(
    target: { calendarId: string } | { id: string },
    event: CalendarEvent,
  ) {
    return library.saveEvent(event.title, {
      ...target,
      ...toEventDates(event, platform),
      // iOS reads `notes` and Android reads `description`.
      notes: event.notes,
      description: event.notes,
    });
  }

  return {
    hasPermission: async () =>
      (await library.checkPermissions()) === 'authorized',

    // The library rejects when the prompt is interrupted.
    requestPermission: () =>
      library.requestPermissions().then(
        status => status === 'authorized',
        () => false,
      ),

    async listWritableCalendars() {
      const calendars = (await library.findCalendars()).filter(
        calendar => calendar.allowsModifications,
      );
      return [
        ...calendars.filter(calendar => calendar.isPrimary),
        ...calendars.filter(calendar => !calendar.isPrimary),
      ].map(({ id, title, source }) => ({ id, title, accountName: source }));
    },

    createEvent: (calendarId, event) => saveEvent({ calendarId }, event),

    async updateEvent(eventId, event) {
      await saveEvent({ id: eventId }, event);
    },

    async deleteEvent(eventId) {
      // Android reports a failure by resolving to `false`.
      if (!(await library.removeEvent(eventId))) {
        throw new Error(`removeEvent returned false for event ${eventId}`);
      }
    },

    async findEventId({ token, eventId, startDate }) {
      const event = eventId ? await library.findEventById(eventId) : null;
      if (event && hasToken(event, token)) {
        return event.id;
      }
      const candidates = await library.fetchAllEvents(
        toUtcMidnight(addDaysToDate(startDate, -SEARCH_MARGIN_DAYS)),
        toUtcMidnight(addDaysToDate(startDate, SEARCH_MARGIN_DAYS)),
      );
      return (
        candidates.find(candidate => hasToken(candidate, token))?.id ?? null
      );
    },
  };
}
