import { useTranslation } from 'react-i18next';
import { Field, SingleChoiceChips } from '@/components/ui';
import { COMMON_CURRENCIES } from '@/domain/events/schema';
import type { ImportOptions } from '@/domain/imports/options';
import { useRecords } from '@/hooks';

interface PriceOptionFieldsProps {
  options: ImportOptions;
  onChange: (options: ImportOptions) => void;
}

/** Settles what a price list can leave ambiguous. */
export function PriceOptionFields({ options, onChange }: PriceOptionFieldsProps) {
  const { t } = useTranslation();
  const events = useRecords('events', {});
  const currencies = new Set([...COMMON_CURRENCIES, ...events.map(({ currency }) => currency)]);
  const detectedOption = { value: undefined, label: t('imports.fromFile') };
  return (
    <>
      <Field label={t('imports.defaultCurrency')}>
        <SingleChoiceChips
          label={t('imports.defaultCurrency')}
          options={[detectedOption, ...[...currencies].map((code) => ({ value: code, label: code }))]}
          value={options.currency}
          onChange={(currency) => onChange({ ...options, currency })}
        />
      </Field>
      <Field label={t('imports.numberFormat')}>
        <SingleChoiceChips<ImportOptions['decimalSeparator']>
          label={t('imports.numberFormat')}
          options={[detectedOption, { value: ',', label: '1.250,50' }, { value: '.', label: '1,250.50' }]}
          value={options.decimalSeparator}
          onChange={(decimalSeparator) => onChange({ ...options, decimalSeparator })}
        />
      </Field>
    </>
  );
}
