import type { Weekday } from '../../types/dates';
import { addDaysToDate, getWeekday } from '../../utils/dates';
import { getToken, hasKey, isSeparator } from '../mentions/tokens';
import type { Clause, DateMention, Repeat } from '../mentions/types';
import { getDateIntroducer, hasDeadline } from './mood';
import { getListTags, listAround } from './neighbors';
import { isProse } from './phrases';
import type { Source } from './types';

const COURSE_UNITS = new Set(['weeks', 'week', 'lessons', 'sessions']);
const MAX_COURSE_WEEK_COUNT = 14;
const MIN_COURSE_DAY_COUNT = 14;

/** Returns the 6 of "for six weeks" or "a block of 6 lessons". */
export function findWeekCount({ tokens, tags }: Clause): number | null {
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

function isRoutine(source: Source): boolean {
  return [
    source.clause.tags,
    source.section.subject.tags,
    getListTags(source),
  ].some(tags => tags.routineNoun || tags.sportLessonNoun);
}

/** Matches "Homework is set on Friday and is due on Wednesday". */
function isHomeworkCycle({ sentence: { tags, tokens } }: Clause): boolean {
  return Boolean(
    tags.workNoun &&
      (tags.deadline || tags.deliverVerb) &&
      !tags.past &&
      !tags.thisWeek &&
      tokens.filter(token => token.tags.date || token.tags.repeat).length > 1 &&
      (tags.nonEvent || hasKey(tokens, 'set', 'set on')),
  );
}

/** Matches "Monday · PE" and "Library - Friday (bring a bag)". */
function isWeekdayEntry({ tokens, dates: [date] }: Clause): boolean {
  if (date?.precision !== 'weekday') {
    return false;
  }
  const index = tokens.indexOf(date.token);
  const next = getToken(tokens, index + 1);
  return (
    isSeparator(getToken(tokens, index - 1)) &&
    (isSeparator(next) || next.key === '(')
  );
}

/** Whether a clause is one of several weekday entries, of which one is a lesson. */
function isInWeeklyList({ clause, section, index }: Source): boolean {
  const others = isWeekdayEntry(clause)
    ? listAround(section.clauses, index).filter(isWeekdayEntry)
    : [];
  return (
    others.length > 0 &&
    [clause, ...others].some(
      ({ tags }) => tags.routineNoun || tags.sportLessonNoun,
    )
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
  const namesDay = hasKey(clause.tokens, 'day', 'days');
  const isHabit =
    !clause.tags.start &&
    !clause.tags.past &&
    (namesDay ||
      isWeekdayEntry(clause) ||
      !isProse(clause.tokens) ||
      (clause.tags.sportLessonNoun && clause.tags.nonPast));
  return Boolean(
    section.headingTags.weekly ||
      (precision === 'weekday' &&
        (isHomeworkCycle(clause) || isInWeeklyList(source))) ||
      (precision === 'weekday' && section.headingTags.timetable) ||
      (precision === 'weekday' && isHabit && isRoutine(source)),
  );
}

/** Whether a date starts a course: "Lessons begin on 4 May and run for six weeks". */
function startsCourse(
  source: Source,
  { date, endDate, precision }: DateMention,
): boolean {
  const { clause, section, index } = source;
  const isStart =
    clause.tags.start ||
    getDateIntroducer(clause, clause.dates[0]!).key === 'from';
  if (
    !(endDate || isStart) ||
    precision === 'week' ||
    !isRoutine(source) ||
    hasDeadline(clause)
  ) {
    return false;
  }
  if (endDate) {
    return (
      endDate >= addDaysToDate(date, MIN_COURSE_DAY_COUNT) &&
      getWeekday(endDate) === getWeekday(date)
    );
  }
  const nearby = section.clauses.slice(Math.max(0, index - 2), index + 4);
  return (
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
export function findRepeat(source: Source): Repeat | null {
  const { tags, tokens, dates, line } = source.clause;
  const [date] = dates;
  const frequency = tags.fortnightly ? 'fortnightly' : 'weekly';
  const repeats = tags.repeat
    ? tokens.flatMap(token => (!token.isNegated && token.mention?.repeat) || [])
    : [];
  // Homework is set on its first day and due on its last.
  const isHomework = isHomeworkCycle(source.clause);
  const stated = isHomework ? !date && repeats.at(-1) : repeats[0];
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
