import { z } from 'zod';
import { BYTES_PER_MEGABYTE, MAX_PDF_MEGABYTES } from '../media/mediaTypes';
import { mediaUrlField } from '../media/mediaUrl';
import { syncedRecordSchema } from '../records/syncedRecord';
import { requiredLineField } from '../validation/fields';

export const catalogFileSchema = syncedRecordSchema.extend({
  eventId: z.string(),
  title: z.string(),
  fileUrl: z.string(),
  sizeBytes: z.number(),
  active: z.boolean(),
});

export type CatalogFile = z.infer<typeof catalogFileSchema>;

export const catalogFileFieldsSchema = z.object({
  title: requiredLineField,
  fileUrl: mediaUrlField.min(1),
  sizeBytes: z
    .int()
    .min(0)
    .max(MAX_PDF_MEGABYTES * BYTES_PER_MEGABYTE),
  active: z.boolean(),
});
