import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { isAccessRefusal } from '@/api/errors';
import type { LiveEvent, Scoresheet } from '@/api/schema';
import { useIsSignedIn } from '@/api/session-store';
import { SignedOutState } from '@/components/error-state';
import { QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { Skeleton, SkeletonBlock } from '@/components/skeleton';
import { StateMessage } from '@/components/state-message';
import {
  refetchFromNow,
  useLiveEvents,
  useRefetchOnConnect,
} from '@/features/live-updates/live-subscriptions';
import { CourtView } from './court-view';
import { getAcknowledgedVersion } from './queue-transport';
import { RefusedEventsView } from './refused-events-view';
import { scoresheetKeys, toMatchLog, useScoresheet } from './scoresheet-queries';
import { useScoringStore } from './scoring-store';

const SCREEN_HEADER = { title: 'Court mode', parentHref: '/me/scoring' } as const;

const COURT_SKELETON = (
  <Skeleton>
    <SkeletonBlock height={260} shape="sheet" />
    <SkeletonBlock height={260} shape="sheet" />
    <SkeletonBlock height={54} shape="button" />
  </Skeleton>
);

/** Refetches after a change by someone else. The echo of this device's own rally needs nothing. */
function applyScoresheetEvent(event: LiveEvent): void {
  if (event.type === 'draw.updated') void refetchFromNow(scoresheetKeys.all);
  if (event.type !== 'match.updated') return;
  const { id, version } = event.record;
  const isSending = Boolean(useScoringStore.getState().matches.get(id)?.sentEventCount);
  if (!isSending && version > getAcknowledgedVersion(id)) {
    void refetchFromNow(scoresheetKeys.detail(id));
  }
}

function UnplayableMatch({ match }: Scoresheet): ReactElement {
  const action = { title: 'Matches to score', onPress: () => router.dismissTo('/me/scoring') };
  return match.status === 'walkover' ? (
    <StateMessage
      icon="flag"
      title="Decided by walkover"
      message="There is nothing to score in this match."
      action={action}
    />
  ) : (
    <StateMessage
      icon="timer"
      title="Waiting for the players"
      message="You can score this match once the earlier round is finished."
      action={action}
    />
  );
}

function SignedInCourtMode({ matchId }: { matchId: string }): ReactElement {
  const query = useScoresheet(matchId);
  const hasLostAccess = isAccessRefusal(query.error);
  const scoresheet = hasLostAccess ? undefined : query.data;
  const tournamentId = scoresheet?.match.tournamentId ?? null;
  useLiveEvents(tournamentId, applyScoresheetEvent);
  useRefetchOnConnect(tournamentId, scoresheetKeys.detail(matchId));

  const { isQueueOpen, refusedMatch, fallbackLog } = useScoringStore(
    useShallow(({ queue, matches }) => {
      const queuedMatch = matches.get(matchId);
      return {
        isQueueOpen: queue !== null,
        refusedMatch: queuedMatch?.refusalMessage ? queuedMatch : null,
        // The queue's own record lets a match continue offline even if the query cache is gone.
        fallbackLog: scoresheet || hasLostAccess ? null : queuedMatch,
      };
    }),
  );
  const serverLog = useMemo(() => scoresheet && toMatchLog(scoresheet), [scoresheet]);
  const log = serverLog ?? fallbackLog;

  if (refusedMatch) return <RefusedEventsView match={refusedMatch} scoresheet={scoresheet} />;
  if (log && isQueueOpen) {
    return <CourtView log={log} isReadOnly={scoresheet?.isScoredElsewhere ?? false} />;
  }
  return (
    <Screen {...SCREEN_HEADER}>
      <QueryState query={query} skeleton={COURT_SKELETON}>
        {(data) => (log ? COURT_SKELETON : <UnplayableMatch {...data} />)}
      </QueryState>
    </Screen>
  );
}

export function CourtModeScreen({ matchId }: { matchId: string }): ReactElement {
  return useIsSignedIn() ? (
    <SignedInCourtMode matchId={matchId} />
  ) : (
    <Screen {...SCREEN_HEADER}>
      <SignedOutState message="Sign in to score this match. Rallies saved on this phone are kept." />
    </Screen>
  );
}
