import { matchFields, type FilterOf } from '../records/query';
import { foldText, matchOwnText, matchSearch } from '../text/search';
import type { Product } from './schema';

interface ProductCriteria {
  category?: string;
  q?: string;
  includeInactive?: boolean;
}

export function buildProductFilter({ category, q, includeInactive }: ProductCriteria): FilterOf<Product> {
  return {
    where: [
      ...matchFields({ categoryKey: category && foldText(category), active: includeInactive ? undefined : true }),
      ...matchSearch(q, [matchOwnText]),
    ],
    orderBy: { field: 'sortKey', direction: 'asc' },
  };
}
