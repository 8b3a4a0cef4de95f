import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, Field, SingleChoiceChips } from '@/components/ui';
import { COMMON_CURRENCIES } from '@/domain/events/schema';
import { findListPrice } from '@/domain/quotations/sections';
import { runReading } from '@/domain/records/reading';
import { useCurrentStand, useRecordSelector, useWorkspace } from '@/hooks';
import type { LocalReader } from '@/sync/localRecords';
import type { QuotationForm, SectionValues } from './quotationForm';

function selectListPriceCurrencies(records: LocalReader): string[] {
  const components = records.find('templates').flatMap((template) => template.components);
  return [...new Set(components.flatMap((component) => Object.keys(component.listPrices)))];
}

/** No price carries over. A priced line without a list price in `currency` is left empty, which Save refuses. */
export function repriceSection(records: LocalReader, section: SectionValues, currency: string): SectionValues {
  const lines = section.lines.map((line) => ({
    ...line,
    unitPrice: line.priced ? (runReading(records, findListPrice(section, line.componentName, currency)) ?? '') : 0,
  }));
  return { ...section, lines };
}

interface CurrencyFieldProps {
  form: QuotationForm;
  currency: string;
  onReprice: (sections: SectionValues[]) => void;
}

export function CurrencyField({ form, currency, onReprice }: CurrencyFieldProps) {
  const { t } = useTranslation();
  const { records } = useWorkspace().engine;
  const { event } = useCurrentStand();
  const listPriceCurrencies = useRecordSelector(selectListPriceCurrencies);
  const [requestedCurrency, setRequestedCurrency] = useState<string>();
  const currencies = [...new Set([event.currency, ...COMMON_CURRENCIES, ...listPriceCurrencies, currency])];

  function changeCurrency(newCurrency: string) {
    form.setValue('currency', newCurrency);
    onReprice(form.getValues('sections').map((section) => repriceSection(records, section, newCurrency)));
    setRequestedCurrency(undefined);
  }

  function requestCurrency(newCurrency: string) {
    if (newCurrency === currency) return;
    const hasPrices = form.getValues('sections').some(({ lines }) => lines.some((line) => line.priced));
    if (hasPrices) setRequestedCurrency(newCurrency);
    else changeCurrency(newCurrency);
  }

  return (
    <Field label={t('quotations.currency')}>
      <SingleChoiceChips
        isScrollable
        label={t('quotations.currency')}
        options={currencies.map((value) => ({ value, label: value }))}
        value={currency}
        onChange={requestCurrency}
      />
      {requestedCurrency !== undefined && (
        <ConfirmSheet
          title={t('quotations.changeCurrencyTitle', { currency: requestedCurrency })}
          message={t('quotations.changeCurrencyMessage', { currency: requestedCurrency })}
          confirmLabel={t('quotations.changeCurrency')}
          onConfirm={() => changeCurrency(requestedCurrency)}
          onClose={() => setRequestedCurrency(undefined)}
        />
      )}
    </Field>
  );
}
