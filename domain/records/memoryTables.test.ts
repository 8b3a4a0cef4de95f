import { array, assert, constantFrom, integer, nat, option, property, record } from 'fast-check';
import { expect, test } from 'vitest';
import { compareRows } from './memoryTable';
import { MemoryTables } from './memoryTables';
import { matchFields } from './query';

/** Enough rows that each stage is read from a sorted index of its own. */
const ROW_COUNT = 1200;
const STAGES = ['new', 'won'];

const buildLead = (index) => ({ id: `lead-${index}`, eventId: 'fair', stage: STAGES[index % 2], rank: index % 7 });

/** A null `fields` removes the lead. */
const writeArbitrary = record({
  index: nat(ROW_COUNT + 10),
  fields: option(record({ eventId: constantFrom('fair', 'other'), stage: constantFrom(...STAGES), rank: integer() })),
});

test('a filtered list equals a scan of all rows after each write', () => {
  const filter = {
    where: matchFields({ eventId: 'fair', stage: 'won' }),
    orderBy: { field: 'rank', direction: 'asc' },
  };
  const checkWrites = (writes) => {
    const tables = new MemoryTables();
    for (let index = 0; index < ROW_COUNT; index++) tables.put('leads', buildLead(index));

    for (const { index, fields } of writes) {
      if (fields) tables.put('leads', { ...buildLead(index), ...fields });
      else tables.remove('leads', buildLead(index).id);
      const expected = tables
        .find('leads')
        .filter(({ eventId, stage }) => eventId === 'fair' && stage === 'won')
        .sort((left, right) => compareRows('rank', left, right));
      expect(tables.find('leads', filter)).toEqual(expected);
    }
  };
  assert(property(array(writeArbitrary, { minLength: 5 }), checkWrites), { seed: 1, numRuns: 20 });
});

test('tracked reads include a joined collection', () => {
  const tables = new MemoryTables();
  const where = [{ field: 'personId', joins: { collection: 'people', field: 'id', where: [] } }];
  expect(tables.trackReads(() => tables.find('leads', { where })).collections).toEqual(['leads', 'people']);
});

test('a changed collection is reported once', () => {
  const tables = new MemoryTables();
  tables.put('leads', buildLead(0));
  expect([...tables.takeChangedCollections()]).toEqual(['leads']);
  expect([...tables.takeChangedCollections()]).toEqual([]);
});
