import { expect, it } from 'vitest';
import { MemoryTables } from '@/domain/records/memoryTables';
import { selectTimeline } from './timeline';

const getTime = (hour) => `2027-03-16T${hour}:00:00.000Z`;

function listEntryIds(recordsByCollection) {
  const tables = new MemoryTables();
  const lead = { id: 'lead', stageHistory: [{ stage: 'new', at: getTime(10) }] };
  for (const [collection, records] of Object.entries({ ...recordsByCollection, leads: [lead] })) {
    for (const record of records) tables.put(collection, { eventId: 'event', personId: 'person', ...record });
  }
  return selectTimeline(tables, lead.id).map((entry) => entry.id);
}

it('sorts past entries of every kind newest first', () => {
  const entryIds = listEntryIds({
    conversations: [{ id: 'conversation', createdAt: getTime(13) }],
    quotations: [{ id: 'quotation', createdAt: getTime(11) }],
    followUps: [{ id: 'completed', status: 'completed', dueAt: getTime(20), completedAt: getTime(12) }],
  });
  expect(entryIds).toEqual(['conversation', 'completed', 'quotation', 'move-0']);
});

it('starts with the open follow-ups, earliest due first', () => {
  const followUps = [
    { id: 'later', status: 'open', dueAt: getTime(18) },
    { id: 'earlier', status: 'open', dueAt: getTime(15) },
  ];
  expect(listEntryIds({ followUps })).toEqual(['earlier', 'later', 'move-0']);
});

it.each([{ personId: 'other' }, { eventId: 'other' }])('omits a conversation with %j', (fields) => {
  expect(listEntryIds({ conversations: [{ id: 'conversation', createdAt: getTime(13), ...fields }] })).toEqual([
    'move-0',
  ]);
});

it('tells both creations of a merged lead from a later move to New', () => {
  const tables = new MemoryTables();
  const stageHistory = ['new', 'new', 'lost', 'new'].map((stage, index) => ({ stage, at: getTime(10 + index) }));
  tables.put('leads', { id: 'lead', eventId: 'event', personId: 'person', stageHistory });
  expect(selectTimeline(tables, 'lead').map((entry) => entry.isCreation)).toEqual([false, false, true, true]);
});

it('lists an older move that arrived later above the one that it replaced', () => {
  const tables = new MemoryTables();
  const stageHistory = [
    { stage: 'new', at: getTime(10) },
    { stage: 'won', at: getTime(12) },
    { stage: 'qualified', at: getTime(11) },
  ];
  tables.put('leads', { id: 'lead', eventId: 'event', personId: 'person', stageHistory });
  expect(selectTimeline(tables, 'lead').map((entry) => entry.move.stage)).toEqual(['qualified', 'won', 'new']);
});
