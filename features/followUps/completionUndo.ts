import { showToast, UNDO_DURATION_MS } from '@/components/ui';
import { showErrorToast } from '@/hooks';
import { i18n } from '@/i18n';
import type { SyncEngine } from '@/sync/engine';

/** Oldest first. Shared by all rows and screens, because the app shows one toast at a time. */
let heldCompletions: { writeId: string; releaseTime: number }[] = [];

async function undoCompletions(engine: SyncEngine): Promise<void> {
  const completions = heldCompletions;
  heldCompletions = [];
  const results = await Promise.all(completions.map(({ writeId }) => engine.discardWrite(writeId)));
  if (results.includes(false)) showToast({ tone: 'warning', message: i18n.t('followUps.undoTooLate') });
}

function showUndoToast(engine: SyncEngine): void {
  const newest = heldCompletions.at(-1);
  if (!newest) return;
  const count = heldCompletions.length;
  showToast({
    message: i18n.t('followUps.completed', { count }),
    durationMs: newest.releaseTime - performance.now(),
    action: {
      label: i18n.t(count === 1 ? 'followUps.undo' : 'followUps.undoAll'),
      onPress: () => undoCompletions(engine).catch(showErrorToast),
    },
  });
}

/** Offers one Undo for every completion that is still held. The toast counts down as their holds end. */
export function offerUndo(engine: SyncEngine, writeId: string): void {
  const completion = { writeId, releaseTime: performance.now() + UNDO_DURATION_MS };
  heldCompletions = [...heldCompletions, completion];
  showUndoToast(engine);
  setTimeout(() => {
    if (!heldCompletions.includes(completion)) return;
    heldCompletions = heldCompletions.filter((other) => other !== completion);
    showUndoToast(engine);
  }, UNDO_DURATION_MS);
}
