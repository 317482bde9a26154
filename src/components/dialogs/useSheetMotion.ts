import { useEffect } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';
import { usePanGesture } from 'react-native-gesture-handler';
import {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  OVERLAY_TRANSITION_MS,
  useOverlayStatus,
} from '../../hooks/useOverlay';

const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;
const TIMING = {
  duration: OVERLAY_TRANSITION_MS,
  easing: Easing.out(Easing.cubic),
};

/** Slides a sheet in and out, and calls `onDismiss` after a downward drag. */
export function useSheetMotion(onDismiss: () => void) {
  const isClosing = useOverlayStatus() === 'closing';
  const height = useSharedValue(useWindowDimensions().height);
  const progress = useSharedValue(0);
  const dragOffset = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(isClosing ? 0 : 1, TIMING));
  }, [isClosing, progress]);

  const dragGesture = usePanGesture({
    onUpdate: ({ translationY }) => {
      'worklet';
      dragOffset.set(Math.max(0, translationY));
    },
    onDeactivate: ({ canceled, velocityY }) => {
      'worklet';
      const isDismissed =
        !canceled &&
        (dragOffset.get() > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY);
      if (isDismissed) {
        scheduleOnRN(onDismiss);
      }
      // Also runs after a dismissal, which a sheet with invalid input refuses.
      dragOffset.set(
        withDelay(isDismissed ? OVERLAY_TRANSITION_MS : 0, withTiming(0)),
      );
    },
  });
  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const sheetStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: dragOffset.get() + (1 - progress.get()) * height.get() },
    ],
  }));

  function handleLayout({ nativeEvent }: LayoutChangeEvent) {
    height.set(nativeEvent.layout.height);
  }

  return { dragGesture, scrimStyle, sheetStyle, handleLayout };
}
