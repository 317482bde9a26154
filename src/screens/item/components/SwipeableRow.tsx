import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { AppText } from '../../../components/common/AppText';
import { Icon, type IconName } from '../../../components/common/Icon';
import type { Palette } from '../../../constants/theme';
import { useThemedStyles } from '../../../hooks/useTheme';

const ACTIVATION_DISTANCE = 12;
const TRIGGER_DISTANCE = 72;
const ACTION_WIDTH = 104;
/** The leading strip that is left to the system's back gesture. */
const BACK_GESTURE_WIDTH = 16;
const RETURN_TIMING = { duration: 180 };

interface SwipeAction {
  label: string;
  icon: IconName;
  onTrigger(): void;
}

interface SwipeableRowProps {
  /** Revealed by a swipe to the right. */
  leadingAction: SwipeAction;
  trailingAction?: SwipeAction;
  /** The content must ignore presses while `isSwiping`. */
  children(isSwiping: boolean): ReactNode;
}

interface ActionPanelProps {
  action: SwipeAction;
  edge: 'leading' | 'trailing';
}

function ActionPanel({ action, edge }: ActionPanelProps) {
  const styles = useThemedStyles(createStyles);
  return (
    <View aria-hidden style={[styles.panel, styles[edge]]}>
      <Icon name={action.icon} colour="onFill" />
      <AppText variant="caption" colour="onFill" maxFontSizeMultiplier={1.3}>
        {action.label}
      </AppText>
    </View>
  );
}

/**
 * Triggers an action when released past a threshold, then slides back. Unlike
 * `ReanimatedSwipeable` it never rests open, and mounts its panels only during
 * a swipe, which keeps rows cheap.
 */
export function SwipeableRow({
  leadingAction,
  trailingAction,
  children,
}: SwipeableRowProps) {
  const styles = useThemedStyles(createStyles);
  const [isSwiping, setIsSwiping] = useState(false);
  const offset = useSharedValue(0);
  const minOffset = trailingAction ? -ACTION_WIDTH : 0;

  function triggerAction(releaseOffset: number) {
    (releaseOffset > 0 ? leadingAction : trailingAction)?.onTrigger();
  }

  const panGesture = usePanGesture({
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    hitSlop: { left: -BACK_GESTURE_WIDTH },
    onActivate: () => {
      'worklet';
      scheduleOnRN(setIsSwiping, true);
    },
    onUpdate: ({ translationX }) => {
      'worklet';
      offset.set(Math.min(Math.max(translationX, minOffset), ACTION_WIDTH));
    },
    onDeactivate: ({ canceled }) => {
      'worklet';
      if (!canceled && Math.abs(offset.get()) >= TRIGGER_DISTANCE) {
        scheduleOnRN(triggerAction, offset.get());
      }
      offset.set(
        withTiming(0, RETURN_TIMING, isFinished => {
          if (isFinished) {
            scheduleOnRN(setIsSwiping, false);
          }
        }),
      );
    },
  });
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }],
  }));

  return (
    <View style={styles.container}>
      {isSwiping && <ActionPanel action={leadingAction} edge="leading" />}
      {isSwiping && trailingAction && (
        <ActionPanel action={trailingAction} edge="trailing" />
      )}
      <GestureDetector gesture={panGesture} touchAction="pan-y">
        <Animated.View style={[styles.content, offsetStyle]}>
          {children(isSwiping)}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    container: { overflow: 'hidden' },
    content: { backgroundColor: palette.card },
    panel: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      width: ACTION_WIDTH,
      alignItems: 'center',
      justifyContent: 'center',
    },
    leading: { left: 0, backgroundColor: palette.success },
    trailing: { right: 0, backgroundColor: palette.primary },
  });
