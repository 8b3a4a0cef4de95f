import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row, Stack, Text, type TextProps } from '@/components/ui';
import { formatMoney } from '@/domain/numbers/formatNumber';

interface AmountProps {
  /** Undefined while the amount cannot be computed. */
  amount: number | undefined;
  currency: string;
}

export function Amount({ amount, currency, ...props }: AmountProps & TextProps) {
  const { i18n } = useTranslation();
  return (
    <Text variant="heading" align="right" style={styles.amount} {...props}>
      {amount === undefined ? '–' : formatMoney(amount, currency, i18n.language)}
    </Text>
  );
}

/** Shown below the sections when their subtotals do not add up to the total. */
export function RoundingRow({ amount, currency }: AmountProps) {
  const { t } = useTranslation();
  if (!amount) return null;
  return (
    <Row testID="quotation-rounding" justify="flex-end">
      <Text variant="small" color="caption">
        {t('quotations.rounding')}
      </Text>
      <Amount variant="small" amount={amount} currency={currency} />
    </Row>
  );
}

export function FooterTotal(props: AmountProps) {
  const { t } = useTranslation();
  return (
    <Stack gap="none" align="flex-start" style={styles.total}>
      <Text variant="caption" color="caption" maxScale={1.3}>
        {t('quotations.total')}
      </Text>
      <Amount testID="quotation-total" aria-live="polite" variant="title" maxScale={1.3} {...props} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  amount: { flexShrink: 0, maxWidth: '100%' },
  // Takes most of the spare width, while buttons that wrap onto a row of their own still fill it.
  total: { flexGrow: 10 },
});
