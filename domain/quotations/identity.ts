import type { CommandContext } from '../commands/command';
import { createFieldRefusal, Refusal } from '../commands/refusal';
import { getRecord, type Reading } from '../records/reading';
import { INSTALLATION_CODE_ALPHABET, INSTALLATION_CODE_LENGTH } from '../users/signIn';
import { followEdit } from './editHistory';
import type { QuotationInput } from './fields';
import { issueServerNumber } from './numbers';
import { getNextRevision, listRevisions } from './revisions';
import { getRevisionLabel, type Quotation } from './schema';

/** The fields that the first save of a record decides. */
export type QuotationIdentity = Pick<
  Quotation,
  | 'id'
  | 'number'
  | 'serverCounter'
  | 'revision'
  | 'installationCode'
  | 'parentId'
  | 'editIds'
  | 'createdBy'
  | 'createdAt'
>;

type LabelFields = Pick<Quotation, 'revision' | 'installationCode'>;

/** "2222", "3333" and so on. They are valid installation codes, because an API client may send a record back. */
const SPARE_CODES = [...INSTALLATION_CODE_ALPHABET].map((character) => character.repeat(INSTALLATION_CODE_LENGTH));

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
  const installationCode = input.installationCode ?? null;
  const label = getRevisionLabel({ number, revision, installationCode });
  const isLabelInUse = revisions.some((other) => getRevisionLabel(other) === label);
  return {
    id: input.clientRequestId,
    number,
    serverCounter,
    revision: isLabelInUse ? getNextRevision(revisions) : revision,
    installationCode,
    parentId: parent?.id ?? null,
    editIds: [],
    createdBy: actor.id,
    createdAt: occurredAt,
  };
}

/** Returns a label for `quotation` that none of `revisions` has. */
function findUnusedLabel(quotation: Quotation, revisions: Quotation[]): LabelFields {
  const { revision, installationCode } = quotation;
  const nextRevision = getNextRevision(revisions);
  if (nextRevision === revision + 1) return { revision: nextRevision, installationCode };
  // Renumbering a superseded record would make it the latest revision, which lists and totals use.
  const labels = revisions.map(getRevisionLabel);
  const spareCode = SPARE_CODES.find(
    (code) => !labels.includes(getRevisionLabel({ ...quotation, installationCode: code })),
  );
  return { revision, installationCode: spareCode ?? installationCode };
}

/**
 * Returns the label of the record that `input` gets by diverging from `stored`. It keeps the label that it may have
 * been printed with, and a record that has this label gets another. A sent record is never relabelled.
 */
export function* claimDivergedLabel(
  { installationCode = null }: QuotationInput,
  stored: Quotation,
  { changes }: CommandContext,
): Reading<LabelFields> {
  const diverged = { ...stored, installationCode };
  const revisions = yield* listRevisions(stored);
  const labelOwner = revisions.find((other) => getRevisionLabel(other) === getRevisionLabel(diverged));
  if (labelOwner?.status === 'sent') return findUnusedLabel(diverged, revisions);
  if (labelOwner) changes.put('quotations', { ...labelOwner, ...findUnusedLabel(labelOwner, revisions) });
  return { revision: stored.revision, installationCode };
}

/** A changed document gets the code of the saving installation, unless a parallel revision already has that label. */
export function* resolveInstallationCode(
  { installationCode = null }: QuotationInput,
  identity: QuotationIdentity,
  stored: Quotation | undefined,
): Reading<string | null> {
  if (stored?.id !== identity.id) return identity.installationCode;
  const label = getRevisionLabel({ ...stored, installationCode });
  const revisions = yield* listRevisions(stored);
  const isLabelInUse = revisions.some((other) => other.id !== stored.id && getRevisionLabel(other) === label);
  return isLabelInUse ? stored.installationCode : installationCode;
}
