import type { Context } from '../../context';
import * as queries from './notifications.queries';
import type { NotificationInput } from './notifications.schemas';

export function notifyUsers(
  context: Context,
  userIds: string[],
  notification: NotificationInput,
): Promise<void> {
  return queries.insertNotifications(context.db, userIds, notification, context.clock.now());
}
