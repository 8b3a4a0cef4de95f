import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from '../ui';

export interface FormBinding<Values extends FieldValues, Output, Name extends FieldPath<Values> = FieldPath<Values>> {
  form: { control: Control<Values, unknown, Output>; setFocus: (name: FieldPath<Values>) => void };
  name: Name;
}

export type FormTextFieldProps<Values extends FieldValues, Output> = FormBinding<Values, Output> &
  TextFieldProps & {
    /** The field that Enter moves to. */
    next?: FieldPath<Values>;
  };

export function FormTextField<Values extends FieldValues, Output>({
  form,
  name,
  next,
  ...props
}: FormTextFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control: form.control, name });
  const { ref, value, onChange, onBlur } = field;
  const nextFieldProps =
    next && ({ enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: () => form.setFocus(next) } as const);
  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...nextFieldProps}
      {...props}
    />
  );
}

/** The props of a field that takes an email address. */
export const EMAIL_INPUT_PROPS = { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false } as const;
