import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { buildConversation, createFair, createPerson, eventId } from '../support/builders';
import { describeContract } from '../support/contract';
import { buildFollowUp } from '../support/followUps';
import { createMarkedVisitor, erasePerson, searchServer, uploadPhoto } from '../support/personalData';
import { buildQuotation, createQuotation, putQuotation } from '../support/quotations';

const HOUR_OLD_WRITE = { 'write-age': String(60 * 60_000) };

describeContract('erasure', (context) => {
  let visitor;
  beforeEach(async () => {
    visitor = await createMarkedVisitor(context.manager);
  });
  const eraseVisitor = () => erasePerson(context.admin, visitor.personId);
  const searchForVisitor = () => searchServer(context, visitor.pattern);

  async function captureAtOtherFair() {
    const fair = await createFair(context.admin, ['newcomer']);
    return createPerson(context.newcomer, { ...visitor.fields, eventId: fair.eventId });
  }

  it('finds a person in six tables and the media directory before the erasure', async () => {
    expect(await searchForVisitor()).toHaveLength(7);
  });

  it('leaves the person in no table and no file', async () => {
    await eraseVisitor();
    expect(await searchForVisitor()).toEqual([]);
  });

  it.each(['staff', 'manager'])('refuses %s', async (userName) => {
    expect((await context[userName].post(`/people/${visitor.personId}/erase`)).status).toBe(403);
  });

  it('answers 404 for an unknown person', async () => {
    expect((await context.admin.post(`/people/${randomUUID()}/erase`)).status).toBe(404);
  });

  it('keeps a sent quotation unchanged', async () => {
    const quotation = await createQuotation(context.staff, { personId: visitor.personId, status: 'sent' });
    await eraseVisitor();
    expect(await context.staff.read(`/quotations/${quotation.id}`)).toEqual(quotation);
  });

  it('keeps the lead and its stage for the figures of the event', async () => {
    await eraseVisitor();
    expect(await context.manager.read(`/leads/${visitor.leadId}`)).toMatchObject({ stage: 'qualified' });
  });

  it('records a repeated erasure once', async () => {
    await eraseVisitor();
    await eraseVisitor();
    const entries = await context.admin.list('/audit-log');
    expect(entries.filter(({ personId }) => personId === visitor.personId)).toHaveLength(1);
  });

  it('removes a card photo that an edit had dropped', async () => {
    await context.staff.update(`/people/${visitor.personId}`, { cardImageUrl: null });
    await eraseVisitor();
    expect(await searchForVisitor()).toEqual([]);
  });

  it('removes the card photo of a second capture that was joined into the person', async () => {
    const cardImageUrl = await uploadPhoto(context.staff, visitor.photo);
    await createPerson(context.staff, { ...visitor.fields, cardImageUrl });
    await eraseVisitor();
    expect(await searchForVisitor()).toEqual([]);
  });

  it('removes the values and card photo of a merged duplicate', async () => {
    const cardImageUrl = await uploadPhoto(context.staff, visitor.photo);
    const duplicate = await createPerson(context.staff, { company: `${visitor.marker} Holding`, cardImageUrl });
    await context.manager.create(`/people/${visitor.personId}/merge`, { duplicateId: duplicate.id });
    await erasePerson(context.admin, duplicate.id);
    expect(await searchForVisitor()).toEqual([]);
  });

  it('keeps a card photo that was moved to somebody else', async () => {
    await createPerson(context.staff, { cardImageUrl: visitor.cardImageUrl });
    await context.staff.update(`/people/${visitor.personId}`, { cardImageUrl: null });
    await eraseVisitor();
    expect((await context.staff.get(visitor.cardImageUrl)).status).toBe(200);
  });

  it('covers the record that another team made of the same person', async () => {
    await captureAtOtherFair();
    await eraseVisitor();
    expect(await searchForVisitor()).toEqual([]);
  });

  it('covers a record that has the email only as an alternate value', async () => {
    const fair = await createFair(context.admin, ['newcomer']);
    const fields = { ...visitor.fields, eventId: fair.eventId, phone: '+905320000001' };
    await createPerson(context.newcomer, { ...fields, email: 'private@visitor.example' });
    await createPerson(context.newcomer, fields);
    await eraseVisitor();
    expect(await searchForVisitor()).toEqual([]);
  });

  it('covers a record whose phone has no country and other spacing', async () => {
    const fair = await createFair(context.admin, ['newcomer']);
    const fields = { ...visitor.fields, email: null, country: null };
    await createPerson(context.newcomer, { ...fields, eventId: fair.eventId, phone: '0532-1234567' });
    await context.staff.update(`/people/${visitor.personId}`, { phone: '0532 123 45 67', country: null });
    await eraseVisitor();
    expect(await searchForVisitor()).toEqual([]);
  });

  it('spares a record that matches only a value which a correction replaced', async () => {
    const namesake = await captureAtOtherFair();
    await context.newcomer.update(`/people/${namesake.id}`, { email: 'other@visitor.example', phone: null });
    await eraseVisitor();
    expect((await context.admin.get(`/people/${namesake.id}`)).status).toBe(200);
  });

  it('covers a record that matches only another record of the person', async () => {
    const fair = await createFair(context.admin, ['newcomer']);
    const phone = '+905320000002';
    await createPerson(context.newcomer, { ...visitor.fields, eventId: fair.eventId, phone });
    await createPerson(context.staff, { ...visitor.fields, email: null, phone });
    await eraseVisitor();
    expect(await searchForVisitor()).toEqual([]);
  });

  async function checkEarlierCapture(client, captureEventId) {
    const captures = [{ ...visitor.fields, id: 'capture', eventId: captureEventId, ageMs: 60 * 60_000 }];
    return (await client.create('/erasures/check', { captures })).erasedIds;
  }

  it('reports the erasure to a member of the event who checks an earlier capture', async () => {
    await eraseVisitor();
    expect(await checkEarlierCapture(context.staff, eventId)).toEqual(['capture']);
  });

  it('reports the erasure to a member of another event, whose capture would be refused', async () => {
    const fair = await createFair(context.admin, ['newcomer']);
    await eraseVisitor();
    expect(await checkEarlierCapture(context.newcomer, fair.eventId)).toEqual(['capture']);
  });

  it('hides the erasure from a user who can name no event', async () => {
    await eraseVisitor();
    expect(await checkEarlierCapture(context.newcomer, randomUUID())).toEqual([]);
  });

  it('hides the erasure from a check for an event that was created later', async () => {
    await eraseVisitor();
    const fair = await createFair(context.admin, ['newcomer']);
    expect(await checkEarlierCapture(context.newcomer, fair.eventId)).toEqual([]);
  });

  it('does not reveal the erasure through a backdated capture at an event that was created later', async () => {
    await eraseVisitor();
    const body = { ...visitor.fields, eventId: (await createFair(context.admin, ['newcomer'])).eventId };
    expect((await context.newcomer.post('/people', body, HOUR_OLD_WRITE)).status).toBe(201);
  });

  it('does not reveal the erasure through a capture that is forbidden anyway', async () => {
    await eraseVisitor();
    expect((await context.newcomer.post('/people', { ...visitor.fields, eventId }, HOUR_OLD_WRITE)).status).toBe(403);
  });

  it('spares a namesake who was marked as not the same', async () => {
    const namesake = await captureAtOtherFair();
    await context.admin.update(`/duplicates/${visitor.personId}/${namesake.id}`, { isDistinct: true });
    await eraseVisitor();
    expect((await context.admin.get(`/people/${namesake.id}`)).status).toBe(200);
  });

  it('spares a colleague with the same email and phone', async () => {
    const colleague = await createPerson(context.staff, { ...visitor.fields, firstName: 'Mert' });
    await eraseVisitor();
    expect((await context.staff.get(`/people/${colleague.id}`)).status).toBe(200);
  });

  it.each([
    ['a correction', (client) => client.put(`/people/${visitor.personId}`, visitor.fields)],
    ['a note', (client) => client.put(`/conversations/${visitor.conversationId}`, { generalNote: 'Late' })],
    ['a stage reason', (client) => client.post(`/leads/${visitor.leadId}/stage`, { stage: 'won', reason: 'Late' })],
    ['a follow-up', (client) => client.post('/followups', buildFollowUp({ leadId: visitor.leadId }))],
    ['a quotation', (client) => putQuotation(client, buildQuotation({ personId: visitor.personId }))],
  ])('refuses %s for the erased person', async (_description, sendWrite) => {
    await eraseVisitor();
    expect((await sendWrite(context.manager)).body.code).toBe('person_erased');
  });

  it.each([
    ['/people', (person) => ({ ...person, eventId })],
    ['/leads', (person) => ({ person, eventId })],
    ['/conversations', (person) => buildConversation({ person })],
  ])('refuses a capture at %s that precedes the erasure', async (path, buildBody) => {
    await eraseVisitor();
    const body = buildBody({ ...visitor.fields, id: randomUUID() });
    expect((await context.staff.post(path, body, HOUR_OLD_WRITE)).body.code).toBe('person_erased');
  });

  it('recognizes an earlier capture with another spelling and a national phone number', async () => {
    await eraseVisitor();
    const phone = visitor.fields.phone.replace('+90', '0');
    const body = { ...visitor.fields, eventId, firstName: 'ELİF', email: null, phone, country: 'TR' };
    expect((await context.staff.post('/people', body, HOUR_OLD_WRITE)).status).toBe(410);
  });

  it('recognizes an earlier capture whose phone has no country and other spacing', async () => {
    const fields = { ...visitor.fields, firstName: 'Deniz', email: null, country: null };
    await erasePerson(context.admin, (await createPerson(context.staff, { ...fields, phone: '0532 123 45 67' })).id);
    const body = { ...fields, eventId, phone: '0532-1234567' };
    expect((await context.staff.post('/people', body, HOUR_OLD_WRITE)).status).toBe(410);
  });

  it.each([
    ['+90 533 111 22 33', '0533 111 22 33', 410],
    ['0533 111 22 34', '+90 533 111 22 34', 410],
    ['+90 533 111 22 35', '+49 533 111 22 35', 201],
  ])('after erasing %s, answers an earlier capture of %s with %i', async (erasedPhone, phone, status) => {
    const fields = { firstName: 'Ece', lastName: 'Demir', company: 'Demir Dental', email: null };
    await erasePerson(context.admin, (await createPerson(context.staff, { ...fields, phone: erasedPhone })).id);
    expect((await context.staff.post('/people', { ...fields, eventId, phone }, HOUR_OLD_WRITE)).status).toBe(status);
  });

  it('accepts an earlier capture of a colleague with the same email', async () => {
    await eraseVisitor();
    const body = { ...visitor.fields, eventId, firstName: 'Mert' };
    expect((await context.staff.post('/people', body, HOUR_OLD_WRITE)).status).toBe(201);
  });

  it('accepts a new visit, without the earlier consent', async () => {
    await eraseVisitor();
    expect(await createPerson(context.staff, visitor.fields)).toMatchObject({ erasedAt: null, marketingConsent: null });
  });

  it.each([
    ['admin', 200],
    ['manager', 403],
  ])('answers %s with %i for reading a receipt', async (userName, status) => {
    await eraseVisitor();
    expect((await context[userName].get(`/erasures/${visitor.personId}`)).status).toBe(status);
  });

  it.each([
    ['admin', 200],
    ['manager', 403],
  ])('answers %s with %i for sending a receipt back', async (userName, status) => {
    await eraseVisitor();
    const path = `/erasures/${visitor.personId}`;
    expect((await context[userName].put(path, await context.admin.read(path))).status).toBe(status);
  });

  it.each([
    ['staff', 200],
    ['manager', 404],
  ])('answers %s with %i for removing an unused upload of staff', async (userName, status) => {
    const url = await uploadPhoto(context.staff, visitor.photo);
    expect((await context[userName].sendRequest('DELETE', url)).status).toBe(status);
  });

  it('refuses to remove an upload that a person refers to', async () => {
    expect((await context.manager.sendRequest('DELETE', visitor.cardImageUrl)).body.code).toBe('file_in_use');
  });
});
