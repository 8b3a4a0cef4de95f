import { matchFields } from '../records/query';
import { findRecord, findRecords, type Reading } from '../records/reading';
import type { Quotation } from './schema';

/** No installation has this code, because their alphabet lacks 0. */
const SERVER_CODE = '0000';

export function formatQuotationNumber(issuedOn: string, installationCode: string, counter: number): string {
  return `Q${issuedOn.slice(2, 4)}-${installationCode}-${String(counter).padStart(3, '0')}`;
}

export function* issueServerNumber(issuedOn: string): Reading<Pick<Quotation, 'number' | 'serverCounter'>> {
  const [lastIssued] = yield* findRecords('quotations', {
    orderBy: { field: 'serverCounter', direction: 'desc' },
    limit: 1,
  });
  for (let serverCounter = (lastIssued?.serverCounter ?? 0) + 1; ; serverCounter++) {
    const number = formatQuotationNumber(issuedOn, SERVER_CODE, serverCounter);
    if (!(yield* findRecord('quotations', matchFields({ number })))) return { number, serverCounter };
  }
}
