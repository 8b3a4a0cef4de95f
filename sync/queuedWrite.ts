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
  /** The time that the server gave the write when it first accepted it. A resend after a restore keeps it. */
  occurredAt: z.string().optional(),
  /** Files that must be uploaded before the command is sent. */
  mediaIds: z.array(z.string()),
  isUploaded: z.boolean(),
  /** May refer to something that a restore of the server lost and another device has yet to resend. */
  isRecovering: z.boolean(),
  /** Set while the write needs attention. */
  problem: refusalBodySchema.nullable(),
});

export type QueuedWrite = z.infer<typeof queuedWriteSchema>;

/**
 * Answers the 409 for a second lead. The returned input makes the id of the new lead an alias of the existing one, so
 * every write and screen that uses the id reaches that lead. Returns undefined for any other refusal.
 */
export function joinExistingLead(
  input: QueuedWrite['input'],
  refusal: { existingLeadId?: string },
): QueuedWrite['input'] | undefined {
  return refusal.existingLeadId && !input.joinsExistingLead ? { ...input, joinsExistingLead: true } : undefined;
}

export function listStrings(value: unknown): string[] {
  if (typeof value === 'string') return [value];
  return typeof value === 'object' && value !== null ? Object.values(value).flatMap(listStrings) : [];
}
