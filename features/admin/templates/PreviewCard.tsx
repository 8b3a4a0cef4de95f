import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Divider, Notice, Row, SingleChoiceChips, Text } from '@/components/ui';
import { formatMoney, formatNumber } from '@/domain/numbers/formatNumber';
import { doSharesAddUp, sumShares } from '@/domain/products/quantityRules';
import type { Product, TemplateComponent } from '@/domain/products/schema';
import { convertFactorToPercent, previewTemplate } from '@/domain/products/templatePreview';
import { mainQuantityField } from '@/domain/quotations/fields';
import { NumberField, type NumberInput } from '@/features/shell';
import { parsePreviewComponents, type TemplateForm } from './templateForm';

/** Large enough to show how each kind of rule differs from the others. */
const INITIAL_QUANTITIES: Record<Product['group'], number> = { implant: 8, kit: 2, single: 2 };

interface PreviewLinesProps {
  components: TemplateComponent[];
  mainQuantity: number;
  currency: string;
}

function PreviewLines({ components, mainQuantity, currency }: PreviewLinesProps) {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  if (!doSharesAddUp(components)) {
    const percent = formatNumber(convertFactorToPercent(sumShares(components)), language);
    return <Notice tone="warning" message={t('admin.templates.shareSum', { percent })} />;
  }

  const { lines, total } = previewTemplate(components, mainQuantity, currency);
  return (
    <>
      {lines.map(({ name, quantity, amount }, index) => (
        <Row key={index} testID="template-preview-line" align="flex-start">
          <Text variant="label" align="right" style={styles.quantity}>{`${formatNumber(quantity, language)} ×`}</Text>
          <Row fill wrap>
            <Text variant="small">{name || t('admin.templates.component', { number: index + 1 })}</Text>
            <Text variant="small" color={amount === null ? 'caption' : 'text'} style={styles.amount}>
              {amount === null ? t('admin.templates.noPrice') : formatMoney(amount, currency, language)}
            </Text>
          </Row>
        </Row>
      ))}
      {total !== null && (
        <>
          <Divider />
          <Row wrap justify="space-between" testID="template-preview-total">
            <Text variant="label">{t('admin.templates.listTotal')}</Text>
            <Text variant="heading">{formatMoney(total, currency, language)}</Text>
          </Row>
        </>
      )}
    </>
  );
}

/** Shows the lines that the template gives in a quotation, updated with every keystroke. */
export function PreviewCard({ form, product }: { form: TemplateForm; product: Product }) {
  const { t } = useTranslation();
  const { group } = product;
  const [componentValues, currencies] = useWatch({ control: form.control, name: ['components', 'currencies'] });
  const [quantityInput, setQuantityInput] = useState<NumberInput>(INITIAL_QUANTITIES[group]);
  const [chosenCurrency, setChosenCurrency] = useState('');
  const currency = currencies.includes(chosenCurrency) ? chosenCurrency : (currencies[0] ?? '');
  const components = parsePreviewComponents({ components: componentValues, currencies }, product);
  const mainQuantity = mainQuantityField.safeParse(quantityInput).data;

  return (
    <Card>
      <Text role="heading" aria-level={2} variant="heading">
        {t('admin.templates.preview')}
      </Text>
      <NumberField
        label={t(`admin.templates.mainQuantity.${group}`)}
        value={quantityInput}
        onChange={setQuantityInput}
      />
      {currencies.length > 1 && (
        <SingleChoiceChips
          label={t('admin.templates.previewCurrency')}
          options={currencies.map((value) => ({ value, label: value }))}
          value={currency}
          onChange={setChosenCurrency}
        />
      )}
      {components && mainQuantity !== undefined ? (
        <PreviewLines components={components} mainQuantity={mainQuantity} currency={currency} />
      ) : (
        <Notice tone="neutral" message={t('admin.templates.previewUnavailable')} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ quantity: { minWidth: 36, flexShrink: 0 }, amount: { marginLeft: 'auto' } });
