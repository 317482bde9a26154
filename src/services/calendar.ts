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

export interface DeviceCalendar {
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  /** Returns the primary calendar first. */
  listWritableCalendars(): Promise<WritableCalendar[]>;
  /** Returns the new event's id. */
  createEvent(calendarId: string, event: CalendarEvent): Promise<string>;
  updateEvent(eventId: string, event: CalendarEvent): Promise<void>;
  deleteEvent(eventId: string): Promise<void>;
  hasEvent(eventId: string): Promise<boolean>;
  /** Returns the id of an event on `date` whose notes contain `token`. */
  findEventId(token: string, date: IsoDate): Promise<string | null>;
}
