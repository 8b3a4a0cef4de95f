import { useTranslation } from 'react-i18next';
import { Button, IconBox, ListRow, Notice, Row, useUndoToast } from '@/components/ui';
import { createTemplate, updateTemplate } from '@/domain/products/commands';
import type { Brand, Product, Template } from '@/domain/products/schema';
import { matchFields } from '@/domain/records/query';
import { MissingRecordScreen } from '@/features/shell';
import { useDraftForm, useRecord, useRecords } from '@/hooks';
import type { RootParams, ScreenProps } from '@/types/navigation';
import { useCurrencies } from '../common/useCurrencies';
import { FormScreen } from '../common/FormScreen';
import { ComponentList } from './ComponentList';
import { CurrenciesField } from './CurrenciesField';
import { NumberFields } from './NumberFields';
import { PreviewCard } from './PreviewCard';
import { createTemplateValues, templateFormSchema, toTemplateValues, type TemplateOutput } from './templateForm';

function CopyButton({ source, onPress }: { source: Template; onPress: () => void }) {
  const { t } = useTranslation();
  const label = t('admin.templates.copyFrom', { brand: useRecord('brands', source.brandId)?.name });
  return <Button variant="link" icon="file-copy-line" label={label} onPress={onPress} />;
}

type TemplateEditorProps = RootParams['AdminTemplateForm'] & { product: Product; brand: Brand };

function TemplateEditor({ templateId: id, productId, brandId, mode, product, brand }: TemplateEditorProps) {
  const { t } = useTranslation();
  const showUndoToast = useUndoToast();
  const { usedCurrencies } = useCurrencies();
  const productTemplates = useRecords('templates', { where: matchFields({ productId }) });
  const brandTemplates = productTemplates.filter((candidate) => candidate.brandId === brandId);
  const otherBrandTemplates = productTemplates.filter((candidate) => candidate.brandId !== brandId);
  // If another administrator created the template first, the device holds both theirs and its own refused one.
  const conflictingTemplate = brandTemplates.find((candidate) => candidate.id !== id);
  const template = conflictingTemplate ?? brandTemplates[0];
  const hasConflict = conflictingTemplate !== undefined;
  const isNew = mode === 'new' && !hasConflict;
  const subject = `${product.name}, ${brand.name}`;
  const { form, saver } = useDraftForm({
    schema: templateFormSchema,
    initialValues: template
      ? toTemplateValues(template.components, usedCurrencies)
      : createTemplateValues(product, usedCurrencies),
    draftKey: `template/${productId}/${brandId}/${mode}`,
    getSubject: () => subject,
  });

  function saveTemplate({ components }: TemplateOutput) {
    return isNew
      ? saver.save(createTemplate, { id, productId, brandId, components }, { subject })
      : saver.save(updateTemplate, { id: template?.id ?? id, components }, { subject });
  }

  function copyComponents(source: Template) {
    const previousValues = form.getValues();
    form.reset(toTemplateValues(source.components, usedCurrencies));
    showUndoToast(t('admin.templates.copied'), () => form.reset(previousValues));
  }

  return (
    <FormScreen
      title={t(isNew ? 'admin.templates.new' : 'admin.templates.edit')}
      form={form}
      saver={saver}
      onSave={saveTemplate}
      aside={<PreviewCard form={form} product={product} />}
    >
      <ListRow
        title={product.name}
        details={[brand.name, t(`admin.products.groups.${product.group}`)]}
        leading={<IconBox icon="stack-line" />}
      />
      {product.group === 'single' && <Notice message={t('admin.templates.singleItem')} />}
      {hasConflict && <Notice tone="warning" message={t('admin.templates.conflict')} />}
      {isNew && otherBrandTemplates.length > 0 && (
        <Row wrap>
          {otherBrandTemplates.map((source) => (
            <CopyButton key={source.id} source={source} onPress={() => copyComponents(source)} />
          ))}
        </Row>
      )}
      <CurrenciesField form={form} />
      {product.group === 'single' ? (
        <NumberFields form={form} index={0} />
      ) : (
        <ComponentList form={form} group={product.group} />
      )}
    </FormScreen>
  );
}

export function TemplateFormScreen({ route: { params } }: ScreenProps<'AdminTemplateForm'>) {
  const { t } = useTranslation();
  const product = useRecord('products', params.productId);
  const brand = useRecord('brands', params.brandId);
  const template = useRecord('templates', params.templateId);
  if (!product || !brand || (!template && params.mode !== 'new'))
    return <MissingRecordScreen title={t('admin.templates.title')} />;
  return <TemplateEditor {...params} product={product} brand={brand} />;
}
