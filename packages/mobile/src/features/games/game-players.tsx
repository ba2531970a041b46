import { formatPlacesLeft } from '@shuttle-adda/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { Game, Player } from '@/api/schema';
import { Avatar } from '@/components/avatar';
import { IconCircle } from '@/components/icon-circle';
import { ListGroup, ListRow } from '@/components/list-row';
import { Section } from '@/components/section';

const AVATAR_SIZE = 36;

function PlayerRow({ player, isHost }: { player: Player; isHost: boolean }): ReactElement {
  const { id, name, username, isViewer } = player;
  return (
    <ListRow
      leading={<Avatar player={player} size={AVATAR_SIZE} />}
      title={isViewer ? `${name} (you)` : name}
      subtitle={[isHost && 'Host', username && `@${username}`].filter(Boolean).join(' · ')}
      onPress={id ? () => router.push(`/players/${id}`) : undefined}
    />
  );
}

export function GamePlayers({ game, isOpen }: { game: Game; isOpen: boolean }): ReactElement {
  return (
    <Section title="Players">
      <ListGroup>
        {game.players.map((player, index) => (
          <PlayerRow key={index} player={player} isHost={index === 0} />
        ))}
        {isOpen && (
          <ListRow
            leading={<IconCircle icon="accountAdd" tone="neutral" size={AVATAR_SIZE} />}
            title={formatPlacesLeft(game)}
            subtitle="Share the game to fill it sooner"
          />
        )}
      </ListGroup>
    </Section>
  );
}
