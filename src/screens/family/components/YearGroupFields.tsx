import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ControlledTextField } from '../../../components/forms/ControlledTextField';
import { SPACING } from '../../../constants/theme';

const FIELD_KEYS = ['yearGroup', 'className'] as const;

interface YearGroupFieldsProps<Values extends FieldValues> {
  control: Control<Values>;
  fieldNames: Record<
    (typeof FIELD_KEYS)[number],
    FieldPathByValue<Values, string | null>
  >;
}

/** The year group and class fields, side by side where they fit. */
export function YearGroupFields<Values extends FieldValues>({
  control,
  fieldNames,
}: YearGroupFieldsProps<Values>) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      {FIELD_KEYS.map(key => (
        <View key={key} style={styles.column}>
          <ControlledTextField
            control={control}
            name={fieldNames[key]}
            label={t(`family.child.${key}`)}
            placeholder={t(`family.child.${key}Placeholder`)}
            isOptional
            autoCapitalize="words"
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  column: { flexGrow: 1, flexBasis: 150 },
});
