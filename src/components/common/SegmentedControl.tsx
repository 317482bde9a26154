import { StyleSheet, View } from 'react-native';
import {
  MAX_FONT_SCALE,
  type Palette,
  RADIUS,
  SPACING,
} from '../../constants/theme';
import { useThemedStyles } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { TAB_ROLE, Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  selectedValue: Value;
  onSelect(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  options,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>) {
  const styles = useThemedStyles(createStyles);
  return (
    <View role="tablist" style={styles.track}>
      {options.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role={TAB_ROLE}
            aria-selected={isSelected}
            onPress={() => onSelect(value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant="label"
                colour={isSelected ? 'onFill' : 'textSecondary'}
                maxFontSizeMultiplier={MAX_FONT_SCALE.pinned}
                style={styles.label}
              >
                {label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      borderRadius: RADIUS.field,
      backgroundColor: palette.primaryTint,
    },
    target: { flex: 1, padding: SPACING.xs },
    segment: {
      flexGrow: 1,
      justifyContent: 'center',
      borderRadius: RADIUS.field - SPACING.xs,
    },
    selected: { backgroundColor: palette.primary },
    label: { textAlign: 'center' },
  });
