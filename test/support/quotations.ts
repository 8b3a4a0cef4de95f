import { randomUUID } from 'node:crypto';
import { createPerson, eventId } from './builders';

export function buildLine(fields = {}) {
  return { componentName: 'Implant', qty: 4, qtyManual: false, priced: true, unitPrice: 100, ...fields };
}

export function buildSection(fields = {}) {
  return {
    productName: 'Two Stage Implant',
    brandName: 'Novadent',
    mainQty: 4,
    discountPct: 10,
    lines: [buildLine()],
    ...fields,
  };
}

/** A quotation with a total of 360, without any of the optional fields that the app adds. */
export function buildQuotation(fields = {}) {
  return {
    clientRequestId: randomUUID(),
    eventId,
    currency: 'EUR',
    status: 'saved',
    generalNote: '',
    sections: [buildSection()],
    ...fields,
  };
}

export function putQuotation(client, quotation) {
  return client.put(`/quotations/${quotation.clientRequestId}`, quotation);
}

/** Creates a buyer too, unless `fields` has a `personId`. */
export async function createQuotation(client, fields = {}) {
  const personId = fields.personId ?? (await createPerson(client)).id;
  const quotation = buildQuotation({ ...fields, personId });
  return client.update(`/quotations/${quotation.clientRequestId}`, quotation);
}
