import { z } from 'zod';
import { mediaUrlField } from '../media/mediaUrl';
import { createDecimalField } from '../numbers/decimals';
import { syncedRecordSchema } from '../records/syncedRecord';
import { LANGUAGES } from '../users/schema';
import { emailField, lineField, noteField } from '../validation/fields';

const MAX_BLOCK_LENGTH = 500;
const MAX_VALIDITY_DAYS = 365;

const blockField = noteField.max(MAX_BLOCK_LENGTH);
const localizedTextField = z.record(z.enum(LANGUAGES), noteField);
const localizedPatchField = z.partialRecord(z.enum(LANGUAGES), noteField).optional();

/** The seller's details as they are printed on a quotation. */
export const letterheadSchema = z.object({
  name: lineField,
  address: blockField,
  email: emailField,
  phone: lineField,
  website: lineField,
  legalDetails: blockField.describe('Tax number, register entry and directors.'),
  bankDetails: blockField,
  logoUrl: mediaUrlField,
});

export const companyFieldsSchema = letterheadSchema.extend({
  validityDays: createDecimalField(MAX_VALIDITY_DAYS, 0),
  vatStatement: localizedTextField,
  terms: localizedTextField,
  privacyNotice: localizedTextField,
});

/** Each language of a text is a field of its own, so concurrent edits of different languages all apply. */
export const companyPatchSchema = companyFieldsSchema.partial().extend({
  vatStatement: localizedPatchField,
  terms: localizedPatchField,
  privacyNotice: localizedPatchField,
});

export const companySchema = syncedRecordSchema.extend({
  ...companyFieldsSchema.shape,
  logoHistory: z.array(z.string()).describe('Every logo ever used; saved quotations still show theirs.'),
});

export type Company = z.infer<typeof companySchema>;
