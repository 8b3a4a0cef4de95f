import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, it } from 'vitest';
import { DEV_USERS } from '@/dev/accounts';
import { leadSchema } from '@/domain/leads/schema';
import { WRITE_AGE_HEADER } from '@/domain/protocol/http';
import { buildPerson, createConversation, createFair, createLead, createPerson, eventId } from '../support/builders';
import { describeContract } from '../support/contract';
import { createFollowUp, HOUR_MS } from '../support/followUps';
import { createQuotation } from '../support/quotations';

const { staff, manager, newcomer } = DEV_USERS;

describeContract('leads', (context) => {
  describe('POST /leads', () => {
    it('creates a new lead of the caller from the event and person alone', async () => {
      const { id: personId } = await createPerson(context.staff);
      const lead = await context.staff.create('/leads', { eventId, personId });
      expect(leadSchema.strict().parse(lead)).toMatchObject({ personId, ownerId: staff.id, stage: 'new' });
    });

    it('becomes the lead of an earlier follow-up', async () => {
      const { id: conversationId, personId } = await createConversation(context.staff);
      const { id } = await createFollowUp(context.staff, { conversationId });
      const { id: leadId } = await context.staff.create('/leads', { eventId, personId });
      expect(await context.staff.list('/followups', { eventId, leadId })).toMatchObject([{ id }]);
    });

    it('becomes the lead of an earlier quotation', async () => {
      const { id, personId } = await createQuotation(context.staff);
      const { id: leadId } = await context.staff.create('/leads', { eventId, personId });
      expect(await context.staff.read(`/quotations/${id}`)).toMatchObject({ leadId });
    });

    it('takes its last activity from a newer conversation that arrived first', async () => {
      const { personId, createdAt } = await createConversation(context.staff);
      const { body } = await context.staff.post(
        '/leads',
        { eventId, personId },
        { [WRITE_AGE_HEADER]: String(HOUR_MS) },
      );
      expect(body.lastActivityAt).toBe(createdAt);
    });

    it('forbids a lead at the event of others', async () => {
      expect((await context.newcomer.post('/leads', { eventId, person: buildPerson() })).status).toBe(403);
    });

    it('answers a second lead for a person with the id of the first', async () => {
      const { id, personId } = await createLead(context.staff);
      const response = await context.manager.post('/leads', { eventId, personId });
      expect(response).toMatchObject({ status: 409, body: { existingLeadId: id } });
    });

    it('lets a manager choose the owner', async () => {
      expect((await createLead(context.manager, { ownerId: staff.id })).ownerId).toBe(staff.id);
    });

    it('forbids staff to choose another owner', async () => {
      const response = await context.staff.post('/leads', { eventId, person: buildPerson(), ownerId: manager.id });
      expect(response.status).toBe(403);
    });
  });

  describe('GET /leads', () => {
    let fairId, staffLead, managerLead;
    const listIds = async (client, query = {}) =>
      (await client.list('/leads', { eventId: fairId, ...query })).map((lead) => lead.id);

    beforeAll(async () => {
      fairId = (await createFair(context.admin, ['staff', 'manager'])).eventId;
      staffLead = await createLead(context.staff, { eventId: fairId, person: buildPerson({ lastName: 'Müller' }) });
      managerLead = await createLead(context.manager, { eventId: fairId });
      context.clock.offsetMs = HOUR_MS;
      await context.manager.create(`/leads/${staffLead.id}/stage`, { stage: 'won' });
    });

    it('gives a manager every lead, latest activity first', async () => {
      expect(await listIds(context.manager)).toEqual([staffLead.id, managerLead.id]);
    });

    it('reverses the order on request', async () => {
      expect(await listIds(context.manager, { order: 'asc' })).toEqual([managerLead.id, staffLead.id]);
    });

    it('gives staff only their own leads', async () => {
      expect(await listIds(context.staff)).toEqual([staffLead.id]);
    });

    it('filters by owner', async () => {
      expect(await listIds(context.manager, { ownerId: manager.id })).toEqual([managerLead.id]);
    });

    it('gives staff nothing for another owner', async () => {
      expect(await listIds(context.staff, { ownerId: manager.id })).toEqual([]);
    });

    it('gives staff the lead of a colleague through its person', async () => {
      expect(await listIds(context.staff, { personId: managerLead.personId })).toEqual([managerLead.id]);
    });

    it('filters by stage', async () => {
      expect(await listIds(context.manager, { stage: 'new' })).toEqual([managerLead.id]);
    });

    it('searches the person', async () => {
      expect(await listIds(context.manager, { q: 'mueller' })).toEqual([staffLead.id]);
    });

    it('forbids the event of others', async () => {
      expect((await context.newcomer.get('/leads', { eventId: fairId })).status).toBe(403);
    });
  });

  describe('GET /leads/:id', () => {
    it('gives staff the lead of a colleague', async () => {
      const lead = await createLead(context.manager);
      expect(await context.staff.read(`/leads/${lead.id}`)).toEqual(lead);
    });

    it('hides a lead from a user outside its event', async () => {
      const { id } = await createLead(context.manager);
      expect((await context.newcomer.get(`/leads/${id}`)).status).toBe(404);
    });

    it('follows the id of a lead that was joined into another', async () => {
      const person = buildPerson();
      const firstLead = await createLead(context.staff, { person });
      const joinedId = randomUUID();
      await createLead(context.manager, { id: joinedId, person });
      expect((await context.manager.read(`/leads/${joinedId}`)).id).toBe(firstLead.id);
    });
  });

  describe('POST /leads/:id/stage', () => {
    const moveLead = ({ id }, body) => context.manager.create(`/leads/${id}/stage`, body);

    it('appends each move with its author and optional reason', async () => {
      const lead = await createLead(context.staff);
      await moveLead(lead, { stage: 'lost', reason: 'No budget' });
      expect((await moveLead(lead, { stage: 'qualified' })).stageHistory).toEqual([
        { stage: 'new', at: lead.createdAt, by: staff.id },
        { stage: 'lost', at: expect.any(String), by: manager.id, reason: 'No budget' },
        { stage: 'qualified', at: expect.any(String), by: manager.id },
      ]);
    });

    it.each([
      { title: 'staff, even on their own lead', userName: 'staff', stage: 'won', status: 403 },
      { title: 'a user outside the event', userName: 'newcomer', stage: 'won', status: 404 },
      { title: 'an unknown stage', userName: 'manager', stage: 'archived', status: 400 },
    ])('refuses $title and changes nothing', async ({ userName, stage, status }) => {
      const lead = await createLead(context.staff);
      expect((await context[userName].post(`/leads/${lead.id}/stage`, { stage })).status).toBe(status);
      expect(await context.staff.read(`/leads/${lead.id}`)).toEqual(lead);
    });

    it('ignores a move whose id is already in the history', async () => {
      const lead = await createLead(context.staff);
      const firstMove = { stage: 'contacted', moveId: randomUUID() };
      await moveLead(lead, firstMove);
      const { stageHistory } = await moveLead(lead, { stage: 'won' });
      expect(await moveLead(lead, firstMove)).toMatchObject({ stage: 'won', stageHistory });
    });

    it('applies a late move without moving the last activity back', async () => {
      const { id, lastActivityAt } = await createLead(context.staff);
      const headers = { [WRITE_AGE_HEADER]: String(HOUR_MS) };
      const { body } = await context.manager.post(`/leads/${id}/stage`, { stage: 'won' }, headers);
      expect(body).toMatchObject({ stage: 'won', lastActivityAt });
    });
  });

  describe('PUT /leads/:id', () => {
    it('lets a manager change the owner', async () => {
      const { id } = await createLead(context.staff);
      expect((await context.manager.update(`/leads/${id}`, { ownerId: manager.id })).ownerId).toBe(manager.id);
    });

    it('forbids staff to change the owner', async () => {
      const { id } = await createLead(context.staff);
      expect((await context.staff.put(`/leads/${id}`, { ownerId: manager.id })).status).toBe(403);
    });

    it('refuses an owner outside the event', async () => {
      const { id } = await createLead(context.staff);
      const { body } = await context.manager.put(`/leads/${id}`, { ownerId: newcomer.id });
      expect(Object.keys(body.fields)).toEqual(['ownerId']);
    });
  });
});
