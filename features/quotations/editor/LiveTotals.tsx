import { useWatch } from 'react-hook-form';
import { computeTotals } from '@/domain/quotations/arithmetic';
import { FooterTotal, RoundingRow } from '../Amount';
import { toPricedSection, type QuotationForm, type SectionValues } from './quotationForm';

interface LiveTotalProps {
  form: QuotationForm;
  currency: string;
}

function computeLiveTotals(values: SectionValues[]) {
  const sections = values.map(toPricedSection);
  return sections.every((section) => section !== undefined) ? computeTotals(sections) : null;
}

function useLiveTotals(form: QuotationForm) {
  return useWatch({ control: form.control, name: 'sections', compute: computeLiveTotals });
}

export function LiveTotal({ form, currency }: LiveTotalProps) {
  return <FooterTotal amount={useLiveTotals(form)?.total} currency={currency} />;
}

export function LiveRounding({ form, currency }: LiveTotalProps) {
  return <RoundingRow amount={useLiveTotals(form)?.rounding} currency={currency} />;
}
