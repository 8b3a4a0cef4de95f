import type { ImportField, ImportPreview } from '@/domain/imports/schema';
import { sanitizeLine } from '@/domain/validation/fields';
import type { Cell } from './files/sheet';
import { RowError } from './notes';
import { createVocabulary, type Vocabulary } from './vocabulary';

/** An export puts an apostrophe before a cell that a spreadsheet would run as a formula. */
const FORMULA_GUARD_PATTERN = /^'(?=[=+\-@])/;
/** Other programs write ="0123" to keep leading zeros. */
const TEXT_FORMULA_PATTERN = /^="([^"]*)"$/;
const REPLACEMENT_CHARACTER = '\uFFFD';
/** The result of a failed formula in any language, such as #REF!, #WERT!, #AD? or #N/A. */
const FORMULA_ERROR_PATTERN = /^#(\p{Lu}[\p{Lu}/0]+[!?]|N\/A|NV|YOK)$/u;
/** What people and programs write in place of an empty cell. */
const PLACEHOLDER_PATTERN = /^([-–—]+|n\/a|k\. ?a\.|null)$/i;
/** A person needs these, so a dash in them is what the user entered, and an export has to keep it. */
const FIELDS_WITHOUT_PLACEHOLDER: ImportField[] = ['firstName', 'lastName', 'company'];

const findAnswer = createVocabulary({
  yes: ['yes', 'y', 'true', 'evet', 'e', 'var', 'doğru', 'ja', 'j', 'wahr', '1', 'x', '✓'],
  no: ['no', 'n', 'false', 'hayır', 'h', 'yok', 'yanlış', 'nein', 'falsch', '0'],
});

export function isPlaceholder(text: string): boolean {
  return PLACEHOLDER_PATTERN.test(text);
}

export function getCellText(cell: Cell | undefined): string {
  return sanitizeLine(String(cell ?? ''))
    .replace(TEXT_FORMULA_PATTERN, '$1')
    .replace(FORMULA_GUARD_PATTERN, '');
}

export interface FilledCell {
  field: ImportField;
  heading: string;
  value: Cell;
  text: string;
}

/** The cells of one row, addressed by field. An empty cell reads as undefined. */
export class TableRow {
  constructor(
    readonly rowNumber: number,
    private readonly cells: Cell[],
    private readonly columns: ImportPreview['columns'],
  ) {}

  listCells(field: ImportField): FilledCell[] {
    const filledCells: FilledCell[] = [];
    this.columns.forEach((column, index) => {
      if (column.field !== field) return;
      const value = this.cells[index] ?? '';
      const text = getCellText(value);
      const isEmpty = text === '' || (isPlaceholder(text) && !FIELDS_WITHOUT_PLACEHOLDER.includes(field));
      if (!isEmpty) filledCells.push({ field, heading: column.heading, value, text });
    });
    return filledCells;
  }

  /** Of several columns for one field, such as "Phone" and "Mobile", the first filled one counts. */
  getText(field: ImportField): string | undefined {
    return this.listCells(field)[0]?.text;
  }

  /** Throws a `RowError` with `reasonKey` if the cell is not in `vocabulary`. */
  readChoice<Value>(field: ImportField, vocabulary: Vocabulary<Value>, reasonKey: string): Value | undefined {
    const text = this.getText(field);
    if (text === undefined) return undefined;
    const value = vocabulary(text);
    if (value === undefined) throw new RowError({ key: reasonKey, field, text });
    return value;
  }

  readBoolean(field: ImportField): boolean | undefined {
    const answer = this.readChoice(field, findAnswer, 'imports.reasons.unknownAnswer');
    return answer === undefined ? undefined : answer === 'yes';
  }

  /** Throws a `RowError` if cells were shifted by an unquoted delimiter, lost characters or hold an error. */
  assertIntact(): void {
    if (this.cells.slice(this.columns.length).some(getCellText))
      throw new RowError({ key: 'imports.reasons.extraCells' });
    this.columns.forEach(({ field }, index) => {
      const text = String(this.cells[index]);
      if (field && text.includes(REPLACEMENT_CHARACTER)) {
        throw new RowError({ key: 'imports.reasons.lostCharacters', field, text });
      }
      if (field && FORMULA_ERROR_PATTERN.test(text.trim())) {
        throw new RowError({ key: 'imports.reasons.formulaError', field, text });
      }
    });
  }
}
