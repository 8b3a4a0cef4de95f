import { countLeadingMatches } from './binarySearch';
import type { Identified, Scalar } from './query';

export type Row = Identified & Record<string, unknown>;

export interface Equality {
  field: string;
  equals: Scalar;
}

/** The rows that satisfy `equalities`, in ascending order of `field`. */
interface SortedIndex {
  field: string;
  equalities: Equality[];
  rows: Row[];
}

function matchesEqualities(row: Row, equalities: Equality[]): boolean {
  return equalities.every(({ field, equals }) => row[field] === equals);
}

/** Ascending by `field` with nulls last, then by id, as PostgreSQL orders under the "C" collation. */
export function compareRows(field: string, left: Row, right: Row): number {
  const leftValue = left[field] as string | number | null;
  const rightValue = right[field] as string | number | null;
  if (leftValue === rightValue) return left.id < right.id ? -1 : Number(left.id > right.id);
  if (leftValue === null) return 1;
  return rightValue === null || leftValue < rightValue ? -1 : 1;
}

function findSortedIndex(rows: Row[], field: string, row: Row): number {
  return countLeadingMatches(rows, (other) => compareRows(field, other, row) < 0);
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
  private readonly sortedIndexes = new Map<string, SortedIndex>();

  get size(): number {
    return this.rowsById.size;
  }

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

  /** Each combination of arguments gets an index, so `equalities` must come from a small set, such as the stages. */
  listSorted(field: string, equalities: Equality[] = []): readonly Row[] {
    const key = JSON.stringify([field, equalities]);
    let index = this.sortedIndexes.get(key);
    if (!index) {
      const rows =
        equalities.length > 0
          ? this.listSorted(field).filter((row) => matchesEqualities(row, equalities))
          : this.listRows().sort((left, right) => compareRows(field, left, right));
      index = { field, equalities, rows };
      this.sortedIndexes.set(key, index);
    }
    return index.rows;
  }

  put(row: Row): void {
    this.remove(row.id);
    this.rowsById.set(row.id, row);
    for (const [field, index] of this.hashIndexes) addToHashIndex(index, field, row);
    for (const { field, equalities, rows } of this.sortedIndexes.values())
      if (matchesEqualities(row, equalities)) rows.splice(findSortedIndex(rows, field, row), 0, row);
  }

  remove(id: string): void {
    const row = this.rowsById.get(id);
    if (!row) return;
    this.rowsById.delete(id);
    for (const [field, index] of this.hashIndexes) index.get(row[field])?.delete(row);
    for (const { field, equalities, rows } of this.sortedIndexes.values())
      if (matchesEqualities(row, equalities)) rows.splice(findSortedIndex(rows, field, row), 1);
  }
}
