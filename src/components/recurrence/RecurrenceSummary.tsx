import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type Palette, RADIUS, SPACING } from '../../constants/theme';
import { useAppState, useToday } from '../../hooks/useCore';
import { useThemedStyles } from '../../hooks/useTheme';
import { formatDate, formatList, formatRecurrence } from '../../i18n/format';
import { previewOccurrenceDates } from '../../planner/recurrence/preview';
import { getSelectedWeekdays } from '../../planner/recurrenceEditing';
import type { IsoDate } from '../../types/dates';
import type { Item, Recurrence } from '../../types/items';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

const NEXT_DATE_COUNT = 3;

interface RecurrenceSummaryProps {
  recurrences: Recurrence[];
  dueDate: IsoDate;
  item?: Item | null;
  childId: string | null;
}

/** The rule in words, and its next dates. */
export function RecurrenceSummary({
  recurrences,
  dueDate,
  item,
  childId,
}: RecurrenceSummaryProps) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const today = useToday();
  const children = useAppState(state => state.children);
  const holidays = useAppState(state => state.holidays);
  const [recurrence] = recurrences;
  if (!recurrence) {
    return null;
  }

  const nextDates = previewOccurrenceDates(
    {
      item,
      childId: childId ?? '',
      dueDate,
      recurrences,
      today,
      children,
      holidays,
    },
    NEXT_DATE_COUNT,
  ).map(date => formatDate(date, today));

  return (
    <View aria-live="polite" style={styles.summary}>
      <Icon name="repeat" size={20} colour="primary" />
      <View style={styles.text}>
        <AppText variant="label" colour="primary">
          {formatRecurrence(
            recurrence,
            today,
            getSelectedWeekdays(recurrences),
          )}
        </AppText>
        <AppText variant="detail">
          {nextDates.length > 0
            ? t('item.repeat.nextDates', { dates: formatList(nextDates) })
            : t('item.repeat.noDates')}
        </AppText>
      </View>
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    summary: {
      flexDirection: 'row',
      gap: SPACING.sm,
      padding: SPACING.md,
      borderRadius: RADIUS.field,
      backgroundColor: palette.primaryTint,
    },
    text: { flex: 1 },
  });
