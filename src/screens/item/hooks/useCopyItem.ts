import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { getChildRowProps } from '../../../components/common/childRow';
import { useCore } from '../../../hooks/useCore';
import { useDialogs } from '../../../hooks/useDialogs';
import { useRunCommand } from '../../../hooks/useRunCommand';
import { formatList } from '../../../i18n/format';
import type { Item } from '../../../types/items';

export function useCopyItem() {
  const { t } = useTranslation();
  const core = useCore();
  const { chooseMany } = useDialogs();
  const { runUndoableCommand } = useRunCommand();

  return useCallback(
    async (item: Item) => {
      const siblings = core.store
        .getState()
        .children.filter(child => child.id !== item.childId);
      const recipients = await chooseMany({
        title: t('item.actions.copy'),
        message: item.title,
        options: siblings.map(child => ({
          value: child,
          ...getChildRowProps(child),
        })),
        initialValues: siblings.length === 1 ? siblings : [],
        confirmLabel: t('item.copy.confirm'),
      });
      if (recipients) {
        const childIds = recipients.map(child => child.id);
        const names = formatList(recipients.map(child => child.name));
        await runUndoableCommand(
          () => core.items.copyItem(item.id, childIds),
          t('item.toasts.copied', { names }),
        );
      }
    },
    [t, core, chooseMany, runUndoableCommand],
  );
}
