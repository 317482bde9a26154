import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText';
import { ControlledTextField } from '../../../components/forms/ControlledTextField';
import type { ChildInput } from '../../../types/family';
import { ColourField } from './ColourField';
import { SchoolField } from './SchoolField';
import { YearGroupFields } from './YearGroupFields';

interface ChildFieldsProps {
  control: Control<ChildInput>;
}

export function ChildFields({ control }: ChildFieldsProps) {
  const { t } = useTranslation();
  return (
    <>
      <ControlledTextField
        control={control}
        name="name"
        label={t('family.name')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <SchoolField control={control} />
      <YearGroupFields
        control={control}
        fieldNames={{ yearGroup: 'yearGroup', className: 'className' }}
      />
      <AppText variant="detail" colour="textSecondary">
        {t('family.child.yearGroupHint')}
      </AppText>
      <ColourField control={control} />
    </>
  );
}
