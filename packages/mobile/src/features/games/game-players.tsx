import { formatCount, formatPlacesLeft } from '@shuttle-adda/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { Game, Player } from '@/api/schema';
import { Avatar } from '@/components/avatar';
import { Icon } from '@/components/icon';
import { IconCircle } from '@/components/icon-circle';
import { ListGroup, ListRow } from '@/components/list-row';
import { Section } from '@/components/section';
import { usePublicLink } from '@/features/sharing/share-button';
import { shareLink } from '@/features/sharing/share-link';
import { getGameShareTitle } from './game-labels';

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

function InviteRow({ game }: { game: Game }): ReactElement {
  const url = usePublicLink(`/games/${game.id}`);
  return (
    <ListRow
      leading={<IconCircle icon="accountAdd" size={AVATAR_SIZE} />}
      title="Invite players"
      subtitle={formatPlacesLeft(game)}
      trailing={<Icon name="share" size={20} color="primary" />}
      onPress={() => void shareLink(getGameShareTitle(game), url)}
    />
  );
}

export function GamePlayers({ game, isOpen }: { game: Game; isOpen: boolean }): ReactElement {
  const unloadedPlayerCount = game.playerCount - game.players.length;
  return (
    <Section title="Players">
      <ListGroup>
        {game.players.map((player, index) => (
          <PlayerRow key={index} player={player} isHost={index === 0} />
        ))}
        {unloadedPlayerCount > 0 && (
          <ListRow
            leading={<IconCircle icon="accounts" tone="neutral" size={AVATAR_SIZE} />}
            title={formatCount(unloadedPlayerCount, 'more player')}
          />
        )}
        {isOpen && <InviteRow game={game} />}
      </ListGroup>
    </Section>
  );
}
