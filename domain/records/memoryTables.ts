import { compareRows, MemoryTable, type Equality, type Row } from './memoryTable';
import type { Collections, Condition, Filter, FilterOf, Identified, Join } from './query';

/** Up to this many candidates are sorted directly; more are read from the sorted index, which can stop early. */
const MAX_DIRECT_SORT_SIZE = 500;

type Predicate = (row: Row) => boolean;

export interface TableReader<Types extends Collections<Types>> {
  get<Name extends keyof Types & string>(collection: Name, id: string): Types[Name] | undefined;
  find<Name extends keyof Types & string>(collection: Name, filter?: FilterOf<Types[Name]>): Types[Name][];
}

/** `result` stays valid until one of `collections` changes. */
export interface TrackedResult<Result = unknown> {
  result: Result;
  collections: string[];
}

interface QueryPlan {
  /** A superset of the matches, in ascending order. */
  candidates: readonly Row[];
  /** What the chosen index leaves to check for each candidate. */
  conditions: Condition[];
}

const isEquality = (condition: Condition): condition is Equality => 'equals' in condition;

function planQuery(table: MemoryTable, { where = [], orderBy }: Filter): QueryPlan {
  const findBucket = ({ field, equals }: Equality) => table.findByField(field, equals);
  // A device holds one event in memory, so the `eventId` of a list usually excludes nothing.
  const conditions = where.filter((condition) => !isEquality(condition) || findBucket(condition).size < table.size);
  const equalities = conditions.filter(isEquality);
  const [mostSelective] = [...equalities].sort((left, right) => findBucket(left).size - findBucket(right).size);
  const bucket = mostSelective && findBucket(mostSelective);

  if (orderBy && (!bucket || bucket.size > MAX_DIRECT_SORT_SIZE)) {
    const candidates = table.listSorted(orderBy.field, equalities);
    return { candidates, conditions: conditions.filter((condition) => !isEquality(condition)) };
  }
  const candidates = bucket ? [...bucket] : table.listRows();
  if (orderBy) candidates.sort((left, right) => compareRows(orderBy.field, left, right));
  return { candidates, conditions: conditions.filter((condition) => condition !== mostSelective) };
}

/** In-memory collections, used by the device and by the development server. Records are immutable. */
export class MemoryTables<Types extends Collections<Types>> implements TableReader<Types> {
  private readonly tables = new Map<string, MemoryTable>();
  private changedCollections = new Set<string>();
  private readCollections: Set<string> | undefined;

  get<Name extends keyof Types & string>(collection: Name, id: string): Types[Name] | undefined {
    return this.getTable(collection).get(id) as Types[Name] | undefined;
  }

  find<Name extends keyof Types & string>(collection: Name, filter: FilterOf<Types[Name]> = {}): Types[Name][] {
    const { orderBy, offset = 0, limit = Infinity } = filter;
    const { candidates, conditions } = planQuery(this.getTable(collection), filter);
    const isMatch = this.compileConditions(conditions);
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
    this.changedCollections.add(collection);
  }

  remove(collection: keyof Types & string, id: string): void {
    this.getTable(collection).remove(id);
    this.changedCollections.add(collection);
  }

  clear(collection: keyof Types & string): void {
    this.tables.delete(collection);
    this.changedCollections.add(collection);
  }

  /** Returns the collections that were written since the previous call. */
  takeChangedCollections(): ReadonlySet<string> {
    const collections = this.changedCollections;
    this.changedCollections = new Set();
    return collections;
  }

  trackReads<Result>(read: () => Result): TrackedResult<Result> {
    const collections = (this.readCollections = new Set<string>());
    try {
      return { result: read(), collections: [...collections] };
    } finally {
      this.readCollections = undefined;
    }
  }

  private getTable(collection: string): MemoryTable {
    this.readCollections?.add(collection);
    const table = this.tables.get(collection) ?? new MemoryTable();
    this.tables.set(collection, table);
    return table;
  }

  private compileConditions(conditions: Condition[]): Predicate {
    const [first = () => true, ...others] = conditions.map((condition) => this.compileCondition(condition));
    // Chained once here, because `every` and `some` would allocate a closure for each row.
    return others.reduce((left, right) => (row) => left(row) && right(row), first);
  }

  private compileCondition(condition: Condition): Predicate {
    if ('anyOf' in condition) {
      const [first = () => false, ...others] = condition.anyOf.map((alternative) => this.compileCondition(alternative));
      return others.reduce((left, right) => (row) => left(row) || right(row), first);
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
    return this.compileJoin(field, condition.joins);
  }

  private compileJoin(field: string, join: Join): Predicate {
    const joinedTable = this.getTable(join.collection);
    const isJoinedMatch = this.compileConditions(join.where);
    if (join.field !== 'id') return (row) => [...joinedTable.findByField(join.field, row[field])].some(isJoinedMatch);
    // A search joins every row to its person, so this path allocates nothing.
    return (row) => {
      const joinedRow = joinedTable.get(row[field] as string);
      return joinedRow !== undefined && isJoinedMatch(joinedRow);
    };
  }
}
