import { expect, it } from 'vitest';
import { MemoryTables } from '@/domain/records/memoryTables';
import { selectRecentPeople } from './recentPeople';

/** `conversations` are oldest first. */
function listRecentIds(conversations) {
  const records = new MemoryTables();
  for (const [index, { erasedAt = null, ...fields }] of conversations.entries()) {
    const createdAt = `2027-03-16T10:0${index}:00.000Z`;
    records.put('conversations', { id: createdAt, eventId: 'event', userId: 'user', createdAt, ...fields });
    records.put('people', { id: fields.personId, erasedAt });
  }
  return selectRecentPeople(records, 'event', 'user').map(({ id }) => id);
}

it('lists each person once, the one met last first', () => {
  expect(listRecentIds([{ personId: 'A' }, { personId: 'B' }, { personId: 'A' }])).toEqual(['A', 'B']);
});

it("lists the user's own visitors before those of colleagues", () => {
  expect(listRecentIds([{ personId: 'A' }, { personId: 'B', userId: 'colleague' }])).toEqual(['A', 'B']);
});

it('omits the visitors of another event', () => {
  expect(listRecentIds([{ personId: 'A', eventId: 'other' }])).toEqual([]);
});

it('omits an erased person', () => {
  expect(listRecentIds([{ personId: 'A', erasedAt: '2027-03-17T10:00:00.000Z' }])).toEqual([]);
});
