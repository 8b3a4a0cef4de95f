import { isSupportedCountry } from 'libphonenumber-js';
import { z } from 'zod';
import { mediaUrlField } from '../media/mediaUrl';
import { syncedRecordSchema } from '../records/syncedRecord';
import { emailField, idField, lineField, requiredLineField, sanitizeLine } from '../validation/fields';
import { hasEnoughDigits } from './phone';

const PERSON_SOURCES = ['manual', 'qr', 'card', 'search'] as const;
export const CONTACT_FIELDS = ['firstName', 'lastName', 'company', 'jobTitle', 'email', 'phone', 'country'] as const;
export const MAX_BADGE_ID_LENGTH = 500;

export type ContactField = (typeof CONTACT_FIELDS)[number];

const attestationSchema = z.object({ by: z.string(), at: z.string() }).nullable();

export const personSchema = syncedRecordSchema.extend({
  firstName: z.string(),
  lastName: z.string(),
  company: z.string(),
  jobTitle: z.string().nullable(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  country: z.string().nullable(),
  source: z.enum(PERSON_SOURCES),
  cardImageUrl: z.string().nullable(),
  privacyNotice: attestationSchema,
  marketingConsent: attestationSchema,
  alternateValues: z
    .array(z.object({ field: z.enum(CONTACT_FIELDS), value: z.string() }))
    .describe('Differing values of records that were joined into this person.'),
  searchText: z.string(),
  nameKey: z.string().describe('Equal for all spellings of one name.'),
  createdBy: z.string(),
  createdAt: z.string(),
  erasedAt: z.string().nullable(),
});

/** Links a person to an event. */
export const attendanceSchema = syncedRecordSchema.extend({
  eventId: z.string(),
  personId: z.string(),
  badgeIds: z.array(z.string()),
});

export type Person = z.infer<typeof personSchema>;
export type Attendance = z.infer<typeof attendanceSchema>;

export const badgeIdField = z.string().overwrite(sanitizeLine).max(MAX_BADGE_ID_LENGTH);

export const personFieldsSchema = z.object({
  firstName: requiredLineField,
  lastName: requiredLineField,
  company: requiredLineField,
  jobTitle: lineField.nullish(),
  email: emailField.nullish(),
  phone: lineField
    .max(50)
    .refine((phone) => phone === '' || hasEnoughDigits(phone), 'invalid_phone')
    .nullish(),
  country: z
    .string()
    .trim()
    .toUpperCase()
    .refine((code): boolean => code === '' || isSupportedCountry(code), 'invalid_country')
    .nullish(),
  cardImageUrl: mediaUrlField.nullish(),
  isPrivacyNoticeGiven: z.boolean().optional(),
  hasMarketingConsent: z.boolean().optional(),
});

export function hasContactChannel(person: { email?: string | null; phone?: string | null }): boolean {
  return Boolean(person.email || person.phone);
}

export const newPersonSchema = personFieldsSchema
  .extend({ id: idField.optional(), source: z.enum(PERSON_SOURCES).default('manual'), badgeId: badgeIdField.nullish() })
  .refine(hasContactChannel, { path: ['email'], error: 'contact_required' });

export type PersonFields = z.output<typeof personFieldsSchema>;
export type NewPerson = z.output<typeof newPersonSchema>;

export function getFullName(person: Pick<Person, 'firstName' | 'lastName'>): string {
  return `${person.firstName} ${person.lastName}`.trim();
}
