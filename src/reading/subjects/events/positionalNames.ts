import { findTagIndex } from '../../mentions/tokens';
import type { Clause, Token } from '../../mentions/types';
import {
  getObjectPhrase,
  isProse,
  renderPhrase,
  splitSegments,
  trimPhrase,
} from '../phrases';
import type { EventName } from '../types';
import { isNameWord } from './eventWords';

/** Returns a capitalised object of two words or more: "will hold its Big Draw". */
function findProperObject(tokens: Token[]): Token[] | undefined {
  return tokens
    .map(({ tags }, index) =>
      tags.generalVerb || tags.possession ? getObjectPhrase(tokens, index) : [],
    )
    .find(
      phrase => phrase.length > 1 && phrase.every(token => token.isCapitalized),
    );
}

/**
 * Names an event that has no known noun by its place in the sentence:
 * "Book Bonanza is on 4 May", "you are invited to our Pop-up Gallery".
 */
export function nameEventByPosition({
  tokens,
  line,
  tags,
}: Clause): EventName | null {
  const hostIndex = tags.invitation ? findTagIndex(tokens, 'invitation') : -1;
  const objectIndex = tokens.findIndex(
    (token, index) =>
      hostIndex >= 0 &&
      index >= hostIndex &&
      !token.tags.mention &&
      getObjectPhrase(tokens, index).some(isNameWord) &&
      token.key !== 'in' &&
      token.key !== 'the',
  );
  const verbIndex = tokens.findIndex(
    token => token.tags.nonPast || token.tags.start,
  );
  const subject =
    splitSegments(tokens.slice(0, Math.max(0, verbIndex))).pop() ?? [];
  const isPerson = subject.some(
    token => token.tags.people || token.tags.honorific || token.tags.pronoun,
  );
  const phrase =
    objectIndex >= 0
      ? getObjectPhrase(tokens, objectIndex)
      : isPerson
      ? []
      : trimPhrase(subject);
  const name =
    phrase.some(isNameWord) && !isProse(phrase)
      ? phrase
      : findProperObject(tokens);
  return name ? { text: renderPhrase(line, name), form: 'phrase' } : null;
}
