import { Refusal } from '@/domain/commands/refusal';
import { applyQuantityRules } from '@/domain/quotations/arithmetic';
import { isBasedOn } from '@/domain/quotations/editHistory';
import { getNextRevision, listRevisions } from '@/domain/quotations/revisions';
import { documentSchema, type Quotation, type QuotationDocument, type Snapshot } from '@/domain/quotations/schema';
import { takeSnapshot } from '@/domain/quotations/snapshot';
import { getRecord, runReading } from '@/domain/records/reading';
import type { LocalReader } from '@/sync/localRecords';
import type { QuotationFields } from './quotationForm';

export interface EditorTarget {
  /** The record that a save creates or replaces. */
  quotationId: string;
  /** The revision that a new revision is copied from. */
  parent?: Quotation;
}

/** Returns undefined while the buyer or the author is not on the device. */
export function readCurrentSnapshot(
  records: LocalReader,
  { personId, createdBy, issuedOn }: Pick<Quotation, 'personId' | 'createdBy' | 'issuedOn'>,
): Snapshot | undefined {
  const buyer = runReading(records, getRecord('people', personId));
  const author = records.get('users', createdBy);
  return buyer && author && runReading(records, takeSnapshot(buyer, author, issuedOn));
}

export function buildDocument(
  records: LocalReader,
  fields: QuotationFields,
  stored: Quotation | undefined,
  today: string,
): QuotationDocument {
  const origin = stored ?? { personId: fields.personId, createdBy: records.getActor().id, issuedOn: today };
  const snapshot = stored && !fields.shouldRefreshSnapshot ? stored : readCurrentSnapshot(records, origin);
  if (!snapshot) throw new Refusal(404, 'not_found');
  return documentSchema.parse({ ...snapshot, ...fields, sections: fields.sections.map(applyQuantityRules) });
}

function describeRevision(records: LocalReader, parent: Quotation, clientRequestId: string) {
  const otherRevisions = runReading(records, listRevisions(parent)).filter(({ id }) => id !== clientRequestId);
  return {
    clientRequestId,
    parentId: parent.id,
    parentEditId: parent.editIds.at(-1),
    revision: getNextRevision(otherRevisions),
  };
}

/** A record that is sent or was changed while the form was open stays as it is; the form becomes its next revision. */
export function isBaseOutdated(stored: Quotation, baseEditIds: string[]): boolean {
  return stored.status === 'sent' || !isBasedOn(stored, baseEditIds);
}

interface Edit {
  editId: string;
  /** The issue date of a new record. */
  today: string;
  /** The save replaces a write that needs attention, so the stored record is only that write's pending result. */
  isReplacingWrite: boolean;
}

/** Returns the document and the fields of `saveQuotation` that say which record is written. */
export function buildSaveInput(
  records: LocalReader,
  { quotationId, parent }: EditorTarget,
  fields: QuotationFields,
  { editId, today, isReplacingWrite }: Edit,
) {
  const { baseEditIds } = fields;
  const stored = records.get('quotations', quotationId);
  if (stored && !isReplacingWrite && isBaseOutdated(stored, baseEditIds)) {
    return {
      ...buildDocument(records, fields, undefined, today),
      ...describeRevision(records, stored, editId),
      editId,
    };
  }
  const identity = parent ? describeRevision(records, parent, quotationId) : { clientRequestId: quotationId };
  return { ...buildDocument(records, fields, stored, today), ...identity, editId, baseEditIds };
}
