import { useTranslation } from 'react-i18next';
import { useCore } from '../../../hooks/useCore';
import { useOpenEditor } from '../../../hooks/useOpenEditor';
import { useRunCommand } from '../../../hooks/useRunCommand';
import { useToast } from '../../../hooks/useToast';
import { formatWeekMessage } from '../../../planner/messages';
import { filterItemsByChild } from '../../../planner/week';
import type { IsoDate } from '../../../types/dates';
import { getLatestDate } from '../../../utils/dateOrder';
import { addDaysToDate } from '../../../utils/dates';
import { useSendMessage } from '../../item/hooks/useSendMessage';

export function useWeekActions() {
  const { t } = useTranslation();
  const { store, week } = useCore();
  const { runCommand } = useRunCommand();
  const openEditor = useOpenEditor();
  const sendMessage = useSendMessage();
  const showToast = useToast();

  function showWeek(date: IsoDate) {
    return runCommand(() => week.showWeek(date), t('common.loadFailed'));
  }

  function shiftWeek(weekCount: number) {
    return showWeek(addDaysToDate(store.getState().weekStart, 7 * weekCount));
  }

  function filterByChild(childId: string | null) {
    return runCommand(
      () => week.setChildFilter(childId),
      t('common.loadFailed'),
    );
  }

  /** Opens the editor for the filtered child, by default in the week in view. */
  function addItem(date?: IsoDate) {
    const { today, weekStart, childFilterId } = store.getState();
    openEditor('ItemEditor', {
      initialFields: {
        dueDate: date ?? getLatestDate([today, weekStart]),
        ...(childFilterId !== null && { childId: childFilterId }),
      },
    });
  }

  async function sendWeek() {
    const state = store.getState();
    const message = formatWeekMessage(
      {
        weekStart: state.weekStart,
        weekItems: filterItemsByChild(state.weekItems, state.childFilterId),
        overdueItems: filterItemsByChild(
          state.overdueItems,
          state.childFilterId,
        ),
        format: state.settings.messageFormat,
      },
      state,
    );
    if (message === null) {
      showToast({ message: t('messages.nothingToSend') });
    } else {
      await sendMessage(message);
    }
  }

  return { showWeek, shiftWeek, filterByChild, addItem, sendWeek };
}
