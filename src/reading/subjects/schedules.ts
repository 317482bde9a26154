import type { IsoDate } from '../../types/dates';
import { addDaysToDate, getWeekday } from '../../utils/dates';
import { findNextWeekday } from '../mentions/dates/calendarDates';
import { getNextWeekStart } from '../mentions/dates/resolveDate';
import { hasKey } from '../mentions/tokens';
import type { Clause, DateMention, Repeat } from '../mentions/types';
import { getDateIntroducer } from './mood';
import { listAfter, listBefore } from './neighbors';
import { findRepeat, findWeekCount } from './repeats';
import type { Schedule, Source } from './types';

const UNTIL = new Set(['until', 'till', 'through', 'to']);

function isEndDate(clause: Clause, date: DateMention): boolean {
  return (
    UNTIL.has(getDateIntroducer(clause, date).key) ||
    (clause.tags.finish === true && !clause.tags.start)
  );
}

/** Whether the date in a repeat's own clause is its start or end, and not its day. */
function isOwnBound(
  { precision, token }: DateMention,
  { frequency }: Repeat,
): boolean {
  return (
    precision !== 'weekday' &&
    (frequency !== 'monthly' || token.mention?.date?.first.month !== undefined)
  );
}

/** Whether the date of `other` starts or ends the repeat that `clause` states. */
function isNearbyBound(
  other: Clause,
  date: DateMention,
  clause: Clause,
  repeat: Repeat,
): boolean {
  const isBound =
    date.precision !== 'weekday' &&
    !other.tags.deadline &&
    (other.tags.start ||
      getDateIntroducer(other, date).key === 'from' ||
      isEndDate(other, date));
  return (
    isBound &&
    (other.sentence === clause.sentence ||
      date.precision === 'week' ||
      repeat.weekdays.includes(getWeekday(date.date)) ||
      (other.line === clause.line && !other.tags.noun))
  );
}

/** Returns the last date of a weekly course that lasts `weekCount` weeks. */
function getCourseEnd(
  startDate: IsoDate,
  weekCount: number,
  { weekdays }: Repeat,
): IsoDate {
  const lastWeekStart = addDaysToDate(startDate, (weekCount - 1) * 7);
  return (
    weekdays
      .map(weekday => findNextWeekday(lastWeekStart, weekday))
      .sort()
      .pop() ?? lastWeekStart
  );
}

/** Returns the repeat of a clause, with the start and end that its section states. */
export function findSchedule(
  source: Source,
  baseDate: IsoDate,
): Schedule | null {
  const { clause, section, index } = source;
  const isOneClosure = clause.tags.closed && clause.dates.length > 0;
  const repeat = isOneClosure ? null : findRepeat(source);
  if (!repeat) {
    return null;
  }
  const schedule: Schedule = {
    ...repeat,
    startDate: null,
    endDate: null,
    boundClauses: [],
  };
  const clauses = [
    clause,
    ...listAfter(section.clauses, index),
    ...listBefore(section.clauses, index),
  ].filter(
    other =>
      other.line === clause.line || !other.tags.eventNoun || other.tags.repeat,
  );
  for (const other of clauses) {
    const [date] = other.dates;
    if (
      date &&
      (other === clause
        ? isOwnBound(date, repeat)
        : isNearbyBound(other, date, clause, repeat))
    ) {
      const isEnd = isEndDate(other, date);
      schedule.startDate ??= isEnd ? null : date.date;
      schedule.endDate ??= isEnd ? date.date : date.endDate;
      schedule.boundClauses.push(other);
    }
  }
  if (
    clauses.some(
      ({ tags, tokens }) =>
        tags.nextWeek && (tags.start || hasKey(tokens, 'from')),
    )
  ) {
    schedule.startDate ??= getNextWeekStart(baseDate);
  }
  const weekCount = clauses
    .filter(other => !other.tags.amount)
    .map(findWeekCount)
    .find(Boolean);
  if (schedule.startDate && weekCount && repeat.frequency === 'weekly') {
    schedule.endDate ??= getCourseEnd(schedule.startDate, weekCount, repeat);
  }
  return schedule;
}
