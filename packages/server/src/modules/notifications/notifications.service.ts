import type { Context } from '../../context';
import { createPage, type Page } from '../../http/pagination';
import * as queries from './notifications.queries';
import {
  NOTIFICATION_TARGETS,
  type Notification,
  type NotificationInput,
  type NotificationQuery,
  type ReadRange,
  type UnreadCount,
} from './notifications.schemas';

export function notifyUsers(
  context: Context,
  userIds: string[],
  notification: NotificationInput,
): Promise<void> {
  return queries.insertNotifications(context.db, userIds, notification, context.clock.now());
}

export async function listNotifications(
  context: Context,
  userId: string,
  query: NotificationQuery,
): Promise<Page<Notification>> {
  const rows = await queries.findNotifications(context.db, userId, query);
  const items = rows.map((row) => ({ ...row, targetType: NOTIFICATION_TARGETS[row.kind] }));
  return createPage(items, query.limit, (item) => item.id);
}

export function getUnreadCount(context: Context, userId: string): Promise<UnreadCount> {
  return queries.countUnread(context.db, userId);
}

export async function markNotificationsRead(
  context: Context,
  userId: string,
  range: ReadRange,
): Promise<UnreadCount> {
  await queries.markRead(context.db, userId, range, context.clock.now());
  return getUnreadCount(context, userId);
}
