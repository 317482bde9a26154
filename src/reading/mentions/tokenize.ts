import { LEXICON, type LexiconNode } from '../vocabulary/lexicon';
import { splitWords } from './splitWords';
import type { Token } from './types';

/** Whether the word at `index` is a hyphen, or the last stop of "P.E.". */
function isJoiner(text: string, words: Token[], index: number): boolean {
  const { key, start } = words[index]!;
  return (
    (key === '-' || (key === '.' && text[start - 2] === '.')) &&
    text[start - 1] !== ' '
  );
}

/**
 * Splits `text` into tokens. The longest vocabulary phrase at each position
 * becomes one tagged token; inside a phrase, a joiner counts as a space.
 */
export function tokenizeText(text: string): Token[] {
  const words = splitWords(text);
  const wordCount = words.length;
  const tokens: Token[] = [];
  for (let index = 0; index < wordCount; index++) {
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
      if (!node.children || ++cursor === wordCount) {
        break;
      }
      if (
        words[cursor]!.tags.punctuation &&
        cursor + 1 < wordCount &&
        isJoiner(text, words, cursor)
      ) {
        cursor++;
      }
      node = node.children.get(words[cursor]!.key);
    }
    tokens.push(token);
  }
  return tokens;
}
