import { assertAllowed, isAdministrator } from '../access/permissions';
import { defineCommand } from '../commands/command';
import { applyPatch } from '../records/patch';
import { getCompany } from './companyRecord';
import { companyFieldsSchema } from './schema';

export const updateCompany = defineCommand({
  name: 'updateCompany',
  summary: 'Edit the letterhead, terms or privacy notice',
  method: 'PUT',
  path: '/company',
  collection: 'companies',
  input: companyFieldsSchema.partial(),
  *run(patch, { actor, changes }) {
    assertAllowed(isAdministrator(actor));
    const company = applyPatch(yield* getCompany(), patch);
    const logoHistory = [...new Set([...company.logoHistory, company.logoUrl])].filter(Boolean);
    return changes.put('companies', { ...company, logoHistory });
  },
});
