import { UNCOMMITTED_VERSION } from '../records/syncedRecord';
import { buildSearchText } from '../text/search';
import type { User } from './schema';

/** Adds the derived fields to a new or edited account. */
export function buildUser(fields: Omit<User, 'version' | 'searchText'>): User {
  return { ...fields, version: UNCOMMITTED_VERSION, searchText: buildSearchText(fields.displayName, fields.email) };
}
