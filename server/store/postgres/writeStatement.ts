import { sql, type RawBuilder } from 'kysely';
import type { Change } from '@/domain/records/changeSet';
import type { Identified } from '@/domain/records/query';
import type { Head } from '../store';
import type { Statement } from './connections';
import type { Table, TableLookup } from './tables';

function toRow(table: Table, record: Identified): Record<string, unknown> {
  return Object.fromEntries(table.columns.map(({ name, field }) => [name, record[field as keyof Identified]]));
}

function buildUpsert(table: Table, records: Identified[]): RawBuilder<unknown> {
  const rowsJson = JSON.stringify(records.map((record) => toRow(table, record)));
  return sql`
    insert into ${sql.id(table.name)}
    select * from json_populate_recordset(null::${sql.id(table.name)}, ${rowsJson})
    on conflict (id) do update set ${sql.raw(table.upsertAssignments)}`;
}

/** Writes all changes and the counter in one statement, which keeps the counter lock short. */
export function buildWriteStatement(getTable: TableLookup, changes: Change[], head: Head): Statement<never> {
  const statements = [sql`update change_counter set version = ${head.version}, commit_id = ${head.commitId}`];
  for (const collection of new Set(changes.map((change) => change.collection))) {
    const table = getTable(collection);
    const tableChanges = changes.filter((change) => change.collection === collection);
    const records = tableChanges.filter((change) => !change.isRemoved).map((change) => change.record);
    const removedIds = tableChanges.filter((change) => change.isRemoved).map((change) => change.record.id);
    if (records.length > 0) statements.push(buildUpsert(table, records));
    if (removedIds.length > 0) statements.push(sql`delete from ${sql.id(table.name)} where id = any(${removedIds})`);
  }
  const expressions = statements.map((statement, index) => sql`${sql.id(`write_${index}`)} as (${statement})`);
  return { builder: sql`with ${sql.join(expressions)} select`, isPrepared: true };
}
