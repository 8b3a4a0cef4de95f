import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast, UNDO_DURATION_MS, type Option } from '@/components/ui';
import { completeFollowUp, reopenFollowUp, updateFollowUp } from '@/domain/followUps/commands';
import type { FollowUp } from '@/domain/followUps/schema';
import { useQueueCommand, useWorkspace } from '@/hooks';
import { playHapticTap } from '@/services/haptics';
import { offerUndo } from './completionUndo';

/** Each follow-up gets a write of its own, so the server's refusal of one does not affect the others. */
export function useFollowUpActions() {
  const { t } = useTranslation();
  const { engine } = useWorkspace();
  const queueCommand = useQueueCommand();
  const isCompleting = useRef(false);

  async function completeWithUndo({ id, title }: FollowUp): Promise<void> {
    // A double tap would queue a second write, which the toast would count.
    if (isCompleting.current || engine.records.get('followUps', id)?.status === 'completed') return;
    isCompleting.current = true;
    playHapticTap();
    const write = await queueCommand(completeFollowUp, { id }, { subject: title, holdMs: UNDO_DURATION_MS });
    isCompleting.current = false;
    if (write) offerUndo(engine);
  }

  async function reopenAll(followUps: FollowUp[]): Promise<void> {
    const writes = await Promise.all(
      followUps.map(({ id, title }) => queueCommand(reopenFollowUp, { id }, { subject: title })),
    );
    if (writes.every(Boolean)) showToast({ message: t('followUps.reopened', { count: writes.length }) });
  }

  async function reassignAll(followUps: FollowUp[], { value: assigneeId, label: name }: Option): Promise<void> {
    const writes = await Promise.all(
      followUps.map(({ id, title }) => queueCommand(updateFollowUp, { id, assigneeId }, { subject: title })),
    );
    if (writes.every(Boolean)) showToast({ message: t('followUps.reassigned', { count: writes.length, name }) });
  }

  return { completeWithUndo, reopenAll, reassignAll };
}
