import { GOOGLE_REDIRECT_PATH } from '@/features/auth/google-redirect-path';

const LIVE_LINK_PATTERN = /\/live\?tournamentId=([0-9a-f-]{36})/;

/** Returns the path that the router opens for a link from the system, or null to ignore it. */
export function resolveIncomingLink({
  path,
  initial,
}: {
  path: string;
  initial: boolean;
}): string | null {
  // Android also delivers Google's redirect as a link, but it belongs to the auth session.
  if (path.split('?')[0]?.endsWith(`/${GOOGLE_REDIRECT_PATH}`)) return null;

  // Above an open screen, the Live tab would mount a second tab navigator.
  const liveTournamentId = LIVE_LINK_PATTERN.exec(path)?.[1];
  return liveTournamentId && !initial ? `/tournaments/${liveTournamentId}/live` : path;
}
