import { StyleSheet, View } from 'react-native';
import { type Palette, RADIUS } from '../../constants/theme';
import { useThemedStyles } from '../../hooks/useTheme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface CheckMarkProps {
  isChecked: boolean;
  /** "circle" means completed, "square" means selected. */
  shape: 'circle' | 'square';
}

interface CheckboxProps extends CheckMarkProps {
  label: string;
  onToggle(): void;
}

/** The box alone, for use inside another control. */
export function CheckMark({ isChecked, shape }: CheckMarkProps) {
  const styles = useThemedStyles(createStyles);
  return (
    <View
      style={[
        styles.box,
        styles[shape],
        isChecked && styles[`${shape}Checked`],
      ]}
    >
      {isChecked && <Icon name="checkmark-sharp" size={18} colour="onFill" />}
    </View>
  );
}

export function Checkbox({ label, onToggle, isChecked, shape }: CheckboxProps) {
  const styles = useThemedStyles(createStyles);
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      aria-label={label}
      onPress={onToggle}
      style={styles.target}
    >
      <CheckMark isChecked={isChecked} shape={shape} />
    </Touchable>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    target: { alignItems: 'center' },
    box: {
      width: 28,
      height: 28,
      borderWidth: 2,
      borderColor: palette.outline,
      alignItems: 'center',
      justifyContent: 'center',
    },
    circle: { borderRadius: RADIUS.pill },
    square: { borderRadius: 8 },
    circleChecked: {
      borderColor: palette.success,
      backgroundColor: palette.success,
    },
    squareChecked: {
      borderColor: palette.primary,
      backgroundColor: palette.primary,
    },
  });
