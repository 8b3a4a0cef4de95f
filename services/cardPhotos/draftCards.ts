import type { CardContent } from '@/domain/contacts/readCard';
import type { Draft } from '@/sync/drafts';

/** The step of a draft whose values are `{ card: ScannedCard }`. */
export const CARD_STEP = 'card';

export interface ScannedCard extends CardContent {
  mediaId: string;
  hasRecognitionFailed: boolean;
}

export function findDraftCard(draft: Draft | null | undefined): ScannedCard | undefined {
  return draft?.forms[CARD_STEP]?.values.card as ScannedCard | undefined;
}
