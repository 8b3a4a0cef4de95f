import { iterateChunks } from '../../iterateChunks';
import type { StoreReader } from '../../store/store';
import { catchRowError, RowError, type Note } from '../notes';
import type { PlannedEntry } from '../plan';
import type { TableRow } from '../tableRow';
import { applyProductItem } from './applyProductItem';
import { loadCatalog, type Catalog } from './catalog';
import { NameIndex } from './nameIndex';
import { detectDecimalSeparator, type NumberOptions } from './numberCells';
import { ProductItemBuilder } from './productItemBuilder';

interface ProductRows {
  name: string;
  firstRowNumber: number;
  rows: TableRow[];
}

/** A component without a product continues the row directly above it, which is how merged cells are saved. */
async function groupRowsByProduct(rows: TableRow[]): Promise<ProductRows[]> {
  const groups: ProductRows[] = [];
  const groupsByName = new NameIndex<ProductRows>();
  let previousGroup: ProductRows | undefined;

  function findOrCreateGroup(row: TableRow): ProductRows {
    const name = row.getText('product') ?? '';
    const newGroup = { name, firstRowNumber: row.rowNumber, rows: [] };
    if (name) return groupsByName.getOrInsert(name, newGroup);
    const isAdjacent = previousGroup?.rows.at(-1)?.rowNumber === row.rowNumber - 1;
    return previousGroup && isAdjacent && row.getText('component') ? previousGroup : newGroup;
  }

  for await (const chunk of iterateChunks(rows)) {
    for (const row of chunk) {
      const group = findOrCreateGroup(row);
      if (group.rows.length === 0) groups.push(group);
      group.rows.push(row);
      previousGroup = group;
    }
  }
  return groups;
}

/** One faulty row skips its whole product, because an incomplete kit would be quoted unnoticed. */
async function planProduct(group: ProductRows, catalog: Catalog, options: NumberOptions): Promise<PlannedEntry> {
  const entry = { rowNumber: group.firstRowNumber, title: group.name };
  const builder = new ProductItemBuilder(catalog, options);
  const reasons: Note[] = [];
  for await (const chunk of iterateChunks(group.rows)) {
    for (const row of chunk) {
      const error = catchRowError(() => builder.addRow(row));
      const rowNumber = group.rows.length > 1 ? row.rowNumber : undefined;
      if (error instanceof RowError) reasons.push(...error.notes.map((note) => ({ ...note, rowNumber })));
    }
  }
  if (reasons.length > 0) return { ...entry, outcome: 'skipped', notes: reasons };

  const result = catchRowError(() => {
    const item = builder.buildItem(group.name);
    const { outcome, notes, records } = applyProductItem(item, catalog);
    catalog.putRecords(records);
    const size = item.brands.reduce((sum, { components }) => sum + Math.max(1, components.length), 0);
    return { ...entry, outcome, notes, item, size: Math.max(1, size) };
  });
  return result instanceof RowError ? { ...entry, outcome: 'skipped', notes: result.notes } : result;
}

export async function* planProducts(
  rows: TableRow[],
  reader: StoreReader,
  { currency, decimalSeparator }: NumberOptions,
): AsyncGenerator<PlannedEntry> {
  const options = { currency, decimalSeparator: decimalSeparator ?? (await detectDecimalSeparator(rows)) };
  const groups = await groupRowsByProduct(rows);
  const catalog = await loadCatalog(reader, groups);
  for (const group of groups) yield await planProduct(group, catalog, options);
}
