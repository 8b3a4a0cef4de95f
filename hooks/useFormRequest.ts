import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { describeError } from './describeError';
import { showFieldErrors, type SchemaForm } from './useSchemaForm';

export interface FormRequest {
  submit: () => void;
  isPending: boolean;
  /** Null for a refusal that is shown beside the fields. */
  error: Error | null;
}

/** Submits a form that needs the server and cannot be queued. `onSuccess` is skipped once the screen is closed. */
export function useFormRequest<Values extends FieldValues, Output, Result>(
  form: SchemaForm<Values, Output>,
  sendRequest: (values: Output) => Promise<Result>,
  onSuccess?: (result: Result, values: Output) => void,
): FormRequest {
  const { mutate, isPending, error, reset } = useMutation({
    mutationFn: sendRequest,
    onError: (cause) => showFieldErrors(form, describeError(cause)),
    // The values can hold a password, which must not stay in the cache.
    gcTime: 0,
  });
  // The server has translated its message, which would stay in the previous language.
  const { language } = useTranslation().i18n;
  const clearError = useEffectEvent(() => error && reset());
  useEffect(() => void clearError(), [language]);

  return {
    isPending,
    error: error && !describeError(error).fields ? error : null,
    submit() {
      if (!isPending) void form.handleSubmit((values) => mutate(values, { onSuccess }))();
    },
  };
}
