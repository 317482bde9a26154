import { StyleSheet, Text, type TextProps } from 'react-native';
import { type ForegroundColour, TYPOGRAPHY } from '../../constants/theme';
import { usePalette } from '../../hooks/useTheme';

export const MAX_FONT_SCALE = 2;

interface AppTextProps extends TextProps {
  variant?: keyof typeof TYPOGRAPHY;
  colour?: ForegroundColour;
}

export function AppText({
  variant = 'body',
  colour = 'text',
  style,
  ...props
}: AppTextProps) {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[styles[variant], { color: palette[colour] }, style]}
    />
  );
}

const styles = StyleSheet.create(TYPOGRAPHY);
