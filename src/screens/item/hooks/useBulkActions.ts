import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { ChoiceOption } from '../../../components/dialogs/ChoiceSheet';
import { useCore } from '../../../hooks/useCore';
import { useDialogs } from '../../../hooks/useDialogs';
import { useRunCommand } from '../../../hooks/useRunCommand';
import { formatDate, formatRelativeDate } from '../../../i18n/format';
import type { IsoDate } from '../../../types/dates';
import type { Item } from '../../../types/items';
import { getLatestDate } from '../../../utils/dateOrder';
import { addDaysToDate } from '../../../utils/dates';

const getIds = (items: readonly Item[]) => items.map(item => item.id);

/** A toast names a single item, and counts several. */
function getToastValues(items: readonly Item[]) {
  return { count: items.length, title: items[0]?.title ?? '' };
}

/** The actions that apply to one item or to many. Each offers Undo. */
export function useBulkActions() {
  const { t } = useTranslation();
  const core = useCore();
  const { chooseOne, pickDate } = useDialogs();
  const { runUndoableCommand, requireWriteAccess } = useRunCommand();

  return useMemo(() => {
    async function completeItems(items: readonly Item[]) {
      const result = await runUndoableCommand(
        () => core.items.setItemsDone(getIds(items), true),
        t('item.toasts.completed', getToastValues(items)),
      );
      if (result.ok) {
        core.services.haptics.playSuccess();
      }
    }

    async function reopenItems(items: readonly Item[]) {
      await runUndoableCommand(
        () => core.items.setItemsDone(getIds(items), false),
        t('item.toasts.reopened', getToastValues(items)),
      );
    }

    async function moveItems(items: readonly Item[], dueDate: IsoDate) {
      const date = formatDate(dueDate, core.store.getState().today);
      await runUndoableCommand(
        () => core.items.moveItems(getIds(items), dueDate),
        t('item.toasts.moved', { ...getToastValues(items), date }),
      );
    }

    async function chooseDueDate(items: readonly Item[]) {
      const { today } = core.store.getState();
      const title = t('item.actions.reschedule');
      const shortcuts = [today, addDaysToDate(today, 1)]
        .filter(date => items.some(item => item.dueDate !== date))
        .map<ChoiceOption<IsoDate>>(date => ({
          value: date,
          title: formatRelativeDate(date, today),
          subtitle: formatDate(date, today),
          icon: date === today ? 'today-outline' : 'arrow-forward',
        }));
      const choice = await chooseOne<IsoDate | null>({
        title,
        message: items[0]?.title,
        options: [
          ...shortcuts,
          {
            value: null,
            title: t('item.reschedule.pickDate'),
            icon: 'calendar-number-outline',
          },
        ],
      });
      const dueDates = items.map(item => item.dueDate);
      return choice === null
        ? pickDate(title, getLatestDate([today, ...dueDates]))
        : choice;
    }

    async function rescheduleItems(items: readonly Item[]) {
      const dueDate = requireWriteAccess() && (await chooseDueDate(items));
      if (dueDate) {
        await moveItems(items, dueDate);
      }
    }

    return { completeItems, reopenItems, moveItems, rescheduleItems };
  }, [t, core, chooseOne, pickDate, runUndoableCommand, requireWriteAccess]);
}
