import { Refusal } from '@/domain/commands/refusal';
import { findByIds } from '../store/reads';
import type { Head, StoreReader } from '../store/store';

/** Refuses a client that has seen a commit which this database lost in a restore. Undefined ids are skipped. */
export async function assertCommitsExist(
  reader: StoreReader,
  head: Head,
  commitIds: (string | undefined)[],
): Promise<void> {
  const earlierIds = [...new Set(commitIds)].filter((id) => id !== undefined).filter((id) => id !== head.commitId);
  const commits = await findByIds(reader, 'commits', earlierIds);
  if (commits.length < earlierIds.length) throw new Refusal(409, 'history_diverged');
}
