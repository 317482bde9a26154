import { i18n } from '../i18n';
import { formatDate, formatDaysLate, formatRelativeDate } from '../i18n/format';
import type { WidgetEntry, WidgetSnapshot } from '../services/widget';
import type { DateRange, IsoDate } from '../types/dates';
import type { Child } from '../types/family';
import type { Item } from '../types/items';
import { getLatestDate } from '../utils/dateOrder';
import { addDaysToDate, countDaysBetween } from '../utils/dates';
import { sortByLastDate } from './overdue';
import { getLastDate, isOverdue } from './week';

export const WIDGET_ROW_COUNT = 5;

/** One for each day, so the widget stays correct for nine weeks without a launch. */
const ENTRY_COUNT = 63;

/** How far past the last entry a series' next occurrence is looked for. */
const LOOKAHEAD_DAY_COUNT = 63;

/** By count of days. Most rows repeat one, and plural look-ups are slow. */
type OverdueLabelCache = Map<number, string>;

export interface WidgetInput {
  today: IsoDate;
  children: Child[];
  /** Open items by date, including those projected for `getWidgetRange`. */
  items: Item[];
  /** The count of open items left out of `items` because no row can show them. */
  omittedCount: number;
}

export function getWidgetRange(today: IsoDate): DateRange {
  return {
    startDate: today,
    endDate: addDaysToDate(today, ENTRY_COUNT + LOOKAHEAD_DAY_COUNT),
  };
}

/**
 * Returns the items that will be open on `date`, overdue first. A series counts
 * its missed occurrences and its next one, as it does in the app.
 */
function listItemsOpenOn(date: IsoDate, items: Item[]): Item[] {
  const overdue: Item[] = [];
  const upcoming: Item[] = [];
  const upcomingSeriesIds = new Set<string | null>();
  for (const item of items) {
    if (isOverdue(item, date)) {
      overdue.push(item);
    } else if (!item.isProjected || !upcomingSeriesIds.has(item.seriesId)) {
      upcoming.push(item);
      upcomingSeriesIds.add(item.seriesId);
    }
  }
  return sortByLastDate(overdue).concat(upcoming);
}

function formatRelativeLabel(
  item: Item,
  date: IsoDate,
  overdueLabels: OverdueLabelCache,
): string {
  if (!isOverdue(item, date)) {
    return formatRelativeDate(getLatestDate([item.dueDate, date]), date);
  }
  const lastDate = getLastDate(item);
  const dayCount = countDaysBetween(lastDate, date);
  const label = overdueLabels.get(dayCount) ?? formatDaysLate(lastDate, date);
  overdueLabels.set(dayCount, label);
  return label;
}

function planEntry(
  { today, children, items, omittedCount }: WidgetInput,
  index: number,
  overdueLabels: OverdueLabelCache,
): WidgetEntry {
  const date = addDaysToDate(today, index);
  const openItems = listItemsOpenOn(date, items);
  // The last entry stays on display, so its labels must not be relative.
  const isLastEntry = index === ENTRY_COUNT - 1;

  const rows = openItems.slice(0, WIDGET_ROW_COUNT).flatMap(item => {
    const child = children.find(({ id }) => id === item.childId);
    if (!child) {
      return [];
    }
    return {
      itemId: item.id,
      title: item.title,
      childName: child.name,
      childColour: child.colour,
      dateLabel: isLastEntry
        ? formatDate(item.dueDate, date)
        : formatRelativeLabel(item, date, overdueLabels),
      isOverdue: isOverdue(item, date),
    };
  });
  return { date, rows, openCount: openItems.length + omittedCount };
}

export function planWidgetSnapshot(input: WidgetInput): WidgetSnapshot {
  const overdueLabels: OverdueLabelCache = new Map();
  return {
    entries: Array.from({ length: ENTRY_COUNT }, (_, index) =>
      planEntry(input, index, overdueLabels),
    ),
    heading: i18n.t('widget.heading'),
    emptyLabel: i18n.t('widget.empty'),
    moreLabelTemplate: i18n.t('widget.more'),
  };
}
