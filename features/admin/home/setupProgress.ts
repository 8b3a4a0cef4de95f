import { getCompany } from '@/domain/company/companyRecord';
import { buildEventFilter } from '@/domain/events/filters';
import type { CollectionName, RecordReader } from '@/domain/records/collections';
import { runReading } from '@/domain/records/reading';

/** In an order in which each step needs only earlier ones. */
export const SETUP_STEPS = [
  'event',
  'stand',
  'brand',
  'product',
  'template',
  'catalogFile',
  'letterhead',
  'privacyNotice',
  'account',
  'member',
] as const;

export type SetupStep = (typeof SETUP_STEPS)[number];

/** A company may never need these, so they do not keep the setup open. */
const OPTIONAL_STEPS: SetupStep[] = ['template', 'catalogFile'];

interface SetupProgress {
  remainingSteps: SetupStep[];
  isComplete: boolean;
  /** The event that the stand, catalog file and member steps apply to. */
  eventId: string | undefined;
}

/** Derived from the records instead of stored, so it is the same for every administrator. */
export function selectSetupProgress(records: RecordReader): SetupProgress {
  const hasRecords = (collection: CollectionName) => records.find(collection, { limit: 1 }).length > 0;
  const company = runReading(records, getCompany());
  const isDoneByStep: Record<SetupStep, boolean> = {
    event: hasRecords('events'),
    stand: hasRecords('stands'),
    brand: hasRecords('brands'),
    product: hasRecords('products'),
    template: hasRecords('templates'),
    catalogFile: hasRecords('catalogFiles'),
    letterhead: company.name !== '',
    privacyNotice: Object.values(company.privacyNotice).some(Boolean),
    account: records.find('users', { limit: 2 }).length > 1,
    member: records.find('events', {}).some((event) => event.memberIds.some((id) => id !== event.createdBy)),
  };
  const remainingSteps = SETUP_STEPS.filter((step) => !isDoneByStep[step]);
  return {
    remainingSteps,
    isComplete: remainingSteps.every((step) => OPTIONAL_STEPS.includes(step)),
    eventId: records.find('events', buildEventFilter())[0]?.id,
  };
}
