import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconBox, Row, Stack, Text, Touchable } from '@/components/ui';
import { MAX_QUANTITY } from '@/domain/numbers/decimals';
import { mainQuantityField } from '@/domain/quotations/fields';
import { NumberField } from '@/features/shell';
import { FieldErrorText } from './FieldErrorText';
import type { QuotationForm, SectionPath, SectionValues } from './quotationForm';
import { useFieldWidth } from './useFieldWidth';
import { useNumberField } from './useNumberField';

interface MainQuantityFieldProps {
  form: QuotationForm;
  path: SectionPath;
  section: Pick<SectionValues, 'productName' | 'group'>;
}

export function MainQuantityField({ form, path, section: { productName, group } }: MainQuantityFieldProps) {
  const { t } = useTranslation();
  const fieldWidth = useFieldWidth();
  const fieldProps = useNumberField(form, `${path}.mainQty`, mainQuantityField);
  const quantity = mainQuantityField.safeParse(fieldProps.value).data ?? 0;
  const label = t(`quotations.units.${group ?? 'single'}`);
  return (
    <Stack gap="xs">
      <Row wrap justify="space-between">
        <Text variant="label" color="secondaryText">
          {label}
        </Text>
        <Row>
          <Touchable
            aria-label={t('quotations.decrease', { name: productName })}
            disabled={quantity === 0}
            onPress={() => fieldProps.onChange(quantity - 1)}
          >
            <IconBox icon="subtract-line" size="medium" />
          </Touchable>
          <View style={{ width: fieldWidth }}>
            <NumberField {...fieldProps} label={`${label}: ${productName}`} inputMode="numeric" textAlign="center" />
          </View>
          <Touchable
            aria-label={t('quotations.increase', { name: productName })}
            disabled={quantity === MAX_QUANTITY}
            onPress={() => fieldProps.onChange(quantity + 1)}
          >
            <IconBox icon="add-line" size="medium" />
          </Touchable>
        </Row>
      </Row>
      <FieldErrorText label={label} error={fieldProps.error} />
    </Stack>
  );
}
