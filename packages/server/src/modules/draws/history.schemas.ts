import { z } from 'zod';
import { createCursorSchema, limitSchema } from '../../http/pagination';
import { timestampSchema } from '../../http/schemas';
import { playerSchema } from '../players/players.schemas';

const historyKindSchema = z.enum(['draw', 'lock', 'absence', 'result']);

export interface HistoryInput {
  categoryId: string;
  actorId: string;
  kind: z.infer<typeof historyKindSchema>;
  /** Such as `Moved to Pool B`. It names no player, since a stored name would outlive deletion. */
  summary: string;
  /** The entries concerned, whose names are resolved when the history is read. */
  entryIds: string[];
  reason?: string;
}

export const historyItemSchema = z
  .object({
    id: z.number(),
    kind: historyKindSchema,
    summary: z.string(),
    reason: z.string().nullable(),
    entryNames: z.array(z.string()),
    actor: playerSchema,
    createdAt: timestampSchema,
  })
  .meta({ id: 'DrawHistoryItem' });
export type HistoryItem = z.infer<typeof historyItemSchema>;

export const historyQuerySchema = z.object({
  cursor: createCursorSchema(z.int()),
  limit: limitSchema,
});
export type HistoryQuery = z.infer<typeof historyQuerySchema>;
