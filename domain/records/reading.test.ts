import { expect, it } from 'vitest';
import { requirePerson } from '../people/lookup';
import { MemoryTables } from './memoryTables';
import { getRecord, runReading } from './reading';

function createAliasCycle() {
  const tables = new MemoryTables();
  tables.put('aliases', { id: 'first', targetId: 'second' });
  tables.put('aliases', { id: 'second', targetId: 'first' });
  return tables;
}

it('finds no lead behind aliases that form a cycle', () => {
  expect(runReading(createAliasCycle(), getRecord('leads', 'first'))).toBeUndefined();
});

it('refuses a person behind aliases that form a cycle', () => {
  const actor = { id: 'user', role: 'admin', eventIds: [] };
  expect(() => runReading(createAliasCycle(), requirePerson('first', actor))).toThrow('not_found');
});
