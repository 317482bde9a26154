import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/theme';

interface ChildDotProps {
  colour: string;
  size?: number;
}

export function ChildDot({ colour, size = 8 }: ChildDotProps) {
  return (
    <View
      style={[
        styles.dot,
        { width: size, height: size, backgroundColor: colour },
      ]}
    />
  );
}

/** A glyph for use inside text, where it follows the baseline and text size. */
export function InlineChildDot({ colour }: Pick<ChildDotProps, 'colour'>) {
  return (
    <Ionicons
      aria-hidden
      allowFontScaling
      name="ellipse"
      size={10}
      color={colour}
    />
  );
}

const styles = StyleSheet.create({ dot: { borderRadius: RADIUS.pill } });
