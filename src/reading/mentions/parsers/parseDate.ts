import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import type { Weekday } from '../../../types/dates';
import {
  BOUNDARY,
  getToken,
  isAttached,
  isContentWord,
  isListConnector,
  isOrdinalSuffix,
  isRangeConnector,
  isSeparator,
  skipKey,
} from '../tokens';
import {
  RELATIVE_DATES,
  type DateExpression,
  type DateParts,
  type Match,
  type Token,
} from '../types';
import { isYear, parseNumericDate } from './parseNumericDate';
import { parseTime } from './parseTime';

const WEEKDAY_MODIFIERS = new Set(['this', 'next', 'last', 'coming', 'the']);
/** Abbreviations that are also ordinary words. */
const AMBIGUOUS_WEEKDAYS = new Set(['sat', 'sun', 'wed']);
const DAY_INTRODUCERS = new Set(['the', 'on', 'by', 'until', 'before', 'due']);
const MAX_LIST_LENGTH = 8;
const COMMON_YEAR = 2001;

function skipPunctuation(tokens: Token[], index: number, keys: string): number {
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
  return isYear(year)
    ? { value: { ...match.value, year: year.value }, endIndex: yearIndex + 1 }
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
        ...day,
        value: { month: first.value, day: day.value },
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
function parseParts(tokens: Token[], index: number): Match<DateParts> | null {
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
    (rest.value.month ||
      !getToken(tokens, rest.endIndex).key.startsWith('grade'));
  if (!isRestADate) {
    const { key } = getToken(tokens, index - 1);
    const modifier = WEEKDAY_MODIFIERS.has(key) ? key : undefined;
    return { value: { weekday, modifier }, endIndex: index + 1 };
  }
  const isBracketed = getToken(tokens, nameEnd).key === '(';
  return {
    value: { ...rest.value, weekday },
    endIndex: isBracketed ? skipKey(tokens, rest.endIndex, ')') : rest.endIndex,
  };
}

function parseRangeEnd(
  tokens: Token[],
  index: number,
  first: Match<DateParts>,
): Match<DateParts> | null {
  const connector = getToken(tokens, first.endIndex);
  const isPair = connector.key === 'and' || connector.key === '&';
  if (!isPair && !isRangeConnector(connector)) {
    return null;
  }
  const isMove = tokens
    .slice(Math.max(0, index - 4), index)
    .some(token => token.tags.moved);
  const last = parseParts(tokens, first.endIndex + 1);
  if (!last || (isMove && connector.key === 'to')) {
    return null;
  }
  const { day, month, weekday } = last.value;
  if (isPair) {
    return day && day - 1 === first.value.day ? last : null;
  }
  if (!day || !first.value.day) {
    return !day && !first.value.day ? last : null;
  }
  // In "May 4 - 5th grade picnic" and "4 May - 6pm", the dash is a separator.
  const isBareEnd = !month && !weekday;
  const isSeparated =
    !isAttached(tokens, first.endIndex) &&
    isContentWord(getToken(tokens, last.endIndex));
  return isBareEnd && (day <= first.value.day || isSeparated) ? null : last;
}

/** Returns the date that ends a list such as "4th, 11th and 18th May". */
function findListEnd(tokens: Token[], index: number): DateParts | null {
  let cursor = index;
  for (let count = 0; count < MAX_LIST_LENGTH; count++) {
    const next =
      isListConnector(getToken(tokens, cursor)) &&
      parseParts(tokens, skipKey(tokens, cursor + 1, 'and'));
    if (!next || next.value.month) {
      return next ? next.value : null;
    }
    cursor = next.endIndex;
  }
  return null;
}

/** Parses "end of September". */
function parseMonthEnd(
  tokens: Token[],
  index: number,
): Match<DateExpression> | null {
  const { tags, value: month } = getToken(tokens, index + 1);
  const isDeadline =
    ['by', 'before'].includes(getToken(tokens, index - 2).key) ||
    getToken(tokens, index - 1).key === 'by';
  return tags.month && isDeadline
    ? {
        value: {
          first: {
            month,
            day: getDaysInMonth(new Date(COMMON_YEAR, month - 1)),
          },
          last: null,
          isWeek: false,
        },
        endIndex: index + 2,
      }
    : null;
}

/** Whether a weekday or day number with no month is a date. */
function isPartialDate(
  tokens: Token[],
  index: number,
  { value, endIndex }: Match<DateExpression>,
): boolean {
  const previous = getToken(tokens, index - 1);
  const next = getToken(tokens, endIndex);
  const { weekday, day, modifier } = value.first;
  if (weekday && previous.tags.ordinalName) {
    return Boolean(day);
  }
  if (weekday) {
    return (
      Boolean(day || modifier) ||
      !AMBIGUOUS_WEEKDAYS.has(getToken(tokens, index).key) ||
      (previous.key !== 'the' && DAY_INTRODUCERS.has(previous.key)) ||
      (previous === BOUNDARY && isSeparator(next))
    );
  }
  return (
    isOrdinalSuffix(tokens, index + 1) &&
    (DAY_INTRODUCERS.has(previous.key) ||
      (isSeparator(previous) && value.last !== null)) &&
    !isContentWord(next) &&
    next.key !== 'of'
  );
}

/**
 * Parses a date or a range of dates. `allowsBareDay` accepts a lone number, as
 * in a diary row under a month heading.
 */
export function parseDate(
  tokens: Token[],
  index: number,
  allowsBareDay: boolean,
): Match<DateExpression> | null {
  const { tags } = getToken(tokens, index);
  const relative = tags.functionWord && RELATIVE_DATES.find(tag => tags[tag]);
  if (relative) {
    return {
      value: { first: { relative }, last: null, isWeek: false },
      endIndex: index + 1,
    };
  }
  if (tags.endOf) {
    return parseMonthEnd(tokens, index);
  }
  const isWeek = tags.weekPrefix === true;
  const startIndex = isWeek ? skipPunctuation(tokens, index + 1, '/:.') : index;
  const first = parseParts(tokens, startIndex);
  if (!first) {
    return null;
  }
  const last = parseRangeEnd(tokens, index, first);
  const parts = first.value;
  if (parts.day && !parts.month) {
    const source = last?.value ?? findListEnd(tokens, first.endIndex);
    const isListed =
      parts.weekday ||
      isOrdinalSuffix(tokens, startIndex + 1) ||
      !source?.weekday;
    if (source?.month && source.day && isListed) {
      const isMonthBefore = parts.day > source.day;
      parts.month = isMonthBefore
        ? ((source.month + 10) % 12) + 1
        : source.month;
    }
  }
  if (parts.month && last?.value.month && last.value.year) {
    parts.year ??= last.value.year - (parts.month > last.value.month ? 1 : 0);
  }
  const match = {
    value: { first: parts, last: last?.value ?? null, isWeek },
    endIndex: (last ?? first).endIndex,
  };
  const isDate =
    parts.month ||
    (parts.day && (isWeek || allowsBareDay)) ||
    isPartialDate(tokens, index, match);
  const isInCode =
    isAttached(tokens, match.endIndex) &&
    !getToken(tokens, match.endIndex).tags.punctuation &&
    !parts.month;
  return isDate && !isInCode ? match : null;
}
