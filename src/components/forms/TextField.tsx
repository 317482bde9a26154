import type { ComponentRef, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { SPACING, TYPOGRAPHY } from '../../constants/theme';
import { usePalette, useThemedStyles } from '../../hooks/useTheme';
import { MAX_FONT_SCALE } from '../common/AppText';
import { createFieldBoxStyles, Field, type FieldProps } from './Field';

export interface TextFieldProps extends FieldProps, TextInputProps {
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

export function TextField({
  label,
  isOptional,
  hint,
  error,
  style,
  ...inputProps
}: TextFieldProps) {
  const palette = usePalette();
  const boxStyles = useThemedStyles(createFieldBoxStyles);
  return (
    <Field label={label} isOptional={isOptional} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={palette.textSecondary}
        {...inputProps}
        style={[
          boxStyles.box,
          styles.input,
          { color: palette.text },
          inputProps.multiline && styles.multiline,
          error !== undefined && boxStyles.invalid,
          style,
        ]}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { padding: SPACING.md, fontSize: TYPOGRAPHY.body.fontSize },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
});
