import type { z } from 'zod';
import type { KeyValueStorage } from './ports';

/** Reads the JSON documents under `keyPrefix`. Those that `schema` rejects are returned as text, by key. */
export async function readDocuments<Schema extends z.ZodType>(
  storage: KeyValueStorage,
  keyPrefix: string,
  schema: Schema,
) {
  const documents: z.output<Schema>[] = [];
  const unreadableEntries: Record<string, string> = {};
  for (const [key, json] of await storage.readEntries(keyPrefix)) {
    try {
      documents.push(schema.parse(JSON.parse(json)));
    } catch {
      unreadableEntries[key] = json;
    }
  }
  return { documents, unreadableEntries };
}
