import { randomUUID } from 'node:crypto';
import { expect, it, onTestFinished, vi } from 'vitest';
import { buildConversation, createPerson } from '@/test/support/builders';
import { startTestServer } from '@/test/support/testServer';

it('expects exactly the reads of a conversation with a known person', async () => {
  const { store, signIn, stop } = await startTestServer({ storeKind: 'memory' });
  onTestFinished(stop);
  const staff = await signIn('staff');
  const body = buildConversation({ id: randomUUID(), person: undefined, personId: (await createPerson(staff)).id });
  const find = vi.fn(store.find);
  const runTransaction = vi
    .spyOn(store, 'runTransaction')
    .mockImplementation(async (work) => (await work({ find }, { version: 0, commitId: '' })).result);

  await staff.post('/conversations', body, { 'idempotency-key': randomUUID() });

  const [, expectedReads] = runTransaction.mock.lastCall;
  const reads = find.mock.calls.map(([collection, filter]) => ({ collection, filter }));
  expect(new Set(reads)).toEqual(new Set(expectedReads));
});
