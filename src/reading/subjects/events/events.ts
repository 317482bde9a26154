import type { TimeOfDay } from '../../../types/dates';
import { listStems } from '../../mentions/stems';
import { hasKey } from '../../mentions/tokens';
import type { Audience, Clause, DateMention } from '../../mentions/types';
import { findAudience, inheritAudience, WHOLE_SCHOOL } from '../audiences';
import { getDateIntroducer, isSubmission } from '../mood';
import { getListTags, listFollowingDetails } from '../neighbors';
import { isProse } from '../phrases';
import { createStatementId } from '../statementIds';
import type { EventStatement, EventType, Schedule, Source } from '../types';
import { isUndatedCancellation } from './changes';
import { describeEvent, type EventDescription } from './describeEvent';
import { classifySchoolDay, classifyTags, namesFacility } from './eventTypes';
import { findClauseTime, findEventTime, listSittings } from './times';

const NON_EVENT_INTRODUCERS = new Set(['until', 'since', 'after', 'before']);
const SCHOOL_DAY_TYPES = new Set<EventType>([
  'closure',
  'holiday',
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
export function isNonEvent(clause: Clause): boolean {
  const { tags, tokens } = clause;
  const startsAtTime =
    tags.nonEvent &&
    tags.time &&
    !tokens.some(isSubmission) &&
    hasKey(tokens, 'issued', 'opens');
  const isNotice =
    tags.refund ||
    (tags.priceChange && tags.amount) ||
    (tags.closed && namesFacility(clause));
  return Boolean(tags.nonEvent || isNotice) && !startsAtTime;
}

/** A weekday alone, or a repeat, is often a remark about staff or opening hours. */
function isRemark(
  source: Source,
  { type, name }: EventDescription,
  schedule: Schedule | null,
): boolean {
  const { clause, section } = source;
  const { tags, tokens, dates } = clause;
  if (
    isSchoolDayType(type) ||
    schedule?.startDate ||
    !(schedule || dates[0]?.precision === 'weekday')
  ) {
    return false;
  }
  const isTenseless =
    (!schedule || type === 'occasion') &&
    isProse(clause.sentence.tokens) &&
    !tags.nonPast &&
    !tags.possession &&
    !tags.obligation &&
    !tags.permission &&
    !tags.start &&
    !tags.time &&
    !tags.bringVerb;
  if (isTenseless || tokens[0]!.tags.honorific || hasKey(tokens, 'open')) {
    return true;
  }
  const isNamed = classifyTags(tags)
    ? name !== null
    : !isProse(tokens) &&
      [section.subject.tags, getListTags(source)].some(classifyTags);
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

/** A closure is for the whole school, even in a letter to one year. */
function findEventAudience(source: Source, type: EventType): Audience | null {
  const { tags, tokens } = source.clause;
  const isForWholeSchool =
    type === 'earlyFinish'
      ? tags.everyone || tokens.some(({ key }) => key.startsWith('school'))
      : isSchoolDayType(type);
  return isForWholeSchool
    ? findAudience(tokens) ?? WHOLE_SCHOOL
    : inheritAudience(source);
}

/** Whether a date is a second choice ("or 5 May") or a limit ("after 5 May"). */
function isSecondaryDate(clause: Clause, date: DateMention): boolean {
  const { key } = getDateIntroducer(clause, date);
  return (
    (date !== clause.dates[0] &&
      hasKey(clause.tokens, 'or') &&
      !clause.tags.closed) ||
    (NON_EVENT_INTRODUCERS.has(key) && !clause.tags.moved)
  );
}

function splitSittings(event: EventStatement): EventStatement[] {
  const sittings =
    event.type === 'occasion' && event.isClear ? listSittings(event) : [];
  return sittings.length > 1
    ? sittings.map((sitting, index) => ({
        ...event,
        ...sitting,
        id: `${event.id}.${index}`,
      }))
    : [event];
}

/** Returns an event for each date and sitting of a clause, or one for its schedule. */
export function findEvents(
  source: Source,
  schedule: Schedule | null,
): EventStatement[] {
  const { clause, section, index } = source;
  const dates =
    schedule || isUndatedCancellation(clause)
      ? [clause.dates[0] ?? null]
      : clause.dates.filter(date => isEventDate(clause, date));
  if (dates.length === 0) {
    return [];
  }
  const description = describeEvent(source);
  const { type, name, topic } = description;
  const isClear =
    description.isClear &&
    (isSchoolDayType(type) || !isNonEvent(clause)) &&
    !isRemark(source, description, schedule);
  const events = dates.map(
    (date): EventStatement => ({
      kind: 'event',
      clause,
      section,
      index,
      id: createStatementId(clause, date, 'event'),
      type,
      name,
      topic,
      stems: listStems(`${topic ?? ''} ${name?.text ?? ''}`),
      date,
      time: findTime(source, type, date),
      schedule,
      audience: findEventAudience(source, type),
      change: null,
      isClear: isClear && !(date && !schedule && isSecondaryDate(clause, date)),
    }),
  );
  return events.length === 1 ? splitSittings(events[0]!) : events;
}
