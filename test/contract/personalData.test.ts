import { strFromU8, unzipSync } from 'fflate';
import { beforeEach, expect, it } from 'vitest';
import { DEV_USERS } from '@/dev/accounts';
import { createConversation, createFair, createPerson } from '../support/builders';
import { describeContract } from '../support/contract';
import { createMarkedVisitor, erasePerson } from '../support/personalData';

describeContract('personal data', (context) => {
  let visitor;
  beforeEach(async () => {
    visitor = await createMarkedVisitor(context.manager);
  });
  const exportVisitor = async (query = {}) =>
    unzipSync(await context.admin.read(`/people/${visitor.personId}/export`, query));
  const searchPeople = async (q) => (await context.admin.list('/personal-data', { q })).map(({ id }) => id);

  it.each(['/personal-data', '/personal-data/:id', '/people/:id/export', '/audit-log'])(
    'serves %s to administrators only',
    async (path) => {
      const clients = [context.admin, context.manager, context.staff];
      const responses = await Promise.all(clients.map((client) => client.get(path.replace(':id', visitor.personId))));
      expect(responses.map(({ status }) => status)).toEqual([200, 403, 403]);
    },
  );

  it('searches the people of every event', async () => {
    const { eventId } = await createFair(context.admin, ['newcomer']);
    const other = await createPerson(context.newcomer, { eventId, firstName: 'Mert', lastName: visitor.marker });
    expect(await searchPeople(visitor.marker)).toEqual([visitor.personId, other.id]);
  });

  it('finds a person by their national phone number', async () => {
    expect(await searchPeople(visitor.fields.phone.replace('+90532', '0532 '))).toEqual([visitor.personId]);
  });

  it('does not list an erased person', async () => {
    await erasePerson(context.admin, visitor.personId);
    expect(await searchPeople('')).not.toContain(visitor.personId);
  });

  it('counts what is stored about a person', async () => {
    const [{ activities }] = await context.admin.list(`/personal-data/${visitor.personId}`);
    expect(activities).toMatchObject([
      {
        leadStage: 'qualified',
        conversationCount: 1,
        followUpCount: 1,
        unsentQuotationCount: 1,
        sentQuotationCount: 0,
      },
    ]);
  });

  it('exports the records of one person from every event', async () => {
    const { personId, marker } = visitor;
    await createConversation(context.admin, { ...(await createFair(context.admin, [])), personId, person: undefined });
    expect(JSON.parse(strFromU8((await exportVisitor())['data.json']))).toMatchObject({
      people: [visitor.fields],
      conversations: [{ topics: [marker] }, { personId }],
      leads: [{ id: visitor.leadId }],
      followUps: [{ title: `Call ${marker}` }],
      quotations: [{ generalNote: `For ${marker}` }],
    });
  });

  it('exports the card photo', async () => {
    expect(Buffer.from((await exportVisitor())['card-1.jpeg'])).toEqual(visitor.photo);
  });

  it('writes the report in the requested language', async () => {
    const report = strFromU8((await exportVisitor({ language: 'de' }))['report.txt']);
    expect(report).toContain(`Nachname: ${visitor.marker}`);
  });

  it('logs who merged, exported and erased, newest first and without the erased name', async () => {
    const { personId } = visitor;
    await context.manager.create(`/people/${personId}/merge`, { duplicateId: (await createPerson(context.staff)).id });
    context.clock.offsetMs = 1000;
    await exportVisitor();
    context.clock.offsetMs = 2000;
    await erasePerson(context.admin, personId);
    const entries = await context.admin.list('/audit-log');
    expect(entries.filter((entry) => entry.personId === personId)).toMatchObject([
      { action: 'erasure', userId: DEV_USERS.admin.id, personName: null },
      { action: 'person_export', userId: DEV_USERS.admin.id, personName: null },
      { action: 'merge', userId: DEV_USERS.manager.id, personName: null },
    ]);
  });

  it('names an exported person in the log', async () => {
    await exportVisitor();
    const entries = await context.admin.list('/audit-log');
    expect(entries.map(({ personName }) => personName)).toContain(`Elif ${visitor.marker}`);
  });
});
