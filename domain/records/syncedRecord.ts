import { z } from 'zod';

/** The version of a record that the server has not committed yet. */
export const UNCOMMITTED_VERSION = 0;

export const syncedRecordSchema = z.object({
  id: z.string(),
  version: z.number().describe('The value of the change counter at the last write of this record.'),
});

/** Redirects the id of a person or lead that was joined into another. `eventId` is null for a person. */
export const aliasSchema = syncedRecordSchema.extend({ targetId: z.string(), eventId: z.string().nullable() });
