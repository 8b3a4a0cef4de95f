import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { DEV_USERS } from '@/dev/accounts';
import { CONTACT_FIELDS } from '@/domain/people/schema';
import { buildExport } from '@/server/exports/buildExport';
import { commitChanges } from '@/server/feed/commit';
import { buildPerson, createConversation, createFair, createLead } from '../support/builders';
import { describeContract } from '../support/contract';
import { readCsvRows, readSheets } from '../support/exports';
import { createCompletedFollowUp, createFollowUp } from '../support/followUps';
import { importFile, readAttendees } from '../support/imports';
import { createQuotation } from '../support/quotations';
import { startTestServer } from '../support/testServer';

describeContract('event export', (context) => {
  let fair;
  beforeEach(async () => {
    fair = await createFair(context.admin, ['staff', 'manager']);
  });

  const requestExport = (client, query = { format: 'csv' }) => client.get(`/events/${fair.eventId}/export`, query);
  const downloadExport = (query) => context.manager.read(`/events/${fair.eventId}/export`, query);
  const downloadSheets = async (language = 'en') => readSheets(await downloadExport({ format: 'xlsx', language }));
  const downloadCsvRows = async () => readCsvRows(await downloadExport({ format: 'csv' }));
  const addLead = (fields = {}) => createLead(context.staff, { eventId: fair.eventId, person: buildPerson(fields) });
  const readAuditEntries = () =>
    context.store.find('auditEntries', { where: [{ field: 'eventId', equals: fair.eventId }] });

  it.each([
    ['manager', 200],
    ['admin', 200],
    ['staff', 403],
    ['anonymous', 401],
  ])('answers %s with %i', async (userName, expectedStatus) => {
    expect((await requestExport(context[userName])).status).toBe(expectedStatus);
  });

  it('has the contact data of a person who is merged while the export reads', async () => {
    const kept = await addLead({ lastName: 'Kept' });
    const duplicate = await addLead();
    const reader = {
      async find(collection, filter) {
        const records = await context.store.find(collection, filter);
        if (collection === 'leads') {
          await context.manager.create(`/people/${kept.personId}/merge`, { duplicateId: duplicate.personId });
        }
        return records;
      },
    };
    const file = await buildExport(reader, await context.manager.read(`/events/${fair.eventId}`), 'csv', 'en');
    expect(readCsvRows(file).map((row) => row['Last name'])).toEqual(['Kept', 'Kept']);
  });

  it('refuses a manager who is not a member of the event', async () => {
    fair = await createFair(context.admin, ['staff']);
    expect((await requestExport(context.manager)).status).toBe(403);
  });

  it.each([
    ['admin', 200],
    ['staff', 403],
  ])('answers %s with %i for an archived event', async (userName, expectedStatus) => {
    expect(await context.admin.update(`/events/${fair.eventId}`, { archived: true })).toMatchObject({ archived: true });
    expect((await requestExport(context[userName])).status).toBe(expectedStatus);
  });

  it('refuses an unknown event', async () => {
    expect((await context.admin.get(`/events/${randomUUID()}/export`)).status).toBe(404);
  });

  it('refuses an unknown format', async () => {
    expect((await requestExport(context.manager, { format: 'pdf' })).status).toBe(400);
  });

  it('records who exported, and no refused request', async () => {
    await requestExport(context.staff);
    await requestExport(context.manager);
    expect(await readAuditEntries()).toMatchObject([{ action: 'event_export', userId: DEV_USERS.manager.id }]);
  });

  it('writes every sheet of an empty event, in the requested language', async () => {
    expect(await downloadSheets('de')).toEqual({
      Leads: [],
      Gespräche: [],
      Aufgaben: [],
      Angebote: [],
      Angebotspositionen: [],
    });
  });

  it('leaves out the leads of other events', async () => {
    await createLead(context.staff);
    expect(await downloadCsvRows()).toEqual([]);
  });

  it('combines the interests and notes of all conversations of a lead', async () => {
    const { personId } = await addLead();
    for (const [day, interestAreas, generalNote] of [
      ['2026-05-06', ['two_stage'], 'Asks for "samples", twice'],
      ['2026-05-07', ['two_stage', 'oral_scanner'], 'Came back'],
    ]) {
      await createConversation(context.staff, {
        ...fair,
        personId,
        interestAreas,
        generalNote,
        createdAt: `${day}T08:00:00Z`,
      });
    }
    expect(await downloadCsvRows()).toMatchObject([
      {
        'Interest areas': 'Two Stage implants; Oral Scanner',
        'General note': 'Asks for "samples", twice\n\nCame back',
      },
    ]);
  });

  it('gives the open follow-up that is due first as the next step', async () => {
    const link = { eventId: fair.eventId, leadId: (await addLead()).id };
    await createFollowUp(context.staff, { ...link, title: 'Visit', dueAt: '2026-06-01T07:00:00Z' });
    await createFollowUp(context.staff, { ...link, title: 'Call', dueAt: '2026-05-11T07:00:00Z' });
    await createCompletedFollowUp(context.staff, { ...link, dueAt: '2026-05-10T07:00:00Z' });
    expect(await downloadCsvRows()).toMatchObject([
      { 'Next step': 'Call', 'Next step due': '2026-05-11T10:00:00+03:00' },
    ]);
  });

  it("writes a time as a date cell in the event's time zone", async () => {
    await createConversation(context.staff, { ...fair, createdAt: '2026-05-06T22:30:00Z' });
    expect((await downloadSheets()).Conversations).toMatchObject([
      { 'Time (Europe/Istanbul)': new Date('2026-05-07T01:30:00Z') },
    ]);
  });

  it('writes quantities and amounts as number cells', async () => {
    await createQuotation(context.staff, { eventId: fair.eventId, personId: (await addLead()).personId });
    expect(await downloadSheets()).toMatchObject({
      Quotes: [{ Total: 360 }],
      'Quote lines': [{ Quantity: 4, 'Unit price': 100, 'Before discount': 400, 'Discount %': 10 }],
    });
  });

  it('keeps a phone number and a formula as text in the workbook', async () => {
    await addLead({ phone: '+905321110001', company: '=1+1' });
    expect((await downloadSheets()).Leads).toMatchObject([{ Phone: '+905321110001', Company: '=1+1' }]);
  });

  it('writes a phone number unchanged in the CSV file', async () => {
    await addLead({ phone: '+905321110002' });
    expect(await downloadCsvRows()).toMatchObject([{ Phone: '+905321110002' }]);
  });

  it.each(['=1+1', '+SUM(1)', '-1+1', '@SUM(1)'])('marks %s as text in the CSV file', async (company) => {
    await addLead({ company });
    expect(await downloadCsvRows()).toMatchObject([{ Company: `'${company}` }]);
  });

  it('keeps the lead of an erased person in the workbook only', async () => {
    await addLead();
    const [{ badgeIds: _badgeIds, ...person }] = await readAttendees(context.store, fair.eventId);
    await commitChanges(context.store, (changes) => changes.put('people', { ...person, erasedAt: person.createdAt }));
    expect((await downloadSheets()).Leads).toMatchObject([{ 'Last name': 'Erased person', Email: null }]);
    expect(await downloadCsvRows()).toEqual([]);
  });

  describe.each(['csv', 'xlsx'])('importing the %s file', (format) => {
    async function readPeople(store, eventId = undefined) {
      return (await readAttendees(store, eventId)).map((person) => ({
        contact: CONTACT_FIELDS.map((field) => person[field]),
        badgeIds: person.badgeIds,
        isPrivacyNoticeGiven: person.privacyNotice !== null,
        hasMarketingConsent: person.marketingConsent !== null,
      }));
    }

    beforeEach(async () => {
      await addLead({
        firstName: 'İpek',
        lastName: 'Işık',
        phone: '+905321234567',
        country: 'TR',
        badgeId: '00231',
        isPrivacyNoticeGiven: true,
        hasMarketingConsent: true,
      });
      await addLead({
        firstName: 'Jörg',
        company: '=Weiß, "Köhler"; Co.',
        jobTitle: '@Einkauf',
        email: null,
        phone: '0221 123456',
      });
      await addLead({ firstName: 'Layla', company: '-', country: 'AE' });
    });

    it('adds the same people to another event', async () => {
      const { eventId } = await createFair(context.admin, []);
      const expectedPeople = await readPeople(context.store, fair.eventId);
      await importFile(context.admin, 'people', await downloadExport({ format }), { eventId });
      expect(await readPeople(context.store, eventId)).toEqual(expectedPeople);
    });

    it.for(['en', 'tr', 'de'])('in %s recreates the people on another server', async (language, { onTestFinished }) => {
      const otherServer = await startTestServer({ storeKind: 'memory' });
      onTestFinished(() => otherServer.stop());
      await importFile(await otherServer.signIn('admin'), 'people', await downloadExport({ format, language }));
      expect(await readPeople(otherServer.store)).toEqual(await readPeople(context.store, fair.eventId));
    });
  });
});
