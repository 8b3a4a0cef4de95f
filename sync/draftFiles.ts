import type { CardContent } from '@/domain/contacts/readCard';
import { findMediaId } from '@/domain/media/mediaUrl';
import type { Draft } from './drafts';

/** The step of a draft whose values are `{ card: ScannedCard }`. */
export const CARD_STEP = 'card';

export interface ScannedCard extends CardContent {
  mediaId: string;
  hasRecognitionFailed: boolean;
}

export function findDraftCard(draft: Draft | null | undefined): ScannedCard | undefined {
  return draft?.forms[CARD_STEP]?.values.card as ScannedCard | undefined;
}

/** Returns the media ids of the draft's card photo and of the files that were picked for its fields. */
export function listDraftMediaIds(draft: Draft | null): string[] {
  const pickedMediaIds = Object.values(draft?.forms ?? {}).flatMap(({ values, baseValues }) =>
    Object.entries(values).map(([name, value]) =>
      typeof value === 'string' && value !== baseValues[name] ? findMediaId(value) : undefined,
    ),
  );
  return [findDraftCard(draft)?.mediaId, ...pickedMediaIds].filter((mediaId) => mediaId !== undefined);
}
