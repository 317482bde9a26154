import { tokenize } from './tokenize';
import { isContentWord } from './tokens';
import type { Token } from './types';

const STEM_LENGTH = 5;
const UNINFORMATIVE_WORDS = new Set(
  'day days week school class the and of to in'.split(' '),
);

/** Returns the stems of the content words of `tokens`. */
export function listTokenStems(tokens: Token[]): string[] {
  const stems: string[] = [];
  for (const token of tokens) {
    for (const word of isContentWord(token) ? token.key.split(' ') : []) {
      if (word.length > 1 && !UNINFORMATIVE_WORDS.has(word)) {
        stems.push(
          word.replace(/(?:ies|s|y|m?ing)$/, '').slice(0, STEM_LENGTH),
        );
      }
    }
  }
  return stems;
}

export function listStems(text: string): string[] {
  return listTokenStems(tokenize(text));
}

export function intersects<Value>(first: Value[], second: Value[]): boolean {
  return first.some(value => second.includes(value));
}
