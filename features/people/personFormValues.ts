import type { z } from 'zod';
import { formatPhone } from '@/domain/people/phone';
import type { newPersonSchema, Person } from '@/domain/people/schema';

export type PersonFormValues = z.input<typeof newPersonSchema>;

export function toPersonFormValues(person?: Person): PersonFormValues {
  return {
    firstName: person?.firstName ?? '',
    lastName: person?.lastName ?? '',
    company: person?.company ?? '',
    jobTitle: person?.jobTitle ?? '',
    email: person?.email ?? '',
    phone: formatPhone(person?.phone ?? ''),
    country: person?.country ?? '',
    isPrivacyNoticeGiven: Boolean(person?.privacyNotice),
    hasMarketingConsent: Boolean(person?.marketingConsent),
  };
}
