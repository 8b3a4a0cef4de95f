import { Fragment, useDeferredValue } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, Divider, IconButton, ListRowContent } from '@/components/ui';
import { spacing } from '@/theme';
import { LineEditor } from './LineEditor';
import { MainQuantityField } from './MainQuantityField';
import { deriveQuantities, type QuotationForm, type SectionPath, type SectionValues } from './quotationForm';
import { SectionFooter } from './SectionFooter';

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
  const { productName, brandName, lines } = section;
  // Deferred, because the main quantity changes every line and the total must not wait for them.
  const mainQuantity = useDeferredValue(useWatch({ control: form.control, name: `${path}.mainQty` }));
  const quantities = deriveQuantities(lines, mainQuantity);
  const removeButton = (
    <IconButton icon="delete-bin-line" label={t('quotations.remove', { name: productName })} onPress={onRemove} />
  );
  return (
    <Card testID="quotation-section" style={{ gap: spacing.sm }}>
      <ListRowContent title={productName} details={[brandName]} trailing={removeButton} />
      <MainQuantityField form={form} path={path} section={section} />
      {lines.map((line, index) => (
        <Fragment key={index}>
          <Divider />
          <LineEditor
            form={form}
            path={`${path}.lines.${index}`}
            section={section}
            line={line}
            ruleQuantity={quantities[index]}
            currency={currency}
          />
        </Fragment>
      ))}
      <Divider />
      <SectionFooter form={form} path={path} currency={currency} productName={productName} />
    </Card>
  );
}
