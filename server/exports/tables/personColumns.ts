import { getName as getCountryName } from 'i18n-iso-countries';
import { getImportFieldLabel } from '@/domain/imports/fieldLabel';
import { CONTACT_FIELDS, type ContactField, type Person } from '@/domain/people/schema';
import { BADGE_ID_SEPARATOR } from '../../imports/people/personItem';
import type { ExportSource } from '../exportSource';
import { createColumn, type CellValue, type Column } from '../table';
import { formatAnswer, joinList } from './cells';

interface PersonReference {
  personId: string | null;
}

function resolvePerson({ people }: ExportSource, column: Column<Person>): Column<PersonReference> {
  return createColumn(column.heading, column.type, ({ personId }) => {
    const person = personId === null ? undefined : people.get(personId);
    return person && column.getValue(person);
  });
}

function getContactValue({ getLabel, language }: ExportSource, person: Person, field: ContactField): CellValue {
  if (person.erasedAt !== null) return field === 'lastName' ? getLabel('person.erased') : null;
  if (field === 'country' && person.country) return getCountryName(person.country, language) ?? person.country;
  return person[field];
}

/** Headings and values are those that the import of people reads. */
export function listContactColumns(source: ExportSource): Column<PersonReference>[] {
  const columns = CONTACT_FIELDS.map((field) =>
    createColumn<Person>(getImportFieldLabel(field, source.getLabel), 'text', (person) =>
      getContactValue(source, person, field),
    ),
  );
  return columns.map((column) => resolvePerson(source, column));
}

/** Everything else that is recorded about a person: badges, consents and the values of joined records. */
export function listPersonDetailColumns(source: ExportSource): Column<PersonReference>[] {
  const { getLabel, userNames, badgeIdsByPersonId } = source;
  const listAttestationColumns = (field: 'privacyNotice' | 'marketingConsent', heading: string): Column<Person>[] => [
    createColumn(heading, 'text', (person) => formatAnswer(source, person[field] !== null)),
    createColumn(getLabel(`exports.columns.${field}At`), 'timestamp', (person) => person[field]?.at),
    createColumn(
      getLabel(`exports.columns.${field}By`),
      'text',
      (person) => person[field] && userNames.get(person[field].by),
    ),
  ];
  const columns: Column<Person>[] = [
    ...listAttestationColumns('privacyNotice', getImportFieldLabel('isPrivacyNoticeGiven', getLabel)),
    ...listAttestationColumns('marketingConsent', getImportFieldLabel('hasMarketingConsent', getLabel)),
    createColumn(getImportFieldLabel('badgeIds', getLabel), 'text', ({ id }) =>
      badgeIdsByPersonId.get(id)?.join(BADGE_ID_SEPARATOR),
    ),
    createColumn(getLabel('person.alternateValues'), 'text', (person) =>
      joinList(person.alternateValues.map(({ value }) => value)),
    ),
  ];
  return columns.map((column) => resolvePerson(source, column));
}
