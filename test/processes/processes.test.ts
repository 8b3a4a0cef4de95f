import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createApiClient } from '../support/apiClient';
import { buildConversation } from '../support/builders';
import { holdRequest } from '../support/heldRequest';
import { startPostgresCluster } from '../support/postgresCluster';
import { startInstallation } from './installation';
import { expectConvergence, startWriteLoad } from './writeLoad';

let cluster;

beforeAll(async () => {
  cluster = await startPostgresCluster();
});
afterAll(() => cluster?.remove());

/** Runs `injectFault` between two periods of accepted writes. Returns how often a device was told of a lost commit. */
async function runUnderLoad(installation, injectFault) {
  const load = await startWriteLoad(installation);
  await load.waitForAcceptedWrites();
  await injectFault(load);
  await load.waitForAcceptedWrites();
  await load.finish();
  await expectConvergence(installation, load);
  return load.counts.diverged;
}

describe('under write load, every save arrives once', () => {
  it('when the server is killed', async () => {
    const installation = await startInstallation(cluster);
    const divergenceCount = await runUnderLoad(installation, async (load) => {
      await installation.servers[0].stop('SIGKILL');
      await load.waitForFailedRequests();
      await installation.startServer();
    });
    expect(divergenceCount).toBe(0);
  });

  it.each(['fast', 'immediate'])('when PostgreSQL restarts after a shutdown in %s mode', async (mode) => {
    const divergenceCount = await runUnderLoad(await startInstallation(cluster), async (load) => {
      await cluster.stop(mode);
      await load.waitForFailedRequests();
      await cluster.start();
    });
    expect(divergenceCount).toBe(0);
  });

  it('when two servers share the database and one is killed', async () => {
    const installation = await startInstallation(cluster, 2);
    const divergenceCount = await runUnderLoad(installation, () => installation.servers[0].stop('SIGKILL'));
    expect(divergenceCount).toBe(0);
  });

  it('when an older dump is restored', async () => {
    const installation = await startInstallation(cluster);
    const databaseOption = `--dbname=${installation.databaseUrl}`;
    const divergenceCount = await runUnderLoad(installation, async (load) => {
      await cluster.runProgram('pg_dump', databaseOption, '--format=custom', '--file=backup.dump');
      await load.waitForAcceptedWrites();
      await installation.servers[0].stop('SIGTERM');
      await cluster.runProgram('pg_restore', databaseOption, '--clean', '--single-transaction', 'backup.dump');
      await installation.startServer();
    });
    expect(divergenceCount).toBeGreaterThan(0);
  });
});

it('on SIGTERM the server answers a running request and exits with code 0', async () => {
  const installation = await startInstallation(cluster);
  const [server] = installation.servers;
  const token = await installation.createToken('staff');
  const request = await holdRequest(`${server.url}/conversations`, {
    method: 'POST',
    token,
    body: buildConversation(),
  });

  const exitCode = server.stop('SIGTERM');
  const readConnectionError = () =>
    createApiClient(server.url)
      .get('/health')
      .catch((error) => error.cause.code);
  await expect.poll(readConnectionError, { timeout: 20_000 }).toBe('ECONNREFUSED');

  expect(await request.sendBody()).toBe(201);
  expect(await exitCode).toBe(0);
});

it('the server exits with code 0 when SIGTERM follows SIGINT', async () => {
  const [server] = (await startInstallation(cluster)).servers;
  const request = await holdRequest(`${server.url}/auth/login`, { method: 'POST', body: {} });

  const exitCodes = Promise.all([server.stop('SIGINT'), server.stop('SIGTERM')]);
  await request.sendBody();

  expect(await exitCodes).toEqual([0, 0]);
});
