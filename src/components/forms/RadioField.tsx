import type { ReactNode } from 'react';
import { Chip, ChipGroup } from '../common/Chip';
import { Field, type FieldProps } from './Field';

interface RadioFieldProps<Value> extends FieldProps {
  options: readonly { value: Value; label: string; leading?: ReactNode }[];
  selectedValue: Value;
  onSelect(value: Value): void;
}

/** A field whose value is one of a few chips. */
export function RadioField<Value extends string | null>({
  options,
  selectedValue,
  onSelect,
  ...fieldProps
}: RadioFieldProps<Value>) {
  return (
    <Field {...fieldProps}>
      <ChipGroup role="radiogroup" aria-label={fieldProps.label}>
        {options.map(({ value, ...chipProps }) => (
          <Chip
            key={String(value)}
            {...chipProps}
            isSelected={value === selectedValue}
            onPress={() => onSelect(value)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
