import { z } from 'zod';
import { buildCatalogFileFilter } from '@/domain/catalogFiles/filters';
import { idField } from '@/domain/validation/fields';
import type { Api } from '../http/api';
import { registerListRoute } from '../http/readRoutes';

export function registerCatalogFileRoutes(api: Api): void {
  registerListRoute(api, {
    path: '/catalog-files',
    summary: 'List the PDF materials of an event',
    collection: 'catalogFiles',
    criteria: z.object({ eventId: idField }),
    buildFilter: buildCatalogFileFilter,
  });
}
