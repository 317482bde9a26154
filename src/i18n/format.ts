import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import type { Day } from 'date-fns';
import type { IsoDate, TimeOfDay, Weekday } from '../types/dates';
import type { Money, Recurrence } from '../types/items';
import { countDaysBetween, timeToLocalDate, toLocalDate } from '../utils/dates';
import { getRegion } from '../utils/locale';
import { i18n } from '.';

const TWELVE_HOUR_REGIONS = ['US', 'CA', 'AU', 'NZ'];

/** Constructing a NumberFormat is slow on Hermes, so each one is reused. */
const currencyFormats = new Map<string, Intl.NumberFormat>();

/** Formats `date` with a date-fns `pattern`. */
export function formatDatePattern(date: IsoDate, pattern: string): string {
  return format(toLocalDate(date), pattern, { locale: enGB });
}

/** Returns "Fri 12 Mar", with the year when it is not that of `today`. */
export function formatDate(date: IsoDate, today: IsoDate): string {
  const isSameYear = date.slice(0, 4) === today.slice(0, 4);
  return formatDatePattern(date, isSameYear ? 'EEE d MMM' : 'EEE d MMM yyyy');
}

/** Returns "Today", "Tomorrow" or "Yesterday", else as `formatDate`. */
export function formatRelativeDate(date: IsoDate, today: IsoDate): string {
  switch (countDaysBetween(today, date)) {
    case -1:
      return i18n.t('common.dates.yesterday');
    case 0:
      return i18n.t('common.dates.today');
    case 1:
      return i18n.t('common.dates.tomorrow');
    default:
      return formatDate(date, today);
  }
}

/** Returns "Mon 15 Feb – Fri 19 Feb", or one date for a single day. */
export function formatDateRange(
  startDate: IsoDate,
  endDate: IsoDate | null,
  today: IsoDate,
): string {
  const start = formatDate(startDate, today);
  return endDate === null || endDate === startDate
    ? start
    : i18n.t('common.dates.range', { start, end: formatDate(endDate, today) });
}

/** Returns "8 days late". */
export function formatDaysLate(date: IsoDate, today: IsoDate): string {
  return i18n.t('common.dates.daysLate', {
    count: countDaysBetween(date, today),
  });
}

/** Returns "Tuesday", "Tue" or "T". */
export function formatWeekday(
  weekday: Weekday,
  width: 'wide' | 'abbreviated' | 'narrow' = 'wide',
): string {
  return enGB.localize.day((weekday % 7) as Day, { width });
}

/** Returns "15:30", or "3:30pm" where the 12-hour clock is usual. */
export function formatTime(time: TimeOfDay, locale: string): string {
  const isTwelveHour = TWELVE_HOUR_REGIONS.includes(getRegion(locale));
  return format(timeToLocalDate(time), isTwelveHour ? 'h:mmaaa' : 'H:mm');
}

/** Returns "£12.50". */
export function formatMoney(
  { minorUnits, currency }: Money,
  locale: string,
): string {
  const key = `${locale} ${currency}`;
  const currencyFormat =
    currencyFormats.get(key) ??
    new Intl.NumberFormat(locale, { style: 'currency', currency });
  currencyFormats.set(key, currencyFormat);
  return currencyFormat.format(minorUnits / 100);
}

/** Returns "Sam, Mia and Theo". */
export function formatList(entries: readonly string[]): string {
  const last = entries.at(-1) ?? '';
  return entries.length > 1
    ? i18n.t('common.list', { head: entries.slice(0, -1).join(', '), last })
    : last;
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(
  parts: readonly (string | null | undefined | false)[],
): string {
  return parts.filter(Boolean).join(' · ');
}

/**
 * Returns "Every Tuesday in term time until Fri 26 Mar". `weekdays` replaces
 * the rule's weekday, to describe several series that differ only in that.
 */
export function formatRecurrence(
  { rule, isTermTimeOnly, endDate }: Recurrence,
  today: IsoDate,
  weekdays?: readonly Weekday[],
): string {
  let text: string =
    rule.frequency === 'monthly'
      ? i18n.t('common.recurrence.monthly', {
          monthDay: enGB.localize.ordinalNumber(rule.monthDay),
        })
      : i18n.t(`common.recurrence.${rule.frequency}`, {
          weekday: formatList(
            (weekdays ?? [rule.weekday]).map(weekday => formatWeekday(weekday)),
          ),
        });
  if (isTermTimeOnly) {
    text = i18n.t('common.recurrence.termTime', { rule: text });
  }
  if (endDate !== null) {
    text = i18n.t('common.recurrence.until', {
      rule: text,
      date: formatDate(endDate, today),
    });
  }
  return text;
}
