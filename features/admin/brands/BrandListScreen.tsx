import { useTranslation } from 'react-i18next';
import type { RecordReader } from '@/domain/records/collections';
import { useRecordSelector } from '@/hooks';
import type { ScreenProps } from '@/types/navigation';
import { ListScreen } from '../common/ListScreen';
import { RecordRow } from '../common/RecordRow';
import { useCreateActions } from '../common/useCreateActions';
import { useBrands } from './useBrands';

function selectProductCounts(records: RecordReader): Record<string, number> {
  const countsByBrandId: Record<string, number> = {};
  for (const brandId of records.find('products', {}).flatMap((product) => product.brandIds))
    countsByBrandId[brandId] = (countsByBrandId[brandId] ?? 0) + 1;
  return countsByBrandId;
}

export function BrandListScreen({ navigation }: ScreenProps<'AdminBrands'>) {
  const { t } = useTranslation();
  const { openNewBrand } = useCreateActions();
  const brands = useBrands();
  const productCounts = useRecordSelector(selectProductCounts);
  return (
    <ListScreen
      title={t('admin.brands.title')}
      items={brands}
      renderRow={({ id, name, active }) => (
        <RecordRow
          collection="brands"
          id={id}
          icon="price-tag-3-line"
          title={name}
          details={[t('admin.products.count', { count: productCounts[id] ?? 0 })]}
          inactiveLabel={!active && t('admin.inactive')}
          onPress={() => navigation.navigate('AdminBrandForm', { brandId: id, mode: 'edit' })}
        />
      )}
      emptyState={{
        icon: 'price-tag-3-line',
        title: t('admin.brands.emptyTitle'),
        message: t('admin.brands.emptyMessage'),
      }}
      formRouteNames={['AdminBrandForm']}
      createAction={{ label: t('admin.brands.new'), onPress: openNewBrand }}
    />
  );
}
