import type { IsoDate } from '../../../types/dates';
import { addDaysToDate } from '../../../utils/dates';
import {
  collectTags,
  findTagIndex,
  getToken,
  hasTag,
  isContentWord,
  replaceTokens,
} from '../tokens';
import type { DateOrder, Line, Token } from '../types';
import {
  applyDateOrder,
  createDate,
  findNextDate,
  getYear,
  RECENT_DAY_COUNT,
} from './calendarDates';

export interface SentDateResult {
  sentDate: IsoDate | null;
  /** The letter's lines, without the tokens that state its own date. */
  lines: Line[];
}

const MAX_DATELINE_TOKEN_COUNT = 16;
/** A dateline below this line needs a label or an adjacent salutation. */
const MAX_DATELINE_INDEX = 30;
const MAX_SALUTATION_DISTANCE = 2;
/** An older date is a date of birth or of a policy. */
const MAX_AGE_YEAR_COUNT = 2;
/** A letter may be dated for the day on which it goes home. */
const MAX_POSTDATED_DAY_COUNT = 3;

/** Returns the length of a chat prefix: "[4/27/27, 7:48 PM] Steph:". */
function measureChatPrefix(tokens: Token[]): number {
  const isBracketed = getToken(tokens, 0).key === '[';
  if (!isBracketed && !getToken(tokens, 0).mention?.date?.first.numericOrder) {
    return 0;
  }
  const head = tokens.slice(0, MAX_DATELINE_TOKEN_COUNT);
  const stamp = collectTags(head.slice(0, 4));
  const isStamped =
    stamp.date &&
    stamp.time &&
    (isBracketed ||
      (getToken(head, 1).key === ',' && getToken(head, 3).key === '-'));
  const stampEnd = head.findIndex(
    token => token.key === (isBracketed ? ']' : '-'),
  );
  return isStamped
    ? head.findIndex((token, index) => index > stampEnd && token.key === ':') +
        1
    : 0;
}

function readDate(
  token: Token,
  order: DateOrder,
  today: IsoDate,
): IsoDate | null {
  const expression = token.mention?.date;
  if (!expression || expression.last || expression.isWeek) {
    return null;
  }
  const { year, month, day } = applyDateOrder(expression.first, order);
  if (!month || !day) {
    return null;
  }
  return year
    ? createDate(year, month, day)
    : findNextDate(addDaysToDate(today, -RECENT_DAY_COUNT), month, day);
}

/** Returns the date of the line at `index` if the line is a dateline. */
function readDateline(
  lines: Line[],
  index: number,
  order: DateOrder,
  today: IsoDate,
): IsoDate | null {
  const { tokens } = lines[index]!;
  const dateIndex =
    tokens.length <= MAX_DATELINE_TOKEN_COUNT
      ? tokens.findIndex(token => token.mention?.date?.first.month)
      : -1;
  if (dateIndex < 0) {
    return null;
  }
  const isLabeled = getToken(tokens, 0).tags.sentLabel;
  const isBySalutation = lines
    .slice(index + 1, index + 1 + MAX_SALUTATION_DISTANCE)
    .some(line => getToken(line.tokens, 0).tags.salutation);
  const hasYear = tokens[dateIndex]!.mention?.date?.first.year !== undefined;
  const isInHeader =
    index <= MAX_DATELINE_INDEX &&
    (hasYear ||
      hasTag(tokens, 'newsletter') ||
      (index <= MAX_SALUTATION_DISTANCE && !tokens.some(isContentWord)));
  if (!(isLabeled || isBySalutation || isInHeader)) {
    return null;
  }
  const tags = collectTags(tokens);
  const isStatement =
    tags.deadline ||
    tags.obligation ||
    tags.auxiliary ||
    tags.nonPast ||
    tags.past ||
    tags.amount ||
    tags.payVerb ||
    tags.closureName ||
    tags.closed ||
    tags.termStart ||
    tags.termEnd ||
    (tokens.some(token => token.tags.noun && !token.tags.counter) &&
      !tags.newsletter &&
      !tags.schoolType) ||
    (!isLabeled && getToken(tokens, dateIndex - 1).tags.preposition);
  if (isStatement) {
    return null;
  }
  const date = readDate(tokens[dateIndex]!, order, today);
  const latestDate =
    isBySalutation && hasYear
      ? addDaysToDate(today, MAX_POSTDATED_DAY_COUNT)
      : today;
  return date &&
    date <= latestDate &&
    getYear(date) >= getYear(today) - MAX_AGE_YEAR_COUNT
    ? date
    : null;
}

/** Finds the letter's own date, in a dateline or in a chat's first timestamp. */
export function extractSentDate(
  lines: Line[],
  order: DateOrder,
  today: IsoDate,
): SentDateResult {
  let sentDate: IsoDate | null = null;
  const remaining = lines.map((line, index) => {
    const { tokens } = line;
    const prefixLength = measureChatPrefix(tokens);
    if (prefixLength > 0) {
      sentDate ??= readDate(
        getToken(tokens, findTagIndex(tokens, 'date')),
        order,
        today,
      );
      return replaceTokens(line, tokens.slice(prefixLength));
    }
    const date = readDateline(lines, index, order, today);
    sentDate ??= date;
    return date
      ? replaceTokens(
          line,
          tokens.filter(({ tags }) => !tags.date && !tags.time),
        )
      : line;
  });
  return { sentDate, lines: remaining.filter(line => line.tokens.length > 0) };
}
