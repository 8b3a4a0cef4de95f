import { claimId, type Command, type CommandContext } from '@/domain/commands/command';
import { findLead } from '@/domain/leads/leadRecord';
import { getAttendanceId } from '@/domain/people/attendees';
import { findAccessiblePerson, findSamePerson } from '@/domain/people/lookup';
import type { NewPerson } from '@/domain/people/schema';
import { getRecord, type ReadRequest, type Reading } from '@/domain/records/reading';

/** The fields that have the same meaning in the input of every command. */
interface CommonInput {
  id?: string;
  eventId?: string;
  standId?: string;
  personId?: string | null;
  person?: NewPerson;
  leadId?: string | null;
}

/** Returns the reads that `reading` makes when it finds nothing. */
function listReads(reading: Reading<unknown>): ReadRequest[] {
  const requests = [];
  for (let step = reading.next([]); !step.done; step = reading.next([])) requests.push(step.value);
  return requests;
}

/**
 * Predicts the reads of a command that creates a record about a visitor, so that they can share one round trip.
 * A wrong prediction costs time but never changes a result.
 */
export function listExpectedReads(command: Command, input: CommonInput, context: CommandContext): ReadRequest[] {
  const { id, eventId, standId, person, leadId } = input;
  if (!eventId || !(input.personId || person)) return [];
  const personId = input.personId ?? person?.id;
  const readings: Reading<unknown>[] = [
    standId ? getRecord('stands', standId) : getRecord('events', eventId),
    claimId(command.collection, id, context),
  ];
  if (input.personId) readings.push(findAccessiblePerson(input.personId, context.actor));
  else if (person) readings.push(claimId('people', person.id, context), findSamePerson(person, context.actor));
  if (personId)
    readings.push(getRecord('attendances', getAttendanceId(eventId, personId)), findLead({ eventId, personId }));
  if (leadId) readings.push(claimId('leads', leadId, context));
  return readings.flatMap(listReads);
}
