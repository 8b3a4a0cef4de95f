import type { CommandContext } from '../commands/command';
import { applyPatch } from '../records/patch';
import { UNCOMMITTED_VERSION } from '../records/syncedRecord';
import { buildSearchText, haveSameSpelling } from '../text/search';
import { getNameKey, isNationalFormOf } from './identity';
import { normalizePhone } from './phone';
import { CONTACT_FIELDS, type ContactField, type NewPerson, type Person, type PersonFields } from './schema';

type Authorship = Pick<CommandContext, 'actor' | 'occurredAt'>;

/** Turns empty optional fields into null and recomputes the derived fields. */
function normalizePerson(person: Person): Person {
  const alternateValues = person.alternateValues.filter(({ field, value }) => person[field] !== value);
  const alternateTexts = alternateValues.map(({ value }) => value);
  return {
    ...person,
    jobTitle: person.jobTitle || null,
    email: person.email || null,
    phone: person.phone ? normalizePhone(person.phone, person.country) : null,
    country: person.country || null,
    cardImageUrl: person.cardImageUrl || null,
    alternateValues,
    nameKey: getNameKey(person),
    searchText: buildSearchText(person.firstName, person.lastName, person.company, person.email, ...alternateTexts),
  };
}

function updateAttestation(current: Person['privacyNotice'], isGiven: boolean | undefined, authorship: Authorship) {
  if (isGiven === undefined) return current;
  return isGiven ? (current ?? { by: authorship.actor.id, at: authorship.occurredAt }) : null;
}

export function editPerson(person: Person, fields: Partial<PersonFields>, authorship: Authorship): Person {
  const { isPrivacyNoticeGiven, hasMarketingConsent, ...patch } = fields;
  return normalizePerson({
    ...applyPatch(person, patch),
    privacyNotice: updateAttestation(person.privacyNotice, isPrivacyNoticeGiven, authorship),
    marketingConsent: updateAttestation(person.marketingConsent, hasMarketingConsent, authorship),
  });
}

export function buildPerson(id: string, input: NewPerson, authorship: Authorship): Person {
  return normalizePerson({
    id,
    version: UNCOMMITTED_VERSION,
    firstName: input.firstName,
    lastName: input.lastName,
    company: input.company,
    jobTitle: input.jobTitle ?? null,
    email: input.email ?? null,
    phone: input.phone ?? null,
    country: input.country ?? null,
    source: input.source,
    cardImageUrl: input.cardImageUrl ?? null,
    privacyNotice: updateAttestation(null, input.isPrivacyNoticeGiven, authorship),
    marketingConsent: updateAttestation(null, input.hasMarketingConsent, authorship),
    alternateValues: [],
    searchText: '',
    nameKey: '',
    createdBy: authorship.actor.id,
    createdAt: authorship.occurredAt,
    erasedAt: null,
  });
}

function isSameValue(field: ContactField, currentValue: string, value: string): boolean {
  return haveSameSpelling(currentValue, value) || (field === 'phone' && isNationalFormOf(value, currentValue));
}

/** Fills the empty fields of `target` from `duplicate` and keeps differing values as alternates. */
export function joinPeople(target: Person, duplicate: Person): Person {
  const joined: Person = {
    ...target,
    cardImageUrl: target.cardImageUrl ?? duplicate.cardImageUrl,
    privacyNotice: target.privacyNotice ?? duplicate.privacyNotice,
    marketingConsent: target.marketingConsent ?? duplicate.marketingConsent,
    alternateValues: [...target.alternateValues],
  };
  const duplicateValues = CONTACT_FIELDS.map((field) => ({ field, value: duplicate[field] }));
  for (const { field, value } of [...duplicateValues, ...duplicate.alternateValues]) {
    if (!value) continue;
    const currentValue = joined[field];
    const isRecorded = joined.alternateValues.some((other) => other.field === field && other.value === value);
    if (!currentValue) joined[field] = value;
    else if (!isRecorded && !isSameValue(field, currentValue, value)) joined.alternateValues.push({ field, value });
  }
  return normalizePerson(joined);
}
