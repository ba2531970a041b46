import { z } from 'zod';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const limitSchema = z.coerce.number().int().min(1).max(100).default(20);

/** An optional, opaque cursor that decodes to the sort key of the previous page's last row. */
export function createCursorSchema<Key>(
  keySchema: z.ZodType<Key>,
): z.ZodOptional<z.ZodType<Key, string>> {
  return z
    .string()
    .max(500)
    .transform((cursor, refinement): Key => {
      try {
        return keySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
      } catch {
        refinement.addIssue('This list is out of date. Refresh it.');
        return z.NEVER;
      }
    })
    .optional();
}

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** Builds a page from a query that asked for `limit + 1` rows. */
export function createPage<Row>(
  rows: Row[],
  limit: number,
  getKey: (row: Row) => unknown,
): Page<Row> {
  const items = rows.slice(0, limit);
  const lastRow = items.at(-1);
  if (rows.length <= limit || lastRow === undefined) return { items, nextCursor: null };
  return { items, nextCursor: Buffer.from(JSON.stringify(getKey(lastRow))).toString('base64url') };
}
