import type { IsoDate, TimeOfDay } from '../types/dates';

export interface WritableCalendar {
  id: string;
  title: string;
  accountName: string;
}

export interface CalendarEvent {
  title: string;
  notes: string;
  startDate: IsoDate;
  /** Inclusive. */
  endDate: IsoDate;
  /** `null` for an all-day event. */
  startTime: TimeOfDay | null;
}

/**
 * Matches an event whose notes contain `token`, and that has `eventId` or
 * starts on `startDate`. An id alone is not proof of ownership: a full sync or
 * a transfer to a new phone can reassign ids.
 */
export interface EventQuery {
  token: string;
  eventId: string | null;
  startDate: IsoDate;
}

export interface DeviceCalendar {
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  /** Returns the primary calendar first. */
  listWritableCalendars(): Promise<WritableCalendar[]>;
  /** Returns the new event's id. */
  createEvent(calendarId: string, event: CalendarEvent): Promise<string>;
  updateEvent(eventId: string, event: CalendarEvent): Promise<void>;
  deleteEvent(eventId: string): Promise<void>;
  /** Resolves to `null` only if the event does not exist. Rejects on any failure. */
  findEventId(query: EventQuery): Promise<string | null>;
}
