import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useCalendarActions } from '../../../hooks/useCalendarActions';
import { useCore } from '../../../hooks/useCore';
import { useOverlay } from '../../../hooks/useOverlay';
import { useRunCommand } from '../../../hooks/useRunCommand';
import {
  isAllowedWhenReadOnly,
  type ItemActionName,
} from '../../../planner/itemActions';
import { formatItemMessage } from '../../../planner/messages';
import type { Item } from '../../../types/items';
import { addDaysToDate } from '../../../utils/dates';
import { ItemActionSheet } from '../components/ItemActionSheet';
import { useAssignItem } from './useAssignItem';
import { useBulkActions } from './useBulkActions';
import { useCopyItem } from './useCopyItem';
import { useRemoveActions } from './useRemoveActions';
import { useSendMessage } from './useSendMessage';

export type ItemActions = ReturnType<typeof useItemActions>;

/** Everything a row can do. The result is stable: create it once for a list. */
export function useItemActions() {
  const { store } = useCore();
  const navigation = useNavigation();
  const showOverlay = useOverlay();
  const { requireWriteAccess } = useRunCommand();
  const bulkActions = useBulkActions();
  const removeActions = useRemoveActions();
  const calendarActions = useCalendarActions();
  const assignItem = useAssignItem();
  const copyItem = useCopyItem();
  const sendMessage = useSendMessage();

  return useMemo(() => {
    const handlers: Record<ItemActionName, (item: Item) => unknown> = {
      complete: item => bulkActions.completeItems([item]),
      reopen: item => bulkActions.reopenItems([item]),
      moveToTomorrow: item =>
        bulkActions.moveItems([item], addDaysToDate(store.getState().today, 1)),
      reschedule: item => bulkActions.rescheduleItems([item]),
      skip: removeActions.skipItem,
      edit: item => navigation.navigate('ItemEditor', { itemId: item.id }),
      assign: assignItem,
      addToCalendar: calendarActions.addItemToCalendar,
      removeFromCalendar: calendarActions.removeFromCalendar,
      send: item => sendMessage(formatItemMessage(item, store.getState())),
      copy: copyItem,
      delete: removeActions.deleteItem,
    };

    async function runAction(action: ItemActionName, item: Item) {
      if (isAllowedWhenReadOnly(action) || requireWriteAccess()) {
        await handlers[action](item);
      }
    }

    async function openActionSheet(item: Item) {
      const action = await showOverlay<ItemActionName>(close => (
        <ItemActionSheet item={item} onClose={close} />
      ));
      if (action) {
        await runAction(action, item);
      }
    }

    function openDetail(item: Item) {
      navigation.navigate('ItemDetail', { itemId: item.id });
    }

    return { ...bulkActions, runAction, openActionSheet, openDetail };
  }, [
    store,
    navigation,
    showOverlay,
    requireWriteAccess,
    bulkActions,
    removeActions,
    calendarActions,
    assignItem,
    copyItem,
    sendMessage,
  ]);
}
