import { useNavigation, useRoute } from '@react-navigation/native';
import { use, useEffect, useEffectEvent, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { showToast } from '@/components/ui';
import { i18n } from '@/i18n';
import { useSchemaForm, showFieldErrors } from './useSchemaForm';
import { useSave } from './useSave';
import { CurrentStandContext, useWorkspace } from './useWorkspace';

interface DraftFormOptions<Values extends FieldValues, Output> {
  schema: z.ZodType<Output, Values>;
  /** JSON values only. Ids that a save needs belong here too, so that they survive a restart. */
  initialValues: NoInfer<Values>;
  /** Contains the id of the record, so each record has its own draft. */
  draftKey: string;
  /** Distinguishes the steps of a flow that share one draft. */
  step?: string;
  getSubject: (values: Values) => string;
}

export function reportDraftError(): void {
  showToast({ tone: 'error', message: i18n.t('errors.draft_not_stored') });
}

/**
 * A form that stores a draft on every change and resumes from it. `baseValues` are the values that editing started
 * from; pass them to `createPatch`. `saver.save` removes the draft.
 */
export function useDraftForm<Values extends FieldValues, Output>(options: DraftFormOptions<Values, Output>) {
  const { schema, initialValues, draftKey, step = 'main', getSubject } = options;
  const { drafts, engine } = useWorkspace();
  const standId = use(CurrentStandContext)?.stand.id;
  const navigation = useNavigation();
  const { name, params } = useRoute();
  const [{ values: startValues, baseValues }] = useState(() => {
    const storedForm = drafts.find(draftKey)?.forms[step];
    return {
      values: { ...initialValues, ...storedForm?.values },
      baseValues: { ...initialValues, ...storedForm?.baseValues },
    };
  });
  const form = useSchemaForm(schema, startValues);

  function storeDraft(values: Values = form.getValues()): Promise<void> {
    const fields = {
      key: draftKey,
      eventId: engine.records.eventId,
      standId,
      route: { name, params },
      subject: getSubject(values),
    };
    return drafts.saveStep(fields, step, { values, baseValues }).catch(reportDraftError);
  }

  const handleChange = useEffectEvent((values: Values) => void storeDraft(values));
  const { subscribe } = form;
  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => handleChange(values) }),
    [subscribe],
  );
  useEffect(
    () => navigation.addListener('beforeRemove', () => void drafts.close(draftKey).catch(reportDraftError)),
    [navigation, drafts, draftKey],
  );

  const saver = useSave({ draftKey, storeDraft, showErrors: (refusal) => showFieldErrors(form, refusal) });
  return { form, baseValues, saver, storeDraft };
}
