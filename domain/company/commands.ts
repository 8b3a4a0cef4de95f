import { assertAllowed, isAdministrator } from '../access/permissions';
import { defineCommand } from '../commands/command';
import { applyPatch } from '../records/patch';
import { getCompany } from './companyRecord';
import { companyPatchSchema } from './schema';

export const updateCompany = defineCommand({
  name: 'updateCompany',
  summary: 'Edit the letterhead, terms or privacy notice',
  method: 'PUT',
  path: '/company',
  collection: 'companies',
  input: companyPatchSchema,
  *run({ vatStatement = {}, terms = {}, privacyNotice = {}, ...patch }, { actor, changes }) {
    assertAllowed(isAdministrator(actor));
    const company = applyPatch(yield* getCompany(), patch);
    const logoHistory = [...new Set([...company.logoHistory, company.logoUrl])].filter(Boolean);
    return changes.put('companies', {
      ...company,
      logoHistory,
      vatStatement: applyPatch(company.vatStatement, vatStatement),
      terms: applyPatch(company.terms, terms),
      privacyNotice: applyPatch(company.privacyNotice, privacyNotice),
    });
  },
});
