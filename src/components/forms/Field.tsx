import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type Palette, RADIUS } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from '../common/AppText';

export interface FieldProps {
  label: string;
  isOptional?: boolean;
  hint?: string;
  error?: string;
}

/** A form control with its label above and its hint or error below. */
export function Field({
  label,
  isOptional,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }) {
  const { t } = useTranslation();
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <View style={styles.field}>
      <AppText variant="label" colour="textSecondary">
        {isOptional ? t('common.optionalLabel', { label }) : label}
      </AppText>
      {children}
      {error !== undefined && (
        <AppText role="alert" variant="detail" colour="danger">
          {error}
        </AppText>
      )}
      {error === undefined && hint !== undefined && (
        <AppText variant="detail" colour="textSecondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });

/** The outlined box that text and select fields share. */
export const createFieldBoxStyles = (palette: Palette) =>
  StyleSheet.create({
    box: {
      minHeight: 48,
      borderRadius: RADIUS.field,
      borderWidth: 1,
      borderColor: palette.outline,
      backgroundColor: palette.card,
    },
    focused: {
      borderColor: palette.primary,
      boxShadow: `0 0 0 3px ${palette.primaryTint}`,
    },
    invalid: { borderColor: palette.danger },
  });
