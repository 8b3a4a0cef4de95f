import type { Contact } from '@/domain/contacts/contact';
import { getFullName } from '@/domain/people/schema';
import { createPatch } from '@/domain/records/patch';
import { toPersonFormValues, type PersonFormValues } from '@/features/people';
import { reportDraftError, useCurrentStand, useObservable, useWorkspace } from '@/hooks';
import { createId } from '@/services/ids';
import { CARD_STEP, findDraftCard, type ScannedCard } from '@/sync/draftFiles';
import type { Draft } from '@/sync/drafts';
import type { Capture } from '@/types/navigation/capture';
import { applyContact, findDraftPerson, getCaptureDraftKey, PERSON_STEP } from './captureDraft';

export type ScannedValues = Contact & { badgeId?: string };

export function createBlankPerson(): PersonFormValues {
  return { ...toPersonFormValues(), id: createId(), source: 'manual' };
}

export function useCaptureDraft({ captureId }: Capture): Draft | undefined {
  return useObservable(useWorkspace().drafts.all).find(({ key }) => key === getCaptureDraftKey(captureId));
}

/** Stores what the readers found in the capture's draft, from which the person form starts. */
export function useCaptureDraftActions(capture: Capture) {
  const { drafts } = useWorkspace();
  const { event, stand } = useCurrentStand();
  const key = getCaptureDraftKey(capture.captureId);
  const findCard = () => findDraftCard(drafts.find(key));
  const getValues = () => findDraftPerson(drafts.find(key)) ?? createBlankPerson();

  function saveDraft(values: PersonFormValues, card: ScannedCard | undefined): void {
    const fields = {
      key,
      eventId: event.id,
      standId: stand.id,
      route: { name: 'NewPerson', params: capture },
      subject: getFullName(values),
    };
    Promise.all([
      drafts.saveStep(fields, PERSON_STEP, { values, baseValues: { ...createBlankPerson(), id: values.id } }),
      drafts.saveStep(fields, CARD_STEP, { values: { card }, baseValues: {} }),
    ]).catch(reportDraftError);
  }

  return {
    /** Keeps what was typed. An earlier code or card may have been somebody else's, so it is replaced. */
    storeCode(scannedValues: ScannedValues): void {
      const values = getValues();
      const isRepeatedScan = Object.keys(createPatch(values, { ...values, ...scannedValues })).length === 0;
      if (isRepeatedScan) return;
      const keptValues = values.source === 'manual' ? values : { ...createBlankPerson(), id: values.id };
      saveDraft({ ...keptValues, ...scannedValues, source: 'qr' }, undefined);
    },

    storeCard(card: ScannedCard): void {
      saveDraft({ ...applyContact(getValues(), card.contact, findCard()?.contact), source: 'card' }, card);
    },

    removeCard: (): void => saveDraft(getValues(), undefined),

    removeBadge: (): void => {
      const { badgeId, ...values } = getValues();
      if (!badgeId) return;
      const card = findCard();
      saveDraft({ ...values, source: card ? 'card' : 'manual' }, card);
      drafts.close(key).catch(reportDraftError);
    },
  };
}
