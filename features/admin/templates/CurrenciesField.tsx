import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field, MultipleChoiceChips, Notice } from '@/components/ui';
import { useCurrencies } from '../common/useCurrencies';
import { fillListPrices, listDroppedCurrencies, type TemplateForm } from './templateForm';

export function CurrenciesField({ form }: { form: TemplateForm }) {
  const { t } = useTranslation();
  const { suggestedCurrencies } = useCurrencies();
  const [components, currencies] = useWatch({ control: form.control, name: ['components', 'currencies'] });
  const droppedCurrencies = listDroppedCurrencies({ components, currencies });
  const listedCurrencies = [...new Set([...suggestedCurrencies, ...currencies, ...droppedCurrencies])];
  const label = t('admin.templates.currencies');

  function setCurrencies(selection: string[]) {
    for (const [index, { listPrices }] of form.getValues('components').entries())
      form.setValue(`components.${index}.listPrices`, fillListPrices(listPrices, selection));
    form.setValue('currencies', selection);
  }

  return (
    <Field label={label} hint={t('admin.templates.currenciesHint')}>
      <MultipleChoiceChips
        isScrollable
        label={label}
        options={listedCurrencies.map((currency) => ({ value: currency, label: currency }))}
        value={currencies}
        onChange={setCurrencies}
      />
      {droppedCurrencies.length > 0 && (
        <Notice
          tone="warning"
          message={t('admin.templates.droppedCurrencies', { currencies: droppedCurrencies.join(', ') })}
        />
      )}
    </Field>
  );
}
