import sql, { empty } from 'sql-template-tag';
import type { Database } from '../../database/pool';
import { execute, queryRow, queryRows } from '../../database/query';
import type {
  Notification,
  NotificationInput,
  NotificationQuery,
  ReadRange,
  UnreadCount,
} from './notifications.schemas';

export async function insertNotifications(
  db: Database,
  userIds: string[],
  notification: NotificationInput,
  createdAt: Date,
): Promise<void> {
  const { kind, targetId, title, body } = notification;
  await execute(
    db,
    sql`INSERT INTO notifications (user_id, kind, target_id, title, body, created_at)
        SELECT id, ${kind}, ${targetId}, ${title}, ${body}, ${createdAt}
        FROM users WHERE id = ANY(${userIds}) AND deleted_at IS NULL`,
  );
}

export function findNotifications(
  db: Database,
  userId: string,
  { cursor, limit }: NotificationQuery,
): Promise<Omit<Notification, 'targetType'>[]> {
  return queryRows(
    db,
    sql`SELECT id, kind, target_id, title, body, created_at, read_at IS NOT NULL AS is_read
        FROM notifications WHERE user_id = ${userId} ${cursor ? sql`AND id < ${cursor}` : empty}
        ORDER BY id DESC LIMIT ${limit + 1}`,
  );
}

export function countUnread(db: Database, userId: string): Promise<UnreadCount> {
  return queryRow(
    db,
    sql`SELECT count(*) AS unread_count FROM notifications
        WHERE user_id = ${userId} AND read_at IS NULL`,
  );
}

export async function markRead(
  db: Database,
  userId: string,
  { firstId, lastId }: ReadRange,
  readAt: Date,
): Promise<void> {
  await execute(
    db,
    sql`UPDATE notifications SET read_at = ${readAt}
        WHERE user_id = ${userId} AND read_at IS NULL AND id BETWEEN ${firstId} AND ${lastId}`,
  );
}

export async function deleteNotifications(db: Database, userId: string): Promise<void> {
  await execute(db, sql`DELETE FROM notifications WHERE user_id = ${userId}`);
}
