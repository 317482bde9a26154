import { getToken, hasKey, isContentWord } from '../mentions/tokens';
import type { Clause, DateMention, Token } from '../mentions/types';
import type { Tag } from '../vocabulary/tags';

const DATE_FILLERS = new Set([
  'on',
  'the',
  'this',
  'next',
  'coming',
  'of',
  'end',
  'day',
  'morning',
  'school day',
  'at',
  ',',
  ':',
  '(',
]);
const DEADLINE_PREPOSITIONS = new Set(['by', 'before']);
/** Mark a deadline only if the sentence is about something to submit. */
const CLOSING_WORDS = new Set(['close', 'closes', 'closing', 'due to']);

const MAX_CONDITION_TOKEN_COUNT = 6;
const PARTICIPLE = /^\w{2,}(?:ed|[^r]ing|aring)\b|^(?:paid|sent|brought)/;
const ANNOUNCERS = new Set([
  'pleased',
  'delighted',
  'happy',
  'excited',
  'able',
  'writing',
]);
const PERFECT_MARKERS = new Set(['been', 'has', 'have', 'was', 'were', 'who']);
const SCHOOL_PRONOUNS = new Set(['we', 'i']);

/** Returns the word that introduces a date: "by" in "by noon on Friday". */
export function getDateIntroducer(
  { tokens }: Clause,
  date: DateMention,
): Token {
  let index = tokens.indexOf(date.token) - 1;
  while (
    getToken(tokens, index).tags.time ||
    DATE_FILLERS.has(getToken(tokens, index).key)
  ) {
    index--;
  }
  return getToken(tokens, index);
}

/** Whether `token` names something that opens and closes, such as a booking. */
export function isSubmission({ tags, key }: Token): boolean {
  return Boolean(
    tags.formNoun ||
      tags.bookingNoun ||
      tags.orderNoun ||
      tags.moneyNoun ||
      tags.ticketNoun ||
      tags.workNoun ||
      tags.registerVerb ||
      tags.paymentMethod ||
      tags.bookVerb ||
      tags.applyVerb ||
      tags.payVerb ||
      tags.replyVerb ||
      ['sales', 'link', 'portal', 'system'].includes(key),
  );
}

/** Whether the date of `clause` is the last day to do something. */
export function hasDeadline(clause: Clause): boolean {
  const { tags, tokens, dates, sentence } = clause;
  if (!dates[0]) {
    return false;
  }
  const introducer = getDateIntroducer(clause, dates[0]);
  const isBeforeTermEnd =
    introducer.tags.termEnd &&
    tokens.some(
      ({ key, start }) => key === 'before' && start < introducer.start,
    );
  if (
    DEADLINE_PREPOSITIONS.has(introducer.key) ||
    tags.deadline ||
    isBeforeTermEnd
  ) {
    return true;
  }
  const isClosing =
    introducer.key === 'until' ||
    tokens.some(({ key }) => CLOSING_WORDS.has(key));
  return isClosing && sentence.tokens.some(isSubmission);
}

/** Whether the token at `index` is inside an "if" clause. */
export function isConditional(tokens: Token[], index: number): boolean {
  for (let cursor = index - 1; cursor >= 0; cursor--) {
    const { tags, key } = tokens[cursor]!;
    if (tags.condition || key === ',' || key === 'please' || key === 'then') {
      const isBeforeRequest = hasKey(tokens.slice(index), 'please');
      return (
        tags.condition === true &&
        (isBeforeRequest || index - cursor <= MAX_CONDITION_TOKEN_COUNT)
      );
    }
  }
  return false;
}

/** Whether a word that can be a verb is a noun here: "the book", "Nature Reserve". */
function isUsedAsNoun(verb: Token, previous: Token, next: Token): boolean {
  const { tags, key } = previous;
  const followsSubject =
    previous.start > 0 && ['all', 'each', 'both'].includes(key);
  if (tags.determiner && !followsSubject) {
    return true;
  }
  return verb.tags.noun
    ? Boolean(
        isContentWord(previous) ||
          tags.amount ||
          (tags.preposition && key !== 'to') ||
          next.tags.orderNoun,
      )
    : verb.isCapitalized && isContentWord(previous) && !next.isCapitalized;
}

/** Whether a verb says what the school does, or what has been done. */
function isReport(verb: Token, { key }: Token, subject: Token): boolean {
  const { donateVerb, wearVerb } = verb.tags;
  return (
    (key === 'to' && ANNOUNCERS.has(subject.key)) ||
    PERFECT_MARKERS.has(key) ||
    SCHOOL_PRONOUNS.has(key) ||
    (SCHOOL_PRONOUNS.has(subject.key) && !donateVerb) ||
    (key === 'be' && subject.key === 'will' && !wearVerb && !donateVerb) ||
    (key === 'will' && isContentWord(subject))
  );
}

function isImperative(verb: Token, { tags, key }: Token): boolean {
  const startsCommand =
    tags.punctuation ||
    tags.clauseBreak ||
    tags.conjunction ||
    tags.mention ||
    tags.people ||
    key === 'to' ||
    key === 'do';
  return startsCommand && !PARTICIPLE.test(verb.key);
}

/** Whether the verb at `index` tells or allows the family to do something. */
function isDirective({ tokens, tags, dates }: Clause, index: number): boolean {
  const verb = tokens[index]!;
  let cursor = index - 1;
  while (getToken(tokens, cursor).tags.adverb) {
    cursor--;
  }
  const previous = getToken(tokens, cursor);
  if (
    isUsedAsNoun(verb, previous, getToken(tokens, index + 1)) ||
    isReport(verb, previous, getToken(tokens, cursor - 1)) ||
    isConditional(tokens, index)
  ) {
    return false;
  }
  const isAsked =
    tags.obligation ||
    tags.permission ||
    tags.need ||
    tags.repeat ||
    dates.length > 0;
  return isAsked || verb.key === 'collecting' || isImperative(verb, previous);
}

/** Returns the index of the first directive verb with `tag`, or -1. */
export function findDirective(clause: Clause, tag: Tag): number {
  return clause.tags[tag]
    ? clause.tokens.findIndex(
        (token, index) =>
          token.tags[tag] && !token.isNegated && isDirective(clause, index),
      )
    : -1;
}

export function hasDirective(clause: Clause, ...tags: Tag[]): boolean {
  return tags.some(tag => findDirective(clause, tag) >= 0);
}
