import { useToday } from '../../hooks/useCore';
import { useDialogs } from '../../hooks/useDialogs';
import { formatDate } from '../../i18n/format';
import type { IsoDate } from '../../types/dates';
import type { FieldProps } from './Field';
import { SelectField } from './SelectField';

interface DateFieldProps extends FieldProps {
  date: IsoDate | null;
  /** Where the picker opens while `date` is `null`. Defaults to today. */
  suggestedDate?: IsoDate;
  placeholder?: string;
  onChange(date: IsoDate): void;
  /** Makes the field optional. */
  onClear?(): void;
}

export function DateField({
  date,
  suggestedDate,
  onChange,
  ...fieldProps
}: DateFieldProps) {
  const today = useToday();
  const { pickDate } = useDialogs();

  async function openPicker() {
    const pickedDate = await pickDate(
      fieldProps.label,
      date ?? suggestedDate ?? today,
    );
    if (pickedDate !== undefined) {
      onChange(pickedDate);
    }
  }

  return (
    <SelectField
      {...fieldProps}
      isOptional={fieldProps.onClear !== undefined}
      icon="calendar-outline"
      value={date && formatDate(date, today)}
      onPress={openPicker}
    />
  );
}
