import { CELL_SEPARATOR, collectTags, getToken, isHyphen } from './tokens';
import type { Clause, DateMention, Line, Sentence, Token } from './types';

/** Ranks the token at `index` as the start of the clause of a second date. */
function rankSplit(tokens: Token[], index: number): number {
  const { key, tags } = tokens[index]!;
  const previous = getToken(tokens, index - 1);
  const next = getToken(tokens, index + 1);
  if (tags.clauseBreak) {
    return 8;
  }
  if (
    (key === 'please' && !next.tags.punctuation) ||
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

/** Returns where the clause of the date at `index` starts, after the date at `previousIndex`. */
function findSplitIndex(
  tokens: Token[],
  previousIndex: number,
  index: number,
): number {
  // In "Mon - art, Tue - PE", each date starts its own entry.
  const startsEntry = (cursor: number) =>
    getToken(tokens, cursor - 1).tags.punctuation &&
    [':', '-'].includes(getToken(tokens, cursor + 1).key);
  if (startsEntry(previousIndex) && startsEntry(index)) {
    return index;
  }
  let bestIndex = previousIndex + 1;
  for (let cursor = bestIndex; cursor < index; cursor++) {
    if (rankSplit(tokens, cursor) > rankSplit(tokens, bestIndex)) {
      bestIndex = cursor;
    }
  }
  return bestIndex;
}

/** Returns the index of the first token of each clause. */
function listClauseStarts(tokens: Token[], dates: DateMention[]): number[] {
  const startIndexes = [0];
  let dateIndex = -1;
  let dateCount = 0;
  tokens.forEach((token, index) => {
    if (token.tags.clauseBreak && index > 0) {
      startIndexes.push(index);
      dateIndex = -1;
    } else if (token === dates[dateCount]?.token) {
      if (dateIndex >= 0 && !isDateList(tokens.slice(dateIndex + 1, index))) {
        startIndexes.push(findSplitIndex(tokens, dateIndex, index));
      }
      dateIndex = index;
      dateCount++;
    }
  });
  return startIndexes;
}

/** Splits a sentence at each clause break, and between dates that are not a list. */
export function splitClauses(
  line: Line,
  sentence: Sentence,
  dates: DateMention[],
): Clause[] {
  if (
    dates.length <= 1 &&
    !sentence.tags.clauseBreak &&
    !sentence.tags.negation
  ) {
    return [
      { line, sentence, tokens: sentence.tokens, tags: sentence.tags, dates },
    ];
  }
  return listClauseStarts(sentence.tokens, dates).map(
    (startIndex, index, startIndexes) => {
      const tokens = sentence.tokens.slice(startIndex, startIndexes[index + 1]);
      return {
        line,
        sentence,
        tokens,
        tags: collectTags(tokens),
        dates: dates.filter(date => tokens.includes(date.token)),
      };
    },
  );
}
