import { isYear } from '../mentions/parsers/parseNumericDate';
import {
  BOUNDARY,
  getToken,
  isContentWord,
  isHyphen,
} from '../mentions/tokens';
import type { Line, Token } from '../mentions/types';

const MAX_MODIFIER_COUNT = 4;
const MAX_ACRONYM_LENGTH = 3;
const SEGMENT_PUNCTUATION = new Set([...'·|•:-,;().!?[]']);

function renderToken(text: string, token: Token, isShouted: boolean): string {
  const word = text.slice(token.start, token.end);
  if (token.tags.acronym) {
    return token.key.toUpperCase();
  }
  const isEmphasis =
    word === word.toUpperCase() &&
    !token.mention &&
    (isShouted ||
      token.tags.functionWord ||
      (token.tags.noun && word.length > MAX_ACRONYM_LENGTH) ||
      word.includes(' '));
  return (isEmphasis ? word.toLowerCase() : word).replace(
    /^(?:p\.?e\.?|inset|p[ad])(?= )/i,
    acronym => acronym.replaceAll('.', '').toUpperCase(),
  );
}

/** Returns the letter's words for `tokens`, without capitals used for emphasis. */
export function renderPhrase({ text }: Line, tokens: Token[]): string {
  const source = text.slice(
    tokens[0]?.start ?? 0,
    tokens[tokens.length - 1]?.end ?? 0,
  );
  const isShouted =
    source === source.toUpperCase() &&
    (tokens.length > 1 || source.length > MAX_ACRONYM_LENGTH + 1);
  return tokens
    .map((token, index) => {
      const space =
        index > 0 && tokens[index - 1]!.end < token.start ? ' ' : '';
      return space + renderToken(text, token, isShouted);
    })
    .join('');
}

/** Whether the token at `index` continues the noun phrase next to it. */
function continuesPhrase(tokens: Token[], index: number): boolean {
  const token = getToken(tokens, index);
  return isHyphen(tokens, index) ||
    isHyphen(tokens, index - 1) ||
    isHyphen(tokens, index + 1)
    ? !token.mention
    : isContentWord(token);
}

/** Returns the index of the first modifier of the noun at `index`. */
export function findPhraseStart(tokens: Token[], index: number): number {
  let startIndex = index;
  while (
    startIndex > 0 &&
    (index - startIndex < MAX_MODIFIER_COUNT ||
      isHyphen(tokens, startIndex) ||
      isHyphen(tokens, startIndex - 1)) &&
    continuesPhrase(tokens, startIndex - 1)
  ) {
    startIndex--;
  }
  return startIndex;
}

/** Returns the index after the run of content words that starts at `index`. */
export function findPhraseEnd(tokens: Token[], index: number): number {
  let endIndex = index;
  while (
    endIndex < tokens.length &&
    endIndex - index <= MAX_MODIFIER_COUNT + 2 &&
    continuesPhrase(tokens, endIndex)
  ) {
    endIndex++;
  }
  return endIndex;
}

/** Returns the noun at `index` with its modifiers and any nouns that follow it. */
export function getNounPhrase(tokens: Token[], index: number): Token[] {
  let endIndex = findPhraseEnd(tokens, index + 1);
  while (endIndex > index + 1 && !tokens[endIndex - 1]!.tags.noun) {
    endIndex--;
  }
  return tokens.slice(findPhraseStart(tokens, index), endIndex);
}

/** Returns the noun phrase after the verb or preposition at `index`. */
export function getObjectPhrase(tokens: Token[], index: number): Token[] {
  let startIndex = index + 1;
  for (; startIndex < tokens.length; startIndex++) {
    const { tags, key } = tokens[startIndex]!;
    if (
      !(
        tags.determiner ||
        tags.praise ||
        tags.adverb ||
        key === ':' ||
        /^[‘“"']$/.test(key)
      )
    ) {
      break;
    }
  }
  let endIndex = findPhraseEnd(tokens, startIndex);
  if (
    endIndex > startIndex &&
    getToken(tokens, endIndex).key === 'of' &&
    isContentWord(getToken(tokens, endIndex + 1))
  ) {
    endIndex = findPhraseEnd(tokens, endIndex + 1);
  }
  return tokens.slice(startIndex, endIndex);
}

/** Removes the function words, symbols and years at the ends of `tokens`. */
export function trimPhrase(tokens: Token[]): Token[] {
  const startIndex = tokens.findIndex(
    (token, index) =>
      !isYear(token) &&
      (isContentWord(token) ||
        token.tags.people ||
        token.tags.wearVerb ||
        isHyphen(tokens, index + 1)),
  );
  const canEnd = (index: number) =>
    !isYear(tokens[index]!) &&
    (continuesPhrase(tokens, index) ||
      tokens[index]!.tags.start ||
      tokens[index]!.tags.finish);
  let endIndex = tokens.length;
  while (endIndex > 0 && !canEnd(endIndex - 1)) {
    endIndex--;
  }
  return startIndex < 0 ? [] : tokens.slice(startIndex, endIndex);
}

/** Splits `tokens` at punctuation and mentions. Segments are not empty. */
export function splitSegments(tokens: Token[]): Token[][] {
  const segments: Token[][] = [];
  let startIndex = 0;
  for (let index = 0; index <= tokens.length; index++) {
    const token = getToken(tokens, index);
    const isAbbreviationStop = token.key === '.' && index < tokens.length - 1;
    const isBreak =
      token === BOUNDARY ||
      token.mention ||
      token.tags.link ||
      (SEGMENT_PUNCTUATION.has(token.key) &&
        !isHyphen(tokens, index) &&
        !isAbbreviationStop);
    if (isBreak) {
      if (index > startIndex) {
        segments.push(tokens.slice(startIndex, index));
      }
      startIndex = index + 1;
    }
  }
  return segments;
}

/** Whether `tokens` hold a finite verb or a subject, unlike a name or a label. */
export function isProse(tokens: Token[]): boolean {
  return tokens.some(
    ({ tags }) =>
      tags.auxiliary ||
      (tags.nonPast && !tags.diaryHeading) ||
      tags.pronoun ||
      tags.need ||
      (tags.obligation && !tags.detailLabel),
  );
}
