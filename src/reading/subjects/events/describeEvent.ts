import { intersects, listStems } from '../../mentions/stems';
import type { Clause } from '../../mentions/types';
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
  const [first] = section.clauses;
  const heading =
    first?.line === section.heading &&
    first.dates.length === 0 &&
    !first.tags.diaryHeading
      ? first
      : null;
  const type =
    classifySchoolDay(clause) ??
    (heading && !own && !clause.tags.nonEvent
      ? classifySchoolDay(heading)
      : null);
  if (!type) {
    return null;
  }
  const nameClosure = (source: Clause | null): EventName | null => {
    const phrase = source && findClosureName(source);
    return (
      phrase && { text: renderPhrase(source.line, phrase), form: 'phrase' }
    );
  };
  const closureName =
    type === 'closure'
      ? nameClosure(clause) ??
        (own?.form === 'phrase' ? own : nameClosure(heading))
      : null;
  return {
    type,
    name: own?.form === 'entry' ? own : closureName,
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
    !clause.tags.sameDay &&
    (isFirstDate(source) || (tags.outingNoun && clause.tags.outingNoun));
  const isVenueOfTopic =
    (own?.form === 'place' ||
      (own?.form === 'destination' && topicType === 'occasion')) &&
    (topicType || own.form === 'place') &&
    isFirstDate(source) &&
    (!section.audience || section.headingTags === tags || !section.heading);
  if (own && !isRestated && !isMainDate && !isVenueOfTopic) {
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

/** Whether `name` needs its heading to make sense: "Phonics" and "meeting". */
function needsTopic(source: Source, { form }: EventName): boolean {
  const { tags } = source.section.subject;
  if (form === 'entry') {
    return (
      classifyTags(tags) !== null &&
      !classifyTags(source.clause.tags) &&
      !source.clause.tags.periodNoun
    );
  }
  return (
    isFirstDate(source) &&
    (form === 'generic' ||
      (form === 'phrase' && Boolean(tags.eventNoun || tags.periodNoun)))
  );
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

  const addsTopic =
    topic &&
    name &&
    needsTopic(source, name) &&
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
