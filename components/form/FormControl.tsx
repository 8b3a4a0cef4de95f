import type { ReactNode } from 'react';
import { useController, type FieldPath, type FieldPathValue, type FieldValues } from 'react-hook-form';
import type { FormBinding } from './FormTextField';

interface ControlProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
}

interface FormControlProps<Values extends FieldValues, Output, Name extends FieldPath<Values>> extends FormBinding<
  Values,
  Output,
  Name
> {
  render: (props: ControlProps<FieldPathValue<Values, Name>>) => ReactNode;
}

/** Binds any control with `value`, `onChange` and `error` props to a form field. */
export function FormControl<Values extends FieldValues, Output, Name extends FieldPath<Values>>({
  form,
  name,
  render,
}: FormControlProps<Values, Output, Name>) {
  const { field, fieldState } = useController({ control: form.control, name });
  return render({ value: field.value, onChange: field.onChange, error: fieldState.error?.message });
}
