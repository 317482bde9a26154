import { i18n } from '../../i18n';
import { tokenize } from '../mentions/tokenize';
import { hasTag } from '../mentions/tokens';
import type { Clause } from '../mentions/types';
import { renderPhrase, splitSegments, trimPhrase } from '../subjects/phrases';
import type { EventStatement } from '../subjects/types';
import { getEventName } from './subjectNames';
import { MAX_DRAFT_TITLE_LENGTH } from './wording';

/** A last day that ends before this time is an early finish. */
const USUAL_FINISH_TIME = '14:45';

/** Returns the longest run of a clause's own words, for want of a name. */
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
    return i18n.t(
      clause.tokens.some(({ key }) => key === 'closed')
        ? 'drafts.event.closed'
        : 'drafts.event.noSchool',
    );
  }
  return hasTag(tokenize(name), 'closed')
    ? name
    : i18n.t('drafts.event.namedClosure', { name });
}

export function createEventTitle(event: EventStatement): string {
  const { type, time, topic } = event;
  const name = getEventName(event);
  switch (type) {
    case 'closure':
      return createClosureTitle(event, name);
    case 'termStart':
      return name ?? i18n.t('drafts.event.termStart');
    case 'earlyFinish':
    case 'termEnd': {
      const title =
        name && !/^school \w+$/i.test(name)
          ? name
          : i18n.t(`drafts.event.${type}`);
      const isEarly =
        time !== null && time < USUAL_FINISH_TIME && !/early/i.test(title);
      return isEarly
        ? i18n.t('drafts.event.namedEarlyFinish', { name: title })
        : title;
    }
    default: {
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
