import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import {
  MAX_FONT_SCALE,
  type Palette,
  RADIUS,
  SPACING,
} from '../../constants/theme';
import { useThemedStyles } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

const TILE_MARGIN = 2;

interface OptionTileProps {
  role: 'radio' | 'checkbox';
  label: string;
  accessibilityLabel?: string;
  icon?: ReactNode;
  /** Makes the tile one of seven equal columns, instead of fitting its label. */
  isCalendarCell?: boolean;
  isSelected: boolean;
  onPress(): void;
}

export function OptionTile({
  role,
  label,
  accessibilityLabel = label,
  icon,
  isCalendarCell = false,
  isSelected,
  onPress,
}: OptionTileProps) {
  const styles = useThemedStyles(createStyles);
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={[
        styles.target,
        isCalendarCell ? styles.calendarCell : styles.flexibleCell,
      ]}
    >
      <View
        style={[
          styles.tile,
          !isCalendarCell && styles.flexibleTile,
          isSelected && styles.selectedTile,
        ]}
      >
        {icon}
        <AppText
          variant="label"
          colour={isSelected ? 'onFill' : 'text'}
          maxFontSizeMultiplier={isCalendarCell ? 1.1 : MAX_FONT_SCALE.content}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

/** Lays tiles out across the full width, wrapping when they do not fit. */
export function OptionTileGroup({ style, ...props }: ViewProps) {
  const styles = useThemedStyles(createStyles);
  return <View {...props} style={[styles.group, style]} />;
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    group: { flexDirection: 'row', flexWrap: 'wrap', margin: -TILE_MARGIN },
    target: { minHeight: 48, padding: TILE_MARGIN },
    calendarCell: { width: '14.28%', minWidth: 0 },
    flexibleCell: { flexGrow: 1 },
    flexibleTile: { minWidth: 52 },
    tile: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      paddingVertical: SPACING.sm,
      borderRadius: RADIUS.field,
      borderWidth: 1,
      borderColor: palette.line,
      backgroundColor: palette.card,
    },
    selectedTile: {
      borderColor: palette.primary,
      backgroundColor: palette.primary,
    },
  });
