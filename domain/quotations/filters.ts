import { matchFields, type FilterOf } from '../records/query';
import { matchOwnText, matchPersonText, matchSearch } from '../text/search';
import type { Quotation, QuotationStatus } from './schema';

export interface QuotationCriteria {
  eventId: string;
  personId?: string;
  createdBy?: string;
  status?: QuotationStatus;
  q?: string;
}

export function buildQuotationFilter({
  eventId,
  personId,
  createdBy,
  status,
  q,
}: QuotationCriteria): FilterOf<Quotation> {
  return {
    where: [
      ...matchFields({ eventId, personId, createdBy, status }),
      ...matchSearch<'searchText' | 'personId'>(q, [matchOwnText, matchPersonText]),
    ],
    orderBy: { field: 'updatedAt', direction: 'desc' },
  };
}
