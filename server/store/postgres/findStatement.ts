import { sql, type RawBuilder } from 'kysely';
import type { Condition, Filter } from '@/domain/records/query';
import { toSnakeCase, type Table } from './tables';

type Fragment = RawBuilder<unknown>;

function escapeLikePattern(text: string): string {
  return text.replace(/[\\%_]/g, '\\$&');
}

function compileCondition(tableName: string, condition: Condition): Fragment {
  if ('anyOf' in condition) {
    const alternatives = condition.anyOf.map((alternative) => compileCondition(tableName, alternative));
    return sql`(${sql.join([sql`false`, ...alternatives], sql` or `)})`;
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

function compileOrdering(tableName: string, { orderBy }: Filter): Fragment {
  if (!orderBy) return sql``;
  const direction = orderBy.direction === 'desc' ? sql`desc` : sql`asc`;
  return sql`order by ${sql.id(tableName, toSnakeCase(orderBy.field))} ${direction}, ${sql.id(tableName, 'id')} ${direction}`;
}

/** PostgreSQL builds each record as JSON, which replaces per-type parsing in the driver. */
export function buildFindStatement<Item>(table: Table, filter: Filter): RawBuilder<{ record: Item }> {
  return sql`
    select row_to_json(selected) as record from (
      select ${sql.raw(table.selectList)} from ${sql.id(table.name)}
      where ${compileConditions(table.name, filter.where ?? [])}
      ${compileOrdering(table.name, filter)}
      limit ${filter.limit ?? null} offset ${filter.offset ?? 0}
    ) selected`;
}
