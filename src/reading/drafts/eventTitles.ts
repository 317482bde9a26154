import { tokenizeText } from '../mentions/tokenize';
import { hasKey, hasTag } from '../mentions/tokens';
import type { Clause } from '../mentions/types';
import { isNonEvent } from '../subjects/events/events';
import { renderPhrase, splitSegments, trimPhrase } from '../subjects/phrases';
import type { EventStatement } from '../subjects/types';
import { getEventName } from './subjectNames';
import { fillTemplate } from './templates';
import { MAX_DRAFT_TITLE_LENGTH } from './wording';

/** A last day that ends before this time is an early finish. */
const USUAL_FINISH_TIME = '14:45';

/** Returns the longest run of a clause's own words, as a fallback name. */
export function quoteClause({ tokens, line }: Clause): string {
  const [longest = []] = splitSegments(tokens)
    .map(trimPhrase)
    .sort((first, second) => second.length - first.length);
  return renderPhrase(line, longest.length > 0 ? longest : tokens);
}

function createClosureTitle(
  { clause }: EventStatement,
  name: string | null,
): string {
  if (!name) {
    return fillTemplate(
      hasKey(clause.tokens, 'closed')
        ? 'drafts.event.closed'
        : 'drafts.event.noSchool',
    );
  }
  return hasTag(tokenizeText(name), 'closed')
    ? name
    : fillTemplate('drafts.event.namedClosure', { name });
}

export function createEventTitle(event: EventStatement): string {
  const { type, time, topic } = event;
  const name = getEventName(event);
  switch (type) {
    case 'closure':
      return createClosureTitle(event, name);
    case 'holiday':
    case 'termStart':
      return name ?? fillTemplate(`drafts.event.${type}`);
    case 'earlyFinish':
    case 'termEnd': {
      const title =
        name && !/^school (?:will )?\w+$/i.test(name)
          ? name
          : fillTemplate(`drafts.event.${type}`);
      const isEarly =
        time !== null && time < USUAL_FINISH_TIME && !/early/i.test(title);
      return isEarly
        ? fillTemplate('drafts.event.namedEarlyFinish', { name: title })
        : title;
    }
    default: {
      // A heading's topic would misdescribe a remark under it.
      if (event.name?.form === 'topic' && isNonEvent(event.clause)) {
        return quoteClause(event.clause);
      }
      const hasPrefix =
        name &&
        topic &&
        event.name?.form !== 'generic' &&
        `${topic}: ${name}`.length <= MAX_DRAFT_TITLE_LENGTH;
      return hasPrefix
        ? `${topic}: ${name}`
        : name ?? quoteClause(event.clause);
    }
  }
}
