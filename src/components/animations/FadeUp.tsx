import { useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const TIMING = { duration: 220, easing: Easing.out(Easing.cubic) };
const TRAVEL_DISTANCE = 12;

/** Fades and slides its content in on mount. */
export function FadeUp({ style, ...props }: ViewProps) {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, TIMING)), [progress]);

  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * TRAVEL_DISTANCE }],
  }));

  return <Animated.View {...props} style={[style, entranceStyle]} />;
}
