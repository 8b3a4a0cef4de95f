import { useEffect } from 'react';
import {
  set,
  useForm,
  type DefaultValues,
  type FieldErrors,
  type FieldPath,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { describeFieldError } from '@/domain/protocol/describeRefusal';
import type { RefusalBody } from '@/domain/protocol/http';
import { validateInput } from '@/domain/validation/parseInput';
import { translateKey } from './describeError';

export type SchemaForm<Values extends FieldValues, Output = Values> = UseFormReturn<Values, unknown, Output>;

function createResolver<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
): Resolver<Values, unknown, Output> {
  return (values) => {
    const validation = validateInput(schema, values);
    if (validation.isValid) return { values: validation.value, errors: {} };
    const errors: FieldErrors<Values> = {};
    for (const [path, error] of Object.entries(validation.fields)) {
      set(errors, path, { type: error.code, message: describeFieldError(error, translateKey) });
    }
    return { values: {}, errors };
  };
}

/** A form that is validated by the same schema and with the same messages as the server's route. */
export function useSchemaForm<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  initialValues: NoInfer<Values>,
): SchemaForm<Values, Output> {
  const { language } = useTranslation().i18n;
  const form = useForm({ resolver: createResolver(schema), defaultValues: initialValues as DefaultValues<Values> });
  const { trigger, formState } = form;
  const { isSubmitted } = formState;

  useEffect(() => {
    // Error messages are stored as text, so a language switch validates again.
    if (isSubmitted) void trigger();
  }, [language, isSubmitted, trigger]);

  return form;
}

/** Shows the field errors of a refusal beside the form's fields of the same name, and focuses the first. */
export function showFieldErrors<Values extends FieldValues, Output>(
  form: SchemaForm<Values, Output>,
  refusal: RefusalBody,
): void {
  const entries = Object.entries(refusal.fields ?? {}) as [FieldPath<Values>, string][];
  entries
    .filter(([path]) => path !== '' && form.getValues(path) !== undefined)
    .forEach(([path, message], index) => form.setError(path, { message }, { shouldFocus: index === 0 }));
}
