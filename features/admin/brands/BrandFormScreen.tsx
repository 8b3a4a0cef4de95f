import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { FormControl, FormTextField } from '@/components/form';
import { Notice, Toggle } from '@/components/ui';
import { createBrand, updateBrand } from '@/domain/products/commands';
import { brandFieldsSchema, type Brand } from '@/domain/products/schema';
import { createPatch } from '@/domain/records/patch';
import { haveSameSpelling } from '@/domain/text/search';
import { MissingRecordScreen } from '@/features/shell';
import { useDraftForm, useRecord } from '@/hooks';
import type { RootParams, ScreenProps } from '@/types/navigation';
import { FormScreen } from '../common/FormScreen';
import { useBrands } from './useBrands';

function BrandForm({ brandId: id, mode, brand }: RootParams['AdminBrandForm'] & { brand?: Brand }) {
  const { t } = useTranslation();
  const isNew = mode === 'new';
  const { form, baseValues, saver } = useDraftForm({
    schema: brandFieldsSchema,
    initialValues: { name: brand?.name ?? '', active: brand?.active ?? true },
    draftKey: `brand/${id}/${mode}`,
    getSubject: (values) => values.name,
  });
  const name = useWatch({ control: form.control, name: 'name' });
  const duplicate = useBrands().find((other) => other.id !== id && haveSameSpelling(other.name, name));

  function saveBrand(values: z.output<typeof brandFieldsSchema>) {
    const options = { subject: values.name };
    return isNew
      ? saver.save(createBrand, { ...values, id }, options)
      : saver.save(updateBrand, { ...createPatch(baseValues, values), id }, options);
  }

  return (
    <FormScreen
      title={t(isNew ? 'admin.brands.new' : 'admin.brands.edit')}
      form={form}
      saver={saver}
      onSave={saveBrand}
    >
      <FormTextField form={form} name="name" label={t('admin.name')} autoCapitalize="words" autoCorrect={false} />
      {duplicate && <Notice tone="warning" message={t('admin.brands.duplicate', { name: duplicate.name })} />}
      {!isNew && (
        <FormControl
          form={form}
          name="active"
          render={(props) => <Toggle label={t('admin.active')} description={t('admin.brands.activeHint')} {...props} />}
        />
      )}
    </FormScreen>
  );
}

export function BrandFormScreen({ route: { params } }: ScreenProps<'AdminBrandForm'>) {
  const { t } = useTranslation();
  const brand = useRecord('brands', params.brandId);
  if (!brand && params.mode !== 'new') return <MissingRecordScreen title={t('admin.brands.edit')} />;
  return <BrandForm {...params} brand={brand} />;
}
