import type { ReactElement } from 'react';
import type { PagedQuery } from '@/api/paging';
import type { GameSummary } from '@/api/schema';
import { PagedList } from '@/components/paged-list';
import { useNow } from '@/platform/use-now';
import { GameCard, GameCardsSkeleton } from './game-card';

interface GameListProps {
  query: PagedQuery<GameSummary>;
  empty: ReactElement;
  header?: ReactElement | null;
}

export function GameList(props: GameListProps): ReactElement {
  const now = useNow();
  return (
    <PagedList
      getKey={(game) => game.id}
      renderItem={(game) => <GameCard game={game} now={now} />}
      skeleton={<GameCardsSkeleton />}
      {...props}
    />
  );
}
