import type { Clause, Token } from '../../mentions/types';
import { nameEventInProse } from '../events/eventNames';
import { classifyTags } from '../events/eventTypes';
import { isEventWord, isNameWord } from '../events/eventWords';
import { listEarlierInLine } from '../neighbors';
import {
  getNounPhrase,
  getObjectPhrase,
  getPhraseIntroducer,
  renderPhrase,
} from '../phrases';
import type { Source } from '../types';

function isThemeNoun({ tags, isNegated }: Token): boolean {
  return (
    !isNegated &&
    Boolean(
      tags.outingNoun || tags.kitNoun || tags.clothingNoun || tags.workNoun,
    )
  );
}

/** Returns what a request is for in its own words: "the deposit for the ski trip". */
function findStatedPurpose(
  { tokens, line }: Clause,
  isPurposeWord: (token: Token) => boolean,
): string | null {
  const phrase = tokens
    .map(({ key }, index) =>
      key === 'for' || key === 'towards' ? getObjectPhrase(tokens, index) : [],
    )
    .find(object => object.some(isPurposeWord));
  return phrase ? renderPhrase(line, phrase) : null;
}

/** Returns the nearest event or thing that the paragraph of a request names. */
export function findTheme(source: Source): string | null {
  const stated = findStatedPurpose(
    source.clause,
    token =>
      (isEventWord(token) && token.key !== 'session') || isThemeNoun(token),
  );
  if (stated) {
    return stated;
  }
  for (const clause of [source.clause, ...listEarlierInLine(source)]) {
    const nounIndex = clause.tokens.findIndex(
      token =>
        isThemeNoun(token) &&
        getPhraseIntroducer(clause.tokens, [token]).key !== 'in',
    );
    const name =
      clause === source.clause && !classifyTags(clause.tags)
        ? undefined
        : nameEventInProse(clause)?.text;
    const theme =
      (name?.endsWith('session') ? null : name) ??
      (nounIndex >= 0
        ? renderPhrase(
            clause.line,
            getNounPhrase(clause.tokens, nounIndex).filter(
              ({ tags }) =>
                !tags.moneyNoun && !tags.instalmentNoun && !tags.formNoun,
            ),
          )
        : null);
    if (theme) {
      return theme;
    }
  }
  return findStatedPurpose(
    source.clause,
    token => isNameWord(token) && source.clause.tags.amount === true,
  );
}
