import type { SyncContext } from './context';

/**
 * Deletes those of `storedMediaIds` that no draft or write refers to. A kill leaves such a file between its copy and
 * its draft, or between the removal of a draft or write and that of its file, and no erasure would find it.
 */
export function removeOrphanedFiles(context: SyncContext, storedMediaIds: string[]): Promise<void> {
  const { storage, acceptedWrites, mediaOutbox, storageLock } = context;
  return storageLock.runExclusive(async () => {
    // Searched as text, so that an entry which this version cannot read keeps its files too.
    const storedText = (await storage.readEntries('')).join();
    const acceptedMediaIds = new Set((await acceptedWrites.list()).flatMap(({ write }) => write.mediaIds));
    const orphanedIds = storedMediaIds.filter((id) => !acceptedMediaIds.has(id) && !storedText.includes(id));
    for (const mediaId of orphanedIds) await mediaOutbox.remove(mediaId);
  });
}
