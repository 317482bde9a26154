import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useOverlay } from '../../hooks/useOverlay';
import { formatWeekday } from '../../i18n/format';
import type { Weekday } from '../../types/dates';
import { WEEKDAYS } from '../../utils/dates';
import { BottomSheet } from '../dialogs/BottomSheet';
import { Field } from '../forms/Field';
import { OptionTile, OptionTileGroup } from '../forms/OptionTile';
import { SelectField } from '../forms/SelectField';

const MONTH_DAYS = Array.from({ length: 31 }, (_, index) => index + 1);
const SHORTEST_MONTH_LENGTH = 28;

interface WeekdaysFieldProps {
  selectedWeekdays: readonly Weekday[];
  onToggle(weekday: Weekday): void;
}

export function WeekdaysField({
  selectedWeekdays,
  onToggle,
}: WeekdaysFieldProps) {
  const { t } = useTranslation();
  return (
    <Field label={t('item.repeat.weekdays')}>
      <OptionTileGroup>
        {WEEKDAYS.map(weekday => (
          <OptionTile
            key={weekday}
            role="checkbox"
            label={formatWeekday(weekday, 'abbreviated')}
            accessibilityLabel={formatWeekday(weekday)}
            isCalendarCell
            isSelected={selectedWeekdays.includes(weekday)}
            onPress={() => onToggle(weekday)}
          />
        ))}
      </OptionTileGroup>
    </Field>
  );
}

interface MonthDayFieldProps {
  monthDay: number;
  onChange(monthDay: number): void;
}

export function MonthDayField({ monthDay, onChange }: MonthDayFieldProps) {
  const { t } = useTranslation();
  const showOverlay = useOverlay();
  const label = t('item.repeat.monthDay');

  async function pickMonthDay() {
    const pickedDay = await showOverlay<number>(close => (
      <BottomSheet title={label} onClose={close}>
        <OptionTileGroup role="radiogroup" style={styles.sheetGrid}>
          {MONTH_DAYS.map(day => (
            <OptionTile
              key={day}
              role="radio"
              label={String(day)}
              isCalendarCell
              isSelected={day === monthDay}
              onPress={() => close(day)}
            />
          ))}
        </OptionTileGroup>
      </BottomSheet>
    ));
    if (pickedDay !== undefined) {
      onChange(pickedDay);
    }
  }

  return (
    <SelectField
      label={label}
      icon="calendar-number-outline"
      value={String(monthDay)}
      hint={
        monthDay > SHORTEST_MONTH_LENGTH
          ? t('item.repeat.shortMonthHint')
          : undefined
      }
      onPress={pickMonthDay}
    />
  );
}

const styles = StyleSheet.create({
  sheetGrid: { paddingHorizontal: SPACING.sm },
});
