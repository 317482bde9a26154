import { intersects, listStems } from '../../mentions/stems';
import { hasDeadline } from '../mood';
import { listBefore } from '../neighbours';
import { isProse, renderPhrase } from '../phrases';
import type { EventName, EventStatement, Source } from '../types';
import { nameEvent, nameEventByPosition, nameEventInProse } from './eventNames';
import { classifySchoolDay, classifyTags, findClosureName } from './eventTypes';

export type EventDescription = Pick<
  EventStatement,
  'type' | 'name' | 'topic' | 'isClear'
>;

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

/** Describes a closure, an early finish, or the start or end of a term. */
function describeSchoolDay(
  { clause, section }: Source,
  own: EventName | null,
): EventDescription | null {
  const [heading] = section.clauses;
  const defersToHeading =
    !own &&
    !clause.tags.nonEvent &&
    heading?.line === section.heading &&
    heading.dates.length === 0 &&
    !heading.tags.diaryHeading;
  const statement =
    defersToHeading && !classifySchoolDay(clause) ? heading : clause;
  const type = classifySchoolDay(statement);
  if (!type) {
    return null;
  }
  const closureName = type === 'closure' && findClosureName(statement);
  const keepsOwnName =
    own?.form === 'entry' ||
    (type === 'closure' && own?.form === 'phrase' && !closureName);
  const name = closureName
    ? {
        text: renderPhrase(statement.line, closureName),
        form: 'phrase' as const,
      }
    : null;
  return {
    type,
    name: keepsOwnName ? own : name,
    topic: null,
    isClear: !clause.tags.condition,
  };
}

/** Whether the date of a clause is the first of its section. */
function isFirstDate({ section, index, clause }: Source): boolean {
  return listBefore(section.clauses, index).every(
    other =>
      other.dates.length === 0 ||
      other.dates[0]!.date === clause.dates[0]?.date ||
      hasDeadline(other),
  );
}

/** Describes an event by the topic of its heading, if that is what the date is of. */
function describeByTopic(
  source: Source,
  own: EventName | null,
): EventDescription | null {
  const { clause, section } = source;
  const { topic, tags } = section.subject;
  if (!topic) {
    return null;
  }
  const topicType = classifyTags(tags) ?? (tags.periodNoun ? 'occasion' : null);
  const isRestated =
    own && listStems(own.text).every(stem => listStems(topic).includes(stem));
  const isMainDate =
    own?.form === 'generic' &&
    topicType &&
    /\s/.test(topic) &&
    (isFirstDate(source) || (tags.outingNoun && clause.tags.outingNoun));
  if (
    own &&
    !isRestated &&
    !isMainDate &&
    !(
      own.form === 'place' &&
      (topicType || isFirstDate(source)) &&
      !section.audience
    )
  ) {
    return null;
  }
  const { nonPast, time, audience } = clause.tags;
  return {
    type: topicType ?? classifyTags(clause.tags) ?? 'occasion',
    name: {
      text: topic,
      form:
        isRestated && own.form === 'destination' && !topicType
          ? 'destination'
          : 'topic',
    },
    topic: null,
    isClear: Boolean(
      topicType ||
        own ||
        nonPast ||
        time ||
        audience ||
        !isProse(clause.tokens),
    ),
  };
}

/** Works out what happens on the date of a clause, from its words and its heading. */
export function describeEvent(source: Source): EventDescription {
  const { clause, section } = source;
  const stated = nameEvent(clause);
  // Under a year's heading, its own earlier sentence says more than the letter's title.
  const isUnderAudience =
    section.audience && section.headingTags !== section.subject.tags;
  const own = stated ?? (isUnderAudience ? findEarlierName(source) : null);
  const described =
    describeSchoolDay(source, stated) ?? describeByTopic(source, own);
  if (described) {
    return described;
  }
  const name = own ?? nameEventByPosition(clause) ?? findEarlierName(source);
  const { topic } = section.subject;
  const needsTopic =
    name?.form === 'entry'
      ? classifyTags(section.subject.tags) &&
        !classifyTags(clause.tags) &&
        !clause.tags.periodNoun
      : name?.form === 'generic' || isFirstDate(source);
  const addsTopic =
    topic &&
    name &&
    needsTopic &&
    !intersects(listStems(topic), listStems(name.text));
  return {
    type:
      name?.form === 'destination' || name?.form === 'place'
        ? 'outing'
        : classifyTags(clause.tags) ?? 'occasion',
    name,
    topic: addsTopic ? topic : null,
    isClear: name !== null,
  };
}
