import { randomUUID } from 'node:crypto';
import type { AuditEntry } from '@/domain/audit/schema';
import type { StoredChangeSet } from '../feed/commit';

export function addAuditEntry(changes: StoredChangeSet, fields: Omit<AuditEntry, 'id'>): void {
  changes.put('auditEntries', { ...fields, id: randomUUID() });
}
