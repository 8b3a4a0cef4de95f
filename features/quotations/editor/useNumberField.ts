import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { describeFieldError, type Translate } from '@/domain/protocol/describeRefusal';
import { validateInput } from '@/domain/validation/parseInput';
import type { NumberFieldProps } from '@/features/shell';
import { listNumberPaths, type NumberPath, type QuotationForm } from './quotationForm';

/** Returns the props of a `NumberField`. Each keystroke is checked against `schema` alone, not the whole form. */
export function useNumberField(
  form: QuotationForm,
  name: NumberPath,
  schema: z.ZodType,
): Omit<NumberFieldProps, 'label'> {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name });
  const { ref, value, onChange, onBlur } = field;
  const validation = validateInput(schema, value);
  const [ownError] = validation.isValid ? [] : Object.values(validation.fields);

  function focusNextField() {
    const paths = listNumberPaths(form.getValues('sections'));
    form.setFocus(paths[paths.indexOf(name) + 1] ?? 'generalNote');
  }

  return {
    ref,
    value,
    onChange,
    onBlur,
    error: ownError ? describeFieldError(ownError, t as Translate) : fieldState.error?.message,
    isLabelHidden: true,
    isErrorTextHidden: true,
    textAlign: 'right',
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: focusNextField,
  };
}
