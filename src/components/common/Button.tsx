import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import {
  DISABLED_OPACITY,
  MAX_FONT_SCALE,
  type Palette,
  RADIUS,
  SPACING,
} from '../../constants/theme';
import { usePalette, useThemedStyles } from '../../hooks/useTheme';
import { SpringPressable } from '../animations/SpringPressable';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const COLOUR_BY_VARIANT = {
  primary: 'onFill',
  tinted: 'primary',
  neutral: 'textSecondary',
  plain: 'primary',
  danger: 'onFill',
  plainDanger: 'danger',
} as const;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof COLOUR_BY_VARIANT;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps) {
  const palette = usePalette();
  const styles = useThemedStyles(createStyles);
  const colour = COLOUR_BY_VARIANT[variant];

  return (
    <SpringPressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[variant],
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={palette[colour]} />}
      {!isBusy && icon && <Icon name={icon} size={20} colour={colour} />}
      <AppText
        variant="subheading"
        colour={colour}
        maxFontSizeMultiplier={MAX_FONT_SCALE.pinned}
        style={styles.label}
      >
        {label}
      </AppText>
    </SpringPressable>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    button: {
      minWidth: 100,
      minHeight: 52,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.sm,
      paddingHorizontal: SPACING.md,
      paddingVertical: SPACING.sm,
      borderRadius: RADIUS.card,
    },
    label: { flexShrink: 1, textAlign: 'center' },
    disabled: { opacity: DISABLED_OPACITY },
    primary: { backgroundColor: palette.primary },
    tinted: { backgroundColor: palette.primaryTint },
    neutral: { backgroundColor: palette.cardMuted },
    plain: {},
    danger: { backgroundColor: palette.danger },
    plainDanger: {},
  });
