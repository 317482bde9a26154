import type { CalendarLibrary } from '../../src/services/phone/calendar';

const UTC_WITH_MILLISECONDS = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/;

function createCalendar(id, title, overrides = {}) {
  return {
    id,
    title,
    source: 'parent@example.com',
    type: 'caldav',
    color: '#000000',
    allowedAvailabilities: [],
    allowsModifications: true,
    isPrimary: false,
    ...overrides,
  };
}

function validateDetails(details) {
  for (const [key, value] of Object.entries(details)) {
    if (value === null || value === undefined) {
      throw new Error(`details.${key} is ${value}`);
    }
  }
  for (const key of ['startDate', 'endDate']) {
    if (!UTC_WITH_MILLISECONDS.test(details[key])) {
      throw new Error(`Unparseable details.${key}: ${details[key]}`);
    }
  }
}

/** react-native-calendar-events, with the quirks of its native code on `platform`. */
export function createFakeCalendarLibrary(platform) {
  const isAndroid = platform === 'android';
  const ignoredNotesKey = isAndroid ? 'notes' : 'description';
  const state = {
    status: 'authorized',
    events: new Map(),
    calendars: [
      createCalendar('1', 'Birthdays', { allowsModifications: false }),
      createCalendar('2', 'Work'),
      createCalendar('3', 'Home', { isPrimary: true }),
    ],
  };
  let nextEventId = 1;

  function getEvents() {
    if (state.status !== 'authorized') {
      throw new Error('unauthorized to access calendar');
    }
    return state.events;
  }

  const library: CalendarLibrary = {
    checkPermissions: async () => state.status,
    requestPermissions: async () =>
      state.status === 'authorized' ? 'authorized' : 'denied',
    findCalendars: async () => state.calendars,
    findEventById: async id => getEvents().get(id) ?? null,
    async fetchAllEvents(startDate, endDate) {
      validateDetails({ startDate, endDate });
      return [...getEvents().values()].filter(
        event => event.startDate < endDate && event.endDate >= startDate,
      );
    },
    async saveEvent(title, details) {
      validateDetails(details);
      const existing = getEvents().get(details.id);
      if (details.id && !existing) {
        // Android reports success and writes nothing.
        return isAndroid ? details.id : Promise.reject(new Error('No event'));
      }
      const { [ignoredNotesKey]: _ignored, ...stored } = details;
      const id = details.id ?? String(nextEventId++);
      getEvents().set(id, {
        calendarId: '1',
        ...existing,
        ...stored,
        id,
        title,
      });
      return id;
    },
    removeEvent: async id => getEvents().delete(id),
  };

  return { library, state };
}
