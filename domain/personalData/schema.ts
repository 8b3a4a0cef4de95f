import { z } from 'zod';
import { LEAD_STAGES } from '../leads/schema';
import { personSchema } from '../people/schema';
import { syncedRecordSchema } from '../records/syncedRecord';
import { idField, timestampField } from '../validation/fields';

/** Tells every device what to remove. It holds ids only; `id` is that of the erased person. */
export const erasureSchema = syncedRecordSchema.extend({
  erasedAt: z.string(),
  recordIds: z.array(z.string()).describe('The person, their aliases and every record about them.'),
  mediaIds: z.array(z.string()),
});

/** Everything that is needed to repeat an erasure on a database that was restored from an earlier backup. */
export const erasureReceiptSchema = z.object({
  erasedAt: timestampField,
  recordIds: z.array(idField),
  mediaIds: z.array(idField),
  identityDigests: z.array(z.base64url().max(64)),
});

const eventActivitySchema = z.object({
  eventId: z.string(),
  eventName: z.string(),
  leadStage: z.enum(LEAD_STAGES).nullable(),
  conversationCount: z.number(),
  followUpCount: z.number(),
  unsentQuotationCount: z.number(),
  sentQuotationCount: z.number(),
});

/** A person with what is recorded about them at each event that the caller reaches. */
export const personProfileSchema = z.object({ person: personSchema, activities: z.array(eventActivitySchema) });

export const personProfileListSchema = z.object({ items: z.array(personProfileSchema) });

export type Erasure = z.infer<typeof erasureSchema>;
export type ErasureReceipt = z.infer<typeof erasureReceiptSchema>;
export type EventActivity = z.infer<typeof eventActivitySchema>;
export type PersonProfile = z.infer<typeof personProfileSchema>;
