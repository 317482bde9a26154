import type { IsoDate } from '../../types/dates';
import type { Item } from '../../types/items';
import type { ReviewDraft } from '../../types/review';
import { groupBy } from '../../utils/collections';
import { countDaysBetween } from '../../utils/dates';
import { getLastDate, isOpen } from '../week';
import { isSameTask } from './duplicates';
import {
  areKeywordsNested,
  containsKeywords,
  extractKeywords,
  isSpecificKeyword,
} from './keywords';

/** Beyond this, an event with the same title is probably another term's. */
const MAX_INFERRED_MOVE_DAYS = 60;

export function isCancellation(draft: Pick<ReviewDraft, 'scheduleChange'>) {
  return draft.scheduleChange?.type === 'cancelled';
}

export function includesDate(item: Item, date: IsoDate): boolean {
  return item.dueDate <= date && date <= getLastDate(item);
}

function isNearbyOneOff(item: Item, newDate: IsoDate | null): boolean {
  const dayCount = newDate ? countDaysBetween(item.dueDate, newDate) : 0;
  return item.seriesId === null && Math.abs(dayCount) <= MAX_INFERRED_MOVE_DAYS;
}

/**
 * Returns the items that `draft` itself moves or cancels. If the letter does not
 * state their date, they must be one-off items that all share one.
 */
export function findTargets(draft: ReviewDraft, items: Item[]): Item[] {
  const keywords = extractKeywords(draft.subject ?? draft.title);
  const statedDate =
    draft.scheduleChange?.previousDate ??
    (isCancellation(draft) ? draft.dueDate : null);
  const candidates = items.filter(item =>
    statedDate
      ? includesDate(item, statedDate)
      : isNearbyOneOff(item, draft.dueDate),
  );
  const matchesTitle = (item: Item) =>
    areKeywordsNested(extractKeywords(item.title), keywords);
  const matchesSnippet = (item: Item) =>
    keywords.some(isSpecificKeyword) &&
    containsKeywords(extractKeywords(item.sourceSnippet ?? ''), keywords);

  const targets =
    [
      candidates.filter(item => item.kind === draft.kind && matchesTitle(item)),
      // The user may have renamed the item.
      candidates.filter(
        item => item.kind === draft.kind && matchesSnippet(item),
      ),
      // A lesson is often listed only as its kit, such as "Swimming kit".
      candidates.filter(
        item =>
          draft.kind === 'event' && item.kind === 'kit' && matchesTitle(item),
      ),
    ].find(matches => matches.length > 0) ?? [];
  const dateCount = new Set(targets.map(item => item.dueDate)).size;
  return statedDate || dateCount === 1 ? targets : [];
}

/** Returns the children who have already met the deadline that `draft` moves. */
export function findCompletedChildIds(
  draft: ReviewDraft,
  items: Item[],
): string[] {
  const isDeadline = draft.kind === 'form' || draft.kind === 'money';
  if (
    !isDeadline ||
    draft.scheduleChange?.type !== 'moved' ||
    draft.recurrences.length > 0
  ) {
    return [];
  }
  const itemsByChildId = groupBy(items, item => item.childId);
  return [...itemsByChildId].flatMap(([childId, childItems]) => {
    const targets = findTargets(draft, childItems);
    const isCompleted = (item: Item) =>
      !isOpen(item) && isSameTask(draft, item);
    return targets.length > 0 && targets.every(isCompleted) ? childId : [];
  });
}

/** Returns the child's kit, forms and payments that exist because of `event`. */
export function findDependents(event: Item, openItems: Item[]): Item[] {
  const eventKeywords = extractKeywords(event.title);
  const others = openItems.filter(
    item => item.childId === event.childId && item !== event,
  );
  const isFromSameLetter = (item: Item) =>
    item.importId !== null && item.importId === event.importId;
  const isOnlyEventOfDate = !others.some(
    item =>
      item.kind === 'event' &&
      isFromSameLetter(item) &&
      includesDate(item, event.dueDate),
  );

  return others.filter(item => {
    const isDuringEvent = includesDate(event, item.dueDate);
    const isOneOff = item.seriesId === null && event.seriesId === null;
    const namesEvent = () =>
      containsKeywords(extractKeywords(item.title), eventKeywords) &&
      (eventKeywords.some(isSpecificKeyword) || isFromSameLetter(item));
    if (item.kind === 'event') {
      return false;
    }
    if (!isDuringEvent) {
      return isOneOff && item.dueDate < event.dueDate && namesEvent();
    }
    return (
      namesEvent() ||
      (item.kind === 'kit' &&
        isOneOff &&
        isFromSameLetter(item) &&
        isOnlyEventOfDate)
    );
  });
}
