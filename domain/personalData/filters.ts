import { getSignificantDigits, hasEnoughDigits } from '../people/phone';
import type { Person } from '../people/schema';
import { matchFields, type ConditionOf, type FilterOf } from '../records/query';
import { matchOwnText, matchSearch } from '../text/search';

const PHONE_QUERY_PATTERN = /^[\d\s()+/.-]+$/;

function matchQuery(query: string): ConditionOf<Person>[] {
  // Without its trunk or international prefix, a number is a substring of its E.164 form.
  const digits = getSignificantDigits(query.replace('(0)', ''));
  if (!PHONE_QUERY_PATTERN.test(query) || !hasEnoughDigits(digits)) return matchSearch(query, [matchOwnText]);
  const phoneConditions = [digits, query].map((hasSubstring) => ({ field: 'phone', hasSubstring }) as const);
  return [{ anyOf: [...phoneConditions, matchOwnText(query)] }];
}

/** Searches the people of all events. A request may come by phone, so the number is searchable too. */
export function buildPersonSearchFilter(query = ''): FilterOf<Person> {
  return {
    where: [...matchQuery(query), ...matchFields({ erasedAt: null })],
    orderBy: { field: 'searchText', direction: 'asc' },
  };
}
