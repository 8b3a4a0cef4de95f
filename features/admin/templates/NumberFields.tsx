import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/ui';
import { PRICE_DECIMALS } from '@/domain/numbers/decimals';
import { useLayout } from '@/theme';
import { FormNumberField } from '../common/FormNumberField';
import type { TemplateForm } from './templateForm';

interface NumberFieldsProps {
  form: TemplateForm;
  index: number;
  /** Without it, only the list prices are shown. */
  factorLabel?: string;
}

/** The factor and the list prices of the component at `index`. */
export function NumberFields({ form, index, factorLabel }: NumberFieldsProps) {
  const { t } = useTranslation();
  const currencies = useWatch({ control: form.control, name: 'currencies' });
  const cellStyle = useLayout().hasLargeText ? styles.fullWidthCell : styles.cell;
  return (
    <Row wrap gap="md" align="flex-start">
      {factorLabel !== undefined && (
        <View style={cellStyle}>
          <FormNumberField form={form} name={`components.${index}.factor`} label={factorLabel} />
        </View>
      )}
      {currencies.map((currency) => (
        <View key={currency} style={cellStyle}>
          <FormNumberField
            form={form}
            name={`components.${index}.listPrices.${currency}`}
            label={t('admin.templates.listPrice', { currency })}
            minimumFractionDigits={PRICE_DECIMALS}
          />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ cell: { flexGrow: 1, flexBasis: 120 }, fullWidthCell: { width: '100%' } });
