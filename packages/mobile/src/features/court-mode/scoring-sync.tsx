import { isAwaitingSync } from '@shuttle-adda/domain';
import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useIsOnline } from '@/api/connectivity';
import { useIsSignedIn, useSessionStore } from '@/api/session-store';
import { showErrorToast } from '@/platform/toast';
import { useScoresheets } from './scoresheet-queries';
import { openScoringQueue, useScoringStore } from './scoring-store';

const RETRY_INTERVAL_MS = 4000;

/** Retries while events are waiting, also when "offline": the connectivity check can be wrong. */
function useQueueRetries(): void {
  const queue = useScoringStore((store) => store.queue);
  const hasUnsentEvents = useScoringStore((store) =>
    [...store.matches.values()].some(isAwaitingSync),
  );
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!queue || !hasUnsentEvents) return;
    if (isOnline) void queue.sync();
    const timer = setInterval(() => void queue.sync(), RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [queue, hasUnsentEvents, isOnline]);
}

/** Reports each refusal, and again at every app start until the scorer has dealt with it. */
function useRefusalToast(): void {
  const pathname = usePathname();
  const refusedMatchIds = useScoringStore((store) =>
    [...store.matches.values()]
      .flatMap((match) => (match.refusalMessage ? match.matchId : []))
      .join(),
  );
  const reportRefusals = useEffectEvent((matchIds: string) => {
    if (pathname === `/matches/${matchIds}/court` || pathname === '/me/scoring') return;
    showErrorToast('A score on this phone was not accepted. See Me, then Matches to score.');
  });
  useEffect(() => {
    if (refusedMatchIds) reportRefusals(refusedMatchIds);
  }, [refusedMatchIds]);
}

function SignedInSync(): null {
  useScoresheets({ isPolling: false });
  useQueueRetries();
  useRefusalToast();
  return null;
}

/** Keeps assigned matches cached and sends queued events, whichever screen is open. */
export function ScoringSync(): ReactElement | null {
  // This id outlasts an expired session, so the queue stays open until its owner signs in again.
  const userId = useSessionStore((state) => state.cachedUserId);
  useEffect(() => (userId ? openScoringQueue(userId) : undefined), [userId]);
  return useIsSignedIn() ? <SignedInSync /> : null;
}
