import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate } from '../i18n/format';
import { SERIES_WEEK_COUNT } from '../planner/calendar';
import { isOpen } from '../planner/week';
import type { Item } from '../types/items';
import { useCalendarAccess } from './useCalendarAccess';
import { useCore } from './useCore';
import { useDialogs } from './useDialogs';
import { useRunCommand } from './useRunCommand';
import { useToast } from './useToast';

/** Whether a repeating item stands for itself or for its whole series. */
type CalendarScope = 'occurrence' | 'series';

/** The complete calendar flows, with their dialogs and toasts. None rejects. */
export function useCalendarActions() {
  const { t } = useTranslation();
  const { calendar, store } = useCore();
  const { requireCalendar, requirePermission } = useCalendarAccess();
  const { chooseOne } = useDialogs();
  const { runCommand, requireWriteAccess } = useRunCommand();
  const showToast = useToast();

  return useMemo(() => {
    /** `flow` resolves to its toast message, or `null` if it did nothing. */
    async function runFlow(flow: () => Promise<string | null>) {
      const result = await runCommand(flow, t('calendar.failed'));
      if (result.ok && result.value) {
        showToast({ message: result.value });
      }
    }

    function chooseScope(item: Item, action: 'add' | 'remove') {
      return chooseOne<CalendarScope>({
        title: t(`calendar.${action}.title`),
        options: [
          {
            value: 'occurrence',
            icon: 'today-outline',
            title: t('calendar.occurrence'),
            subtitle: formatDate(item.dueDate, store.getState().today),
          },
          {
            value: 'series',
            icon: 'repeat-outline',
            title: t(`calendar.${action}.series`),
            subtitle: t(`calendar.${action}.seriesDetail`, {
              weekCount: SERIES_WEEK_COUNT,
            }),
          },
        ],
      });
    }

    async function addItems(items: Item[], scope: CalendarScope) {
      if (items.length === 0) {
        return t('calendar.add.nothing');
      }
      const target = requireWriteAccess() && (await requireCalendar());
      if (!target) {
        return null;
      }
      if (scope === 'series' && items.some(item => item.seriesId)) {
        await calendar.addItemsWithSeries(items);
        return t('calendar.add.seriesDone', { calendar: target.title });
      }
      const count = await calendar.addItems(items);
      return count > 0
        ? t('calendar.add.done', { count, calendar: target.title })
        : t('calendar.add.already');
    }

    async function addItem(item: Item) {
      const scope = item.seriesId
        ? await chooseScope(item, 'add')
        : 'occurrence';
      return scope ? addItems([item], scope) : null;
    }

    async function removeItem(item: Item) {
      const scope =
        item.seriesId && (await calendar.hasSeries(item.seriesId))
          ? await chooseScope(item, 'remove')
          : 'occurrence';
      if (!scope || !(await requirePermission())) {
        return null;
      }
      await (scope === 'series'
        ? calendar.removeSeries(item)
        : calendar.removeItem(item));
      return t('calendar.remove.done');
    }

    return {
      addItemToCalendar: (item: Item) => runFlow(() => addItem(item)),
      addItemsToCalendar: (
        items: Item[],
        scope: CalendarScope = 'occurrence',
      ) => runFlow(() => addItems(items.filter(isOpen), scope)),
      removeFromCalendar: (item: Item) => runFlow(() => removeItem(item)),
    };
  }, [
    calendar,
    chooseOne,
    requireCalendar,
    requirePermission,
    requireWriteAccess,
    runCommand,
    showToast,
    store,
    t,
  ]);
}
