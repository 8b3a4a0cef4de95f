import { canAccessEvent } from '@/domain/access/permissions';
import type { CatalogFile } from '@/domain/catalogFiles/schema';
import { buildCatalogFileFilter } from '@/domain/catalogFiles/filters';
import type { LocalReader } from '@/sync/localRecords';

export function selectCatalogFiles(records: LocalReader, eventId: string): CatalogFile[] {
  return records.find('catalogFiles', buildCatalogFileFilter({ eventId }));
}

/** Returns the active files of every event that the user can access. */
export function selectAccessibleCatalogFiles(records: LocalReader): CatalogFile[] {
  const actor = records.getActor();
  return records.find('catalogFiles').filter((file) => file.active && canAccessEvent(actor, file.eventId));
}
