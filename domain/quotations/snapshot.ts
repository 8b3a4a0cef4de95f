import { getCompany } from '../company/companyRecord';
import type { Person } from '../people/schema';
import type { Reading } from '../records/reading';
import type { User } from '../users/schema';
import { documentSchema, snapshotSchema, type QuotationDocument, type Snapshot } from './schema';

function addDays(isoDate: string, dayCount: number): string {
  const date = new Date(isoDate);
  date.setUTCDate(date.getUTCDate() + dayCount);
  return date.toISOString().slice(0, 10);
}

/** Copies the current details of the buyer and the company. Parsing drops the fields that are not printed. */
export function* takeSnapshot(buyer: Person, author: User, issuedOn: string): Reading<Snapshot> {
  const company = yield* getCompany();
  return snapshotSchema.parse({
    buyer,
    seller: { ...company, contactName: author.displayName, contactEmail: author.email },
    terms: company.terms,
    vatStatement: company.vatStatement,
    issuedOn,
    validUntil: addDays(issuedOn, company.validityDays),
  });
}

export function isSameDocument(left: QuotationDocument, right: QuotationDocument): boolean {
  // Parsing restores the key order, which a jsonb column does not keep.
  return JSON.stringify(documentSchema.parse(left)) === JSON.stringify(documentSchema.parse(right));
}
