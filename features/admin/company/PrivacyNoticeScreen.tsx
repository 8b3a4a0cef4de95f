import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { updateCompany } from '@/domain/company/commands';
import { companyFieldsSchema } from '@/domain/company/schema';
import { createPatch } from '@/domain/records/patch';
import { useDraftForm } from '@/hooks';
import { FormScreen } from '../common/FormScreen';
import { LocalizedTextFields } from './LocalizedTextFields';
import { useCompany } from './useCompany';

const privacyNoticeFormSchema = companyFieldsSchema.pick({ privacyNotice: true });

export function PrivacyNoticeScreen() {
  const { t } = useTranslation();
  const company = useCompany();
  const title = t('admin.privacyNotice.title');
  const { form, baseValues, saver } = useDraftForm({
    schema: privacyNoticeFormSchema,
    initialValues: { privacyNotice: company.privacyNotice },
    draftKey: `privacyNotice/${company.id}`,
    getSubject: () => title,
  });

  function saveNotice(values: z.output<typeof privacyNoticeFormSchema>) {
    const privacyNotice = createPatch(baseValues.privacyNotice, values.privacyNotice);
    return saver.save(updateCompany, { privacyNotice }, { subject: title });
  }

  return (
    <FormScreen title={title} form={form} saver={saver} onSave={saveNotice}>
      <LocalizedTextFields
        form={form}
        name="privacyNotice"
        title={t('admin.privacyNotice.text')}
        description={t('admin.privacyNotice.textHint')}
      />
    </FormScreen>
  );
}
