import type { RecordTypes } from '@/domain/records/collections';
import type { AuthRecordTypes } from '../auth/records';
import type { FeedRecordTypes } from '../feed/records';
import type { MediaRecordTypes } from '../media/records';
import type { PersonalDataRecordTypes } from '../personalData/records';
import type { LookupDigest } from './lookupDigests';

/** The replicated collections plus those that never leave the server. */
export type StoredTypes = RecordTypes &
  AuthRecordTypes &
  FeedRecordTypes &
  MediaRecordTypes &
  PersonalDataRecordTypes & { lookupDigests: LookupDigest };
export type StoredCollection = keyof StoredTypes;
