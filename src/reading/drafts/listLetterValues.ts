import type { IsoDate } from '../../types/dates';
import type { ReadingContext, TextRange } from '../../types/drafts';
import type { Money } from '../../types/items';
import type { LetterDocument } from '../document';
import { findMentions } from '../mentions/findMentions';
import { inheritAudience } from '../subjects/audiences';
import { buildOutline } from '../subjects/outline/outline';
import { createChildMatcher } from './children';
import { getSentenceText } from './notes';

/** A resolved value, and the range of its sentence that states it. */
export interface LocatedValue<Value> {
  value: Value;
  range: TextRange;
}

/** What one clause of a letter states. A sentence may have several clauses. */
export interface ClauseValues {
  sentence: string;
  dates: LocatedValue<IsoDate>[];
  amounts: LocatedValue<Money>[];
  /** The children whom the clause, its heading or the letter addresses. */
  childIds: string[];
}

/** Lists every date, amount and audience of a letter, to check a model against. */
export function listLetterValues(
  document: LetterDocument,
  context: ReadingContext,
): ClauseValues[] {
  const mentions = findMentions(document, context);
  const outline = buildOutline(mentions.clauses);
  const matchChildren = createChildMatcher(mentions, outline.audience);
  return outline.sources.map(source => {
    const { clause } = source;
    const offset = clause.sentence.start;
    const locate = <Value>(value: Value, { start, end }: TextRange) => ({
      value,
      range: { start: start - offset, end: end - offset },
    });
    return {
      sentence: getSentenceText(clause),
      dates: clause.dates.map(({ date, token }) => locate(date, token)),
      amounts: clause.tokens.flatMap(token =>
        token.mention?.amount ? locate(token.mention.amount, token) : [],
      ),
      childIds: matchChildren(inheritAudience(source)),
    };
  });
}
