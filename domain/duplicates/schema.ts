import { z } from 'zod';
import { CONTACT_FIELDS, personSchema } from '../people/schema';
import { personProfileSchema } from '../personalData/schema';
import { idField } from '../validation/fields';

export const MATCH_REASONS = ['same_name', 'similar_name', 'same_email', 'same_phone', 'same_company'] as const;

const duplicatePairSchema = z.object({
  id: z.string(),
  earlier: personSchema,
  later: personSchema,
  reasons: z.array(z.enum(MATCH_REASONS)),
});

export const duplicatePageSchema = z.object({
  items: z.array(duplicatePairSchema),
  nextPage: z.number().nullable(),
  totalCount: z.number(),
});

export const comparisonSchema = z.object({ kept: personProfileSchema, duplicate: personProfileSchema });

export const mergeRequestSchema = z.object({
  duplicateId: idField,
  values: z
    .partialRecord(z.enum(CONTACT_FIELDS), z.string())
    .default({})
    .describe('The chosen value of a field, which one of the two must have. By default the kept person has priority.'),
});

export type MatchReason = (typeof MATCH_REASONS)[number];
export type DuplicatePair = z.infer<typeof duplicatePairSchema>;
export type MergeRequest = z.output<typeof mergeRequestSchema>;

/** Does not depend on the order of the arguments. */
export function getPairId(personId: string, otherId: string): string {
  return [personId, otherId].sort().join(':');
}
