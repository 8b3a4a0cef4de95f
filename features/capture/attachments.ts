import { getMediaUrl } from '@/domain/media/mediaUrl';
import { addBadge, updatePerson } from '@/domain/people/commands';
import { findPersonByBadge } from '@/domain/people/lookup';
import { getFullName, type Person } from '@/domain/people/schema';
import { getRecord, runReading } from '@/domain/records/reading';
import { findDraftCard } from '@/sync/draftFiles';
import type { Draft } from '@/sync/drafts';
import type { SyncEngine } from '@/sync/engine';
import { findDraftPerson, selectSamePerson } from './captureDraft';

async function queueBadge(engine: SyncEngine, person: Person, eventId: string, badgeId: string): Promise<void> {
  // The write that creates a person has already stored their badge.
  if (runReading(engine.records, findPersonByBadge(eventId, badgeId))) return;
  await engine.submit(addBadge, { id: person.id, eventId, badgeId }, { subject: getFullName(person) });
}

/** A person who already has a photo keeps it. A photo that is still queued from an earlier attempt is replaced. */
async function queuePhoto(engine: SyncEngine, person: Person, mediaId: string): Promise<void> {
  const earlierWrite = engine.queue.writes
    .get()
    .find(({ recordId, mediaIds }) => mediaIds.includes(mediaId) || (recordId === person.id && mediaIds.length > 0));
  if (earlierWrite) {
    const isSamePhoto = earlierWrite.mediaIds.includes(mediaId);
    if (isSamePhoto && earlierWrite.recordId === person.id) return;
    await engine.discardWrite(earlierWrite.id, { keepFiles: isSamePhoto });
  }
  if (engine.records.get('people', person.id)?.cardImageUrl) return;
  const input = { id: person.id, cardImageUrl: getMediaUrl(mediaId) };
  await engine.submit(updatePerson, input, { subject: getFullName(person), mediaIds: [mediaId] });
}

/**
 * Queues the badge and the card photo of `draft` for the person with `personId`. The photo has a write of its own,
 * so that its upload delays no text. Calling this again queues nothing twice.
 */
export async function queueAttachments(
  engine: SyncEngine,
  draft: Draft | null | undefined,
  personId: string | undefined,
): Promise<void> {
  const values = findDraftPerson(draft);
  const person = personId && runReading(engine.records, getRecord('people', personId));
  if (!draft?.eventId || !values || !person) return;
  if (values.badgeId) await queueBadge(engine, person, draft.eventId, values.badgeId);

  const card = findDraftCard(draft);
  // After reading a card, the user may have gone back and chosen somebody else.
  const isCardOwner = personId === values.id || selectSamePerson(engine.records, values)?.id === person.id;
  if (card && isCardOwner) await queuePhoto(engine, person, card.mediaId);
}
