import { useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const TIMING = { duration: 220, easing: Easing.out(Easing.cubic) };

interface FadeUpProps extends ViewProps {
  /** The vertical travel, in points. */
  distance?: number;
}

/** Fades and slides its content in on mount. */
export function FadeUp({ distance = 12, style, ...props }: FadeUpProps) {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, TIMING)), [progress]);

  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * distance }],
  }));

  return <Animated.View {...props} style={[style, entranceStyle]} />;
}
