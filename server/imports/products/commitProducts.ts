import { createEmptyCounts, type ImportCounts } from '@/domain/imports/schema';
import { commitChanges } from '../../feed/commit';
import type { Store } from '../../store/store';
import { catchRowError, RowError } from '../notes';
import { applyProductItem } from './applyProductItem';
import { loadCatalog } from './catalog';
import type { ProductItem } from './productItem';

/** Applies one batch to the current records, which may have changed since the preview. */
export function commitProducts(store: Store, items: ProductItem[]): Promise<ImportCounts> {
  return commitChanges(store, async (changes, reader) => {
    const catalog = await loadCatalog(reader, items);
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
