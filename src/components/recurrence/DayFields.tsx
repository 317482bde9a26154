import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type Palette, RADIUS, SPACING } from '../../constants/theme';
import { useOverlay } from '../../hooks/useOverlay';
import { useThemedStyles } from '../../hooks/useTheme';
import { formatWeekday } from '../../i18n/format';
import type { Weekday } from '../../types/dates';
import { WEEKDAYS } from '../../utils/dates';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { BottomSheet } from '../dialogs/BottomSheet';
import { Field } from '../forms/Field';
import { SelectField } from '../forms/SelectField';

const MONTH_DAYS = Array.from({ length: 31 }, (_, index) => index + 1);
const SHORTEST_MONTH_LENGTH = 28;

interface DayCellProps {
  role: 'radio' | 'checkbox';
  label: string;
  accessibilityLabel?: string;
  isSelected: boolean;
  onPress(): void;
}

/** One cell of a seven-column grid. */
function DayCell({
  role,
  label,
  accessibilityLabel = label,
  isSelected,
  onPress,
}: DayCellProps) {
  const styles = useThemedStyles(createStyles);
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={styles.cell}
    >
      <View style={[styles.tile, isSelected && styles.selectedTile]}>
        <AppText
          variant="label"
          colour={isSelected ? 'onFill' : 'text'}
          maxFontSizeMultiplier={1.1}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

interface WeekdaysFieldProps {
  selectedWeekdays: readonly Weekday[];
  onToggle(weekday: Weekday): void;
}

export function WeekdaysField({
  selectedWeekdays,
  onToggle,
}: WeekdaysFieldProps) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  return (
    <Field label={t('item.repeat.weekdays')}>
      <View style={styles.grid}>
        {WEEKDAYS.map(weekday => (
          <DayCell
            key={weekday}
            role="checkbox"
            label={formatWeekday(weekday, 'abbreviated')}
            accessibilityLabel={formatWeekday(weekday)}
            isSelected={selectedWeekdays.includes(weekday)}
            onPress={() => onToggle(weekday)}
          />
        ))}
      </View>
    </Field>
  );
}

interface MonthDayFieldProps {
  monthDay: number;
  onChange(monthDay: number): void;
}

export function MonthDayField({ monthDay, onChange }: MonthDayFieldProps) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const showOverlay = useOverlay();
  const label = t('item.repeat.monthDay');

  async function pickMonthDay() {
    const pickedDay = await showOverlay<number>(close => (
      <BottomSheet title={label} onClose={close}>
        <View style={[styles.grid, styles.sheetGrid]}>
          {MONTH_DAYS.map(day => (
            <DayCell
              key={day}
              role="radio"
              label={String(day)}
              isSelected={day === monthDay}
              onPress={() => close(day)}
            />
          ))}
        </View>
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

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -2 },
    sheetGrid: { marginHorizontal: SPACING.sm },
    cell: { width: '14.28%', minWidth: 0, minHeight: 48, padding: 2 },
    tile: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.field,
      borderWidth: 1,
      borderColor: palette.line,
      backgroundColor: palette.card,
    },
    selectedTile: {
      borderColor: palette.primary,
      backgroundColor: palette.primary,
    },
  });
