import type { IsoDate } from '../../types/dates';
import type { Recurrence, RecurrenceRule } from '../../types/items';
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
  const { frequency, weekdays, endDate } = schedule;
  const startDate =
    schedule.startDate && schedule.startDate > today
      ? schedule.startDate
      : today;
  const createCandidate = (
    rule: RecurrenceRule,
    dueDate: IsoDate | null,
    index: number,
  ) => ({
    id: `${id}.${index}`,
    statement,
    childIds,
    dueDate,
    recurrence: { rule, endDate, isTermTimeOnly: frequency !== 'monthly' },
  });
  const monthDay = getMonthDay(date?.date ?? startDate);
  const candidates =
    frequency === 'monthly'
      ? [
          createCandidate(
            { frequency, monthDay },
            listMonthDays(startDate, monthDay, [0, 1, 2]).find(
              other => other >= startDate,
            ) ?? null,
            0,
          ),
        ]
      : weekdays.map((weekday, index) =>
          createCandidate(
            { frequency, weekday },
            findNextWeekday(startDate, weekday),
            index,
          ),
        );
  return candidates.filter(
    ({ dueDate }) => !endDate || !dueDate || dueDate <= endDate,
  );
}
