import * as Notifications from 'expo-notifications';
import { router } from 'expo-router';
import { useEffect } from 'react';
import type { GameSummary } from '@/api/schema';
import { useIsSignedIn } from '@/api/session-store';
import { useIsHydrated } from '@/platform/use-is-hydrated';
import { useJoinedGames } from './game-queries';
import { getReminderGameId, replaceReminders } from './reminder-notifications';
import { useReminderStore } from './reminder-store';

const NO_GAMES: GameSummary[] = [];

// Without a handler, a notification is dropped while the app is open.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Synchronises the device's reminders with the user's games, and opens a tapped one. */
export function GameReminders(): null {
  const isEnabled = useReminderStore((state) => state.isEnabled);
  const isHydrated = useIsHydrated(useReminderStore);
  const isActive = useIsSignedIn() && isEnabled;
  const { data: joinedGames } = useJoinedGames('upcoming', isActive);
  const games = isActive ? joinedGames : NO_GAMES;
  const response = Notifications.useLastNotificationResponse();

  useEffect(() => {
    if (!isHydrated || !games) return;
    const controller = new AbortController();
    void replaceReminders(games, controller.signal);
    return () => controller.abort();
  }, [isHydrated, games]);

  useEffect(() => {
    const gameId = response && getReminderGameId(response.notification.request);
    if (!gameId) return;
    Notifications.clearLastNotificationResponse();
    router.push(`/games/${gameId}`);
  }, [response]);
  return null;
}
