import { sumAmountsByCurrency } from '../planner/money';
import type { OverdueGroup } from '../planner/overdue';
import type { IsoDate } from '../types/dates';
import type { Item } from '../types/items';
import { countDaysBetween, getWeekRange, getWeekStart } from '../utils/dates';
import { isDeepEqual } from '../utils/equality';
import { i18n } from '.';
import { formatDatePattern, formatMoney, joinDetails } from './format';

/** Returns "8 – 14 March" or "29 Mar – 4 Apr", with the year if not this one. */
export function formatWeekRange(weekStart: IsoDate, today: IsoDate): string {
  const { startDate, endDate } = getWeekRange(weekStart);
  const isOneMonth = startDate.slice(0, 7) === endDate.slice(0, 7);
  const isThisYear = [startDate, endDate].some(date =>
    date.startsWith(today.slice(0, 4)),
  );
  const endPattern = isOneMonth ? 'd MMMM' : 'd MMM';
  return i18n.t('common.dates.range', {
    start: formatDatePattern(startDate, isOneMonth ? 'd' : 'd MMM'),
    end: formatDatePattern(endDate, isThisYear ? endPattern : 'd MMM yyyy'),
  });
}

/** Returns "This week", "Next week" or "3 weeks ago". */
export function formatRelativeWeek(weekStart: IsoDate, today: IsoDate): string {
  const weekOffset = countDaysBetween(getWeekStart(today), weekStart) / 7;
  return weekOffset === 0
    ? i18n.t('week.thisWeek')
    : i18n.t(weekOffset > 0 ? 'week.weeksAhead' : 'week.weeksAgo', {
        count: Math.abs(weekOffset),
      });
}

/** Returns "£13.50 + €5.00", or "" if no item has an amount. */
function formatTotals(items: readonly Item[], locale: string): string {
  return sumAmountsByCurrency(items)
    .map(total => formatMoney(total, locale))
    .join(' + ');
}

/** Returns "£13.50 to pay", or "" if no item has an amount. */
export function formatTotalsToPay(
  items: readonly Item[],
  locale: string,
): string {
  const amount = formatTotals(items, locale);
  return amount && i18n.t('week.toPay', { amount });
}

/** `quantity` is "2 × £12.00", "4 missed", a total, or "". */
export function describeOverdueGroup(
  { type, items }: OverdueGroup,
  locale: string,
) {
  const count = items.length;
  if (type === 'events') {
    return {
      title: i18n.t('week.overdue.pastEvents', { count }),
      quantity: formatTotals(items, locale),
    };
  }
  const [{ title, amount }] = items;
  const quantity =
    amount && items.every(item => isDeepEqual(item.amount, amount))
      ? i18n.t('week.overdue.repeatedAmount', {
          count,
          amount: formatMoney(amount, locale),
        })
      : joinDetails([
          i18n.t('week.overdue.missed', { count }),
          formatTotals(items, locale),
        ]);
  return { title, quantity };
}
