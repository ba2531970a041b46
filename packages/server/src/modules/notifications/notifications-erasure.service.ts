import type { Context } from '../../context';
import { deleteNotifications } from './notifications.queries';

/** Empties the user's inbox. Other inboxes need no change, since no item names a player. */
export function eraseUserNotifications(context: Context, userId: string): Promise<void> {
  return deleteNotifications(context.db, userId);
}
