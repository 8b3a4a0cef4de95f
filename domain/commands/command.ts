import type { z } from 'zod';
import type { Actor } from '../access/permissions';
import type { ChangeWriter } from '../records/changeSet';
import type { CollectionName, RecordTypes } from '../records/collections';
import { getRecord, type Reading } from '../records/reading';
import { Refusal } from './refusal';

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
  const isAliased = collection === 'people' || collection === 'leads';
  const isInUse =
    (yield* getRecord(collection, requestedId)) ?? (isAliased && (yield* getRecord('aliases', requestedId)));
  if (isInUse) throw new Refusal(409, 'id_in_use');
  return requestedId;
}
