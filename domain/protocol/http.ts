import { z } from 'zod';

export const IDEMPOTENCY_KEY_HEADER = 'idempotency-key';
/** Milliseconds since the user made the write. A duration stays correct on a device whose clock is wrong. */
export const WRITE_AGE_HEADER = 'write-age';
/** Replaces the age when a write is sent again after a restore: the `occurredAt` of its first answer. */
export const WRITE_TIME_HEADER = 'write-time';
export const BASE_COMMIT_HEADER = 'base-commit';
export const COMMIT_PREFERENCE = 'return=commit';

export const refusalBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
  existingLeadId: z.string().optional(),
});

export const uploadResponseSchema = z.object({ url: z.string() });

export const healthSchema = z.object({ service: z.literal('standbook'), status: z.literal('ok') });

export type RefusalBody = z.infer<typeof refusalBodySchema>;
