import { showErrorToast, useStackNavigation, useWorkspace } from '@/hooks';
import { createId } from '@/services/ids';
import type { RouteName } from '@/types/navigation';
import type { Capture, CapturePurpose } from '@/types/navigation/capture';
import { queueAttachments } from './attachments';
import { getCaptureDraftKey } from './captureDraft';

/** The screen that follows once the visitor is identified. */
const NEXT_ROUTES = {
  conversation: 'NewConversation',
  lead: 'NewLead',
  quotation: 'NewQuotation',
} as const satisfies Record<CapturePurpose, RouteName>;

/** Moves between the screens that identify a visitor. */
export function useCaptureFlow({ purpose, captureId }: Capture) {
  const navigation = useStackNavigation();
  const { engine, drafts } = useWorkspace();
  const draftKey = getCaptureDraftKey(captureId);

  async function finishDraft(personId: string | undefined): Promise<void> {
    await queueAttachments(engine, drafts.find(draftKey), personId);
    await drafts.remove(draftKey);
  }

  return {
    /** Without `personId`, continues with the new person in the draft. A camera screen replaces itself. */
    openNextStep(personId?: string, method: 'navigate' | 'replace' = 'navigate'): void {
      // A quotation has a draft of its own, so its buyer's badge and card do not wait until it is saved.
      if (purpose === 'quotation') finishDraft(personId).catch(showErrorToast);
      // A known person may already have a lead, in which case the next step saves nothing.
      if (purpose === 'lead') queueAttachments(engine, drafts.find(draftKey), personId).catch(showErrorToast);
      if (method === 'replace') navigation.replace(NEXT_ROUTES[purpose], { captureId, personId });
      else navigation.navigate(NEXT_ROUTES[purpose], { captureId, personId }, { pop: true });
    },

    /** Leaves a camera screen for the person form that opened it, or for a new one. */
    showPersonForm: (): void => navigation.popTo('NewPerson', { purpose, captureId }),

    /** Closes every screen of this capture. */
    closeFlow: (): void => {
      const { routes } = navigation.getState();
      const firstIndex = routes.findIndex(
        ({ params }) => params && 'captureId' in params && params.captureId === captureId,
      );
      navigation.pop(routes.length - firstIndex);
    },
  };
}

export function useStartCapture(purpose: CapturePurpose): () => void {
  const navigation = useStackNavigation();
  return () => navigation.navigate('IdentifyVisitor', { purpose, captureId: createId() });
}
