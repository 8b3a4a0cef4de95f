import { compareRows, MemoryTable, type Row } from './memoryTable';
import type { Collections, Condition, Filter, FilterOf, Identified } from './query';

/** Up to this many candidates are sorted directly; more are read from the sorted index, which can stop early. */
const MAX_DIRECT_SORT_SIZE = 500;

type Predicate = (row: Row) => boolean;

export interface TableReader<Types extends Collections<Types>> {
  get<Name extends keyof Types & string>(collection: Name, id: string): Types[Name] | undefined;
  find<Name extends keyof Types & string>(collection: Name, filter?: FilterOf<Types[Name]>): Types[Name][];
}

/** In-memory collections, used by the device and by the development server. Records are immutable. */
export class MemoryTables<Types extends Collections<Types>> implements TableReader<Types> {
  private readonly tables = new Map<string, MemoryTable>();

  get<Name extends keyof Types & string>(collection: Name, id: string): Types[Name] | undefined {
    return this.getTable(collection).get(id) as Types[Name] | undefined;
  }

  find<Name extends keyof Types & string>(collection: Name, filter: FilterOf<Types[Name]> = {}): Types[Name][] {
    const { where = [], orderBy, offset = 0, limit = Infinity } = filter;
    const candidates = this.listCandidates(this.getTable(collection), filter);
    const isMatch = this.compileConditions(where);
    const isDescending = orderBy?.direction === 'desc';
    const matches: Identified[] = [];
    for (let index = 0; index < candidates.length && matches.length < offset + limit; index++) {
      const row = candidates[isDescending ? candidates.length - 1 - index : index] as Row;
      if (isMatch(row)) matches.push(row);
    }
    return matches.slice(offset) as Types[Name][];
  }

  put(collection: keyof Types & string, record: Identified): void {
    this.getTable(collection).put(record as Row);
  }

  remove(collection: keyof Types & string, id: string): void {
    this.getTable(collection).remove(id);
  }

  clear(collection: keyof Types & string): void {
    this.tables.delete(collection);
  }

  private getTable(collection: string): MemoryTable {
    const table = this.tables.get(collection) ?? new MemoryTable();
    this.tables.set(collection, table);
    return table;
  }

  /** Returns a superset of the matches in ascending order, narrowed by the most selective equality. */
  private listCandidates(table: MemoryTable, { where = [], orderBy }: Filter): readonly Row[] {
    const [smallestBucket] = where
      .flatMap((condition) => ('equals' in condition ? [table.findByField(condition.field, condition.equals)] : []))
      .sort((left, right) => left.size - right.size);
    if (!orderBy) return smallestBucket ? [...smallestBucket] : table.listRows();
    if (!smallestBucket || smallestBucket.size > MAX_DIRECT_SORT_SIZE) return table.listSorted(orderBy.field);
    return [...smallestBucket].sort((left, right) => compareRows(orderBy.field, left, right));
  }

  private compileConditions(conditions: Condition[]): Predicate {
    const predicates = conditions.map((condition) => this.compileCondition(condition));
    return (row) => predicates.every((isMatch) => isMatch(row));
  }

  private compileCondition(condition: Condition): Predicate {
    if ('anyOf' in condition) {
      const predicates = condition.anyOf.map((alternative) => this.compileCondition(alternative));
      return (row) => predicates.some((isMatch) => isMatch(row));
    }
    const { field } = condition;
    if ('equals' in condition) return (row) => row[field] === condition.equals;
    if ('lessThan' in condition) return (row) => row[field] !== null && (row[field] as string) < condition.lessThan;
    if ('hasElement' in condition) return (row) => (row[field] as string[]).includes(condition.hasElement);
    if ('hasSubstring' in condition)
      return (row) => row[field] !== null && (row[field] as string).includes(condition.hasSubstring);
    if ('oneOf' in condition) {
      const values = new Set<unknown>(condition.oneOf);
      return (row) => values.has(row[field]);
    }
    const joinedTable = this.getTable(condition.joins.collection);
    const isJoinedMatch = this.compileConditions(condition.joins.where);
    return (row) => [...joinedTable.findByField(condition.joins.field, row[field])].some(isJoinedMatch);
  }
}
