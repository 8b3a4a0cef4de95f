import { runReading } from '@/domain/records/reading';
import { isLastAdministrator } from '@/domain/users/administrators';
import { useRecordSelector } from '@/hooks';
import type { LocalReader } from '@/sync/localRecords';

function selectIsLastAdministrator(records: LocalReader, userId: string): boolean {
  return runReading(records, isLastAdministrator(userId));
}

export function useIsLastAdministrator(userId: string): boolean {
  return useRecordSelector(selectIsLastAdministrator, userId);
}
