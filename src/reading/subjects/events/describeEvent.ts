import { hasIntersection, listStems } from '../../mentions/stems';
import { tokenizeText } from '../../mentions/tokenize';
import type { Clause } from '../../mentions/types';
import { hasDeadline } from '../mood';
import { listBefore } from '../neighbors';
import { isProse, renderPhrase } from '../phrases';
import type { EventName, EventStatement, EventType, Source } from '../types';
import { nameEvent } from './eventNames';
import { classifySchoolDay, classifyTags, findClosureName } from './eventTypes';
import { isEventWord } from './eventWords';
import { isUnderAudienceHeading, resolveEventName } from './references';

export type EventDescription = Pick<
  EventStatement,
  'type' | 'name' | 'topic' | 'isClear'
>;

/** "Performances" heads several events, and is part of the name of none. */
export function isPluralEvent(topic: string): boolean {
  return /^\S+s$/.test(topic) && tokenizeText(topic).some(isEventWord);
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
    (heading && !own && !clause.tags.nonEvent && !classifyTags(heading.tags)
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

/** Whether the words of a clause only refer to the event that its heading names. */
function refersToTopic(
  source: Source,
  own: EventName,
  topicType: EventType | null,
): boolean {
  const { clause, section } = source;
  const { topic, tags } = section.subject;
  const topicStems = listStems(topic ?? '');
  if (
    listStems(own.text).every(
      stem => stem === 'event' || topicStems.includes(stem),
    )
  ) {
    return true;
  }
  if (own.form === 'generic') {
    return Boolean(
      topicType &&
        clause.tags.hypernym &&
        !isPluralEvent(topic!) &&
        (isFirstDate(source) || (tags.outingNoun && clause.tags.outingNoun)),
    );
  }
  const isVenue =
    own.form === 'place' ||
    (own.form === 'destination' && topicType === 'occasion');
  return (
    isVenue &&
    isProse(clause.tokens) &&
    isFirstDate(source) &&
    !isUnderAudienceHeading(section)
  );
}

/** Describes an event by the topic of its heading, if that is what the date is of. */
function describeByTopic(
  source: Source,
  own: EventName | null,
): EventDescription | null {
  const { clause, section } = source;
  const { topic, tags } = section.subject;
  const topicType = classifyTags(tags) ?? (tags.periodNoun ? 'occasion' : null);
  if (!topic || (own && !refersToTopic(source, own, topicType))) {
    return null;
  }
  const { time, audience } = clause.tags;
  const isFuture = clause.tags.nonPast && !clause.tags.past;
  return {
    type: topicType ?? classifyTags(clause.tags) ?? 'occasion',
    name: {
      text: topic,
      form: own?.form === 'destination' && !topicType ? 'destination' : 'topic',
    },
    topic: null,
    isClear:
      !tags.nonEvent &&
      Boolean(
        topicType ||
          own ||
          isFuture ||
          time ||
          audience ||
          !isProse(clause.tokens),
      ),
  };
}

/** Whether `name` needs its heading to make sense: "Phonics" and "meeting". */
function needsTopic(source: Source, { form }: EventName): boolean {
  const { tags } = source.section.subject;
  switch (form) {
    case 'entry':
      return (
        classifyTags(tags) !== null &&
        !classifyTags(source.clause.tags) &&
        !source.clause.tags.periodNoun
      );
    case 'generic':
      return (
        classifyTags(tags) !== null || (isFirstDate(source) && !tags.kitNoun)
      );
    default:
      return (
        form === 'phrase' &&
        Boolean(tags.eventNoun || tags.periodNoun) &&
        isFirstDate(source)
      );
  }
}

/** Works out what happens on the date of a clause, from its words and its heading. */
export function describeEvent(source: Source): EventDescription {
  const { clause, section } = source;
  const stated = nameEvent(clause);
  const name = resolveEventName(source, stated);
  const described =
    describeSchoolDay(source, stated) ?? describeByTopic(source, name);
  if (described) {
    return described;
  }
  const { topic } = section.subject;
  const addsTopic =
    topic &&
    name &&
    needsTopic(source, name) &&
    !hasIntersection(listStems(topic), listStems(name.text));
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
