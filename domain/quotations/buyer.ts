import type { CommandContext } from '../commands/command';
import { createFieldRefusal } from '../commands/refusal';
import { resolveAttendee } from '../people/attendees';
import type { Person } from '../people/schema';
import { getRecord, type Reading } from '../records/reading';
import type { QuotationInput } from './fields';
import { listRevisions } from './revisions';
import type { Quotation } from './schema';

/** All revisions of a quotation belong to one person. Merging people rewrites `personId`, so ids compare directly. */
export function* resolveBuyer(
  input: QuotationInput,
  stored: Quotation | undefined,
  context: CommandContext,
): Reading<Person> {
  const origin = stored ?? (input.parentId ? yield* getRecord('quotations', input.parentId) : undefined);
  if (origin?.eventId !== input.eventId) return yield* resolveAttendee(input, context);
  // A queued save may name the result of a merge that a restore has undone, and must not be refused for it.
  if (input.editId) return yield* resolveAttendee(origin, context);

  const buyer = yield* resolveAttendee(input, context);
  if (buyer.id === origin.personId) return buyer;
  const isOnlyRevision = stored !== undefined && (yield* listRevisions(stored)).length === 1;
  if (!isOnlyRevision) throw createFieldRefusal('personId', 'different_buyer');
  return buyer;
}
