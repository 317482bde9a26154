import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppState } from '../hooks/useCore';
import { useToast } from '../hooks/useToast';

/** Reports unreadable settings, because their defaults turn the reminders off. */
export function useSettingsWarning(): void {
  const { t } = useTranslation();
  const showToast = useToast();
  const hadUnreadableSettings = useAppState(
    state => state.hadUnreadableSettings,
  );

  useEffect(() => {
    if (hadUnreadableSettings) {
      showToast({ message: t('settings.unreadable') });
    }
  }, [hadUnreadableSettings, showToast, t]);
}
