import { z } from 'zod';

export const pagingSchema = z.object({
  page: z.coerce.number().int().min(1).max(1_000_000).default(1),
  pageSize: z.coerce.number().int().min(1).max(200).default(50),
});

interface Range {
  offset: number;
  limit: number;
}

/** Reads one item more than a page holds, which tells whether another page follows. */
export async function readPage<Item>(
  { page, pageSize }: z.output<typeof pagingSchema>,
  readRange: (range: Range) => Item[] | Promise<Item[]>,
): Promise<{ items: Item[]; nextPage: number | null }> {
  const items = await readRange({ offset: (page - 1) * pageSize, limit: pageSize + 1 });
  return { items: items.slice(0, pageSize), nextPage: items.length > pageSize ? page + 1 : null };
}
