import { useTranslation } from 'react-i18next';
import { useCore } from '../../../hooks/useCore';
import { useRunCommand } from '../../../hooks/useRunCommand';

/** Returns a function that deletes the share and resolves to whether it did. */
export function useDiscardShare(shareId: string) {
  const { t } = useTranslation();
  const { imports } = useCore();
  const { runCommand } = useRunCommand();

  return async () => {
    const command = () => imports.discardShare(shareId);
    return (await runCommand(command, t('review.discardFailed'))).ok;
  };
}
