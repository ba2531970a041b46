import { getIndiaDate, hasTournamentEnded, isOpenForEntries } from '@shuttle-adda/domain';
import type { ReactElement } from 'react';
import { QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { StateMessage } from '@/components/state-message';
import { useTournament } from '@/features/tournaments/tournament-queries';
import { goBack } from '@/platform/navigation';
import { EnterForm } from './enter-form';

interface EnterScreenProps {
  tournamentId: string;
  /** The category that starts selected. */
  categoryId?: string;
}

export function EnterScreen({ tournamentId, categoryId }: EnterScreenProps): ReactElement {
  const query = useTournament(tournamentId);
  const parentHref = `/tournaments/${tournamentId}` as const;
  if (query.data && isOpenForEntries(query.data, getIndiaDate(new Date()))) {
    return <EnterForm tournament={query.data} initialCategoryId={categoryId} />;
  }
  return (
    <Screen
      title="Enter tournament"
      subtitle={query.data?.name}
      parentHref={parentHref}
      width="form"
    >
      <QueryState query={query}>
        {({ status }) => (
          <StateMessage
            icon="lock"
            tone="neutral"
            title="Entries are closed"
            message={
              hasTournamentEnded(status)
                ? `This tournament is ${status}.`
                : 'Until the tournament ends, the organiser can still add you at the desk.'
            }
            action={{ title: 'Back to the tournament', onPress: () => goBack(parentHref) }}
          />
        )}
      </QueryState>
    </Screen>
  );
}
