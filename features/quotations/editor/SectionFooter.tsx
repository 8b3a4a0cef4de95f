import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row, Stack, Text } from '@/components/ui';
import { computeSectionTotals } from '@/domain/quotations/arithmetic';
import { discountField } from '@/domain/quotations/fields';
import { NumberField } from '@/features/shell';
import { Amount, RoundingRow } from '../Amount';
import { FieldErrorText } from './FieldErrorText';
import { toPricedSection, type QuotationForm, type SectionPath, type SectionValues } from './quotationForm';
import { useFieldWidth } from './useFieldWidth';
import { useNumberField } from './useNumberField';

interface SubtotalProps {
  form: QuotationForm;
  path: SectionPath;
  currency: string;
}

/** `values` is undefined between the removal of the last section and the unmounting of its editor. */
function computeLiveSectionTotals(values: SectionValues | undefined) {
  const section = values && toPricedSection(values);
  return section ? computeSectionTotals(section) : null;
}

function Subtotal({ form, path, currency }: SubtotalProps) {
  const { t } = useTranslation();
  const totals = useWatch({ control: form.control, name: path, compute: computeLiveSectionTotals });
  return (
    <Stack gap="none" align="flex-end" style={{ flexGrow: 1 }}>
      <RoundingRow amount={totals?.rounding} currency={currency} />
      <Text variant="caption" color="caption">
        {t('quotations.subtotal')}
      </Text>
      <Amount testID="section-subtotal" amount={totals?.subtotal} currency={currency} />
    </Stack>
  );
}

export function SectionFooter({ form, path, currency, productName }: SubtotalProps & { productName: string }) {
  const { t } = useTranslation();
  const fieldWidth = useFieldWidth();
  const discountProps = useNumberField(form, `${path}.discountPct`, discountField);
  return (
    <Stack gap="xs">
      <Row wrap>
        <Text variant="small">{t('quotations.discountPercent')}</Text>
        <View style={{ width: fieldWidth }}>
          <NumberField {...discountProps} label={`${t('quotations.discountPercent')}: ${productName}`} />
        </View>
        <Subtotal form={form} path={path} currency={currency} />
      </Row>
      <FieldErrorText label={t('quotations.discount')} error={discountProps.error} />
    </Stack>
  );
}
