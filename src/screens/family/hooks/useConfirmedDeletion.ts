import { useTranslation } from 'react-i18next';
import { useDialogs } from '../../../hooks/useDialogs';
import type { Deletion } from '../components/EditorScreen';

/** Returns a function that puts a delete command behind a confirmation. */
export function useConfirmedDeletion() {
  const { t } = useTranslation();
  const { confirmAction } = useDialogs();

  return (
    name: string,
    message: string,
    command: () => Promise<void>,
  ): Deletion => ({
    name,
    async requestCommand() {
      const isConfirmed = await confirmAction({
        title: t('family.deleteQuestion', { name }),
        message,
        confirmLabel: t('common.delete'),
        isDestructive: true,
      });
      return isConfirmed && command;
    },
  });
}
