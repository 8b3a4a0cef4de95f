import { z } from 'zod';
import { syncedRecordSchema } from '../records/syncedRecord';
import { currencyField, dateField, idField, lineField, requiredLineField } from '../validation/fields';

export const DEFAULT_CURRENCY = 'EUR';
/** Offered as choices. Any three-letter code is valid. */
export const COMMON_CURRENCIES = [DEFAULT_CURRENCY, 'USD', 'TRY', 'GBP', 'CHF'];
const MAX_MEMBER_COUNT = 500;

/** Archiving changes no permission, so queued writes still arrive and exports still work. */
export const archivedField = z.boolean().describe('Hides the record from the picker.');

export const eventSchema = syncedRecordSchema.extend({
  name: z.string(),
  startDate: z.string(),
  endDate: z.string(),
  timeZone: z.string(),
  currency: z.string(),
  memberIds: z.array(z.string()),
  createdBy: z.string(),
  createdAt: z.string(),
  archived: archivedField,
});

export const standSchema = syncedRecordSchema.extend({
  eventId: z.string(),
  name: z.string(),
  hall: z.string().nullable(),
  archived: archivedField,
});

/** Named to avoid shadowing the global `Event`. */
export type FairEvent = z.infer<typeof eventSchema>;
export type Stand = z.infer<typeof standSchema>;

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const eventFieldsSchema = z.object({
  name: requiredLineField,
  startDate: dateField,
  endDate: dateField,
  timeZone: requiredLineField.refine(isTimeZone, 'invalid_time_zone'),
  currency: currencyField,
  memberIds: z
    .array(idField)
    .max(MAX_MEMBER_COUNT)
    .overwrite((ids) => [...new Set(ids)]),
});

export const standFieldsSchema = z.object({ name: requiredLineField, hall: lineField.nullish() });

export function getStandLabel(stand: z.infer<typeof standFieldsSchema>): string {
  return [stand.hall, stand.name].filter(Boolean).join(', ');
}
