import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ControlledTextField } from '../../../components/forms/ControlledTextField';
import { FieldColumns } from '../../../components/forms/FieldColumns';

const FIELD_KEYS = ['yearGroup', 'className'] as const;

interface YearGroupFieldsProps<Values extends FieldValues> {
  control: Control<Values>;
  fieldNames: Record<
    (typeof FIELD_KEYS)[number],
    FieldPathByValue<Values, string | null>
  >;
}

export function YearGroupFields<Values extends FieldValues>({
  control,
  fieldNames,
}: YearGroupFieldsProps<Values>) {
  const { t } = useTranslation();
  return (
    <FieldColumns>
      {FIELD_KEYS.map(key => (
        <ControlledTextField
          key={key}
          control={control}
          name={fieldNames[key]}
          label={t(`family.child.${key}`)}
          placeholder={t(`family.child.${key}Placeholder`)}
          isOptional
          autoCapitalize="words"
        />
      ))}
    </FieldColumns>
  );
}
