import { describe, expect, it } from 'vitest';
import { MemoryTables } from '../records/memoryTables';
import { buildSearchText, matchOwnText, matchSearch } from './search';

function isFound(query, ...storedParts) {
  const tables = new MemoryTables();
  tables.put('rows', { id: '1', searchText: buildSearchText(...storedParts) });
  return tables.find('rows', { where: matchSearch(query, [matchOwnText]) }).length === 1;
}

describe('search', () => {
  it.each([
    ['isik', 'Işık'],
    ['IŞIK', 'Işık'],
    ['ipek', 'İpek'],
    ['mueller', 'Müller'],
    ['muller', 'Müller'],
    ['müller', 'Mueller'],
    ['müller', 'Mu\u0308ller'],
    ['strasse', 'Straße'],
    ["o'neill", 'O’Neill'],
  ])('finds %s in %s', (query, name) => {
    expect(isFound(query, name)).toBe(true);
  });

  it('matches words in any order across fields', () => {
    expect(isFound('dom jonas', 'Jonas', 'Müller', 'Praxis am Dom')).toBe(true);
  });

  it('requires every word', () => {
    expect(isFound('jonas schmidt', 'Jonas', 'Müller')).toBe(false);
  });
});
