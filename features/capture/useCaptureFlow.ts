import { useEffect } from 'react';
import type { NewPerson, Person } from '@/domain/people/schema';
import { showErrorToast, useCurrentStand, useStackNavigation, useWorkspace } from '@/hooks';
import { createId } from '@/services/ids';
import type { RouteName } from '@/types/navigation';
import type { Capture, CapturePurpose } from '@/types/navigation/capture';
import { queueAttachments } from './attachments';
import { getCaptureDraftKey } from './captureDraft';
import { queueJoin, queueReturningVisitor } from './queueJoin';

type NavigationMethod = 'navigate' | 'replace';

/** The screen that follows once the visitor is identified. */
export const NEXT_ROUTES = {
  conversation: 'NewConversation',
  lead: 'NewLead',
  quotation: 'NewQuotation',
} as const satisfies Record<CapturePurpose, RouteName>;

/** Moves between the screens that identify a visitor. */
export function useCaptureFlow({ purpose, captureId }: Capture) {
  const navigation = useStackNavigation();
  const { engine, drafts } = useWorkspace();
  const { event } = useCurrentStand();
  const draftKey = getCaptureDraftKey(captureId);

  async function finishDraft(personId: string | undefined): Promise<void> {
    await queueAttachments(engine, drafts.find(draftKey), personId);
    await drafts.remove(draftKey);
  }

  /** Without `personId`, continues with the new person in the draft. A camera screen replaces itself. */
  function openNextStep(personId?: string, method: NavigationMethod = 'navigate'): void {
    // A quotation has a draft of its own, so its buyer's badge and card do not wait until it is saved.
    if (purpose === 'quotation') finishDraft(personId).catch(showErrorToast);
    // A known person may already have a lead, in which case the next step saves nothing.
    if (purpose === 'lead') queueAttachments(engine, drafts.find(draftKey), personId).catch(showErrorToast);
    if (method === 'replace') navigation.replace(NEXT_ROUTES[purpose], { captureId, personId });
    else navigation.navigate(NEXT_ROUTES[purpose], { captureId, personId }, { pop: true });
  }

  return {
    openNextStep,

    /** Joins the typed or read `details` into the same `person` first, so that the next step shows the result. */
    continueWithSamePerson(person: Person, details: NewPerson, method?: NavigationMethod): Promise<unknown> {
      // The id becomes an alias. That of the draft stays unused, because the user can return to the form.
      return queueJoin(engine, person, { ...details, id: createId(), eventId: event.id }).then(() => {
        if (navigation.isFocused()) openNextStep(person.id, method);
      }, showErrorToast);
    },

    /** `person` belongs to another event, so the device does not hold them yet. */
    continueWithReturningVisitor(person: Person): Promise<unknown> {
      return queueReturningVisitor(engine, person, { id: createId(), eventId: event.id }).then((personId) => {
        if (navigation.isFocused()) openNextStep(personId);
      }, showErrorToast);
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

/** Back on the first step, the next visitor gets a capture of their own, and the previous one stays a draft. */
export function useCaptureRenewal({ captureId }: Capture): void {
  const navigation = useStackNavigation();
  const { drafts } = useWorkspace();
  useEffect(() => {
    let wasCovered = false;
    const removeBlurListener = navigation.addListener('blur', () => (wasCovered = true));
    const removeFocusListener = navigation.addListener('focus', () => {
      // A draft without a name holds at most a badge, which the visitor who is identified next receives.
      const isNameless = drafts.find(getCaptureDraftKey(captureId))?.subject === '';
      if (wasCovered && !isNameless) navigation.setParams({ captureId: createId() });
    });
    return () => {
      removeBlurListener();
      removeFocusListener();
    };
  }, [captureId, drafts, navigation]);
}

export function useStartCapture(purpose: CapturePurpose): () => void {
  const navigation = useStackNavigation();
  return () => navigation.navigate('IdentifyVisitor', { purpose, captureId: createId() });
}
