import { StyleSheet } from 'react-native';
import { type Palette, SPACING } from '../../constants/theme';
import { useThemedStyles } from '../../hooks/useTheme';
import { useFloatingOffset } from '../../hooks/useToast';
import { SpringPressable } from '../animations/SpringPressable';
import { Icon } from './Icon';

const BUTTON_SIZE = 56;

/** The bottom padding with which a list scrolls clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = BUTTON_SIZE + 2 * SPACING.lg;

interface FloatingButtonProps {
  label: string;
  onPress(): void;
}

/** The "+" button of a tab screen. It moves above a visible toast. */
export function FloatingButton({ label, onPress }: FloatingButtonProps) {
  const styles = useThemedStyles(createStyles);
  const bottom = useFloatingOffset();
  return (
    <SpringPressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, { bottom }]}
    >
      <Icon name="add" size={30} colour="onFill" />
    </SpringPressable>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    button: {
      position: 'absolute',
      right: SPACING.lg,
      width: BUTTON_SIZE,
      height: BUTTON_SIZE,
      borderRadius: 20,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: palette.primary,
      boxShadow: palette.floatingShadow,
    },
  });
