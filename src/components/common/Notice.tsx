import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { type Palette, RADIUS, SPACING } from '../../constants/theme';
import { useThemedStyles } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

/** The action moves below a message that it would make narrower than this. */
const MIN_BODY_WIDTH = 256;

interface NoticeProps {
  message: string;
  tone?: 'primary' | 'warning' | 'danger';
  icon?: IconName;
  action?: { label: string; onPress(): void };
}

/** An inline banner with an optional action. */
export function Notice({
  message,
  tone = 'warning',
  icon = 'alert-circle-outline',
  action,
}: NoticeProps) {
  const styles = useThemedStyles(createStyles);
  const flexBasis = MIN_BODY_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={[styles.notice, styles[tone]]}>
      <View style={[styles.body, { flexBasis }]}>
        <Icon name={icon} size={18} colour={tone} />
        <AppText variant="label" colour={tone} style={styles.message}>
          {message}
        </AppText>
      </View>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <AppText variant="label" colour={tone} style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    notice: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'flex-end',
      columnGap: SPACING.md,
      paddingVertical: SPACING.sm,
      paddingHorizontal: SPACING.md,
      borderRadius: RADIUS.field,
      borderWidth: 1,
    },
    body: {
      flexGrow: 1,
      flexShrink: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
    },
    message: { flex: 1 },
    action: { flexShrink: 1, marginVertical: -SPACING.sm },
    actionLabel: { textDecorationLine: 'underline', textAlign: 'right' },
    primary: {
      borderColor: palette.primaryTint,
      backgroundColor: palette.primaryTint,
    },
    warning: {
      borderColor: palette.warningLine,
      backgroundColor: palette.warningTint,
    },
    danger: {
      borderColor: palette.dangerLine,
      backgroundColor: palette.dangerTint,
    },
  });
