import sql from 'sql-template-tag';
import type { Database } from '../../database/pool';
import { execute, queryRows } from '../../database/query';
import type { HistoryInput, HistoryItem, HistoryQuery } from './history.schemas';

type HistoryRow = Omit<HistoryItem, 'entryNames' | 'actor'> &
  Pick<HistoryInput, 'actorId' | 'entryIds'>;

export async function insertHistory(
  db: Database,
  item: HistoryInput,
  createdAt: Date,
): Promise<void> {
  await execute(
    db,
    sql`INSERT INTO draw_history (category_id, actor_id, kind, summary, reason, entry_ids, created_at)
        VALUES (${item.categoryId}, ${item.actorId}, ${item.kind}, ${item.summary},
                ${item.reason ?? null}, ${item.entryIds}, ${createdAt})`,
  );
}

export function findHistory(
  db: Database,
  categoryId: string,
  query: HistoryQuery,
): Promise<HistoryRow[]> {
  return queryRows(
    db,
    sql`SELECT id, actor_id, kind, summary, reason, entry_ids, created_at FROM draw_history
        WHERE category_id = ${categoryId} AND id < ${query.cursor ?? Number.MAX_SAFE_INTEGER}
        ORDER BY id DESC LIMIT ${query.limit + 1}`,
  );
}
