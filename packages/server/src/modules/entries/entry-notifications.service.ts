import type { Context } from '../../context';
import type { NotificationInput } from '../notifications/notifications.schemas';
import { notifyUsers } from '../notifications/notifications.service';
import type { EntryAccess } from './entry-access.service';
import { getEntryUserIds } from './entry-records.service';

// The rejection reason is not in the text: a partner gets the item too, and must not read it.
const MESSAGES = {
  entryApproved: { title: 'Entry approved', detail: 'Show your pass at the desk to check in.' },
  entryRejected: {
    title: 'Entry needs attention',
    detail: 'It was rejected, and can be sent again.',
  },
  entryInvitation: { title: 'You were added to an entry', detail: 'Accept or decline.' },
  entryWithdrawn: { title: 'Entry withdrawn', detail: 'The entry is out of the tournament.' },
  invitationDeclined: { title: 'A player left an entry', detail: 'See who is on it now.' },
} satisfies Partial<Record<NotificationInput['kind'], { title: string; detail: string }>>;

/** Notifies `recipientIds`, by default the entry's players, except the user who made the change. */
export function notifyAboutEntry(
  context: Context,
  { entry, category, tournament, userId }: EntryAccess,
  kind: keyof typeof MESSAGES,
  recipientIds = getEntryUserIds(entry),
): Promise<void> {
  const { title, detail } = MESSAGES[kind];
  return notifyUsers(
    context,
    [...new Set(recipientIds)].filter((recipientId) => recipientId !== userId),
    { kind, title, targetId: entry.id, body: `${category.name} at ${tournament.name}. ${detail}` },
  );
}
