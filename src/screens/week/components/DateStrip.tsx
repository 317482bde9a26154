import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Touchable } from '../../../components/common/Touchable';
import { type Palette, RADIUS, SPACING } from '../../../constants/theme';
import { useToday } from '../../../hooks/useCore';
import { useThemedStyles } from '../../../hooks/useTheme';
import { formatDatePattern } from '../../../i18n/format';
import { type DateSection, isOpen } from '../../../planner/week';
import type { IsoDate } from '../../../types/dates';

/** The hero card does not scroll, so its text must leave room for the list. */
export const MAX_HERO_FONT_SCALE = 1.3;
const MAX_DOT_COUNT = 3;

interface DateButtonProps {
  date: IsoDate;
  openCount: number;
  onPress(date: IsoDate): void;
}

const DateButton = memo(function DateButtonContent({
  date,
  openCount,
  onPress,
}: DateButtonProps) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const isToday = date === useToday();
  const textProps = {
    colour: isToday ? 'heroEnd' : 'onHero',
    maxFontSizeMultiplier: MAX_HERO_FONT_SCALE,
  } as const;
  const labelParts = [
    isToday && t('common.dates.today'),
    formatDatePattern(date, 'EEEE d MMMM'),
    openCount > 0 && t('week.toDo', { count: openCount }),
  ];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => onPress(date)}
      style={[styles.button, isToday && styles.todayButton]}
    >
      <AppText variant="caption" {...textProps}>
        {formatDatePattern(date, 'EEEEE')}
      </AppText>
      <AppText variant="subheading" {...textProps}>
        {formatDatePattern(date, 'd')}
      </AppText>
      <View style={styles.dots}>
        {Array.from(
          { length: Math.min(openCount, MAX_DOT_COUNT) },
          (_, index) => (
            <View
              key={index}
              style={[styles.dot, isToday && styles.todayDot]}
            />
          ),
        )}
      </View>
    </Touchable>
  );
});

interface DateStripProps {
  sections: readonly DateSection[];
  onSelectDate(date: IsoDate): void;
}

/** Monday to Sunday, with a dot for each open item. */
export function DateStrip({ sections, onSelectDate }: DateStripProps) {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.strip}>
      {sections.map(({ date, items }, index) => (
        <DateButton
          key={index}
          date={date}
          openCount={items.filter(isOpen).length}
          onPress={onSelectDate}
        />
      ))}
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    strip: { flexDirection: 'row' },
    button: {
      flex: 1,
      minWidth: 0,
      alignItems: 'center',
      paddingVertical: 6,
      borderRadius: RADIUS.card,
    },
    todayButton: { backgroundColor: palette.onHero },
    dots: { height: SPACING.xs, marginTop: 2, flexDirection: 'row', gap: 2 },
    dot: {
      width: SPACING.xs,
      borderRadius: RADIUS.pill,
      backgroundColor: palette.onHero,
    },
    todayDot: { backgroundColor: palette.heroEnd },
  });
