import { matchFields } from '../records/query';
import { findRecords, type Reading } from '../records/reading';
import { MAX_EDIT_HISTORY_LENGTH } from './fields';
import type { Quotation } from './schema';

/*
 * A record's `version` is only known after a sync, so queued saves cannot refer to it. Instead each save has an
 * `editId` and lists the saves before it. That history says whether the save continues a record, is already part of
 * it, or has diverged from it, in whichever order the saves arrive.
 */

/** Whether a save with `baseEditIds` started from the current state of `quotation`. */
export function isBasedOn(quotation: Quotation, baseEditIds: string[]): boolean {
  return baseEditIds.includes(quotation.editIds.at(-1) ?? '');
}

export function appendEdit(editIds: string[], editId: string): string[] {
  return [...new Set([...editIds, editId])].slice(-MAX_EDIT_HISTORY_LENGTH);
}

/** Diverged records share their early edits; the oldest of them is the one that received `editId`. */
export function* findRecordWithEdit(eventId: string, editId: string): Reading<Quotation | undefined> {
  const [quotation] = yield* findRecords('quotations', {
    where: [...matchFields({ eventId }), { field: 'editIds', hasElement: editId }],
    orderBy: { field: 'createdAt', direction: 'asc' },
  });
  return quotation;
}

/** Returns the record that received `editId`: `addressedRecord`, unless that save diverged into a record of its own. */
export function* followEdit(
  addressedRecord: Quotation | undefined,
  eventId: string,
  editId: string | undefined,
): Reading<Quotation | undefined> {
  if (editId === undefined || addressedRecord?.editIds.includes(editId)) return addressedRecord;
  return (yield* findRecordWithEdit(eventId, editId)) ?? addressedRecord;
}
