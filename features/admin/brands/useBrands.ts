import type { Brand } from '@/domain/products/schema';
import type { RecordReader } from '@/domain/records/collections';
import { foldText } from '@/domain/text/search';
import { useRecordSelector } from '@/hooks';

function selectBrands(records: RecordReader): Brand[] {
  return records
    .find('brands', {})
    .map((brand) => ({ brand, sortKey: foldText(brand.name) }))
    .sort((left, right) => (left.sortKey < right.sortKey ? -1 : 1))
    .map(({ brand }) => brand);
}

/** Every brand, inactive ones included, by name regardless of case and accents. */
export function useBrands(): Brand[] {
  return useRecordSelector(selectBrands);
}
