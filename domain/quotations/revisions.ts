import { matchFields } from '../records/query';
import { findRecords, type Reading } from '../records/reading';
import type { Quotation } from './schema';

/** What the revisions of one quotation share. The number alone is not enough, because an API client may reuse one. */
type QuotationKey = Pick<Quotation, 'eventId' | 'personId' | 'number'>;

function getQuotationKey({ eventId, personId, number }: QuotationKey): string {
  return `${eventId}/${personId}/${number}`;
}

/** Latest first. Of two parallel revisions, the one that was changed last is the later. */
function compareRevisions(left: Quotation, right: Quotation): number {
  if (left.revision !== right.revision) return right.revision - left.revision;
  return left.updatedAt + left.id < right.updatedAt + right.id ? 1 : -1;
}

/** Returns the latest revision of each quotation, in the order in which the quotations first occur. */
export function pickLatestRevisions(revisions: readonly Quotation[]): Quotation[] {
  const latestByKey = new Map<string, Quotation>();
  for (const revision of revisions) {
    const key = getQuotationKey(revision);
    const latest = latestByKey.get(key);
    if (!latest || compareRevisions(revision, latest) < 0) latestByKey.set(key, revision);
  }
  return [...latestByKey.values()];
}

/** Returns every revision of a quotation, latest first. */
export function* listRevisions({ eventId, personId, number }: QuotationKey): Reading<Quotation[]> {
  const revisions = yield* findRecords('quotations', { where: matchFields({ eventId, personId, number }) });
  return revisions.sort(compareRevisions);
}

export function getNextRevision(revisions: readonly Quotation[]): number {
  return Math.max(0, ...revisions.map(({ revision }) => revision)) + 1;
}
