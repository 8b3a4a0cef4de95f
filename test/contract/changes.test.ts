import { expect, it } from 'vitest';
import { DEV_USERS } from '@/dev/accounts';
import { changePageSchema } from '@/domain/protocol/changeFeed';
import { createConversation, createFair, createPerson, eventId } from '../support/builders';
import { describeContract } from '../support/contract';

const readPage = async (client, query) => changePageSchema.parse(await client.read('/changes', query));
const listIds = (page) => page.changes.map((change) => change.id);

describeContract('the change feed', (context) => {
  it('delivers only what changed after the cursor', async () => {
    await createPerson(context.staff);
    const { cursor } = await readPage(context.staff, { scope: eventId });
    await createConversation(context.manager);
    const { changes } = await readPage(context.staff, { scope: eventId, cursor });
    expect(changes.map((change) => change.collection)).toEqual(['people', 'attendances', 'conversations']);
  });

  it('answers an empty poll in under 350 bytes, headers included', async () => {
    const { cursor } = await readPage(context.staff, { scope: eventId });
    const { headers, body } = await context.staff.get('/changes', { scope: eventId, cursor });
    const headerLines = [...headers].map(([name, value]) => `${name}: ${value}\r\n`);
    expect(headerLines.join('').length + JSON.stringify(body).length).toBeLessThan(350);
  });

  it('is forbidden for the event of others', async () => {
    expect((await context.newcomer.get('/changes', { scope: eventId })).status).toBe(403);
  });

  it('continues a page in the middle of a commit', async () => {
    const fair = await createFair(context.admin, ['staff']);
    const conversation = await createConversation(context.staff, fair);
    const firstPage = await readPage(context.staff, { scope: fair.eventId, limit: 2 });
    const secondPage = await readPage(context.staff, { scope: fair.eventId, cursor: firstPage.cursor });
    expect([firstPage.remainingCount, listIds(secondPage)]).toEqual([1, [conversation.id]]);
  });

  it('skips nothing while others write concurrently', async () => {
    const fair = await createFair(context.admin, ['staff']);
    let conversations;
    void Promise.all(Array.from({ length: 30 }, () => createConversation(context.staff, fair))).then(
      (created) => (conversations = created),
    );
    const receivedIds = [];
    let query = { scope: fair.eventId };
    for (let isLastRead = false; !isLastRead;) {
      isLastRead = conversations !== undefined;
      const page = await readPage(context.staff, query);
      receivedIds.push(...listIds(page));
      query = { ...query, cursor: page.cursor };
    }
    expect(receivedIds).toEqual(expect.arrayContaining(conversations.map(({ id }) => id)));
  });

  it('sends a person to an event that they are linked to later', async () => {
    const person = await createPerson(context.staff);
    const fair = await createFair(context.admin, ['staff']);
    await createConversation(context.staff, { ...fair, personId: person.id });
    expect(listIds(await readPage(context.staff, { scope: fair.eventId }))).toContain(person.id);
  });

  it('leaves the events and stands of others out of the company scope', async () => {
    const { changes } = await readPage(context.newcomer, { scope: 'company' });
    expect([...new Set(changes.map((change) => change.collection))]).toEqual(['users']);
  });

  it('starts the company scope over for a new membership', async () => {
    const fair = await createFair(context.admin, []);
    const { cursor } = await readPage(context.manager, { scope: 'company' });
    await context.admin.update(`/events/${fair.eventId}`, { memberIds: [DEV_USERS.manager.id] });
    const page = await readPage(context.manager, { scope: 'company', cursor });
    expect([page.isReset, listIds(page).includes(fair.standId)]).toEqual([true, true]);
  });

  it.each([{ cursor: '1.lostCommit.' }, { commits: 'lostCommit' }])(
    'answers 409 for the unknown commit in %o',
    async (query) => {
      expect(await context.staff.get('/changes', { scope: eventId, ...query })).toMatchObject({
        status: 409,
        body: { code: 'history_diverged' },
      });
    },
  );
});
