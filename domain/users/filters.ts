import { z } from 'zod';
import { matchFields, type FilterOf } from '../records/query';
import { matchOwnText, matchSearch } from '../text/search';
import { lineField } from '../validation/fields';
import { ACCOUNT_STATUSES, type User } from './schema';

export const userCriteriaSchema = z.object({ q: lineField.optional(), status: z.enum(ACCOUNT_STATUSES).optional() });

export function buildUserFilter({ q, status }: z.output<typeof userCriteriaSchema>): FilterOf<User> {
  return {
    where: [...matchFields({ status }), ...matchSearch(q, [matchOwnText])],
    orderBy: { field: 'searchText', direction: 'asc' },
  };
}
