import type { z } from 'zod';
import { getImportFieldLabel } from '@/domain/imports/fieldLabel';
import { importFieldSchema, type ImportField } from '@/domain/imports/schema';
import type { Translate } from '@/domain/protocol/describeRefusal';
import type { Language } from '@/domain/users/schema';
import { validateInput } from '@/domain/validation/parseInput';
import { getTranslator } from '../http/translation';

const MAX_SHOWN_LENGTH = 120;

type NoteValues = Parameters<Translate>[1];

/** One untranslated line of a preview entry: a change, or a reason for skipping. */
export interface Note {
  /** A key in the locale files. */
  key: string;
  /** A function formats numbers itself, because i18next would cache a formatter for each distinct set of values. */
  values?: NoteValues | ((language: Language) => NoteValues);
  field?: ImportField;
  /** The content of the cell in `field`. */
  text?: string;
  /** Set when the entry spans several rows. */
  rowNumber?: number;
}

/** Skips one person or product, while the import continues. */
export class RowError extends Error {
  readonly notes: Note[];

  constructor(...notes: Note[]) {
    super(`Row skipped with reasons ${notes.map(({ key }) => key).join(', ')}`);
    this.notes = notes;
  }
}

/** Returns the result of `operation`, or the `RowError` that it throws. */
export function catchRowError<Result>(operation: () => Result): Result | RowError {
  try {
    return operation();
  } catch (error) {
    if (error instanceof RowError) return error;
    throw error;
  }
}

/** Throws a `RowError` for invalid `input`. Without `cell`, the property names of `input` name the fields. */
export function parseRowInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
  cell?: Pick<Note, 'field' | 'text'>,
): z.output<Schema> {
  const validation = validateInput(schema, input);
  if (validation.isValid) return validation.value;
  const notes = Object.entries(validation.fields).map(([path, { code, limit }]) => ({
    key: `validation.${code}`,
    values: { limit },
    field: cell?.field ?? importFieldSchema.safeParse(path.split('.')[0]).data,
    text: cell?.text,
  }));
  throw new RowError(...notes);
}

export function createTextNote(value: string, field?: ImportField): Note {
  return { key: 'imports.changes.value', values: { value }, field };
}

export function createChangeNote(field: ImportField, oldValue: string | null, newValue: string): Note {
  return createTextNote(oldValue ? `${oldValue} → ${newValue}` : newValue, field);
}

export function truncateText(text: string): string {
  return text.length > MAX_SHOWN_LENGTH ? `${text.slice(0, MAX_SHOWN_LENGTH)}…` : text;
}

/** Returns a line such as: Row 4 · List price “abc”: Enter a number. */
export function describeNote({ key, values, field, text, rowNumber }: Note, language: Language): string {
  const translate = getTranslator(language);
  const message = translate(key, typeof values === 'function' ? values(language) : values);
  const label = field && getImportFieldLabel(field, translate);
  const cell = label && text ? translate('imports.cell', { label, text: truncateText(text) }) : label;
  const location = [rowNumber && translate('imports.row', { rowNumber }), cell].filter(Boolean).join(' · ');
  return location ? `${location}: ${message}` : message;
}
