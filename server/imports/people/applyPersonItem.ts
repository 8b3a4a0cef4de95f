import type { CommandContext } from '@/domain/commands/command';
import type { ImportOutcome } from '@/domain/imports/schema';
import { getAttendanceId } from '@/domain/people/attendees';
import { buildPerson, editPerson } from '@/domain/people/personRecord';
import { CONTACT_FIELDS, newPersonSchema, type Attendance, type Person } from '@/domain/people/schema';
import { UNCOMMITTED_VERSION } from '@/domain/records/syncedRecord';
import { haveSameSpelling } from '@/domain/text/search';
import { createChangeNote, createTextNote, parseRowInput, RowError, type Note } from '../notes';
import { isPlaceholder } from '../tableRow';
import { isNotationOf, restorePhone } from './importedPhone';
import { BADGE_ID_SEPARATOR, type PersonItem } from './personItem';

export interface PeopleImportContext extends Pick<CommandContext, 'actor' | 'occurredAt'> {
  eventId: string;
}

interface AppliedPerson {
  outcome: ImportOutcome;
  notes: Note[];
  person: Person;
  attendance: Attendance;
}

function createPerson(item: PersonItem, context: PeopleImportContext): Person {
  const phone = item.phone && restorePhone(item.phone, item.country);
  return buildPerson(item.id, parseRowInput(newPersonSchema, { ...item, phone }), context);
}

/** An empty cell, another spelling of the stored value and a "no" for a consent all change nothing. */
function updatePerson(stored: Person, item: PersonItem, context: PeopleImportContext): Person {
  function getChangedText(field: 'company' | 'jobTitle') {
    const text = item[field];
    return text && !isPlaceholder(text) && !haveSameSpelling(text, stored[field] ?? '') ? text : undefined;
  }
  const country = item.country || stored.country;
  const changedPhone = item.phone && !isNotationOf(item.phone, stored.phone ?? '') ? item.phone : undefined;
  const fields = {
    company: getChangedText('company'),
    jobTitle: getChangedText('jobTitle'),
    email: item.email || undefined,
    phone: changedPhone && restorePhone(changedPhone, country),
    country,
    isPrivacyNoticeGiven: item.isPrivacyNoticeGiven || undefined,
    hasMarketingConsent: item.hasMarketingConsent || undefined,
  };
  return editPerson(stored, fields, context);
}

function listChanges(stored: Person, person: Person): Note[] {
  const changedFields = CONTACT_FIELDS.filter((field) => stored[field] !== person[field]);
  const notes = changedFields.map((field) => createChangeNote(field, stored[field], person[field] ?? ''));
  if (stored.privacyNotice !== person.privacyNotice) notes.push({ key: 'imports.yes', field: 'isPrivacyNoticeGiven' });
  if (stored.marketingConsent !== person.marketingConsent)
    notes.push({ key: 'imports.yes', field: 'hasMarketingConsent' });
  return notes;
}

/** Returns the records as they are after importing `item`. The preview and the run both call this. */
export function applyPersonItem(
  item: PersonItem,
  stored: Person | undefined,
  attendancesByPersonId: ReadonlyMap<string, Attendance>,
  context: PeopleImportContext,
): AppliedPerson {
  if (stored?.erasedAt) throw new RowError({ key: 'errors.person_erased' });
  const person = stored ? updatePerson(stored, item, context) : createPerson(item, context);
  const storedAttendance = attendancesByPersonId.get(person.id);
  const knownBadgeIds = storedAttendance?.badgeIds ?? [];
  const newBadgeIds = [...new Set(item.badgeIds)].filter((badgeId) => !knownBadgeIds.includes(badgeId));
  const attendance = {
    id: getAttendanceId(context.eventId, person.id),
    version: UNCOMMITTED_VERSION,
    eventId: context.eventId,
    personId: person.id,
    badgeIds: [...knownBadgeIds, ...newBadgeIds],
  };

  const notes = stored
    ? listChanges(stored, person)
    : [createTextNote([person.company, person.email, person.phone].filter(Boolean).join(' · '))];
  if (stored && !storedAttendance) notes.unshift({ key: 'imports.changes.linked' });
  if (newBadgeIds.length > 0) notes.push(createTextNote(newBadgeIds.join(BADGE_ID_SEPARATOR), 'badgeIds'));
  if (!stored) return { outcome: 'added', notes, person, attendance };
  return { outcome: notes.length > 0 ? 'updated' : 'unchanged', notes, person, attendance };
}
