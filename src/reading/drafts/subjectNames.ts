import { tokenizeText } from '../mentions/tokenize';
import { hasTag } from '../mentions/tokens';
import { isPluralEvent } from '../subjects/events/describeEvent';
import { measureProximity, SAME_LINE } from '../subjects/neighbors';
import type {
  EventStatement,
  RequestStatement,
  Statement,
} from '../subjects/types';
import { fillTemplate } from './templates';
import { uncapitalizePhrase } from './wording';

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
    return `${qualifier} ${uncapitalizePhrase(name.text)}`;
  }
  return name?.form === 'destination' || name?.form === 'place'
    ? fillTemplate('drafts.event.visit', { name: name.text })
    : name?.text ?? null;
}

/** Returns what is ordered, if that is not the event or the topic: "T-shirts". */
function findOrderedGoods(request: RequestStatement): string | null {
  const { action, event, section, theme } = request;
  const isForEvent = event && measureProximity(request, event) >= SAME_LINE;
  return action === 'order' && !isForEvent && !section.subject.tags.kitNoun
    ? theme
    : null;
}

function getRequestSubject(request: RequestStatement): string | null {
  const { event, section, theme } = request;
  const { topic } = section.subject;
  const eventName = event?.isClear ? getEventName(event) : null;
  const isNamedByTopic =
    topic &&
    ((event?.topic && event.name?.form === 'phrase') ||
      (event?.name?.form === 'entry' && eventName?.includes(topic)));
  return (
    findOrderedGoods(request) ??
    (isNamedByTopic ? topic : eventName) ??
    topic ??
    theme
  );
}

/** Returns what a statement concerns, such as "farm trip". */
export function getSubjectName(statement: Statement): string | null {
  const name =
    statement.kind === 'event'
      ? getEventName(statement) ?? statement.section.subject.topic
      : getRequestSubject(statement);
  return (
    name &&
    uncapitalizePhrase(
      name.replace(
        OUTING_TO_PLACE,
        (_, outing, place) => `${place} ${outing.toLowerCase()}`,
      ),
    )
  );
}

/** Yields `subject` and its shorter forms: "Hill Farm trip", "farm trip", "trip". */
export function* generateSubjectForms(
  subject: string | null,
): Generator<string, void, void> {
  if (!subject) {
    return;
  }
  yield subject;
  // "Children in Need" is one phrase of the vocabulary, with no complement.
  const head =
    COMPLEMENT.test(subject) && hasTag(tokenizeText(subject), 'preposition')
      ? subject.replace(COMPLEMENT, '')
      : subject;
  yield uncapitalizePhrase(head);
  const ending = head.split(' ').slice(-2).join(' ');
  const endingTokens = tokenizeText(ending);
  const isKindOfPlace = endingTokens[0]?.tags.placeNoun;
  yield isKindOfPlace
    ? ending.toLowerCase().replace(/^cent(?:re|er) /, '')
    : head;
  const lastWord = endingTokens.at(-1);
  yield lastWord?.tags.outingNoun ? lastWord.key : head;
}
