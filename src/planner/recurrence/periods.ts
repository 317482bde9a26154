import { addMonths } from 'date-fns/addMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import type { IsoDate } from '../../types/dates';
import type { RecurrenceRule } from '../../types/items';
import type { Series } from '../../types/records';
import { getEarliestDate, MAX_DATE } from '../../utils/dateOrder';
import {
  addDaysToDate,
  getWeekday,
  getWeekStart,
  toIsoDate,
  toLocalDate,
} from '../../utils/dates';

type Period = Series['period'];

export function getRulePeriod(rule: RecurrenceRule): Period {
  return rule.frequency === 'monthly' ? 'month' : 'week';
}

export function getPeriodStart(period: Period, date: IsoDate): IsoDate {
  return period === 'week' ? getWeekStart(date) : `${date.slice(0, 7)}-01`;
}

export function getNextPeriodStart(
  period: Period,
  periodStart: IsoDate,
): IsoDate {
  return period === 'week'
    ? addDaysToDate(periodStart, 7)
    : toIsoDate(addMonths(toLocalDate(periodStart), 1));
}

/**
 * Returns the start of the earliest period that contains either `date` or the
 * `materializedOn` of a series in `seriesList`.
 */
export function getEarliestPeriodStart(
  seriesList: readonly Series[],
  date: IsoDate = MAX_DATE,
): IsoDate {
  return getEarliestDate(
    seriesList.map(({ period, materializedOn }) =>
      getPeriodStart(period, getEarliestDate([materializedOn, date])),
    ),
  );
}

/** A `monthDay` that the month lacks falls back to the month's last day. */
export function getRuleDate(
  rule: RecurrenceRule,
  periodStart: IsoDate,
): IsoDate {
  const dayNumber =
    rule.frequency === 'monthly'
      ? Math.min(rule.monthDay, getDaysInMonth(toLocalDate(periodStart)))
      : rule.weekday;
  return addDaysToDate(periodStart, dayNumber - 1);
}

/** Returns the first date on or after `fromDate` that is the rule's day. */
export function getFirstRuleDate(
  rule: RecurrenceRule,
  fromDate: IsoDate,
): IsoDate {
  const period = getRulePeriod(rule);
  const periodStart = getPeriodStart(period, fromDate);
  const date = getRuleDate(rule, periodStart);
  return date >= fromDate
    ? date
    : getRuleDate(rule, getNextPeriodStart(period, periodStart));
}

export function isRuleDate(rule: RecurrenceRule, date: IsoDate): boolean {
  return getFirstRuleDate(rule, date) === date;
}

/** Returns a rule of the same frequency that falls on `date`. */
export function moveRuleToDate(
  rule: RecurrenceRule,
  date: IsoDate,
): RecurrenceRule {
  if (isRuleDate(rule, date)) {
    return rule;
  }
  return rule.frequency === 'monthly'
    ? { ...rule, monthDay: toLocalDate(date).getDate() }
    : { ...rule, weekday: getWeekday(date) };
}

export function getOccurrenceId(
  seriesId: string,
  periodStart: IsoDate,
): string {
  return `${seriesId}@${periodStart}`;
}

export function parseOccurrenceId(
  itemId: string,
): { seriesId: string; periodStart: IsoDate } | null {
  const [, seriesId, periodStart] =
    /^(.+)@(\d{4}-\d\d-\d\d)$/.exec(itemId) ?? [];
  return seriesId && periodStart ? { seriesId, periodStart } : null;
}
