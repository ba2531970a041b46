import { formatDateWithYear } from '@shuttle-adda/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { PlayerTitle } from '@/api/schema';
import { ListGroup, ListRow } from '@/components/list-row';
import { StateMessage } from '@/components/state-message';
import { FinishIcon } from '@/features/rankings/finish-icon';

export function TitleList({ titles }: { titles: PlayerTitle[] }): ReactElement {
  if (titles.length === 0) {
    return (
      <StateMessage
        icon="trophy"
        title="No titles yet"
        message="Every final won appears here, in any category."
      />
    );
  }
  return (
    <ListGroup>
      {titles.map(({ tournamentId, tournamentName, categoryId, categoryName, date }) => (
        <ListRow
          key={categoryId}
          title={tournamentName}
          subtitle={`${categoryName} · ${formatDateWithYear(date)}`}
          leading={<FinishIcon finish="champion" />}
          onPress={() => router.push(`/tournaments/${tournamentId}`)}
        />
      ))}
    </ListGroup>
  );
}
