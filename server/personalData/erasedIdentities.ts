import { Refusal } from '@/domain/commands/refusal';
import type { Capture, CapturedIdentity } from '@/domain/personalData/captures';
import { listIdentityKeys } from '@/domain/personalData/identities';
import { hashSecret } from '../auth/secrets';
import type { StoreReader } from '../store/store';

/** The digest of the id recognizes a resent capture whose name or address was corrected later. */
export function listIdentityDigests(person: CapturedIdentity | undefined): string[] {
  if (!person) return [];
  return [...listIdentityKeys(person), ...(person.id ? [person.id] : [])].map(hashSecret);
}

async function isErasedAfter(reader: StoreReader, digests: string[], captureTime: number): Promise<boolean> {
  if (digests.length === 0) return false;
  const identities = await reader.find('erasedIdentities', { where: [{ field: 'id', oneOf: digests }] });
  return identities.some(({ erasedAt }) => Date.parse(erasedAt) > captureTime);
}

/** Refuses a person who was captured before their erasure. A later capture is a new visit. */
export async function assertNotErased(reader: StoreReader, digests: string[], occurredAt: string): Promise<void> {
  if (await isErasedAfter(reader, digests, Date.parse(occurredAt))) throw new Refusal(410, 'person_erased');
}

export async function findErasedCaptureIds(reader: StoreReader, captures: Capture[], now: Date): Promise<string[]> {
  const erasedIds: string[] = [];
  for (const capture of captures) {
    const isErased = await isErasedAfter(reader, listIdentityDigests(capture), now.getTime() - capture.ageMs);
    if (isErased && capture.id) erasedIds.push(capture.id);
  }
  return erasedIds;
}
