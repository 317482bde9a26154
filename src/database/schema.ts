import type { Kysely } from 'kysely';
import type { IsoDate, IsoDateTime } from '../types/dates';
import type { Adult, Child, Holiday, School } from '../types/family';
import type { ImportRecord } from '../types/imports';
import type { ItemTemplate, RecurrenceRule } from '../types/items';
import type { ItemRecord, ItemSource, Series } from '../types/records';

export type SqlBoolean = 0 | 1;

export interface TemplateColumns extends Omit<ItemTemplate, 'amount'> {
  amountMinorUnits: number | null;
  currency: string | null;
}

export interface ItemRow extends TemplateColumns, ItemSource {
  id: string;
  dueDate: IsoDate;
  endDate: IsoDate | null;
  status: ItemRecord['status'];
  doneAt: IsoDateTime | null;
  seriesId: string | null;
  occurrenceDate: IsoDate | null;
  isModified: SqlBoolean;
  createdAt: IsoDateTime;
  updatedAt: IsoDateTime;
}

export interface SeriesRow extends Omit<Series, 'versions'> {
  /** No occurrence falls after it. Derived from the versions, for queries. */
  lastDate: IsoDate;
}

export interface SeriesVersionRow extends TemplateColumns {
  seriesId: string;
  startDate: IsoDate;
  anchorDate: IsoDate;
  frequency: RecurrenceRule['frequency'];
  /** The ISO weekday, or the day of the month for a monthly rule. */
  ruleDay: number;
  endDate: IsoDate | null;
  isTermTimeOnly: SqlBoolean;
  schoolId: string | null;
}

export interface CalendarEventRow {
  /** Also written in the device event's notes. */
  token: string;
  /** The desired event as JSON, or `null` if it is to be deleted. */
  content: string | null;
  /** Set until `content` has been written to the device. */
  isPending: SqlBoolean;
  deviceEventId: string | null;
  /** The start date last sent to the device, for the token look-up. */
  deviceDate: IsoDate | null;
}

export interface CalendarLinkRow {
  itemId: string;
  seriesId: string | null;
  eventToken: string | null;
  /** The item's last date when its event was last planned. */
  lastDate: IsoDate;
  /** Set when the user removed the event, in this app or in the calendar. */
  isExcluded: SqlBoolean;
  /** Set by a trigger whenever the item's row changes. */
  isStale: SqlBoolean;
}

export interface Tables {
  schools: School;
  holidays: Holiday;
  children: Child;
  adults: Omit<Adult, 'isSelf'> & { isSelf: SqlBoolean };
  imports: ImportRecord;
  series: SeriesRow;
  seriesVersions: SeriesVersionRow;
  items: ItemRow;
  calendarEvents: CalendarEventRow;
  calendarLinks: CalendarLinkRow;
  /** The series whose coming occurrences are kept in the calendar. */
  calendarSeries: { seriesId: string };
}

/** The connection, or a transaction on it. */
export type Database = Kysely<Tables>;
