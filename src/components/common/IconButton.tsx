import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { type ForegroundColour, RADIUS } from '../../constants/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  colour?: ForegroundColour;
  size?: number;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  colour,
  size,
  style,
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, style]}
    >
      <Icon name={icon} colour={colour} size={size} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: RADIUS.field },
});
