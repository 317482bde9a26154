import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useCore } from '../../../hooks/useCore';
import { useRunCommand } from '../../../hooks/useRunCommand';

/** Returns a function that opens the share sheet and reports a failure. */
export function useSendMessage() {
  const { t } = useTranslation();
  const { shareSheet } = useCore().services;
  const { runCommand } = useRunCommand();

  return useCallback(
    (text: string) =>
      runCommand(() => shareSheet.shareText(text), t('messages.failed')),
    [runCommand, shareSheet, t],
  );
}
