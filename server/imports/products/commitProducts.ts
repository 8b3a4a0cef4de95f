import { createEmptyCounts, type ImportCounts } from '@/domain/imports/schema';
import { buildSearchText } from '@/domain/text/search';
import { commitChanges } from '../../feed/commit';
import type { Store, StoreReader } from '../../store/store';
import { catchRowError, RowError } from '../notes';
import { applyProductItem } from './applyProductItem';
import { loadCatalog, type Catalog } from './catalog';
import type { ProductItem } from './productItem';

/** Reads by id what the preview matched, and by name what was created since. */
function loadBatchCatalog(reader: StoreReader, items: ProductItem[]): Promise<Catalog> {
  const brands = items.flatMap((item) => item.brands);
  const hasBrandId = { field: 'id', oneOf: brands.map(({ id }) => id) } as const;
  const hasBrandName = { field: 'name', oneOf: brands.map(({ name }) => name) } as const;
  const hasProductId = { field: 'id', oneOf: items.map(({ id }) => id) } as const;
  const hasProductName = { field: 'searchText', oneOf: items.map(({ name }) => buildSearchText(name)) } as const;
  return loadCatalog(
    reader,
    { where: [{ anyOf: [hasBrandId, hasBrandName] }] },
    { where: [{ anyOf: [hasProductId, hasProductName] }] },
  );
}

/** Applies one batch to the current records, which may have changed since the preview. */
export function commitProducts(store: Store, items: ProductItem[]): Promise<ImportCounts> {
  return commitChanges(store, async (changes, reader) => {
    const catalog = await loadBatchCatalog(reader, items);
    const counts = createEmptyCounts();
    for (const item of items) {
      const result = catchRowError(() => applyProductItem(item, catalog));
      counts[result instanceof RowError ? 'skipped' : result.outcome]++;
      if (result instanceof RowError) continue;
      catalog.putRecords(result.records);
      for (const brand of result.records.brands) changes.put('brands', brand);
      for (const product of result.records.products) changes.put('products', product);
      for (const template of result.records.templates) changes.put('templates', template);
    }
    return counts;
  });
}
