import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchField } from '@/components/ui';
import { buildProductFilter } from '@/domain/products/filters';
import type { Product } from '@/domain/products/schema';
import { GROUP_ICONS } from '@/features/catalog';
import { usePaging, useRecords, useStackNavigation } from '@/hooks';
import { useBrands } from '../brands/useBrands';
import { ListScreen } from '../common/ListScreen';
import { RecordRow } from '../common/RecordRow';
import { useCreateActions } from '../common/useCreateActions';

function ProductRow({ product }: { product: Product }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const brands = useBrands().filter((brand) => brand.active && product.brandIds.includes(brand.id));
  return (
    <RecordRow
      collection="products"
      id={product.id}
      icon={GROUP_ICONS[product.group]}
      title={product.name}
      details={[product.category, brands.map((brand) => brand.name).join(', ')]}
      inactiveLabel={!product.active && t('admin.inactive')}
      warning={brands.length === 0 && t('admin.products.noBrand')}
      onPress={() => navigation.navigate('AdminProductForm', { productId: product.id, mode: 'edit' })}
    />
  );
}

export function ProductListScreen() {
  const { t } = useTranslation();
  const { openNewProduct } = useCreateActions();
  const [query, setQuery] = useState('');
  const paging = usePaging(query);
  const filter = buildProductFilter({ q: query, includeInactive: true });
  const products = useRecords('products', { ...filter, limit: paging.limit });
  return (
    <ListScreen
      title={t('admin.products.title')}
      toolbar={<SearchField placeholder={t('admin.products.searchPlaceholder')} value={query} onChange={setQuery} />}
      items={products}
      renderRow={(product) => <ProductRow product={product} />}
      paging={paging}
      isFiltered={query !== ''}
      emptyState={{
        icon: 'box-3-line',
        title: t('admin.products.emptyTitle'),
        message: t('admin.products.emptyMessage'),
      }}
      formRouteNames={['AdminProductForm']}
      createAction={{ label: t('admin.products.new'), onPress: openNewProduct }}
    />
  );
}
