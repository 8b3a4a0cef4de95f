import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { commitChanges } from '@/server/feed/commit';
import { createConversation, createFair, createPerson } from '../support/builders';
import { describeContract } from '../support/contract';
import { buildCsv, importFile, PEOPLE_ROWS, previewFile, readAttendees } from '../support/imports';

describeContract('people import', (context) => {
  let eventId;
  let email;
  beforeEach(async () => {
    ({ eventId } = await createFair(context.admin, ['staff']));
    email = `${randomUUID()}@visitor.example`;
  });

  const buildRow = (cells = {}) => ({ Name: 'Elif Aydın', Company: 'Aydın Dental', Email: email, ...cells });
  const previewRows = (...rows) => previewFile(context.admin, 'people', buildCsv(rows), { eventId });
  const importRows = (...rows) => importFile(context.admin, 'people', buildCsv(rows), { eventId });
  const postBatch = (items) => context.admin.create('/imports/people/batches', { eventId, items });
  const createAttendee = (fields = {}) => createPerson(context.staff, { eventId, email, ...fields });
  const readPeople = () => readAttendees(context.store, eventId);

  it('shows imported people to the team of the event only', async () => {
    await importRows(buildRow());
    expect(await context.staff.list('/people', { eventId, q: 'aydin' })).toMatchObject([{ email }]);
    expect((await context.newcomer.get('/people', { eventId })).status).toBe(403);
  });

  it('changes nothing for the same file a second time', async () => {
    await importRows(...PEOPLE_ROWS);
    expect(await previewRows(...PEOPLE_ROWS)).toMatchObject({ counts: { unchanged: 3 }, batches: [] });
  });

  it('changes nothing for the same batch a second time', async () => {
    const { batches } = await importRows(buildRow({ Badge: '7' }));
    const peopleBefore = await readPeople();
    expect(await postBatch(batches[0])).toEqual({ added: 0, updated: 0, unchanged: 1, skipped: 0 });
    expect(await readPeople()).toEqual(peopleBefore);
  });

  it('updates the same person and shows the change', async () => {
    const { id } = await createAttendee();
    const { entries } = await importRows(buildRow({ Name: 'ELIF AYDIN', Company: 'Ege Diş' }));
    expect(entries).toMatchObject([{ outcome: 'updated', notes: ['Company: Aydın Dental → Ege Diş'] }]);
    expect(await readPeople()).toMatchObject([{ id, lastName: 'Aydın', company: 'Ege Diş' }]);
  });

  it.each([
    ['empty cells', { Company: '', 'Job title': ' ', Phone: '', Country: '', 'Marketing consent': '' }],
    ['placeholders', { Company: '-', 'Job title': 'n/a', Phone: '-' }],
    ['another spelling', { Company: 'AYDIN DENTAL' }],
    ['a national notation of the phone', { Phone: '0532 765 43 21' }],
    ['a No for a recorded consent', { 'Marketing consent': 'No' }],
  ])('keeps the stored values for %s', async (_description, cells) => {
    const person = await createAttendee({
      jobTitle: 'Owner',
      phone: '+905327654321',
      hasMarketingConsent: true,
      lastName: email,
    });
    await importRows(buildRow({ Name: `Elif ${email}`, ...cells }));
    expect(await readPeople()).toMatchObject([person]);
  });

  it('links a person of another event instead of copying them', async () => {
    const { version, ...person } = await createPerson(context.staff, { email });
    await importRows(buildRow());
    expect(await readPeople()).toMatchObject([person]);
  });

  it('matches a person whose only contact is a phone that was stored as typed', async () => {
    await createAttendee({ email: null, phone: '905329998877' });
    expect((await previewRows(buildRow({ Email: '', Phone: '905329998877' }))).counts.unchanged).toBe(1);
  });

  it('matches a person by the name of a duplicate that was merged into them', async () => {
    const [kept, duplicate] = [await createAttendee({ lastName: 'Kaya' }), await createAttendee()];
    await context.admin.create(`/people/${kept.id}/merge`, { duplicateId: duplicate.id });
    expect((await previewRows(buildRow())).counts.unchanged).toBe(1);
  });

  it('keeps two people with a shared address apart', async () => {
    await importRows(buildRow(), buildRow({ Name: 'Kerem Aydın' }));
    expect(await readPeople()).toMatchObject([{ firstName: 'Elif' }, { firstName: 'Kerem' }]);
  });

  it('finds a person with a new address by name and badge', async () => {
    const { id } = await createAttendee({ badgeId: 'B-1' });
    await importRows(buildRow({ Email: `new.${email}`, Badge: 'B-1 | B-2' }));
    expect(await readPeople()).toMatchObject([{ id, email: `new.${email}`, badgeIds: ['B-1', 'B-2'] }]);
  });

  it('skips a row with the badge of another person', async () => {
    const { entries } = await previewRows(buildRow({ Badge: '7' }), buildRow({ Name: 'Kerem Er', Badge: '7' }));
    expect(entries[1].notes).toEqual(['Badge ID “7”: This badge belongs to Elif Aydın.']);
  });

  it('skips the second row of one person', async () => {
    const { entries } = await previewRows(buildRow(), buildRow({ Company: 'Ege Diş' }));
    expect(entries[1]).toMatchObject({ outcome: 'skipped', notes: ['This is the same person as in row 2.'] });
  });

  it.each([
    [{ Email: 'elif@' }, 'Email: This is not a complete email address.'],
    [{ Email: '' }, 'Email: Enter an email address or a phone number.'],
    [{ Company: '' }, 'Company: This is required.'],
    [{ Name: 'Aydın' }, 'First name: This is required.'],
    [{ Country: 'Atlantis' }, 'Country “Atlantis”: This country is unknown.'],
    [{ Phone: '9,05321E+11' }, 'Phone “9,05321E+11”: The spreadsheet rounded this number'],
    [{ 'Marketing consent': 'maybe' }, 'Marketing consent “maybe”: Write Yes or No.'],
    [{ Company: 'M\uFFFDller' }, 'Some letters cannot be read.'],
    [{ Company: '#N/A' }, 'The formula in this cell failed.'],
    [{ Company: '#DEĞER!' }, 'The formula in this cell failed.'],
  ])('skips a row with %o and gives the reason', async (cells, reason) => {
    const { entries } = await previewRows(buildRow(cells));
    expect(entries).toMatchObject([{ rowNumber: 2, outcome: 'skipped', notes: [expect.stringContaining(reason)] }]);
  });

  it('counts titles and empty rows in row numbers', async () => {
    const { entries } = await previewRows(['Visitors'], [], ['Name', 'Email'], [], ['Elif Aydın', email]);
    expect(entries).toMatchObject([{ rowNumber: 5 }]);
  });

  it.each([
    [{ Name: 'Prof. Dr. Anna Maria von Berg' }, { firstName: 'Anna Maria', lastName: 'von Berg' }],
    [{ Name: 'Aydın, Elif Su' }, { firstName: 'Elif Su', lastName: 'Aydın' }],
    [{ Country: 'ALMANYA' }, { country: 'DE' }],
    [{ Country: 'Tuerkei' }, { country: 'TR' }],
    [{ Country: 'United Kingdom' }, { country: 'GB' }],
    [{ Country: 'aut' }, { country: 'AT' }],
    [{ Phone: '5321110001', Country: 'TR' }, { phone: '+905321110001' }],
    [{ Phone: '905321110002' }, { phone: '+905321110002' }],
    [{ Phone: '15123456789' }, { phone: '15123456789' }],
    [
      { Phone: "'+905321110003", Company: "'=Dent" },
      { phone: '+905321110003', company: '=Dent' },
    ],
    [{ Phone: '', Mobile: '+905321110004' }, { phone: '+905321110004' }],
  ])('reads %o as %o', async (cells, expectedFields) => {
    await importRows(buildRow(cells));
    expect(await readPeople()).toMatchObject([expectedFields]);
  });

  it('joins a person who was captured between the preview and the run', async () => {
    const { batches } = await previewRows(buildRow({ Badge: '7' }));
    const { id } = await createAttendee({ jobTitle: 'Owner' });
    await postBatch(batches[0]);
    expect(await readPeople()).toMatchObject([{ id, jobTitle: 'Owner', badgeIds: ['7'] }]);
  });

  it('follows an id that was joined into another person', async () => {
    const { id } = await createAttendee();
    const joinedId = randomUUID();
    await createAttendee({ id: joinedId });
    await postBatch([{ id: joinedId, firstName: 'Elif', lastName: 'Aydın', jobTitle: 'Owner' }]);
    expect(await readPeople()).toMatchObject([{ id, jobTitle: 'Owner' }]);
  });

  it('does not restore a person who was erased between the preview and the run', async () => {
    const person = await createAttendee();
    const { batches } = await previewRows(buildRow({ Company: 'Ege Diş' }));
    const erasedPerson = { ...person, email: null, erasedAt: new Date().toISOString() };
    await commitChanges(context.store, (changes) => changes.put('people', erasedPerson));
    expect((await postBatch(batches[0])).skipped).toBe(1);
    expect(await readPeople()).toMatchObject([{ email: null }]);
  });

  it('commits a long list in batches, between which a phone saves', async () => {
    const rows = Array.from({ length: 250 }, (_, index) => buildRow({ Email: `${index}.${email}` }));
    const { batches } = await previewRows(...rows);
    await postBatch(batches[0]);
    const { version } = await createConversation(context.staff);
    await postBatch(batches[1]);
    const versions = (await readPeople()).map((person) => person.version);
    expect([versions.length, versions.filter((personVersion) => personVersion > version).length]).toEqual([250, 50]);
  });
});
