import type { Weekday } from '../../../types/dates';
import {
  getToken,
  isAttached,
  isOrdinalSuffix,
  isRangeConnector,
  skipKey,
} from '../tokens';
import type { DateParts, Match, Token } from '../types';
import { parseLevels } from './parseLevels';
import { isYear, parseNumericDate } from './parseNumericDate';
import { parseTime } from './parseTime';

const WEEKDAY_MODIFIERS = new Set(['this', 'next', 'last', 'coming', 'the']);

/** Skips the token at `index` if it is one of the characters of `keys`. */
export function skipPunctuation(
  tokens: Token[],
  index: number,
  keys: string,
): number {
  const { key, tags } = getToken(tokens, index);
  return key && tags.punctuation && keys.includes(key) ? index + 1 : index;
}

/** Parses a day of the month with its optional ordinal suffix. */
function parseDay(tokens: Token[], index: number): Match<number> | null {
  const { tags, key, value } = getToken(tokens, index);
  if (!tags.number) {
    return null;
  }
  const next = getToken(tokens, index + 1);
  // The keys 5 and 6 adjoin T, so "th" is often mistyped as "5h" or "6h".
  if (next.key === 'h' && /^\d\d?[56]$/.test(key)) {
    return { value: Math.floor(value / 10), endIndex: index + 2 };
  }
  if (key.length > 2 || value < 1 || value > 31) {
    return null;
  }
  if (isOrdinalSuffix(tokens, index + 1)) {
    return { value, endIndex: index + 2 };
  }
  const isOtherNumber =
    (!isRangeConnector(next) && parseTime(tokens, index)) ||
    ('.:'.includes(next.key) &&
      isAttached(tokens, index + 2) &&
      getToken(tokens, index + 2).tags.number);
  return isOtherNumber ? null : { value, endIndex: index + 1 };
}

function appendYear(
  tokens: Token[],
  match: Match<DateParts>,
): Match<DateParts> {
  const yearIndex = skipPunctuation(tokens, match.endIndex, ',•-');
  const year = getToken(tokens, yearIndex);
  const { day, month } = match.value;
  return isYear(year)
    ? { value: { day, month, year: year.value }, endIndex: yearIndex + 1 }
    : match;
}

/** Parses "7 June 2027", "June 7th", "7/6" or a lone day number. */
function parseDayAndMonth(
  tokens: Token[],
  index: number,
): Match<DateParts> | null {
  const first = getToken(tokens, index);
  if (first.tags.month) {
    const dayIndex = skipKey(
      tokens,
      skipPunctuation(tokens, index + 1, '.•'),
      'the',
    );
    const day = parseDay(tokens, dayIndex);
    return (
      day &&
      appendYear(tokens, {
        value: { day: day.value, month: first.value },
        endIndex: day.endIndex,
      })
    );
  }
  const numeric = first.tags.number ? parseNumericDate(tokens, index) : null;
  const day = numeric ? null : parseDay(tokens, index);
  if (!day) {
    return numeric;
  }
  // Text recognition reads a raised ordinal suffix as a quotation mark.
  const suffixEnd = isAttached(tokens, day.endIndex)
    ? skipPunctuation(tokens, day.endIndex, '-"”\'’™°*')
    : day.endIndex;
  const monthIndex = skipKey(tokens, suffixEnd, 'of');
  const month = getToken(tokens, monthIndex);
  return month.tags.month
    ? appendYear(tokens, {
        value: { day: day.value, month: month.value },
        endIndex: monthIndex + 1,
      })
    : { value: { day: day.value }, endIndex: day.endIndex };
}

/** Parses one date, with or without its weekday. */
export function parseDateParts(
  tokens: Token[],
  index: number,
): Match<DateParts> | null {
  const first = getToken(tokens, index);
  if (!first.tags.weekday) {
    return parseDayAndMonth(tokens, skipKey(tokens, index, 'the'));
  }
  const weekday = first.value as Weekday;
  const nameEnd = first.key.endsWith('day')
    ? index + 1
    : skipKey(tokens, index + 1, '.');
  const restIndex = skipKey(
    tokens,
    skipPunctuation(tokens, nameEnd, ',(-·:'),
    'the',
  );
  const rest = parseDayAndMonth(tokens, restIndex);
  const isRestADate =
    rest &&
    (rest.value.month ||
      isOrdinalSuffix(tokens, restIndex + 1) ||
      (restIndex === nameEnd && !parseTime(tokens, restIndex))) &&
    (rest.value.month || !parseLevels(tokens, restIndex));
  if (!isRestADate) {
    const { key } = getToken(tokens, index - 1);
    const modifier = WEEKDAY_MODIFIERS.has(key) ? key : undefined;
    return { value: { weekday, modifier }, endIndex: index + 1 };
  }
  const isBracketed = getToken(tokens, nameEnd).key === '(';
  rest.value.weekday = weekday;
  return {
    value: rest.value,
    endIndex: isBracketed ? skipKey(tokens, rest.endIndex, ')') : rest.endIndex,
  };
}
