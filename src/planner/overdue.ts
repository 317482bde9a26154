import type { Item } from '../types/items';
import { compareStrings, groupBy } from '../utils/collections';
import { getLastDate } from './week';

export const MAX_COLLAPSED_GROUPS = 5;
const EVENTS_KEY = 'events';

/** The overdue items that share one row. Most groups hold a single item. */
export interface OverdueGroup {
  key: string;
  type: 'single' | 'series' | 'events';
  items: [Item, ...Item[]];
}

/** Returns `items` from the most overdue to the least. */
export function sortByLastDate(items: readonly Item[]): Item[] {
  return [...items].sort((left, right) =>
    compareStrings(getLastDate(left), getLastDate(right)),
  );
}

/**
 * Groups the missed occurrences of each series, then the remaining events.
 * Groups and their items are ordered by last date, oldest first.
 */
export function groupOverdueItems(
  overdueItems: readonly Item[],
): OverdueGroup[] {
  const itemsBySeries = groupBy(overdueItems, item => item.seriesId);

  function getGroupKey({ id, kind, seriesId }: Item): string {
    if (seriesId !== null && itemsBySeries.get(seriesId)?.length !== 1) {
      return seriesId;
    }
    return kind === 'event' ? EVENTS_KEY : id;
  }

  const sortedItems = sortByLastDate(overdueItems);
  return Array.from(groupBy(sortedItems, getGroupKey), ([key, items]) => ({
    key,
    type:
      items.length === 1 ? 'single' : key === EVENTS_KEY ? 'events' : 'series',
    items: items as OverdueGroup['items'],
  }));
}

function hasFormOrPayment(group: OverdueGroup): boolean {
  return group.items.some(
    ({ kind, amount }) =>
      kind === 'form' || kind === 'money' || amount !== null,
  );
}

/**
 * Keeps every group that holds a form or a payment, and as many of the oldest
 * other groups as fit within `MAX_COLLAPSED_GROUPS`.
 */
export function collapseOverdueGroups(groups: readonly OverdueGroup[]) {
  const optionalGroups = groups.filter(group => !hasFormOrPayment(group));
  const requiredCount = groups.length - optionalGroups.length;
  const hiddenGroups = optionalGroups.slice(
    Math.max(0, MAX_COLLAPSED_GROUPS - requiredCount),
  );
  const hiddenGroupSet = new Set(hiddenGroups);
  return {
    visibleGroups: groups.filter(group => !hiddenGroupSet.has(group)),
    hiddenItemCount: hiddenGroups.flatMap(group => group.items).length,
  };
}

/**
 * True for an event or a repeating kit day, which cannot be done late. Bulk
 * actions complete these and reschedule the others.
 */
export function isDateBound({ kind, seriesId }: Item): boolean {
  return kind === 'event' || (kind === 'kit' && seriesId !== null);
}
