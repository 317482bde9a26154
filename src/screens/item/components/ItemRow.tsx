import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/common/Avatar';
import { useLocale, useToday } from '../../../hooks/useCore';
import { useIsInCalendar } from '../../../hooks/useIsInCalendar';
import {
  formatDateRange,
  formatDaysLate,
  formatMoney,
  formatTime,
} from '../../../i18n/format';
import { getLastDate, isOpen, isOverdue } from '../../../planner/week';
import type { IsoDate } from '../../../types/dates';
import type { Item } from '../../../types/items';
import { countDaysBetween } from '../../../utils/dates';
import type { ItemActions } from '../hooks/useItemActions';
import { useItemPeople } from '../hooks/useItemPeople';
import { ChecklistRow } from './ChecklistRow';
import { createChildDetail, type Details } from './DetailLine';

interface ItemRowProps {
  item: Item;
  actions: ItemActions;
  /** Shows the due date, for a list that has no date headings. */
  hasDate?: boolean;
  /** The date heading above the row, to number a multi-day event's days. */
  sectionDate?: IsoDate;
}

function getRowState(item: Item, today: IsoDate) {
  if (isOverdue(item, today)) {
    return 'overdue';
  }
  return item.isProjected ? 'projected' : item.status;
}

export const ItemRow = memo(function ItemRowContent({
  item,
  actions,
  hasDate = false,
  sectionDate,
}: ItemRowProps) {
  const { t } = useTranslation();
  const today = useToday();
  const locale = useLocale();
  const { child, assignee } = useItemPeople(item);
  const isInCalendar = useIsInCalendar(item);
  const { dueDate, endDate, dueTime, amount, recurrence } = item;
  const state = getRowState(item, today);
  const isLate = state === 'overdue';

  const details: Details = [
    child && createChildDetail(child),
    hasDate && { text: formatDateRange(dueDate, endDate, today) },
    endDate !== null &&
      sectionDate !== undefined && {
        text: t('week.row.dayOfRange', {
          day: countDaysBetween(dueDate, sectionDate) + 1,
          count: countDaysBetween(dueDate, endDate) + 1,
        }),
      },
    dueTime !== null &&
      !isLate &&
      (sectionDate ?? dueDate) === dueDate && {
        text: formatTime(dueTime, locale),
      },
    amount && { text: formatMoney(amount, locale) },
    isLate && { text: formatDaysLate(getLastDate(item), today), isLate },
    recurrence &&
      !isLate && {
        text: t(`item.repeat.${recurrence.rule.frequency}`),
        icon: 'repeat',
      },
    isInCalendar && {
      text: t('week.row.inCalendar'),
      icon: 'calendar-outline',
    },
  ];

  return (
    <ChecklistRow
      title={item.title}
      kind={item.kind}
      state={state}
      details={details}
      trailing={assignee && <Avatar name={assignee.name} />}
      trailingLabel={
        assignee && t('week.row.assignedTo', { name: assignee.name })
      }
      onPress={() => actions.openDetail(item)}
      onLongPress={() => actions.openActionSheet(item)}
      onToggle={() =>
        actions.runAction(isOpen(item) ? 'complete' : 'reopen', item)
      }
      onReschedule={
        isOpen(item) ? () => actions.runAction('reschedule', item) : undefined
      }
    />
  );
});
