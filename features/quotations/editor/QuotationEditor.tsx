import { useState } from 'react';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '@/components/form';
import { Badge, Button, Notice, Row, showToast, Stack, Text } from '@/components/ui';
import { getRevisionLabel, type Section } from '@/domain/quotations/schema';
import { StepIndicator } from '@/features/capture';
import { getDisplayName } from '@/features/people';
import { SaveBar, Screen } from '@/features/shell';
import { useRecord, useStackNavigation } from '@/hooks';
import { CurrencyField } from './CurrencyField';
import { LiveRounding, LiveTotal } from './LiveTotals';
import { ProductSelectionScreen, ProductSelectionSheet } from './ProductSelection';
import type { QuotationForm } from './quotationForm';
import { QuotationLanguageProvider, QuotationLanguageSwitch } from './QuotationLanguage';
import { SectionEditor } from './SectionEditor';
import { SnapshotToggle } from './SnapshotToggle';
import { useQuotationForm, type QuotationEditorProps } from './useQuotationForm';

const UNDO_DURATION_MS = 6000;
const WITHOUT_FOCUS = { shouldFocus: false };

/** The error of the sections as a whole, which has no field to stand beside. */
function SectionsError({ form }: { form: QuotationForm }) {
  const { errors } = useFormState({ control: form.control, name: 'sections', exact: true });
  const message = errors.sections?.message ?? errors.sections?.root?.message;
  return message ? <Notice tone="error" message={message} /> : null;
}

function EditorSteps(props: QuotationEditorProps & ReturnType<typeof useQuotationForm>) {
  const { quotationId, parent, buyer, productId, form, saver, submitForm } = props;
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const stored = useRecord('quotations', quotationId);
  const currency = useWatch({ control: form.control, name: 'currency' });
  const sections = useFieldArray({ control: form.control, name: 'sections' });
  const [isFirstSelection, setIsFirstSelection] = useState(sections.fields.length === 0);
  const [selectedProductIds, setSelectedProductIds] = useState(productId ? [productId] : null);
  const number = (stored ?? parent)?.number;
  const buyerLabel = `${getDisplayName(buyer)} · ${buyer.company}`;

  function addSections(newSections: Section[]) {
    sections.append(newSections, WITHOUT_FOCUS);
    setIsFirstSelection(false);
    setSelectedProductIds(null);
  }

  function removeSection(index: number) {
    const section = form.getValues(`sections.${index}`);
    sections.remove(index);
    showToast({
      message: t('quotations.removed', { name: section.productName }),
      action: { label: t('quotations.undo'), onPress: () => sections.insert(index, section, WITHOUT_FOCUS) },
      durationMs: UNDO_DURATION_MS,
    });
  }

  const selectionProps = { productIds: selectedProductIds ?? [], onChange: setSelectedProductIds, onAdd: addSections };
  if (isFirstSelection) {
    return <ProductSelectionScreen {...selectionProps} buyerLabel={buyerLabel} onCancel={() => navigation.goBack()} />;
  }

  const footer = (
    <>
      <SectionsError form={form} />
      <SaveBar saver={saver} onSave={submitForm}>
        <LiveTotal form={form} currency={currency} />
        <Button
          variant="secondary"
          label={t('quotations.pdf')}
          disabled={saver.status !== 'idle'}
          onPress={() => submitForm('share')}
        />
      </SaveBar>
    </>
  );
  return (
    <Screen
      title={number ?? t('quotations.new')}
      actions={number === undefined && <StepIndicator purpose="quotation" step={4} />}
      footer={footer}
    >
      <Row wrap justify="space-between">
        <Stack gap="xs" align="flex-start" style={{ flexGrow: 1, flexBasis: 120 }}>
          <Text variant="label">{buyerLabel}</Text>
          {stored && <Badge label={t('quotations.revisionLabel', { revision: getRevisionLabel(stored) })} />}
          {!stored && parent && <Badge label={t('quotations.newRevision')} />}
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
    </Screen>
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
