import { startTransition, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Touchable } from '../../../components/common/Touchable';
import { createFieldBoxStyles } from '../../../components/forms/Field';
import { MAX_TITLE_LENGTH } from '../../../constants/limits';
import {
  MAX_FONT_SCALE,
  MIN_TOUCH_SIZE,
  SPACING,
  TYPOGRAPHY,
} from '../../../constants/theme';
import { usePalette, useThemedStyles } from '../../../hooks/useTheme';

interface DraftTitleProps {
  title: string;
  onChange(title: string): void;
}

/** Text that becomes an input when pressed. It starts as one if it is empty. */
export function DraftTitle({ title, onChange }: DraftTitleProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const boxStyles = useThemedStyles(createFieldBoxStyles);
  const [isEditing, setIsEditing] = useState(title === '');
  const label = t('item.fields.title');

  if (isEditing) {
    return (
      <TextInput
        aria-label={label}
        autoFocus
        defaultValue={title}
        placeholder={t('review.draft.untitled')}
        placeholderTextColor={palette.textSecondary}
        maxLength={MAX_TITLE_LENGTH}
        maxFontSizeMultiplier={MAX_FONT_SCALE.content}
        enterKeyHint="done"
        onChangeText={text => startTransition(() => onChange(text))}
        onBlur={() => setIsEditing(false)}
        style={[
          boxStyles.box,
          boxStyles.focused,
          styles.input,
          { color: palette.text },
        ]}
      />
    );
  }
  const value = title.trim() || t('review.draft.untitled');
  return (
    <Touchable
      aria-label={t('review.draft.fieldLabel', { label, value })}
      onPress={() => setIsEditing(true)}
      style={styles.title}
    >
      <AppText variant="subheading" colour={title.trim() ? 'text' : 'warning'}>
        {value}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, padding: SPACING.xs, paddingVertical: SPACING.sm },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.sm,
    fontSize: TYPOGRAPHY.subheading.fontSize,
    fontWeight: TYPOGRAPHY.subheading.fontWeight,
  },
});
