import { useTranslation } from 'react-i18next';
import { Card, DetailItem, Text } from '@/components/ui';
import { formatMoney, formatNumber } from '@/domain/numbers/formatNumber';
import { listDifferences, type Difference, type ValueDifference } from '@/domain/quotations/differences';
import { getRevisionLabel, type Quotation } from '@/domain/quotations/schema';
import { spacing } from '@/theme';
import { formatPercentage } from './sectionTexts';

export function RevisionDifferences({ quotation, parent }: { quotation: Quotation; parent: Quotation }) {
  const { t, i18n } = useTranslation();

  function formatValue(kind: ValueDifference['kind'], value: number | null, currency: string): string {
    if (value === null) return t('quotations.included');
    if (kind === 'quantity') return formatNumber(value, i18n.language);
    return kind === 'discount' ? formatPercentage(value, i18n.language) : formatMoney(value, currency, i18n.language);
  }

  function describeDifference(difference: Difference): { label: string; text: string } {
    if (!('before' in difference)) {
      const label = difference.kind === 'note' ? t('quotations.generalNote') : difference.names.join(' · ');
      return { label, text: t(`quotations.differences.${difference.kind}`) };
    }
    const { kind, names, before, after } = difference;
    return {
      label: [...names, t(`quotations.${kind}`)].join(' · '),
      text: `${formatValue(kind, before, parent.currency)} → ${formatValue(kind, after, quotation.currency)}`,
    };
  }

  const descriptions = listDifferences(parent, quotation).map(describeDifference);
  return (
    <Card testID="revision-differences" style={{ gap: spacing.sm }}>
      <Text role="heading" aria-level={2} variant="heading">
        {t('quotations.differences.title', { revision: getRevisionLabel(parent) })}
      </Text>
      {descriptions.length === 0 && <Text color="caption">{t('quotations.differences.none')}</Text>}
      {descriptions.map(({ label, text }, index) => (
        <DetailItem key={index} label={label}>
          {text}
        </DetailItem>
      ))}
    </Card>
  );
}
