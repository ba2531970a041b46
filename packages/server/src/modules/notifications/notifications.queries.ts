import sql from 'sql-template-tag';
import type { Database } from '../../database/pool';
import { execute } from '../../database/query';
import type { NotificationInput } from './notifications.schemas';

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
