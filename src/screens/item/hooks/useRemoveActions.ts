import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useCore } from '../../../hooks/useCore';
import { useDialogs } from '../../../hooks/useDialogs';
import { useRunCommand } from '../../../hooks/useRunCommand';
import { formatDate } from '../../../i18n/format';
import type { Item } from '../../../types/items';
import { useChooseScope } from './useChooseScope';

export function useRemoveActions() {
  const { t } = useTranslation();
  const core = useCore();
  const { confirmAction } = useDialogs();
  const chooseScope = useChooseScope();
  const { runUndoableCommand } = useRunCommand();

  return useMemo(() => {
    async function skipItem({ id, title, dueDate }: Item) {
      const date = formatDate(dueDate, core.store.getState().today);
      await runUndoableCommand(
        () => core.items.deleteItem(id, 'occurrence'),
        t('item.toasts.skipped', { title, date }),
      );
    }

    async function deleteItem(item: Item) {
      const { id, title } = item;
      // For an occurrence, choosing the scope is the confirmation.
      const isConfirmed =
        item.seriesId !== null ||
        (await confirmAction({
          title: t('item.delete.title', { title }),
          confirmLabel: t('common.delete'),
          isDestructive: true,
        }));
      const scope = isConfirmed && (await chooseScope(item, 'delete'));
      if (scope) {
        await runUndoableCommand(
          () => core.items.deleteItem(id, scope),
          t('item.toasts.deleted', { title }),
        );
      }
    }

    return { skipItem, deleteItem };
  }, [t, core, confirmAction, chooseScope, runUndoableCommand]);
}
