import { listDraftMediaIds } from '@/sync/draftFiles';
import type { DraftStore } from '@/sync/drafts';
import type { MediaOutbox } from '@/sync/ports';
import type { WriteQueue } from '@/sync/writeQueue';

/** Deletes a file as soon as it leaves its draft without a write that uploads it: discarded, retaken or removed. */
export function startDraftFileCleanup(drafts: DraftStore, queue: WriteQueue, mediaOutbox: MediaOutbox): void {
  let unqueuedMediaIds: string[] = [];

  function removeAbandonedFiles(): void {
    const writes = queue.writes.get();
    const queuedMediaIds = writes.flatMap((write) => write.mediaIds);
    // A refused write brings its draft back.
    const liveDrafts = [...drafts.all.get(), ...writes.flatMap((write) => write.draft ?? [])];
    const draftMediaIds = liveDrafts.flatMap(listDraftMediaIds);
    const abandonedMediaIds = unqueuedMediaIds.filter(
      (id) => !draftMediaIds.includes(id) && !queuedMediaIds.includes(id),
    );
    unqueuedMediaIds = draftMediaIds.filter((id) => !queuedMediaIds.includes(id));
    for (const mediaId of abandonedMediaIds) mediaOutbox.remove(mediaId).catch(console.error);
  }

  removeAbandonedFiles();
  drafts.all.subscribe(removeAbandonedFiles);
  queue.writes.subscribe(removeAbandonedFiles);
}
