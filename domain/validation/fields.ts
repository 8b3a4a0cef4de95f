import { z } from 'zod';

export const MAX_NAME_LENGTH = 200;
const MAX_NOTE_LENGTH = 10_000;

/** Control characters other than tab and line feed, and unpaired surrogates. PostgreSQL rejects NUL and the latter. */
const UNSTORABLE_CHARACTERS = /[^\P{Cc}\t\n]|\p{Cs}/gu;
/** Zero-width spaces and direction marks, which arrive with text pasted from contact and chat apps. */
const INVISIBLE_CHARACTERS = /[\u200B\u200E\u200F\u202A-\u202E\u2066-\u2069\uFEFF]/g;

function sanitizeText(text: string): string {
  return text.replace(/\r\n?/g, '\n').replace(UNSTORABLE_CHARACTERS, '').normalize('NFC').trim();
}

export function sanitizeLine(text: string): string {
  return sanitizeText(text.replace(INVISIBLE_CHARACTERS, '')).replace(/\s+/g, ' ');
}

export const idField = z.guid().toLowerCase();
export const lineField = z.string().overwrite(sanitizeLine).max(MAX_NAME_LENGTH);
export const requiredLineField = lineField.min(1);
export const noteField = z.string().overwrite(sanitizeText).max(MAX_NOTE_LENGTH);

/** The note that an edit started from. It has no length limit because a merged note can exceed MAX_NOTE_LENGTH. */
export const baseNoteField = z.string().overwrite(sanitizeText);

const isSupportedYear = (isoDate: string) => isoDate >= '1970' && isoDate < '2200';

export const dateField = z.iso.date({ error: 'invalid_date' }).refine(isSupportedYear, 'invalid_date');

/** Accepts any UTC offset and normalizes to UTC, so stored timestamps compare as strings. */
export const timestampField = z.iso
  .datetime({ offset: true, error: 'invalid_timestamp', abort: true })
  .refine(isSupportedYear, 'invalid_timestamp')
  .overwrite((timestamp) => (Number.isNaN(Date.parse(timestamp)) ? timestamp : new Date(timestamp).toISOString()));

const EMAIL_PATTERN =
  /^[\p{L}\p{N}_%+'&=-]+(\.[\p{L}\p{N}_%+'&=-]+)*@([\p{L}\p{N}][\p{L}\p{N}-]*\.)+\p{L}[\p{L}\p{N}-]+$/u;

export function normalizeEmail(email: string): string {
  // A Turkish keyboard capitalizes a leading i as İ, which toLowerCase would turn into two code points.
  return sanitizeLine(email).replace(/İ/g, 'i').toLowerCase();
}

/** A lower-cased email address, or the empty string. */
export const emailField = z
  .string()
  .overwrite(normalizeEmail)
  .max(254, { abort: true })
  .refine((email) => email === '' || EMAIL_PATTERN.test(email), 'invalid_email');

export const requiredEmailField = emailField.min(1);

export const currencyField = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/, 'invalid_currency');
