import { useState } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FormTextField } from '@/components/form';
import { Badge, Button, Row, Stack, Text, useUndoToast } from '@/components/ui';
import { getRevisionLabel, type Section } from '@/domain/quotations/schema';
import { getDisplayName } from '@/features/people';
import { useRecord, useWorkspace } from '@/hooks';
import { spacing, useLayout } from '@/theme';
import { CurrencyField, repriceSection } from './CurrencyField';
import { EditorFrame } from './EditorFrame';
import { LiveRounding } from './LiveTotals';
import { OutdatedBaseNotice } from './OutdatedBaseNotice';
import { ProductSelectionScreen, ProductSelectionSheet } from './ProductSelection';
import { QuotationLanguageProvider, QuotationLanguageSwitch } from './QuotationLanguage';
import { SectionEditor } from './SectionEditor';
import { SnapshotToggle } from './SnapshotToggle';
import { useCatalogSection } from './useCatalogSection';
import { useQuotationForm, type QuotationEditorProps } from './useQuotationForm';

const WITHOUT_FOCUS = { shouldFocus: false };

function EditorSteps(props: QuotationEditorProps & ReturnType<typeof useQuotationForm>) {
  const { quotationId, parent, buyer, form, saver, submitForm, hasOutdatedBase } = props;
  const { t } = useTranslation();
  const showUndoToast = useUndoToast();
  const { hasLargeText } = useLayout();
  const { records } = useWorkspace().engine;
  const stored = useRecord('quotations', quotationId);
  const currency = useWatch({ control: form.control, name: 'currency' });
  const sections = useFieldArray({ control: form.control, name: 'sections' });
  // The draft of a new quotation already holds the catalog item that it was started with.
  const isResumedDraft = !stored && sections.fields.length > 0;
  const hasCatalogSection = useCatalogSection(isResumedDraft ? {} : props, (added) =>
    sections.append(added, WITHOUT_FOCUS),
  );
  const [isFirstSelection, setIsFirstSelection] = useState(sections.fields.length === 0 && !hasCatalogSection);
  const [selectedProductIds, setSelectedProductIds] = useState<string[] | null>(null);

  function addSections(newSections: Section[]) {
    sections.append(newSections, WITHOUT_FOCUS);
    setIsFirstSelection(false);
    setSelectedProductIds(null);
  }

  function removeSection(index: number) {
    const section = form.getValues(`sections.${index}`);
    const restoreSection = () => {
      const newCurrency = form.getValues('currency');
      const restored = newCurrency === currency ? section : repriceSection(records, section, newCurrency);
      sections.insert(index, restored, WITHOUT_FOCUS);
    };
    sections.remove(index);
    showUndoToast(t('quotations.removed', { name: section.productName }), restoreSection);
  }

  const isNewRevision = stored ? hasOutdatedBase : parent !== undefined;
  const selectionProps = { productIds: selectedProductIds ?? [], onChange: setSelectedProductIds, onAdd: addSections };
  if (isFirstSelection) {
    return <ProductSelectionScreen {...selectionProps} buyerLabel={`${getDisplayName(buyer)} · ${buyer.company}`} />;
  }

  return (
    <EditorFrame
      form={form}
      saver={saver}
      submitForm={submitForm}
      notice={stored && hasOutdatedBase && <OutdatedBaseNotice stored={stored} />}
      number={(stored ?? parent)?.number}
      currency={currency}
    >
      <Row wrap justify="space-between" style={styles.heading}>
        <Stack gap="none" fill={!hasLargeText} style={styles.buyer}>
          <Text variant="heading">{getDisplayName(buyer)}</Text>
          <Row wrap style={styles.heading}>
            <Text variant="caption" color="caption">
              {buyer.company}
            </Text>
            {stored && !isNewRevision && (
              <Badge label={t('quotations.revisionLabel', { revision: getRevisionLabel(stored) })} />
            )}
            {isNewRevision && <Badge label={t('quotations.newRevision')} />}
          </Row>
        </Stack>
        <QuotationLanguageSwitch form={form} />
      </Row>
      <SnapshotToggle form={form} quotationId={quotationId} />
      {sections.fields.map((section, index) => (
        <SectionEditor
          key={section.id}
          form={form}
          path={`sections.${index}`}
          section={section}
          currency={currency}
          onRemove={() => removeSection(index)}
        />
      ))}
      <LiveRounding form={form} currency={currency} />
      <Button
        variant="secondary"
        icon="add-line"
        label={t('quotations.addProducts')}
        onPress={() => setSelectedProductIds([])}
      />
      <CurrencyField form={form} currency={currency} onReprice={sections.replace} />
      <FormTextField multiline form={form} name="generalNote" label={t('quotations.generalNote')} />
      {selectedProductIds && <ProductSelectionSheet {...selectionProps} onCancel={() => setSelectedProductIds(null)} />}
    </EditorFrame>
  );
}

export function QuotationEditor(props: QuotationEditorProps) {
  const formProps = useQuotationForm(props);
  return (
    <QuotationLanguageProvider form={formProps.form}>
      <EditorSteps {...props} {...formProps} />
    </QuotationLanguageProvider>
  );
}

const styles = StyleSheet.create({ heading: { rowGap: spacing.xs }, buyer: { flexShrink: 1 } });
