import type { SyncContext } from './context';

async function listUnusedIds({ queue, acceptedWrites, storage }: SyncContext, mediaIds: string[]): Promise<string[]> {
  const queuedIds = queue.writes.get().flatMap((write) => write.mediaIds);
  const idsOfWrites = new Set([...queuedIds, ...(await acceptedWrites.listMediaIds())]);
  const remainingIds = mediaIds.filter((id) => !idsOfWrites.has(id));
  if (remainingIds.length === 0) return [];
  // Searched as text, so that an entry which this version cannot read keeps its files too.
  const storedText = (await storage.readEntries('')).join();
  return remainingIds.filter((id) => !storedText.includes(id));
}

/**
 * Deletes those of `storedMediaIds` that no draft or write refers to. A kill leaves such a file between its copy and
 * its draft, or between the removal of a draft or write and that of its file, and no erasure would find it.
 */
export async function removeOrphanedFiles(context: SyncContext, storedMediaIds: string[]): Promise<void> {
  // A save needs the lock, so the search that usually finds nothing runs without it.
  const candidateIds = await listUnusedIds(context, storedMediaIds);
  if (candidateIds.length === 0) return;
  // That search can miss a write which moves between the queue and the accepted writes.
  await context.storageLock.runExclusive(async () => {
    for (const mediaId of await listUnusedIds(context, candidateIds)) await context.mediaOutbox.remove(mediaId);
  });
}
