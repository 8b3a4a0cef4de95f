import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { SingleChoiceChips } from '@/components/ui';
import { LANGUAGES, type Language } from '@/domain/users/schema';
import { i18n } from '@/i18n';
import type { QuotationForm } from './quotationForm';

const INSTANCES_BY_LANGUAGE: Record<Language, typeof i18n> = {
  tr: i18n.cloneInstance({ lng: 'tr' }),
  en: i18n.cloneInstance({ lng: 'en' }),
  de: i18n.cloneInstance({ lng: 'de' }),
};

/** Shows labels and numbers in the quotation's language, without changing the app's. */
export function QuotationLanguageProvider({ form, children }: { form: QuotationForm; children: ReactNode }) {
  const language = useWatch({ control: form.control, name: 'language' });
  return <I18nextProvider i18n={INSTANCES_BY_LANGUAGE[language]}>{children}</I18nextProvider>;
}

export function QuotationLanguageSwitch({ form }: { form: QuotationForm }) {
  const { t } = useTranslation();
  return (
    <SingleChoiceChips
      label={t('quotations.language')}
      options={LANGUAGES.map((value) => ({ value, label: value.toUpperCase() }))}
      value={useWatch({ control: form.control, name: 'language' })}
      onChange={(language) => form.setValue('language', language)}
    />
  );
}
