import { getCompany } from '@/domain/company/companyRecord';
import type { Company } from '@/domain/company/schema';
import type { RecordReader } from '@/domain/records/collections';
import { runReading } from '@/domain/records/reading';
import { useRecordSelector } from '@/hooks';

const selectCompany = (records: RecordReader) => runReading(records, getCompany());

export function useCompany(): Company {
  return useRecordSelector(selectCompany);
}
