import {
  getTokenTags,
  NO_TAGS,
  type Tag,
  type Tags,
  type TokenTags,
} from '../vocabulary/tags';
import type { Line, Token } from './types';

/** Separates the cells of a table row in a line's text. */
export const CELL_SEPARATOR = '·';

const SEPARATORS = new Set([CELL_SEPARATOR, '|', '•', ':', '-']);
const RANGE_CONNECTORS = new Set([
  '-',
  'to',
  'until',
  'till',
  'through',
  'thru',
]);
const LIST_CONNECTORS = new Set([',', 'and', '&', '+', 'or', '/']);
const ORDINAL_SUFFIX = /^(?:st|nd|rd|th){1,2}$/;

/** Every token is created here, so that engines give all tokens one shape. */
export function createToken(
  start: number,
  end: number,
  key: string,
  tags: TokenTags,
): Token {
  return {
    start,
    end,
    key,
    tags,
    value: 0,
    isCapitalized: false,
    isNegated: false,
    mention: null,
  };
}

/** Stands for the position before the first token or after the last. */
export const BOUNDARY = createToken(-1, -1, '', getTokenTags('punctuation'));

/** Returns a copy of `line` with `tokens`. A spread would give it another shape. */
export function replaceTokens(
  { index, type, text }: Line,
  tokens: Token[],
): Line {
  return { index, type, text, tokens };
}

/** Returns `BOUNDARY` if `index` is out of range. */
export function getToken(tokens: Token[], index: number): Token {
  return index >= 0 && index < tokens.length ? tokens[index]! : BOUNDARY;
}

/** Returns the index after the token at `index` if it has `key`, else `index`. */
export function skipKey(tokens: Token[], index: number, key: string): number {
  return tokens[index]?.key === key ? index + 1 : index;
}

/** Whether no space precedes the token at `index`. */
export function isAttached(tokens: Token[], index: number): boolean {
  return index > 0 && tokens[index]?.start === getToken(tokens, index - 1).end;
}

export function isOrdinalSuffix(tokens: Token[], index: number): boolean {
  return ORDINAL_SUFFIX.test(getToken(tokens, index).key);
}

/** Whether `token` ends a label or a table cell, or is outside the line. */
export function isSeparator(token: Token): boolean {
  return token === BOUNDARY || SEPARATORS.has(token.key);
}

/** Whether the token at `index` is the hyphen of a compound word. */
export function isHyphen(tokens: Token[], index: number): boolean {
  return (
    tokens[index]?.key === '-' &&
    isAttached(tokens, index) &&
    isAttached(tokens, index + 1)
  );
}

export function isRangeConnector(token: Token): boolean {
  return RANGE_CONNECTORS.has(token.key);
}

export function isListConnector(token: Token): boolean {
  return LIST_CONNECTORS.has(token.key);
}

/** Whether `token` can be part of a noun phrase. */
export function isContentWord({ tags }: Token): boolean {
  return (
    tags.noun ??
    !(
      tags.functionWord ||
      tags.punctuation ||
      tags.mention ||
      tags.link ||
      tags.idiom
    )
  );
}

/** Returns the index of the first token with `tag` that is not negated, or -1. */
export function findTagIndex(tokens: Token[], tag: Tag): number {
  for (let index = 0; index < tokens.length; index++) {
    if (tokens[index]!.tags[tag] && !tokens[index]!.isNegated) {
      return index;
    }
  }
  return -1;
}

export function hasTag(tokens: Token[], tag: Tag): boolean {
  return findTagIndex(tokens, tag) >= 0;
}

/** Whether any of `tokens` has one of `keys`, negated or not. */
export function hasKey(tokens: Token[], ...keys: string[]): boolean {
  return tokens.some(token => keys.includes(token.key));
}

/** Returns the union of the tags of the tokens that are not negated. */
export function collectTags(tokens: Token[]): Tags {
  // Holds only the tags that are present: Hermes copies a full set key by key.
  const tags: Tags = Object.create(null);
  for (let index = 0; index < tokens.length; index++) {
    const token = tokens[index]!;
    const { list } = token.isNegated ? NO_TAGS : token.tags;
    for (let cursor = 0; cursor < list.length; cursor++) {
      tags[list[cursor]!] = true;
    }
  }
  return tags;
}
