import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';
import { formatMoney } from '@/domain/numbers/formatNumber';
import type { Quotation } from '@/domain/quotations/schema';

/** Says what became of `stored` since the form was opened, and what Save does about it. */
export function OutdatedBaseNotice({ stored: { status, total, currency } }: { stored: Quotation }) {
  const { t, i18n } = useTranslation();
  const key = status === 'sent' ? 'quotations.sentMeanwhile' : 'quotations.changedMeanwhile';
  return <Notice tone="warning" message={t(key, { total: formatMoney(total, currency, i18n.language) })} />;
}
