import { expect, it, onTestFinished } from 'vitest';
import { closeServer } from '@/server/http/shutdown';
import { holdRequest } from '../support/heldRequest';
import { startTestServer } from '../support/testServer';

it('drops a stalled request after the shutdown timeout', async () => {
  const server = await startTestServer({ storeKind: 'memory' });
  onTestFinished(server.stop);
  const request = await holdRequest(`${server.url}/auth/login`, { method: 'POST' });

  await closeServer(server.api, 10);

  expect(await request.outcome).toBe('ECONNRESET');
});
