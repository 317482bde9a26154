import { getToken, hasTag } from '../../mentions/tokens';
import type { Clause, Line } from '../../mentions/types';

const BLANK = /_{3}|\.{5}|…{2}|[☐□❑]|\by(?:es)? ?\/ ?no?\b/i;
const CUT_LINE = /✂|(?:- ?){12}/;
const QUOTE_HEADER = /^on .{0,200}wrote:$/i;

/** Whether `line` is a reply slip's blank, tick box or first-person wording. */
function isSlipLine({ text, tokens }: Line): boolean {
  return (
    (BLANK.test(text) && !hasTag(tokens, 'time')) ||
    CUT_LINE.test(text) ||
    getToken(tokens, 0).tags.slipWording === true
  );
}

/**
 * Removes reply-slip fields, footers, and the earlier messages that a reply
 * with dates of its own quotes.
 */
export function removeBoilerplate(clauses: Clause[]): Clause[] {
  const kept: Clause[] = [];
  let line: Line | null = null;
  let isSlip = false;
  let hasDate = false;
  for (const clause of clauses) {
    if (clause.line !== line) {
      line = clause.line;
      const isQuoteHeader = QUOTE_HEADER.test(line.text);
      if (isQuoteHeader && hasDate) {
        break;
      }
      isSlip = isQuoteHeader || isSlipLine(line);
    }
    const isReturnInstruction =
      clause.tags.deliverVerb && clause.dates.length > 0;
    if (!clause.tags.boilerplate && (!isSlip || isReturnInstruction)) {
      kept.push(clause);
      hasDate ||= clause.dates.length > 0;
    }
  }
  return kept;
}
