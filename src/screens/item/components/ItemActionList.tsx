import { useTranslation } from 'react-i18next';
import type { IconName } from '../../../components/common/Icon';
import { ListRow } from '../../../components/common/ListRow';
import { useAppState, useToday } from '../../../hooks/useCore';
import { useIsInCalendar } from '../../../hooks/useIsInCalendar';
import {
  type ItemActionName,
  listItemActions,
} from '../../../planner/itemActions';
import type { Item } from '../../../types/items';

export const ICON_BY_ACTION: Record<ItemActionName, IconName> = {
  complete: 'checkmark-circle-outline',
  reopen: 'arrow-undo-outline',
  moveToTomorrow: 'arrow-forward',
  reschedule: 'time-outline',
  skip: 'play-skip-forward-outline',
  edit: 'pencil',
  assign: 'person-outline',
  addToCalendar: 'calendar-outline',
  removeFromCalendar: 'calendar-clear-outline',
  send: 'paper-plane-outline',
  copy: 'copy-outline',
  delete: 'trash-outline',
};

interface ItemActionListProps {
  item: Item;
  onSelect(action: ItemActionName): void;
}

/** The rows that the action sheet and the detail screen share. */
export function ItemActionList({ item, onSelect }: ItemActionListProps) {
  const { t } = useTranslation();
  const actions = listItemActions(item, {
    today: useToday(),
    hasSibling: useAppState(state => state.children.length > 1),
    isInCalendar: useIsInCalendar(item),
  });

  return actions.map(action => (
    <ListRow
      key={action}
      title={t(`item.actions.${action}`)}
      icon={ICON_BY_ACTION[action]}
      colour={action === 'delete' ? 'danger' : 'text'}
      onPress={() => onSelect(action)}
    />
  ));
}
