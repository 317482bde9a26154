import { type ReactNode, useEffect, useState } from 'react';
import {
  AccessibilityInfo,
  KeyboardAvoidingView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  MAX_FONT_SCALE,
  type Palette,
  RADIUS,
  SPACING,
} from '../../constants/theme';
import { useThemedStyles } from '../../hooks/useTheme';
import {
  ToastContext,
  ToastHeightContext,
  type ToastOptions,
} from '../../hooks/useToast';
import { FadeUp } from '../animations/FadeUp';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

const TOAST_DURATION_MS = 6000;
/** Clears the tab bar, or a screen's footer. */
const BOTTOM_OFFSET = 84;

interface ToastProviderProps {
  children: ReactNode;
}

export function ToastProvider({ children }: ToastProviderProps) {
  const styles = useThemedStyles(createStyles);
  const marginBottom = useSafeAreaInsets().bottom + BOTTOM_OFFSET;
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const [height, setHeight] = useState(0);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  function handleActionPress() {
    setToast(null);
    toast?.action?.onPress();
  }

  return (
    <ToastContext value={setToast}>
      <ToastHeightContext value={toast ? height : 0}>
        {children}
      </ToastHeightContext>
      <KeyboardAvoidingView behavior="padding" style={styles.layer}>
        {toast && (
          <View
            style={{ marginBottom }}
            onLayout={event => setHeight(event.nativeEvent.layout.height)}
          >
            <FadeUp role="status" style={styles.toast}>
              <AppText
                variant="detail"
                colour="toastText"
                numberOfLines={5}
                maxFontSizeMultiplier={MAX_FONT_SCALE.pinned}
                style={styles.message}
              >
                {toast.message}
              </AppText>
              {toast.action && (
                <Touchable onPress={handleActionPress}>
                  <AppText
                    variant="subheading"
                    colour="toastAction"
                    maxFontSizeMultiplier={MAX_FONT_SCALE.pinned}
                  >
                    {toast.action.label}
                  </AppText>
                </Touchable>
              )}
            </FadeUp>
          </View>
        )}
      </KeyboardAvoidingView>
    </ToastContext>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    layer: {
      position: 'absolute',
      inset: 0,
      justifyContent: 'flex-end',
      paddingHorizontal: SPACING.lg,
      pointerEvents: 'box-none',
    },
    toast: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.md,
      paddingHorizontal: SPACING.lg,
      paddingVertical: 2,
      borderRadius: RADIUS.card,
      backgroundColor: palette.toast,
      boxShadow: palette.floatingShadow,
    },
    message: { flex: 1, marginVertical: SPACING.md },
  });
