import { z } from 'zod';
import { syncedRecordSchema } from '../records/syncedRecord';
import { idField, noteField, requiredLineField, timestampField } from '../validation/fields';

/** `overdue` is never stored: it is the part of `open` that is past due. */
export const FOLLOW_UP_STATUSES = ['open', 'overdue', 'completed'] as const;

export type FollowUpStatus = (typeof FOLLOW_UP_STATUSES)[number];

export const followUpSchema = syncedRecordSchema.extend({
  eventId: z.string(),
  personId: z.string().nullable().describe('The person of the lead or conversation.'),
  leadId: z.string().nullable(),
  conversationId: z.string().nullable(),
  assigneeId: z.string(),
  title: z.string(),
  dueAt: z.string(),
  note: z.string(),
  status: z.enum(['open', 'completed']),
  completedAt: z.string().nullable(),
  createdBy: z.string(),
  createdAt: z.string(),
  updatedAt: z.string(),
});

export type FollowUp = z.infer<typeof followUpSchema>;

export const followUpFieldsSchema = z.object({
  title: requiredLineField,
  dueAt: timestampField,
  assigneeId: idField,
  note: noteField,
});

/** `now` is an ISO timestamp in UTC. */
export function getFollowUpStatus({ status, dueAt }: FollowUp, now: string): FollowUpStatus {
  return status === 'open' && dueAt < now ? 'overdue' : status;
}
