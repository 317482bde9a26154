import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { type Palette, RADIUS, SPACING } from '../../../constants/theme';
import { useToday } from '../../../hooks/useCore';
import { useThemedStyles } from '../../../hooks/useTheme';
import { formatDatePattern } from '../../../i18n/format';
import type { IsoDate } from '../../../types/dates';
import { useFilteredItems } from '../hooks/useFilteredItems';

interface DateHeaderProps {
  date: IsoDate;
  isEmpty: boolean;
}

export function DateHeader({ date, isEmpty }: DateHeaderProps) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const isToday = date === useToday();
  const isMuted = isEmpty && !isToday;
  // These are listed under Overdue, which leaves their own date empty.
  const overdueCount = useFilteredItems('overdueItems').filter(
    item => item.dueDate === date,
  ).length;

  return (
    <View style={styles.header}>
      <AppText
        role="heading"
        variant={isMuted ? 'label' : 'subheading'}
        colour={isMuted ? 'textSecondary' : 'text'}
      >
        {formatDatePattern(date, 'EEEE d')}
      </AppText>
      {isToday && (
        <View style={styles.todayBadge}>
          <AppText variant="caption" colour="primary">
            {t('common.dates.today')}
          </AppText>
        </View>
      )}
      {isEmpty && (
        <AppText variant="detail" colour="textSecondary" style={styles.note}>
          {overdueCount > 0
            ? t('week.overdueCount', { count: overdueCount })
            : t('week.nothingDue')}
        </AppText>
      )}
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    header: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: SPACING.sm,
      paddingHorizontal: SPACING.xs,
      paddingVertical: SPACING.sm,
    },
    todayBadge: {
      paddingHorizontal: SPACING.sm,
      paddingVertical: 2,
      borderRadius: RADIUS.pill,
      backgroundColor: palette.primaryTint,
    },
    note: { marginLeft: 'auto' },
  });
