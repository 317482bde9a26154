import {
  findTagIndex,
  getToken,
  hasTag,
  isContentWord,
} from '../../mentions/tokens';
import type { Token } from '../../mentions/types';
import {
  findPhraseStart,
  getObjectPhrase,
  getPhraseIntroducer,
} from '../phrases';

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
  const rest = getObjectPhrase(tokens, index - 1).slice(1);
  // A participle ends "hats knitted at home", but not "bags of unwanted clothes".
  const participleIndex = rest.findIndex(
    ({ key }, restIndex) =>
      key.endsWith('ed') && getToken(rest, restIndex - 1).key !== 'of',
  );
  return tokens.slice(
    isComplement ? findPhraseStart(tokens, startIndex - 2) : startIndex,
    index + 1 + (participleIndex < 0 ? rest.length : participleIndex),
  );
}

/** Whether `phrase` is asked for, and is not a container, a place or a purpose. */
function isObject(tokens: Token[], phrase: Token[], isFirst: boolean): boolean {
  const { key, tags } = getPhraseIntroducer(tokens, phrase);
  const isWorn =
    key === 'in' &&
    (isFirst ? phrase.some(isClothing) : hasTag(phrase, 'clothingNoun'));
  return (
    (isWorn || !NON_OBJECT_PREPOSITIONS.has(key)) &&
    !tags.beforehand &&
    !isOtherObject(phrase)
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
    // After the first object, a remark in brackets or a reason names no more kit.
    isAside =
      phrases.length > 0 &&
      (token.key === '(' || (isAside && token.key !== ')'));
    if (phrases.length > 0 && token.tags.subordinator && !isAside) {
      break;
    }
    if (
      !isAside &&
      (isKit(token) ||
        (includesStyles && token.tags.styleNoun && !token.isNegated))
    ) {
      const phrase = getKitPhrase(tokens, index);
      if (isObject(tokens, phrase, phrases.length === 0)) {
        phrases.push(phrase);
      }
      index = tokens.indexOf(phrase[0]!) + phrase.length - 1;
    }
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
  const index = tokens.indexOf(first);
  if (first.key === 'something' && getToken(tokens, index + 1).key === 'with') {
    const last = getObjectPhrase(tokens, index + 1).at(-1) ?? first;
    return tokens.slice(index, tokens.indexOf(last) + 1);
  }
  // In "a warm, dry coat", the first phrase is only an adjective.
  const isAdjective =
    !first.tags.noun &&
    !first.key.endsWith('s') &&
    (getToken(tokens, index + 1).tags.determiner ||
      (getToken(tokens, index + 1).key === ',' &&
        !getToken(tokens, index + 2).tags.determiner));
  return isAdjective ? [] : object;
}

/** Whether `amountToken` ends a list of kit: "goggles and £1 for the locker". */
export function isListedWithKit(
  tokens: Token[],
  amountToken: Token | undefined,
): boolean {
  const index = amountToken ? tokens.indexOf(amountToken) : -1;
  return (
    getToken(tokens, index - 1).tags.conjunction === true &&
    isKit(getToken(tokens, index - 2))
  );
}
