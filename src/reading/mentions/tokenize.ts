import { LEXICON, type LexiconNode, type Tags } from '../vocabulary/lexicon';
import type { Token } from './types';

const LETTER = 'A-Za-zÀ-ÖØ-öø-ž';
// Repetition is bounded so that a failed alternative costs constant time.
const LINK = String.raw`(?:https?://|www\.|[\w-]{1,40}[.@](?:[\w-]{1,40}[.@]){0,4}(?:com|org|net|edu|gov|uk|ie|ca|au|nz|io|ly|gle)\b)(?:[^\s<>()]{0,500}[\w/])?`;
const DOTTED_ABBREVIATION = String.raw`[a-z](?:\.[a-z]\b){1,4}`;
const CONTRACTION = String.raw`['’](?:re|ll|ve|m)\b`;
const WORD = String.raw`[${LETTER}]+(?:(?!${CONTRACTION})['’](?:[a-z]+|(?<=s.)))?|${CONTRACTION}`;

const TOKEN_PATTERN = new RegExp(
  `(${LINK})|(${DOTTED_ABBREVIATION}|${WORD})|(\\d+)|\\S`,
  'gi',
);
const NOT_PLAIN_LETTER = /[^a-z]/;
const DASHES = '‐‑‒–—―−';

const NO_TAGS: Tags = {};
const NUMBER_TAGS: Tags = { number: true };
const LINK_TAGS: Tags = { link: true };
const PUNCTUATION_TAGS: Tags = { punctuation: true };

const VERB_BY_CONTRACTION: Record<string, string> = {
  re: 'are',
  ll: 'will',
  ve: 'have',
  m: 'am',
};

function toWordKey(lowerCaseWord: string): string {
  if (!NOT_PLAIN_LETTER.test(lowerCaseWord)) {
    return lowerCaseWord;
  }
  const key = lowerCaseWord.normalize('NFD').replace(/[\u0300-\u036f'’.]/g, '');
  return /^['’]/.test(lowerCaseWord) ? VERB_BY_CONTRACTION[key]! : key;
}

/** Splits `text` into links, words, runs of digits and single symbols. */
export function splitWords(text: string): Token[] {
  const tokens: Token[] = [];
  TOKEN_PATTERN.lastIndex = 0;
  let match: RegExpExecArray | null;
  while ((match = TOKEN_PATTERN.exec(text))) {
    let key = match[0];
    let tags = PUNCTUATION_TAGS;
    let value = 0;
    let isCapitalized = false;
    const start = match.index;
    const end = start + key.length;
    if (match[2]) {
      const lowerCase = key.toLowerCase();
      isCapitalized = lowerCase !== key && lowerCase[1] === key[1];
      key = toWordKey(lowerCase);
      tags = NO_TAGS;
    } else if (match[3]) {
      value = Number(key);
      tags = NUMBER_TAGS;
    } else if (match[1]) {
      key = key.toLowerCase();
      tags = LINK_TAGS;
    } else if (DASHES.includes(key)) {
      key = '-';
    }
    tokens.push({
      start,
      end,
      key,
      tags,
      value,
      isCapitalized,
      isNegated: false,
      mention: null,
    });
  }
  return tokens;
}

/**
 * Splits `text` into tokens. The longest vocabulary phrase at each position
 * becomes one tagged token; a hyphen, or the last stop of "P.E.", counts as a space.
 */
export function tokenize(text: string): Token[] {
  const words = splitWords(text);
  const tokens: Token[] = [];
  for (let index = 0; index < words.length; index++) {
    const token = words[index]!;
    let node: LexiconNode | undefined = LEXICON.get(token.key);
    let cursor = index;
    while (node) {
      if (node.tags) {
        token.key = node.key;
        token.tags = node.tags;
        token.value = node.value;
        token.end = words[cursor]!.end;
        index = cursor;
      }
      let next = words[++cursor];
      const { end } = words[cursor - 1]!;
      const isJoiner =
        next?.key === '-' ||
        (next?.key === '.' && text.charAt(end - 2) === '.');
      if (isJoiner && next!.start === end) {
        next = words[++cursor];
      }
      node = next && node.children?.get(next.key);
    }
    tokens.push(token);
  }
  return tokens;
}
