import type { IsoDate } from '../../types/dates';
import { addDaysToDate, getWeekStart } from '../../utils/dates';
import type { Task } from '../tasks';
import { getTokenTags } from '../vocabulary/tags';
import { splitClauses } from './clauses';
import {
  getNextWeekStart,
  resolveDate,
  type DateScope,
} from './dates/resolveDate';
import { isInPastTense } from './dates/tense';
import { isTitleLike, parseMonthHeading } from './lines';
import { markNegation } from './negation';
import { isYear } from './parsers/parseNumericDate';
import { splitSentences } from './sentences';
import { getToken, hasTag, isContentWord } from './tokens';
import type { Clause, DateMention, DateOrder, Line, Token } from './types';

const MAX_RECENT_DATE_COUNT = 6;
const WEEKEND_DAY_COUNT = 2;

export function createDateScope(
  baseDate: IsoDate,
  order: DateOrder,
): DateScope {
  return {
    baseDate,
    order,
    monthHeading: null,
    schoolYear: null,
    weekStart: null,
    recentDates: [],
    previousEntryDate: null,
  };
}

/** A school week named at the weekend is the one that is about to start. */
function getSchoolWeekStart(date: IsoDate): IsoDate {
  return getWeekStart(addDaysToDate(date, WEEKEND_DAY_COUNT));
}

/** Returns the Monday that "next week" or "w/c 25 January" names. */
function findNamedWeek(tokens: Token[], scope: DateScope): IsoDate | null {
  for (const { tags, mention } of tokens) {
    const week =
      mention?.date?.isWeek && resolveDate(mention.date, scope, false);
    if (week) {
      return getSchoolWeekStart(week.date);
    }
    if (tags.nextWeek || tags.thisWeek) {
      return tags.nextWeek
        ? getNextWeekStart(scope.baseDate)
        : getSchoolWeekStart(scope.baseDate);
    }
  }
  return null;
}

/** Returns the 2026 of a heading such as "Term dates 2026/27". */
function findSchoolYear({ tokens }: Line): number | null {
  const index = tokens.findIndex(isYear);
  const { value } = getToken(tokens, index);
  return index >= 0 &&
    getToken(tokens, index + 2).value % 100 === (value + 1) % 100 &&
    (hasTag(tokens, 'diaryHeading') || hasTag(tokens, 'closureName'))
    ? value
    : null;
}

function isBareWeekday({ token }: DateMention): boolean {
  const parts = token.mention?.date?.first;
  return Boolean(parts?.weekday && !parts.day);
}

function resolveSentenceDates(
  sentence: Token[],
  scope: DateScope,
): DateMention[] {
  const dates: DateMention[] = [];
  sentence.forEach((token, index) => {
    const resolved =
      token.mention?.date &&
      resolveDate(token.mention.date, scope, isInPastTense(sentence, index));
    if (!resolved) {
      return;
    }
    const { date, endDate, precision, warning } = resolved;
    const mention = { token, date, endDate, precision, warning };
    const previous = dates[dates.length - 1];
    if (
      mention.precision === 'reference' &&
      mention.date === previous?.date &&
      isContentWord(getToken(sentence, index - 1))
    ) {
      // The weekday of "10 Feb: Ash Wednesday" is part of a name.
      token.mention = null;
      token.tags = getTokenTags('noun', 'periodNoun');
      return;
    }
    // "Tomorrow, 5 May" states one date twice.
    if (
      previous &&
      previous.precision !== 'date' &&
      mention.precision === 'date' &&
      token.start - previous.token.end <= 3
    ) {
      dates.pop();
    }
    dates.push(mention);
    if (mention.date >= scope.baseDate) {
      scope.recentDates = [
        mention,
        ...scope.recentDates.slice(0, MAX_RECENT_DATE_COUNT),
      ];
    }
  });
  // In "Wednesday, w/c 25 January", the week only locates the weekday.
  return dates.some(isBareWeekday)
    ? dates.filter(mention => mention.precision !== 'week')
    : dates;
}

/** Splits `lines` into clauses, resolving each date against the text before it. */
export function* readClauses(lines: Line[], scope: DateScope): Task<Clause[]> {
  const clauses: Clause[] = [];
  let monthHeading: DateScope['monthHeading'] = null;
  let headingWeekStart: IsoDate | null = null;
  let agendaWeekStart: IsoDate | null = null;
  for (const line of lines) {
    const startsWithDate = getToken(line.tokens, 0).tags.date;
    const isEntry = line.type !== 'paragraph' || isTitleLike(line);
    monthHeading = parseMonthHeading(line) ?? monthHeading;
    scope.monthHeading = startsWithDate ? monthHeading : null;
    scope.weekStart = (startsWithDate && agendaWeekStart) || headingWeekStart;
    if (line.type === 'heading' && !startsWithDate) {
      scope.recentDates = [];
    }
    if (
      !startsWithDate &&
      (line.type === 'heading' || line.tokens[0]!.tags.closureName)
    ) {
      scope.schoolYear = findSchoolYear(line) ?? scope.schoolYear;
    }
    for (const sentence of splitSentences(line)) {
      const { tokens, tags } = sentence;
      if (tags.negation) {
        markNegation(tokens);
      }
      const namedWeekStart =
        tags.date || tags.thisWeek || tags.nextWeek
          ? findNamedWeek(tokens, scope)
          : null;
      scope.weekStart = namedWeekStart ?? scope.weekStart;
      const dates = tags.date ? resolveSentenceDates(tokens, scope) : [];
      const first = dates[0];
      if (namedWeekStart) {
        agendaWeekStart = namedWeekStart;
        if (
          isTitleLike(line) &&
          (line.type === 'heading' || !line.tokens.some(isContentWord))
        ) {
          headingWeekStart = first ? namedWeekStart : headingWeekStart;
        }
      }
      if (first?.endDate && isEntry) {
        agendaWeekStart = getSchoolWeekStart(first.date);
      }
      if (first && isEntry && !first.warning) {
        scope.previousEntryDate = first.date;
      }
      clauses.push(...splitClauses(line, sentence, dates));
    }
    yield;
  }
  return clauses;
}
