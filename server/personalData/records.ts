import type { AuditEntry } from '@/domain/audit/schema';

export interface PersonalDataRecordTypes {
  auditEntries: AuditEntry;
}
