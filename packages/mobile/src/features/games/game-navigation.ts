import { router } from 'expo-router';
import { runIfSignedIn } from '@/api/sign-in-guard';

export function openNewGame(venueId?: string): void {
  runIfSignedIn(() => router.push({ pathname: '/games/new', params: venueId ? { venueId } : {} }));
}

/** Returns to Play from a screen above the tabs. */
export function openGameList(): void {
  router.dismissTo('/?tab=games');
}
