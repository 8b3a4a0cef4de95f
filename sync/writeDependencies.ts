import { getMediaUrl } from '@/domain/media/mediaUrl';
import { listStrings, type QueuedWrite } from './queuedWrite';

const UNEDITED_INPUT_FIELDS = ['id', 'baseNote', 'baseNotes'];

function usesRecordCreatedBy(write: QueuedWrite, earlier: QueuedWrite): boolean {
  return earlier.createdIds.length > 0 && listStrings(write.input).some((value) => earlier.createdIds.includes(value));
}

/** For example, a quotation that shows a logo which is still being uploaded. */
function usesFileOf(write: QueuedWrite, earlier: QueuedWrite): boolean {
  return !earlier.isUploaded && earlier.mediaIds.some((id) => listStrings(write.input).includes(getMediaUrl(id)));
}

/**
 * Two edits of different fields commute, and so does attaching a file with any write of other fields. Any other pair of
 * writes to one record must keep its order.
 */
function conflictsWith(write: QueuedWrite, earlier: QueuedWrite): boolean {
  if (write.recordId !== earlier.recordId) return false;
  if (write.command !== earlier.command && earlier.mediaIds.length === 0) return true;
  return Object.keys(write.input).some((field) => !UNEDITED_INPUT_FIELDS.includes(field) && field in earlier.input);
}

/** Returns the first write that is neither blocked itself nor dependent on a blocked one. */
export function findFirstSendable(
  writes: readonly QueuedWrite[],
  isBlocked: (write: QueuedWrite) => boolean,
): QueuedWrite | undefined {
  const blockedWrites: QueuedWrite[] = [];
  for (const write of writes) {
    const mustWait =
      isBlocked(write) ||
      blockedWrites.some(
        (earlier) => usesRecordCreatedBy(write, earlier) || usesFileOf(write, earlier) || conflictsWith(write, earlier),
      );
    if (!mustWait) return write;
    blockedWrites.push(write);
  }
  return undefined;
}

/** Returns the later writes that cannot succeed without `root`, transitively. */
export function listDependents(writes: readonly QueuedWrite[], root: QueuedWrite): QueuedWrite[] {
  const chain = [root];
  for (const write of writes) {
    if (write.sequence > root.sequence && chain.some((earlier) => usesRecordCreatedBy(write, earlier)))
      chain.push(write);
  }
  return chain.slice(1);
}
