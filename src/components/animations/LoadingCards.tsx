import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { type Palette, RADIUS, SPACING } from '../../constants/theme';
import { useThemedStyles } from '../../hooks/useTheme';

const CARD_COUNT = 3;

/** A pulsing skeleton shown while content loads. */
export function LoadingCards() {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const opacity = useSharedValue(1);
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.4, { duration: 800 }), -1, true)),
    [opacity],
  );
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.list, pulseStyle]}
    >
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <View key={index} style={styles.card} />
      ))}
    </Animated.View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    list: { gap: SPACING.md },
    card: {
      height: 76,
      borderRadius: RADIUS.card,
      backgroundColor: palette.line,
    },
  });
