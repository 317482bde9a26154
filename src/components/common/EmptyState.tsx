import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Palette, RADIUS, SPACING } from '../../constants/theme';
import { useThemedStyles } from '../../hooks/useTheme';
import { FadeUp } from '../animations/FadeUp';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  title?: string;
  message?: string;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  children,
}: EmptyStateProps) {
  const styles = useThemedStyles(createStyles);
  return (
    <FadeUp style={styles.container}>
      <View style={styles.tile}>
        <Icon name={icon} size={34} colour="primary" />
      </View>
      {title !== undefined && (
        <AppText role="heading" variant="heading" style={styles.text}>
          {title}
        </AppText>
      )}
      {message !== undefined && (
        <AppText colour="textSecondary" style={styles.text}>
          {message}
        </AppText>
      )}
      {Boolean(children) && <View style={styles.actions}>{children}</View>}
    </FadeUp>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    container: {
      gap: SPACING.sm,
      paddingVertical: SPACING.xxl,
      paddingHorizontal: SPACING.lg,
    },
    tile: {
      width: 72,
      height: 72,
      marginBottom: SPACING.sm,
      borderRadius: RADIUS.hero,
      alignSelf: 'center',
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: palette.primaryTint,
    },
    text: { textAlign: 'center' },
    actions: { gap: SPACING.sm, marginTop: SPACING.md },
  });
