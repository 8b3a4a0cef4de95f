import type { RecordTypes } from '../records/collections';
import type { Identified } from '../records/query';
import { findRecords, type Reading } from '../records/reading';

type LinkedCollection = 'attendances' | 'conversations' | 'leads' | 'followUps' | 'quotations' | 'aliases';

/** The records that refer to a person, in all events. `aliases` has those of the person and of their leads. */
export type LinkedRecords = { [Name in LinkedCollection]: RecordTypes[Name][] };

export function listIds(records: readonly Identified[]): string[] {
  return records.map(({ id }) => id);
}

export function* findLinkedRecords(personIds: string[]): Reading<LinkedRecords> {
  const where = [{ field: 'personId', oneOf: personIds } as const];
  const orderBy = { field: 'createdAt', direction: 'asc' } as const;
  const leads = yield* findRecords('leads', { where, orderBy });
  const targetIds = [...personIds, ...listIds(leads)];
  return {
    attendances: yield* findRecords('attendances', { where }),
    conversations: yield* findRecords('conversations', { where, orderBy }),
    leads,
    followUps: yield* findRecords('followUps', { where, orderBy }),
    quotations: yield* findRecords('quotations', { where, orderBy }),
    aliases: yield* findRecords('aliases', { where: [{ field: 'targetId', oneOf: targetIds }] }),
  };
}
