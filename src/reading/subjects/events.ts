import type { Clause, DateMention } from '../mentions/types';
import { inheritAudience } from './audiences';
import {
  nameEvent,
  nameEventInProse,
  nameSentenceSubject,
  type EventName,
} from './eventNames';
import { classifySchoolDay, classifyTags, findClosureName } from './eventTypes';
import { getDateIntroducer } from './mood';
import { listBefore } from './neighbours';
import { isProse, renderPhrase } from './phrases';
import { findClauseTime, findEventTime } from './times';
import type { EventStatement, Schedule, Source } from './types';

type Description = Pick<
  EventStatement,
  'type' | 'name' | 'isDestination' | 'isClear'
>;

const NON_EVENT_INTRODUCERS = new Set(['until', 'since', 'after', 'before']);

/** Returns the event that an earlier clause names, for "It takes place on 4 May". */
function findEarlierName({ section, index, clause }: Source): EventName | null {
  for (const earlier of listBefore(section.clauses, index)) {
    const isNear = earlier.line === clause.line || earlier.dates.length === 0;
    const name =
      isNear && earlier.line !== section.heading
        ? nameEventInProse(earlier)
        : null;
    if (name) {
      return name;
    }
  }
  return null;
}

function describeSchoolDay(
  { clause, section }: Source,
  own: EventName | null,
): Description | null {
  const [heading] = section.clauses;
  const isUnderHeading =
    !own &&
    !clause.tags.nonEvent &&
    heading?.line === section.heading &&
    heading.dates.length === 0 &&
    section.subject.topic !== null;
  const statement =
    classifySchoolDay(clause) || !isUnderHeading ? clause : heading;
  const type = classifySchoolDay(statement);
  if (!type) {
    return null;
  }
  const closureName = type === 'closure' ? findClosureName(statement) : null;
  const name =
    own?.form === 'entry'
      ? own.text
      : closureName
      ? renderPhrase(statement.line, closureName)
      : type === 'closure' && own?.form === 'phrase'
      ? own.text
      : null;
  return { type, name, isDestination: false, isClear: !clause.tags.condition };
}

/** Whether the date of `clause` is the first of its section. */
function isFirstDate({ section, index, clause }: Source): boolean {
  return listBefore(section.clauses, index).every(
    other =>
      other.dates.length === 0 ||
      other.dates[0]!.date === clause.dates[0]?.date,
  );
}

function describeEvent(source: Source): Description {
  const { clause, section } = source;
  const { topic, tags: topicTags } = section.subject;
  const own = nameEvent(clause);
  const schoolDay = describeSchoolDay(source, own);
  if (schoolDay) {
    return schoolDay;
  }
  const topicType = topic
    ? classifyTags(topicTags) ?? (topicTags.periodNoun && 'occasion')
    : null;
  const isGeneric = !own || own.form === 'generic';
  const topicHasNoun =
    own && topic?.toLowerCase().includes(own.text.toLowerCase());
  const isClear = !clause.tags.nonEvent;
  if (
    topic &&
    (topicHasNoun ||
      !own ||
      (isGeneric &&
        topicType &&
        (isFirstDate(source) ||
          (topicType === 'outing' && clause.tags.outingNoun))))
  ) {
    const isAnnouncement =
      topicType ||
      clause.tags.nonPast ||
      clause.tags.time ||
      clause.tags.audience ||
      !isProse(clause.tokens);
    return {
      type: topicType ?? classifyTags(clause.tags) ?? 'occasion',
      name: topic,
      isDestination: false,
      isClear: isClear && Boolean(isAnnouncement),
    };
  }
  const name = own ?? findEarlierName(source);
  const fallback = name ? null : nameSentenceSubject(clause);
  const isDestination = name?.form === 'destination';
  return {
    type: isDestination ? 'outing' : classifyTags(clause.tags) ?? 'occasion',
    name:
      name && isGeneric && topic
        ? `${topic} ${name.text.toLowerCase()}`
        : name?.text ?? fallback,
    isDestination,
    isClear: isClear && (name !== null || fallback !== null),
  };
}

function isEventDate(clause: Clause, date: DateMention): boolean {
  const isWeekdayRange = date.endDate !== null && date.precision === 'weekday';
  return (
    date.precision !== 'reference' &&
    !isWeekdayRange &&
    !(
      date.token.mention?.date?.first.relative === 'today' &&
      !clause.tags.time &&
      !clause.tags.closed
    )
  );
}

/** Returns an event for each date of a clause, or one for its schedule. */
export function findEvents(
  source: Source,
  schedule: Schedule | null,
): EventStatement[] {
  const { clause } = source;
  const dates = schedule
    ? [clause.dates[0] ?? null]
    : clause.dates.filter(date => isEventDate(clause, date));
  if (dates.length === 0) {
    return [];
  }
  const description = describeEvent(source);
  const audience = inheritAudience(source);
  const isChoice = clause.tokens.some(({ key }) => key === 'or');
  const hasStart = ['outing', 'occasion', 'routine', 'earlyFinish'].includes(
    description.type,
  );
  return dates.map((date, index) => ({
    ...source,
    ...description,
    kind: 'event',
    id: `${clause.line.index}.${
      (date?.token ?? clause.tokens[0]!).start
    }.event`,
    date,
    time:
      description.type === 'closure'
        ? null
        : hasStart
        ? findEventTime(source, date)
        : findClauseTime(clause, date),
    schedule,
    audience,
    change: null,
    isClear:
      description.isClear &&
      !(isChoice && index > 0) &&
      !(
        date &&
        !schedule &&
        NON_EVENT_INTRODUCERS.has(getDateIntroducer(clause, date).key)
      ),
  }));
}
