import { i18n } from '../i18n';
import { formatList, formatMoney, joinDetails } from '../i18n/format';
import type { CalendarEvent } from '../services/calendar';
import type { DateRange, IsoDate } from '../types/dates';
import type { Child } from '../types/family';
import type { Item } from '../types/items';
import { groupBy } from '../utils/collections';
import { addDaysToDate } from '../utils/dates';
import { listChildNames } from './childNames';
import { getLastDate } from './week';

export const SERIES_WEEK_COUNT = 12;

export type EventContent = Omit<CalendarEvent, 'notes'>;

export interface PlannedEvent {
  token: string;
  content: EventContent;
  items: Item[];
}

interface PlanOptions {
  children: Child[];
  locale: string;
  /** Returns the token of the event that the item is currently linked to. */
  getToken(itemId: string): string | null;
  createToken(): string;
}

/** Returns the dates whose occurrences a subscribed series puts in the calendar. */
export function getSeriesRange(today: IsoDate): DateRange {
  return {
    startDate: today,
    endDate: addDaysToDate(today, SERIES_WEEK_COUNT * 7 - 1),
  };
}

/** Items with equal keys share one event. */
function getGroupKey(item: Item): string {
  return JSON.stringify([
    item.title.toLowerCase(),
    item.dueDate,
    getLastDate(item),
    item.dueTime,
    item.amount?.minorUnits,
    item.amount?.currency,
  ]);
}

/** `item` is any member of `group`. */
function describeEvent(
  item: Item,
  group: Item[],
  { children, locale }: PlanOptions,
): EventContent {
  const { title, amount, dueDate, dueTime } = item;
  const endDate = getLastDate(item);
  const names = formatList(listChildNames(group, children));
  return {
    title: joinDetails([
      i18n.t('calendar.event.title', { names, title }),
      amount &&
        i18n.t('calendar.event.amount', {
          count: group.length,
          amount: formatMoney(amount, locale),
        }),
    ]),
    startDate: dueDate,
    endDate,
    startTime: endDate === dueDate ? dueTime : null,
  };
}

/** Returns the events that the calendar should hold for `items`. */
export function planEvents(
  items: Item[],
  options: PlanOptions,
): PlannedEvent[] {
  const usedTokens = new Set<string>();

  return [...groupBy(items, getGroupKey).values()].flatMap(group => {
    // When a shared event splits, only one of the resulting groups keeps it.
    const token =
      group
        .map(({ id }) => options.getToken(id))
        .find(candidate => candidate && !usedTokens.has(candidate)) ??
      options.createToken();
    usedTokens.add(token);
    const [item] = group;
    return item
      ? { token, items: group, content: describeEvent(item, group, options) }
      : [];
  });
}

/** The notes hold only `token`: calendars are often shared and synced. */
export function toCalendarEvent(
  content: EventContent,
  token: string,
): CalendarEvent {
  return { ...content, notes: i18n.t('calendar.event.notes', { token }) };
}
