import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { endOfMonth } from 'date-fns/endOfMonth';
import { formatISO } from 'date-fns/formatISO';
import { getISODay } from 'date-fns/getISODay';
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

export function addDaysToDate(date: IsoDate, dayCount: number): IsoDate {
  return toIsoDate(addDays(toLocalDate(date), dayCount));
}

/** Returns a negative count when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return differenceInCalendarDays(toLocalDate(endDate), toLocalDate(startDate));
}

export function getWeekday(date: IsoDate): Weekday {
  return getISODay(toLocalDate(date)) as Weekday;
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
