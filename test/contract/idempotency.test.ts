import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { buildConversation, buildPerson, createFair, createPerson, eventId } from '../support/builders';
import { describeContract } from '../support/contract';

const createKeyHeader = () => ({ 'idempotency-key': randomUUID() });

describeContract('idempotency keys', (context) => {
  it('write one record for concurrent repeats', async () => {
    const [body, headers] = [buildConversation(), createKeyHeader()];
    const responses = await Promise.all([1, 2, 3].map(() => context.staff.post('/conversations', body, headers)));
    expect(responses.map((response) => [response.status, response.body.id])).toEqual(
      Array(3).fill([201, responses[0].body.id]),
    );
  });

  it('do not undo a later edit', async () => {
    const path = `/people/${(await createPerson(context.staff)).id}`;
    const headers = createKeyHeader();
    await context.staff.put(path, { company: 'First' }, headers);
    await context.manager.update(path, { company: 'Second' });
    expect((await context.staff.put(path, { company: 'First' }, headers)).body.company).toBe('Second');
  });

  it('belong to one user', async () => {
    const headers = createKeyHeader();
    await context.staff.post('/people', buildPerson({ eventId, company: 'First' }), headers);
    expect(
      (await context.manager.post('/people', buildPerson({ eventId, company: 'Second' }), headers)).body.company,
    ).toBe('Second');
  });

  it('answer with only the id once the user has lost access', async () => {
    const fair = await createFair(context.admin, ['staff']);
    const [body, headers] = [buildConversation(fair), createKeyHeader()];
    const { id } = (await context.staff.post('/conversations', body, headers)).body;
    await context.admin.update(`/events/${fair.eventId}`, { memberIds: [] });
    const replay = await context.staff.post('/conversations', body, headers);
    expect([replay.status, replay.body]).toEqual([201, { id }]);
  });

  it('are not used up by a refusal', async () => {
    const headers = createKeyHeader();
    await context.staff.post('/conversations', buildConversation({ standId: randomUUID() }), headers);
    expect((await context.staff.post('/conversations', buildConversation(), headers)).body.type).toBe('sales');
  });
});
