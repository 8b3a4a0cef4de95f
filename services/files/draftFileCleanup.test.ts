import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { getMediaUrl } from '@/domain/media/mediaUrl';
import { DraftStore } from '@/sync/drafts';
import { Observable } from '@/sync/observable';
import { startDraftFileCleanup } from './draftFileCleanup';

const DRAFT_FIELDS = { key: 'catalogFile/1', eventId: null, route: { name: 'AdminCatalogFileForm' }, subject: '' };
const savedMediaId = randomUUID();
const pickedMediaId = randomUUID();

let drafts, queue, mediaOutbox;

beforeEach(() => {
  drafts = new DraftStore({ write: vi.fn(), remove: vi.fn() });
  queue = { writes: new Observable([]) };
  mediaOutbox = { remove: vi.fn().mockResolvedValue() };
  startDraftFileCleanup(drafts, queue, mediaOutbox);
});

function storeDraft(mediaId) {
  const baseValues = { fileUrl: getMediaUrl(savedMediaId) };
  return drafts.saveStep(DRAFT_FIELDS, 'main', { values: { fileUrl: getMediaUrl(mediaId) }, baseValues });
}

describe('startDraftFileCleanup', () => {
  it('deletes the picked file of a discarded draft', async () => {
    await storeDraft(pickedMediaId);
    await drafts.remove(DRAFT_FIELDS.key);
    expect(mediaOutbox.remove.mock.calls).toEqual([[pickedMediaId]]);
  });

  it('deletes a picked file when another is picked', async () => {
    await storeDraft(pickedMediaId);
    await storeDraft(randomUUID());
    expect(mediaOutbox.remove.mock.calls).toEqual([[pickedMediaId]]);
  });

  it('keeps the file that editing started from', async () => {
    await storeDraft(savedMediaId);
    await drafts.remove(DRAFT_FIELDS.key);
    expect(mediaOutbox.remove).not.toHaveBeenCalled();
  });

  it('keeps a file that a queued write uploads', async () => {
    await storeDraft(pickedMediaId);
    queue.writes.set([{ mediaIds: [pickedMediaId], draft: null }]);
    await drafts.remove(DRAFT_FIELDS.key);
    expect(mediaOutbox.remove).not.toHaveBeenCalled();
  });
});
