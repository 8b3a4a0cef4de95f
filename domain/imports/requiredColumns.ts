import type { ImportField, ImportKind } from './schema';

/** A row cannot be identified unless `field` or one of its `alternatives` has a column. */
const REQUIRED_COLUMNS: Record<ImportKind, { field: ImportField; alternatives: ImportField[] }[]> = {
  people: [
    { field: 'firstName', alternatives: ['fullName'] },
    { field: 'lastName', alternatives: ['fullName'] },
    { field: 'email', alternatives: ['phone', 'badgeIds'] },
  ],
  products: [{ field: 'product', alternatives: [] }],
};

export function listMissingFields(kind: ImportKind, columnFields: (ImportField | null)[]): ImportField[] {
  return REQUIRED_COLUMNS[kind]
    .filter(({ field, alternatives }) => ![field, ...alternatives].some((option) => columnFields.includes(option)))
    .map(({ field }) => field);
}
