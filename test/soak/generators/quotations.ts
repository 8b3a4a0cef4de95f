import { QUOTATION_STATUSES } from '@/domain/quotations/schema';

/** A status never goes back. */
function pickStatus(random, currentStatus = 'draft') {
  return random.pickItem(QUOTATION_STATUSES.slice(QUOTATION_STATUSES.indexOf(currentStatus)));
}

/** A new quotation, an edit of one, or a revision of one. */
function generateIdentity({ random, createId, pickRecord }) {
  if (random.drawBoolean(0.3)) {
    const number = `Q27-SOAK-${random.drawInteger(1, 1_000_000)}`;
    return { clientRequestId: createId(), personId: pickRecord('people').id, number };
  }
  const { id, personId, number, revision, status, editIds } = pickRecord('quotations');
  if (status !== 'sent' && random.drawBoolean(0.8))
    return { clientRequestId: id, personId, number, baseEditIds: editIds, status: pickStatus(random, status) };
  return {
    clientRequestId: createId(),
    personId,
    number,
    revision: revision + 1,
    parentId: id,
    parentEditId: editIds.at(-1),
  };
}

export const quotationGenerators = {
  saveQuotation: {
    weight: 12,
    permission: 'owner',
    generateSave(context) {
      const { random, eventId, createId, text } = context;
      const line = { componentName: 'Implant', qty: random.drawInteger(1, 50), priced: true, unitPrice: 89.9 };
      const input = {
        status: pickStatus(random),
        ...generateIdentity(context),
        eventId,
        editId: createId(),
        currency: 'EUR',
        generalNote: text,
        sections: [{ productName: 'Product', mainQty: 1, lines: [line] }],
      };
      return { recordId: input.clientRequestId, input, fields: {} };
    },
  },
};
