import { useTranslation } from 'react-i18next';
import { useLocale } from '../../hooks/useCore';
import { useDialogs } from '../../hooks/useDialogs';
import { formatTime } from '../../i18n/format';
import type { TimeOfDay } from '../../types/dates';
import { SelectField } from './SelectField';

const SUGGESTED_TIME = '09:00';

interface TimeFieldProps {
  time: TimeOfDay | null;
  onChange(time: TimeOfDay | null): void;
}

/** An item's optional time. */
export function TimeField({ time, onChange }: TimeFieldProps) {
  const { t } = useTranslation();
  const locale = useLocale();
  const { pickTime } = useDialogs();
  const label = t('item.fields.dueTime');

  async function openPicker() {
    const pickedTime = await pickTime(label, time ?? SUGGESTED_TIME);
    if (pickedTime !== undefined) {
      onChange(pickedTime);
    }
  }

  return (
    <SelectField
      label={label}
      isOptional
      icon="time-outline"
      value={time && formatTime(time, locale)}
      placeholder={t('item.editor.noTime')}
      onPress={openPicker}
      onClear={() => onChange(null)}
    />
  );
}
