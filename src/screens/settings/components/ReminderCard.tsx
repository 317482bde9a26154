import { useTranslation } from 'react-i18next';
import { ListCard } from '../../../components/common/Card';
import type { IconName } from '../../../components/common/Icon';
import { ListRow } from '../../../components/common/ListRow';
import { SwitchRow } from '../../../components/common/SwitchRow';
import { useAppState, useCore, useLocale } from '../../../hooks/useCore';
import { useDialogs } from '../../../hooks/useDialogs';
import { useRunCommand } from '../../../hooks/useRunCommand';
import { formatTime } from '../../../i18n/format';
import type { ReminderKind } from '../../../store/reminders';

interface ReminderCardProps {
  kind: ReminderKind;
  icon: IconName;
}

export function ReminderCard({ kind, icon }: ReminderCardProps) {
  const { t } = useTranslation();
  const { reminders, settings } = useCore();
  const locale = useLocale();
  const { pickTime } = useDialogs();
  const { runCommand } = useRunCommand();
  const switchKey = `${kind}Reminder` as const;
  const timeKey = `${kind}Time` as const;
  const isOn = useAppState(state => state.settings[switchKey]);
  const time = useAppState(state => state.settings[timeKey]);
  const timeLabel = t(`reminders.settings.${kind}.time`);

  function toggleReminder() {
    return isOn
      ? settings.updateSettings({ [switchKey]: false })
      : reminders.enableReminder(kind);
  }

  async function changeTime() {
    const pickedTime = await pickTime(timeLabel, time);
    if (pickedTime) {
      await settings.updateSettings({ [timeKey]: pickedTime });
    }
  }

  return (
    <ListCard>
      <SwitchRow
        icon={icon}
        title={t(`reminders.settings.${kind}.title`)}
        subtitle={t(`reminders.settings.${kind}.subtitle`)}
        isOn={isOn}
        onChange={() => runCommand(toggleReminder)}
      />
      {isOn && (
        <ListRow
          icon="time-outline"
          title={timeLabel}
          value={t('reminders.settings.around', {
            time: formatTime(time, locale),
          })}
          hasChevron
          onPress={() => runCommand(changeTime)}
        />
      )}
    </ListCard>
  );
}
