import type { AuditEntry } from '@/domain/audit/schema';

/** Two people who a manager decided are not the same. `id` comes from `getPairId`. */
export interface DistinctPair {
  id: string;
  personIds: string[];
}

/** Recognizes a late capture of an erased person. `id` is a one-way digest. */
export interface ErasedIdentity {
  id: string;
  erasureId: string;
  erasedAt: string;
}

/** Whose card a media file shows. It outlives `cardImageUrl`, which an edit, a join or a merge can drop. */
export interface CardPhoto {
  id: string;
  personId: string;
}

export interface PersonalDataRecordTypes {
  auditEntries: AuditEntry;
  distinctPairs: DistinctPair;
  erasedIdentities: ErasedIdentity;
  cardPhotos: CardPhoto;
}
