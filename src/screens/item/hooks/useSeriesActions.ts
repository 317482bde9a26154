import { useTranslation } from 'react-i18next';
import { useCore, useToday } from '../../../hooks/useCore';
import { useDialogs } from '../../../hooks/useDialogs';
import { useOpenEditor } from '../../../hooks/useOpenEditor';
import { useRunCommand } from '../../../hooks/useRunCommand';
import { formatRecurrence } from '../../../i18n/format';
import type { SeriesSummary } from '../../../types/items';

export function useSeriesActions() {
  const { t } = useTranslation();
  const { items } = useCore();
  const today = useToday();
  const openEditor = useOpenEditor();
  const { chooseOne, confirmAction } = useDialogs();
  const { runUndoableCommand, requireWriteAccess } = useRunCommand();

  function addSeries(childId: string) {
    openEditor('ItemEditor', { initialFields: { childId }, scope: 'future' });
  }

  /** Starts from the template, since the next occurrence may have its own edits. */
  function editSeries({ nextItemId, template }: SeriesSummary) {
    openEditor('ItemEditor', {
      itemId: nextItemId,
      initialFields: template,
      scope: 'future',
    });
  }

  async function stopSeries({ id, template: { title } }: SeriesSummary) {
    const isConfirmed =
      requireWriteAccess() &&
      (await confirmAction({
        title: t('item.series.stopTitle', { title }),
        message: t('item.series.stopMessage'),
        confirmLabel: t('item.series.stop'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      await runUndoableCommand(
        () => items.stopSeries(id),
        t('item.toasts.stopped', { title }),
      );
    }
  }

  async function openSeriesActions(series: SeriesSummary) {
    const runChoice = await chooseOne<(series: SeriesSummary) => unknown>({
      title: series.template.title,
      message: formatRecurrence(series.recurrence, today),
      options: [
        { value: editSeries, title: t('item.actions.edit'), icon: 'pencil' },
        {
          value: stopSeries,
          title: t('item.series.stop'),
          icon: 'stop-circle-outline',
          colour: 'danger',
        },
      ],
    });
    await runChoice?.(series);
  }

  return { addSeries, openSeriesActions };
}
