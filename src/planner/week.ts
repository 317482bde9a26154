import type { IsoDate } from '../types/dates';
import type { Item } from '../types/items';
import { addDaysToDate, WEEKDAYS } from '../utils/dates';

export interface DateSection {
  date: IsoDate;
  items: Item[];
}

export function isOpen(item: Item): boolean {
  return item.status === 'open';
}

export function getLastDate(item: Item): IsoDate {
  return item.endDate ?? item.dueDate;
}

export function isOverdue(item: Item, today: IsoDate): boolean {
  return isOpen(item) && getLastDate(item) < today;
}

/** A `childId` of `null` matches every child. */
export function filterItemsByChild(
  items: Item[],
  childId: string | null,
): Item[] {
  return childId === null
    ? items
    : items.filter(item => item.childId === childId);
}

/** Returns Monday to Sunday. A multi-day event appears on each of its dates. */
export function groupItemsByDate(
  items: readonly Item[],
  weekStart: IsoDate,
): DateSection[] {
  return WEEKDAYS.map(weekday => {
    const date = addDaysToDate(weekStart, weekday - 1);
    return {
      date,
      items: items.filter(
        item => item.dueDate <= date && date <= getLastDate(item),
      ),
    };
  });
}
