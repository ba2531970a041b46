import { formatGameCost } from '@shuttle-adda/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { Game } from '@/api/schema';
import { runIfSignedIn } from '@/api/sign-in-guard';
import { Button } from '@/components/button';
import { confirmAction } from '@/components/confirm-dialog';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { openGameList } from './game-navigation';
import { useGameAction } from './game-queries';

function describePayment({ status, costPerPlayerPaise }: Game): string {
  if (status === 'full') return 'This game is full';
  return costPerPlayerPaise > 0 ? 'Pay the host at the game' : 'Nothing to pay';
}

function JoinAction({ game }: { game: Game }): ReactElement {
  const { mutate: joinGame, isPending } = useGameAction(game.id, 'join');
  return (
    <Row gap="md">
      <Column gap="none" isFlexible>
        <Text variant="heading" isTabular>
          {formatGameCost(game.costPerPlayerPaise)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {describePayment(game)}
        </Text>
      </Column>
      <Button
        title="Join game"
        isLoading={isPending}
        isDisabled={game.status === 'full'}
        onPress={() => runIfSignedIn(joinGame)}
      />
    </Row>
  );
}

function LeaveAction({ game }: { game: Game }): ReactElement {
  const { mutate: leaveGame, isPending } = useGameAction(game.id, 'leave');
  async function confirmLeaving(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Leave this game?',
      message: 'Your place opens up for someone else, and the host is told.',
      confirmTitle: 'Leave game',
      cancelTitle: 'Stay',
      isDestructive: true,
    });
    if (isConfirmed) leaveGame();
  }
  return (
    <Button variant="tonal" title="Leave game" isLoading={isPending} onPress={confirmLeaving} />
  );
}

function HostActions({ game }: { game: Game }): ReactElement {
  const { mutate: cancelGame, isPending } = useGameAction(game.id, 'cancel');
  async function confirmCancelling(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Cancel this game?',
      message: 'Everyone who joined is told. If you booked a court, cancel that separately.',
      confirmTitle: 'Cancel game',
      cancelTitle: 'Keep game',
      isDestructive: true,
    });
    if (isConfirmed) cancelGame();
  }
  return (
    <Row>
      <Button
        variant="danger"
        title="Cancel game"
        isFlexible
        isLoading={isPending}
        onPress={confirmCancelling}
      />
      <Button title="Edit game" isFlexible onPress={() => router.push(`/games/${game.id}/edit`)} />
    </Row>
  );
}

const ACTIONS_BY_ROLE = { viewer: JoinAction, player: LeaveAction, host: HostActions };

/** The footer of an upcoming game. */
export function GameActions({ game }: { game: Game }): ReactElement {
  const Actions = ACTIONS_BY_ROLE[game.viewerRole];
  return <Actions game={game} />;
}

/** The footer of a game that has started or was cancelled. */
export function NextGameAction({ game }: { game: Game }): ReactElement {
  return game.viewerRole === 'host' ? (
    <Button
      title="Host this game again"
      onPress={() => router.push({ pathname: '/games/new', params: { copyOf: game.id } })}
    />
  ) : (
    <Button title="Find another game" onPress={openGameList} />
  );
}
