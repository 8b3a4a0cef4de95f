import { z } from 'zod';
import { buildProductFilter } from '@/domain/products/filters';
import { matchFields } from '@/domain/records/query';
import { idField, lineField } from '@/domain/validation/fields';
import type { Api } from '../http/api';
import { registerListRoute } from '../http/readRoutes';

export function registerProductRoutes(api: Api): void {
  registerListRoute(api, {
    path: '/products',
    summary: 'List products by name',
    collection: 'products',
    criteria: z.object({
      category: lineField.optional(),
      q: lineField.optional(),
      includeInactive: z.stringbool().optional(),
    }),
    buildFilter: buildProductFilter,
  });

  registerListRoute(api, {
    path: '/brands',
    summary: 'List brands by name',
    collection: 'brands',
    criteria: z.object({}),
    buildFilter: () => ({ orderBy: { field: 'name', direction: 'asc' } }),
  });

  registerListRoute(api, {
    path: '/templates',
    summary: 'List templates',
    collection: 'templates',
    criteria: z.object({ productId: idField.optional(), brandId: idField.optional() }),
    buildFilter: ({ productId, brandId }) => ({
      where: matchFields({ productId, brandId }),
      orderBy: { field: 'id', direction: 'asc' },
    }),
  });
}
