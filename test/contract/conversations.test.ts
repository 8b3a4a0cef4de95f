import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { DEV_USERS } from '@/dev/accounts';
import { conversationSchema } from '@/domain/conversations/schema';
import {
  buildConversation,
  buildPerson,
  createConversation,
  createFair,
  createLead,
  createPerson,
  eventId,
  standId,
} from '../support/builders';
import { describeContract } from '../support/contract';

describeContract('conversations', (context) => {
  it('creates a conversation from the basic fields alone', async () => {
    const { id: personId } = await createPerson(context.staff);
    const fields = {
      eventId,
      standId,
      personId,
      type: 'other',
      topics: ['Pricing'],
      interestAreas: ['two_stage'],
      interestNote: 'A',
      generalNote: 'B',
    };
    const { id } = await context.staff.create('/conversations', fields);
    expect(conversationSchema.strict().parse(await context.manager.read(`/conversations/${id}`))).toMatchObject({
      ...fields,
      userId: DEV_USERS.staff.id,
    });
  });

  it('forbids a conversation at the event of others', async () => {
    expect((await context.newcomer.post('/conversations', buildConversation())).status).toBe(403);
  });

  it('forbids listing the conversations of others', async () => {
    expect((await context.newcomer.get('/conversations', { eventId, standId })).status).toBe(403);
  });

  it('refuses a stand of another event', async () => {
    const otherFair = await createFair(context.admin, ['staff']);
    const { body } = await context.staff.post('/conversations', buildConversation({ standId: otherFair.standId }));
    expect(Object.keys(body.fields)).toEqual(['standId']);
  });

  it('refuses a person whom the writer cannot reach', async () => {
    const hidden = await createPerson(context.manager, {
      eventId: (await createFair(context.admin, ['manager'])).eventId,
    });
    expect((await context.staff.post('/conversations', buildConversation({ personId: hidden.id }))).status).toBe(404);
  });

  it('lists a stand newest first, in pages', async () => {
    const fair = await createFair(context.admin, ['staff']);
    for (const hour of [11, 13, 12])
      await createConversation(context.staff, {
        ...fair,
        generalNote: `${hour}`,
        createdAt: `2026-05-06T${hour}:00:00+03:00`,
      });
    expect(await context.staff.read('/conversations', { ...fair, pageSize: 2 })).toMatchObject({
      items: [{ generalNote: '13' }, { generalNote: '12' }],
      nextPage: 2,
    });
  });

  it('searches the person and the notes together', async () => {
    const { id } = await createConversation(context.staff, {
      person: buildPerson({ lastName: 'Weiß' }),
      generalNote: 'Leasing',
    });
    expect(await context.staff.list('/conversations', { eventId, standId, q: 'leasing weiss' })).toMatchObject([
      { id },
    ]);
  });

  it('dates a queued conversation by its age', async () => {
    const { body } = await context.staff.post('/conversations', buildConversation(), {
      'write-age': String(3 * 3_600_000),
    });
    expect((Date.now() - Date.parse(body.createdAt)) / 3_600_000).toBeCloseTo(3, 1);
  });

  it.each(['staff', 'manager'])('lets %s edit a conversation of staff', async (userName) => {
    const conversation = await createConversation(context.staff);
    expect(
      await context[userName].update(`/conversations/${conversation.id}`, { ...conversation, generalNote: 'Edited' }),
    ).toMatchObject({ generalNote: 'Edited' });
  });

  it('forbids staff to edit the conversation of a colleague', async () => {
    const { id } = await createConversation(context.manager);
    expect((await context.staff.put(`/conversations/${id}`, { generalNote: 'Edited' })).status).toBe(403);
  });

  it('keeps both texts when two people edit one note', async () => {
    const { id } = await createConversation(context.staff);
    const baseNotes = { generalNote: '' };
    await context.staff.update(`/conversations/${id}`, { generalNote: 'First', baseNotes });
    expect(
      (await context.manager.update(`/conversations/${id}`, { generalNote: 'Second', baseNotes })).generalNote,
    ).toBe('First\n\nSecond');
  });

  it('creates the lead together with the conversation', async () => {
    const leadId = randomUUID();
    const { personId } = await createConversation(context.staff, { leadId });
    expect(await context.manager.post('/leads', { eventId, personId })).toMatchObject({
      status: 409,
      body: { existingLeadId: leadId },
    });
  });

  it('creates exactly one lead from concurrent requests', async () => {
    const { id: personId } = await createPerson(context.staff);
    const responses = await Promise.all([1, 2, 3, 4].map(() => context.staff.post('/leads', { eventId, personId })));
    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409, 409, 409]);
  });

  it('lets a manager create a lead for a colleague', async () => {
    expect(await createLead(context.manager, { ownerId: DEV_USERS.staff.id })).toMatchObject({
      ownerId: DEV_USERS.staff.id,
      stage: 'new',
    });
  });

  it('forbids staff to create a lead for a colleague', async () => {
    expect(
      (await context.staff.post('/leads', { eventId, person: buildPerson(), ownerId: DEV_USERS.manager.id })).status,
    ).toBe(403);
  });
});
