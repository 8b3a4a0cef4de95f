import { z } from 'zod';
import { syncedRecordSchema } from '../records/syncedRecord';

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
