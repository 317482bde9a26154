import { useTranslation } from 'react-i18next';
import { Icon } from '../../../components/common/Icon';
import type { ChoiceOption } from '../../../components/dialogs/ChoiceSheet';
import { useAppState, useLocale, useToday } from '../../../hooks/useCore';
import { useDialogs } from '../../../hooks/useDialogs';
import { formatDaysLate } from '../../../i18n/format';
import { describeOverdueGroup } from '../../../i18n/formatWeek';
import { isDateBound, type OverdueGroup } from '../../../planner/overdue';
import { getLastDate } from '../../../planner/week';
import { ChecklistRow } from '../../item/components/ChecklistRow';
import { createChildDetail } from '../../item/components/DetailLine';
import { ICON_BY_ACTION } from '../../item/components/ItemActionList';
import type { ItemActions } from '../../item/hooks/useItemActions';

interface OverdueGroupRowProps {
  group: OverdueGroup;
  actions: ItemActions;
  isExpanded: boolean;
  onToggleExpanded(): void;
}

/** One row for the missed occurrences of a series, or for several past events. */
export function OverdueGroupRow({
  group,
  actions,
  isExpanded,
  onToggleExpanded,
}: OverdueGroupRowProps) {
  const { t } = useTranslation();
  const today = useToday();
  const { chooseOne } = useDialogs();
  const children = useAppState(state => state.children);
  const { title, quantity } = describeOverdueGroup(group, useLocale());
  const { items } = group;
  const [oldestItem] = items;
  const childIds = new Set(items.map(item => item.childId));
  const chevron = isExpanded ? 'chevron-up' : 'chevron-down';

  const completeAll = () => actions.completeItems(items);
  const rescheduleAll = items.some(isDateBound)
    ? undefined
    : () => actions.rescheduleItems(items);

  async function openActionSheet() {
    const count = items.length;
    const options: ChoiceOption<() => unknown>[] = [
      {
        value: onToggleExpanded,
        title: t(isExpanded ? 'week.overdue.collapse' : 'week.overdue.expand'),
        icon: chevron,
      },
      {
        value: completeAll,
        title: t('week.overdue.completeAll', { count }),
        icon: ICON_BY_ACTION.complete,
      },
    ];
    if (rescheduleAll) {
      options.push({
        value: rescheduleAll,
        title: t('week.overdue.rescheduleAll', { count }),
        icon: ICON_BY_ACTION.reschedule,
      });
    }
    const runChoice = await chooseOne({ title, options });
    await runChoice?.();
  }

  return (
    <ChecklistRow
      title={title}
      kind={oldestItem.kind}
      state="overdue"
      details={[
        ...children.filter(({ id }) => childIds.has(id)).map(createChildDetail),
        quantity !== '' && { text: quantity },
        { text: formatDaysLate(getLastDate(oldestItem), today), isLate: true },
      ]}
      trailing={<Icon name={chevron} size={16} colour="textSecondary" />}
      isExpanded={isExpanded}
      onPress={onToggleExpanded}
      onLongPress={openActionSheet}
      onToggle={completeAll}
      onReschedule={rescheduleAll}
    />
  );
}
