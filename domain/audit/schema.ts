import { z } from 'zod';

const AUDIT_ACTIONS = ['event_export', 'person_export', 'merge', 'erasure'] as const;

/** Holds ids only, so that it can outlive an erasure. */
export const auditEntrySchema = z.object({
  id: z.string(),
  action: z.enum(AUDIT_ACTIONS),
  userId: z.string(),
  eventId: z.string().nullable(),
  personId: z.string().nullable(),
  createdAt: z.string(),
});

const auditLogItemSchema = auditEntrySchema.extend({
  personName: z.string().nullable().describe('The current name of the person; null once they are erased.'),
});

export const auditLogPageSchema = z.object({ items: z.array(auditLogItemSchema), nextPage: z.number().nullable() });

export type AuditEntry = z.infer<typeof auditEntrySchema>;
export type AuditLogItem = z.infer<typeof auditLogItemSchema>;
