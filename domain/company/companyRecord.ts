import { getRecord, type Reading } from '../records/reading';
import { UNCOMMITTED_VERSION } from '../records/syncedRecord';
import type { Company } from './schema';

const NO_TEXT = { tr: '', en: '', de: '' };

/** One installation serves one company, whose record exists from its first edit. */
const UNCONFIGURED_COMPANY: Company = {
  id: 'own-company',
  version: UNCOMMITTED_VERSION,
  name: '',
  address: '',
  email: '',
  phone: '',
  website: '',
  legalDetails: '',
  bankDetails: '',
  logoUrl: '',
  logoHistory: [],
  validityDays: 30,
  vatStatement: NO_TEXT,
  terms: NO_TEXT,
  privacyNotice: NO_TEXT,
};

export function* getCompany(): Reading<Company> {
  return (yield* getRecord('companies', UNCONFIGURED_COMPANY.id)) ?? UNCONFIGURED_COMPANY;
}
