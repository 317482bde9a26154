import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import type { IsoDate, Weekday } from '../../../types/dates';
import {
  addDaysToDate,
  countDaysBetween,
  getWeekday,
  getWeekStart,
  toIsoDate,
  toLocalDate,
} from '../../../utils/dates';
import type {
  DateExpression,
  DateMention,
  DateOrder,
  DateParts,
  RelativeDate,
} from '../types';
import {
  applyDateOrder,
  checkWeekday,
  createDate,
  findNextDate,
  findNextWeekday,
  getYear,
  listMonthDays,
  resolveFullDate,
  resolveYear,
  type ResolvedDate,
} from './calendarDates';

/** What the letter has established by the time a date is read. */
export interface DateScope {
  /** The sent date, or today if the letter has none. */
  baseDate: IsoDate;
  order: DateOrder;
  monthHeading: DateParts | null;
  /** The year in which the school year of a calendar starts. */
  schoolYear: number | null;
  /** The Monday of the week that the sentence or its heading names. */
  weekStart: IsoDate | null;
  /** The latest dates of the current section, newest first. */
  recentDates: DateMention[];
  /** The date of the previous entry of a list. */
  previousEntryDate: IsoDate | null;
}

type Resolution = ResolvedDate & Pick<DateMention, 'precision'>;

export const FRIDAY = 5;
const AUGUST = 8;
/** A list entry this long before the previous entry belongs to the next year. */
const LIST_ROLLOVER_DAY_COUNT = 270;

const RELATIVE_RESOLVERS: Record<RelativeDate, (baseDate: IsoDate) => IsoDate> =
  {
    today: baseDate => baseDate,
    tomorrow: baseDate => addDaysToDate(baseDate, 1),
    endOfWeek: baseDate => findNextWeekday(baseDate, FRIDAY),
    endOfNextWeek: baseDate =>
      findNextWeekday(getNextWeekStart(baseDate), FRIDAY),
    endOfMonth: baseDate => toIsoDate(lastDayOfMonth(toLocalDate(baseDate))),
  };

export function getNextWeekStart(date: IsoDate): IsoDate {
  return addDaysToDate(getWeekStart(date), 7);
}

function resolveWeekday(
  weekday: Weekday,
  modifier: string | undefined,
  scope: DateScope,
  isPastTense: boolean,
): Resolution {
  const { baseDate, weekStart, recentDates } = scope;
  const resolveFrom = (
    startDate: IsoDate,
    precision: Resolution['precision'],
  ) => ({
    date: findNextWeekday(startDate, weekday),
    warning: null,
    precision,
  });
  if (
    modifier === 'last' ||
    (isPastTense && (!modifier || modifier === 'the'))
  ) {
    return resolveFrom(addDaysToDate(baseDate, -7), 'weekday');
  }
  if (modifier === 'this') {
    return resolveFrom(baseDate, 'relative');
  }
  const coming = resolveFrom(
    addDaysToDate(baseDate, 1),
    modifier ? 'relative' : 'weekday',
  );
  if (modifier === 'next') {
    const next = resolveFrom(getNextWeekStart(baseDate), 'relative');
    return next.date === coming.date
      ? next
      : {
          ...next,
          warning: { type: 'ambiguousDate', alternativeDate: coming.date },
        };
  }
  if (modifier === 'coming') {
    return coming;
  }
  if (weekStart) {
    return resolveFrom(weekStart, 'relative');
  }
  // In "Test on Thursday. Quiz on Friday", both days are this week's.
  const [latest] = recentDates;
  if (!modifier && latest?.precision === 'weekday' && !latest.endDate) {
    return coming;
  }
  const antecedent = recentDates.find(
    ({ date, endDate }) =>
      modifier === 'the' || findNextWeekday(date, weekday) <= (endDate ?? date),
  );
  return antecedent
    ? resolveFrom(
        // "The Thursday" of an event on a Friday is the day before it.
        addDaysToDate(antecedent.date, antecedent.endDate ? 0 : -1),
        antecedent.precision === 'weekday' ? 'weekday' : 'reference',
      )
    : coming;
}

/** Resolves "Tuesday 12th" or "the 25th". */
function resolveMonthDay(
  day: number,
  weekday: Weekday | undefined,
  scope: DateScope,
  isPastTense: boolean,
): ResolvedDate | null {
  const { baseDate } = scope;
  const nearbyDate = scope.weekStart ?? scope.recentDates[0]?.date;
  const candidates = isPastTense
    ? listMonthDays(baseDate, day, [0, -1]).filter(date => date <= baseDate)
    : [
        ...(nearbyDate ? listMonthDays(nearbyDate, day, [0]) : []),
        ...listMonthDays(baseDate, day, [0, 1, 2]),
      ].filter(date => date >= baseDate);
  const fitsWeekday = (date: IsoDate) => getWeekday(date) === weekday;
  const date =
    (weekday &&
      (candidates.find(fitsWeekday) ??
        listMonthDays(baseDate, day, [0, 1, -1]).find(fitsWeekday))) ??
    candidates[0];
  return date ? checkWeekday(date, weekday) : null;
}

function resolveCalendarDate(
  parts: DateParts,
  scope: DateScope,
  isPastTense: boolean,
): ResolvedDate | null {
  const { baseDate, previousEntryDate } = scope;
  const { day = 1, weekday } = parts;
  const { month, year } = parts.month ? parts : scope.monthHeading ?? parts;
  if (!month) {
    return resolveMonthDay(day, weekday, scope, isPastTense);
  }
  if (year) {
    const date = createDate(year, month, day);
    return date ? resolveFullDate(date, weekday, baseDate) : null;
  }
  const calendarDate =
    scope.schoolYear &&
    createDate(scope.schoolYear + (month < AUGUST ? 1 : 0), month, day);
  if (calendarDate && !checkWeekday(calendarDate, weekday).warning) {
    return { date: calendarDate, warning: null };
  }
  const nextDate = findNextDate(baseDate, month, day);
  if (!nextDate) {
    return null;
  }
  const continuesList =
    previousEntryDate &&
    previousEntryDate >= baseDate &&
    previousEntryDate <= nextDate &&
    !weekday &&
    !isPastTense;
  if (continuesList) {
    return { date: nextDate, warning: null };
  }
  const laterDate =
    previousEntryDate &&
    previousEntryDate > nextDate &&
    countDaysBetween(nextDate, previousEntryDate) > LIST_ROLLOVER_DAY_COUNT &&
    createDate(getYear(nextDate) + 1, month, day);
  return laterDate && (!weekday || getWeekday(laterDate) === weekday)
    ? { date: laterDate, warning: null }
    : resolveYear(nextDate, weekday, baseDate, isPastTense);
}

function resolveStart(
  parts: DateParts,
  scope: DateScope,
  isPastTense: boolean,
): Resolution | null {
  if (parts.relative) {
    const date = addDaysToDate(
      RELATIVE_RESOLVERS[parts.relative](scope.baseDate),
      parts.dayOffset ?? 0,
    );
    return { date, warning: null, precision: 'relative' };
  }
  if (parts.weekday && !parts.day) {
    return resolveWeekday(parts.weekday, parts.modifier, scope, isPastTense);
  }
  const resolved = resolveCalendarDate(parts, scope, isPastTense);
  return (
    resolved && {
      date: resolved.date,
      warning: resolved.warning,
      precision: 'date',
    }
  );
}

function resolveEnd(
  { day, month, weekday }: DateParts,
  startDate: IsoDate,
): IsoDate | null {
  if (!day) {
    return weekday ? findNextWeekday(startDate, weekday) : null;
  }
  return month
    ? findNextDate(startDate, month, day)
    : listMonthDays(startDate, day, [0, 1]).find(date => date > startDate) ??
        null;
}

/** Returns `null` if `expression` names no real date, as "31 February" does. */
export function resolveDate(
  expression: DateExpression,
  scope: DateScope,
  isPastTense: boolean,
): Omit<DateMention, 'token'> | null {
  const { first, last, isWeek } = expression;
  const start = resolveStart(
    applyDateOrder(first, scope.order),
    scope,
    isPastTense,
  );
  if (!start) {
    return null;
  }
  const endDate =
    last && resolveEnd(applyDateOrder(last, scope.order), start.date);
  return {
    date: start.date,
    endDate: endDate === start.date ? null : endDate,
    precision: isWeek ? 'week' : start.precision,
    warning: start.warning,
  };
}
