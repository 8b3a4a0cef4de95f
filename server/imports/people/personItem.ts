import { z } from 'zod';
import { splitFullName } from '@/domain/contacts/names';
import { badgeIdField, personFieldsSchema } from '@/domain/people/schema';
import { idField } from '@/domain/validation/fields';
import { parseRowInput, RowError } from '../notes';
import type { TableRow } from '../tableRow';
import { findCountryCode } from './countries';

/** Separates the badge ids of one person in a cell. The spaces keep it from occurring in a link. */
export const BADGE_ID_SEPARATOR = ' | ';
const MAX_BADGE_COUNT = 20;

/** A spreadsheet saves a long number as 9.05321E+11 in a CSV file. */
const SCIENTIFIC_NOTATION_PATTERN = /^(\d)(?:[.,](\d+))?E\+(\d+)$/i;
/** A spreadsheet keeps 15 significant digits. */
const MIN_ROUNDED_NUMBER = 1e15;

const personValuesSchema = personFieldsSchema
  .omit({ cardImageUrl: true })
  .partial({ company: true })
  .extend({ badgeIds: z.array(badgeIdField.min(1)).max(MAX_BADGE_COUNT).default([]) });

/** `id` is the matched person or the id for a new one, which makes a repeated batch harmless. */
export const personItemSchema = personValuesSchema.extend({ id: idField });

/** The filled cells of one row. */
export type PersonValues = z.output<typeof personValuesSchema>;
export type PersonItem = z.output<typeof personItemSchema>;

/** Reads an identifier that a spreadsheet may have stored as a number. */
function readDigits(row: TableRow, field: 'phone' | 'badgeIds'): string | undefined {
  const [cell] = row.listCells(field);
  if (!cell) return undefined;
  const [, firstDigit, otherDigits = '', exponent] = SCIENTIFIC_NOTATION_PATTERN.exec(cell.text) ?? [];
  if (firstDigit && otherDigits.length === Number(exponent)) return firstDigit + otherDigits;
  if (firstDigit || (typeof cell.value === 'number' && cell.value >= MIN_ROUNDED_NUMBER)) {
    throw new RowError({ key: 'imports.reasons.lostDigits', field, text: cell.text });
  }
  return cell.text.replace(/^(\d+)[.,]00?$/, '$1');
}

export function getRowName(row: TableRow): { firstName: string; lastName: string } {
  const { firstName = '', lastName = '' } = splitFullName(row.getText('fullName') ?? '');
  return {
    firstName: row.getText('firstName') ?? firstName,
    lastName: row.getText('lastName') ?? lastName,
  };
}

export function readPersonValues(row: TableRow): PersonValues {
  row.assertIntact();
  return parseRowInput(personValuesSchema, {
    ...getRowName(row),
    company: row.getText('company'),
    jobTitle: row.getText('jobTitle'),
    email: row.getText('email')?.replace(/^mailto:/i, ''),
    phone: readDigits(row, 'phone'),
    country: row.readChoice('country', findCountryCode, 'imports.reasons.unknownCountry'),
    badgeIds: readDigits(row, 'badgeIds')?.split(BADGE_ID_SEPARATOR),
    isPrivacyNoticeGiven: row.readBoolean('isPrivacyNoticeGiven'),
    hasMarketingConsent: row.readBoolean('hasMarketingConsent'),
  });
}
