import { companyDataGenerators } from './companyData';
import { followUpGenerators } from './followUps';
import { quotationGenerators } from './quotations';
import { visitorGenerators } from './visitors';

/**
 * One generator for each command of the registry. `generateSave` returns the `input` and what the user expects of it:
 * the `fields` of the record `recordId`, and optionally a `note` or `membership`. `permission` is `owner`, `manager` or
 * `admin`, or absent if every member may run the command.
 */
export const generators = {
  ...visitorGenerators,
  ...followUpGenerators,
  ...quotationGenerators,
  ...companyDataGenerators,
};
