import type { Tag } from '../../vocabulary/tags';
import {
  getToken,
  isAttached,
  isContentWord,
  isListConnector,
  isSeparator,
} from '../tokens';
import type { DateParts, Match, Token } from '../types';

const DATE_INTRODUCERS = new Set(
  'on by before until till from to through is are for and , ('.split(' '),
);

/** The tags of the words that a date can follow directly: "early release 1/27". */
const DATED_TAGS: Tag[] = [
  'noun',
  'closed',
  'closureName',
  'earlyFinish',
  'termEnd',
  'termStart',
  'placeNoun',
  'finish',
  'nonEvent',
];

/** Returns up to four numbers joined by one repeated separator. */
function readNumbers(
  tokens: Token[],
  index: number,
  separator: string,
): Token[] {
  const numbers = [getToken(tokens, index)];
  for (
    let cursor = index + 1;
    numbers.length < 4 &&
    getToken(tokens, cursor).key === separator &&
    getToken(tokens, cursor + 1).tags.number &&
    isAttached(tokens, cursor) &&
    isAttached(tokens, cursor + 1);
    cursor += 2
  ) {
    numbers.push(getToken(tokens, cursor + 1));
  }
  return numbers;
}

/** Distinguishes the date "3/4" from the fraction by the words around it. */
function isInDatePosition(tokens: Token[], index: number): boolean {
  const previous = getToken(tokens, index - 1);
  const next = getToken(tokens, index + 3);
  const { weekday, deadline, weekPrefix, start } = previous.tags;
  if (isAttached(tokens, index + 3) && !next.tags.punctuation) {
    return false;
  }
  if (weekday || deadline || weekPrefix || start || previous.key === '.') {
    return true;
  }
  const numerator = getToken(tokens, index);
  const denominator = getToken(tokens, index + 2);
  const isFraction =
    ['2', '3', '4', '8'].includes(denominator.key) &&
    numerator.value < denominator.value &&
    (isContentWord(next) ||
      isListConnector(previous) ||
      (previous.key === '(' && next.key !== ')') ||
      ['of', 'a', 'an', '"'].includes(next.key));
  const isPadded = [numerator, denominator].some(({ key }) =>
    key.startsWith('0'),
  );
  return (
    isPadded ||
    (!isFraction &&
      (DATE_INTRODUCERS.has(previous.key) ||
        isSeparator(previous) ||
        DATED_TAGS.some(tag => previous.tags[tag])))
  );
}

/** Parses "14/03", "14.3.27" or "2027-03-14". */
export function parseNumericDate(
  tokens: Token[],
  index: number,
): Match<DateParts> | null {
  const separator = getToken(tokens, index + 1).key;
  if (separator !== '/' && separator !== '.' && separator !== '-') {
    return null;
  }
  const numbers = readNumbers(tokens, index, separator);
  const [first, second, third, fourth] = numbers;
  if (!first?.value || !second?.value || fourth) {
    return null;
  }
  const endIndex = index + numbers.length * 2 - 1;
  if (third && first.key.length === 4) {
    const value = { year: first.value, month: second.value, day: third.value };
    return isYear(first) && value.month <= 12 ? { value, endIndex } : null;
  }
  const isDate = third
    ? third.key.length === 2 || isYear(third)
    : separator === '/' && isInDatePosition(tokens, index);
  const isMonthFirst = second.value > 12;
  const [day, month] = isMonthFirst ? [second, first] : [first, second];
  if (!isDate || day.value > 31 || month.value > 12) {
    return null;
  }
  const provenOrder = isMonthFirst ? 'monthFirst' : 'dayFirst';
  return {
    value: {
      day: day.value,
      month: month.value,
      year: third && 2000 + (third.value % 100),
      numericOrder: day.value > 12 ? provenOrder : 'unknown',
    },
    endIndex,
  };
}

export function isYear(token: Token): boolean {
  return (
    token.tags.number === true && token.value >= 2000 && token.value < 2100
  );
}
