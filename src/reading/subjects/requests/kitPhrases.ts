import {
  findTagIndex,
  getToken,
  hasTag,
  isContentWord,
} from '../../mentions/tokens';
import type { Token } from '../../mentions/types';
import { takeWhile } from '../neighbours';
import { findPhraseStart, getObjectPhrase } from '../phrases';

/** A noun after one of these is a container, a place or a purpose. */
const NON_OBJECT_PREPOSITIONS = new Set(
  'in for at to on into from after before about during'.split(' '),
);

export function isKit({ tags, isNegated }: Token): boolean {
  return !isNegated && Boolean(tags.kitNoun || tags.clothingNoun);
}

export function isClothing({ tags }: Token): boolean {
  return Boolean(tags.clothingNoun || tags.styleNoun);
}

/** Whether the head of `phrase` is known not to be kit, as in "cake sale". */
function isOtherObject(phrase: Token[]): boolean {
  const head = getToken(phrase, phrase.length - 1);
  const { noun, paymentMethod, placeNoun, nonKitNoun, charge, workNoun } =
    head.tags;
  return (
    !isKit(head) &&
    !isClothing(head) &&
    !workNoun &&
    Boolean(noun || paymentMethod || placeNoun || nonKitNoun || charge)
  );
}

/** Returns the phrase around the kit noun at `index`: "a change of dry clothes". */
function getKitPhrase(tokens: Token[], index: number): Token[] {
  const startIndex = findPhraseStart(tokens, index);
  const isComplement =
    getToken(tokens, startIndex - 1).key === 'of' &&
    isContentWord(getToken(tokens, startIndex - 2));
  return tokens.slice(
    isComplement ? findPhraseStart(tokens, startIndex - 2) : startIndex,
    index +
      1 +
      takeWhile(
        getObjectPhrase(tokens, index - 1).slice(1),
        ({ key }) => !key.endsWith('ed'),
      ).length,
  );
}

/** Returns the noun phrases of `tokens` that name kit. */
export function listKitPhrases(
  tokens: Token[],
  includesStyles: boolean,
): Token[][] {
  const phrases: Token[][] = [];
  let isAside = false;
  for (let index = 0; index < tokens.length; index++) {
    const token = tokens[index]!;
    // A remark in brackets or a reason after the list names no more kit.
    isAside = token.key === '(' || (isAside && token.key !== ')');
    if (phrases.length > 0 && token.tags.subordinator && !isAside) {
      break;
    }
    if (
      (isAside && phrases.length > 0) ||
      (!isKit(token) &&
        !(includesStyles && token.tags.styleNoun && !token.isNegated))
    ) {
      continue;
    }
    const phrase = getKitPhrase(tokens, index);
    const startIndex = tokens.indexOf(phrase[0]!);
    let cursor = startIndex - 1;
    while (
      getToken(tokens, cursor).tags.determiner ||
      getToken(tokens, cursor).tags.praise
    ) {
      cursor--;
    }
    const preposition = getToken(tokens, cursor).key;
    const isWorn =
      preposition === 'in' &&
      (phrases.length === 0
        ? phrase.some(isClothing)
        : hasTag(phrase, 'clothingNoun'));
    if (
      (isWorn || !NON_OBJECT_PREPOSITIONS.has(preposition)) &&
      !isOtherObject(phrase)
    ) {
      phrases.push(phrase);
    }
    index = startIndex + phrase.length - 1;
  }
  return phrases;
}

/** Returns the object of "bring X" or "dress as X", known as kit or not. */
export function findDirectObject(tokens: Token[], verbIndex: number): Token[] {
  const isCostume =
    tokens[verbIndex]!.tags.wearVerb &&
    ['as', 'in', 'like'].includes(getToken(tokens, verbIndex + 1).key);
  const object = getObjectPhrase(tokens, isCostume ? verbIndex + 1 : verbIndex);
  const [first] = object;
  if (
    !first &&
    ['it', 'them'].includes(getToken(tokens, verbIndex + 1).key) &&
    getToken(tokens, verbIndex - 1).key === 'and'
  ) {
    // "Decorate an egg and bring it" asks for the first verb's object.
    const antecedent = getObjectPhrase(
      tokens,
      findTagIndex(tokens, 'determiner'),
    );
    return isOtherObject(antecedent) ? [] : antecedent;
  }
  if (
    !first ||
    first.isNegated ||
    object.every(({ tags }) => tags.number) ||
    isOtherObject(object)
  ) {
    return [];
  }
  // In "a warm, dry coat", the first phrase is only an adjective.
  const index = tokens.indexOf(first);
  const isAdjective =
    !first.tags.noun &&
    !first.key.endsWith('s') &&
    (getToken(tokens, index + 1).tags.determiner ||
      (getToken(tokens, index + 1).key === ',' &&
        !getToken(tokens, index + 2).tags.determiner));
  return isAdjective ? [] : object;
}
