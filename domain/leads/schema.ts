import { z } from 'zod';
import { syncedRecordSchema } from '../records/syncedRecord';

export const LEAD_STAGES = ['new', 'qualified', 'contacted', 'proposal', 'won', 'lost'] as const;

export type LeadStage = (typeof LEAD_STAGES)[number];

const stageMoveSchema = z.object({
  id: z.string().optional(),
  stage: z.enum(LEAD_STAGES),
  at: z.string(),
  by: z.string(),
  reason: z.string().optional(),
});

export const leadSchema = syncedRecordSchema.extend({
  eventId: z.string(),
  personId: z.string(),
  ownerId: z.string(),
  stage: z.enum(LEAD_STAGES),
  stageHistory: z.array(stageMoveSchema).describe('In order of arrival. The first entry is the creation of the lead.'),
  lastActivityAt: z.string(),
  createdAt: z.string(),
  updatedAt: z.string(),
});

export type Lead = z.infer<typeof leadSchema>;
export type StageMove = z.infer<typeof stageMoveSchema>;
