import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, SearchField } from '@/components/ui';
import { buildProductFilter } from '@/domain/products/filters';
import type { Brand, Product } from '@/domain/products/schema';
import type { RecordReader } from '@/domain/records/collections';
import { matchFields } from '@/domain/records/query';
import { usePaging, useRecords, useRecordSelector, useStackNavigation } from '@/hooks';
import { createId } from '@/services/ids';
import { ListScreen } from '../common/ListScreen';
import { RecordRow } from '../common/RecordRow';
import { useCreateActions } from '../common/useCreateActions';

/** A product with one of its brands. Each has at most one template. */
interface ProductVariant {
  id: string;
  product: Product;
  brand: Brand;
}

function selectVariants(records: RecordReader, query: string, limit: number): ProductVariant[] {
  const variants: ProductVariant[] = [];
  for (const product of records.find('products', buildProductFilter({ q: query, includeInactive: true }))) {
    if (variants.length >= limit) break;
    const brands = product.brandIds.flatMap((brandId) => records.get('brands', brandId) ?? []);
    variants.push(...brands.map((brand) => ({ id: `${product.id}/${brand.id}`, product, brand })));
  }
  return variants;
}

function TemplateRow({ id, product, brand }: ProductVariant) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const ids = { productId: product.id, brandId: brand.id };
  const [template] = useRecords('templates', { where: matchFields(ids) });
  const currencies = new Set(template?.components.flatMap((component) => Object.keys(component.listPrices)));
  const contentsLabel =
    product.group === 'single'
      ? t('admin.products.groups.single')
      : t('admin.templates.componentCount', { count: template?.components.length ?? 0 });

  function openForm() {
    const mode = template ? 'edit' : 'new';
    navigation.navigate('AdminTemplateForm', { ...ids, templateId: template?.id ?? createId(), mode });
  }

  return (
    <RecordRow
      collection="templates"
      id={template?.id ?? id}
      icon={template ? 'stack-line' : 'add-line'}
      title={product.name}
      details={[brand.name, template ? contentsLabel : t('admin.templates.none'), [...currencies].sort().join(', ')]}
      inactiveLabel={!(product.active && brand.active) && t('admin.inactive')}
      onPress={openForm}
    />
  );
}

export function TemplateListScreen() {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const paging = usePaging(query);
  const variants = useRecordSelector(selectVariants, query, paging.limit);
  const { openNewProduct } = useCreateActions();
  return (
    <ListScreen
      title={t('admin.templates.title')}
      toolbar={<SearchField placeholder={t('admin.products.searchPlaceholder')} value={query} onChange={setQuery} />}
      items={variants}
      renderRow={(variant) => <TemplateRow {...variant} />}
      paging={paging}
      isFiltered={query !== ''}
      emptyState={{
        icon: 'stack-line',
        title: t('admin.templates.emptyTitle'),
        message: t('admin.templates.emptyMessage'),
        children: <Button label={t('admin.products.new')} onPress={openNewProduct} />,
      }}
      formRouteNames={['AdminTemplateForm']}
    />
  );
}
