import type { TimeOfDay } from '../../../types/dates';
import { listStems } from '../../mentions/stems';
import type { Clause, DateMention } from '../../mentions/types';
import { findAudience, inheritAudience, WHOLE_SCHOOL } from '../audiences';
import { getDateIntroducer, isSubmission } from '../mood';
import { listFollowingDetails } from '../neighbours';
import { isProse } from '../phrases';
import type { EventStatement, EventType, Schedule, Source } from '../types';
import { isUndatedCancellation } from './changes';
import { describeEvent, type EventDescription } from './describeEvent';
import { classifySchoolDay, classifyTags } from './eventTypes';
import { findClauseTime, findEventTime, listSittings } from './times';

const NON_EVENT_INTRODUCERS = new Set(['until', 'since', 'after', 'before']);
const SCHOOL_DAY_TYPES = new Set<EventType>([
  'closure',
  'earlyFinish',
  'termEnd',
  'termStart',
]);

export function isSchoolDayType(type: EventType): boolean {
  return SCHOOL_DAY_TYPES.has(type);
}

/** False for "on the Friday", "Monday to Friday" and "coming home today". */
function isEventDate(
  { tags }: Clause,
  { precision, endDate, token }: DateMention,
): boolean {
  const isToday = token.mention?.date?.first.relative === 'today';
  return (
    precision !== 'reference' &&
    !(endDate && precision === 'weekday') &&
    !(isToday && tags.past) &&
    !(isToday && !tags.time && !tags.closed && !tags.cancelled)
  );
}

/** Whether the family has nothing to do on the date, as when reports go home. */
export function isNonEvent({ tags, tokens }: Clause): boolean {
  const startsAtTime =
    tags.nonEvent &&
    tags.time &&
    !tokens.some(isSubmission) &&
    tokens.some(({ key }) => key === 'issued' || key === 'opens');
  return tags.nonEvent === true && !startsAtTime;
}

/** A weekday alone, or a repeat, is often a remark about staff or opening hours. */
function isRemark(
  { clause, section }: Source,
  { type, name }: EventDescription,
  schedule: Schedule | null,
): boolean {
  const { tags, tokens, dates } = clause;
  if (
    isSchoolDayType(type) ||
    !(schedule || dates[0]?.precision === 'weekday')
  ) {
    return false;
  }
  const isTenseless =
    !schedule &&
    isProse(clause.sentence.tokens) &&
    !tags.nonPast &&
    !tags.possession &&
    !tags.obligation &&
    !tags.permission &&
    !tags.start &&
    !tags.time &&
    !tags.bringVerb;
  if (
    isTenseless ||
    tokens[0]!.tags.honorific ||
    tokens.some(({ key }) => key === 'open')
  ) {
    return true;
  }
  const isNamed = classifyTags(tags)
    ? name !== null
    : !isProse(tokens) && classifyTags(section.subject.tags) !== null;
  const isNamedDay = !schedule && name?.form !== 'topic' && tags.periodNoun;
  return !isNamed && !isNamedDay;
}

function findTime(
  source: Source,
  type: EventType,
  date: DateMention | null,
): TimeOfDay | null {
  if (type === 'closure') {
    return null;
  }
  if (type !== 'termEnd' && type !== 'earlyFinish') {
    return findEventTime(source, date);
  }
  const finish = listFollowingDetails(source).find(
    other =>
      other.line === source.clause.line &&
      classifySchoolDay(other) === 'earlyFinish',
  );
  return (
    findClauseTime(source.clause, date) ??
    (finish ? findClauseTime(finish, null) : null)
  );
}

/** Returns an event for each date and sitting of a clause, or one for its schedule. */
export function findEvents(
  source: Source,
  schedule: Schedule | null,
): EventStatement[] {
  const { clause } = source;
  const dates =
    schedule || isUndatedCancellation(clause)
      ? [clause.dates[0] ?? null]
      : clause.dates.filter(date => isEventDate(clause, date));
  if (dates.length === 0) {
    return [];
  }
  const description = describeEvent(source);
  const { type, name, topic } = description;
  const isForWholeSchool =
    isSchoolDayType(type) &&
    (type !== 'earlyFinish' ||
      clause.tags.everyone ||
      clause.tokens.some(({ key }) => key.startsWith('school')));
  const audience = isForWholeSchool
    ? findAudience(clause.tokens) ?? WHOLE_SCHOOL
    : inheritAudience(source);
  const isClear =
    description.isClear &&
    (isSchoolDayType(type) || !isNonEvent(clause)) &&
    !isRemark(source, description, schedule);
  const isChoice =
    dates.length > 1 && clause.tokens.some(({ key }) => key === 'or');
  const events = dates.map(
    (date, index): EventStatement => ({
      kind: 'event',
      clause,
      section: source.section,
      index: source.index,
      id: `${clause.line.index}.${
        (date?.token ?? clause.tokens[0]!).start
      }.event`,
      type,
      name,
      topic,
      stems: listStems(`${topic ?? ''} ${name?.text ?? ''}`),
      date,
      time: findTime(source, type, date),
      schedule,
      audience,
      change: null,
      isClear:
        isClear &&
        !(isChoice && index > 0) &&
        !(
          date &&
          !schedule &&
          !clause.tags.moved &&
          NON_EVENT_INTRODUCERS.has(getDateIntroducer(clause, date).key)
        ),
    }),
  );
  const sittings =
    events.length === 1 && type === 'occasion' ? listSittings(source) : [];
  return sittings.length > 1
    ? sittings.map((sitting, index) => ({
        ...events[0]!,
        ...sitting,
        id: `${events[0]!.id}.${index}`,
      }))
    : events;
}
