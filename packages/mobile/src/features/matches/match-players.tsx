import { SIDES } from '@shuttle-adda/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { Player } from '@/api/schema';
import { Avatar } from '@/components/avatar';
import { ListGroup, ListRow } from '@/components/list-row';
import { Section } from '@/components/section';
import type { MatchDetail } from './match-detail-queries';
import { getSideEntry } from './match-labels';

function PlayerRow({ player }: { player: Player }): ReactElement {
  const { id, name, city } = player;
  return (
    <ListRow
      leading={<Avatar player={player} size={36} />}
      title={name}
      subtitle={city ?? undefined}
      onPress={id ? () => router.push(`/players/${id}`) : undefined}
    />
  );
}

/** One card for each pair in doubles, and one for both players in singles. */
export function MatchPlayers(detail: MatchDetail): ReactElement | null {
  const sides = SIDES.map((side) => getSideEntry(detail, side)?.players ?? []).filter(
    (players) => players.length > 0,
  );
  if (sides.length === 0) return null;
  const groups = sides.some((players) => players.length > 1) ? sides : [sides.flat()];
  return (
    <Section title="Players">
      {groups.map((players, groupIndex) => (
        <ListGroup key={groupIndex}>
          {players.map((player, index) => (
            <PlayerRow key={index} player={player} />
          ))}
        </ListGroup>
      ))}
    </Section>
  );
}
