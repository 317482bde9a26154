import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Touchable } from '../../../components/common/Touchable';
import { type Palette, SPACING } from '../../../constants/theme';
import { useThemedStyles } from '../../../hooks/useTheme';

interface FieldChipProps {
  label: string;
  value: string;
  /** Marks `value` as a prompt for a required field. */
  isMissing?: boolean;
  leading?: ReactNode;
  onPress(): void;
}

/** A draft's field. The touch target is taller than the visible chip. */
export function FieldChip({
  label,
  value,
  isMissing = false,
  leading,
  onPress,
}: FieldChipProps) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  return (
    <Touchable
      aria-label={t('review.draft.fieldLabel', { label, value })}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isMissing && styles.missing]}>
        {leading}
        <AppText
          variant="label"
          colour={isMissing ? 'warning' : 'text'}
          style={styles.value}
        >
          {value}
        </AppText>
      </View>
    </Touchable>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    target: { maxWidth: '100%', paddingVertical: SPACING.xs },
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.xs,
      paddingHorizontal: SPACING.sm,
      paddingVertical: 6,
      borderRadius: 10,
      borderWidth: 1,
      borderColor: palette.cardMuted,
      backgroundColor: palette.cardMuted,
    },
    missing: {
      borderColor: palette.warningLine,
      backgroundColor: palette.warningTint,
    },
    value: { flexShrink: 1 },
  });
