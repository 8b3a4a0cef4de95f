import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Button, Chip, Row, Stack, Text } from '@/components/ui';
import { priceField, quantityField } from '@/domain/numbers/decimals';
import { computeLineTotal, hasRule } from '@/domain/quotations/arithmetic';
import { findListPrice } from '@/domain/quotations/sections';
import { runReading } from '@/domain/records/reading';
import { NumberField, type NumberInput } from '@/features/shell';
import { useWorkspace } from '@/hooks';
import { Amount } from '../Amount';
import { formatPercentage } from '../sectionTexts';
import { FieldErrorText } from './FieldErrorText';
import { toPricedLine, type LinePath, type LineValues, type QuotationForm, type SectionValues } from './quotationForm';
import { useFieldWidth } from './useFieldWidth';
import { useNumberField } from './useNumberField';

interface LineEditorProps {
  form: QuotationForm;
  path: LinePath;
  section: Pick<SectionValues, 'templateId' | 'group'>;
  line: Pick<LineValues, 'componentName' | 'ruleType' | 'factor'>;
  /** Undefined while the main quantity is invalid. */
  ruleQuantity: number | undefined;
  hasQuantityField: boolean;
  currency: string;
}

export function LineEditor({ form, path, section, line, ruleQuantity, hasQuantityField, currency }: LineEditorProps) {
  const { t, i18n } = useTranslation();
  const { records } = useWorkspace().engine;
  const fieldWidth = useFieldWidth();
  const isManual = useWatch({ control: form.control, name: `${path}.qtyManual` });
  const isPriced = useWatch({ control: form.control, name: `${path}.priced` });
  const quantityProps = useNumberField(form, `${path}.qty`, quantityField);
  const priceProps = useNumberField(form, `${path}.unitPrice`, priceField);
  const [shouldFocusPrice, setShouldFocusPrice] = useState(false);

  const name = line.componentName;
  const share = line.ruleType === 'share' && line.factor !== null && formatPercentage(line.factor * 100, i18n.language);
  const quantity = hasRule(line) && !isManual ? (ruleQuantity ?? '') : quantityProps.value;
  const pricedLine = toPricedLine({ qty: quantity, priced: isPriced, unitPrice: priceProps.value });

  function setManualQuantity(value: NumberInput) {
    if (!isManual) form.setValue(`${path}.qtyManual`, true);
    quantityProps.onChange(value);
  }

  function resetQuantity() {
    form.setValue(`${path}.qtyManual`, false);
    // The rule supplies the quantity again; this only discards text that would fail validation.
    quantityProps.onChange(0);
  }

  function togglePriced() {
    const typedPrice = priceField.safeParse(priceProps.value).data ?? 0;
    const listPrice = isPriced ? undefined : runReading(records, findListPrice(section, name, currency));
    const unitPrice = typedPrice || listPrice || 0;
    priceProps.onChange(unitPrice);
    form.setValue(`${path}.priced`, !isPriced);
    setShouldFocusPrice(unitPrice === 0);
  }

  return (
    <Stack gap="xs" role="group" aria-label={name}>
      <Row wrap justify="space-between" style={{ rowGap: 0 }}>
        <Text variant="label">
          {name}
          {share && <Text variant="caption" color="caption">{`  ${share}`}</Text>}
        </Text>
        {isPriced && <Amount variant="label" amount={pricedLine && computeLineTotal(pricedLine)} currency={currency} />}
      </Row>
      <Row wrap align="flex-start">
        {hasQuantityField && (
          <View style={{ width: fieldWidth }}>
            <NumberField
              {...quantityProps}
              label={`${t('quotations.quantity')}: ${name}`}
              value={quantity}
              onChange={setManualQuantity}
            />
          </View>
        )}
        <View style={{ paddingTop: 2 }}>
          <Chip
            role="switch"
            label={t(isPriced ? 'quotations.priced' : 'quotations.included')}
            aria-label={`${t('quotations.priced')}: ${name}`}
            isSelected={isPriced}
            onPress={togglePriced}
          />
        </View>
        {isPriced && (
          <View style={{ flexGrow: 1, flexBasis: 1.25 * fieldWidth, maxWidth: 3 * fieldWidth }}>
            <NumberField
              {...priceProps}
              label={`${t('quotations.unitPrice')}: ${name}`}
              placeholder={t('quotations.unitPrice')}
              minimumFractionDigits={2}
              autoFocus={shouldFocusPrice}
            />
          </View>
        )}
      </Row>
      <FieldErrorText label={t('quotations.quantity')} error={quantityProps.error} />
      <FieldErrorText label={t('quotations.unitPrice')} error={priceProps.error} />
      {isManual && hasRule(line) && (
        <Row wrap gap="md">
          <Badge tone="warning" label={t('quotations.manual')} />
          <Button
            variant="link"
            label={t('quotations.reset')}
            aria-label={`${t('quotations.reset')}: ${name}`}
            onPress={resetQuantity}
          />
        </Row>
      )}
    </Stack>
  );
}
