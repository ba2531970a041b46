import { router } from 'expo-router';
import { useSessionStore } from './session-store';

/** Opens sign-in above the current screen, which keeps its state for the user's return. */
export function openSignIn(): void {
  router.navigate('/sign-in');
}

/** Runs `action` for a signed-in user. A guest gets sign-in, and the action is not repeated. */
export function runIfSignedIn(action: () => void): void {
  if (useSessionStore.getState().session) action();
  else openSignIn();
}
