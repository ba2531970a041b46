import type { ReactElement } from 'react';
import { QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { useTournamentDay } from '@/features/schedule/tournament-day';
import { BoardSkeleton } from './board-skeleton';
import { LiveActions } from './live-actions';
import { LiveBoard } from './live-board';

/** The Live tab's board as a stack screen, so that Back returns to the screen that opened it. */
export function LiveScoresScreen({ tournamentId }: { tournamentId: string }): ReactElement {
  const query = useTournamentDay(tournamentId);
  return (
    <Screen
      title="Live"
      subtitle={query.data?.tournament.name}
      parentHref={`/tournaments/${tournamentId}`}
      width="wide"
      onRefresh={query.refetch}
      actions={query.data && <LiveActions tournamentId={tournamentId} />}
    >
      <QueryState query={query} skeleton={<BoardSkeleton />}>
        {(day) => <LiveBoard day={day} />}
      </QueryState>
    </Screen>
  );
}
