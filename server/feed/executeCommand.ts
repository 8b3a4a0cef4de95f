import { randomUUID } from 'node:crypto';
import { canAccessEvent, type Actor } from '@/domain/access/permissions';
import type { Command } from '@/domain/commands/command';
import { Refusal } from '@/domain/commands/refusal';
import { findNewPerson } from '@/domain/personalData/captures';
import type { CommitResponse } from '@/domain/protocol/changeFeed';
import { ChangeSet } from '@/domain/records/changeSet';
import { matchFields, type Identified } from '@/domain/records/query';
import { parseInput } from '@/domain/validation/parseInput';
import { assertMediaReferences } from '../media/mediaAccess';
import { linkCardPhoto } from '../personalData/cardPhotos';
import { assertNotErased, listIdentityDigests } from '../personalData/erasedIdentities';
import { buildIdFilter, runStoreReading } from '../store/reads';
import type { FindRequest, Head, Store, StoreReader } from '../store/store';
import { prepareCommit } from './commit';
import { listCurrentRecords } from './currentRecords';
import { listExpectedReads } from './expectedReads';
import { groupByScope, listPublications, type Publication } from './feedEntries';
import { assertCommitsExist } from './history';
import type { Commit } from './records';

export interface CommandRequest {
  actor: Actor;
  input: unknown;
  occurredAt: string;
  idempotencyKey?: string;
  /** The commit of the previous write of the device. Checking it keeps this write from overtaking a lost one. */
  baseCommitId?: string;
}

export interface CommandResult {
  /** The main record, or only its id when the actor can no longer read it. */
  record: Identified;
  commit: Omit<CommitResponse, 'serverTime' | 'occurredAt'>;
}

function buildResult(
  command: Command,
  actor: Actor,
  commit: Pick<CommitResponse, 'commitId' | 'recordId'>,
  publications: Publication[],
): CommandResult {
  const visible = publications.filter(({ entry }) => entry.eventId === null || canAccessEvent(actor, entry.eventId));
  const main = visible.find(
    ({ entry }) => entry.collection === command.collection && entry.recordId === commit.recordId,
  );
  return {
    record: main?.record ?? { id: commit.recordId },
    commit: { ...commit, changesByScope: groupByScope(visible) },
  };
}

/** Answers with the current state of the records, and therefore with the current commit. */
async function replayCommit(
  reader: StoreReader,
  head: Head,
  command: Command,
  actor: Actor,
  commit: Commit,
): Promise<CommandResult> {
  if (commit.commandName !== command.name || commit.recordId === null) throw new Refusal(422, 'idempotency_key_reused');
  const changes = await runStoreReading(reader, listCurrentRecords(commit.recordKeys));
  return buildResult(
    command,
    actor,
    { commitId: head.commitId, recordId: commit.recordId },
    await listPublications(reader, changes),
  );
}

/** Runs `command` at most once per actor and idempotency key. */
export async function executeCommand(store: Store, command: Command, request: CommandRequest): Promise<CommandResult> {
  const { actor, occurredAt, idempotencyKey, baseCommitId } = request;
  const input = parseInput(command.input, request.input);
  const identityDigests = listIdentityDigests(findNewPerson(command.name, input));

  const createContext = () => ({ actor, occurredAt, createId: randomUUID, changes: new ChangeSet() });
  const commitFilter = idempotencyKey && { where: matchFields({ userId: actor.id, idempotencyKey }) };
  const expectedReads: FindRequest[] = listExpectedReads(command, input, createContext());
  if (commitFilter) expectedReads.push({ collection: 'commits', filter: commitFilter });
  if (baseCommitId) expectedReads.push({ collection: 'commits', filter: buildIdFilter([baseCommitId]) });
  if (identityDigests.length > 0)
    expectedReads.push({ collection: 'erasedIdentities', filter: buildIdFilter(identityDigests) });

  return store.runTransaction(async (reader, head) => {
    await assertCommitsExist(reader, head, [baseCommitId]);
    const [earlierCommit] = commitFilter ? await reader.find('commits', commitFilter) : [];
    if (earlierCommit)
      return { head, changes: [], result: await replayCommit(reader, head, command, actor, earlierCommit) };

    const context = createContext();
    const { changes } = context;
    const record = await runStoreReading(reader, command.run(input, context));
    await assertMediaReferences(reader, actor, input);
    // The last check, so that a request which is refused anyway reveals no erasure.
    if (typeof input.eventId === 'string') {
      const claim = { digests: identityDigests, eventId: input.eventId, captureTime: Date.parse(occurredAt) };
      await assertNotErased(reader, claim);
    }
    // An unchanged main record is published too, so the answer always contains it.
    if (!changes.has(command.collection, record.id)) changes.put(command.collection, record);

    const idempotencyRecord = idempotencyKey
      ? { userId: actor.id, idempotencyKey, commandName: command.name, recordId: record.id }
      : undefined;
    const commandChanges = changes.listChanges();
    const allChanges = [...commandChanges, ...linkCardPhoto(input, commandChanges)];
    const prepared = await prepareCommit(reader, head, allChanges, idempotencyRecord);
    const commit = { commitId: prepared.head.commitId, recordId: record.id };
    return { ...prepared, result: buildResult(command, actor, commit, prepared.publications) };
  }, expectedReads);
}
