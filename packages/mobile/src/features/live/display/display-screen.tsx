import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { hasUsableData } from '@/api/query-view';
import { MissingDataState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { useTournamentDay } from '@/features/schedule/tournament-day';
import { goBack } from '@/platform/navigation';
import { DisplayBoard } from './display-board';

/** For a TV in the hall. Names are as a guest sees them, whoever is signed in. */
export function DisplayScreen({ tournamentId }: { tournamentId: string }): ReactElement {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const query = useTournamentDay(tournamentId, 'guest');
  const parentHref = `/live?tournamentId=${tournamentId}` as const;
  if (hasUsableData(query))
    return <DisplayBoard day={query.data} onClose={() => goBack(parentHref)} />;
  return (
    <Screen title="Hall display" parentHref={parentHref}>
      <MissingDataState query={query} />
    </Screen>
  );
}
