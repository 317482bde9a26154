import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { type Palette, SPACING } from '../../constants/theme';
import { useThemedStyles } from '../../hooks/useTheme';

interface ScreenFrameProps {
  /** Pinned above the content, usually a `ScreenHeader`. */
  header?: ReactNode;
  /** Pinned below the content, and above the keyboard. */
  footer?: ReactNode;
  /** False when `children` hold their own list and padding. */
  isScrollable?: boolean;
  /** True inside the tab navigator, whose bar covers the bottom inset. */
  isTab?: boolean;
  children: ReactNode;
}

/** A screen's frame: safe areas, scrolling and keyboard avoidance. */
export function Screen({
  header,
  footer,
  isScrollable = true,
  isTab = false,
  children,
}: ScreenFrameProps) {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: isTab ? 0 : insets.bottom,
  };

  return (
    // Android draws edge to edge, so its window does not resize for the keyboard.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-safeArea.paddingBottom}
      style={styles.screen}
    >
      <View style={[styles.fill, safeArea]}>
        {header}
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
            tabIndex={0}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: palette.background },
    fill: { flex: 1 },
    content: {
      flexGrow: 1,
      gap: SPACING.md,
      paddingHorizontal: SPACING.lg,
      paddingTop: SPACING.xs,
      paddingBottom: SPACING.xl,
    },
    footer: {
      gap: SPACING.sm,
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.md,
      borderTopWidth: 1,
      borderTopColor: palette.line,
    },
  });
