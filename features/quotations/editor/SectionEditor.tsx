import { useDeferredValue } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Divider, IconButton, ListRowContent, offscreenStyles } from '@/components/ui';
import { createStylesHook, spacing } from '@/theme';
import { LineEditor } from './LineEditor';
import { MainQuantityField } from './MainQuantityField';
import {
  deriveQuantities,
  getVisibleQuantities,
  type QuotationForm,
  type SectionPath,
  type SectionValues,
} from './quotationForm';
import { SectionFooter } from './SectionFooter';

/** The others start below the viewport, so they are mounted after the screen is drawn. */
const FIRST_SCREEN_LINE_COUNT = 6;

interface SectionEditorProps {
  form: QuotationForm;
  path: SectionPath;
  /** Supplies the names and rules. Each field subscribes to its own value, so a keystroke renders only its line. */
  section: SectionValues;
  currency: string;
  onRemove: () => void;
}

export function SectionEditor({ form, path, section, currency, onRemove }: SectionEditorProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { productName, brandName, lines } = section;
  // Deferred, because the main quantity changes every line and the total must not wait for them.
  const mainQuantity = useDeferredValue(useWatch({ control: form.control, name: `${path}.mainQty` }));
  const quantities = deriveQuantities(lines, mainQuantity);
  const isFirstLineManual = useWatch({ control: form.control, name: `${path}.lines.0.qtyManual` });
  const { hasMainQuantity, hasLineQuantities } = getVisibleQuantities(lines, isFirstLineManual);
  const mountedLineCount = useDeferredValue(lines.length, FIRST_SCREEN_LINE_COUNT);
  const removeButton = (
    <IconButton icon="delete-bin-line" label={t('quotations.remove', { name: productName })} onPress={onRemove} />
  );
  return (
    <Card testID="quotation-section" style={styles.card}>
      <ListRowContent title={productName} details={[brandName]} trailingIcon={removeButton} />
      {hasMainQuantity && <MainQuantityField form={form} path={path} section={section} />}
      <View style={offscreenStyles.container}>
        {lines.slice(0, mountedLineCount).map((line, index) => (
          <View key={index} style={[styles.line, offscreenStyles.item]}>
            <LineEditor
              form={form}
              path={`${path}.lines.${index}`}
              section={section}
              line={line}
              ruleQuantity={quantities[index]}
              hasQuantityField={hasLineQuantities}
              currency={currency}
            />
          </View>
        ))}
        <Divider />
      </View>
      <SectionFooter form={form} path={path} currency={currency} productName={productName} />
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { gap: spacing.sm },
  line: { paddingVertical: spacing.sm, borderTopWidth: 1, borderTopColor: colors.divider },
}));
