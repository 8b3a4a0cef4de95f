import { z } from 'zod';
import { syncedRecordSchema } from '../records/syncedRecord';

export const QUOTATION_STATUSES = ['draft', 'saved', 'sent'] as const;

export const quotationSchema = syncedRecordSchema.extend({
  eventId: z.string(),
  personId: z.string(),
  leadId: z.string().nullable(),
  number: z.string(),
  revision: z.number(),
  status: z.enum(QUOTATION_STATUSES),
  currency: z.string(),
  total: z.number(),
  createdBy: z.string(),
  createdAt: z.string(),
  updatedAt: z.string(),
});

export type Quotation = z.infer<typeof quotationSchema>;

/** The revision as it is shown on screen and on paper. */
export function getRevisionLabel(quotation: Quotation): string {
  return String(quotation.revision);
}
