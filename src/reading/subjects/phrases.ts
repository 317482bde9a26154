import { isYear } from '../mentions/parsers/parseNumericDate';
import {
  BOUNDARY,
  getToken,
  isAttached,
  isContentWord,
  isHyphen,
} from '../mentions/tokens';
import type { Line, Token } from '../mentions/types';

const MAX_MODIFIER_COUNT = 4;
const MAX_ACRONYM_LENGTH = 4;
const LOWER_CASE_LETTER = /[a-z]/;
const LEADING_ACRONYM = /^(?:p\.?[ade]\.?|inset|mlk)(?= )/i;

const SEGMENT_PUNCTUATION = new Set([...'·|•:-,;().!?[]']);

function toTitleCase(text: string): string {
  return text
    .toLowerCase()
    .replace(/(^|\s)(?!of |the |and |in |or |to )\S/g, initial =>
      initial.toUpperCase(),
    );
}

/** Tests for a common lower-case letter first, which is cheaper than converting. */
function isUpperCase(text: string): boolean {
  return !LOWER_CASE_LETTER.test(text) && text === text.toUpperCase();
}

function renderToken(
  { text, type }: Line,
  token: Token,
  isUpperCasePhrase: boolean,
): string {
  const { tags, key } = token;
  const word = text.slice(token.start, token.end);
  if (tags.acronym) {
    return key.toUpperCase();
  }
  const isEmphasis =
    isUpperCase(word) &&
    !tags.mention &&
    (isUpperCasePhrase ||
      tags.functionWord ||
      tags.numberName ||
      word.length > MAX_ACRONYM_LENGTH);
  const lowered =
    type === 'heading' && !tags.functionWord
      ? toTitleCase
      : (upper: string) => upper.toLowerCase();
  const rendered = isEmphasis ? lowered(word) : word;
  return key.includes(' ')
    ? rendered.replace(LEADING_ACRONYM, acronym =>
        acronym.replaceAll('.', '').toUpperCase(),
      )
    : rendered;
}

/** Returns the letter's words for `tokens`, without capitals used for emphasis. */
export function renderPhrase(line: Line, tokens: Token[]): string {
  const source = line.text.slice(
    tokens[0]?.start ?? 0,
    tokens[tokens.length - 1]?.end ?? 0,
  );
  const isUpperCasePhrase =
    isUpperCase(source) && (tokens.length > 1 || tokens[0]?.tags.noun === true);
  let phrase = '';
  tokens.forEach((token, index) => {
    const previous = getToken(tokens, index - 1);
    if (!(token.key === '.' && previous.tags.acronym)) {
      phrase +=
        (index > 0 && previous.end < token.start ? ' ' : '') +
        renderToken(line, token, isUpperCasePhrase);
    }
  });
  return phrase;
}

/** Whether the token at `index` continues the noun phrase next to it. */
function continuesPhrase(tokens: Token[], index: number): boolean {
  const token = getToken(tokens, index);
  if (isContentWord(token) || token.mention) {
    return !token.mention;
  }
  // A capital inside a sentence makes a word part of a name: "Home School Agreement".
  const { adverb, generalVerb, praise, people } = token.tags;
  const isInName =
    token.isCapitalized &&
    (adverb || generalVerb || praise || people) &&
    index > 0 &&
    getToken(tokens, index + 1).isCapitalized;
  const isSuffix =
    (token.key === 'st' || token.key === '&') && isAttached(tokens, index);
  const isSaint =
    token.key === 'st' && isContentWord(getToken(tokens, index + 1));
  return Boolean(
    isInName ||
      isSaint ||
      isSuffix ||
      isHyphen(tokens, index) ||
      isHyphen(tokens, index - 1) ||
      isHyphen(tokens, index + 1),
  );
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
function findPhraseEnd(tokens: Token[], index: number): number {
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

/** Returns the word before `phrase` and its determiners: "in" for "in a named bag". */
export function getPhraseIntroducer(tokens: Token[], phrase: Token[]): Token {
  let index = tokens.indexOf(phrase[0]!) - 1;
  while (
    getToken(tokens, index).tags.determiner ||
    getToken(tokens, index).tags.praise
  ) {
    index--;
  }
  return getToken(tokens, index);
}

/** Returns the noun at `index` with its modifiers and any nouns that follow it. */
export function getNounPhrase(tokens: Token[], index: number): Token[] {
  let endIndex = findPhraseEnd(tokens, index + 1);
  while (endIndex > index + 1 && !tokens[endIndex - 1]!.tags.noun) {
    endIndex--;
  }
  return tokens.slice(findPhraseStart(tokens, index), endIndex);
}

/** Extends "dietary forms" to "medical and dietary forms". */
export function addPairedModifier(tokens: Token[], phrase: Token[]): Token[] {
  const index = tokens.indexOf(phrase[0]!);
  const isPaired =
    phrase.length > 1 &&
    getToken(tokens, index - 1).key === 'and' &&
    /(?:al|ary)$/.test(getToken(tokens, index - 2).key) &&
    !tokens[index - 2]!.tags.noun;
  return isPaired ? [...tokens.slice(index - 2, index), ...phrase] : phrase;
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
        token.tags.endOf ||
        isHyphen(tokens, index + 1)),
  );
  const canEnd = (index: number) =>
    ![0, 2].some(
      distance =>
        isYear(getToken(tokens, index - distance)) &&
        tokens[index]!.tags.number,
    ) &&
    tokens[index]!.key !== '-' &&
    (continuesPhrase(tokens, index) || tokens[index]!.tags.finish);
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
    ({ tags, key }, index) =>
      (tags.functionWord &&
        (tags.auxiliary ||
          (tags.nonPast && !tags.diaryHeading) ||
          tags.pronoun ||
          tags.need ||
          tags.provision ||
          (tags.obligation && !tags.detailLabel) ||
          (tags.generalVerb &&
            !key.endsWith('ing') &&
            getToken(tokens, index - 1).tags.people))) ||
      key === 'join us',
  );
}
