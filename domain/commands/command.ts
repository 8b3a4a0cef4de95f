import type { z } from 'zod';
import type { Actor } from '../access/permissions';
import type { ChangeWriter } from '../records/changeSet';
import type { CollectionName, RecordTypes } from '../records/collections';
import { matchFields } from '../records/query';
import { findRecord, type Reading } from '../records/reading';
import { Refusal } from './refusal';

const SHARED_ID_COLLECTIONS: CollectionName[] = ['people', 'leads', 'aliases'];

export interface CommandContext {
  actor: Actor;
  /** When the user made the write, as an ISO timestamp. For a queued write this precedes its arrival. */
  occurredAt: string;
  /** Used only for ids that the input omits. A device supplies all ids, because it runs a command repeatedly. */
  createId: () => string;
  changes: ChangeWriter;
}

/** A business rule with its REST binding. `run` returns the main record or throws a `Refusal`. */
export interface Command<Schema extends z.ZodObject = z.ZodObject, Name extends CollectionName = CollectionName> {
  /** Stored in device queues, so renaming it requires a queue migration. */
  name: string;
  summary: string;
  method: 'POST' | 'PUT' | 'DELETE';
  /** Each `:parameter` names a field of `input`; the other fields form the request body. */
  path: string;
  collection: Name;
  input: Schema;
  run(input: z.output<Schema>, context: CommandContext): Reading<RecordTypes[Name]>;
}

export function defineCommand<Schema extends z.ZodObject, Name extends CollectionName>(
  command: Command<Schema, Name>,
): Command<Schema, Name> {
  return command;
}

export function listPathParameters(path: string): string[] {
  return path.split('/').flatMap((segment) => (segment.startsWith(':') ? [segment.slice(1)] : []));
}

/** Returns the id for a new record, refusing a `requestedId` that would overwrite an existing one. */
export function* claimId(
  collection: CollectionName,
  requestedId: string | undefined,
  context: CommandContext,
): Reading<string> {
  if (requestedId === undefined) return context.createId();
  // People and leads share the aliases, so their ids must be unique among all three.
  const checkedCollections = SHARED_ID_COLLECTIONS.includes(collection) ? SHARED_ID_COLLECTIONS : [collection];
  for (const checkedCollection of checkedCollections) {
    if (yield* findRecord(checkedCollection, matchFields({ id: requestedId }))) throw new Refusal(409, 'id_in_use');
  }
  return requestedId;
}
