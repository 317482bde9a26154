import { CELL_SEPARATOR, collectTags, getToken, isHyphen } from './tokens';
import type { Clause, DateMention, Line, Token } from './types';

/** Ranks the token at `index` as the start of the clause of a second date. */
function rankSplit(tokens: Token[], index: number): number {
  const { key, tags } = tokens[index]!;
  const previous = getToken(tokens, index - 1);
  const next = getToken(tokens, index + 1);
  if (tags.clauseBreak) {
    return 8;
  }
  if (
    key === 'please' ||
    ((tags.conjunction || tags.subordinator || key === 'with') &&
      previous.key === ',')
  ) {
    return 7;
  }
  if (key === CELL_SEPARATOR || key === '|') {
    return next.tags.functionWord ? 6 : 3;
  }
  if (key === 'and') {
    return previous.tags.audience && next.tags.audience ? 0 : 5;
  }
  if (key === ',' || key === '(' || (key === '-' && !isHyphen(tokens, index))) {
    return next.tags.time ? 1 : 4;
  }
  return tags.subordinator || tags.moved ? 2 : 0;
}

/** Whether only connectors and times lie between two dates: "4 May and 6 May". */
function isDateList(between: Token[]): boolean {
  return between.every(
    ({ key, tags }) =>
      tags.conjunction ||
      tags.time ||
      [',', '/', 'on', 'the', 'at', 'again'].includes(key),
  );
}

function findSplitIndex(
  tokens: Token[],
  startIndex: number,
  endIndex: number,
): number {
  let bestIndex = startIndex;
  let bestRank = 0;
  for (let index = startIndex; index < endIndex; index++) {
    const rank = rankSplit(tokens, index);
    if (rank > bestRank) {
      bestIndex = index;
      bestRank = rank;
    }
  }
  return bestIndex;
}

/** Splits a sentence at each clause break, and between dates that are not a list. */
export function splitClauses(
  line: Line,
  tokens: Token[],
  dates: DateMention[],
): Clause[] {
  const sentence = {
    start: tokens[0]!.start,
    end: tokens[tokens.length - 1]!.end,
    tokens,
  };
  const clauses: Clause[] = [];
  let startIndex = 0;
  let dateIndex = -1;
  let dateCount = 0;
  let clauseDates: DateMention[] = [];
  const endClause = (endIndex: number) => {
    if (endIndex > startIndex) {
      const clauseTokens = tokens.slice(startIndex, endIndex);
      clauses.push({
        line,
        sentence,
        tokens: clauseTokens,
        tags: collectTags(clauseTokens),
        dates: clauseDates,
      });
    }
    startIndex = endIndex;
    clauseDates = [];
  };
  for (let index = 0; index < tokens.length; index++) {
    const token = tokens[index]!;
    if (token.tags.clauseBreak) {
      endClause(index);
    } else if (token.mention && token === dates[dateCount]?.token) {
      if (
        clauseDates.length > 0 &&
        !isDateList(tokens.slice(dateIndex + 1, index))
      ) {
        // In "Mon - art, Tue - PE", each date starts its own entry.
        const isAgenda = [dateIndex, index].every(
          cursor =>
            getToken(tokens, cursor - 1).tags.punctuation &&
            [':', '-'].includes(getToken(tokens, cursor + 1).key),
        );
        endClause(
          isAgenda ? index : findSplitIndex(tokens, dateIndex + 1, index),
        );
      }
      clauseDates.push(dates[dateCount++]!);
      dateIndex = index;
    }
  }
  endClause(tokens.length);
  return clauses;
}
