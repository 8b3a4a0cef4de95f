import { findSamePerson } from '@/domain/people/lookup';
import { normalizePhone } from '@/domain/people/phone';
import { getFullName, type Person } from '@/domain/people/schema';
import { runReading } from '@/domain/records/reading';
import { normalizeEmail, sanitizeLine } from '@/domain/validation/fields';
import { toPersonFormValues, type PersonFormValues } from '@/features/people';
import { reportDraftError, useCurrentStand, useStackNavigation, useWorkspace } from '@/hooks';
import { createId } from '@/services/ids';
import type { LocalReader } from '@/sync/localRecords';
import type { RouteName } from '@/types/navigation';
import type { Capture, CapturePurpose } from '@/types/navigation/capture';

export const PERSON_STEP = 'person';

/** The screen that follows once the visitor is identified. */
const NEXT_ROUTES = {
  conversation: 'NewConversation',
  lead: 'NewLead',
  quotation: 'NewQuotation',
} as const satisfies Record<CapturePurpose, RouteName>;

export function getCaptureDraftKey(captureId: string): string {
  return `capture/${captureId}`;
}

export function createBlankPerson(): PersonFormValues {
  return { ...toPersonFormValues(), id: createId(), source: 'manual' };
}

/** Finds the person that unvalidated form `values` describe. */
export function selectSamePerson(records: LocalReader, values: Partial<PersonFormValues>): Person | undefined {
  const identity = {
    firstName: values.firstName ?? '',
    lastName: values.lastName ?? '',
    email: normalizeEmail(values.email ?? '') || null,
    phone: normalizePhone(sanitizeLine(values.phone ?? ''), values.country) || null,
  };
  const samePerson = runReading(records, findSamePerson(identity, records.getActor()));
  // While a queued write is being edited, its own person is already among the records.
  return samePerson?.id === values.id ? undefined : samePerson;
}

/** Moves between the screens that identify a visitor. */
export function useCaptureFlow({ purpose, captureId }: Capture) {
  const navigation = useStackNavigation();
  const { drafts } = useWorkspace();
  const { event } = useCurrentStand();

  return {
    /** Without `personId`, continues with the new person in the draft. A camera screen replaces itself. */
    openNextStep(personId?: string, method: 'navigate' | 'replace' = 'navigate'): void {
      if (method === 'replace') navigation.replace(NEXT_ROUTES[purpose], { captureId, personId });
      else navigation.navigate(NEXT_ROUTES[purpose], { captureId, personId }, { pop: true });
    },

    openPersonForm(prefilledValues: Partial<PersonFormValues>, method: 'navigate' | 'replace' = 'navigate'): void {
      const key = getCaptureDraftKey(captureId);
      const { values: typedValues, baseValues = createBlankPerson() } = drafts.find(key)?.forms[PERSON_STEP] ?? {};
      const values = { ...baseValues, ...typedValues, ...prefilledValues } as PersonFormValues;
      const route = { name: 'NewPerson', params: { purpose, captureId } } as const;
      drafts
        .saveStep({ key, eventId: event.id, route, subject: getFullName(values) }, PERSON_STEP, { values, baseValues })
        .catch(reportDraftError);
      if (method === 'replace') navigation.replace(route.name, route.params);
      else navigation.navigate(route.name, route.params);
    },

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
