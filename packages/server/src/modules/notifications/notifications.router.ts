import { createPageSchema } from '../../http/pagination';
import { defineRoute, type Route } from '../../http/route';
import {
  notificationQuerySchema,
  notificationSchema,
  readRangeSchema,
  unreadCountSchema,
} from './notifications.schemas';
import { getUnreadCount, listNotifications, markNotificationsRead } from './notifications.service';

export const notificationRoutes: Route[] = [
  defineRoute({
    operationId: 'listNotifications',
    method: 'get',
    path: '/me/notifications',
    summary: "List the signed-in user's inbox, newest first",
    query: notificationQuerySchema,
    response: createPageSchema(notificationSchema),
    handle: ({ context, userId, query }) => listNotifications(context, userId, query),
  }),
  defineRoute({
    operationId: 'getUnreadCount',
    method: 'get',
    path: '/me/notifications/unread-count',
    summary: 'Count the unread inbox items',
    response: unreadCountSchema,
    handle: ({ context, userId }) => getUnreadCount(context, userId),
  }),
  defineRoute({
    operationId: 'markNotificationsRead',
    method: 'post',
    path: '/me/notifications/read',
    summary: 'Mark a range of inbox items as read',
    body: readRangeSchema,
    response: unreadCountSchema,
    handle: ({ context, userId, body }) => markNotificationsRead(context, userId, body),
  }),
];
