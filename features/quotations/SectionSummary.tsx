import { useTranslation } from 'react-i18next';
import { Card, Divider, ListRowContent, Row, Stack, Text } from '@/components/ui';
import type { Section } from '@/domain/quotations/schema';
import { spacing, useLayout } from '@/theme';
import { describeSection } from './sectionTexts';

interface SummaryRowProps {
  label: string;
  detail?: string;
  amount: string;
  isEmphasized?: boolean;
}

function SummaryRow({ label, detail, amount, isEmphasized }: SummaryRowProps) {
  const variant = isEmphasized ? 'label' : 'small';
  return (
    <Row wrap={useLayout().hasLargeText} align="flex-start" justify="space-between">
      <Stack gap="none" style={{ flexShrink: 1 }}>
        <Text variant={variant}>{label}</Text>
        {detail !== undefined && (
          <Text variant="caption" color="caption">
            {detail}
          </Text>
        )}
      </Stack>
      <Text variant={variant} style={{ flexShrink: 0 }}>
        {amount}
      </Text>
    </Row>
  );
}

export function SectionSummary({ section, currency }: { section: Section; currency: string }) {
  const { t, i18n } = useTranslation();
  const { mainQuantity, lines, sums } = describeSection(section, currency, i18n.language, t);
  return (
    <Card testID="section-summary" style={{ gap: spacing.sm }}>
      <ListRowContent title={section.productName} details={[section.brandName, mainQuantity]} />
      <Divider />
      {lines.map(({ name, isPriced, quantity, unitPrice, amount }, index) => (
        <SummaryRow
          key={index}
          label={`${quantity} × ${name}`}
          detail={isPriced ? t('quotations.each', { price: unitPrice }) : undefined}
          amount={amount}
        />
      ))}
      <Divider />
      {sums.map((sum) => (
        <SummaryRow key={sum.label} {...sum} isEmphasized={sum === sums.at(-1)} />
      ))}
    </Card>
  );
}
