import { i18n } from '../i18n';
import {
  formatDate,
  formatList,
  formatMoney,
  formatTime,
  joinDetails,
} from '../i18n/format';
import type { Reminder } from '../services/reminders';
import type { DateRange, IsoDate, TimeOfDay } from '../types/dates';
import type { Child } from '../types/family';
import type { Item } from '../types/items';
import type { Settings } from '../types/settings';
import { indexById } from '../utils/collections';
import { addDaysToDate, toLocalDate } from '../utils/dates';
import { isDeepEqual } from '../utils/equality';
import { listChildNames } from './childNames';
import { getLastDate, isOpen } from './week';

/** iOS keeps 64 pending notifications, and Notifee allows 50 on Android. */
export const MAX_SCHEDULED_COUNT = 50;

/** A time closer than this could pass before the library validates it. */
const MIN_LEAD_TIME_MS = 5000;

interface PlanOptions {
  /** The weeks that get a Sunday reminder. Starts on a Monday. */
  range: DateRange;
  settings: Settings;
  children: Child[];
  locale: string;
}

function getTimeOnPreviousDay(date: IsoDate, time: TimeOfDay): number {
  return toLocalDate(addDaysToDate(date, -1), time).getTime();
}

function planItemReminder(
  item: Item,
  { settings, children, locale }: PlanOptions,
): Reminder {
  const { id, title, dueDate, dueTime, amount } = item;
  const name = formatList(listChildNames([item], children));
  return {
    // With the date in the id, moving the item withdraws a displayed reminder.
    id: `item:${id}:${dueDate}`,
    fireAt: getTimeOnPreviousDay(dueDate, settings.dayBeforeTime),
    title: i18n.t('reminders.item.title', { name, title }),
    body: joinDetails([
      i18n.t('reminders.item.due', { date: formatDate(dueDate, dueDate) }),
      dueTime && formatTime(dueTime, locale),
      amount && formatMoney(amount, locale),
    ]),
    itemId: id,
  };
}

function formatWeekSummary(items: Item[], children: Child[]): string {
  const names = listChildNames(items, children);
  const count = items.length;
  return names.length === 1
    ? i18n.t('reminders.week.oneChild', { count, name: formatList(names) })
    : i18n.t('reminders.week.children', { count, childCount: names.length });
}

function planSundayReminders(
  openItems: Item[],
  { range, settings, children }: PlanOptions,
): Reminder[] {
  const reminders: Reminder[] = [];
  for (
    let weekStart = range.startDate;
    weekStart <= range.endDate;
    weekStart = addDaysToDate(weekStart, 7)
  ) {
    const weekEnd = addDaysToDate(weekStart, 6);
    const weekItems = openItems.filter(
      item => item.dueDate <= weekEnd && getLastDate(item) >= weekStart,
    );
    if (weekItems.length > 0) {
      reminders.push({
        id: `week:${weekStart}`,
        fireAt: getTimeOnPreviousDay(weekStart, settings.sundayTime),
        title: i18n.t('reminders.week.title'),
        body: formatWeekSummary(weekItems, children),
        itemId: null,
      });
    }
  }
  return reminders;
}

/** Returns every reminder that `items` call for, past ones included, by time. */
export function planReminders(items: Item[], options: PlanOptions): Reminder[] {
  const { sundayReminder, dayBeforeReminder } = options.settings;
  const openItems = items.filter(isOpen);
  return [
    ...(sundayReminder ? planSundayReminders(openItems, options) : []),
    ...(dayBeforeReminder
      ? openItems.map(item => planItemReminder(item, options))
      : []),
  ].sort((first, second) => first.fireAt - second.fireAt);
}

/** Returns the soonest reminders that fit, always with the next Sunday's. */
export function selectUpcomingReminders(
  planned: Reminder[],
  now: number,
): Reminder[] {
  const upcoming = planned.filter(({ fireAt }) => fireAt > now);
  const nextSunday = upcoming.find(({ itemId }) => itemId === null);
  const byPriority = nextSunday
    ? [nextSunday, ...upcoming.filter(reminder => reminder !== nextSunday)]
    : upcoming;
  return byPriority.slice(0, MAX_SCHEDULED_COUNT);
}

/** Returns the calls that bring the device from `existing` to `planned`. */
export function diffReminders(
  planned: Reminder[],
  existing: Reminder[],
  now: number,
): { toCancel: Reminder[]; toSchedule: Reminder[] } {
  const upcoming = selectUpcomingReminders(planned, now);
  // These are kept: they are displayed, or Android is delivering them late.
  const past = planned.filter(({ fireAt }) => fireAt <= now);
  const validById = indexById([...past, ...upcoming]);
  const existingById = indexById(existing);
  return {
    toCancel: existing.filter(({ id }) => !validById.has(id)),
    toSchedule: upcoming.filter(
      reminder =>
        reminder.fireAt > now + MIN_LEAD_TIME_MS &&
        !isDeepEqual(reminder, existingById.get(reminder.id)),
    ),
  };
}
