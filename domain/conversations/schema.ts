import { z } from 'zod';
import { syncedRecordSchema } from '../records/syncedRecord';
import { foldText } from '../text/search';
import { noteField, requiredLineField } from '../validation/fields';

export const CONVERSATION_TYPES = ['advertising', 'sales', 'purchasing', 'distributor_dealer', 'other'] as const;
export const INTEREST_AREAS = [
  'two_stage',
  'compressive',
  'orthodontic',
  'oral_scanner',
  'bone_graft_membrane',
  'zirconium_block',
] as const;
export const MAX_TOPIC_LENGTH = 60;
const MAX_TOPIC_COUNT = 30;

export type ConversationType = (typeof CONVERSATION_TYPES)[number];
export type InterestArea = (typeof INTEREST_AREAS)[number];

export const conversationSchema = syncedRecordSchema.extend({
  eventId: z.string(),
  standId: z.string(),
  personId: z.string(),
  userId: z.string(),
  type: z.enum(CONVERSATION_TYPES),
  topics: z.array(z.string()),
  interestAreas: z.array(z.enum(INTEREST_AREAS)),
  interestNote: z.string(),
  generalNote: z.string(),
  searchText: z.string(),
  createdAt: z.string(),
  updatedAt: z.string(),
});

export type Conversation = z.infer<typeof conversationSchema>;

/** Keeps the first spelling of topics that differ only in case or accents. */
export function deduplicateTopics(topics: string[]): string[] {
  const topicsByKey = new Map<string, string>();
  for (const topic of topics) if (!topicsByKey.has(foldText(topic))) topicsByKey.set(foldText(topic), topic);
  return [...topicsByKey.values()];
}

export const conversationFieldsSchema = z.object({
  type: z.enum(CONVERSATION_TYPES),
  topics: z.array(requiredLineField.max(MAX_TOPIC_LENGTH)).max(MAX_TOPIC_COUNT).overwrite(deduplicateTopics),
  interestAreas: z.array(z.enum(INTEREST_AREAS)).overwrite((areas) => [...new Set(areas)]),
  interestNote: noteField,
  generalNote: noteField,
});

export type ConversationFields = z.output<typeof conversationFieldsSchema>;
