import type { z } from 'zod';
import type { KeyValueStorage } from './ports';

/** Reads the JSON documents under `keyPrefix`. One that `schema` rejects is skipped but stays on disk. */
export async function readDocuments<Schema extends z.ZodType>(
  storage: KeyValueStorage,
  keyPrefix: string,
  schema: Schema,
): Promise<z.output<Schema>[]> {
  return (await storage.readValues(keyPrefix)).flatMap((json) => {
    try {
      return [schema.parse(JSON.parse(json))];
    } catch {
      return [];
    }
  });
}
