import type { Weekday } from '../../types/dates';
import { addDaysToDate, getWeekday } from '../../utils/dates';
import { getToken } from '../mentions/tokens';
import type { Clause, DateMention, Repeat } from '../mentions/types';
import { getDateIntroducer, hasDeadline } from './mood';
import { listAfter, listBefore } from './neighbours';
import type { Schedule, Source } from './types';

const COURSE_UNITS = new Set(['weeks', 'week', 'lessons', 'sessions']);
const UNTIL = new Set(['until', 'till', 'through', 'to']);
const MAX_COURSE_WEEK_COUNT = 40;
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

/** Returns the repeat that a clause states, or that its wording implies. */
function findRepeat({ clause, section, index }: Source): Repeat | null {
  const { tags, tokens, dates } = clause;
  const [date] = dates;
  const stated =
    tags.repeat &&
    tokens.find(token => token.tags.repeat && !token.isNegated)?.mention
      ?.repeat;
  if (stated) {
    return tags.fortnightly ? { ...stated, frequency: 'fortnightly' } : stated;
  }
  if (!date) {
    return null;
  }
  if (tags.monthly) {
    return { frequency: 'monthly', weekdays: [] };
  }
  const isRoutine = [tags, section.headingTags].some(
    source => source.routineNoun || source.sportLessonNoun,
  );
  const isBareWeekday =
    date.precision === 'weekday' ||
    (date.precision === 'relative' && section.headingTags.weekly);
  const isTimetable =
    isBareWeekday &&
    !date.endDate &&
    (section.headingTags.weekly ||
      (isRoutine &&
        (tokens.some(({ key }) => key === 'day' || key === 'days') ||
          clause.line.type === 'tableRow')));
  const isCourse =
    isRoutine &&
    date.precision !== 'week' &&
    !hasDeadline(clause) &&
    (date.endDate
      ? date.endDate >= addDaysToDate(date.date, MIN_COURSE_DAY_COUNT) &&
        getWeekday(date.endDate) === getWeekday(date.date)
      : tags.start &&
        section.clauses
          .slice(Math.max(0, index - 2), index + 3)
          .some(
            other =>
              other.line === clause.line &&
              !other.tags.standing &&
              (other.tags.weekly || findWeekCount(other)),
          ));
  return isTimetable ||
    isCourse ||
    ((tags.weekly || tags.fortnightly) &&
      date.precision !== 'week' &&
      clause.line.type !== 'heading')
    ? {
        frequency: tags.fortnightly ? 'fortnightly' : 'weekly',
        weekdays: listWeekdays(dates),
      }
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
  const repeat = findRepeat(source);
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
      other.line === clause.line ||
      (!other.tags.repeat && !other.tags.eventNoun),
  );
  let weekCount: number | null = null;
  for (const other of [clause, ...neighbours]) {
    weekCount ??= findWeekCount(other);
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
    schedule.endDate ??= addDaysToDate(schedule.startDate, weekCount * 7 - 1);
  }
  return schedule;
}
