import type { Identified } from './query';

export type Row = Identified & Record<string, unknown>;

/** Ascending by `field` with nulls last, then by id, as PostgreSQL orders under the "C" collation. */
export function compareRows(field: string, left: Row, right: Row): number {
  const leftValue = left[field] as string | number | null;
  const rightValue = right[field] as string | number | null;
  if (leftValue === rightValue) return left.id < right.id ? -1 : Number(left.id > right.id);
  if (leftValue === null) return 1;
  return rightValue === null || leftValue < rightValue ? -1 : 1;
}

function findSortedIndex(rows: Row[], field: string, row: Row): number {
  let low = 0;
  let high = rows.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (compareRows(field, rows[middle] as Row, row) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

function addToHashIndex(index: Map<unknown, Set<Row>>, field: string, row: Row): void {
  const bucket = index.get(row[field]);
  if (bucket) bucket.add(row);
  else index.set(row[field], new Set([row]));
}

const EMPTY_BUCKET: ReadonlySet<Row> = new Set();

/** The rows of one collection. An index is built on first use and maintained on every later write. */
export class MemoryTable {
  private readonly rowsById = new Map<string, Row>();
  private readonly hashIndexes = new Map<string, Map<unknown, Set<Row>>>();
  private readonly sortedIndexes = new Map<string, Row[]>();

  get(id: string): Row | undefined {
    return this.rowsById.get(id);
  }

  listRows(): Row[] {
    return [...this.rowsById.values()];
  }

  findByField(field: string, value: unknown): ReadonlySet<Row> {
    if (field === 'id') {
      const row = this.rowsById.get(value as string);
      return row ? new Set([row]) : EMPTY_BUCKET;
    }
    let index = this.hashIndexes.get(field);
    if (!index) {
      index = new Map();
      for (const row of this.rowsById.values()) addToHashIndex(index, field, row);
      this.hashIndexes.set(field, index);
    }
    return index.get(value) ?? EMPTY_BUCKET;
  }

  listSorted(field: string): readonly Row[] {
    let rows = this.sortedIndexes.get(field);
    if (!rows) {
      rows = this.listRows().sort((left, right) => compareRows(field, left, right));
      this.sortedIndexes.set(field, rows);
    }
    return rows;
  }

  put(row: Row): void {
    this.remove(row.id);
    this.rowsById.set(row.id, row);
    for (const [field, index] of this.hashIndexes) addToHashIndex(index, field, row);
    for (const [field, rows] of this.sortedIndexes) rows.splice(findSortedIndex(rows, field, row), 0, row);
  }

  remove(id: string): void {
    const row = this.rowsById.get(id);
    if (!row) return;
    this.rowsById.delete(id);
    for (const [field, index] of this.hashIndexes) index.get(row[field])?.delete(row);
    for (const [field, rows] of this.sortedIndexes) rows.splice(findSortedIndex(rows, field, row), 1);
  }
}
