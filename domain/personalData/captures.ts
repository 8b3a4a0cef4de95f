import { z } from 'zod';
import type { NewPerson } from '../people/schema';
import { idField } from '../validation/fields';

export const MAX_CAPTURES_PER_REQUEST = 200;

/** Identifies a new person. The values may come from a draft, so they are neither validated nor normalized. */
export const capturedIdentitySchema = z.object({
  id: z.string().optional(),
  firstName: z.string(),
  lastName: z.string(),
  email: z.string().nullish(),
  phone: z.string().nullish(),
  country: z.string().nullish(),
});

const captureSchema = capturedIdentitySchema.extend({
  eventId: idField.describe('The event at which the person was captured.'),
  ageMs: z.number().min(0).describe('Milliseconds since the person was captured.'),
});

export const erasureCheckRequestSchema = z.object({ captures: z.array(captureSchema).max(MAX_CAPTURES_PER_REQUEST) });
export const erasureCheckResponseSchema = z.object({ erasedIds: z.array(z.string()) });

export type CapturedIdentity = z.infer<typeof capturedIdentitySchema>;
export type Capture = z.infer<typeof captureSchema>;

/** Returns the person that a command creates from its validated `input`. */
export function findNewPerson(commandName: string, input: Record<string, unknown>): NewPerson | undefined {
  return (commandName === 'createPerson' ? input : input.person) as NewPerson | undefined;
}
