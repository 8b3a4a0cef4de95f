import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconBox, ListRow, Notice, Section, SingleChoiceChips } from '@/components/ui';
import { MissingRecordScreen, Screen } from '@/features/shell';
import { useRecord, useRecordSelector } from '@/hooks';
import type { ScreenProps } from '@/types/navigation';
import { ProductContents } from './ProductContents';
import { GROUP_ICONS, selectActiveBrands } from './productDetails';

export function ProductScreen({ route, navigation }: ScreenProps<'CatalogProduct'>) {
  const { t } = useTranslation();
  const product = useRecord('products', route.params.productId);
  const brands = useRecordSelector(selectActiveBrands, product?.brandIds ?? []);
  const [selectedBrandId, setSelectedBrandId] = useState<string>();
  if (!product) return <MissingRecordScreen title={t('catalog.product.title')} />;

  const brand = brands.find(({ id }) => id === selectedBrandId) ?? brands[0];
  const footer = product.active && brand && (
    <Button
      icon="add-line"
      label={t('catalog.product.addToQuotation')}
      onPress={() => navigation.navigate('AddToQuotation', { productId: product.id, brandId: brand.id })}
    />
  );
  return (
    <Screen title={t('catalog.product.title')} footer={footer}>
      <ListRow
        title={product.name}
        details={[product.category]}
        leading={<IconBox icon={GROUP_ICONS[product.group]} size="medium" />}
      />
      {!product.active && <Notice tone="warning" message={t('catalog.product.inactive')} />}
      {brand ? (
        <>
          <Section title={t('catalog.product.brands')}>
            <SingleChoiceChips
              label={t('catalog.product.brands')}
              options={brands.map(({ id, name }) => ({ value: id, label: name }))}
              value={brand.id}
              onChange={setSelectedBrandId}
            />
          </Section>
          <Section title={t(product.group === 'kit' ? 'catalog.product.kitContents' : 'catalog.product.contents')}>
            <ProductContents product={product} brandId={brand.id} />
          </Section>
        </>
      ) : (
        <Notice tone="warning" message={t('catalog.product.noBrands')} />
      )}
    </Screen>
  );
}
