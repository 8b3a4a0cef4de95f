import type { IconName } from '@/components/ui';
import type { Brand, Product } from '@/domain/products/schema';
import type { LocalReader } from '@/sync/localRecords';

export const GROUP_ICONS: Record<Product['group'], IconName> = {
  implant: 'tooth-line',
  kit: 'first-aid-kit-line',
  single: 'box-3-line',
};

export function selectActiveBrands(records: LocalReader, brandIds: string[]): Brand[] {
  return brandIds.flatMap((brandId) => records.get('brands', brandId) ?? []).filter((brand) => brand.active);
}
