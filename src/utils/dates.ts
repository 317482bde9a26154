import { millisecondsInDay } from 'date-fns/constants';
import { endOfMonth } from 'date-fns/endOfMonth';
import { formatISO } from 'date-fns/formatISO';
import { lightFormat } from 'date-fns/lightFormat';
import type { DateRange, IsoDate, TimeOfDay, Weekday } from '../types/dates';

export const WEEKDAYS: readonly Weekday[] = [1, 2, 3, 4, 5, 6, 7];

/** Returns the instant of `time` on `date` in the device's time zone. */
export function toLocalDate(date: IsoDate, time: TimeOfDay = '00:00'): Date {
  return new Date(
    Number(date.slice(0, 4)),
    Number(date.slice(5, 7)) - 1,
    Number(date.slice(8, 10)),
    Number(time.slice(0, 2)),
    Number(time.slice(3, 5)),
  );
}

/** Returns the date of `instant` in the device's time zone. */
export function toIsoDate(instant: Date): IsoDate {
  return formatISO(instant, { representation: 'date' });
}

/** Returns `time` on a fixed date that has no daylight-saving transition. */
export function timeToLocalDate(time: TimeOfDay): Date {
  return toLocalDate('2026-01-01', time);
}

/** Returns the wall-clock time of `instant` in the device's time zone. */
export function toTimeOfDay(instant: Date): TimeOfDay {
  return lightFormat(instant, 'HH:mm');
}

/**
 * Returns the timestamp of `date` at midnight UTC. Arithmetic on dates uses UTC,
 * where all days have one length and Hermes needs no time zone lookups.
 */
function toUtcTimestamp(date: IsoDate): number {
  return Date.UTC(
    Number(date.slice(0, 4)),
    Number(date.slice(5, 7)) - 1,
    Number(date.slice(8, 10)),
  );
}

/** Returns the date of `instant` in UTC. */
export function toUtcIsoDate(instant: Date): IsoDate {
  return instant.toISOString().slice(0, 10);
}

export function addDaysToDate(date: IsoDate, dayCount: number): IsoDate {
  return toUtcIsoDate(
    new Date(toUtcTimestamp(date) + dayCount * millisecondsInDay),
  );
}

/** Returns a negative count when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return (
    (toUtcTimestamp(endDate) - toUtcTimestamp(startDate)) / millisecondsInDay
  );
}

export function getWeekday(date: IsoDate): Weekday {
  return (new Date(toUtcTimestamp(date)).getUTCDay() || 7) as Weekday;
}

/** Returns the Monday of the week that contains `date`. */
export function getWeekStart(date: IsoDate): IsoDate {
  return addDaysToDate(date, 1 - getWeekday(date));
}

/** Returns Monday to Sunday of the week that contains `date`. */
export function getWeekRange(date: IsoDate): DateRange {
  const startDate = getWeekStart(date);
  return { startDate, endDate: addDaysToDate(startDate, 6) };
}

/** `month` is formatted `YYYY-MM`. */
export function getMonthRange(month: string): DateRange {
  const startDate = `${month}-01`;
  return { startDate, endDate: toIsoDate(endOfMonth(toLocalDate(startDate))) };
}
