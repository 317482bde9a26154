import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useThemedStyles } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Touchable } from '../common/Touchable';
import { createFieldBoxStyles, Field, type FieldProps } from './Field';

interface SelectFieldProps extends FieldProps {
  icon: IconName;
  /** The formatted value, or `null` to show `placeholder`. */
  value: string | null;
  placeholder?: string;
  onPress(): void;
  /** Adds a clear button while there is a value. */
  onClear?(): void;
}

/** A field whose value is chosen in a picker or a sheet. */
export function SelectField({
  icon,
  value,
  placeholder = '',
  onPress,
  onClear,
  ...fieldProps
}: SelectFieldProps) {
  const { t } = useTranslation();
  const boxStyles = useThemedStyles(createFieldBoxStyles);
  const { label, error } = fieldProps;
  return (
    <Field {...fieldProps}>
      <View
        style={[
          boxStyles.box,
          styles.row,
          error !== undefined && boxStyles.invalid,
        ]}
      >
        <Touchable
          aria-label={`${label}, ${value ?? placeholder}`}
          onPress={onPress}
          style={styles.trigger}
        >
          <Icon name={icon} size={20} colour="textSecondary" />
          <AppText
            colour={value === null ? 'textSecondary' : 'text'}
            style={styles.value}
          >
            {value ?? placeholder}
          </AppText>
        </Touchable>
        {onClear && value !== null && (
          <IconButton
            icon="close-circle"
            size={20}
            colour="textSecondary"
            label={t('common.clear', { label })}
            onPress={onClear}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  trigger: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
  },
  value: { flex: 1 },
});
