import { listMissingFields } from '@/domain/imports/requiredColumns';
import type { ImportKind, ImportPreview } from '@/domain/imports/schema';
import type { Language } from '@/domain/users/schema';
import { ImportPlan, type PlannedEntry } from './plan';
import type { Table } from './table';
import type { TableRow } from './tableRow';

/** Decides what happens to `rows`, without writing. */
export type Planner = (rows: TableRow[]) => AsyncIterable<PlannedEntry>;

export async function previewImport(
  { rows, ...layout }: Table,
  kind: ImportKind,
  planRows: Planner,
  language: Language,
): Promise<ImportPreview> {
  const columnFields = layout.columns.map(({ field }) => field);
  const missingFields = listMissingFields(kind, columnFields);
  const plan = new ImportPlan(language);
  if (missingFields.length === 0) {
    for await (const entry of planRows(rows)) plan.addEntry(entry);
  }
  return { ...layout, missingFields, ...plan.getResult() };
}
