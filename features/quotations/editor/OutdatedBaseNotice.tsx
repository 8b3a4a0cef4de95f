import { useTranslation } from 'react-i18next';
import { ScrollableNotice } from '@/components/ui';
import { formatMoney } from '@/domain/numbers/formatNumber';
import type { Quotation } from '@/domain/quotations/schema';

/** Warns that `stored` changed after the form was opened, so that Save creates a revision. */
export function OutdatedBaseNotice({ stored: { status, total, currency } }: { stored: Quotation }) {
  const { t, i18n } = useTranslation();
  const key = status === 'sent' ? 'quotations.sentMeanwhile' : 'quotations.changedMeanwhile';
  return <ScrollableNotice tone="warning" message={t(key, { total: formatMoney(total, currency, i18n.language) })} />;
}
