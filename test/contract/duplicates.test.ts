import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { matchFields } from '@/domain/records/query';
import { createConversation, createFair, createLead, createPerson, eventId } from '../support/builders';
import { describeContract } from '../support/contract';
import { createFollowUp } from '../support/followUps';
import { createQuotation } from '../support/quotations';

describeContract('duplicates', (context) => {
  let kept;
  let duplicate;
  beforeEach(async () => {
    const company = randomUUID();
    kept = await createPerson(context.staff, { company, badgeId: 'A-1' });
    duplicate = await createPerson(context.staff, { company, badgeId: 'B-2', jobTitle: 'Owner' });
  });

  const merge = (values = undefined) =>
    context.manager.create(`/people/${kept.id}/merge`, { duplicateId: duplicate.id, values });
  const createLeadFor = ({ id }, fields = {}) =>
    createLead(context.admin, { personId: id, person: undefined, ...fields });
  const setDistinct = (person, other, isDistinct = true) =>
    context.manager.update(`/duplicates/${person.id}/${other.id}`, { isDistinct });

  async function listSuggestedIds(client = context.manager) {
    const pairs = await client.list('/duplicates', { pageSize: 200 });
    const idPairs = pairs.map(({ earlier, later }) => [earlier.id, later.id]).filter((ids) => ids.includes(kept.id));
    return idPairs.flat().filter((id) => id !== kept.id);
  }

  async function createUnreachableDuplicate() {
    const fair = await createFair(context.admin, ['newcomer']);
    return createPerson(context.newcomer, { eventId: fair.eventId, company: kept.company });
  }

  it('suggests a pair to a manager', async () => {
    expect(await listSuggestedIds()).toEqual([duplicate.id]);
  });

  it.each([
    ['the list', (client) => client.get('/duplicates')],
    ['a comparison', (client) => client.get(`/duplicates/${kept.id}/${duplicate.id}`)],
    ['a dismissal', (client) => client.put(`/duplicates/${kept.id}/${duplicate.id}`, { isDistinct: true })],
    ['a merge', (client) => client.post(`/people/${kept.id}/merge`, { duplicateId: duplicate.id })],
  ])('refuses staff %s', async (_description, sendRequest) => {
    expect((await sendRequest(context.staff)).status).toBe(403);
  });

  it.each([
    ['manager', false],
    ['admin', true],
  ])('suggests a person of another team to %s: %s', async (userName, isSuggested) => {
    const { id } = await createUnreachableDuplicate();
    expect((await listSuggestedIds(context[userName])).includes(id)).toBe(isSuggested);
  });

  it.each([
    ['a comparison', (client, id) => client.get(`/duplicates/${kept.id}/${id}`)],
    ['a dismissal', (client, id) => client.put(`/duplicates/${kept.id}/${id}`, { isDistinct: true })],
    ['a merge', (client, id) => client.post(`/people/${kept.id}/merge`, { duplicateId: id })],
  ])('refuses %s with a person whom the manager does not reach', async (_description, sendRequest) => {
    const { id } = await createUnreachableDuplicate();
    expect((await sendRequest(context.manager, id)).status).toBe(404);
  });

  it('compares only the events that the manager reaches', async () => {
    await createLeadFor(duplicate, await createFair(context.admin, []));
    const comparison = await context.manager.read(`/duplicates/${kept.id}/${duplicate.id}`);
    expect(comparison.duplicate.activities).toMatchObject([{ eventId }]);
  });

  it('stops suggesting a pair that is not the same', async () => {
    await setDistinct(duplicate, kept);
    expect(await listSuggestedIds()).toEqual([]);
  });

  it('suggests the pair again when that is taken back', async () => {
    await setDistinct(duplicate, kept);
    await setDistinct(kept, duplicate, false);
    expect(await listSuggestedIds()).toEqual([duplicate.id]);
  });

  it('carries "not the same" over to the kept person', async () => {
    await setDistinct(duplicate, await createPerson(context.staff, { company: kept.company }));
    await merge();
    expect(await listSuggestedIds()).toEqual([]);
  });

  it('applies a chosen value and keeps the other one visible', async () => {
    expect(await merge({ email: duplicate.email })).toMatchObject({
      email: duplicate.email,
      alternateValues: [{ field: 'email', value: kept.email }],
    });
  });

  it('fills empty fields from the duplicate', async () => {
    expect((await merge()).jobTitle).toBe('Owner');
  });

  it('carries a consent over with who and when', async () => {
    const { marketingConsent } = await context.staff.update(`/people/${duplicate.id}`, { hasMarketingConsent: true });
    expect((await merge()).marketingConsent).toEqual(marketingConsent);
  });

  it('refuses a value that neither person has', async () => {
    const body = { duplicateId: duplicate.id, values: { jobTitle: 'Buyer' } };
    expect((await context.manager.post(`/people/${kept.id}/merge`, body)).body.code).toBe('person_changed');
  });

  it('refuses to merge a person with themselves', async () => {
    expect((await context.manager.post(`/people/${kept.id}/merge`, { duplicateId: kept.id })).status).toBe(400);
  });

  it('changes nothing when the reverse merge arrives second', async () => {
    const merged = await merge();
    expect(await context.manager.create(`/people/${duplicate.id}/merge`, { duplicateId: kept.id })).toEqual(merged);
  });

  it('keeps the badge ids of both', async () => {
    await merge();
    const attendances = await context.store.find('attendances', { where: matchFields({ personId: kept.id }) });
    expect(attendances).toMatchObject([{ badgeIds: ['A-1', 'B-2'] }]);
  });

  it('carries records over in an event that the manager does not reach', async () => {
    const fair = await createFair(context.admin, []);
    const leadId = randomUUID();
    await createConversation(context.admin, { ...fair, leadId, personId: duplicate.id, person: undefined });
    await merge();
    const [{ activities }] = await context.admin.list(`/personal-data/${kept.id}`);
    expect(activities.find((activity) => activity.eventId === fair.eventId)).toMatchObject({
      conversationCount: 1,
      leadStage: 'new',
    });
  });

  it('makes one lead of two, with both histories and the stage last moved to', async () => {
    const [firstLead, secondLead] = [await createLeadFor(kept), await createLeadFor(duplicate)];
    await context.manager.create(`/leads/${firstLead.id}/stage`, { stage: 'proposal' });
    context.clock.offsetMs = 1000;
    await context.manager.create(`/leads/${secondLead.id}/stage`, { stage: 'qualified' });
    await merge();
    expect(await context.manager.read(`/leads/${secondLead.id}`)).toMatchObject({
      personId: kept.id,
      stage: 'qualified',
      stageHistory: ['new', 'new', 'proposal', 'qualified'].map((stage) => ({ stage })),
    });
  });

  it.each([
    ['/followups', (lead) => createFollowUp(context.staff, { leadId: lead.id })],
    ['/quotations', (lead) => createQuotation(context.staff, { personId: lead.personId, status: 'sent' })],
  ])('moves %s to the remaining person and lead and changes nothing else', async (path, createRecord) => {
    const remainingLead = await createLeadFor(kept);
    context.clock.offsetMs = 1000;
    const { version, ...record } = await createRecord(await createLeadFor(duplicate));
    await merge();
    expect(await context.manager.read(`${path}/${record.id}`)).toMatchObject({
      ...record,
      personId: kept.id,
      leadId: remainingLead.id,
    });
  });

  it("keeps the duplicate's lead when that is the earlier one", async () => {
    const earlierLead = await createLeadFor(duplicate);
    context.clock.offsetMs = 1000;
    const laterLead = await createLeadFor(kept);
    await merge();
    expect(await context.manager.read(`/leads/${laterLead.id}`)).toMatchObject({
      id: earlierLead.id,
      personId: kept.id,
    });
  });

  it('keeps an id working through two merges', async () => {
    const third = await createPerson(context.staff);
    await merge();
    await context.manager.create(`/people/${third.id}/merge`, { duplicateId: kept.id });
    expect((await context.staff.read(`/people/${duplicate.id}`)).id).toBe(third.id);
  });
});
