import type { IsoDate, Weekday } from '../../../types/dates';
import type { DraftWarning } from '../../../types/drafts';
import {
  addDaysToDate,
  countDaysBetween,
  getWeekday,
  toUtcIsoDate,
} from '../../../utils/dates';
import type { DateOrder, DateParts } from '../types';

export interface ResolvedDate {
  date: IsoDate;
  warning: DraftWarning | null;
}

/** A date this recent may be a deadline that has just passed. */
export const RECENT_DAY_COUNT = 60;
/** A date in the past tense is news if it is at most this old. */
const NEWS_DAY_COUNT = 182;
/** The longest gap between two occurrences of 29 February. */
const LEAP_CYCLE_YEAR_COUNT = 4;

export const getYear = (date: IsoDate) => Number(date.slice(0, 4));
const getMonth = (date: IsoDate) => Number(date.slice(5, 7));
export const getMonthDay = (date: IsoDate) => Number(date.slice(8));

/** Returns `null` if the month lacks `day`. A `month` past 12 is in a later year. */
export function createDate(
  year: number,
  month: number,
  day: number,
): IsoDate | null {
  const instant = new Date(Date.UTC(year, month - 1, day));
  return instant.getUTCDate() === day ? toUtcIsoDate(instant) : null;
}

export function applyDateOrder(parts: DateParts, order: DateOrder): DateParts {
  return parts.numericOrder === 'unknown' && order === 'monthFirst'
    ? { ...parts, day: parts.month, month: parts.day }
    : parts;
}

/** Returns the first `weekday` on or after `startDate`. */
export function findNextWeekday(startDate: IsoDate, weekday: Weekday): IsoDate {
  return addDaysToDate(startDate, (weekday - getWeekday(startDate) + 7) % 7);
}

/** Returns the first `day` of `month` on or after `startDate`. */
export function findNextDate(
  startDate: IsoDate,
  month: number,
  day: number,
): IsoDate | null {
  const hasPassed =
    month * 100 + day < getMonth(startDate) * 100 + getMonthDay(startDate);
  let date: IsoDate | null = null;
  for (
    let offset = hasPassed ? 1 : 0;
    !date && offset <= LEAP_CYCLE_YEAR_COUNT;
    offset++
  ) {
    date = createDate(getYear(startDate) + offset, month, day);
  }
  return date;
}

/** Returns the dates numbered `day` in the months at `monthOffsets` from `date`. */
export function listMonthDays(
  date: IsoDate,
  day: number,
  monthOffsets: number[],
): IsoDate[] {
  return monthOffsets.flatMap(
    offset => createDate(getYear(date), getMonth(date) + offset, day) ?? [],
  );
}

/** Keeps `date`, and offers the nearest `weekday` if the two disagree. */
export function checkWeekday(
  date: IsoDate,
  weekday: Weekday | undefined,
): ResolvedDate {
  if (!weekday || getWeekday(date) === weekday) {
    return { date, warning: null };
  }
  const alternativeDate = findNextWeekday(addDaysToDate(date, -3), weekday);
  return { date, warning: { type: 'weekdayMismatch', alternativeDate } };
}

/** Resolves a date with a year. Last year's number is a common slip in January. */
export function resolveFullDate(
  date: IsoDate,
  weekday: Weekday | undefined,
  baseDate: IsoDate,
): ResolvedDate {
  const checked = checkWeekday(date, weekday);
  const corrected =
    checked.warning &&
    date < baseDate &&
    findNextDate(baseDate, getMonth(date), getMonthDay(date));
  return corrected && getWeekday(corrected) === weekday
    ? { date: corrected, warning: null }
    : checked;
}

/** A recent date whose weekday fits only the following month has the wrong month. */
function correctMonth(
  recent: ResolvedDate,
  weekday: Weekday,
  baseDate: IsoDate,
): ResolvedDate {
  const [date] = recent.warning
    ? listMonthDays(recent.date, getMonthDay(recent.date), [1])
    : [];
  return date && date >= baseDate && getWeekday(date) === weekday
    ? { date, warning: { type: 'ambiguousDate', alternativeDate: recent.date } }
    : recent;
}

/**
 * Chooses between the next occurrence of a date with no year and the one before
 * it, which the past tense or the weekday may point to.
 */
export function resolveYear(
  nextDate: IsoDate,
  weekday: Weekday | undefined,
  baseDate: IsoDate,
  isPastTense: boolean,
): ResolvedDate {
  const next = checkWeekday(nextDate, weekday);
  const previousDate =
    weekday && !next.warning
      ? null
      : createDate(
          getYear(nextDate) - 1,
          getMonth(nextDate),
          getMonthDay(nextDate),
        );
  if (!previousDate) {
    return next;
  }
  const previous = checkWeekday(previousDate, weekday);
  const age = countDaysBetween(previousDate, baseDate);
  if (
    isPastTense &&
    (age <= NEWS_DAY_COUNT || (weekday && !previous.warning))
  ) {
    return previous;
  }
  if (age > RECENT_DAY_COUNT) {
    return next;
  }
  return weekday
    ? correctMonth(previous, weekday, baseDate)
    : {
        date: nextDate,
        warning: { type: 'ambiguousDate', alternativeDate: previousDate },
      };
}

/** Whether a date was rolled into next year although it has only just passed. */
export function isRolledOver({ date, warning }: ResolvedDate): boolean {
  return (
    warning?.type === 'ambiguousDate' &&
    warning.alternativeDate.slice(4) === date.slice(4)
  );
}
