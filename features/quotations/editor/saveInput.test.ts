import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { describeContract } from '@/test/support/contract';
import { createQuotation } from '@/test/support/quotations';
import { openTestDevice } from '@/test/support/testDevice';
import { buildSaveInput } from './saveInput';

const SAVE_DATE = '2099-03-16';

describeContract('saving the editor of a stored quotation', (context) => {
  async function buildInput(quotation, baseEditIds = quotation.editIds) {
    const { records } = (await openTestDevice(context, 'staff')).engine;
    const { id: quotationId, personId, language, currency, sections } = quotation;
    const fields = { personId, language, currency, sections, baseEditIds, generalNote: 'Edited' };
    return buildSaveInput(records, { quotationId }, fields, { editId: randomUUID(), today: SAVE_DATE });
  }

  it('replaces the record and keeps its date', async () => {
    const quotation = await createQuotation(context.staff);
    expect(await buildInput(quotation)).toMatchObject({ clientRequestId: quotation.id, issuedOn: quotation.issuedOn });
  });

  it('makes a revision with the date of the save when the record changed meanwhile', async () => {
    const quotation = await createQuotation(context.staff);
    expect(await buildInput(quotation, [randomUUID()])).toMatchObject({ revision: 2, issuedOn: SAVE_DATE });
  });

  it('makes a revision of a sent quotation', async () => {
    const quotation = await createQuotation(context.staff, { status: 'sent' });
    expect(await buildInput(quotation)).toMatchObject({ revision: 2, parentId: quotation.id });
  });
});
