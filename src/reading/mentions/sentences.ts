import { BOUNDARY, collectTags, getToken, isAttached } from './tokens';
import type { Line, Sentence } from './types';

/** Bounds the work that rules do for each sentence of unpunctuated text. */
const MAX_SENTENCE_TOKEN_COUNT = 150;
const CLOSING_MARKS = new Set(')]’”"\'');

/** Whether the full stop at `index` ends a sentence, and not an abbreviation. */
function isFinalStop({ tokens, text }: Line, index: number): boolean {
  const previous = getToken(tokens, index - 1);
  const next = getToken(tokens, index + 1);
  const isInitial =
    /^[a-z]$/.test(previous.key) && !isAttached(tokens, index - 1);
  if (
    previous.tags.abbreviation ||
    isInitial ||
    (previous.key === 'no' && next.tags.number)
  ) {
    return false;
  }
  const isDottedAbbreviation = text.charAt(previous.end - 2) === '.';
  const continuesSentence =
    next.tags.punctuation ||
    next.tags.date ||
    (!next.isCapitalized &&
      (next.tags.preposition ||
        next.tags.conjunction ||
        next.tags.auxiliary)) ||
    (next.tags.noun && !previous.mention);
  return !(isDottedAbbreviation && continuesSentence);
}

function endsSentence(line: Line, index: number): boolean {
  const { key } = line.tokens[index]!;
  if (key !== '.' && key !== '!' && key !== '?') {
    return false;
  }
  const next = getToken(line.tokens, index + 1);
  // Closing quotes, brackets and further stops belong to the same sentence.
  const isEnclosed =
    next !== BOUNDARY &&
    next.tags.punctuation &&
    /[.!?,·’”"')]/.test(next.key) &&
    (isAttached(line.tokens, index + 1) || next.key === '·');
  return key === '.'
    ? isFinalStop(line, index) && !(isEnclosed && '.,·'.includes(next.key))
    : !isEnclosed;
}

/** Whether the token at `index` closes a quote or bracket after a full stop. */
function isClosingMark({ tokens }: Line, index: number): boolean {
  return (
    CLOSING_MARKS.has(getToken(tokens, index).key) && isAttached(tokens, index)
  );
}

export function splitSentences(line: Line): Sentence[] {
  const sentences: Sentence[] = [];
  const lastIndex = line.tokens.length - 1;
  let startIndex = 0;
  for (let index = 0; index <= lastIndex; index++) {
    const token = line.tokens[index]!;
    if (
      index === lastIndex ||
      index - startIndex >= MAX_SENTENCE_TOKEN_COUNT ||
      (token.tags.punctuation && endsSentence(line, index))
    ) {
      if (isClosingMark(line, index + 1)) {
        index++;
      }
      const tokens = line.tokens.slice(startIndex, index + 1);
      sentences.push({
        start: tokens[0]!.start,
        end: token.end,
        tokens,
        tags: collectTags(tokens),
      });
      startIndex = index + 1;
    }
  }
  return sentences;
}
