import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FadeUp } from '../../../components/animations/FadeUp';
import { Button } from '../../../components/common/Button';
import { type Palette, RADIUS, SPACING } from '../../../constants/theme';
import { useAppState, useToday } from '../../../hooks/useCore';
import { useThemedStyles } from '../../../hooks/useTheme';
import { useFloatingOffset } from '../../../hooks/useToast';
import type { TabParamList } from '../../../types/navigation';
import { getWeekStart } from '../../../utils/dates';
import { useWeekActions } from '../hooks/useWeekActions';

/** Returns to the current week, as a press on the selected Week tab does. */
export function ThisWeekButton() {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const navigation = useNavigation<BottomTabNavigationProp<TabParamList>>();
  const today = useToday();
  const weekStart = useAppState(state => state.weekStart);
  const bottom = useFloatingOffset();
  const { showWeek } = useWeekActions();

  const handleTabPress = useEffectEvent(
    () => navigation.isFocused() && showWeek(today),
  );
  useEffect(
    () => navigation.addListener('tabPress', () => handleTabPress()),
    [navigation],
  );

  if (weekStart === getWeekStart(today)) {
    return null;
  }
  return (
    <FadeUp style={[styles.position, { bottom }]}>
      <Button
        label={t('week.backToThisWeek')}
        icon={weekStart > today ? 'return-up-back' : 'return-up-forward'}
        variant="tinted"
        onPress={() => showWeek(today)}
        style={styles.button}
      />
    </FadeUp>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    position: {
      position: 'absolute',
      left: SPACING.lg,
      maxWidth: '68%',
    },
    button: { borderRadius: RADIUS.pill, boxShadow: palette.floatingShadow },
  });
