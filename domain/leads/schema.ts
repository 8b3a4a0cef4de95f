import { z } from 'zod';
import { syncedRecordSchema } from '../records/syncedRecord';

export const LEAD_STAGES = ['new', 'qualified', 'contacted', 'proposal', 'won', 'lost'] as const;

export type LeadStage = (typeof LEAD_STAGES)[number];

export const leadSchema = syncedRecordSchema.extend({
  eventId: z.string(),
  personId: z.string(),
  ownerId: z.string(),
  stage: z.enum(LEAD_STAGES),
  stageHistory: z.array(
    z.object({ stage: z.enum(LEAD_STAGES), at: z.string(), by: z.string(), reason: z.string().optional() }),
  ),
  lastActivityAt: z.string(),
  createdAt: z.string(),
  updatedAt: z.string(),
});

export type Lead = z.infer<typeof leadSchema>;
