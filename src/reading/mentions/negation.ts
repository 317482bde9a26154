import { getTokenTags } from '../vocabulary/tags';
import { getToken, isContentWord, isHyphen, isSeparator } from './tokens';
import type { Token } from './types';

const SCOPE_PUNCTUATION = new Set([',', '(', ')']);
const PROVISION_TAGS = getTokenTags('functionWord', 'provision');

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
      key === 'we' ||
      (key === 'and' && !getToken(tokens, index + 1).tags.noun),
  );
}

function precedesKit(tokens: Token[], index: number): boolean {
  const { kitNoun, clothingNoun } = getToken(tokens, index + 1).tags;
  return Boolean(kitNoun || clothingNoun);
}

/** Negates the subject of the waiver at `index`: "lunch and drinks are provided". */
function negateSubject(
  sentence: Token[],
  index: number,
  scopeStart: number,
): void {
  // "The form provided" and "the bag provided" are noun phrases, not waivers.
  if (
    sentence[index]!.key === 'provided' &&
    getToken(sentence, index - 2).key === 'the'
  ) {
    return;
  }
  let hasSubject = false;
  for (let cursor = index - 1; cursor >= scopeStart; cursor--) {
    const token = sentence[cursor]!;
    if (
      hasSubject &&
      (token.mention || token.tags.auxiliary || token.tags.need)
    ) {
      return;
    }
    hasSubject ||= isContentWord(token);
    token.isNegated = true;
  }
}

/**
 * Sets `isNegated` on the tokens that follow a negator ("no lunch is needed") or
 * precede a waiver ("lunch is provided"), up to the nearest phrase boundary.
 */
export function markNegation(sentence: Token[]): void {
  let scopeStart = 0;
  let isNegating = false;
  sentence.forEach((token, index) => {
    if (token.tags.supplyWord && precedesKit(sentence, index)) {
      token.tags = PROVISION_TAGS;
    }
    if (endsScope(sentence, index)) {
      scopeStart = index + 1;
      isNegating = false;
    } else if (token.tags.waiver) {
      negateSubject(sentence, index, scopeStart);
    } else {
      // "No swimming for Year 4" still addresses Year 4.
      token.isNegated =
        isNegating &&
        (!token.tags.audience ||
          getToken(sentence, index - 1).tags.negator === true);
      isNegating ||= Boolean(token.tags.negator || token.tags.provision);
    }
  });
}
