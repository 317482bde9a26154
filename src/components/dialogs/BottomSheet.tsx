import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  MIN_TOUCH_SIZE,
  type Palette,
  RADIUS,
  SPACING,
} from '../../constants/theme';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useOverlayStatus } from '../../hooks/useOverlay';
import { useThemedStyles } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { useSheetFocus } from './useSheetFocus';
import { useSheetMotion } from './useSheetMotion';

export interface SheetText {
  title: string;
  message?: string;
}

interface BottomSheetProps extends SheetText {
  /** Replaces the visible title and message. */
  header?: ReactNode;
  /** Padded content, such as buttons, pinned below `children`. */
  footer?: ReactNode;
  onClose(): void;
  /** Scrollable full-width content, such as `ListRow`s. */
  children?: ReactNode;
}

/** The frame of a sheet. Mount it through `useOverlay`. */
export function BottomSheet({
  title,
  message,
  header,
  footer,
  onClose,
  children,
}: BottomSheetProps) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const closeSheet = () => onClose();
  const { dragGesture, scrimStyle, sheetStyle, handleLayout } =
    useSheetMotion(closeSheet);
  const headerRef = useSheetFocus();
  useHardwareBack(closeSheet, useOverlayStatus() === 'active');

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.layer}
    >
      <Animated.View style={[styles.scrim, scrimStyle]} />
      <Pressable
        role="button"
        aria-label={t('common.close')}
        onPress={closeSheet}
        style={[styles.backdrop, { minHeight: insets.top + MIN_TOUCH_SIZE }]}
      />
      <Animated.View
        role="dialog"
        aria-label={title}
        onAccessibilityEscape={closeSheet}
        onLayout={handleLayout}
        style={[
          styles.sheet,
          { paddingBottom: insets.bottom + SPACING.lg },
          sheetStyle,
        ]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.dragArea}>
            <View style={styles.handle} />
          </View>
        </GestureDetector>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          tabIndex={0}
        >
          <View ref={headerRef} accessible style={styles.header}>
            {header ?? (
              <AppText role="heading" variant="heading">
                {title}
              </AppText>
            )}
            {message !== undefined && (
              <AppText colour="textSecondary">{message}</AppText>
            )}
          </View>
          {children}
        </ScrollView>
        {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    layer: { flex: 1, overflow: 'hidden' },
    scrim: { position: 'absolute', inset: 0, backgroundColor: palette.scrim },
    backdrop: { flexGrow: 1 },
    sheet: {
      flexShrink: 1,
      paddingHorizontal: SPACING.sm,
      borderTopLeftRadius: RADIUS.sheet,
      borderTopRightRadius: RADIUS.sheet,
      backgroundColor: palette.card,
    },
    dragArea: { height: 32, alignItems: 'center', justifyContent: 'center' },
    handle: {
      width: 40,
      height: 4,
      borderRadius: RADIUS.pill,
      backgroundColor: palette.outline,
    },
    header: {
      gap: SPACING.xs,
      paddingHorizontal: SPACING.lg,
      paddingBottom: SPACING.sm,
    },
    footer: {
      gap: SPACING.sm,
      paddingHorizontal: SPACING.lg,
      paddingTop: SPACING.md,
    },
  });
