import type { ReactNode } from 'react';
import {
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
  View,
  type ViewProps,
} from 'react-native';
import { type Palette, RADIUS, SPACING } from '../../constants/theme';
import { useThemedStyles } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
  /** "radio" for one of several, "checkbox" for any of several. */
  role?: 'radio' | 'checkbox';
  accessibilityLabel?: string;
  leading?: ReactNode;
}

export function Chip({
  label,
  isSelected,
  onPress,
  role = 'radio',
  accessibilityLabel = label,
  leading,
}: ChipProps) {
  const styles = useThemedStyles(createStyles);
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {leading}
      <AppText
        variant="label"
        colour={isSelected ? 'onFill' : 'text'}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

/** Lays chips out in wrapping rows. */
export function ChipGroup({ style, ...props }: ViewProps) {
  const styles = useThemedStyles(createStyles);
  return <View {...props} style={[styles.group, style]} />;
}

/** Scrolls one row of chips from edge to edge of a padded list. */
export function ChipScroller(props: ScrollViewProps) {
  const styles = useThemedStyles(createStyles);
  return (
    <ScrollView
      {...props}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    />
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    chip: {
      maxWidth: 260,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      paddingHorizontal: SPACING.lg,
      borderRadius: RADIUS.pill,
      borderWidth: 1,
      borderColor: palette.line,
      backgroundColor: palette.card,
    },
    selected: {
      borderColor: palette.primary,
      backgroundColor: palette.primary,
    },
    label: { flexShrink: 1 },
    scroller: { marginHorizontal: -SPACING.lg },
    scrollerContent: {
      alignItems: 'center',
      gap: SPACING.sm,
      paddingHorizontal: SPACING.lg,
    },
    group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  });
