import type { Page } from '../../src/http/pagination';
import type { Notification } from '../../src/modules/notifications/notifications.schemas';
import { requireSuccess } from './api-client';
import type { TestUser } from './users';

/** The user's inbox items about one record, each as `title: body`. */
export async function listInboxTexts(user: TestUser, targetId: string): Promise<string[]> {
  const { items } = await requireSuccess(user.get<Page<Notification>>('/me/notifications'));
  return items
    .filter((item) => item.targetId === targetId)
    .map(({ title, body }) => `${title}: ${body}`);
}
