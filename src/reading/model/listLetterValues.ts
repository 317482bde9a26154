import type { IsoDate } from '../../types/dates';
import type { ReadingContext, TextRange } from '../../types/drafts';
import type { Money } from '../../types/items';
import type { LetterDocument } from '../document';
import { createChildMatcher } from '../drafts/children';
import { getSentenceText } from '../drafts/notes';
import { findMentions } from '../mentions/findMentions';
import { listStems } from '../mentions/stems';
import type { Line } from '../mentions/types';
import { inheritAudience } from '../subjects/audiences';
import { buildOutline } from '../subjects/outline/outline';
import { isCharge } from '../subjects/requests/charges';
import type { Subject } from '../subjects/types';
import { mapInSlices, type Task } from '../tasks';

/** A resolved value, and the range of its sentence that states it. */
export interface LocatedValue<Value> {
  value: Value;
  range: TextRange;
}

/** What one clause of a letter states. A sentence may have several clauses. */
export interface ClauseValues {
  sentence: string;
  stems: string[];
  /** Shared by the clauses of one topic or, under no topic, of one paragraph. */
  scope: Subject | Line;
  dates: LocatedValue<IsoDate>[];
  /** Excludes amounts that are not charges, such as money raised. */
  amounts: LocatedValue<Money>[];
  /** The children whom the clause, its heading or the letter addresses. */
  childIds: string[];
}

/** Lists every date, amount and audience of a letter, to check a model against. */
export function* listLetterValues(
  document: LetterDocument,
  context: ReadingContext,
): Task<ClauseValues[]> {
  const mentions = yield* findMentions(document, context);
  const outline = yield* buildOutline(mentions.clauses);
  const matchChildren = createChildMatcher(mentions, outline.audience);
  return yield* mapInSlices(outline.sources, source => {
    const { clause, section } = source;
    const sentence = getSentenceText(clause);
    const offset = clause.sentence.start;
    const locateValue = <Value>(value: Value, { start, end }: TextRange) => ({
      value,
      range: { start: start - offset, end: end - offset },
    });
    return {
      sentence,
      stems: listStems(sentence),
      scope: section.subject.topic ? section.subject : clause.line,
      dates: clause.dates.map(({ date, token }) => locateValue(date, token)),
      amounts: clause.tokens.flatMap((token, index) =>
        token.mention?.amount && isCharge(clause.tokens, index)
          ? locateValue(token.mention.amount, token)
          : [],
      ),
      childIds: matchChildren(inheritAudience(source)),
    };
  });
}
