import { useTranslation } from 'react-i18next';
import { FormControl, FormTextField } from '@/components/form';
import { SingleChoiceChips, Stack } from '@/components/ui';
import { MemberField } from '@/features/members';
import type { SchemaForm } from '@/hooks';
import { DueFields } from './DueFields';
import type { FollowUpFormValues } from './followUpForm';

const TITLE_SUGGESTIONS = ['contact', 'information', 'quotation', 'samples', 'meeting'] as const;

export function FollowUpFields({ form, canAssign }: { form: SchemaForm<FollowUpFormValues>; canAssign: boolean }) {
  const { t } = useTranslation();
  const titleOptions = TITLE_SUGGESTIONS.map((key) => t(`followUps.suggestions.${key}`)).map((title) => ({
    value: title,
    label: title,
  }));
  return (
    <>
      <Stack gap="xs">
        <FormTextField form={form} name="title" next="note" label={t('followUps.titleField')} selectTextOnFocus />
        <FormControl
          form={form}
          name="title"
          render={(props) => (
            <SingleChoiceChips isScrollable label={t('followUps.suggestedTitles')} options={titleOptions} {...props} />
          )}
        />
      </Stack>
      <DueFields form={form} />
      {canAssign && (
        <FormControl
          form={form}
          name="assigneeId"
          render={(props) => <MemberField label={t('followUps.assignee')} {...props} />}
        />
      )}
      <FormTextField form={form} name="note" label={t('followUps.note')} multiline />
    </>
  );
}
