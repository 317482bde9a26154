import { i18n } from '../../i18n';
import { tokenize } from '../mentions/tokenize';
import { collectTags } from '../mentions/tokens';
import { classifyTags } from '../subjects/events/eventTypes';
import { renderPhrase, splitSegments, trimPhrase } from '../subjects/phrases';
import type {
  EventStatement,
  RequestStatement,
  Statement,
} from '../subjects/types';
import {
  fitTitle,
  MAX_DRAFT_TITLE_LENGTH,
  sharesStem,
  uncapitalize,
} from './wording';

const MAX_TITLE_OBJECT_COUNT = 3;
/** A last day that ends before this time is an early finish. */
const USUAL_FINISH_TIME = '14:45';

/** Returns the longest run of a clause's own words, for want of a name. */
function quoteClause({ clause }: Statement): string {
  const [longest = []] = splitSegments(clause.tokens)
    .map(trimPhrase)
    .sort((first, second) => second.length - first.length);
  return renderPhrase(
    clause.line,
    longest.length > 0 ? longest : clause.tokens,
  );
}

function getEventName({ name, topic }: EventStatement): string | null {
  if (name?.form === 'generic' && topic && !/s$/.test(topic)) {
    return `${topic} ${uncapitalize(name.text)}`;
  }
  return name?.form === 'destination' || name?.form === 'place'
    ? i18n.t('drafts.event.visit', { name: name.text })
    : name?.text ?? null;
}

/** Returns what a statement concerns, such as "farm trip". */
export function getSubjectName(statement: Statement): string | null {
  const event = statement.kind === 'event' ? statement : statement.event;
  const { topic, tags } = statement.section.subject;
  const isNamedByTopic =
    event?.topic && event.name?.form !== 'generic' && classifyTags(tags);
  const eventName =
    event && (event.isClear || event === statement) && !isNamedByTopic
      ? getEventName(event)
      : null;
  const name =
    eventName ?? topic ?? (statement.kind === 'event' ? null : statement.theme);
  return name && uncapitalize(name);
}

function createEventTitle(event: EventStatement): string {
  const { type, time } = event;
  const name = getEventName(event);
  if (type === 'outing' || type === 'occasion' || type === 'routine') {
    const hasPrefix =
      name &&
      event.topic &&
      !name.startsWith(event.topic) &&
      event.topic.length + name.length < MAX_DRAFT_TITLE_LENGTH - 2;
    return hasPrefix ? `${event.topic}: ${name}` : name ?? quoteClause(event);
  }
  const title = name ?? i18n.t(`drafts.event.${type}`);
  const tags = collectTags(tokenize(title));
  if (type === 'closure' && !tags.closed) {
    return i18n.t('drafts.event.namedClosure', { name: title });
  }
  const isEarly =
    type === 'earlyFinish'
      ? name !== null && (time !== null || !tags.earlyFinish)
      : type === 'termEnd' && time !== null && time < USUAL_FINISH_TIME;
  return isEarly && !/early/i.test(title)
    ? i18n.t('drafts.event.namedEarlyFinish', { name: title })
    : title;
}

function joinObjects(objects: string[]): string {
  const last = objects[objects.length - 1]!;
  return objects.length > 1
    ? i18n.t('drafts.list', { head: objects.slice(0, -1).join(', '), last })
    : last;
}

/** Returns the titles that `request` could have, most informative first. */
function listRequestTitles(
  request: RequestStatement,
  subjectName: string | null,
): (() => string)[] {
  const { action, trigger, kind } = request;
  const objects = request.objects.map(uncapitalize);
  const [object] = objects;
  const subject =
    subjectName && !objects.some(other => sharesStem(other, subjectName))
      ? subjectName
      : null;
  const objectTags = collectTags(tokenize(object ?? ''));
  const isPaymentName = objectTags.moneyNoun || objectTags.instalmentNoun;
  const isCostume = trigger.key.includes('dress') && !objectTags.clothingNoun;
  const template =
    action === 'pay' && !isPaymentName
      ? 'payFor'
      : isCostume
      ? 'dressAs'
      : action;
  const describe = (text: string) => () =>
    i18n.t(`drafts.action.${template}`, { object: text });
  const addSubject = (createBase: () => string) =>
    subject
      ? [() => i18n.t('drafts.forSubject', { title: createBase(), subject })]
      : [];
  const bare = () => i18n.t(`drafts.withoutObject.${action}`);
  if (action === 'meetDeadline') {
    return [() => quoteClause(request)];
  }
  if (action === 'consent') {
    return object
      ? [
          () =>
            i18n.t('drafts.forSubject', {
              title: bare(),
              subject: subjectName ?? object,
            }),
          bare,
        ]
      : [...addSubject(bare), bare];
  }
  if (!object) {
    return kind === 'kit'
      ? [...addSubject(bare), bare]
      : [subject ? describe(subject) : bare];
  }
  if (kind === 'kit') {
    const lists = objects
      .slice(0, MAX_TITLE_OBJECT_COUNT)
      .map(
        (_, index) => () =>
          describe(joinObjects(objects.slice(0, index + 1)))(),
      )
      .reverse();
    return [...lists.flatMap(addSubject), ...lists];
  }
  if (action === 'register' || action === 'reply') {
    return [describe(subjectName ?? object)];
  }
  const isCompound =
    subject &&
    subject.split(' ').length <= 3 &&
    !/ (?:to|of|the|and) /.test(subject) &&
    ['return', 'complete', 'pay'].includes(action) &&
    (kind === 'form' || isPaymentName || objectTags.ticketNoun);
  return [
    ...(isCompound
      ? [describe(`${subject} ${object}`)]
      : addSubject(describe(object))),
    describe(object),
  ];
}

/** Returns a title of at most 60 characters, as a parent would write it. */
export function createTitle(
  statement: Statement,
  subjectName: string | null,
): string {
  return fitTitle(
    statement.kind === 'event'
      ? [() => createEventTitle(statement)]
      : listRequestTitles(statement, subjectName),
  );
}
