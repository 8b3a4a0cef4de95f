import { useController, type FieldValues } from 'react-hook-form';
import type { FormBinding } from '@/components/form';
import { NumberField, type NumberFieldProps } from '@/features/shell';

type FormNumberFieldProps<Values extends FieldValues, Output> = FormBinding<Values, Output> &
  Omit<NumberFieldProps, 'value' | 'onChange'>;

/** Unlike a `FormControl`, registers the input, so that Save focuses it when it is invalid. */
export function FormNumberField<Values extends FieldValues, Output>({
  form,
  name,
  ...props
}: FormNumberFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control: form.control, name });
  const { ref, value, onChange } = field;
  return <NumberField ref={ref} value={value} onChange={onChange} error={fieldState.error?.message} {...props} />;
}
