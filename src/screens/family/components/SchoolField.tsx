import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup } from '../../../components/common/Chip';
import { ControlledTextField } from '../../../components/forms/ControlledTextField';
import { useAppState } from '../../../hooks/useCore';
import type { ChildInput } from '../../../types/family';

interface SchoolFieldProps {
  control: Control<ChildInput>;
}

/** A text field, with a chip for each school that is already known. */
export function SchoolField({ control }: SchoolFieldProps) {
  const { t } = useTranslation();
  const schools = useAppState(state => state.schools);
  const { field } = useController({ control, name: 'schoolName' });

  return (
    <>
      <ControlledTextField
        control={control}
        name="schoolName"
        label={t('family.child.school')}
        isOptional
        autoCapitalize="words"
      />
      {schools.length > 0 && (
        <ChipGroup>
          {schools.map(({ id, name }) => (
            <Chip
              key={id}
              label={name}
              isSelected={field.value === name}
              onPress={() => field.onChange(name)}
            />
          ))}
        </ChipGroup>
      )}
    </>
  );
}
