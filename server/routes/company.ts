import { getCompany } from '@/domain/company/companyRecord';
import { companySchema } from '@/domain/company/schema';
import type { Api } from '../http/api';
import { runStoreReading } from '../store/reads';

export function registerCompanyRoutes(api: Api): void {
  api.get(
    '/company',
    { schema: { summary: 'Read the letterhead, terms and privacy notice', response: { 200: companySchema } } },
    () => runStoreReading(api.dependencies.store, getCompany()),
  );
}
