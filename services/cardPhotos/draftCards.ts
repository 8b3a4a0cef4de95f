import type { CardContent } from '@/domain/contacts/readCard';
import type { Draft, DraftStore } from '@/sync/drafts';
import type { MediaOutbox } from '@/sync/ports';
import type { WriteQueue } from '@/sync/writeQueue';

/** The step of a draft whose values are `{ card: ScannedCard }`. */
export const CARD_STEP = 'card';

export interface ScannedCard extends CardContent {
  mediaId: string;
  hasRecognitionFailed: boolean;
}

export function findDraftCard(draft: Draft | null | undefined): ScannedCard | undefined {
  return draft?.forms[CARD_STEP]?.values.card as ScannedCard | undefined;
}

/** Deletes a photo as soon as it leaves its draft without a write that uploads it: discarded, retaken or removed. */
export function startCardPhotoCleanup(drafts: DraftStore, queue: WriteQueue, mediaOutbox: MediaOutbox): void {
  let unqueuedMediaIds: string[] = [];

  function removeAbandonedPhotos(): void {
    const writes = queue.writes.get();
    const queuedMediaIds = writes.flatMap((write) => write.mediaIds);
    // A refused write brings its draft back.
    const liveDrafts = [...drafts.all.get(), ...writes.map((write) => write.draft)];
    const draftMediaIds = liveDrafts.flatMap((draft) => findDraftCard(draft)?.mediaId ?? []);
    const abandonedMediaIds = unqueuedMediaIds.filter(
      (id) => !draftMediaIds.includes(id) && !queuedMediaIds.includes(id),
    );
    unqueuedMediaIds = draftMediaIds.filter((id) => !queuedMediaIds.includes(id));
    for (const mediaId of abandonedMediaIds) mediaOutbox.remove(mediaId).catch(console.error);
  }

  removeAbandonedPhotos();
  drafts.all.subscribe(removeAbandonedPhotos);
  queue.writes.subscribe(removeAbandonedPhotos);
}
