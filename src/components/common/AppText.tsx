import { StyleSheet, Text, type TextProps } from 'react-native';
import {
  type ForegroundColour,
  MAX_FONT_SCALE,
  TYPOGRAPHY,
} from '../../constants/theme';
import { usePalette } from '../../hooks/useTheme';

type TextVariant = keyof typeof TYPOGRAPHY;

const MAX_SCALE_BY_VARIANT: Partial<Record<TextVariant, number>> = {
  title: MAX_FONT_SCALE.pinned,
  heading: MAX_FONT_SCALE.heading,
};

interface AppTextProps extends TextProps {
  variant?: TextVariant;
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
      maxFontSizeMultiplier={
        MAX_SCALE_BY_VARIANT[variant] ?? MAX_FONT_SCALE.content
      }
      {...props}
      style={[styles[variant], { color: palette[colour] }, style]}
    />
  );
}

const styles = StyleSheet.create(TYPOGRAPHY);
