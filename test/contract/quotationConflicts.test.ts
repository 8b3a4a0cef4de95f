import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { saveQuotation } from '@/domain/quotations/commands';
import { pickLatestRevisions } from '@/domain/quotations/revisions';
import { getRevisionLabel } from '@/domain/quotations/schema';
import { createPerson, eventId } from '../support/builders';
import { describeContract } from '../support/contract';
import { buildQuotation, createQuotation, putQuotation } from '../support/quotations';
import { buildEditDraft, FORBIDDEN_RESPONSE, openTestDevice } from '../support/testDevice';

const FROM_FIRST_DEVICE = { number: 'Q27-AAAA-001', installationCode: 'AAAA' };

/** The next save after the record or the earlier save `base`. */
function buildEdit(base, fields) {
  const { editIds = [...(base.baseEditIds ?? []), base.editId], ...document } = base;
  return { ...document, editId: randomUUID(), baseEditIds: editIds, ...fields };
}

function buildRevision(parent, fields) {
  return buildEdit(parent, {
    clientRequestId: randomUUID(),
    baseEditIds: [],
    parentId: parent.id,
    parentEditId: parent.editIds.at(-1),
    ...fields,
  });
}

/** Queues a save and returns the record as the device then shows it. */
async function queueSave(device, input) {
  const { recordId } = await device.submit(saveQuotation, input);
  return device.engine.records.get('quotations', recordId);
}

describeContract('quotations on devices that are apart', (context) => {
  const listRecords = ({ personId }) => context.manager.list('/quotations', { eventId, personId });
  const listSummaries = async (quotation) =>
    (await listRecords(quotation))
      .map((record) => `${getRevisionLabel(record)} ${record.status} ${record.generalNote}`)
      .sort();

  async function openSharedQuotation() {
    const quotation = await createQuotation(context.staff, { ...FROM_FIRST_DEVICE, generalNote: 'original' });
    const first = await openTestDevice(context, 'staff');
    const second = await openTestDevice(context, 'manager');
    return { quotation, first, second, syncInOrder: () => first.sync().then(() => second.sync()) };
  }

  async function buildCreation() {
    const { id: personId } = await createPerson(context.staff);
    return buildQuotation({ ...FROM_FIRST_DEVICE, personId, editId: randomUUID() });
  }

  it('stores a queued save, edit and sending as one record', async () => {
    const creation = await buildCreation();
    const device = await openTestDevice(context, 'staff');
    const edited = await queueSave(device, buildEdit(await queueSave(device, creation), { generalNote: 'edited' }));
    await queueSave(device, buildEdit(edited, { status: 'sent' }));
    await device.sync();
    expect(await listSummaries(creation)).toEqual(['1 sent edited']);
  });

  it('keeps both revisions of one quotation', async () => {
    const { quotation, first, second, syncInOrder } = await openSharedQuotation();
    await queueSave(first, buildRevision(quotation, { generalNote: 'first' }));
    await queueSave(second, buildRevision(quotation, { generalNote: 'second', installationCode: 'BBBB' }));
    await syncInOrder();
    expect(await listSummaries(quotation)).toEqual(['1 saved original', '2 saved first', '2-BBBB saved second']);
  });

  it('keeps the labels of parallel revisions distinct when one installation edits both', async () => {
    const quotation = await createQuotation(context.staff, { ...FROM_FIRST_DEVICE, generalNote: 'original' });
    const { body: revision } = await putQuotation(context.staff, buildRevision(quotation, { generalNote: 'first' }));
    await putQuotation(context.manager, buildRevision(quotation, { generalNote: 'second', installationCode: 'BBBB' }));
    await putQuotation(context.manager, buildEdit(revision, { generalNote: 'edited', installationCode: 'BBBB' }));
    expect(await listSummaries(quotation)).toEqual(['1 saved original', '2 saved edited', '2-BBBB saved second']);
  });

  it('keeps one record when a request is repeated before a queued edit arrives', async () => {
    const { quotation, first } = await openSharedQuotation();
    await queueSave(first, buildEdit(quotation, { generalNote: 'edited' }));
    await putQuotation(context.staff, quotation);
    await first.sync();
    expect(await listSummaries(quotation)).toEqual(['1 saved edited']);
  });

  it('applies the rest of a chain to the record that its first edit diverged into', async () => {
    const { quotation, first, second, syncInOrder } = await openSharedQuotation();
    await queueSave(first, buildEdit(quotation, { generalNote: 'first' }));
    const edited = await queueSave(second, buildEdit(quotation, { generalNote: 'second', installationCode: 'BBBB' }));
    await queueSave(second, buildEdit(edited, { status: 'sent' }));
    await syncInOrder();
    expect(await listSummaries(quotation)).toEqual(['1 saved first', '1-BBBB sent second']);
  });

  it('keeps an edit of a quotation that was sent meanwhile', async () => {
    const { quotation, first, second, syncInOrder } = await openSharedQuotation();
    await queueSave(first, buildEdit(quotation, { status: 'sent' }));
    await queueSave(second, buildEdit(quotation, { generalNote: 'second', installationCode: 'BBBB' }));
    await syncInOrder();
    expect(await listSummaries(quotation)).toEqual(['1 sent original', '1-BBBB saved second']);
  });

  it('keeps the sent document of a quotation that was edited meanwhile', async () => {
    const { quotation, first, second, syncInOrder } = await openSharedQuotation();
    await queueSave(first, buildEdit(quotation, { generalNote: 'first', installationCode: 'BBBB' }));
    await queueSave(second, buildEdit(quotation, { status: 'sent' }));
    await syncInOrder();
    expect(await listSummaries(quotation)).toEqual(['1 sent original', '1-BBBB saved first']);
  });

  it.each(['edit', 'sending'])('keeps the label of a sent document when the %s arrives first', async (firstSave) => {
    const quotation = await createQuotation(context.staff, { ...FROM_FIRST_DEVICE, generalNote: 'original' });
    const saves = [buildEdit(quotation, { generalNote: 'edited' }), buildEdit(quotation, { status: 'sent' })];
    for (const save of firstSave === 'edit' ? saves : saves.toReversed()) await putQuotation(context.staff, save);
    expect(await listSummaries(quotation)).toEqual(['1 sent original', '2 saved edited']);
  });

  it.each(['edit', 'sending'])('keeps the latest revision when an earlier one diverges after the %s', async (first) => {
    const quotation = await createQuotation(context.staff, { ...FROM_FIRST_DEVICE, generalNote: 'original' });
    const saves = [buildEdit(quotation, { generalNote: 'edited' }), buildEdit(quotation, { status: 'sent' })];
    const [firstSave, lateSave] = first === 'edit' ? saves : saves.toReversed();
    const { body: parent } = await putQuotation(context.staff, firstSave);
    await putQuotation(context.staff, buildRevision(parent, { generalNote: 'revised', status: 'saved' }));
    await putQuotation(context.staff, lateSave);
    expect(await listSummaries(quotation)).toEqual(['1 sent original', '1-2222 saved edited', '2 saved revised']);
  });

  it('gives each of three diverged records of a superseded revision its own label', async () => {
    const quotation = await createQuotation(context.staff, FROM_FIRST_DEVICE);
    await putQuotation(context.staff, buildRevision(quotation, { generalNote: 'revised' }));
    for (const generalNote of ['first', 'second', 'third'])
      await putQuotation(context.staff, buildEdit(quotation, { generalNote }));
    expect(await listSummaries(quotation)).toEqual([
      '1 saved third',
      '1-2222 saved first',
      '1-3333 saved second',
      '2 saved revised',
    ]);
  });

  it('makes the correction of a refused save the next revision when later saves are queued', async () => {
    const creation = await buildCreation();
    const device = await openTestDevice(context, 'staff');
    const edited = await queueSave(device, buildEdit(await queueSave(device, creation), { generalNote: 'edited' }));
    await queueSave(device, buildEdit(edited, { status: 'sent' }));
    device.network = (request, forward) => (request.method === 'PUT' ? FORBIDDEN_RESPONSE : forward(request));
    await device.sync();

    const correction = { ...creation, editId: randomUUID(), generalNote: 'corrected' };
    await device.submit(saveQuotation, correction, { draft: buildEditDraft(device.listWrites()[0].id) });
    device.goOnline();
    await device.sync();

    expect(await listSummaries(creation)).toEqual(['1 sent edited', '2 saved corrected']);
  });

  it('keeps one record when both mark the same document as sent', async () => {
    const { quotation, first, second, syncInOrder } = await openSharedQuotation();
    for (const device of [first, second]) await queueSave(device, buildEdit(quotation, { status: 'sent' }));
    await syncInOrder();
    expect(await listSummaries(quotation)).toEqual(['1 sent original']);
  });

  it('makes the diverged record the parent of a revision that was copied from it', async () => {
    const { quotation, first, second, syncInOrder } = await openSharedQuotation();
    await queueSave(first, buildEdit(quotation, { generalNote: 'first' }));
    const divergingEdit = buildEdit(quotation, { generalNote: 'second', installationCode: 'BBBB' });
    await queueSave(second, buildRevision(await queueSave(second, divergingEdit)));
    await syncInOrder();
    expect(pickLatestRevisions(await listRecords(quotation))).toMatchObject([{ parentId: divergingEdit.editId }]);
  });

  it('forbids staff a diverging edit of the quotation of a colleague', async () => {
    const quotation = await createQuotation(context.manager);
    const edit = buildEdit(quotation, { generalNote: 'edited', baseEditIds: [] });
    expect((await putQuotation(context.staff, edit)).status).toBe(403);
  });

  async function queueSendingByColleague() {
    const quotation = await createQuotation(context.manager, { ...FROM_FIRST_DEVICE, generalNote: 'original' });
    const device = await openTestDevice(context, 'staff');
    await queueSave(device, buildEdit(quotation, { status: 'sent' }));
    return { quotation, device };
  }

  it('lets staff mark the quotation of a colleague as sent', async () => {
    const { quotation, device } = await queueSendingByColleague();
    await device.sync();
    expect(await listRecords(quotation)).toMatchObject([{ status: 'sent', createdBy: quotation.createdBy }]);
  });

  it.each(['edit', 'sending'])("keeps an edit and a colleague's sending when the %s is first", async (firstSave) => {
    const { quotation, device } = await queueSendingByColleague();
    if (firstSave === 'sending') await device.sync();
    await putQuotation(context.manager, buildEdit(quotation, { generalNote: 'edited' }));
    await device.sync();
    expect(await listSummaries(quotation)).toEqual(['1 sent original', '2 saved edited']);
  });

  it.each([
    ['the current state', {}],
    ['no state', { baseEditIds: [] }],
  ])('forbids staff to send a changed document of a colleague that is based on %s', async (_title, fields) => {
    const edit = buildEdit(await createQuotation(context.manager), {
      status: 'sent',
      generalNote: 'edited',
      ...fields,
    });
    expect((await putQuotation(context.staff, edit)).status).toBe(403);
  });

  it("accepts a colleague's sending on a retry when it was replayed before the edit", async () => {
    const quotation = await createQuotation(context.manager, FROM_FIRST_DEVICE);
    const edit = buildEdit(quotation, { generalNote: 'edited' });
    const sending = buildEdit(edit, { status: 'sent' });
    expect((await putQuotation(context.staff, sending)).body.code).toBe('not_found');
    await putQuotation(context.manager, edit);
    await putQuotation(context.staff, sending);
    expect(await listSummaries(quotation)).toEqual(['1 sent edited']);
  });

  it("accepts the author's edit when a colleague's diverged record holds the edit before it", async () => {
    const quotation = await createQuotation(context.staff, FROM_FIRST_DEVICE);
    const lostEdit = buildEdit(quotation, { generalNote: 'lost in a restore' });
    await putQuotation(context.manager, buildEdit(quotation, { generalNote: 'first', installationCode: 'BBBB' }));
    await putQuotation(context.manager, buildEdit(lostEdit, { generalNote: 'second', installationCode: 'CCCC' }));
    await putQuotation(context.staff, buildEdit(lostEdit, { generalNote: 'author' }));
    expect(await listSummaries(quotation)).toEqual(['1 saved author', '1-BBBB saved first', '1-CCCC saved second']);
  });

  it('ends with the last edit when saves are replayed out of order', async () => {
    const creation = await buildCreation();
    const firstEdit = buildEdit(creation, { generalNote: 'first' });
    const secondEdit = buildEdit(firstEdit, { generalNote: 'second' });
    for (const save of [creation, secondEdit, firstEdit, creation]) await putQuotation(context.staff, save);
    expect(await listSummaries(creation)).toEqual(['1 saved second']);
  });

  it('answers an edit that is replayed before its creation with a code that devices retry', async () => {
    const edit = buildEdit(await buildCreation(), { generalNote: 'edited' });
    expect((await putQuotation(context.manager, edit)).body.code).toBe('not_found');
  });
});
