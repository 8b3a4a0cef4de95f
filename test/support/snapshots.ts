import { Client } from 'pg';

/** Copies and replaces all rows of a database. The effect equals restoring a dump, and takes milliseconds. */
export async function openSnapshotClient(databaseUrl) {
  const client = new Client({ connectionString: databaseUrl });
  await client.connect();
  const { rows } = await client.query('select tablename from pg_tables where schemaname = current_schema()');
  const tables = rows.map((row) => client.escapeIdentifier(row.tablename));

  /** Foreign keys are checked at the end of a statement, so within one the order of tables does not matter. */
  const joinStatements = (buildStatement) =>
    `with ${tables.map((table, index) => `step_${index} as (${buildStatement(table, index)})`).join()} select`;

  return {
    async takeSnapshot() {
      const columns = tables.map((table) => `(select coalesce(json_agg(item), '[]')::text from ${table} item)`);
      return (await client.query({ text: `select ${columns.join()}`, rowMode: 'array' })).rows[0];
    },
    async restoreSnapshot(snapshot) {
      const buildInsert = (table, index) =>
        `insert into ${table} select * from json_populate_recordset(null::${table}, $${index + 1})`;
      await client.query('begin');
      await client.query(joinStatements((table) => `delete from ${table}`));
      await client.query(joinStatements(buildInsert), snapshot);
      await client.query('commit');
    },
    close: () => client.end(),
  };
}
