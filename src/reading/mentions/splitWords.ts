import { getTokenTags, NO_TAGS } from '../vocabulary/tags';
import { removeAccents } from './removeAccents';
import type { Token } from './types';

const LETTER = 'a-zß-öø-ž';
// Repetition is bounded so that a failed alternative costs constant time.
const LINK = String.raw`(?:https?://|www\.|[\w-]{1,40}[.@](?:[\w-]{1,40}[.@]){0,4}(?:com|org|net|edu|gov|uk|ie|ca|au|nz|io|ly|gle)\b)(?:[^\s<>()]{0,500}[\w/])?`;
/** Kept whole, so that "9x2k" is not read as year groups. */
const ACCESS_CODE = String.raw`(?=[a-z\d]{6})(?:[a-z]{1,6}\d{1,4}){2,6}[a-z]{1,6}\b`;
const DOTTED_ABBREVIATION = String.raw`[a-z](?:\.[a-z]\b){1,4}`;
const CONTRACTION = String.raw`['’](?:re|ll|ve|m)\b`;
const WORD = String.raw`[${LETTER}]{1,40}(?:(?!${CONTRACTION})['’](?:[a-z]{1,20}|(?<=s.)))?|${CONTRACTION}`;
/** Matches most words without trying the slower alternatives. */
const PLAIN_WORD = String.raw`[a-z]{1,20}(?=[ ,]|\.? |\.?$)`;

const WORD_PATTERN = new RegExp(
  `${PLAIN_WORD}|${LINK}|${ACCESS_CODE}|${DOTTED_ABBREVIATION}|${WORD}|\\d{1,20}|\\S`,
  'g',
);
const LINK_PATTERN = new RegExp(`^${LINK}`);
const LETTER_PATTERN = new RegExp(`[${LETTER}]`);
const PLAIN_WORD_PATTERN = /^[a-z]+$/;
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

/** Sets the key and tags of a token that is not a plain word. */
function classifyToken(token: Token): void {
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
}

/** Splits `text` into links, words, runs of digits and single symbols. */
export function splitWords(text: string): Token[] {
  // "İ" is the one letter whose lower case is longer, which would shift offsets.
  const lowerCaseText = text.replaceAll('İ', 'I').toLowerCase();
  let end = 0;
  return (lowerCaseText.match(WORD_PATTERN) ?? []).map(key => {
    const start = lowerCaseText.indexOf(key, end);
    end = start + key.length;
    const token: Token = {
      start,
      end,
      key,
      tags: NO_TAGS,
      value: 0,
      isCapitalized:
        text[start] !== key[0] &&
        (key.length === 1 || text[start + 1] === key[1]),
      isNegated: false,
      mention: null,
    };
    if (!PLAIN_WORD_PATTERN.test(key)) {
      classifyToken(token);
    }
    return token;
  });
}
