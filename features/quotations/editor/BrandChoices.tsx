import { useTranslation } from 'react-i18next';
import { DetailItem, IconBox, ListRow, Notice, Text } from '@/components/ui';
import type { Section } from '@/domain/quotations/schema';
import { createSection, listCommonBrands } from '@/domain/quotations/sections';
import { runReading } from '@/domain/records/reading';
import { useRecordSelector, useWorkspace } from '@/hooks';
import type { LocalReader } from '@/sync/localRecords';
import { joinBrandNames } from './ProductChoices';

function selectBrands(records: LocalReader, productIds: string[]) {
  const products = productIds.flatMap((id) => records.get('products', id) ?? []);
  return {
    products: products.map((product) => ({ ...product, brandNames: joinBrandNames(records, product) })),
    commonBrands: runReading(records, listCommonBrands(products)),
  };
}

export function BrandChoices({ productIds, onAdd }: { productIds: string[]; onAdd: (sections: Section[]) => void }) {
  const { t } = useTranslation();
  const { records } = useWorkspace().engine;
  const { products, commonBrands } = useRecordSelector(selectBrands, productIds);

  if (commonBrands.length === 0) {
    return (
      <>
        <Notice tone="warning" message={t('quotations.noCommonBrand')} />
        {products.map(({ id, name, brandNames }) => (
          <DetailItem key={id} label={name}>
            {brandNames || t('quotations.noBrand')}
          </DetailItem>
        ))}
      </>
    );
  }
  return (
    <>
      <Text variant="small" color="caption">
        {t('quotations.brandsFor', { names: products.map((product) => product.name).join(', ') })}
      </Text>
      {commonBrands.map((brand) => (
        <ListRow
          key={brand.id}
          title={brand.name}
          leading={<IconBox icon="price-tag-3-line" />}
          onPress={() => onAdd(products.map((product) => runReading(records, createSection(product, brand))))}
        />
      ))}
    </>
  );
}
