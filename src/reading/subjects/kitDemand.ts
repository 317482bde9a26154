import { isTitleLike } from '../mentions/lines';
import { findTagIndex, getToken } from '../mentions/tokens';
import type { Clause, Line, Token } from '../mentions/types';
import type { Tag } from '../vocabulary/lexicon';
import { findDirective } from './mood';
import {
  findPhraseEnd,
  findPhraseStart,
  getObjectPhrase,
  isProse,
  renderPhrase,
} from './phrases';
import type { Action, Demand, Source } from './types';

interface KitVerb {
  tag: Tag;
  action: Action;
  /** The verb asks for kit even if its object is not in the vocabulary. */
  takesAnyObject: 'always' | 'ifDated' | 'never';
}

const KIT_VERBS: KitVerb[] = [
  { tag: 'bringVerb', action: 'bring', takesAnyObject: 'always' },
  { tag: 'wearVerb', action: 'wear', takesAnyObject: 'always' },
  { tag: 'arriveInVerb', action: 'wear', takesAnyObject: 'never' },
  { tag: 'deliverVerb', action: 'bring', takesAnyObject: 'ifDated' },
  { tag: 'buyVerb', action: 'buy', takesAnyObject: 'ifDated' },
  { tag: 'donateVerb', action: 'bring', takesAnyObject: 'ifDated' },
];
const MAX_LIST_ENTRY_COUNT = 40;
/** A noun after one of these is a container, a place or a purpose. */
const NON_OBJECT_PREPOSITIONS = new Set([
  'in',
  'for',
  'at',
  'to',
  'on',
  'into',
  'from',
  'after',
  'before',
  'about',
  'during',
]);

function isKit({ tags, isNegated }: Token): boolean {
  return !isNegated && Boolean(tags.kitNoun || tags.clothingNoun);
}

function isOtherObject(phrase: Token[]): boolean {
  const { tags } = getToken(phrase, phrase.length - 1);
  return (
    !isKit(getToken(phrase, phrase.length - 1)) &&
    Boolean(
      tags.noun || tags.paymentMethod || tags.placeNoun || tags.nonKitNoun,
    )
  );
}

/** Returns the noun phrases of `tokens` that name kit. */
export function listKitPhrases(tokens: Token[]): Token[][] {
  const phrases: Token[][] = [];
  for (let index = 0; index < tokens.length; index++) {
    if (isKit(tokens[index]!)) {
      let startIndex = findPhraseStart(tokens, index);
      if (
        getToken(tokens, startIndex - 1).key === 'of' &&
        findPhraseStart(tokens, startIndex - 1) < startIndex - 1
      ) {
        startIndex = findPhraseStart(tokens, startIndex - 1);
      }
      const endIndex = Math.max(
        findPhraseEnd(tokens, index),
        index + getObjectPhrase(tokens, index - 1).length,
        index + 1,
      );
      let cursor = startIndex - 1;
      while (
        getToken(tokens, cursor).tags.determiner ||
        getToken(tokens, cursor).tags.praise
      ) {
        cursor--;
      }
      const preposition = getToken(tokens, cursor).key;
      const phrase = tokens.slice(startIndex, endIndex);
      const isWorn =
        preposition === 'in' && phrase.some(token => token.tags.clothingNoun);
      if (
        (isWorn || !NON_OBJECT_PREPOSITIONS.has(preposition)) &&
        !isOtherObject(phrase)
      ) {
        phrases.push(phrase);
      }
      index = endIndex - 1;
    }
  }
  return phrases;
}

/** Returns the object of "bring X", "dress as X" or "come in X". */
function findDirectObject(tokens: Token[], verbIndex: number): Token[] {
  const isCostume =
    tokens[verbIndex]!.tags.wearVerb &&
    ['as', 'in', 'like'].includes(getToken(tokens, verbIndex + 1).key);
  const object = getObjectPhrase(tokens, isCostume ? verbIndex + 1 : verbIndex);
  // In "a warm, dry coat", the first phrase is only an adjective.
  const isAdjective =
    object.length === 1 &&
    !isKit(object[0]!) &&
    getToken(tokens, tokens.indexOf(object[0]!) + 1).key === ',' &&
    !getToken(tokens, tokens.indexOf(object[0]!) + 2).tags.determiner &&
    !object[0]!.key.endsWith('s');
  return isAdjective || isOtherObject(object) || object[0]?.isNegated
    ? []
    : object;
}

/** Finds a request to bring, wear or buy something. */
export function findKitDemand(
  clause: Clause,
  isDeadline: boolean,
): Demand | null {
  const { tokens, tags, line } = clause;
  const isDated = clause.dates.length > 0 || tags.repeat || tags.sameDay;
  const phrases =
    tags.kitNoun || tags.clothingNoun ? listKitPhrases(tokens) : [];
  const createDemand = (
    action: Action,
    trigger: Token,
    object: Token[] = [],
  ): Demand => {
    const isListed =
      object.length === 0 ||
      phrases.some(phrase => phrase.some(token => object.includes(token)));
    const objects = (isListed ? phrases : [object, ...phrases]).map(phrase =>
      renderPhrase(line, phrase),
    );
    return { kind: 'kit', action, trigger, objects };
  };
  for (const { tag, action, takesAnyObject } of KIT_VERBS) {
    const index = findDirective(clause, tag);
    if (index >= 0) {
      const verb = tokens[index]!;
      const isOpen =
        takesAnyObject === 'always' ||
        verb.key === 'send in' ||
        (takesAnyObject === 'ifDated' && isDated);
      const object = isOpen ? findDirectObject(tokens, index) : [];
      const isCostume = verb.key.includes('dress');
      if (
        isCostume ||
        object.length > 0 ||
        (phrases.length > 0 &&
          (tag !== 'arriveInVerb' || tags.clothingNoun) &&
          !(
            verb.key === 'be in' &&
            phrases[0]![0]!.start < verb.start &&
            tag === 'arriveInVerb'
          ))
      ) {
        return createDemand(action, verb, object);
      }
    }
  }
  if (tags.need) {
    const index = findTagIndex(tokens, 'need');
    const isChildSubject = tokens
      .slice(0, index)
      .some(
        token =>
          token.tags.people || token.tags.audience || token.key === 'they',
      );
    const object = isChildSubject ? findDirectObject(tokens, index) : [];
    if (object.length > 0 || phrases.length > 0) {
      return createDemand('bring', tokens[index]!, object);
    }
  }
  const isAsked =
    isDeadline ||
    (tags.obligation && !tags.generalVerb && (isDated || !tags.auxiliary)) ||
    (tags.permission && tags.clothingNoun && isDated);
  const isClothing = phrases.every(phrase =>
    phrase.some(token => token.tags.clothingNoun),
  );
  return phrases[0] && isAsked
    ? {
        ...createDemand(
          isClothing && !isDeadline ? 'wear' : 'bring',
          phrases[0][0]!,
        ),
        isImplied: true,
      }
    : null;
}

function isListEntry({ type, tokens }: Line): boolean {
  return (
    !tokens.some(
      ({ tags }) =>
        tags.date || tags.signOff || tags.honorific || tags.formNoun,
    ) &&
    (type === 'listItem' || !isProse(tokens))
  );
}

/** Returns the lines of the kit list that the clause of `source` introduces. */
export function findKitList(
  { clause }: Source,
  lines: Line[],
  lineIndex: number,
): Line[] {
  const { tags, tokens, line } = clause;
  const last = tokens[tokens.length - 1]!;
  const isIntroduction =
    last === line.tokens[line.tokens.length - 1] &&
    (tags.kitListLabel || tags.bringVerb || tags.need || tags.wearVerb) &&
    (last.key === ':' ||
      (isTitleLike(line) && (tags.kitListLabel || !tags.noun)));
  if (!isIntroduction) {
    return [];
  }
  const following = lines.slice(
    lineIndex + 1,
    lineIndex + 1 + MAX_LIST_ENTRY_COUNT,
  );
  // One sentence of advice may stand between the label and the list.
  const startIndex = following[0] && !isListEntry(following[0]) ? 1 : 0;
  const entryType = following[startIndex]?.type;
  const endIndex = following.findIndex(
    (entry, index) =>
      index >= startIndex &&
      (!isListEntry(entry) ||
        (entry.type === 'listItem') !== (entryType === 'listItem')),
  );
  const entries = following.slice(
    startIndex,
    endIndex < 0 ? undefined : endIndex,
  );
  return entries.length > 1 &&
    (!tags.need || entries.some(entry => entry.tokens.some(isKit)))
    ? entries
    : [];
}
