import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DEV_PASSWORD, DEV_USERS } from '@/dev/accounts';
import { attachOpenIdProvider, buildDevServer } from '@/dev/devServer';
import { closeServer } from '@/server/http/shutdown';
import { createApiClient } from './apiClient';
import { createTestDatabase, disableSynchronousCommit, runSql } from './database';
import { createMailbox } from './mailbox';

/** Short, because a request that a fault delays is refused afterwards without using the store. */
const SHUTDOWN_TIMEOUT_MS = 500;

function createAdjustableClock() {
  const clock = { offsetMs: 0, now: () => new Date(Date.now() + clock.offsetMs) };
  return clock;
}

/** Starts the real server on a free loopback port, with a database and a media directory of its own. */
export async function startTestServer({
  storeKind = 'postgres',
  sample = 'fair',
  hasOpenIdProvider = false,
  overrides = {},
  databaseSql = undefined,
  ...serverOptions
} = {}) {
  const templateName = databaseSql ? undefined : process.env.TEST_TEMPLATE_NAME;
  const database = storeKind === 'postgres' ? await createTestDatabase(templateName) : undefined;
  if (database) await disableSynchronousCommit(database);
  if (databaseSql) await runSql(database.url, databaseSql);
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'standbook-media-'));
  const clock = createAdjustableClock();
  const mailbox = createMailbox();
  const api = await buildDevServer({
    ...serverOptions,
    databaseUrl: database?.url,
    mediaDirectory,
    sample,
    overrides: { clock, mail: mailbox, ...overrides },
  });
  const url = await api.listen({ host: '127.0.0.1', port: 0 });
  api.dependencies.publicUrl = url;
  const openIdProvider = hasOpenIdProvider ? await attachOpenIdProvider(api, url) : undefined;
  const anonymous = createApiClient(url);

  return {
    api,
    url,
    clock,
    anonymous,
    mailbox,
    openIdProvider,
    mediaDirectory,
    store: api.dependencies.store,
    databaseUrl: database?.url,
    async signIn(userName) {
      const { token } = await anonymous.create('/auth/login', {
        email: DEV_USERS[userName].email,
        password: DEV_PASSWORD,
      });
      return createApiClient(url, token);
    },
    setFaults: (faults) => anonymous.update('/dev/faults', faults),
    async stop() {
      openIdProvider?.stop();
      api.server.closeAllConnections();
      await closeServer(api, SHUTDOWN_TIMEOUT_MS);
      await Promise.all([database?.drop(), rm(mediaDirectory, { recursive: true })]);
    },
  };
}
