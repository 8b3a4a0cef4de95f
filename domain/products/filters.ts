import { matchFields, type FilterOf } from '../records/query';
import { matchOwnText, matchSearch } from '../text/search';
import type { Product } from './schema';

interface ProductCriteria {
  category?: string;
  q?: string;
  includeInactive?: boolean;
}

export function buildProductFilter({ category, q, includeInactive }: ProductCriteria): FilterOf<Product> {
  return {
    where: [
      ...matchFields({ category, active: includeInactive ? undefined : true }),
      ...matchSearch(q, [matchOwnText]),
    ],
    orderBy: { field: 'searchText', direction: 'asc' },
  };
}
