import { getToken, isContentWord } from '../mentions/tokens';
import type { Clause, DateMention, Token } from '../mentions/types';
import type { Tag } from '../vocabulary/lexicon';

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
const CLOSING_VERBS = new Set(['close', 'closes', 'closing']);
const MAX_CONDITION_TOKEN_COUNT = 6;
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

/** Whether the date of `clause` is the last day to do something. */
export function hasDeadline(clause: Clause): boolean {
  const { tags, tokens, dates } = clause;
  if (!dates[0]) {
    return false;
  }
  const introducer = getDateIntroducer(clause, dates[0]);
  const isSubmission =
    tags.formNoun ||
    tags.bookingNoun ||
    tags.orderNoun ||
    tags.moneyNoun ||
    tags.ticketNoun ||
    tags.registerVerb ||
    tags.workNoun ||
    tags.payVerb ||
    tags.replyVerb ||
    tokens.some(({ key }) => key === 'sales');
  return Boolean(
    DEADLINE_PREPOSITIONS.has(introducer.key) ||
      tags.deadline ||
      tokens.some(
        ({ key }) =>
          key === 'due back' ||
          key === 'due in' ||
          (key === 'due to' && isSubmission) ||
          (isSubmission && CLOSING_VERBS.has(key)),
      ) ||
      (isSubmission && introducer.key === 'until'),
  );
}

/** Whether the token at `index` is inside an "if" clause. */
export function isConditional(tokens: Token[], index: number): boolean {
  for (let cursor = index - 1; cursor >= 0; cursor--) {
    const { tags, key } = tokens[cursor]!;
    if (tags.condition || key === ',' || key === 'please' || key === 'then') {
      return (
        tags.condition === true && index - cursor <= MAX_CONDITION_TOKEN_COUNT
      );
    }
  }
  return false;
}

/** Whether the verb at `index` tells or allows the family to do something. */
export function isDirective(clause: Clause, index: number): boolean {
  const { tokens, tags: clauseTags } = clause;
  const verb = tokens[index]!;
  let cursor = index - 1;
  while (getToken(tokens, cursor).tags.adverb) {
    cursor--;
  }
  const { tags, key } = getToken(tokens, cursor);
  const subject = getToken(tokens, cursor - 1);
  const isNoun =
    (tags.determiner || (tags.amount && verb.tags.noun)) &&
    key !== 'all' &&
    key !== 'each' &&
    key !== 'both';
  const isReport =
    ['been', 'has', 'have', 'was', 'were', 'who'].includes(key) ||
    SCHOOL_PRONOUNS.has(key) ||
    (SCHOOL_PRONOUNS.has(subject.key) && !verb.tags.donateVerb) ||
    (key === 'be' &&
      subject.key === 'will' &&
      !verb.tags.wearVerb &&
      !verb.tags.donateVerb) ||
    (key === 'will' && isContentWord(subject));
  const isInName =
    verb.isCapitalized &&
    isContentWord(getToken(tokens, cursor)) &&
    !getToken(tokens, index + 1).isCapitalized;
  if (
    isNoun ||
    isInName ||
    isReport ||
    isConditional(tokens, index) ||
    (verb.tags.noun &&
      (isContentWord(getToken(tokens, cursor)) ||
        (tags.preposition && key !== 'to')))
  ) {
    return false;
  }
  const isImperative =
    (tags.punctuation ||
      tags.clauseBreak ||
      tags.conjunction ||
      tags.mention ||
      tags.people ||
      key === 'to' ||
      key === 'do') &&
    !/^\w{2,}(?:ed|[^r]ing|aring)\b|^(?:paid|sent|brought)/.test(verb.key);
  return Boolean(
    isImperative ||
      clauseTags.obligation ||
      clauseTags.permission ||
      clauseTags.need ||
      clauseTags.repeat ||
      clause.dates.length > 0,
  );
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
