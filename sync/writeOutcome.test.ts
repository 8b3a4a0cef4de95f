import { randomUUID } from 'node:crypto';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createPerson } from '@/domain/people/commands';
import { buildPerson, eventId } from '@/test/support/builders';
import { openTestDevice } from '@/test/support/testDevice';
import { startTestServer } from '@/test/support/testServer';
import { waitForOutcome } from './writeOutcome';

it('leaves a write queued and counts as offline after 10 seconds without an answer', async () => {
  const server = await startTestServer({ storeKind: 'memory' });
  onTestFinished(() => server.stop());
  const device = await openTestDevice(server, 'staff');
  const write = await device.submit(createPerson, buildPerson({ id: randomUUID(), eventId }));

  vi.useFakeTimers();
  const outcome = waitForOutcome(device.engine, write.id);
  vi.advanceTimersByTime(10_000);
  vi.useRealTimers();

  expect(await outcome).toEqual({ kind: 'queued' });
  expect(device.engine.connection.state.get()).toBe('offline');
});
