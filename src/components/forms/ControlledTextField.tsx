import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { translateValidationError } from '../../i18n/validation';
import { TextField, type TextFieldProps } from './TextField';

interface ControlledTextFieldProps<Values extends FieldValues, Output>
  extends Omit<TextFieldProps, 'value' | 'onChangeText' | 'error'> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string | null>;
}

/** A `TextField` bound to a react-hook-form field. */
export function ControlledTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: ControlledTextFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={translateValidationError(fieldState.error)}
    />
  );
}
