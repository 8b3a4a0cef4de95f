import { capturedIdentitySchema, findNewPerson, type Capture } from '@/domain/personalData/captures';
import type { Draft } from '../drafts';
import { listStrings, type QueuedWrite } from '../queuedWrite';

/** Ignores `recordId`: a device that had not seen the erasure yet may have joined a new visit into the old record. */
export function isWriteAbout({ input }: QueuedWrite, ids: ReadonlySet<string>): boolean {
  return listStrings(input).some((value) => ids.has(value));
}

export function isDraftAbout({ route, forms }: Draft, ids: ReadonlySet<string>): boolean {
  return listStrings([route.params, forms]).some((value) => ids.has(value));
}

/** The lead of an erased person remains, so the server still accepts a change to it that carries no text. */
export function hasAnonymousInput({ command, input }: QueuedWrite): boolean {
  return command === 'changeLeadOwner' || (command === 'moveLeadStage' && !input.reason);
}

/** Returns the new people in `writes` and `drafts`, whose ids the server has not seen. */
export function listCaptures(writes: readonly QueuedWrite[], drafts: readonly Draft[], wallTime: number): Capture[] {
  function parseCapture(values: unknown, eventId: string | null, captureTime: number): Capture[] {
    const { data: identity } = capturedIdentitySchema.safeParse(values);
    return identity?.id && eventId ? [{ ...identity, eventId, ageMs: Math.max(0, wallTime - captureTime) }] : [];
  }
  return [
    ...writes.flatMap(({ command, input, eventId, queuedAt }) =>
      parseCapture(findNewPerson(command, input), eventId, queuedAt),
    ),
    ...drafts.flatMap(({ forms, eventId, updatedAt, createdAt = updatedAt }) =>
      Object.values(forms).flatMap(({ values }) => parseCapture(values, eventId, createdAt)),
    ),
  ];
}
