import { buildQuotationFilter, type QuotationCriteria } from '@/domain/quotations/filters';
import { listRevisions, pickLatestRevisions } from '@/domain/quotations/revisions';
import type { Quotation } from '@/domain/quotations/schema';
import { runReading } from '@/domain/records/reading';
import type { LocalReader } from '@/sync/localRecords';

export interface QuotationListItem {
  id: string;
  kind: 'latest' | 'earlier';
  quotation: Quotation;
}

/** Returns the quotations of the first `limit` matching revisions, each followed by its earlier revisions. */
export function selectQuotationList(
  records: LocalReader,
  criteria: QuotationCriteria,
  limit: number,
): QuotationListItem[] {
  const matches = records.find('quotations', { ...buildQuotationFilter(criteria), limit });
  return pickLatestRevisions(matches).flatMap((match) =>
    runReading(records, listRevisions(match)).map((quotation, index): QuotationListItem => ({
      id: quotation.id,
      kind: index === 0 ? 'latest' : 'earlier',
      quotation,
    })),
  );
}

/** Returns the first `limit` of the user's own quotations whose latest revision has not been sent. */
export function selectOpenQuotations(records: LocalReader, eventId: string, limit: number): Quotation[] {
  const openQuotations: Quotation[] = [];
  const createdBy = records.getActor().id;
  for (const quotation of records.find('quotations', buildQuotationFilter({ eventId, createdBy }))) {
    if (openQuotations.length === limit) break;
    const isOpen = quotation.status !== 'sent' && runReading(records, listRevisions(quotation))[0] === quotation;
    if (isOpen) openQuotations.push(quotation);
  }
  return openQuotations;
}
