import { listStoredWrites } from '../device';
import { isTrueReason } from '../refusalReasons';
import { isAboutErasedVisitor } from '../visitors';

const REQUIRED_FAILURE_COUNT = 5;
const LISTED_CREATIONS = ['createConversation', 'createFollowUp'];

function listQueues(world) {
  const accounts = world.devices.flatMap((device) => device.accounts);
  return accounts.map((account) =>
    listStoredWrites(account).map(({ id, recordId, problem }) => ({
      save: world.savesById.get(id),
      recordId,
      problem,
    })),
  );
}

/** A problem is a refusal that the server gave, each of which was checked at that time, or five real failures. */
export function checkProblems(world, device) {
  for (const { id, problem } of device.app.engine.queue.writes.get()) {
    if (!problem) continue;
    const save = world.savesById.get(id);
    const isJustified =
      problem.code === 'repeated_failure'
        ? save.failureCount >= REQUIRED_FAILURE_COUNT
        : save.refusalCodes.has(problem.code);
    if (!isJustified)
      world.reportViolation('untrue_reason', save, `${problem.code} after ${save.failureCount} failures`);
  }
}

/**
 * A refresh never hides a pending record, unless a restore, an erasure, a lost membership or a refused stand removed
 * what it refers to.
 */
export function checkPendingRecords(world, { app, eventId }) {
  const { queue, records, confirmed } = app.engine;
  if (!app.isIdle || world.counts['action.restoreBackup'] || confirmed.getScopeState(eventId).isResetting) return;
  const memberIds = records.get('events', eventId)?.memberIds ?? [];
  for (const save of queue.writes.get().map(({ id }) => world.savesById.get(id))) {
    const hasMembers = [save.userId, save.input.assigneeId ?? save.userId].every((id) => memberIds.includes(id));
    const isExpected = LISTED_CREATIONS.includes(save.commandName) && save.eventId === eventId && hasMembers;
    const isStandMissing = save.input.standId !== undefined && !records.get('stands', save.input.standId);
    if (isStandMissing || isAboutErasedVisitor(world, save)) continue;
    if (isExpected && !records.get(save.collection, save.recordId)) world.reportViolation('hidden_save', save);
  }
}

/** A save that was refused while a restore had lost a record arrives without the user once that record is back. */
export function checkAutomaticRecovery(world) {
  for (const queue of listQueues(world)) {
    queue.forEach(({ save, problem }, index) => {
      if (!problem || problem.code === 'repeated_failure' || !save.wasReferenceMissing) return;
      if (isTrueReason(world.model, save, problem) || isWaiting(queue, index)) return;
      world.reportViolation('not_recovered', save, problem.code);
    });
  }
}

/**
 * Whether the entry at `index` concerns a record that an earlier entry creates or changes. The `recordId` of an entry
 * differs from that of its save when the app joined a new person or lead into a known one.
 */
function isWaiting(queue, index) {
  const { save, recordId } = queue[index];
  const usedIds = [recordId, ...save.referencedIds];
  return queue
    .slice(0, index)
    .some((earlier) => [earlier.recordId, ...earlier.save.createdIds].some((id) => usedIds.includes(id)));
}

function checkFinalQueue(world, queue) {
  queue.forEach(({ save, problem }, index) => {
    if (isWaiting(queue, index)) return;
    if (!problem) return world.reportViolation('jammed_queue', save);
    const isStillTrue =
      problem.code === 'repeated_failure'
        ? save.persistentFault === 'beforeCommit'
        : isTrueReason(world.model, save, problem);
    if (!isStillTrue || world.model.committedSaveIds.includes(save.id))
      world.reportViolation('untrue_reason', save, `${problem.code} remains after Retry`);
  });
}

function getOutcome(world, save, isCommitted, isQueued) {
  if (isCommitted) return 'arrived';
  if (isQueued) return 'needsAttention';
  if (isAboutErasedVisitor(world, save)) return 'erased';
  return save.mayBeWithdrawn ? 'withdrawn' : 'lost';
}

/** Each accepted save is on the server, in front of its user for a reason that still holds, or withdrawn by them. */
export function checkOutcomes(world) {
  const queues = listQueues(world);
  for (const queue of queues) checkFinalQueue(world, queue);
  const queuedSaves = new Set(queues.flat().map((entry) => entry.save));
  for (const save of world.savesById.values()) {
    const isCommitted = world.model.committedSaveIds.includes(save.id);
    if (save.mustBeAbsent && (isCommitted || queuedSaves.has(save))) world.reportViolation('unexpected_save', save);
    if (!save.isAccepted) continue;
    const outcome = getOutcome(world, save, isCommitted, queuedSaves.has(save));
    world.countEvent(`outcome.${outcome}`);
    if (outcome === 'lost') world.reportViolation('lost_save', save);
  }
}
