import type { IsoDate } from '../../types/dates';
import type { Recurrence, RecurrenceRule } from '../../types/items';
import { getLatestDate } from '../../utils/dateOrder';
import { addDaysToDate, countDaysBetween } from '../../utils/dates';
import {
  findNextWeekday,
  getMonthDay,
  listMonthDays,
} from '../mentions/dates/calendarDates';
import type { Statement } from '../subjects/types';

/** One dated occurrence of a statement, before duplicates are merged. */
export interface Candidate {
  id: string;
  statement: Statement;
  childIds: string[];
  dueDate: IsoDate | null;
  recurrence: Recurrence | null;
}

/** Returns the first occurrence of `rule` on or after both `startDate` and `today`. */
function findFirstOccurrence(
  rule: RecurrenceRule,
  startDate: IsoDate,
  today: IsoDate,
): IsoDate {
  const earliestDate = getLatestDate([startDate, today]);
  if (rule.frequency === 'monthly') {
    return (
      listMonthDays(earliestDate, rule.monthDay, [0, 1, 2]).find(
        date => date >= earliestDate,
      ) ?? earliestDate
    );
  }
  const date = findNextWeekday(earliestDate, rule.weekday);
  const isOffWeek =
    rule.frequency === 'fortnightly' &&
    countDaysBetween(findNextWeekday(startDate, rule.weekday), date) % 14 !== 0;
  return isOffWeek ? addDaysToDate(date, 7) : date;
}

/** Returns a candidate for each weekday of a repeat, or one for a single date. */
export function listCandidates(
  statement: Statement,
  childIds: string[],
  today: IsoDate,
): Candidate[] {
  const { id, date, schedule } = statement;
  if (!schedule) {
    return [
      {
        id,
        statement,
        childIds,
        dueDate: date?.date ?? null,
        recurrence: null,
      },
    ];
  }
  const { frequency, weekdays, startDate, endDate } = schedule;
  const rules: RecurrenceRule[] =
    frequency === 'monthly'
      ? [{ frequency, monthDay: getMonthDay(date?.date ?? today) }]
      : weekdays.map(weekday => ({ frequency, weekday }));
  return rules
    .map((rule, index) => ({
      id: `${id}.${index}`,
      statement,
      childIds,
      dueDate: findFirstOccurrence(rule, startDate ?? today, today),
      recurrence: { rule, endDate, isTermTimeOnly: frequency !== 'monthly' },
    }))
    .filter(({ dueDate }) => !endDate || dueDate <= endDate);
}
