import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { DEV_PASSWORD, DEV_USERS } from '@/dev/accounts';
import { seedSample } from '@/dev/sample';
import { systemClock } from '@/server/dependencies';
import { openPostgresStore } from '@/server/store/postgres/postgresStore';
import { createApiClient } from '../support/apiClient';
import { waitForUrl } from '../support/builtServer';
import { runSql } from '../support/database';

async function seedDatabase(databaseUrl) {
  const store = await openPostgresStore(databaseUrl);
  await seedSample({ store, clock: systemClock }, 'fair');
  await store.close();
}

/** Starts `serverCount` processes of the built server at once, on one empty database and one media directory. */
export async function startInstallation(cluster, serverCount = 1) {
  const databaseName = `standbook_${randomBytes(6).toString('hex')}`;
  await runSql(cluster.getDatabaseUrl('postgres'), `create database ${databaseName}`);
  const databaseUrl = cluster.getDatabaseUrl(databaseName);
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'standbook-media-'));
  onTestFinished(() => rm(mediaDirectory, { recursive: true }));
  const servers = [];
  let requestCount = 0;

  async function startServer() {
    const child = spawn(process.execPath, ['dist/server/main.js'], {
      env: { DATABASE_URL: databaseUrl, MEDIA_DIRECTORY: mediaDirectory, PORT: '0' },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    const exit = once(child, 'exit');
    async function stop(signal) {
      child.kill(signal);
      const [exitCode] = await exit;
      return exitCode;
    }
    onTestFinished(() => stop('SIGKILL'));
    const isRunning = () => child.exitCode === null && child.signalCode === null;
    servers.push({ url: await waitForUrl(child), stop, isRunning });
  }

  /** Alternates between the running servers, like a load balancer. Throws when none is running. */
  function createClient(token = undefined) {
    const runningServers = servers.filter((server) => server.isRunning());
    if (runningServers.length === 0) throw new Error('No server process is running');
    return createApiClient(runningServers[requestCount++ % runningServers.length].url, token);
  }

  async function createToken(userName) {
    const credentials = { email: DEV_USERS[userName].email, password: DEV_PASSWORD };
    return (await createClient().create('/auth/login', credentials)).token;
  }

  await Promise.all(Array.from({ length: serverCount }, startServer));
  await seedDatabase(databaseUrl);
  return { databaseUrl, servers, startServer, createClient, createToken };
}
