import { getMediaUrl } from '@/domain/media/mediaUrl';
import { erasureCheckResponseSchema, MAX_CAPTURES_PER_REQUEST } from '@/domain/personalData/captures';
import type { Erasure } from '@/domain/personalData/schema';
import { emptyResponseSchema } from '@/domain/users/signIn';
import type { SyncContext } from '../context';
import { listDraftMediaIds } from '../draftFiles';
import type { DraftStore } from '../drafts';
import type { QueuedWrite } from '../queuedWrite';
import type { Sender } from '../sender';
import { listDependents } from '../writeDependencies';
import { ErasureReceipts } from './receipts';
import { hasAnonymousInput, isDraftAbout, isWriteAbout, listCaptures } from './references';
import { StoredMap } from './storedMap';

/** Removes erased people from what the change feed does not overwrite: queue, drafts, accepted writes and photos. */
export class ErasurePurger {
  private readonly purgedVersions: StoredMap;
  /** Photos that may have reached the server ahead of a write that was then dropped. */
  private readonly orphanedUploads: StoredMap;
  private readonly receipts: ErasureReceipts;

  constructor(
    private readonly context: SyncContext,
    private readonly drafts: DraftStore,
    private readonly sender: Sender,
    private readonly waitForUploads: () => Promise<void>,
  ) {
    this.purgedVersions = new StoredMap(context.storage, 'purgedErasures/');
    this.orphanedUploads = new StoredMap(context.storage, 'orphanedUploads/');
    this.receipts = new ErasureReceipts(context);
  }

  /** An erasure counts as purged only after every step has succeeded, so an interrupted run is repeated. */
  async purgeErasedData(): Promise<void> {
    const { confirmed, connection, records } = this.context;
    if (!confirmed.isLoaded.get() || connection.state.get() !== 'online') return;
    const purgedVersions = await this.purgedVersions.readAll();
    const erasures = records.find('erasures');
    const newErasures = erasures.filter(({ id, version }) => purgedVersions.get(id) !== String(version));
    const erasedCaptureIds = newErasures.length > 0 ? await this.findErasedCaptureIds() : [];
    const erasedIds = new Set([...erasures.flatMap(({ recordIds }) => recordIds), ...(erasedCaptureIds ?? [])]);

    // These two run every time, because a form that was open during the erasure can store its values again.
    const droppedIds = await this.purgeQueue(erasedIds);
    await this.purgeDrafts(new Set([...erasedIds, ...droppedIds]));
    if (newErasures.length > 0) await this.purgeAcceptedWrites(newErasures, erasedIds);
    if (erasedCaptureIds !== null) {
      for (const { id, version } of newErasures) await this.purgedVersions.write(id, String(version));
    }
    await this.receipts.syncReceipts();
    await this.removeOrphanedUploads();
  }

  /** Only the server can recognize an erased person under another id. Returns null if it did not answer. */
  private async findErasedCaptureIds(): Promise<string[] | null> {
    const { queue, clock, connection } = this.context;
    const captures = listCaptures(queue.writes.get(), this.drafts.all.get(), clock.getWallTime());
    const erasedIds: string[] = [];
    for (let index = 0; index < captures.length; index += MAX_CAPTURES_PER_REQUEST) {
      const body = { captures: captures.slice(index, index + MAX_CAPTURES_PER_REQUEST) };
      const request = { method: 'POST', path: '/erasures/check', body } as const;
      const result = await connection.request(request, erasureCheckResponseSchema);
      if (result.kind !== 'accepted') return null;
      erasedIds.push(...result.body.erasedIds);
    }
    return erasedIds;
  }

  /** Returns the ids of the records that the dropped writes would have created. */
  private async purgeQueue(erasedIds: Set<string>): Promise<string[]> {
    const { queue } = this.context;
    const droppedIds: string[] = [];
    for (const write of queue.writes.get()) {
      if (write.problem?.code !== 'person_erased' && !isWriteAbout(write, erasedIds)) continue;
      await this.sender.runBetweenAttempts(write.id, async () => {
        if (!queue.find(write.id)) return;
        if (write.problem || !hasAnonymousInput(write)) droppedIds.push(...(await this.dropWrite(write)));
        else if (write.subject !== '') await queue.update(write.id, { subject: '', draft: null });
      });
    }
    return droppedIds;
  }

  /** The caller holds the storage lock. Dependents go first, so an interruption leaves none without its root. */
  private async dropWrite(root: QueuedWrite): Promise<string[]> {
    const { queue } = this.context;
    const writes = [root, ...listDependents(queue.writes.get(), root)].reverse();
    for (const write of writes) {
      for (const mediaId of write.mediaIds) await this.orphanedUploads.write(mediaId, getMediaUrl(mediaId));
      await this.removeFiles([...write.mediaIds, ...listDraftMediaIds(write.draft)]);
      await queue.remove(write);
    }
    return writes.flatMap(({ createdIds }) => createdIds);
  }

  private async purgeDrafts(erasedIds: Set<string>): Promise<void> {
    for (const draft of this.drafts.all.get()) {
      if (!isDraftAbout(draft, erasedIds)) continue;
      await this.removeFiles(listDraftMediaIds(draft));
      await this.drafts.remove(draft.key);
    }
  }

  private purgeAcceptedWrites(erasures: Erasure[], erasedIds: Set<string>): Promise<void> {
    const { acceptedWrites, storageLock } = this.context;
    return storageLock.runExclusive(async () => {
      const entries = await acceptedWrites.list();
      const writes = entries.map(({ write }) => write).filter((write) => isWriteAbout(write, erasedIds));
      await this.removeFiles([...erasures, ...writes].flatMap(({ mediaIds }) => mediaIds));
      await acceptedWrites.remove(writes.map(({ id }) => id));
    });
  }

  private async removeFiles(mediaIds: string[]): Promise<void> {
    for (const mediaId of new Set(mediaIds)) await this.context.mediaOutbox.remove(mediaId);
  }

  private async removeOrphanedUploads(): Promise<void> {
    for (const [mediaId, path] of await this.orphanedUploads.readAll()) {
      await this.waitForUploads();
      const result = await this.context.connection.request({ method: 'DELETE', path }, emptyResponseSchema);
      if (result.kind !== 'accepted' && result.kind !== 'refused') return;
      await this.orphanedUploads.remove(mediaId);
    }
  }
}
