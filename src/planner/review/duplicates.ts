import type { IsoDate } from '../../types/dates';
import type {
  Item,
  ItemTemplate,
  Recurrence,
  SeriesSummary,
} from '../../types/items';
import type { ReviewDraft } from '../../types/review';
import { countDaysBetween, getWeekStart } from '../../utils/dates';
import { isDeepEqual } from '../../utils/equality';
import { getLastDate } from '../week';
import {
  containsKeywords,
  extractKeywords,
  isSpecificKeyword,
} from './keywords';

function areValuesCompatible<Value>(first: Value | null, second: Value | null) {
  return first === null || second === null || isDeepEqual(first, second);
}

/**
 * A false match hides a real task, so the draft's title may add nothing to the
 * item's except its subject: "Packed lunch for farm trip" matches an existing
 * "Packed lunch", but "Packed lunch and wellies" does not.
 */
function areTitlesEquivalent(draft: ReviewDraft, item: ItemTemplate): boolean {
  const draftKeywords = extractKeywords(draft.title);
  const itemKeywords = extractKeywords(item.title);
  if (draft.kind === 'event') {
    return containsKeywords(itemKeywords, draftKeywords);
  }
  const specificKeywords = draftKeywords.filter(isSpecificKeyword);
  const subjectKeywords = extractKeywords(draft.subject ?? '');
  return (
    containsKeywords(itemKeywords, specificKeywords) ||
    (containsKeywords(draftKeywords, itemKeywords.filter(isSpecificKeyword)) &&
      containsKeywords([...itemKeywords, ...subjectKeywords], specificKeywords))
  );
}

function isSameTask(draft: ReviewDraft, item: ItemTemplate): boolean {
  return (
    areValuesCompatible(draft.amount, item.amount) &&
    areValuesCompatible(draft.dueTime, item.dueTime) &&
    (draft.title.trim().toLowerCase() === item.title.toLowerCase() ||
      (draft.kind === item.kind && areTitlesEquivalent(draft, item)))
  );
}

function coversDates(item: Item, { dueDate, endDate }: ReviewDraft): boolean {
  return item.dueDate === dueDate && getLastDate(item) >= (endDate ?? dueDate);
}

function coversRecurrence(
  series: SeriesSummary,
  { rule, endDate }: Recurrence,
  startDate: IsoDate,
): boolean {
  const seriesEndDate = series.recurrence.endDate;
  const dayCount = countDaysBetween(
    getWeekStart(series.nextDate),
    getWeekStart(startDate),
  );
  return (
    isDeepEqual(series.recurrence.rule, rule) &&
    (rule.frequency !== 'fortnightly' || dayCount % 14 === 0) &&
    (seriesEndDate === null || seriesEndDate >= (endDate ?? startDate))
  );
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
  const matches = seriesList.filter(series =>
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
