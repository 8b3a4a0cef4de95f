import { listDraftMediaIds } from '@/sync/draftFiles';
import type { Draft, DraftStore } from '@/sync/drafts';
import type { MediaOutbox } from '@/sync/ports';
import type { WriteQueue } from '@/sync/writeQueue';

/** Deletes a file as soon as it leaves its draft without a write that uploads it: discarded, retaken or removed. */
export function startDraftFileCleanup(drafts: DraftStore, queue: WriteQueue, mediaOutbox: MediaOutbox): void {
  let unqueuedMediaIds: string[] = [];
  // Drafts are immutable, and each keystroke in a form checks those of every queued write.
  const mediaIdsByDraft = new WeakMap<Draft, string[]>();

  function getMediaIds(draft: Draft): string[] {
    const mediaIds = mediaIdsByDraft.get(draft) ?? listDraftMediaIds(draft);
    mediaIdsByDraft.set(draft, mediaIds);
    return mediaIds;
  }

  function removeAbandonedFiles(): void {
    const writes = queue.writes.get();
    const queuedMediaIds = writes.flatMap((write) => write.mediaIds);
    // A refused write brings its draft back.
    const liveDrafts = [...drafts.all.get(), ...writes.flatMap((write) => write.draft ?? [])];
    const draftMediaIds = liveDrafts.flatMap(getMediaIds);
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
