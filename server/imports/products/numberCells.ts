import Big from 'big.js';
import type { ImportOptions } from '@/domain/imports/options';
import { PRICE_DECIMALS, priceField, QUANTITY_DECIMALS } from '@/domain/numbers/decimals';
import { parseNumber, type DecimalSeparator } from '@/domain/numbers/parseNumber';
import { factorField } from '@/domain/products/schema';
import { iterateChunks } from '../../iterateChunks';
import { parseRowInput, RowError } from '../notes';
import type { FilledCell, TableRow } from '../tableRow';
import { extractCurrency, findCurrency } from './currencies';

export type NumberOptions = Pick<ImportOptions, 'decimalSeparator' | 'currency'>;

/** The last separator of a number is a decimal separator unless exactly three digits follow it. */
const DECIMAL_SEPARATOR_PATTERN = /\d([.,])(?:\d{1,2}|\d{4,})\D*$/;

/** Returns the decimal separator of the file, if its unambiguous numbers agree on one. */
export async function detectDecimalSeparator(rows: TableRow[]): Promise<DecimalSeparator | undefined> {
  const separators = new Set<DecimalSeparator>();
  for await (const chunk of iterateChunks(rows)) {
    for (const { value, text } of chunk.flatMap((row) => [...row.listCells('price'), ...row.listCells('factor')])) {
      const separator = typeof value === 'string' && DECIMAL_SEPARATOR_PATTERN.exec(text)?.[1];
      if (separator === '.' || separator === ',') separators.add(separator);
    }
  }
  return separators.size === 1 ? [...separators][0] : undefined;
}

/** `numberText` is the text of `cell` without its unit. */
function parseCellNumber({ field, text }: FilledCell, numberText: string, { decimalSeparator }: NumberOptions): number {
  const parsed = parseNumber(numberText, decimalSeparator ?? '.');
  if (!parsed) throw new RowError({ key: 'validation.invalid_number', field, text });
  if (parsed.isAmbiguous && !decimalSeparator)
    throw new RowError({ key: 'imports.reasons.ambiguousNumber', field, text });
  return parsed.value;
}

/** A formula's result has more decimal places than the workbook shows. Returns undefined for a text cell. */
function roundNumericCell({ value }: FilledCell, decimalCount: number): number | undefined {
  return typeof value === 'number' ? Big(value).round(decimalCount).toNumber() : undefined;
}

/** Reads "3", "0,75" and "75%". A share above 1 is a percentage even without the sign. */
export function readFactor(row: TableRow, isShare: boolean, options: NumberOptions): number | undefined {
  const [cell] = row.listCells('factor');
  if (!cell) return undefined;
  const value = roundNumericCell(cell, QUANTITY_DECIMALS) ?? parseCellNumber(cell, cell.text.replace('%', ''), options);
  const isPercentage = cell.text.includes('%') || (isShare && value > 1);
  return parseRowInput(factorField, isPercentage ? Big(value).div(100).toNumber() : value, cell);
}

function readPrice(row: TableRow, cell: FilledCell, options: NumberOptions): [currency: string, price: number] {
  const { field, text } = cell;
  const { currency: cellCurrency, remainder } = extractCurrency(text);
  // German price lists write a whole amount as "120,-".
  const amountText = remainder.replace(/[.,][-–]+$/, '');
  const amount = roundNumericCell(cell, PRICE_DECIMALS) ?? parseCellNumber(cell, amountText, options);

  const declaredCurrency =
    extractCurrency(cell.heading).currency ?? row.readChoice('currency', findCurrency, 'validation.invalid_currency');
  if (cellCurrency && declaredCurrency && cellCurrency !== declaredCurrency) {
    throw new RowError({ key: 'imports.reasons.otherCurrency', values: { currency: declaredCurrency }, field, text });
  }
  const currency = cellCurrency ?? declaredCurrency ?? options.currency;
  if (!currency) throw new RowError({ key: 'imports.reasons.missingCurrency', field, text });
  return [currency, parseRowInput(priceField, amount, cell)];
}

export function readListPrices(row: TableRow, options: NumberOptions): Record<string, number> {
  const listPrices: Record<string, number> = {};
  for (const cell of row.listCells('price')) {
    const [currency, price] = readPrice(row, cell, options);
    listPrices[currency] ??= price;
    if (listPrices[currency] !== price) {
      throw new RowError({ key: 'imports.reasons.secondPrice', values: { currency }, field: 'price', text: cell.text });
    }
  }
  return listPrices;
}
