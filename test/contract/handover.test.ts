import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { DEV_USERS } from '@/dev/accounts';
import { createColleague, inviteColleague } from '../support/accounts';
import { createLead, eventId } from '../support/builders';
import { describeContract } from '../support/contract';

const MANAGER_ID = DEV_USERS.manager.id;

describeContract('handing over the work of a disabled account', (context) => {
  const postDisable = ({ id }, successorId = undefined) => context.admin.post(`/users/${id}/disable`, { successorId });
  const readOwnerId = async (lead) => (await context.admin.read(`/leads/${lead.id}`)).ownerId;
  const readAssigneeId = async (followUp) => (await context.admin.read(`/followups/${followUp.id}`)).assigneeId;

  async function createColleagueWithWork() {
    const { id, client } = await createColleague(context, { eventIds: [eventId] });
    const lead = await createLead(client);
    const followUpFields = { eventId, leadId: lead.id, title: 'Call back', dueAt: '2030-01-01T09:00:00Z' };
    const openFollowUp = await client.create('/followups', followUpFields);
    const completedFollowUp = await client.create('/followups', followUpFields);
    await client.create(`/followups/${completedFollowUp.id}/complete`);
    return { id, client, lead, openFollowUp, completedFollowUp };
  }

  it('counts the leads and open follow-ups', async () => {
    const { id } = await createColleagueWithWork();
    expect(await context.admin.read(`/users/${id}/workload`)).toEqual({
      leadCount: 1,
      openFollowUpCount: 1,
      eventIds: [eventId],
    });
  });

  it('gives leads and open follow-ups to the successor', async () => {
    const colleague = await createColleagueWithWork();
    await postDisable(colleague, MANAGER_ID);
    expect(await readOwnerId(colleague.lead)).toBe(MANAGER_ID);
    expect(await readAssigneeId(colleague.openFollowUp)).toBe(MANAGER_ID);
  });

  it('leaves completed follow-ups with the account', async () => {
    const colleague = await createColleagueWithWork();
    await postDisable(colleague, MANAGER_ID);
    expect(await readAssigneeId(colleague.completedFollowUp)).toBe(colleague.id);
  });

  it('adds the successor to the events of that work', async () => {
    await postDisable(await createColleagueWithWork(), DEV_USERS.newcomer.id);
    expect(await context.newcomer.list('/leads', { eventId })).toHaveLength(1);
  });

  it('moves nothing without a successor', async () => {
    const colleague = await createColleagueWithWork();
    await postDisable(colleague);
    expect(await readOwnerId(colleague.lead)).toBe(colleague.id);
  });

  it('can follow later', async () => {
    const colleague = await createColleagueWithWork();
    await postDisable(colleague);
    await postDisable(colleague, MANAGER_ID);
    expect(await readOwnerId(colleague.lead)).toBe(MANAGER_ID);
  });

  it.each([
    ['the account itself', (colleague) => colleague.id],
    ['unknown', () => randomUUID()],
    ['disabled', async () => (await postDisable(await inviteColleague(context))).body.id],
  ])('keeps the account active when the successor is %s', async (_description, getSuccessorId) => {
    const colleague = await createColleague(context);
    const { status } = await postDisable(colleague, await getSuccessorId(colleague));
    expect([status, (await colleague.client.get('/me')).status]).toEqual([400, 200]);
  });
});
