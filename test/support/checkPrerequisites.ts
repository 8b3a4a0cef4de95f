import { findChromium } from './chromium';
import { runSql, TEST_DATABASE_URL } from './database';
import { findPostgresProgram, POSTGRES_PROGRAMS } from './postgresCluster';

function exitWithMessage(message) {
  console.error(message);
  process.exit(1);
}

if (!findChromium()) exitWithMessage('Chromium is missing: put it on PATH or set CHROMIUM_PATH.');

const missingPrograms = POSTGRES_PROGRAMS.filter((name) => !findPostgresProgram(name));
if (missingPrograms.length > 0)
  exitWithMessage(`PostgreSQL programs are missing (${missingPrograms.join(', ')}): put its bin directory on PATH.`);

runSql(TEST_DATABASE_URL, 'select').catch((error) =>
  exitWithMessage(`PostgreSQL is not reachable (${error.message || error.code}): start it or set TEST_DATABASE_URL.`),
);
