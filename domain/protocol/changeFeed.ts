import { z } from 'zod';
import { recordSchemas, type CollectionName, type SyncedRecord } from '../records/collections';

/** A scope is one independently replicated feed: this constant, or the id of an event. */
export const COMPANY_SCOPE = 'company';

export const MAX_VERIFIED_COMMITS_PER_REQUEST = 50;

export const baseCommitField = z
  .string()
  .regex(/^[\w-]{1,32}$/)
  .describe('The commit of the last accepted write. If a restore lost it, the answer is 409 history_diverged.');

const serverTimeField = z.number().describe('Epoch milliseconds on the clock of the server.');

/** The state of one record at `version`. A null `record` is a removal. */
export interface FeedChange {
  collection: CollectionName;
  id: string;
  version: number;
  record: SyncedRecord | null;
}

const changeSchemas = Object.entries(recordSchemas).map(([collection, schema]) =>
  z.object({ collection: z.literal(collection), id: z.string(), version: z.number(), record: schema.nullable() }),
);
type ChangeSchema = (typeof changeSchemas)[number];

const feedChangeSchema = z.discriminatedUnion(
  'collection',
  changeSchemas as [ChangeSchema, ...ChangeSchema[]],
) as z.ZodType<FeedChange>;

export const changePageSchema = z.object({
  cursor: z.string().describe('Opaque. Pass it to the next request for this scope.'),
  position: z.number().describe('Every change of this scope up to this version has been delivered.'),
  commitId: z.string().describe('The newest commit of any scope.'),
  serverTime: serverTimeField,
  isReset: z.boolean().describe('The feed starts over: records that it does not deliver again no longer exist.'),
  remainingCount: z.number().describe('How many changes follow this page.'),
  changes: z.array(feedChangeSchema),
});

/** The answer to a write that was sent with the header `Prefer: return=commit`. */
export const commitResponseSchema = z.object({
  commitId: z.string(),
  recordId: z.string(),
  serverTime: serverTimeField,
  occurredAt: z.string().describe('When the user made the write, on the clock of the server.'),
  changesByScope: z.record(z.string(), z.array(feedChangeSchema)),
});

export type ChangePage = z.infer<typeof changePageSchema>;
export type CommitResponse = z.infer<typeof commitResponseSchema>;
