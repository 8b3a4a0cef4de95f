import { sql, type Kysely } from 'kysely';

export interface Column {
  name: string;
  field: string;
  dataType: string;
}

export interface Table {
  name: string;
  columns: Column[];
  /** Selects every column under its field name, with timestamps formatted like `Date.toISOString`. */
  selectList: string;
  /** Assigns every column but the id from the row that an insert proposed. */
  upsertAssignments: string;
}

export type TableLookup = (collection: string) => Table;

export function toSnakeCase(name: string): string {
  return name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

function toCamelCase(name: string): string {
  return name.replace(/_([a-z])/g, (_match, letter: string) => letter.toUpperCase());
}

function buildSelectItem({ name, field, dataType }: Column): string {
  const isTimestamp = dataType === 'timestamptz';
  const expression = isTimestamp
    ? `to_char("${name}" at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
    : `"${name}"`;
  return `${expression} as "${field}"`;
}

function buildTable(name: string, columns: Column[]): Table {
  const assignments = columns
    .filter((column) => column.name !== 'id')
    .map((column) => `"${column.name}" = excluded."${column.name}"`);
  return {
    name,
    columns,
    selectList: columns.map(buildSelectItem).join(', '),
    upsertAssignments: assignments.join(', '),
  };
}

/** Reads the columns from the catalog, so a new collection needs a migration and no store code. */
export async function loadTables(database: Kysely<unknown>): Promise<TableLookup> {
  const { rows } = await sql<{ name: string; columns: Omit<Column, 'field'>[] }>`
    select table_name as name,
           json_agg(json_build_object('name', column_name, 'dataType', udt_name) order by ordinal_position) as columns
    from information_schema.columns
    where table_schema = current_schema()
    group by table_name`.execute(database);

  const tables = new Map<string, Table>();
  for (const { name, columns: catalogColumns } of rows) {
    const columns = catalogColumns.map((column) => ({ ...column, field: toCamelCase(column.name) }));
    tables.set(toCamelCase(name), buildTable(name, columns));
  }
  return (collection) => {
    const table = tables.get(collection);
    if (!table)
      throw new Error(`Collection "${collection}" has no table "${toSnakeCase(collection)}"; add a migration`);
    return table;
  };
}
