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
import type { DateExpression, DateParts, Match, Token } from '../types';
import { parseDateParts, skipPunctuation } from './parseDateParts';
import { parseRelativeDate } from './parseRelativeDate';
import { parseTime } from './parseTime';

/** Abbreviations that are also ordinary words. */
const AMBIGUOUS_WEEKDAYS = new Set(['sat', 'sun', 'wed']);
const DAY_INTRODUCERS = new Set(['the', 'on', 'by', 'until', 'before', 'due']);
const MAX_LIST_LENGTH = 8;
/** "Our team is 3rd" is a result, and "the sale is 22nd" a date. */
const MAX_PODIUM_RANK = 3;

/** Returns the last day of "8th, 9th and 10th May", which is one range. */
function parseConsecutiveDays(
  tokens: Token[],
  { value, endIndex }: Match<DateParts>,
): Match<DateParts> | null {
  const { key } = getToken(tokens, endIndex);
  const next =
    value.day && [',', 'and', '&'].includes(key)
      ? parseDateParts(tokens, endIndex + 1)
      : null;
  if (
    !next ||
    next.value.day !== value.day! + 1 ||
    (value.month && next.value.month && value.month !== next.value.month)
  ) {
    return null;
  }
  return key === ',' ? parseConsecutiveDays(tokens, next) : next;
}

function parseRangeEnd(
  tokens: Token[],
  index: number,
  first: Match<DateParts>,
): Match<DateParts> | null {
  const connector = getToken(tokens, first.endIndex);
  const isBetween =
    connector.key === 'and' && getToken(tokens, index - 1).key === 'between';
  if (!isBetween && !isRangeConnector(connector)) {
    return parseConsecutiveDays(tokens, first);
  }
  const isMove = tokens
    .slice(Math.max(0, index - 4), index)
    .some(token => token.tags.moved);
  const last = parseDateParts(tokens, first.endIndex + 1);
  if (!last || (isMove && connector.key === 'to')) {
    return null;
  }
  const { day, month, weekday } = last.value;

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
      parseDateParts(tokens, skipKey(tokens, cursor + 1, 'and'));
    if (!next || next.value.month) {
      return next ? next.value : null;
    }
    cursor = next.endIndex;
  }
  return null;
}

/** Returns the month that starts a list such as "May 4, 11 and 18". */
function findListMonth(
  tokens: Token[],
  index: number,
  endIndex: number,
): number | undefined {
  if (
    !isListConnector(getToken(tokens, index - 1)) ||
    isContentWord(getToken(tokens, endIndex)) ||
    parseTime(tokens, index)
  ) {
    return undefined;
  }
  let cursor = index - 1;
  const isInList = () =>
    getToken(tokens, cursor).tags.number ||
    isListConnector(getToken(tokens, cursor)) ||
    isOrdinalSuffix(tokens, cursor);
  while (index - cursor < MAX_LIST_LENGTH * 2 && isInList()) {
    cursor--;
  }
  const { tags, value } = getToken(
    tokens,
    getToken(tokens, cursor).key === '.' ? cursor - 1 : cursor,
  );
  return tags.month && getToken(tokens, cursor + 1).tags.number
    ? value
    : undefined;
}

/** Gives the first date of a range or list the month and year stated after it. */
function completeParts(parts: DateParts, later: DateParts | null): void {
  if (!parts.day || !later?.day || !later.month) {
    return;
  }
  const previousMonth = ((later.month + 10) % 12) + 1;
  parts.month ??= parts.day > later.day ? previousMonth : later.month;
  parts.year ??= later.year && later.year - (parts.month > later.month ? 1 : 0);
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
      Boolean(day || (modifier && modifier !== 'the')) ||
      !AMBIGUOUS_WEEKDAYS.has(getToken(tokens, index).key) ||
      (previous.key !== 'the' && DAY_INTRODUCERS.has(previous.key)) ||
      (previous === BOUNDARY && isSeparator(next))
    );
  }
  return (
    isOrdinalSuffix(tokens, index + 1) &&
    (DAY_INTRODUCERS.has(previous.key) ||
      (previous.key === 'is' && day! > MAX_PODIUM_RANK) ||
      (isSeparator(previous) && value.last !== null)) &&
    (!isContentWord(next) || next.key.endsWith(' school')) &&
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
  const relative = parseRelativeDate(tokens, index);
  if (relative) {
    return relative;
  }
  const isWeek = tags.weekPrefix === true;
  const startIndex = isWeek ? skipPunctuation(tokens, index + 1, '/:.') : index;
  const first = parseDateParts(tokens, startIndex);
  if (!first) {
    return null;
  }
  const last = parseRangeEnd(tokens, index, first);
  const parts = first.value;
  if (last) {
    completeParts(parts, last.value);
  } else if (parts.day && !parts.month) {
    const listEnd = findListEnd(tokens, first.endIndex);
    // In "room 3, Monday 10 May", the number is not the first of two dates.
    const isListed =
      parts.weekday ||
      isOrdinalSuffix(tokens, startIndex + 1) ||
      !listEnd?.weekday;
    completeParts(parts, isListed ? listEnd : null);
    parts.month ??= findListMonth(tokens, startIndex, first.endIndex);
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
    /^\w/.test(getToken(tokens, match.endIndex).key) &&
    !parts.month;
  return isDate && !isInCode ? match : null;
}
