import { i18n } from '../i18n';
import { formatDate, formatDatePattern } from '../i18n/format';
import { formatWeekRange } from '../i18n/formatWeek';
import type { IsoDate } from '../types/dates';
import type { Adult, Child } from '../types/family';
import type { Item } from '../types/items';
import type { MessageFormat } from '../types/settings';
import { getWeekStart } from '../utils/dates';
import { isOpen, isOverdue } from './week';

export interface MessageContext {
  today: IsoDate;
  children: readonly Child[];
  adults: readonly Adult[];
}

export interface WeekMessageInput {
  weekStart: IsoDate;
  weekItems: readonly Item[];
  overdueItems: readonly Item[];
  format: MessageFormat;
}

/** Returns "Tue 11", with the month when neither `today` nor `weekStart` implies it. */
function formatLineDate(date: IsoDate, today: IsoDate, weekStart: IsoDate) {
  const isMonthImplied =
    date.slice(0, 7) === today.slice(0, 7) || getWeekStart(date) === weekStart;
  return isMonthImplied
    ? formatDatePattern(date, 'EEE d')
    : formatDate(date, today);
}

function formatLine(
  item: Item,
  { today, children, adults }: MessageContext,
  { weekStart, format }: Pick<WeekMessageInput, 'weekStart' | 'format'>,
): string {
  const start = formatLineDate(item.dueDate, today, weekStart);
  const end = item.endDate && formatLineDate(item.endDate, today, weekStart);
  const assignee = adults.find(adult => adult.id === item.assigneeId);
  return [
    i18n.t(`messages.${format}Line`, {
      date: end ? i18n.t('messages.dateRange', { start, end }) : start,
      child: children.find(child => child.id === item.childId)?.name ?? '',
      title: item.title,
    }),
    format === 'byChild' &&
      isOverdue(item, today) &&
      i18n.t('messages.overdue'),
    assignee && i18n.t('messages.assigned', { name: assignee.name }),
  ]
    .filter(Boolean)
    .join(' ');
}

/** Returns "Tue 11 — Sam: PE kit (assigned: Alex)". */
export function formatItemMessage(item: Item, context: MessageContext): string {
  const weekStart = getWeekStart(context.today);
  return formatLine(item, context, { weekStart, format: 'byDay' });
}

/** Lists the overdue and open items, or returns `null` if there are none. */
export function formatWeekMessage(
  input: WeekMessageInput,
  context: MessageContext,
): string | null {
  const openItems = input.weekItems.filter(isOpen);
  const allItems = [...input.overdueItems, ...openItems];
  if (allItems.length === 0) {
    return null;
  }

  const formatSection = (heading: string, items: readonly Item[]) =>
    items.length > 0 &&
    [heading, ...items.map(item => formatLine(item, context, input))].join(
      '\n',
    );

  const weekRange = formatWeekRange(input.weekStart, context.today);
  const sections =
    input.format === 'byDay'
      ? [
          formatSection(i18n.t('week.overdue.title'), input.overdueItems),
          formatSection(weekRange, openItems),
        ]
      : [
          weekRange,
          ...context.children.map(child =>
            formatSection(
              child.name,
              allItems.filter(item => item.childId === child.id),
            ),
          ),
        ];
  return sections.filter(Boolean).join('\n\n');
}
