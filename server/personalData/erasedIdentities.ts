import { Refusal } from '@/domain/commands/refusal';
import { listIdentityKeys } from '@/domain/people/identity';
import type { Capture, CapturedIdentity } from '@/domain/personalData/captures';
import { hashSecret } from '../auth/secrets';
import { findById, findByIds } from '../store/reads';
import type { StoreReader } from '../store/store';

/** The digest of the id recognizes a resent capture whose name or address was corrected later. */
export function listIdentityDigests(person: CapturedIdentity | undefined): string[] {
  if (!person) return [];
  return [...listIdentityKeys(person), ...(person.id ? [person.id] : [])].map(hashSecret);
}

interface CaptureClaim {
  digests: string[];
  eventId: string;
  /** Epoch milliseconds, as the caller states them. */
  captureTime: number;
}

/**
 * Whether the person was erased after the capture. The answer reveals the erasure and `captureTime` cannot be verified,
 * so an erasure that precedes the event itself never counts.
 */
async function isErasedSince(reader: StoreReader, { digests, eventId, captureTime }: CaptureClaim): Promise<boolean> {
  const identities = await findByIds(reader, 'erasedIdentities', digests);
  if (identities.length === 0) return false;
  const event = await findById(reader, 'events', eventId);
  if (!event) return false;
  const earliestTime = Math.max(captureTime, Date.parse(event.createdAt));
  return identities.some(({ erasedAt }) => Date.parse(erasedAt) > earliestTime);
}

/** Refuses a person who was captured before their erasure. A later capture is a new visit. */
export async function assertNotErased(reader: StoreReader, claim: CaptureClaim): Promise<void> {
  if (await isErasedSince(reader, claim)) throw new Refusal(410, 'person_erased');
}

/** Requires no membership, because a former member keeps their captures. The id of an event is served to members only. */
export async function findErasedCaptureIds(reader: StoreReader, captures: Capture[], now: Date): Promise<string[]> {
  const erasedIds: string[] = [];
  for (const capture of captures) {
    const { id, eventId, ageMs } = capture;
    const claim = { digests: listIdentityDigests(capture), eventId, captureTime: now.getTime() - ageMs };
    if (id && (await isErasedSince(reader, claim))) erasedIds.push(id);
  }
  return erasedIds;
}
