import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useIsOnline } from '@/api/connectivity';
import { useIsSignedIn, useSessionStore } from '@/api/session-store';
import { showErrorToast } from '@/platform/toast';
import { POLL_INTERVAL_MS, useScoresheets } from './scoresheet-queries';
import { openScoringQueue, useScoringStore } from './scoring-store';

const RETRY_INTERVAL_MS = 4000;

/** Retries any waiting events, also when "offline": the connectivity check can be wrong. */
function useQueueRetries(): void {
  const queue = useScoringStore((store) => store.queue);
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!queue) return;
    if (isOnline) void queue.sync();
    const timer = setInterval(() => void queue.sync(), RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [queue, isOnline]);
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

function useLoadFailureToast(): void {
  const hasLoadFailed = useScoringStore((store) => store.hasLoadFailed);
  useEffect(() => {
    if (hasLoadFailed) {
      showErrorToast('A score saved on this phone could not be read. Check it with the players.');
    }
  }, [hasLoadFailed]);
}

interface ScoringSyncProps {
  /** Loads the code of the scoring routes, which a browser otherwise fetches on navigation. */
  preloadRoutes?: () => Promise<unknown>;
}

function SignedInSync({ preloadRoutes }: ScoringSyncProps): null {
  // The next match is often assigned during this one, and must be cached before the network fails.
  const isInCourtMode = usePathname().endsWith('/court');
  const scoresheets = useScoresheets(isInCourtMode ? POLL_INTERVAL_MS : undefined);
  const hasMatches = Boolean(scoresheets.data?.length);
  const isOnline = useIsOnline();
  useEffect(() => {
    // After a failure, the next reconnection or navigation loads the code.
    if (hasMatches && isOnline) preloadRoutes?.().catch(() => undefined);
  }, [hasMatches, isOnline, preloadRoutes]);
  useLoadFailureToast();
  useQueueRetries();
  useRefusalToast();
  return null;
}

/** Keeps assigned matches cached and sends queued events, whichever screen is open. */
export function ScoringSync(props: ScoringSyncProps): ReactElement | null {
  // This id outlasts an expired session, so the queue stays open until its owner signs in again.
  const userId = useSessionStore((state) => state.cachedUserId);
  useEffect(() => (userId ? openScoringQueue(userId) : undefined), [userId]);
  return useIsSignedIn() ? <SignedInSync {...props} /> : null;
}
