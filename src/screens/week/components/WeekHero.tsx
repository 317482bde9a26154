import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { GradientCard } from '../../../components/common/GradientCard';
import { Icon, type IconName } from '../../../components/common/Icon';
import { Touchable } from '../../../components/common/Touchable';
import { type Palette, RADIUS, SPACING } from '../../../constants/theme';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useAppState, useLocale, useToday } from '../../../hooks/useCore';
import { useThemedStyles } from '../../../hooks/useTheme';
import { joinDetails } from '../../../i18n/format';
import {
  formatRelativeWeek,
  formatTotalsToPay,
  formatWeekRange,
} from '../../../i18n/formatWeek';
import { type DateSection, isOpen } from '../../../planner/week';
import type { IsoDate } from '../../../types/dates';
import { useFilteredItems } from '../hooks/useFilteredItems';
import { useWeekActions } from '../hooks/useWeekActions';
import { DateStrip, MAX_HERO_FONT_SCALE } from './DateStrip';

interface HeroButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
}

function HeroButton({ icon, label, onPress }: HeroButtonProps) {
  const styles = useThemedStyles(createStyles);
  return (
    <Touchable aria-label={label} onPress={onPress}>
      <View style={styles.buttonTile}>
        <Icon name={icon} size={20} colour="onHero" />
      </View>
    </Touchable>
  );
}

interface WeekHeroProps {
  sections: readonly DateSection[];
  onSelectDate(date: IsoDate): void;
}

export function WeekHero({ sections, onSelectDate }: WeekHeroProps) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const today = useToday();
  const locale = useLocale();
  const weekStart = useAppState(state => state.weekStart);
  const weekItems = useFilteredItems('weekItems');
  const hasOverdueItems = useFilteredItems('overdueItems').length > 0;
  const { shiftWeek, sendWeek } = useWeekActions();
  const title = formatWeekRange(weekStart, today);
  useAnnouncement(title);

  const openItems = weekItems.filter(isOpen);
  const summary = joinDetails([
    formatRelativeWeek(weekStart, today),
    openItems.length > 0
      ? t('week.toDo', { count: openItems.length })
      : weekItems.length > 0 && !hasOverdueItems && t('week.allDone'),
    formatTotalsToPay(openItems, locale),
  ]);

  return (
    <GradientCard style={styles.card}>
      <View style={styles.titleRow}>
        <AppText
          role="heading"
          variant="heading"
          colour="onHero"
          maxFontSizeMultiplier={MAX_HERO_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
        <HeroButton
          icon="chevron-back"
          label={t('week.previous')}
          onPress={() => shiftWeek(-1)}
        />
        <HeroButton
          icon="chevron-forward"
          label={t('week.next')}
          onPress={() => shiftWeek(1)}
        />
        <HeroButton
          icon="share-outline"
          label={t('week.send')}
          onPress={sendWeek}
        />
      </View>
      <AppText
        variant="detail"
        colour="onHero"
        maxFontSizeMultiplier={MAX_HERO_FONT_SCALE}
        style={styles.summary}
      >
        {summary}
      </AppText>
      <DateStrip sections={sections} onSelectDate={onSelectDate} />
    </GradientCard>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    card: {
      marginHorizontal: SPACING.lg,
      marginTop: SPACING.sm,
      marginBottom: SPACING.xs,
      padding: SPACING.sm,
    },
    titleRow: { flexDirection: 'row', alignItems: 'center' },
    title: { flex: 1, paddingLeft: SPACING.sm },
    summary: {
      marginTop: -SPACING.xs,
      marginBottom: SPACING.sm,
      paddingHorizontal: SPACING.sm,
    },
    buttonTile: {
      width: 38,
      height: 38,
      alignSelf: 'center',
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.field,
      backgroundColor: palette.heroControl,
    },
  });
