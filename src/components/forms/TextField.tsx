import { type ComponentRef, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { MAX_FONT_SCALE, SPACING, TYPOGRAPHY } from '../../constants/theme';
import { usePalette, useThemedStyles } from '../../hooks/useTheme';
import { createFieldBoxStyles, Field, type FieldProps } from './Field';

export interface TextFieldProps
  extends FieldProps,
    Omit<TextInputProps, 'onFocus'> {
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

export function TextField({
  label,
  isOptional,
  hint,
  error,
  style,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const palette = usePalette();
  const boxStyles = useThemedStyles(createFieldBoxStyles);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} isOptional={isOptional} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={MAX_FONT_SCALE.content}
        placeholderTextColor={palette.textSecondary}
        // iOS scrolls a multiline input above the keyboard only if it cannot scroll.
        scrollEnabled={!inputProps.multiline}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          boxStyles.box,
          styles.input,
          { color: palette.text },
          inputProps.multiline && styles.multiline,
          error === undefined
            ? isFocused && boxStyles.focused
            : boxStyles.invalid,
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
