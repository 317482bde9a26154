import { isPluralEvent } from '../subjects/events/describeEvent';
import { measureProximity, SAME_LINE } from '../subjects/neighbours';
import type { EventStatement, Statement } from '../subjects/types';
import { fillTemplate } from './templates';
import { uncapitalize } from './wording';

const MAX_QUALIFIER_WORD_COUNT = 3;
const OUTING_TO_PLACE =
  /^(trip|visit|excursion|outing|tour) to (?:the )?(.+)$/i;
const COMPLEMENT = / (?:to|at|in|about|for|from|with) .*$/i;

/** Returns an event's name, completed where its own words are not enough. */
export function getEventName({ name, topic }: EventStatement): string | null {
  const qualifier = name?.form === 'generic' && topic?.replace(COMPLEMENT, '');
  if (
    qualifier &&
    qualifier.split(' ').length <= MAX_QUALIFIER_WORD_COUNT &&
    !isPluralEvent(qualifier)
  ) {
    return `${qualifier} ${uncapitalize(name.text)}`;
  }
  return name?.form === 'destination' || name?.form === 'place'
    ? fillTemplate('drafts.event.visit', { name: name.text })
    : name?.text ?? null;
}

/** Returns what a statement concerns, such as "farm trip". */
export function getSubjectName(statement: Statement): string | null {
  const event = statement.kind === 'event' ? statement : statement.event;
  const { topic } = statement.section.subject;
  const isNamedByTopic = event?.topic && event.name?.form === 'phrase';
  const eventName =
    event && (event.isClear || event === statement) && !isNamedByTopic
      ? getEventName(event)
      : null;
  const goods =
    statement.kind === 'form' &&
    statement.action === 'order' &&
    (!event || measureProximity(statement, event) < SAME_LINE) &&
    !statement.section.subject.tags.kitNoun
      ? statement.theme
      : null;
  const name =
    goods ??
    eventName ??
    event?.topic ??
    topic ??
    (statement.kind === 'event' ? null : statement.theme);
  return (
    name &&
    uncapitalize(
      name.replace(
        OUTING_TO_PLACE,
        (_, outing, place) => `${place} ${outing.toLowerCase()}`,
      ),
    )
  );
}

/** Returns `subject` and its shorter forms, longest first. */
export function listSubjectForms(subject: string): string[] {
  const head = subject.replace(COMPLEMENT, '');
  return [
    ...new Set([
      subject,
      uncapitalize(head),
      head.split(' ').slice(-2).join(' '),
    ]),
  ];
}
