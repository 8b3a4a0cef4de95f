import { findChromium } from './chromium';
import { runSql, TEST_DATABASE_URL } from './database';

function exitWithMessage(message) {
  console.error(message);
  process.exit(1);
}

if (!findChromium()) exitWithMessage('Chromium is missing: put it on PATH or set CHROMIUM_PATH.');

runSql(TEST_DATABASE_URL, 'select').catch((error) =>
  exitWithMessage(`PostgreSQL is not reachable (${error.message || error.code}): start it or set TEST_DATABASE_URL.`),
);
