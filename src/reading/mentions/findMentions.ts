import type { ReadingContext } from '../../types/drafts';
import type { LetterDocument } from '../document';
import { mapInSlices, type Task } from '../tasks';
import { detectDateOrder, detectDollarCurrency } from './conventions';
import { extractSentDate } from './dates/sentDate';
import { removeSchoolLabel, toChildKeys } from './family';
import {
  isTitleLike,
  joinDateHeadings,
  parseMonthHeading,
  toLines,
} from './lines';
import { markMentions, type ParserOptions } from './markMentions';
import { collectAudienceNames } from './parsers/parseAudience';
import { createDateScope, readClauses } from './readClauses';
import { getToken, replaceTokens } from './tokens';
import type { LetterMentions, Line } from './types';

function markLines(lines: Line[], options: ParserOptions): Task<Line[]> {
  return mapInSlices(lines, line => {
    const tokens = markMentions(
      removeSchoolLabel(line, options.names.children),
      options,
    );
    if (parseMonthHeading(line)) {
      options.isUnderMonthHeading = true;
    } else if (
      line.type === 'paragraph' &&
      !isTitleLike(line) &&
      !getToken(tokens, 0).tags.date
    ) {
      options.isUnderMonthHeading = false;
    }
    return replaceTokens(line, tokens);
  });
}

/** Finds the dates, times, repeats, amounts and audiences of each clause. */
export function* findMentions(
  document: LetterDocument,
  context: ReadingContext,
): Task<LetterMentions> {
  const children = context.children.map(toChildKeys);
  const unmarked = yield* toLines(document.blocks);
  const fullText = [document.sender, ...unmarked.map(line => line.text)].join(
    '\n',
  );
  const marked = yield* markLines(unmarked, {
    names: collectAudienceNames(unmarked, children),
    dollarCurrency: detectDollarCurrency(fullText, context.locale),
    isUnderMonthHeading: false,
  });
  const dateOrder = detectDateOrder(marked, context.locale);
  const dated = extractSentDate(marked, dateOrder, context.today);
  const sentDate =
    context.sentDateOverride ?? document.sentDate ?? dated.sentDate;
  const baseDate = sentDate ?? context.today;
  const lines = joinDateHeadings(dated.lines);
  const clauses = yield* readClauses(
    lines,
    createDateScope(baseDate, dateOrder),
  );
  return { clauses, children, fullText, sentDate, baseDate, dateOrder };
}
