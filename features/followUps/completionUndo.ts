import { isToastVisible, showToast, UNDO_DURATION_MS } from '@/components/ui';
import { completeFollowUp } from '@/domain/followUps/commands';
import { showErrorToast } from '@/hooks';
import { i18n } from '@/i18n';
import type { SyncEngine } from '@/sync/engine';

const UNDO_TOAST_ID = 'undoCompletions';

async function undoCompletions(engine: SyncEngine, writeIds: string[]): Promise<void> {
  const results = await Promise.all(writeIds.map((writeId) => engine.discardWrite(writeId)));
  if (results.includes(false)) showToast({ tone: 'warning', message: i18n.t('followUps.undoTooLate') });
}

function showUndoToast(engine: SyncEngine): void {
  const completions = engine.listHeldWrites().filter(({ write }) => write.command === completeFollowUp.name);
  const newest = completions.at(-1);
  if (!newest) return;
  const writeIds = completions.map(({ write }) => write.id);
  showToast({
    id: UNDO_TOAST_ID,
    message: i18n.t('followUps.completed', { count: writeIds.length }),
    durationMs: newest.remainingMs,
    action: {
      label: i18n.t(writeIds.length === 1 ? 'common.undo' : 'followUps.undoAll'),
      onPress: () => undoCompletions(engine, writeIds).catch(showErrorToast),
    },
  });
}

/** Call it after each completion. Offers one Undo for all that are held, and counts down as their holds end. */
export function offerUndo(engine: SyncEngine): void {
  showUndoToast(engine);
  setTimeout(() => {
    if (isToastVisible(UNDO_TOAST_ID)) showUndoToast(engine);
  }, UNDO_DURATION_MS);
}
