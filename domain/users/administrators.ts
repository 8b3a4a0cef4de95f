import { matchFields } from '../records/query';
import { findRecords, type Reading } from '../records/reading';

export const ACTIVE_ADMINISTRATOR_CONDITIONS = matchFields({ role: 'admin', status: 'active' });

/** The last active administrator cannot be demoted or disabled. An invited one does not count. */
export function* isLastAdministrator(userId: string): Reading<boolean> {
  const administrators = yield* findRecords('users', { where: ACTIVE_ADMINISTRATOR_CONDITIONS, limit: 2 });
  return administrators.length === 1 && administrators[0]?.id === userId;
}
