import type { StoreApi } from 'zustand/vanilla';
import type {
  CalendarEvent,
  DeviceCalendar,
  WritableCalendar,
} from '../../src/services/calendar';
import {
  createInMemoryPermission,
  type PermissionState,
} from './inMemoryPermission';
import { createPersistedStore } from './persistedStore';

export interface StoredEvent extends CalendarEvent {
  id: string;
  calendarId: string;
}

interface InMemoryCalendarState extends PermissionState {
  writableCalendars: WritableCalendar[];
  events: StoredEvent[];
  nextEventId: number;
}

export const INITIAL_CALENDAR_STATE: InMemoryCalendarState = {
  permission: 'undetermined',
  writableCalendars: [
    { id: 'home', title: 'Home', accountName: 'On this phone' },
    { id: 'shared', title: 'Shared', accountName: 'parent@example.com' },
  ],
  events: [],
  nextEventId: 1,
};

export function createInMemoryCalendar(store: StoreApi<InMemoryCalendarState>) {
  const permission = createInMemoryPermission(store);

  function getAuthorizedState() {
    const state = store.getState();
    if (state.permission !== 'granted') {
      throw new Error(`Calendar permission is ${state.permission}`);
    }
    return state;
  }

  function deleteEventAsUser(eventId: string) {
    store.setState(({ events }) => ({
      events: events.filter(event => event.id !== eventId),
    }));
  }

  const calendar: DeviceCalendar = {
    ...permission,
    listWritableCalendars: async () => getAuthorizedState().writableCalendars,
    async createEvent(calendarId, event) {
      const { writableCalendars, events, nextEventId } = getAuthorizedState();
      if (!writableCalendars.some(({ id }) => id === calendarId)) {
        throw new Error(`Calendar ${calendarId} is not writable`);
      }
      const id = String(nextEventId);
      store.setState({
        events: [...events, { ...event, id, calendarId }],
        nextEventId: nextEventId + 1,
      });
      return id;
    },
    async updateEvent(eventId, changes) {
      store.setState({
        events: getAuthorizedState().events.map(event =>
          event.id === eventId ? { ...event, ...changes } : event,
        ),
      });
    },
    async deleteEvent(eventId) {
      getAuthorizedState();
      deleteEventAsUser(eventId);
    },
    async findEventId({ token, eventId, startDate }) {
      const match = getAuthorizedState().events.find(
        event =>
          (event.id === eventId || event.startDate === startDate) &&
          event.notes.includes(token),
      );
      return match?.id ?? null;
    },
  };

  return {
    ...calendar,
    store,
    setPermission: permission.setPermission,
    /** Deletes an event as the user does in the calendar app. */
    deleteEventAsUser,
    /** Returns every event, earliest first. */
    listEvents: () =>
      [...store.getState().events].sort((first, second) =>
        first.startDate.localeCompare(second.startDate),
      ),
  };
}

export type DevCalendar = ReturnType<typeof createInMemoryCalendar>;

export function createDevCalendar(): DevCalendar {
  return createInMemoryCalendar(
    createPersistedStore('calendar', INITIAL_CALENDAR_STATE),
  );
}
