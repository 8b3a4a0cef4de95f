import { z } from 'zod';
import { commands, type CommandName } from '@/domain/commands/registry';
import { refusalBodySchema } from '@/domain/protocol/http';
import { draftSchema } from './drafts';

/** Raise this with any change to the stored shape or to a command's input, and migrate older entries on load. */
export const QUEUE_FORMAT_VERSION = 1;

export const queuedWriteSchema = z.object({
  formatVersion: z.literal(QUEUE_FORMAT_VERSION),
  /** Also the idempotency key. */
  id: z.string(),
  sequence: z.number(),
  command: z.enum(Object.keys(commands) as CommandName[]),
  input: z.record(z.string(), z.unknown()),
  /** The event that the write was made in; null for company data. */
  eventId: z.string().nullable(),
  recordId: z.string(),
  createdIds: z.array(z.string()),
  /** Names the affected record on the Sync screen, even when that record is no longer on the device. */
  subject: z.string(),
  /** The form that produced the write, so that Edit can reopen it. */
  draft: draftSchema.nullable().catch(null),
  queuedAt: z.number(),
  /** Files that must be uploaded before the command is sent. */
  mediaIds: z.array(z.string()),
  isUploaded: z.boolean(),
  /** Queued again, or still queued, after the server was restored from a backup. */
  isRecovering: z.boolean(),
  /** Set while the write needs attention. */
  problem: refusalBodySchema.nullable(),
});

export type QueuedWrite = z.infer<typeof queuedWriteSchema>;

/** Returns a copy of `value` in which `mapString` has been applied to every string. */
export function mapStrings<Value>(value: Value, mapString: (text: string) => string): Value {
  const json = JSON.stringify(value, (_key, item: unknown) => (typeof item === 'string' ? mapString(item) : item));
  return JSON.parse(json) as Value;
}

export function listStrings(value: unknown): string[] {
  if (typeof value === 'string') return [value];
  return typeof value === 'object' && value !== null ? Object.values(value).flatMap(listStrings) : [];
}
