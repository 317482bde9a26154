import { usePanGesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;

/** Moves a sheet with a downward drag, and dismisses it past a threshold. */
export function useDragToDismiss(onDismiss: () => void) {
  const offset = useSharedValue(0);

  const dragGesture = usePanGesture({
    onUpdate: event => {
      'worklet';
      offset.set(Math.max(0, event.translationY));
    },
    onDeactivate: event => {
      'worklet';
      if (
        offset.get() > DISMISS_DISTANCE ||
        event.velocityY > DISMISS_VELOCITY
      ) {
        scheduleOnRN(onDismiss);
      } else {
        offset.set(withSpring(0));
      }
    },
  });
  const dragStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offset.get() }],
  }));

  return { dragGesture, dragStyle };
}
