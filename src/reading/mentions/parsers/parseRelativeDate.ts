import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { getToken } from '../tokens';
import {
  RELATIVE_DATES,
  type DateExpression,
  type DateParts,
  type Match,
  type Token,
} from '../types';

const COMMON_YEAR = 2001;
const MAX_PAYMENT_TERM_DAY_COUNT = 365;

function createMatch(
  first: DateParts,
  endIndex: number,
): Match<DateExpression> {
  return { value: { first, last: null, isWeek: false }, endIndex };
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
    ? createMatch(
        { month, day: getDaysInMonth(new Date(COMMON_YEAR, month - 1)) },
        index + 2,
      )
    : null;
}

/** Parses the "14 days" of "due within 14 days". */
function parsePaymentTerm(
  tokens: Token[],
  index: number,
): Match<DateExpression> | null {
  const { deadline, payVerb } = getToken(tokens, index - 2).tags;
  const isTerm =
    (deadline || payVerb) &&
    !getToken(tokens, index - 3).tags.condition &&
    getToken(tokens, index - 1).key === 'within' &&
    getToken(tokens, index + 1).key === 'days' &&
    tokens[index]!.value <= MAX_PAYMENT_TERM_DAY_COUNT;
  return isTerm
    ? createMatch(
        { relative: 'today', dayOffset: tokens[index]!.value },
        index + 2,
      )
    : null;
}

/** Parses a date that has no day number or weekday, such as "tomorrow". */
export function parseRelativeDate(
  tokens: Token[],
  index: number,
): Match<DateExpression> | null {
  const { tags } = getToken(tokens, index);
  if (tags.number) {
    return parsePaymentTerm(tokens, index);
  }
  const relative = tags.functionWord && RELATIVE_DATES.find(tag => tags[tag]);
  if (relative) {
    return createMatch({ relative }, index + 1);
  }
  return tags.endOf ? parseMonthEnd(tokens, index) : null;
}
