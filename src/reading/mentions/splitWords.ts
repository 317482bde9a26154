import { getTokenTags, NO_TAGS, type TokenTags } from '../vocabulary/tags';
import { removeAccents } from './removeAccents';
import { createToken } from './tokens';
import type { Token } from './types';

const LETTER = 'a-zß-öø-ž';
// Repetition is bounded so that a failed alternative costs constant time.
const LINK = String.raw`(?:https?://|www\.|[\w-]{1,40}[.@](?:[\w-]{1,40}[.@]){0,4}(?:com|org|net|edu|gov|uk|ie|ca|au|nz|io|ly|gle)\b)(?:[^\s<>()]{0,500}[\w/])?`;
/** Kept whole, so that "9x2k" is not read as year groups. */
const ACCESS_CODE = String.raw`(?=[a-z\d]{6})(?:[a-z]{1,6}\d{1,4}){2,6}[a-z]{1,6}\b`;
const DOTTED_ABBREVIATION = String.raw`[a-z](?:\.[a-z]\b){1,4}`;
const CONTRACTION = String.raw`['’](?:re|ll|ve|m)\b`;
const WORD = String.raw`[${LETTER}]{1,40}(?:(?!${CONTRACTION})['’](?:[a-z]{1,20}|(?<=s.)))?|${CONTRACTION}`;

// These two match most tokens without the slower alternatives of WORD_PATTERN.
const PLAIN_WORD_PATTERN = /[a-z]{1,20}(?=[ ,!?;)]|[.:]?(?: |$))/y;
const PUNCTUATION_PATTERN = /[,.:;!?()/£$·]/y;
const WORD_PATTERN = new RegExp(
  `${LINK}|${ACCESS_CODE}|${DOTTED_ABBREVIATION}|${WORD}|\\d{1,20}|\\S`,
  'y',
);
const LINK_PATTERN = new RegExp(`^${LINK}`);
const LETTER_PATTERN = new RegExp(`[${LETTER}]`);
const DASHES = '‐‑‒–—―−';

const NUMBER_TAGS = getTokenTags('number');
const LINK_TAGS = getTokenTags('link');
const PUNCTUATION_TAGS = getTokenTags('punctuation');
const VERB_BY_CONTRACTION: Record<string, string> = {
  re: 'are',
  ll: 'will',
  ve: 'have',
  m: 'am',
};

/** Sets the key and tags of a match of `WORD_PATTERN`. */
function classifyToken(token: Token): Token {
  const { key } = token;
  if (
    key[0]! >= '0' &&
    key[0]! <= '9' &&
    !key.includes('.') &&
    !key.includes('@')
  ) {
    token.tags = NUMBER_TAGS;
    token.value = Number(key);
  } else if (!LETTER_PATTERN.test(key)) {
    token.tags = PUNCTUATION_TAGS;
    token.key = DASHES.includes(key) ? '-' : key;
  } else if (LINK_PATTERN.test(key)) {
    token.tags = LINK_TAGS;
  } else {
    const letters = removeAccents(key).replace(/['’.]/g, '');
    token.key = /^['’]/.test(key) ? VERB_BY_CONTRACTION[letters]! : letters;
  }
  return token;
}

/** Returns the token that the sticky `pattern` matches at `start`. */
function matchToken(
  text: string,
  start: number,
  pattern: RegExp,
  tags: TokenTags,
): Token | null {
  pattern.lastIndex = start;
  if (!pattern.test(text)) {
    return null;
  }
  const end = pattern.lastIndex;
  return createToken(start, end, text.slice(start, end), tags);
}

/** Returns `null` if the character at `start` is white space. */
function readToken(lowerCaseText: string, start: number): Token | null {
  const plain =
    matchToken(lowerCaseText, start, PLAIN_WORD_PATTERN, NO_TAGS) ??
    matchToken(lowerCaseText, start, PUNCTUATION_PATTERN, PUNCTUATION_TAGS);
  if (plain) {
    return plain;
  }
  const token = matchToken(lowerCaseText, start, WORD_PATTERN, NO_TAGS);
  return token && classifyToken(token);
}

/** Splits `text` into links, words, runs of digits and single symbols. */
export function splitWords(text: string): Token[] {
  // "İ" is the one letter whose lower case is longer, which would shift offsets.
  const lowerCaseText = text.replaceAll('İ', 'I').toLowerCase();
  const words: Token[] = [];
  let start = 0;
  while (start < text.length) {
    const initial = text[start];
    const token = initial === ' ' ? null : readToken(lowerCaseText, start);
    if (!token) {
      start++;
      continue;
    }
    token.isCapitalized =
      initial !== lowerCaseText[start] &&
      (token.end === start + 1 || text[start + 1] === lowerCaseText[start + 1]);
    words.push(token);
    start = token.end;
  }
  return words;
}
