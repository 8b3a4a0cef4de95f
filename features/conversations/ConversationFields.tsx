import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormControl, FormTextField } from '@/components/form';
import { Field, MultipleChoiceChips, SingleChoiceChips } from '@/components/ui';
import { CONVERSATION_TYPES, conversationFieldsSchema, INTEREST_AREAS } from '@/domain/conversations/schema';
import type { SchemaForm } from '@/hooks';
import { TopicsField } from './TopicsField';

/** Only a new conversation has `lead`. */
export const conversationFormSchema = conversationFieldsSchema.extend({
  lead: z.object({ id: z.string(), isRequested: z.boolean() }).optional(),
});

type ConversationFormValues = z.infer<typeof conversationFormSchema>;

export function ConversationFields({ form }: { form: SchemaForm<ConversationFormValues> }) {
  const { t } = useTranslation();
  const typeOptions = CONVERSATION_TYPES.map((value) => ({ value, label: t(`conversationTypes.${value}`) }));
  const areaOptions = INTEREST_AREAS.map((value) => ({ value, label: t(`interestAreas.${value}`) }));
  return (
    <>
      <Field label={t('conversations.type')}>
        <FormControl
          form={form}
          name="type"
          render={(props) => <SingleChoiceChips label={t('conversations.type')} options={typeOptions} {...props} />}
        />
      </Field>
      <Field label={t('conversations.interestAreas')}>
        <FormControl
          form={form}
          name="interestAreas"
          render={(props) => (
            <MultipleChoiceChips label={t('conversations.interestAreas')} options={areaOptions} {...props} />
          )}
        />
      </Field>
      <FormTextField form={form} name="interestNote" label={t('conversations.interestNote')} multiline />
      <FormControl form={form} name="topics" render={(props) => <TopicsField {...props} />} />
      <FormTextField form={form} name="generalNote" label={t('conversations.generalNote')} multiline />
    </>
  );
}
