import { useId } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { RADIUS } from '../../constants/theme';
import { usePalette } from '../../hooks/useTheme';

export function GradientCard({ style, children, ...props }: ViewProps) {
  const palette = usePalette();
  const gradientId = useId();
  return (
    <View
      {...props}
      style={[styles.card, { backgroundColor: palette.heroEnd }, style]}
    >
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 1 1"
          preserveAspectRatio="none"
        >
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
              <Stop offset="0" stopColor={palette.heroStart} />
              <Stop offset="0.6" stopColor={palette.heroEnd} />
            </LinearGradient>
          </Defs>
          <Rect width="1" height="1" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.hero, overflow: 'hidden' },
});
