import { getToken } from '../tokens';
import type { Token } from '../types';

/** The number of tokens on each side of a date that can set its tense. */
const TENSE_WINDOW = 24;

/** Returns `null` if the token at `index` shows no tense. */
function isPastMarker(tokens: Token[], index: number): boolean | null {
  const { tags, key } = getToken(tokens, index);
  const previous = getToken(tokens, index - 1);
  if (
    tags.nonPast ||
    tags.obligation ||
    tags.permission ||
    tags.need ||
    tags.start ||
    tags.moved ||
    tags.cancelled
  ) {
    return false;
  }

  // A participle after "be" or a determiner has no tense of its own.
  if (
    previous.tags.determiner ||
    ['be', 'is', 'are', 'been'].includes(previous.key)
  ) {
    return null;
  }
  const isRegularPast =
    key.length > 4 &&
    key.endsWith('ed') &&
    index > 0 &&
    !tags.functionWord &&
    !tags.closed &&
    !tags.earlyFinish &&
    !tags.noun &&
    !tags.nonEvent &&
    !previous.tags.auxiliary &&
    !previous.tags.punctuation &&
    !previous.tags.preposition &&
    !getToken(tokens, index + 1).tags.noun;
  return tags.past || isRegularPast ? true : null;
}

/** Whether the verb nearest to the token at `index` is in the past tense. */
export function isInPastTense(sentence: Token[], index: number): boolean {
  const { key } = getToken(sentence, index - 1);
  if (key === 'by' || key === 'until') {
    return false;
  }
  for (const step of [-1, 1]) {
    for (let distance = 1; distance <= TENSE_WINDOW; distance++) {
      const cursor = index + step * distance;
      if (
        cursor < 0 ||
        cursor >= sentence.length ||
        sentence[cursor]!.tags.clauseBreak
      ) {
        break;
      }
      const isPast = isPastMarker(sentence, cursor);
      if (isPast !== null) {
        return isPast;
      }
    }
  }
  return false;
}
