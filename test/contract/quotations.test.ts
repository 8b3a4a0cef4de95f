import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { WRITE_TIME_HEADER } from '@/domain/protocol/http';
import { quotationSchema } from '@/domain/quotations/schema';
import { createFair, createLead, createPerson, eventId } from '../support/builders';
import { describeContract } from '../support/contract';
import { buildLine, buildQuotation, buildSection, createQuotation, putQuotation } from '../support/quotations';

const buildEdit = ({ clientRequestId, personId }, fields) => buildQuotation({ clientRequestId, personId, ...fields });
const buildRevision = ({ id, personId, number, revision }) =>
  buildQuotation({ personId, number, parentId: id, revision: revision + 1 });

/** The start of the current year at the sample fair, when it was still 31 December in UTC. */
const getNewYearInBerlin = () => `${new Date().getUTCFullYear()}-01-01T00:00:00+01:00`;

describeContract('quotations', (context) => {
  const listByPerson = (personId) => context.manager.list('/quotations', { eventId, personId });

  it('creates a quotation from the basic fields alone', async () => {
    const { id } = await createQuotation(context.staff);
    expect(quotationSchema.strict().parse(await context.manager.read(`/quotations/${id}`))).toMatchObject({
      number: expect.stringMatching(/^Q\d\d-0000-\d{3}$/),
      revision: 1,
      total: 360,
      buyer: { company: 'Aydın Dental' },
      sections: [buildSection()],
    });
  });

  it("dates a quotation in the event's time zone", async () => {
    const { id: personId } = await createPerson(context.staff);
    const quotation = buildQuotation({ personId });
    const headers = { [WRITE_TIME_HEADER]: getNewYearInBerlin() };
    const { body } = await context.staff.sendRequest(
      'PUT',
      `/quotations/${quotation.clientRequestId}`,
      quotation,
      headers,
    );
    expect(body.issuedOn).toBe(`${new Date().getUTCFullYear()}-01-01`);
  });

  it('forbids a quotation at the event of others', async () => {
    const { id: personId } = await createPerson(context.staff);
    expect((await putQuotation(context.newcomer, buildQuotation({ personId }))).status).toBe(403);
  });

  it('forbids listing the quotations of others', async () => {
    expect((await context.newcomer.get('/quotations', { eventId })).status).toBe(403);
  });

  it('hides a quotation from a user outside its event', async () => {
    const { id } = await createQuotation(context.staff);
    expect((await context.newcomer.get(`/quotations/${id}`)).status).toBe(404);
  });

  it('refuses to move a quotation to another event', async () => {
    const quotation = await createQuotation(context.staff);
    const otherFair = await createFair(context.admin, ['staff']);
    expect((await putQuotation(context.staff, buildEdit(quotation, otherFair))).status).toBe(409);
  });

  it('ignores the total of the request', async () => {
    expect((await createQuotation(context.staff, { total: 1 })).total).toBe(360);
  });

  it.each([
    ['recomputes the quantity of a line with a rule', { ruleType: 'perKit', factor: 3 }, 12],
    ['keeps the quantity of a line without a rule', {}, 0],
    ['keeps a manual quantity of 0', { ruleType: 'perKit', factor: 3, qtyManual: true }, 0],
  ])('%s', async (_title, fields, expectedQuantity) => {
    const sections = [buildSection({ lines: [buildLine({ qty: 0, ...fields })] })];
    expect((await createQuotation(context.staff, { sections })).sections[0].lines[0].qty).toBe(expectedQuantity);
  });

  it('writes one record for concurrent requests with one clientRequestId', async () => {
    const quotation = buildQuotation({ personId: (await createPerson(context.staff)).id });
    const responses = await Promise.all(Array.from({ length: 8 }, () => putQuotation(context.staff, quotation)));
    const records = await listByPerson(quotation.personId);
    expect(records).toHaveLength(1);
    expect(responses.map(({ body }) => body.number)).toEqual(Array(8).fill(records[0].number));
  });

  it('issues distinct numbers to concurrent quotations', async () => {
    const quotations = await Promise.all(Array.from({ length: 8 }, () => createQuotation(context.staff)));
    expect(new Set(quotations.map(({ number }) => number)).size).toBe(8);
  });

  it('accepts a number that is already in use', async () => {
    const { number } = await createQuotation(context.staff);
    expect(await createQuotation(context.staff, { number })).toMatchObject({ number, revision: 1 });
  });

  it('issues a number in place of an unusable one', async () => {
    expect((await createQuotation(context.staff, { number: 'Q'.repeat(500) })).number).toMatch(/-0000-/);
  });

  it('keeps the number when an edit sends another', async () => {
    const quotation = await createQuotation(context.staff);
    const { body } = await putQuotation(context.staff, buildEdit(quotation, { number: 'Other' }));
    expect(body.number).toBe(quotation.number);
  });

  it.each([
    ['staff', 'staff', 200],
    ['manager', 'staff', 200],
    ['staff', 'manager', 403],
  ])('answers an edit by %s of a quotation by %s with %i', async (editor, author, expectedStatus) => {
    const edit = buildEdit(await createQuotation(context[author]), { generalNote: 'Edited' });
    expect((await putQuotation(context[editor], edit)).status).toBe(expectedStatus);
  });

  it('accepts its own answer as an edit', async () => {
    const quotation = await createQuotation(context.staff);
    const { body } = await putQuotation(context.staff, { ...quotation, status: 'sent' });
    expect(body).toMatchObject({ id: quotation.id, status: 'sent', sections: quotation.sections });
  });

  it('keeps the installation of a revision when only its status changes', async () => {
    const quotation = await createQuotation(context.staff, { installationCode: 'BBBB' });
    const { body } = await putQuotation(context.staff, buildEdit(quotation, { status: 'sent' }));
    expect(body.installationCode).toBe('BBBB');
  });

  it('refuses to change a sent quotation', async () => {
    const quotation = await createQuotation(context.staff, { status: 'sent' });
    const { body } = await putQuotation(context.manager, buildEdit(quotation, { generalNote: 'Edited' }));
    expect(body.code).toBe('quotation_sent');
  });

  it('keeps a quotation sent when its earlier save is repeated', async () => {
    const quotation = await createQuotation(context.staff, { status: 'sent' });
    expect((await putQuotation(context.staff, buildEdit(quotation, { status: 'saved' }))).body.status).toBe('sent');
  });

  it('refuses to turn a saved quotation into a draft', async () => {
    const edit = buildEdit(await createQuotation(context.staff), { status: 'draft', generalNote: 'Edited' });
    expect((await putQuotation(context.staff, edit)).body.code).toBe('quotation_saved');
  });

  it('keeps a quotation saved when the save of its draft is repeated', async () => {
    const edit = buildEdit(await createQuotation(context.staff), { status: 'draft' });
    expect((await putQuotation(context.staff, edit)).body.status).toBe('saved');
  });

  it('forbids staff to change the note of a colleague while marking as sent', async () => {
    const edit = buildEdit(await createQuotation(context.manager), { status: 'sent', generalNote: 'Edited' });
    expect((await putQuotation(context.staff, edit)).status).toBe(403);
  });

  it('forbids staff to move the quotation of a colleague to a namesake while marking as sent', async () => {
    const contact = { firstName: 'Namesake', email: '', phone: '+49 171 2345678' };
    const { id: personId } = await createPerson(context.staff, { ...contact, phone: '+49 171 8765432' });
    const quotation = await createQuotation(context.manager, {
      personId: (await createPerson(context.staff, contact)).id,
    });
    await context.staff.update(`/people/${personId}`, contact);
    expect((await putQuotation(context.staff, { ...quotation, personId, status: 'sent' })).status).toBe(403);
  });

  it('forbids staff to mark the draft of a colleague as sent', async () => {
    const draft = await createQuotation(context.manager, { status: 'draft' });
    expect((await putQuotation(context.staff, { ...draft, status: 'sent' })).status).toBe(403);
  });

  it('refuses a revision for another person', async () => {
    const parent = await createQuotation(context.staff);
    const { id: personId } = await createPerson(context.staff);
    const { body } = await putQuotation(context.staff, { ...buildRevision(parent), personId });
    expect(Object.keys(body.fields)).toEqual(['personId']);
  });

  it('refuses to move one of several revisions to another person', async () => {
    const parent = await createQuotation(context.staff);
    await putQuotation(context.staff, buildRevision(parent));
    const { id: personId } = await createPerson(context.staff);
    const { body } = await putQuotation(context.staff, buildEdit(parent, { personId }));
    expect(Object.keys(body.fields)).toEqual(['personId']);
  });

  it('accepts a revision for a person who was merged meanwhile', async () => {
    const parent = await createQuotation(context.staff);
    const { id: personId } = await createPerson(context.staff);
    await context.manager.create(`/people/${personId}/merge`, { duplicateId: parent.personId });
    expect((await putQuotation(context.staff, buildRevision(parent))).body).toMatchObject({ personId, revision: 2 });
  });

  it('keeps the person of the parent for a queued revision that names another', async () => {
    const parent = await createQuotation(context.staff);
    const { id: personId } = await createPerson(context.staff);
    const { body } = await putQuotation(context.staff, { ...buildRevision(parent), personId, editId: randomUUID() });
    expect(body).toMatchObject({ personId: parent.personId, revision: 2 });
  });

  it('lets staff revise the sent quotation of a colleague', async () => {
    const parent = await createQuotation(context.manager, { status: 'sent' });
    await putQuotation(context.staff, buildRevision(parent));
    expect(await listByPerson(parent.personId)).toMatchObject([
      { number: parent.number, revision: 2, parentId: parent.id },
      parent,
    ]);
  });

  it('refuses to revise a quotation of another event', async () => {
    const parent = await createQuotation(context.staff);
    const otherFair = await createFair(context.admin, ['staff']);
    const { body } = await putQuotation(context.staff, { ...buildRevision(parent), ...otherFair });
    expect(Object.keys(body.fields)).toEqual(['parentId']);
  });

  it('gives the second revision of one parent the next revision number', async () => {
    const parent = await createQuotation(context.staff);
    await putQuotation(context.staff, buildRevision(parent));
    expect((await putQuotation(context.manager, buildRevision(parent))).body.revision).toBe(3);
  });

  it('keeps the buyer and terms of the first save', async () => {
    const quotation = await createQuotation(context.staff);
    await context.staff.update(`/people/${quotation.personId}`, { company: 'Renamed' });
    await context.admin.update('/company', { terms: { tr: 'Yeni', en: 'New', de: 'Neu' } });
    const { body } = await putQuotation(context.staff, buildEdit(quotation, { generalNote: 'Edited' }));
    expect(body).toMatchObject({ buyer: quotation.buyer, terms: quotation.terms });
  });

  it('takes the buyer from personId when its own answer is sent back with another one', async () => {
    const quotation = await createQuotation(context.staff);
    const { id: personId } = await createPerson(context.staff, { company: 'Another Clinic' });
    expect((await putQuotation(context.staff, { ...quotation, personId })).body.buyer.company).toBe('Another Clinic');
  });

  it('keeps the buyer that a device printed', async () => {
    const { personId, buyer } = await createQuotation(context.staff);
    await context.staff.update(`/people/${personId}`, { company: 'Renamed' });
    expect((await createQuotation(context.staff, { personId, buyer, editId: randomUUID() })).buyer).toEqual(buyer);
  });

  it('gives a revision the language of its parent by default', async () => {
    const parent = await createQuotation(context.staff, { language: 'de' });
    expect((await putQuotation(context.staff, buildRevision(parent))).body.language).toBe('de');
  });

  it('counts as activity of the lead', async () => {
    const { personId } = await createLead(context.staff);
    context.clock.offsetMs = 60_000;
    const { leadId, updatedAt } = await createQuotation(context.staff, { personId });
    const [lead] = await context.store.find('leads', { where: [{ field: 'id', equals: leadId }] });
    expect(lead.lastActivityAt).toBe(updatedAt);
  });

  it('finds a quotation by its buyer and number', async () => {
    const { id: personId } = await createPerson(context.staff, { lastName: 'Işıkçı' });
    const { id, number } = await createQuotation(context.staff, { personId });
    expect(await context.staff.list('/quotations', { eventId, q: `isikci ${number}` })).toMatchObject([{ id }]);
  });

  const largestLine = buildLine({ qty: 100_000, unitPrice: 10_000_000 });
  it.each([
    ['a negative quantity', { lines: [buildLine({ qty: -1 })] }, 'sections.0.lines.0.qty'],
    ['letters in a price', { lines: [buildLine({ unitPrice: '12a' })] }, 'sections.0.lines.0.unitPrice'],
    ['a price past the limit', { lines: [buildLine({ unitPrice: 1e21 })] }, 'sections.0.lines.0.unitPrice'],
    ['a discount over 100', { discountPct: 100.01 }, 'sections.0.discountPct'],
    ['a fractional main quantity', { mainQty: 1.5 }, 'sections.0.mainQty'],
    ['too many lines', { lines: Array(101).fill(buildLine()) }, 'sections.0.lines'],
    ['incomplete shares', { lines: [buildLine({ ruleType: 'share', factor: 0.75 })] }, 'sections.0.lines'],
    ['amounts past the limit', { lines: [largestLine, largestLine] }, 'sections'],
    [
      'amounts that the rules take past the limit',
      { mainQty: 100_000, lines: Array(2).fill({ ...largestLine, qty: 0, ruleType: 'perKit', factor: 1 }) },
      'sections',
    ],
    [
      'a rule quantity past the limit',
      { mainQty: 100_000, lines: [buildLine({ ruleType: 'perKit', factor: 2 })] },
      'sections.0.mainQty',
    ],
  ])('refuses %s', async (_title, fields, expectedPath) => {
    const quotation = buildQuotation({ personId: randomUUID(), sections: [buildSection(fields)] });
    expect(Object.keys((await putQuotation(context.staff, quotation)).body.fields)).toEqual([expectedPath]);
  });
});
