/** A calendar date with no time zone, formatted `YYYY-MM-DD`. */
export type IsoDate = string;

/** A wall-clock time, formatted `HH:MM` (24-hour). */
export type TimeOfDay = string;

/** An instant, formatted as `Date.prototype.toISOString` does. */
export type IsoDateTime = string;

/** An ISO weekday: 1 is Monday and 7 is Sunday. */
export type Weekday = 1 | 2 | 3 | 4 | 5 | 6 | 7;

/** A range that includes both of its dates. */
export interface DateRange {
  startDate: IsoDate;
  endDate: IsoDate;
}
