import { getSidePoints } from './sides';
import type { GameScore, Side } from './types';

/** A player's index within an entry. Singles has only index 0. */
export type PlayerIndex = 0 | 1;

export interface Service {
  side: Side;
  /** Null until the scorer chooses them for this game. Only doubles needs them. */
  players: { serverIndex: PlayerIndex; receiverIndex: PlayerIndex } | null;
}

function getPartnerIndex(playerIndex: PlayerIndex): PlayerIndex {
  return playerIndex === 0 ? 1 : 0;
}

export function getServiceCourt(game: GameScore, servingSide: Side): 'right' | 'left' {
  return getSidePoints(game, servingSide) % 2 === 0 ? 'right' : 'left';
}

/** The service after `rallyWinner` took the score to `game`, which is still in progress. */
export function getNextService(
  service: Service | null,
  rallyWinner: Side,
  game: GameScore,
): Service {
  if (!service?.players) return { side: rallyWinner, players: null };
  const { serverIndex, receiverIndex } = service.players;

  // The server moves to the other court, and so faces the other receiver.
  if (rallyWinner === service.side) {
    const players = { serverIndex, receiverIndex: getPartnerIndex(receiverIndex) };
    return { side: rallyWinner, players };
  }

  // Nobody moves when the serve changes sides, so the court decides which diagonal plays next.
  const isSameCourt = getServiceCourt(game, rallyWinner) === getServiceCourt(game, service.side);
  const players = isSameCourt
    ? { serverIndex: receiverIndex, receiverIndex: serverIndex }
    : { serverIndex: getPartnerIndex(receiverIndex), receiverIndex: getPartnerIndex(serverIndex) };
  return { side: rallyWinner, players };
}
