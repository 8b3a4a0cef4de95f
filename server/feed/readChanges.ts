import { isAdministrator, type Actor } from '@/domain/access/permissions';
import { createFieldRefusal } from '@/domain/commands/refusal';
import { COMPANY_SCOPE, type ChangePage } from '@/domain/protocol/changeFeed';
import { hashSecret } from '../auth/secrets';
import type { Store } from '../store/store';
import { assertCommitsExist } from './history';

const CURSOR_PATTERN = /^(\d{1,15})\.([\w-]+)\.([\w-]*)$/;
const ACCESS_DIGEST_LENGTH = 10;

export interface ChangesRequest {
  scope: string;
  cursor?: string;
  /** Commits that the device saw accepted. One that is unknown here was lost in a restore. */
  commitIds: string[];
  limit: number;
  serverTime: number;
}

function parseCursor(cursor: string) {
  const [, position, commitId, accessDigest] = CURSOR_PATTERN.exec(cursor) ?? [];
  if (commitId === undefined) throw createFieldRefusal('cursor', 'invalid_value');
  return { position: Number(position), commitId, accessDigest };
}

/** Returns the next `ChangePage` of a scope, serialized. */
export async function readChangePage(store: Store, actor: Actor, request: ChangesRequest): Promise<Buffer> {
  const { scope, limit, serverTime } = request;
  const visibleEventIds = scope === COMPANY_SCOPE && !isAdministrator(actor) ? [...actor.eventIds].sort() : undefined;
  const accessDigest = visibleEventIds ? hashSecret(visibleEventIds.join()).slice(0, ACCESS_DIGEST_LENGTH) : '';
  const cursor = request.cursor === undefined ? undefined : parseCursor(request.cursor);
  // Gaining or losing an event changes which older entries are visible, so the feed starts over.
  const isReset = cursor?.accessDigest !== accessDigest;

  const slice = await store.readFeed({ scope, limit, visibleEventIds, afterVersion: isReset ? 0 : cursor.position });
  const { head, remainingCount } = slice;
  await assertCommitsExist(store, head, [cursor?.commitId, ...request.commitIds]);

  const position = remainingCount > 0 ? slice.lastVersion : head.version;
  const envelope: Omit<ChangePage, 'changes'> = {
    cursor: `${position}.${head.commitId}.${accessDigest}`,
    position,
    commitId: head.commitId,
    serverTime,
    isReset,
    remainingCount,
  };
  // Joined as bytes, because a joined string would be one more copy of the page on the heap.
  const parts = [JSON.stringify(envelope).slice(0, -1), ',"changes":', slice.changesJson, '}'];
  return Buffer.concat(parts.map((part) => Buffer.from(part)));
}
