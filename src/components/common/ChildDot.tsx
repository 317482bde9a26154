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

const styles = StyleSheet.create({ dot: { borderRadius: RADIUS.pill } });
