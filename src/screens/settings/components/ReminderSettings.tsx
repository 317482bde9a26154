import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/common/Notice';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { useAppState, useCore } from '../../../hooks/useCore';
import { ReminderCard } from './ReminderCard';

export function ReminderSettings() {
  const { t } = useTranslation();
  const { links } = useCore().services;
  const isDenied = useAppState(
    ({ settings, reminders }) =>
      settings.hasRequestedNotifications && !reminders.hasPermission,
  );

  return (
    <>
      <SectionHeader title={t('reminders.heading')} />
      {isDenied && (
        <Notice
          icon="notifications-off-outline"
          message={t('reminders.settings.denied')}
          action={{
            label: t('reminders.settings.turnOn'),
            onPress: () => links.openAppSettings(),
          }}
        />
      )}
      <ReminderCard kind="sunday" icon="moon-outline" />
      <ReminderCard kind="dayBefore" icon="sunny-outline" />
    </>
  );
}
