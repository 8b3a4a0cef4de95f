import type { CommandContext } from '../commands/command';
import { createFieldRefusal, Refusal } from '../commands/refusal';
import { getRecord, type Reading } from '../records/reading';
import { followEdit } from './editHistory';
import type { QuotationInput } from './fields';
import { issueServerNumber } from './numbers';
import { getNextRevision, listRevisions } from './revisions';
import { getRevisionLabel, type Quotation } from './schema';

/** The fields that the first save of a record decides. */
export type QuotationIdentity = Pick<
  Quotation,
  'id' | 'number' | 'serverCounter' | 'revision' | 'parentId' | 'editIds' | 'createdBy' | 'createdAt'
>;

function* findParent({ eventId, parentId, parentEditId }: QuotationInput): Reading<Quotation | undefined> {
  if (!parentId) return undefined;
  const parent = yield* followEdit(yield* getRecord('quotations', parentId), eventId, parentEditId);
  if (parent?.eventId !== eventId) throw createFieldRefusal('parentId', 'unknown_quotation');
  return parent;
}

/** Numbers a new quotation or revision. What a device sends is kept, because it may already be on paper. */
export function* createIdentity(
  input: QuotationInput,
  issuedOn: string,
  { actor, occurredAt }: CommandContext,
): Reading<QuotationIdentity> {
  // After a restore, an edit can arrive before the save that created its record. The device then retries it.
  if (input.baseEditIds.length > 0) throw new Refusal(404, 'not_found');

  const parent = yield* findParent(input);
  const givenNumber = parent?.number ?? input.number;
  const { number, serverCounter } = givenNumber
    ? { number: givenNumber, serverCounter: 0 }
    : yield* issueServerNumber(issuedOn);

  const revisions = yield* listRevisions({ ...input, number });
  const revision = Math.max(input.revision ?? 1, parent ? parent.revision + 1 : 0);
  const label = getRevisionLabel({ number, revision, installationCode: input.installationCode ?? null });
  const isLabelInUse = revisions.some((other) => getRevisionLabel(other) === label);
  return {
    id: input.clientRequestId,
    number,
    serverCounter,
    revision: isLabelInUse ? getNextRevision(revisions) : revision,
    parentId: parent?.id ?? null,
    editIds: [],
    createdBy: actor.id,
    createdAt: occurredAt,
  };
}

/**
 * Returns the revision of the record that `input` gets by diverging from `stored`. It keeps the label that it may have
 * been printed with, and a record that has this label becomes the next revision. A sent record is never renumbered.
 */
export function* claimDivergedRevision(
  { installationCode = null }: QuotationInput,
  stored: Quotation,
  { changes }: CommandContext,
): Reading<number> {
  const label = getRevisionLabel({ ...stored, installationCode });
  const revisions = yield* listRevisions(stored);
  // Renumbering a superseded record would make it the latest revision, which lists and totals use.
  if (revisions.some(({ revision }) => revision > stored.revision)) return stored.revision;
  const labelOwner = revisions.find((other) => getRevisionLabel(other) === label);
  if (labelOwner?.status === 'sent') return getNextRevision(revisions);
  if (labelOwner) changes.put('quotations', { ...labelOwner, revision: getNextRevision(revisions) });
  return stored.revision;
}

/** A changed document gets the code of the saving installation, unless a parallel revision already has that label. */
export function* resolveInstallationCode(
  { installationCode = null }: QuotationInput,
  identity: QuotationIdentity,
  stored: Quotation | undefined,
): Reading<string | null> {
  if (stored?.id !== identity.id) return installationCode;
  const label = getRevisionLabel({ ...stored, installationCode });
  const revisions = yield* listRevisions(stored);
  const isLabelInUse = revisions.some((other) => other.id !== stored.id && getRevisionLabel(other) === label);
  return isLabelInUse ? stored.installationCode : installationCode;
}
