import { isAdministrator, type Actor } from '@/domain/access/permissions';
import { Refusal } from '@/domain/commands/refusal';
import { listIdentityKeys } from '@/domain/people/identity';
import type { Capture, CapturedIdentity } from '@/domain/personalData/captures';
import { hashSecret } from '../auth/secrets';
import { findByIds } from '../store/reads';
import type { StoreReader } from '../store/store';

/** The digest of the id recognizes a resent capture whose name or address was corrected later. */
export function listIdentityDigests(person: CapturedIdentity | undefined): string[] {
  if (!person) return [];
  return [...listIdentityKeys(person), ...(person.id ? [person.id] : [])].map(hashSecret);
}

/** Returns the ids of the erasures that cover one of `digests` and happened after `captureTime`. */
async function findLaterErasureIds(reader: StoreReader, digests: string[], captureTime: number): Promise<string[]> {
  const identities = await findByIds(reader, 'erasedIdentities', digests);
  return identities.filter(({ erasedAt }) => Date.parse(erasedAt) > captureTime).map(({ erasureId }) => erasureId);
}

/** Refuses a person who was captured before their erasure. A later capture is a new visit. */
export async function assertNotErased(reader: StoreReader, digests: string[], occurredAt: string): Promise<void> {
  const erasureIds = await findLaterErasureIds(reader, digests, Date.parse(occurredAt));
  if (erasureIds.length > 0) throw new Refusal(410, 'person_erased');
}

/** Reveals what the refusal of these captures would, so an actor who cannot capture at any event gets no answer. */
export async function findErasedCaptureIds(
  reader: StoreReader,
  actor: Actor,
  captures: Capture[],
  now: Date,
): Promise<string[]> {
  if (!isAdministrator(actor) && actor.eventIds.length === 0) return [];
  const erasedIds: string[] = [];
  for (const capture of captures) {
    const erasureIds = await findLaterErasureIds(reader, listIdentityDigests(capture), now.getTime() - capture.ageMs);
    if (capture.id && erasureIds.length > 0) erasedIds.push(capture.id);
  }
  return erasedIds;
}
