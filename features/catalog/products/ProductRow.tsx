import { IconBox, ListRow } from '@/components/ui';
import type { Brand, Product } from '@/domain/products/schema';
import { useStackNavigation } from '@/hooks';
import { GROUP_ICONS } from './productDetails';

export function ProductRow({ product, brands }: { product: Product; brands: Brand[] }) {
  const navigation = useStackNavigation();
  return (
    <ListRow
      testID="product-row"
      title={product.name}
      details={[product.category, brands.map((brand) => brand.name).join(', ')]}
      leading={<IconBox icon={GROUP_ICONS[product.group]} />}
      onPress={() => navigation.navigate('CatalogProduct', { productId: product.id })}
    />
  );
}
