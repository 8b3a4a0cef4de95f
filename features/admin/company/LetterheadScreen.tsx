import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { EMAIL_INPUT_PROPS, FormControl, FormTextField } from '@/components/form';
import { Text } from '@/components/ui';
import { updateCompany } from '@/domain/company/commands';
import { companyFieldsSchema } from '@/domain/company/schema';
import { createPatch } from '@/domain/records/patch';
import { useDraftForm } from '@/hooks';
import { Columns } from '../common/Columns';
import { FormNumberField } from '../common/FormNumberField';
import { FormScreen } from '../common/FormScreen';
import { listPickedMediaIds } from '../common/useFileImport';
import { LocalizedTextFields } from './LocalizedTextFields';
import { LogoField } from './LogoField';
import { useCompany } from './useCompany';

const letterheadFormSchema = companyFieldsSchema.omit({ privacyNotice: true });

export function LetterheadScreen() {
  const { t } = useTranslation();
  const { id, version, logoHistory, privacyNotice, ...initialValues } = useCompany();
  const title = t('admin.letterhead.title');
  const { form, baseValues, saver } = useDraftForm({
    schema: letterheadFormSchema,
    initialValues,
    draftKey: `letterhead/${id}`,
    getSubject: () => title,
  });

  function saveLetterhead(values: z.output<typeof letterheadFormSchema>) {
    const patch = {
      ...createPatch(baseValues, values),
      vatStatement: createPatch(baseValues.vatStatement, values.vatStatement),
      terms: createPatch(baseValues.terms, values.terms),
    };
    const mediaIds = listPickedMediaIds({ url: values.logoUrl, baseUrl: baseValues.logoUrl });
    return saver.save(updateCompany, patch, { subject: title, mediaIds });
  }

  return (
    <FormScreen title={title} form={form} saver={saver} onSave={saveLetterhead}>
      <Text variant="small" color="caption">
        {t('admin.letterhead.introduction')}
      </Text>
      <FormControl form={form} name="logoUrl" render={(props) => <LogoField {...props} />} />
      <FormTextField form={form} name="name" next="address" label={t('admin.letterhead.name')} autoCapitalize="words" />
      <FormTextField multiline form={form} name="address" label={t('admin.letterhead.address')} />
      <Columns>
        <FormTextField form={form} name="email" next="phone" label={t('person.fields.email')} {...EMAIL_INPUT_PROPS} />
        <FormTextField form={form} name="phone" next="website" label={t('person.fields.phone')} inputMode="tel" />
      </Columns>
      <FormTextField
        form={form}
        name="website"
        next="legalDetails"
        label={t('admin.letterhead.website')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Columns>
        <FormTextField
          multiline
          form={form}
          name="legalDetails"
          label={t('admin.letterhead.legalDetails')}
          hint={t('admin.letterhead.legalDetailsHint')}
        />
        <FormTextField multiline form={form} name="bankDetails" label={t('admin.letterhead.bankDetails')} />
      </Columns>
      <FormNumberField form={form} name="validityDays" label={t('admin.letterhead.validityDays')} inputMode="numeric" />
      <LocalizedTextFields
        form={form}
        name="terms"
        title={t('admin.letterhead.terms')}
        description={t('admin.letterhead.termsHint')}
      />
      <LocalizedTextFields
        form={form}
        name="vatStatement"
        title={t('admin.letterhead.vatStatement')}
        description={t('admin.letterhead.vatStatementHint')}
      />
    </FormScreen>
  );
}
