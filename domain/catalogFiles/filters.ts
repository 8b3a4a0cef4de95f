import { matchFields, type FilterOf } from '../records/query';
import type { CatalogFile } from './schema';

export function buildCatalogFileFilter({ eventId }: { eventId: string }): FilterOf<CatalogFile> {
  return { where: matchFields({ eventId, active: true }), orderBy: { field: 'title', direction: 'asc' } };
}
