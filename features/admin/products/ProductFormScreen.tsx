import type { FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { FormControl, FormTextField } from '@/components/form';
import { Field, showToast, SingleChoiceChips, Toggle } from '@/components/ui';
import { createProduct, updateProduct } from '@/domain/products/commands';
import { listCategories } from '@/domain/products/productKeys';
import { PRODUCT_GROUPS, productFieldsSchema, type Product } from '@/domain/products/schema';
import type { RecordReader } from '@/domain/records/collections';
import { createPatch } from '@/domain/records/patch';
import { MissingRecordScreen } from '@/features/shell';
import { useDraftForm, useRecord, useRecordSelector } from '@/hooks';
import type { RootParams, ScreenProps } from '@/types/navigation';
import { FormScreen } from '../common/FormScreen';
import { SuggestionField } from '../common/SuggestionField';
import { BrandsField } from './BrandsField';

const MAX_CATEGORY_SUGGESTIONS = 20;

/** The API accepts a product without a brand, but no quotation can contain one. */
const productFormSchema = productFieldsSchema.refine(({ active, brandIds }) => !active || brandIds.length > 0, {
  path: ['brandIds'],
  error: 'brand_required',
});

/** Chips take no focus, so Save cannot scroll to their error. The toast would cover a focused text field. */
function announceBrandError({ brandIds, name, category }: FieldErrors<z.input<typeof productFormSchema>>): void {
  if (brandIds?.message && !name && !category) showToast({ tone: 'error', message: brandIds.message });
}

function selectCategorySuggestions(records: RecordReader): string[] {
  return listCategories(records.find('products', {})).sort().slice(0, MAX_CATEGORY_SUGGESTIONS);
}

function GroupField(props: { value: Product['group']; onChange: (group: Product['group']) => void }) {
  const { t } = useTranslation();
  const label = t('admin.products.group');
  const options = PRODUCT_GROUPS.map((value) => ({ value, label: t(`admin.products.groups.${value}`) }));
  return (
    <Field label={label} hint={t('admin.products.groupHint')}>
      <SingleChoiceChips label={label} options={options} value={props.value} onChange={props.onChange} />
    </Field>
  );
}

function ProductForm({ productId: id, mode, product }: RootParams['AdminProductForm'] & { product?: Product }) {
  const { t } = useTranslation();
  const categories = useRecordSelector(selectCategorySuggestions);
  const isNew = mode === 'new';
  const { form, baseValues, saver } = useDraftForm({
    schema: productFormSchema,
    initialValues: {
      name: product?.name ?? '',
      category: product?.category ?? '',
      group: product?.group ?? 'single',
      brandIds: product?.brandIds ?? [],
      active: product?.active ?? true,
    },
    draftKey: `product/${id}/${mode}`,
    getSubject: (values) => values.name,
  });

  function saveProduct(values: z.output<typeof productFormSchema>) {
    const options = { subject: values.name };
    return isNew
      ? saver.save(createProduct, { ...values, id }, options)
      : saver.save(updateProduct, { ...createPatch(baseValues, values), id }, options);
  }

  return (
    <FormScreen
      title={t(isNew ? 'admin.products.new' : 'admin.products.edit')}
      form={form}
      saver={saver}
      onSave={saveProduct}
      onInvalid={announceBrandError}
    >
      <FormTextField form={form} name="name" next="category" label={t('admin.name')} autoCapitalize="words" />
      <SuggestionField form={form} name="category" label={t('admin.products.category')} suggestions={categories} />
      <FormControl form={form} name="group" render={(props) => <GroupField {...props} />} />
      <FormControl
        form={form}
        name="brandIds"
        render={(props) => <BrandsField baseValue={baseValues.brandIds} {...props} />}
      />
      <FormControl
        form={form}
        name="active"
        render={(props) => <Toggle label={t('admin.active')} description={t('admin.products.activeHint')} {...props} />}
      />
    </FormScreen>
  );
}

export function ProductFormScreen({ route: { params } }: ScreenProps<'AdminProductForm'>) {
  const { t } = useTranslation();
  const product = useRecord('products', params.productId);
  if (!product && params.mode !== 'new') return <MissingRecordScreen title={t('admin.products.edit')} />;
  return <ProductForm {...params} product={product} />;
}
