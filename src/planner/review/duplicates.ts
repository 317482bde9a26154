import type { IsoDate } from '../../types/dates';
import type {
  Item,
  ItemTemplate,
  Recurrence,
  RecurrenceRule,
  SeriesSummary,
} from '../../types/items';
import type { ReviewDraft } from '../../types/review';
import { countDaysBetween, getWeekStart } from '../../utils/dates';
import { isDeepEqual } from '../../utils/equality';
import { getLastDate } from '../week';
import {
  areKeywordsEqual,
  containsKeywords,
  extractKeywords,
  isSpecificKeyword,
} from './keywords';

type RunningSeries = Pick<
  SeriesSummary,
  'template' | 'recurrence' | 'nextDate'
>;

function areValuesCompatible<Value>(first: Value | null, second: Value | null) {
  return first === null || second === null || isDeepEqual(first, second);
}

/**
 * A false match hides a real task, so the draft's title may add nothing to the
 * item's except its subject: "Packed lunch for farm trip" matches an existing
 * "Packed lunch", but "Packed lunch and wellies" does not.
 */
function areTitlesEquivalent(draft: ReviewDraft, item: ItemTemplate): boolean {
  // The kinds are equal, so a word such as "form" or "money" adds nothing.
  const listKeywords = (title: string) =>
    extractKeywords(title).filter(keyword => keyword !== draft.kind);
  const draftKeywords = listKeywords(draft.title);
  const itemKeywords = listKeywords(item.title);
  if (draft.kind === 'event') {
    return containsKeywords(itemKeywords, draftKeywords);
  }
  const draftSpecifics = draftKeywords.filter(isSpecificKeyword);
  const itemSpecifics = itemKeywords.filter(isSpecificKeyword);
  if (draftSpecifics.length === 0) {
    // "Return consent form" matches only if its sentence says what it is for.
    const sourceKeywords = extractKeywords(draft.sourceLine);
    return (
      draftKeywords.every(keyword => itemKeywords.includes(keyword)) &&
      itemSpecifics.some(keyword => sourceKeywords.includes(keyword))
    );
  }
  const subjectKeywords = extractKeywords(draft.subject ?? '');
  return (
    areKeywordsEqual(draftSpecifics, itemSpecifics) ||
    containsKeywords(itemKeywords, draftKeywords) ||
    (containsKeywords(draftKeywords, itemKeywords) &&
      containsKeywords([...itemKeywords, ...subjectKeywords], draftSpecifics))
  );
}

export function hasSameTitle(draft: ReviewDraft, item: ItemTemplate): boolean {
  return (
    draft.title.trim().toLowerCase() === item.title.toLowerCase() ||
    (draft.kind === item.kind && areTitlesEquivalent(draft, item))
  );
}

export function isSameTask(draft: ReviewDraft, item: ItemTemplate): boolean {
  return (
    areValuesCompatible(draft.amount, item.amount) &&
    areValuesCompatible(draft.dueTime, item.dueTime) &&
    hasSameTitle(draft, item)
  );
}

function coversDates(item: Item, { dueDate, endDate }: ReviewDraft): boolean {
  return item.dueDate === dueDate && getLastDate(item) >= (endDate ?? dueDate);
}

/** True if `rule`, counted from `startDate`, falls on the dates of `series`. */
export function hasSameDates(
  series: Omit<RunningSeries, 'template'>,
  rule: RecurrenceRule,
  startDate: IsoDate,
): boolean {
  const dayCount = countDaysBetween(
    getWeekStart(series.nextDate),
    getWeekStart(startDate),
  );
  return (
    isDeepEqual(series.recurrence.rule, rule) &&
    (rule.frequency !== 'fortnightly' || dayCount % 14 === 0)
  );
}

function coversRecurrence(
  series: RunningSeries,
  { rule, endDate }: Recurrence,
  startDate: IsoDate,
): boolean {
  const seriesEndDate = series.recurrence.endDate;
  return (
    hasSameDates(series, rule, startDate) &&
    (seriesEndDate === null || seriesEndDate >= (endDate ?? startDate))
  );
}

/** Unlike a `SeriesSummary`, an occurrence reflects a version that starts later. */
function toRunningSeries(item: Item): RunningSeries[] {
  const { recurrence, dueDate } = item;
  return recurrence ? [{ template: item, recurrence, nextDate: dueDate }] : [];
}

/** Returns the children whose list already holds `draft`, open or done. */
export function findDuplicateChildIds(
  draft: ReviewDraft,
  items: readonly Item[],
  seriesList: readonly SeriesSummary[],
): string[] {
  const { dueDate, recurrences } = draft;
  if (dueDate === null) {
    return [];
  }
  if (recurrences.length === 0) {
    return items
      .filter(item => coversDates(item, draft) && isSameTask(draft, item))
      .map(item => item.childId);
  }
  const laterSeries = items
    .filter(item => item.dueDate >= dueDate)
    .flatMap(toRunningSeries);
  const matches = [...seriesList, ...laterSeries].filter(series =>
    isSameTask(draft, series.template),
  );
  return matches
    .map(series => series.template.childId)
    .filter(childId =>
      recurrences.every(recurrence =>
        matches.some(
          series =>
            series.template.childId === childId &&
            coversRecurrence(series, recurrence, dueDate),
        ),
      ),
    );
}
