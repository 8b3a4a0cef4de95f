import { requireEvent } from '../access/eventRecords';
import { assertAllowed, canEditRecord } from '../access/permissions';
import { claimId, defineCommand, type CommandContext } from '../commands/command';
import { Refusal } from '../commands/refusal';
import type { FairEvent } from '../events/schema';
import { recordLeadActivity } from '../leads/leadRecord';
import { getEventClock } from '../overview/eventClock';
import type { Person } from '../people/schema';
import { applyPatch } from '../records/patch';
import { getRecord, requireRecord, type Reading } from '../records/reading';
import { UNCOMMITTED_VERSION } from '../records/syncedRecord';
import { buildSearchText } from '../text/search';
import { applyQuantityRules, computeTotals } from './arithmetic';
import { resolveBuyer } from './buyer';
import { appendEdit, findRecordWithEdit, followEdit, isBasedOn } from './editHistory';
import { quotationInputSchema, type QuotationInput } from './fields';
import { claimDivergedLabel, createIdentity, resolveInstallationCode, type QuotationIdentity } from './identity';
import { documentSchema, type Quotation, type QuotationDocument } from './schema';
import { isSameDocument, takeSnapshot } from './snapshot';

/** What the input omits comes from the stored record or, for a new buyer, from the current records. */
function* completeDocument(
  input: QuotationInput,
  buyer: Person,
  stored: Quotation | undefined,
  { timeZone }: FairEvent,
  { actor, occurredAt }: CommandContext,
): Reading<QuotationDocument> {
  const author = yield* requireRecord('users', actor.id);
  const parent = input.parentId ? yield* getRecord('quotations', input.parentId) : undefined;
  const { language } = stored ?? parent ?? author;
  const issuedOn = input.issuedOn ?? getEventClock(timeZone).getDayAndHour(occurredAt).day;
  const snapshot = stored?.personId === buyer.id ? stored : yield* takeSnapshot(buyer, author, issuedOn);
  return documentSchema.parse(
    applyPatch<Partial<QuotationDocument>>(
      { ...snapshot, language },
      {
        ...input,
        // A client without editId may send back a record with another personId and the previous person as buyer.
        buyer: input.editId ? input.buyer : undefined,
        sections: input.sections.map(applyQuantityRules),
      },
    ),
  );
}

/** For a request with the document of `stored`. Storing it would make the edits that devices have queued diverge. */
function isRepeatedRequest({ editId, personId, status }: QuotationInput, stored: Quotation): boolean {
  if (stored.status === 'sent' || (stored.status === 'saved' && status === 'draft')) return true;
  return editId === undefined && personId === stored.personId && status === stored.status;
}

/**
 * For a user who may not edit `stored`. Marking it as sent is no edit if the document is unchanged, or if the request
 * is based on an earlier state, in which case it diverges into a record of its own.
 */
function assertOnlyMarksAsSent(input: QuotationInput, stored: Quotation, isUnchanged: boolean): void {
  assertAllowed(input.status === 'sent' && stored.status !== 'draft');
  if (isUnchanged) return;
  const baseEditId = input.baseEditIds.at(-1);
  if (input.editId === undefined || baseEditId === undefined) throw new Refusal(403, 'forbidden');
  // After a restore, the request can arrive before the author's edit that it is based on. The device then retries it.
  if (!stored.editIds.includes(baseEditId)) throw new Refusal(404, 'not_found');
  assertAllowed(!isBasedOn(stored, input.baseEditIds));
}

/** After a restore, the edits of an author can be part of a colleague's diverged record, which the author may not edit. */
function* findEditedRecord(
  { eventId, baseEditIds }: QuotationInput,
  addressed: Quotation | undefined,
  { actor }: CommandContext,
): Reading<Quotation | undefined> {
  const followed = yield* followEdit(addressed, eventId, baseEditIds.at(-1));
  const isEditable = (record?: Quotation) => record !== undefined && canEditRecord(actor, record.createdBy);
  return isEditable(addressed) && !isEditable(followed) ? addressed : followed;
}

/** An edit that diverged from `stored` gets a record of its own under the same number. */
function* resolveEditIdentity(
  input: QuotationInput,
  document: QuotationDocument,
  stored: Quotation,
  context: CommandContext,
): Reading<QuotationIdentity> {
  const isUnconditional = input.editId === undefined;
  if (isUnconditional || isBasedOn(stored, input.baseEditIds) || isSameDocument(stored, document)) {
    if (stored.status === 'sent') throw new Refusal(409, 'quotation_sent');
    if (stored.status === 'saved' && input.status === 'draft') throw new Refusal(409, 'quotation_saved');
    return stored;
  }
  const id = yield* claimId('quotations', input.editId, context);
  const labelFields = yield* claimDivergedLabel(input, stored, context);
  return { ...stored, ...labelFields, id, editIds: [], createdBy: context.actor.id, createdAt: context.occurredAt };
}

export const saveQuotation = defineCommand({
  name: 'saveQuotation',
  summary: 'Create, replace or revise a quotation; repeating a request writes one record',
  method: 'PUT',
  path: '/quotations/:clientRequestId',
  collection: 'quotations',
  input: quotationInputSchema,
  *run(input, context) {
    const event = yield* requireEvent(input.eventId, context.actor);
    const eventId = event.id;
    const alreadySaved = input.editId && (yield* findRecordWithEdit(eventId, input.editId));
    if (alreadySaved) return alreadySaved;

    const addressed = yield* getRecord('quotations', input.clientRequestId);
    if (addressed && addressed.eventId !== eventId) throw new Refusal(409, 'id_in_use');
    const stored = yield* findEditedRecord(input, addressed, context);

    const buyer = yield* resolveBuyer(input, stored, context);
    const personId = buyer.id;
    const document = yield* completeDocument(input, buyer, stored, event, context);
    const isUnchanged = stored?.personId === personId && isSameDocument(stored, document);
    if (stored && !canEditRecord(context.actor, stored.createdBy)) assertOnlyMarksAsSent(input, stored, isUnchanged);
    if (isUnchanged && isRepeatedRequest(input, stored)) return stored;

    const identity = stored
      ? yield* resolveEditIdentity(input, document, stored, context)
      : yield* createIdentity({ ...input, personId }, document.issuedOn, context);
    const installationCode = isUnchanged
      ? stored.installationCode
      : yield* resolveInstallationCode(input, identity, stored);
    const lead = yield* recordLeadActivity({ eventId, personId }, context);
    return context.changes.put('quotations', {
      ...identity,
      ...document,
      version: UNCOMMITTED_VERSION,
      clientRequestId: identity.id,
      eventId,
      personId,
      leadId: lead?.id ?? null,
      installationCode,
      status: input.status,
      total: computeTotals(document.sections).total,
      editIds: appendEdit([...identity.editIds, ...input.baseEditIds], input.editId ?? context.createId()),
      searchText: buildSearchText(identity.number, ...document.sections.map((section) => section.productName)),
      updatedAt: context.occurredAt,
    });
  },
});
