import { getToken, isHyphen, isSeparator } from './tokens';
import type { Token } from './types';

const SCOPE_PUNCTUATION = new Set([',', '(', ')']);

function endsScope(tokens: Token[], index: number): boolean {
  const token = tokens[index]!;
  const { tags, key } = token;
  if (tags.punctuation) {
    return (
      SCOPE_PUNCTUATION.has(key) ||
      (isSeparator(token) && !isHyphen(tokens, index))
    );
  }
  return Boolean(
    tags.clauseBreak ||
      tags.subordinator ||
      tags.condition ||
      key === 'please' ||
      key === 'just' ||
      (key === 'and' && !getToken(tokens, index + 1).tags.noun),
  );
}

/**
 * Sets `isNegated` on the tokens that follow a negator ("no lunch is needed") or
 * precede a waiver ("lunch is provided"), up to the nearest phrase boundary.
 */
export function markNegation(sentence: Token[]): void {
  let scopeStart = 0;
  let isNegating = false;
  sentence.forEach((token, index) => {
    if (endsScope(sentence, index)) {
      scopeStart = index + 1;
      isNegating = false;
    } else if (token.tags.waiver) {
      // "The form provided" is a noun phrase, not a waiver.
      const isAttributive =
        token.key === 'provided' && getToken(sentence, index - 1).tags.formNoun;
      for (; !isAttributive && scopeStart < index; scopeStart++) {
        sentence[scopeStart]!.isNegated = true;
      }
    } else {
      token.isNegated = isNegating;
      isNegating ||= Boolean(token.tags.negator || token.tags.provision);
    }
  });
}
