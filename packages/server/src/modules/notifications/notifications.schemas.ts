import { z } from 'zod';
import { createCursorSchema, limitSchema } from '../../http/pagination';
import { idSchema, timestampSchema } from '../../http/schemas';

/** Each kind of inbox item, with the type of record that its `targetId` names. */
export const NOTIFICATION_TARGETS = {
  entryApproved: 'entry',
  entryRejected: 'entry',
  entryInvitation: 'entry',
  entryWithdrawn: 'entry',
  invitationDeclined: 'entry',
  scorerAdded: 'tournament',
  drawPublished: 'tournament',
  tournamentCancelled: 'tournament',
  matchCalled: 'match',
  gameChanged: 'game',
  gameCancelled: 'game',
  gamePlayersChanged: 'game',
  bookingChanged: 'booking',
  bookingCancelled: 'booking',
} as const;

type NotificationKind = keyof typeof NOTIFICATION_TARGETS;

export interface NotificationInput {
  kind: NotificationKind;
  targetId: string;
  /** Neither text names a player, since a stored name would bypass visibility and deletion. */
  title: string;
  body: string;
}

const notificationIdSchema = z.int().min(1);

export const notificationSchema = z
  .object({
    id: notificationIdSchema,
    kind: z.enum(Object.keys(NOTIFICATION_TARGETS) as NotificationKind[]),
    targetType: z.enum([...new Set(Object.values(NOTIFICATION_TARGETS))]),
    targetId: idSchema,
    title: z.string(),
    body: z.string(),
    createdAt: timestampSchema,
    isRead: z.boolean(),
  })
  .meta({ id: 'InboxItem' });
export type Notification = z.infer<typeof notificationSchema>;

export const notificationQuerySchema = z.object({
  cursor: createCursorSchema(notificationIdSchema),
  limit: limitSchema,
});
export type NotificationQuery = z.infer<typeof notificationQuerySchema>;

/** An inclusive range, so that "mark all read" leaves out items that arrived since the list loaded. */
export const readRangeSchema = z
  .object({ firstId: notificationIdSchema.default(1), lastId: notificationIdSchema })
  .meta({ id: 'InboxReadRange' });
export type ReadRange = z.infer<typeof readRangeSchema>;

export const unreadCountSchema = z.object({ unreadCount: z.int() }).meta({ id: 'UnreadCount' });
export type UnreadCount = z.infer<typeof unreadCountSchema>;
