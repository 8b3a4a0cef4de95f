import { sql, type RawBuilder } from 'kysely';
import type { Condition, Filter, Identified } from '@/domain/records/query';
import type { FindRequest, ValueCount } from '../store';
import type { Statement } from './connections';
import { toSnakeCase, type Table, type TableLookup } from './tables';

type Fragment = RawBuilder<unknown>;

function escapeLikePattern(text: string): string {
  return text.replace(/[\\%_]/g, '\\$&');
}

/** The SQL of a text search varies with the words typed, and so does its best plan. */
function isTextSearch(condition: Condition): boolean {
  if ('anyOf' in condition) return condition.anyOf.some(isTextSearch);
  return 'joins' in condition ? condition.joins.where.some(isTextSearch) : 'hasSubstring' in condition;
}

function compileCondition(tableName: string, condition: Condition): Fragment {
  if ('anyOf' in condition) {
    const alternatives = condition.anyOf.map((alternative) => compileCondition(tableName, alternative));
    // A lone alternative must stay outside any `or`, or the planner cannot turn its subquery into a join.
    return alternatives.length === 0 ? sql`false` : sql`(${sql.join(alternatives, sql` or `)})`;
  }
  const column = sql.id(tableName, toSnakeCase(condition.field));
  if ('equals' in condition)
    return condition.equals === null ? sql`${column} is null` : sql`${column} = ${condition.equals}`;
  if ('oneOf' in condition) return sql`${column} = any(${condition.oneOf})`;
  if ('lessThan' in condition) return sql`${column} < ${condition.lessThan}`;
  if ('hasElement' in condition) return sql`${column} @> ${[condition.hasElement]}`;
  if ('hasSubstring' in condition) return sql`${column} like ${`%${escapeLikePattern(condition.hasSubstring)}%`}`;

  const joinedTableName = toSnakeCase(condition.joins.collection);
  return sql`${column} in (
    select ${sql.id(joinedTableName, toSnakeCase(condition.joins.field))} from ${sql.id(joinedTableName)}
    where ${compileConditions(joinedTableName, condition.joins.where)})`;
}

function compileConditions(tableName: string, conditions: Condition[]): Fragment {
  return sql.join([sql`true`, ...conditions.map((condition) => compileCondition(tableName, condition))], sql` and `);
}

function compileOrdering(tableName: string, filter: Filter): Fragment {
  const { orderBy } = filter;
  if (!orderBy) return sql``;
  const direction = orderBy.direction === 'desc' ? sql`desc` : sql`asc`;
  const column = sql.id(tableName, toSnakeCase(orderBy.field));
  // A search text can exceed the size of an index entry, so its prefix is indexed. The resulting order is the same.
  // The matches of a search cluster in that index, so walking it would first read every row before them.
  const prefixKeys = orderBy.field === 'searchText' && !hasTextSearch(filter) ? [sql`left(${column}, 40)`] : [];
  const keys = [...prefixKeys, column, sql.id(tableName, 'id')];
  return sql`order by ${sql.join(keys.map((key) => sql`${key} ${direction}`))}`;
}

/** PostgreSQL plans a statement anew on each run when its paging has parameters, so lookups avoid them. */
function compilePaging({ limit, offset }: Filter): Fragment {
  if (offset === undefined && limit === undefined) return sql``;
  if (offset === undefined && limit === 1) return sql`limit 1`;
  return sql`limit ${limit ?? null} offset ${offset ?? 0}`;
}

function hasTextSearch({ where = [] }: Filter): boolean {
  return where.some(isTextSearch);
}

function compileSelect(table: Table, filter: Filter): Fragment {
  return sql`
    select ${sql.raw(table.selectList)} from ${sql.id(table.name)}
    where ${compileConditions(table.name, filter.where ?? [])}
    ${compileOrdering(table.name, filter)}
    ${compilePaging(filter)}`;
}

/** PostgreSQL builds each record as JSON, which replaces per-type parsing in the driver. */
export function buildFindStatement<Item>(table: Table, filter: Filter): Statement<{ record: Item }> {
  const builder = sql<{
    record: Item;
  }>`select row_to_json(selected) as record from (${compileSelect(table, filter)}) selected`;
  return { builder, isPrepared: !hasTextSearch(filter) };
}

/** Returns one row with the records of each request. */
export function buildFindAllStatement(
  getTable: TableLookup,
  requests: FindRequest[],
): Statement<{ results: Identified[][] }> {
  const subqueries = requests.map(
    ({ collection, filter }) =>
      sql`(select coalesce(json_agg(selected), '[]') from (${compileSelect(getTable(collection), filter)}) selected)`,
  );
  const builder = sql<{ results: Identified[][] }>`select json_build_array(${sql.join(subqueries)}) as results`;
  return { builder, isPrepared: !requests.some(({ filter }) => hasTextSearch(filter)) };
}

export function buildCountStatement(table: Table, field: string, where: Condition[]): Statement<ValueCount> {
  const builder = sql<ValueCount>`
    select ${sql.id(toSnakeCase(field))} as value, count(*)::int from ${sql.id(table.name)}
    where ${compileConditions(table.name, where)}
    group by value`;
  return { builder, isPrepared: false };
}
