import type { Weekday } from '../../types/dates';
import { addDaysToDate, getWeekday } from '../../utils/dates';
import { findTagIndex, getToken } from '../mentions/tokens';
import type { Clause, DateMention, Repeat } from '../mentions/types';
import { getDateIntroducer, hasDeadline } from './mood';
import { listAfter, listBefore } from './neighbours';
import { isProse } from './phrases';
import type { Schedule, Source } from './types';

const COURSE_UNITS = new Set(['weeks', 'week', 'lessons', 'sessions']);
const UNTIL = new Set(['until', 'till', 'through', 'to']);
const MAX_COURSE_WEEK_COUNT = 14;
const MIN_COURSE_DAY_COUNT = 14;

/** Returns the 6 of "for six weeks" or "a block of 6 lessons". */
function findWeekCount({ tokens, tags }: Clause): number | null {
  const count =
    (tags.number || tags.numberName) &&
    tokens.find((token, index) => {
      const unit = getToken(
        tokens,
        getToken(tokens, index + 1).key === '-' ? index + 2 : index + 1,
      );
      return (
        (token.tags.number || token.tags.numberName) &&
        COURSE_UNITS.has(unit.key) &&
        getToken(tokens, index - 1).key !== 'in'
      );
    });
  return count && count.value > 2 && count.value <= MAX_COURSE_WEEK_COUNT
    ? count.value
    : null;
}

function listWeekdays(dates: DateMention[]): Weekday[] {
  return [...new Set(dates.map(({ date }) => getWeekday(date)))];
}

function isRoutine({ clause, section }: Source): boolean {
  return [clause.tags, section.subject.tags].some(
    tags => tags.routineNoun || tags.sportLessonNoun,
  );
}

/** Whether a lone weekday is a timetable entry: "Our PE days are Monday and Friday". */
function isTimetable(
  source: Source,
  { precision, endDate, token }: DateMention,
): boolean {
  const { clause, section } = source;
  const parts = token.mention?.date?.first;
  if (!parts?.weekday || parts.day || parts.modifier || endDate) {
    return false;
  }
  const namesDay = clause.tokens.some(
    ({ key }) => key === 'day' || key === 'days',
  );
  const isHabit =
    !clause.tags.start &&
    !clause.tags.past &&
    (namesDay ||
      !isProse(clause.tokens) ||
      (clause.tags.sportLessonNoun && clause.tags.nonPast));
  return Boolean(
    section.headingTags.weekly ||
      (precision === 'weekday' && section.headingTags.timetable) ||
      (precision === 'weekday' && isRoutine(source) && isHabit),
  );
}

/** Whether a date starts a course: "Lessons begin on 4 May and run for six weeks". */
function startsCourse(
  source: Source,
  { date, endDate, precision }: DateMention,
): boolean {
  const { clause, section, index } = source;
  if (!isRoutine(source) || precision === 'week' || hasDeadline(clause)) {
    return false;
  }
  if (endDate) {
    return (
      endDate >= addDaysToDate(date, MIN_COURSE_DAY_COUNT) &&
      getWeekday(endDate) === getWeekday(date)
    );
  }
  const nearby = section.clauses.slice(Math.max(0, index - 2), index + 4);
  const isStart =
    clause.tags.start ||
    getDateIntroducer(clause, clause.dates[0]!).key === 'from';
  return (
    isStart &&
    !nearby.some(other => other.tags.standing) &&
    nearby.some(
      other =>
        other.tags.weekly ||
        (other.tags.finish &&
          other.dates[0] &&
          getWeekday(other.dates[0].date) === getWeekday(date) &&
          other.dates[0].date > date) ||
        findWeekCount(other),
    )
  );
}

/** Returns the repeat that a clause states, or that its wording implies. */
function findRepeat(source: Source): Repeat | null {
  const { tags, tokens, dates, line } = source.clause;
  const [date] = dates;
  const frequency = tags.fortnightly ? 'fortnightly' : 'weekly';
  const stated =
    tags.repeat &&
    getToken(tokens, findTagIndex(tokens, 'repeat')).mention?.repeat;
  if (stated || !date) {
    return stated ? { weekdays: stated.weekdays, frequency } : null;
  }
  if (tags.monthly && date.token.mention?.date?.first.day && !tags.eventNoun) {
    return { frequency: 'monthly', weekdays: [] };
  }
  const isStated =
    !tags.monthly &&
    (tags.weekly || tags.fortnightly) &&
    date.precision !== 'week' &&
    line.type !== 'heading' &&
    !tags.newsletter;
  return isStated || isTimetable(source, date) || startsCourse(source, date)
    ? { frequency, weekdays: listWeekdays(dates) }
    : null;
}

function isEndDate(clause: Clause, date: DateMention): boolean {
  return (
    UNTIL.has(getDateIntroducer(clause, date).key) ||
    (clause.tags.finish === true && !clause.tags.start)
  );
}

/** Whether the date of `clause` only says when a repeat starts or ends. */
export function isScheduleBound(clause: Clause): boolean {
  const [date] = clause.dates;
  return Boolean(
    date &&
      date.precision !== 'weekday' &&
      !clause.tags.deadline &&
      (clause.tags.start ||
        getDateIntroducer(clause, date).key === 'from' ||
        isEndDate(clause, date)),
  );
}

/** Returns the repeat of a clause, with the start and end that its section states. */
export function findSchedule(source: Source): Schedule | null {
  const isOneClosure =
    source.clause.tags.closed && source.clause.dates.length > 0;
  const repeat = isOneClosure ? null : findRepeat(source);
  if (!repeat) {
    return null;
  }
  const { clause, section, index } = source;
  const schedule: Schedule = {
    ...repeat,
    startDate: null,
    endDate: null,
    boundClauses: [],
  };
  const neighbours = [
    ...listAfter(section.clauses, index),
    ...listBefore(section.clauses, index),
  ].filter(
    other =>
      other.line === clause.line || !other.tags.eventNoun || other.tags.repeat,
  );
  let weekCount: number | null = null;
  for (const other of [clause, ...neighbours]) {
    weekCount ??= other.tags.amount ? null : findWeekCount(other);
    const [date] = other.dates;
    const isBound =
      date &&
      (other === clause
        ? date.precision !== 'weekday' &&
          (repeat.frequency !== 'monthly' ||
            date.token.mention?.date?.first.month)
        : isScheduleBound(other));
    const isOnSchedule =
      date &&
      (other.sentence === clause.sentence ||
        date.precision === 'week' ||
        repeat.weekdays.includes(getWeekday(date.date)) ||
        (other.line === clause.line && !other.tags.noun));
    if (isBound && isOnSchedule) {
      const isEnd = isEndDate(other, date);
      schedule.startDate ??= isEnd ? null : date.date;
      schedule.endDate ??= isEnd ? date.date : date.endDate;
      schedule.boundClauses.push(other);
    }
  }
  if (schedule.startDate && weekCount && repeat.frequency === 'weekly') {
    schedule.endDate ??= addDaysToDate(
      schedule.startDate,
      weekCount * 7 -
        (schedule.weekdays.every(
          weekday => weekday === getWeekday(schedule.startDate!),
        )
          ? 7
          : 1),
    );
  }
  return schedule;
}
