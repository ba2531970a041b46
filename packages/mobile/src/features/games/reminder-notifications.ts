import { formatTime, getGameReminderTime, isGameUpcoming } from '@shuttle-adda/domain';
import * as Notifications from 'expo-notifications';
import type { GameSummary } from '@/api/schema';
import { requestPermission } from '@/features/permissions/request-permission';
import { formatLocality } from '@/features/venues/venue-labels';

const CHANNEL_ID = 'game-reminders';
const IDENTIFIER_PREFIX = 'game:';

/** The game that a notification is a reminder of, or null for any other notification. */
export function getReminderGameId({ identifier }: { identifier: string }): string | null {
  return identifier.startsWith(IDENTIFIER_PREFIX)
    ? identifier.slice(IDENTIFIER_PREFIX.length)
    : null;
}

export async function requestReminderPermission(): Promise<boolean> {
  // Android shows its prompt only once a channel exists.
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Game reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
  return requestPermission({
    get: Notifications.getPermissionsAsync,
    request: Notifications.requestPermissionsAsync,
    blockedText: {
      title: 'Notifications are off for Shuttle Adda',
      message: 'Allow them in your phone’s settings to get a reminder before each game.',
    },
  });
}

function createReminders(games: GameSummary[]): Notifications.NotificationRequestInput[] {
  return games.flatMap(({ id, status, venue, ...game }) => {
    const startsAt = new Date(game.startsAt);
    const date = getGameReminderTime(startsAt, new Date());
    if (!date || !isGameUpcoming(status)) return [];
    return {
      identifier: IDENTIFIER_PREFIX + id,
      content: {
        title: `Badminton at ${formatTime(startsAt)}`,
        body: `${venue.name}, ${formatLocality(venue)}`,
      },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date,
        channelId: CHANNEL_ID,
      },
    };
  });
}

/** Leaves exactly one scheduled reminder for each of `games`, until `signal` is aborted. */
export async function replaceReminders(games: GameSummary[], signal: AbortSignal): Promise<void> {
  const reminders = createReminders(games);
  const identifiers = new Set(reminders.map((reminder) => reminder.identifier));
  const scheduled = await Notifications.getAllScheduledNotificationsAsync();
  if (signal.aborted) return;
  const obsolete = scheduled.filter(
    (request) => getReminderGameId(request) !== null && !identifiers.has(request.identifier),
  );
  await Promise.all([
    ...obsolete.map(({ identifier }) => Notifications.cancelScheduledNotificationAsync(identifier)),
    // A reminder replaces the scheduled one that has its identifier.
    ...reminders.map((reminder) => Notifications.scheduleNotificationAsync(reminder)),
  ]);
}
