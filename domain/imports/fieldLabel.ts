import { CONTACT_FIELDS } from '../people/schema';
import type { Translate } from '../protocol/describeRefusal';
import type { ImportField } from './schema';

/** The label of a field is also the heading that always matches it. */
export function getImportFieldLabel(field: ImportField, translate: Translate): string {
  const isContactField = CONTACT_FIELDS.some((contactField) => contactField === field);
  return translate(isContactField ? `person.fields.${field}` : `imports.fields.${field}`);
}
