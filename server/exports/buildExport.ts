import type { FairEvent } from '@/domain/events/schema';
import type { SpreadsheetFormat } from '@/domain/imports/schema';
import { getEventClock } from '@/domain/overview/eventClock';
import type { Language } from '@/domain/users/schema';
import type { StoreReader } from '../store/store';
import { readExportSource } from './exportSource';
import { buildConversationTable, buildFollowUpTable } from './tables/activityTables';
import { buildLeadTable } from './tables/leadTable';
import { buildQuotationTables } from './tables/quotationTables';
import { writeCsv } from './writeCsv';
import { writeWorkbook } from './writeWorkbook';

const EXCEL_DATE_FORMATS: Record<Language, string> = { en: 'yyyy-mm-dd', tr: 'dd\\.mm\\.yyyy', de: 'dd\\.mm\\.yyyy' };

export async function buildExport(
  store: StoreReader,
  event: FairEvent,
  format: SpreadsheetFormat,
  language: Language,
): Promise<Buffer> {
  const source = await readExportSource(store, event, language);
  const clock = getEventClock(event.timeZone);
  if (format === 'csv') {
    // An erased person would become an empty contact in a CRM. The workbook keeps the row, as the overview counts it.
    const leads = source.leads.filter(({ personId }) => !source.people.get(personId)?.erasedAt);
    return writeCsv(buildLeadTable({ ...source, leads }), clock);
  }
  const tables = [
    buildLeadTable(source),
    buildConversationTable(source),
    buildFollowUpTable(source),
    ...buildQuotationTables(source),
  ];
  return writeWorkbook(tables, clock, EXCEL_DATE_FORMATS[language]);
}
