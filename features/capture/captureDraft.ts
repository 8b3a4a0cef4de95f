import type { Contact } from '@/domain/contacts/contact';
import { findSamePerson } from '@/domain/people/lookup';
import { normalizePhone } from '@/domain/people/phone';
import { CONTACT_FIELDS, type Person } from '@/domain/people/schema';
import { runReading } from '@/domain/records/reading';
import { normalizeEmail, sanitizeLine } from '@/domain/validation/fields';
import type { PersonFormValues } from '@/features/people';
import type { Draft } from '@/sync/drafts';
import type { LocalReader } from '@/sync/localRecords';

export const PERSON_STEP = 'person';
/** A capture that is saved within this time takes the time of its save, so that it appears at the top of its list. */
const MAX_CAPTURE_DURATION_MS = 10 * 60_000;

export function getCaptureDraftKey(captureId: string): string {
  return `capture/${captureId}`;
}

export function findDraftPerson(draft: Draft | null | undefined): PersonFormValues | undefined {
  return draft?.forms[PERSON_STEP]?.values as PersonFormValues | undefined;
}

/** Returns when the visitor of `draft` was met, which for a draft that is continued later is its first input. */
export function getCaptureTime(draft: Draft | undefined, now = Date.now()): number {
  const startTime = draft?.createdAt ?? now;
  return now - startTime > MAX_CAPTURE_DURATION_MS ? startTime : now;
}

/** Fills `values` from `contact`. Unedited values of `previousContact` are cleared, so that two cards never mix. */
export function applyContact(
  values: PersonFormValues,
  contact: Contact,
  previousContact: Contact = {},
): PersonFormValues {
  const staleFields = CONTACT_FIELDS.filter((field) => values[field] === previousContact[field]);
  return { ...values, ...Object.fromEntries(staleFields.map((field) => [field, ''])), ...contact };
}

/** Finds the person that unvalidated form `values` describe. */
export function selectSamePerson(records: LocalReader, values: Partial<PersonFormValues>): Person | undefined {
  const identity = {
    firstName: values.firstName ?? '',
    lastName: values.lastName ?? '',
    email: normalizeEmail(values.email ?? '') || null,
    phone: normalizePhone(sanitizeLine(values.phone ?? ''), values.country) || null,
  };
  const samePerson = runReading(records, findSamePerson(identity, records.getActor()));
  // While a queued write is being edited, its own person is already among the records.
  return samePerson?.id === values.id ? undefined : samePerson;
}

/** A name with an email or phone identifies `samePerson`, so a capture of them need not repeat the required company. */
export function resolveCompany(company: string, samePerson: Person): string {
  return company.trim() === '' ? samePerson.company : company;
}
