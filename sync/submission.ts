import type { Command } from '@/domain/commands/command';
import type { CommandName } from '@/domain/commands/registry';
import { EVENT_COLLECTIONS } from '@/domain/records/collections';
import { parseInput } from '@/domain/validation/parseInput';
import type { SyncContext } from './context';
import type { Draft } from './drafts';
import { QUEUE_FORMAT_VERSION, type QueuedWrite } from './queuedWrite';

export interface SubmitOptions {
  /** Names the affected record for the user, such as the visitor's name. */
  subject: string;
  /** Files in the media outbox that are uploaded before the command is sent. */
  mediaIds?: string[];
  /** Delays sending, so that discarding the write in that time undoes it. */
  holdMs?: number;
  /** Epoch milliseconds at which the record was made, if that was before this save. */
  madeAt?: number;
  /** If it has a `replacedWriteId`, the new write takes the position and time of that write. */
  draft?: Draft;
}

/** Checks `rawInput` by the rules that the server applies and returns the write to queue. Throws a `Refusal`. */
export function buildQueuedWrite(
  context: SyncContext,
  command: Command,
  rawInput: unknown,
  options: SubmitOptions,
): QueuedWrite {
  const { records, queue, clock, confirmed } = context;
  const { subject, mediaIds = [], draft = null, madeAt = clock.getWallTime() } = options;
  const input = parseInput(command.input, rawInput);
  const replacedWrite = draft?.replacedWriteId ? queue.find(draft.replacedWriteId) : undefined;
  const { sequence, queuedAt } = replacedWrite ?? { sequence: queue.allocateSequence(), queuedAt: madeAt };

  const evaluateCommand = () => {
    const { record, changes } = records.evaluateCommand(command, input, queuedAt);
    const creations = changes.filter((change) => !records.get(change.collection, change.record.id));
    return { recordId: record.id, createdIds: creations.map((change) => change.record.id) };
  };
  return {
    ...(replacedWrite ? records.readBeforeWrite(sequence, evaluateCommand) : evaluateCommand()),
    formatVersion: QUEUE_FORMAT_VERSION,
    id: context.createId(),
    sequence,
    command: command.name as CommandName,
    input,
    eventId: EVENT_COLLECTIONS.includes(command.collection) ? records.eventId : null,
    subject,
    draft,
    queuedAt,
    occurredAt: replacedWrite?.occurredAt,
    mediaIds,
    isUploaded: mediaIds.length === 0,
    isRecovering: Boolean(replacedWrite?.isRecovering) || confirmed.hasStaleRecords(),
    problem: null,
  };
}
