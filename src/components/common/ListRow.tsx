import type { ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';
import { type ForegroundColour, SPACING } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface ListRowProps
  extends Pick<AccessibilityProps, 'role' | 'aria-checked'> {
  title: string;
  subtitle?: string;
  /** Short text at the trailing edge, such as a setting's current value. */
  value?: string;
  colour?: ForegroundColour;
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasChevron?: boolean;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  value,
  colour,
  icon,
  leading,
  trailing,
  hasChevron = false,
  onPress,
  ...accessibilityProps
}: ListRowProps) {
  const isLargeText = useIsLargeText();
  const leadingContent = icon ? <Icon name={icon} colour={colour} /> : leading;
  const valueText = Boolean(value) && (
    <AppText colour="textSecondary" style={!isLargeText && styles.value}>
      {value}
    </AppText>
  );
  const content = (
    <>
      {Boolean(leadingContent) && !isLargeText && (
        <View style={styles.leading}>{leadingContent}</View>
      )}
      <View style={styles.text}>
        <AppText variant="bodyStrong" colour={colour}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="detail" colour="textSecondary">
            {subtitle}
          </AppText>
        )}
        {isLargeText && valueText}
      </View>
      {!isLargeText && valueText}
      {trailing}
      {hasChevron && (
        <Icon name="chevron-forward" size={18} colour="textSecondary" />
      )}
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      aria-label={[title, subtitle, value].filter(Boolean).join(', ')}
      {...accessibilityProps}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  leading: { minWidth: 30, marginLeft: -SPACING.xs, alignItems: 'center' },
  text: { flex: 1 },
  value: { maxWidth: '45%', textAlign: 'right' },
});
