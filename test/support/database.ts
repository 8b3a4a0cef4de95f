import { randomBytes } from 'node:crypto';
import { Client } from 'pg';

export const TEST_DATABASE_URL =
  process.env.TEST_DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/postgres';

export async function runSql(databaseUrl, statement, parameters = []) {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    return (await client.query(statement, parameters)).rows;
  } finally {
    await client.end();
  }
}

/** Commits then do not wait for the disk, which only a crash of PostgreSQL could reveal. */
export function disableSynchronousCommit({ name }) {
  return runSql(TEST_DATABASE_URL, `alter database ${name} set synchronous_commit = off`);
}

export async function createTestDatabase(templateName = 'template0') {
  const name = `standbook_test_${randomBytes(6).toString('hex')}`;
  await runSql(TEST_DATABASE_URL, `create database ${name} template ${templateName} encoding 'UTF8'`);
  const url = new URL(TEST_DATABASE_URL);
  url.pathname = name;
  return { name, url: url.href, drop: () => runSql(TEST_DATABASE_URL, `drop database ${name} with (force)`) };
}
