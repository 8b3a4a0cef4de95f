import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, it, onTestFinished, vi } from 'vitest';
import { closeServer } from '@/server/http/shutdown';
import { createPerson, eventId } from '../support/builders';
import { holdRequest } from '../support/heldRequest';
import { startTestServer } from '../support/testServer';

it('drops a stalled request after the shutdown timeout', async () => {
  const server = await startTestServer({ storeKind: 'memory' });
  onTestFinished(server.stop);
  const request = await holdRequest(`${server.url}/auth/login`, { method: 'POST' });

  await closeServer(server.api, 10);

  expect(await request.outcome).toBe('ECONNRESET');
});

it('closes the store only after the request of a disconnected client', async () => {
  const server = await startTestServer({ storeKind: 'memory' });
  onTestFinished(server.stop);
  const manager = await server.signIn('manager');
  const calls = [];
  const { runTransaction } = server.store;
  const closed = once(server.api.server, 'close');
  vi.spyOn(server.store, 'close').mockImplementation(async () => calls.push('close'));
  const transaction = vi.spyOn(server.store, 'runTransaction').mockImplementation(async (work) => {
    await closed.then(() => sleep(100));
    calls.push('runTransaction');
    return runTransaction(work);
  });
  createPerson(manager).catch(() => undefined);
  await vi.waitFor(() => expect(transaction).toHaveBeenCalled(), { timeout: 20_000 });

  server.api.server.closeAllConnections();
  await closeServer(server.api, 20_000);

  expect(calls).toEqual(['runTransaction', 'close']);
});

it.each([
  ['before its body is parsed', 200],
  ['while its body is parsed', 0],
])('stops tracking a request whose client disconnects %s', async (_title, delayMs) => {
  const server = await startTestServer({ storeKind: 'memory', faults: { delayMs } });
  onTestFinished(server.stop);
  await holdRequest(`${server.url}/auth/login`, { method: 'POST' });
  expect(server.api.runningRequests.size).toBe(1);

  server.api.server.closeAllConnections();

  await expect.poll(() => server.api.runningRequests.size, { timeout: 20_000 }).toBe(0);
});

it('stops tracking an upload whose client disconnects while the route reads the store', async () => {
  const server = await startTestServer({ storeKind: 'memory' });
  onTestFinished(server.stop);
  const admin = await server.signIn('admin');
  const { find } = server.store;
  vi.spyOn(server.store, 'find').mockImplementation(async (collection, filter) => {
    const isReadOfRoute = JSON.stringify(filter).includes(eventId);
    if (isReadOfRoute) {
      server.api.server.closeAllConnections();
      await sleep(100);
    }
    return find(collection, filter);
  });

  await expect(admin.upload(`/imports/people/preview?eventId=${eventId}`, 'Name', 'people.csv')).rejects.toThrow();

  await expect.poll(() => server.api.runningRequests.size, { timeout: 20_000 }).toBe(0);
});
