import type { AuditLogItem } from '@/domain/audit/schema';
import { getFullName } from '@/domain/people/schema';
import { getRecord } from '@/domain/records/reading';
import { runStoreReading } from '../store/reads';
import type { StoreReader } from '../store/store';

/** Newest first. Names are looked up on each read, so an erased person's name is gone from every entry. */
export async function readAuditLog(reader: StoreReader, offset: number, limit: number): Promise<AuditLogItem[]> {
  const orderBy = { field: 'createdAt', direction: 'desc' } as const;
  const items: AuditLogItem[] = [];
  for (const entry of await reader.find('auditEntries', { orderBy, offset, limit })) {
    const person = entry.personId && (await runStoreReading(reader, getRecord('people', entry.personId)));
    items.push({ ...entry, personName: person && person.erasedAt === null ? getFullName(person) : null });
  }
  return items;
}
