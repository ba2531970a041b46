import type { ReactElement } from 'react';
import type { Tournament } from '@/api/schema';
import { ScrollBody } from '@/components/screen';
import { BodyQueryState } from '@/features/draws/body-query-state';
import { useTournamentDay, type TournamentDay } from './tournament-day';

interface DayStateProps {
  tournament: Tournament;
  /** Shown until a category is drawn. */
  empty: ReactElement;
  children: (day: TournamentDay, refetch: () => Promise<unknown>) => ReactElement;
}

function LoadedDay({ tournament, children }: DayStateProps): ReactElement {
  const query = useTournamentDay(tournament.id);
  return <BodyQueryState query={query}>{(day) => children(day, query.refetch)}</BodyQueryState>;
}

/** The body of a tab that needs the tournament's matches and queue. */
export function DayState(props: DayStateProps): ReactElement {
  const hasDraw = props.tournament.categories.some((category) => category.isDrawn);
  return hasDraw ? <LoadedDay {...props} /> : <ScrollBody>{props.empty}</ScrollBody>;
}
