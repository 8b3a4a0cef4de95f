import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { reportDraftError, useWorkspace } from '@/hooks';
import type { RootParams } from '@/types/navigation';

/**
 * Returns to the form that was open when the app was killed or the session expired. After a new sign-in the event is
 * only known once it has been downloaded, so `eventId` may arrive after the navigator is ready.
 */
export function useDraftResumption(
  navigationRef: NavigationContainerRefWithCurrent<RootParams>,
  isReady: boolean,
  eventId: string | null,
): void {
  const { drafts } = useWorkspace();
  const [interruptedDrafts] = useState(() => new Set(drafts.all.get().filter((draft) => draft.isOpen)));

  useEffect(() => {
    if (!isReady) return;
    // A draft that was edited since the start is a different object, and its form is already on screen.
    const untouchedDrafts = drafts.all.get().filter((draft) => interruptedDrafts.has(draft));
    const resumedDraft = untouchedDrafts.find((draft) => draft.eventId === eventId);
    if (!resumedDraft && eventId === null) return;

    interruptedDrafts.clear();
    for (const draft of untouchedDrafts) if (draft !== resumedDraft) drafts.close(draft.key).catch(reportDraftError);
    if (resumedDraft) navigationRef.resetRoot({ routes: [{ name: 'Home' }, resumedDraft.route] });
  }, [drafts, eventId, interruptedDrafts, isReady, navigationRef]);
}
