import { beforeAll, describe, expect, it } from 'vitest';
import { DEV_USERS } from '@/dev/accounts';
import { followUpSchema } from '@/domain/followUps/schema';
import { createConversation, createFair, createLead, eventId } from '../support/builders';
import { describeContract } from '../support/contract';
import { buildFollowUp, createCompletedFollowUp, createFollowUp, getTimeFromNow, HOUR_MS } from '../support/followUps';

const { staff, manager, newcomer } = DEV_USERS;

describeContract('follow-ups', (context) => {
  const readFollowUp = ({ id }) => context.manager.read(`/followups/${id}`);
  const readLastActivity = async (leadId) => (await context.manager.read(`/leads/${leadId}`)).lastActivityAt;

  describe('POST /followups', () => {
    const listRefusedFields = async (fields) =>
      Object.keys((await context.staff.post('/followups', buildFollowUp(fields))).body.fields);

    it('takes the event and person from the lead', async () => {
      const { id: leadId, personId } = await createLead(context.staff);
      const fields = { leadId, assigneeId: manager.id, title: 'Call', dueAt: getTimeFromNow(HOUR_MS), note: 'Prices' };
      const followUp = followUpSchema.strict().parse(await context.staff.create('/followups', fields));
      expect(followUp).toMatchObject({ ...fields, eventId, personId, status: 'open', completedAt: null });
    });

    it('links the follow-up of a conversation to the lead of its person', async () => {
      const { id: leadId, personId } = await createLead(context.staff);
      const { id: conversationId } = await createConversation(context.staff, { personId });
      expect(await createFollowUp(context.staff, { conversationId })).toMatchObject({ conversationId, leadId });
    });

    it('assigns the caller by default', async () => {
      expect((await createFollowUp(context.staff)).assigneeId).toBe(staff.id);
    });

    it('stores the due time in UTC', async () => {
      const followUp = await createFollowUp(context.staff, { dueAt: '2027-03-18T00:30:00+03:00' });
      expect((await readFollowUp(followUp)).dueAt).toBe('2027-03-17T21:30:00.000Z');
    });

    it('advances the last activity of the lead', async () => {
      const { id: leadId } = await createLead(context.staff);
      context.clock.offsetMs = HOUR_MS;
      const { createdAt } = await createFollowUp(context.staff, { leadId });
      expect(await readLastActivity(leadId)).toBe(createdAt);
    });

    it('forbids the event of others', async () => {
      expect((await context.newcomer.post('/followups', buildFollowUp())).status).toBe(403);
    });

    it.each([
      ['an assignee outside the event', { assigneeId: newcomer.id }],
      ['a blank title', { title: '  ' }],
      ['a due time without a time zone', { dueAt: '2027-03-18T00:30:00' }],
      ['a request without event, lead and conversation', { eventId: undefined }],
    ])('refuses %s', async (_title, fields) => {
      expect(await listRefusedFields(fields)).toEqual(Object.keys(fields));
    });

    it('refuses a lead of another event', async () => {
      const lead = await createLead(context.staff, await createFair(context.admin, ['staff']));
      expect(await listRefusedFields({ leadId: lead.id })).toEqual(['leadId']);
    });

    it('refuses a conversation of another event', async () => {
      const conversation = await createConversation(context.staff, await createFair(context.admin, ['staff']));
      expect(await listRefusedFields({ conversationId: conversation.id })).toEqual(['conversationId']);
    });

    it('refuses a lead and a conversation of different people', async () => {
      const { id: leadId } = await createLead(context.staff);
      const { id: conversationId } = await createConversation(context.staff);
      expect(await listRefusedFields({ leadId, conversationId })).toEqual(['conversationId']);
    });
  });

  describe('GET /followups', () => {
    let fair;
    const listTitles = async (query) =>
      (await context.staff.list('/followups', { ...fair, ...query })).map((followUp) => followUp.title);

    beforeAll(async () => {
      fair = { eventId: (await createFair(context.admin, ['staff', 'manager'])).eventId };
      const { id: leadId } = await createLead(context.manager, fair);
      await createFollowUp(context.manager, { leadId, ...fair, title: 'Future', dueAt: getTimeFromNow(HOUR_MS) });
      await createFollowUp(context.staff, { ...fair, title: 'Past', dueAt: getTimeFromNow(-HOUR_MS) });
      await createCompletedFollowUp(context.staff, { ...fair, title: 'Done 1', dueAt: getTimeFromNow(-2 * HOUR_MS) });
      context.clock.offsetMs = 60_000;
      await createCompletedFollowUp(context.staff, { ...fair, title: 'Done 2' });
    });

    it.each([
      [{ status: 'open' }, ['Past', 'Future']],
      [{ status: 'overdue' }, ['Past']],
      [{ status: 'completed' }, ['Done 2', 'Done 1']],
      [{ status: '' }, ['Done 1', 'Past', 'Future', 'Done 2']],
      [{ assigneeId: manager.id }, ['Future']],
      [{ q: 'aydin' }, ['Future']],
    ])('answers %j with %j', async (query, expectedTitles) => {
      expect(await listTitles(query)).toEqual(expectedTitles);
    });

    it('counts a follow-up as overdue once its due time has passed', async () => {
      context.clock.offsetMs = 2 * HOUR_MS;
      expect(await listTitles({ status: 'overdue' })).toEqual(['Past', 'Future']);
    });

    it('refuses an unknown status', async () => {
      expect((await context.staff.get('/followups', { ...fair, status: 'late' })).status).toBe(400);
    });

    it('forbids the event of others', async () => {
      expect((await context.newcomer.get('/followups', fair)).status).toBe(403);
    });
  });

  describe('GET /followups/:id', () => {
    it('gives staff the follow-up of a colleague', async () => {
      const followUp = await createFollowUp(context.manager);
      expect(await context.staff.read(`/followups/${followUp.id}`)).toEqual(followUp);
    });

    it('hides a follow-up from a user outside its event', async () => {
      const { id } = await createFollowUp(context.manager);
      expect((await context.newcomer.get(`/followups/${id}`)).status).toBe(404);
    });
  });

  describe.each([
    { userName: 'staff', author: 'staff', assignee: 'manager', status: 200 },
    { userName: 'staff', author: 'manager', assignee: 'staff', status: 200 },
    { userName: 'staff', author: 'manager', assignee: 'manager', status: 403 },
    { userName: 'manager', author: 'staff', assignee: 'staff', status: 200 },
    { userName: 'newcomer', author: 'staff', assignee: 'staff', status: 404 },
  ])('$userName with a follow-up by $author for $assignee', ({ userName, author, assignee, status }) => {
    const createAssignedFollowUp = () => createFollowUp(context[author], { assigneeId: DEV_USERS[assignee].id });

    it(`gets ${status} for editing it`, async () => {
      const { id } = await createAssignedFollowUp();
      expect((await context[userName].put(`/followups/${id}`, { title: 'Edited' })).status).toBe(status);
    });

    it(`gets ${status} for completing it`, async () => {
      const { id } = await createAssignedFollowUp();
      expect((await context[userName].post(`/followups/${id}/complete`)).status).toBe(status);
    });
  });

  describe('PUT /followups/:id', () => {
    it('changes only the given fields', async () => {
      const { id, dueAt } = await createFollowUp(context.staff, { note: 'Prices' });
      const edited = await context.staff.update(`/followups/${id}`, { title: 'Edited' });
      expect(edited).toMatchObject({ title: 'Edited', dueAt, note: 'Prices' });
    });

    it('accepts the whole record from staff while its assignee is unchanged', async () => {
      const followUp = await createFollowUp(context.staff);
      expect((await context.staff.update(`/followups/${followUp.id}`, { ...followUp, note: 'New' })).note).toBe('New');
    });

    it('keeps both of two concurrent edits of the note', async () => {
      const { id } = await createFollowUp(context.staff, { note: 'Base' });
      await context.staff.update(`/followups/${id}`, { note: 'First', baseNote: 'Base' });
      const { note } = await context.manager.update(`/followups/${id}`, { note: 'Second', baseNote: 'Base' });
      expect(note).toBe('First\n\nSecond');
    });

    it('lets a manager reassign', async () => {
      const { id } = await createFollowUp(context.staff);
      const { assigneeId } = await context.manager.update(`/followups/${id}`, { assigneeId: manager.id });
      expect(assigneeId).toBe(manager.id);
    });

    it.each([
      { title: 'by staff', userName: 'staff', assigneeId: manager.id, status: 403 },
      { title: 'to a user outside the event', userName: 'manager', assigneeId: newcomer.id, status: 400 },
    ])('refuses a reassignment $title and changes nothing', async ({ userName, assigneeId, status }) => {
      const followUp = await createFollowUp(context.staff);
      const response = await context[userName].put(`/followups/${followUp.id}`, { assigneeId, title: 'Edited' });
      expect(response.status).toBe(status);
      expect(await readFollowUp(followUp)).toEqual(followUp);
    });

    it.each([{ title: 'Edited' }, { note: 'Edited' }, { dueAt: '2030-01-01T09:00:00Z' }, { assigneeId: manager.id }])(
      'refuses %j on a completed follow-up and changes nothing',
      async (patch) => {
        const followUp = await createCompletedFollowUp(context.staff);
        const response = await context.manager.put(`/followups/${followUp.id}`, patch);
        expect(response).toMatchObject({ status: 409, body: { code: 'follow_up_completed' } });
        expect(await readFollowUp(followUp)).toEqual(followUp);
      },
    );
  });

  describe('POST /followups/:id/complete', () => {
    it('sets the status and the completion time without a request body', async () => {
      const followUp = await createCompletedFollowUp(context.staff);
      expect(followUp).toMatchObject({ status: 'completed', completedAt: expect.any(String) });
    });

    it('keeps the first completion time', async () => {
      const { id, completedAt } = await createCompletedFollowUp(context.staff);
      context.clock.offsetMs = HOUR_MS;
      expect((await context.manager.create(`/followups/${id}/complete`)).completedAt).toBe(completedAt);
    });

    it('advances the last activity of the lead', async () => {
      const { id: leadId } = await createLead(context.staff);
      const { id } = await createFollowUp(context.staff, { leadId });
      context.clock.offsetMs = HOUR_MS;
      const { completedAt } = await context.staff.create(`/followups/${id}/complete`);
      expect(await readLastActivity(leadId)).toBe(completedAt);
    });
  });

  describe('POST /followups/:id/reopen', () => {
    it('lets a manager reopen', async () => {
      const { id } = await createCompletedFollowUp(context.staff);
      const reopened = await context.manager.create(`/followups/${id}/reopen`);
      expect(reopened).toMatchObject({ status: 'open', completedAt: null });
    });

    it('forbids staff to reopen their own follow-up', async () => {
      const { id } = await createCompletedFollowUp(context.staff);
      expect((await context.staff.post(`/followups/${id}/reopen`)).status).toBe(403);
    });
  });
});
