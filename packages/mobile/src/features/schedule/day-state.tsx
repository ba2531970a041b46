import type { ReactElement } from 'react';
import type { Tournament } from '@/api/schema';
import { Card } from '@/components/card';
import { ScrollBody } from '@/components/screen';
import { Skeleton, SkeletonBlock } from '@/components/skeleton';
import { BodyQueryState } from '@/features/draws/body-query-state';
import { useTournamentDay, type TournamentDay } from './tournament-day';

const MATCHES_SKELETON = (
  <Skeleton>
    <SkeletonBlock height={96} shape="card" />
    {Array.from({ length: 3 }, (_, index) => (
      <Card key={index}>
        <SkeletonBlock width="40%" height={12} />
        <SkeletonBlock width="70%" height={16} />
        <SkeletonBlock width="60%" height={16} />
      </Card>
    ))}
  </Skeleton>
);

interface DayStateProps {
  tournament: Tournament;
  /** Shown until a category is drawn. */
  empty: ReactElement;
  children: (day: TournamentDay, refetch: () => Promise<unknown>) => ReactElement;
}

function LoadedDay({ tournament, children }: DayStateProps): ReactElement {
  const query = useTournamentDay(tournament.id);
  return (
    <BodyQueryState query={query} skeleton={MATCHES_SKELETON}>
      {(day) => children(day, query.refetch)}
    </BodyQueryState>
  );
}

/** The body of a tab that needs the tournament's matches and queue. */
export function DayState(props: DayStateProps): ReactElement {
  const hasDraw = props.tournament.categories.some((category) => category.isDrawn);
  return hasDraw ? <LoadedDay {...props} /> : <ScrollBody>{props.empty}</ScrollBody>;
}
