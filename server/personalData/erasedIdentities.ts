import { isAdministrator, type Actor } from '@/domain/access/permissions';
import { Refusal } from '@/domain/commands/refusal';
import { matchAccessiblePeople } from '@/domain/people/filters';
import type { Capture, CapturedIdentity } from '@/domain/personalData/captures';
import { listIdentityKeys } from '@/domain/personalData/identities';
import { hashSecret } from '../auth/secrets';
import { findOne } from '../store/reads';
import type { StoreReader } from '../store/store';

/** The digest of the id recognizes a resent capture whose name or address was corrected later. */
export function listIdentityDigests(person: CapturedIdentity | undefined): string[] {
  if (!person) return [];
  return [...listIdentityKeys(person), ...(person.id ? [person.id] : [])].map(hashSecret);
}

/** Returns the ids of the erasures that cover one of `digests` and happened after `captureTime`. */
async function findLaterErasureIds(reader: StoreReader, digests: string[], captureTime: number): Promise<string[]> {
  if (digests.length === 0) return [];
  const identities = await reader.find('erasedIdentities', { where: [{ field: 'id', oneOf: digests }] });
  return identities.filter(({ erasedAt }) => Date.parse(erasedAt) > captureTime).map(({ erasureId }) => erasureId);
}

/** Refuses a person who was captured before their erasure. A later capture is a new visit. */
export async function assertNotErased(reader: StoreReader, digests: string[], occurredAt: string): Promise<void> {
  const erasureIds = await findLaterErasureIds(reader, digests, Date.parse(occurredAt));
  if (erasureIds.length > 0) throw new Refusal(410, 'person_erased');
}

/** The blank record of an erased person stays linked to their events. */
async function canAccessErasedPerson(reader: StoreReader, actor: Actor, erasureIds: string[]): Promise<boolean> {
  if (isAdministrator(actor)) return true;
  const erasures = await reader.find('erasures', { where: [{ field: 'id', oneOf: erasureIds }] });
  const recordIds = erasures.flatMap((erasure) => erasure.recordIds);
  const person = await findOne(reader, 'people', [{ field: 'id', oneOf: recordIds }, ...matchAccessiblePeople(actor)]);
  return person !== undefined;
}

/** Answers only for people of the actor's events, so that the erasure of anyone else does not leak. */
export async function findErasedCaptureIds(
  reader: StoreReader,
  actor: Actor,
  captures: Capture[],
  now: Date,
): Promise<string[]> {
  const erasedIds: string[] = [];
  for (const capture of captures) {
    const erasureIds = await findLaterErasureIds(reader, listIdentityDigests(capture), now.getTime() - capture.ageMs);
    if (!capture.id || erasureIds.length === 0) continue;
    if (await canAccessErasedPerson(reader, actor, erasureIds)) erasedIds.push(capture.id);
  }
  return erasedIds;
}
