import {
  formatGames,
  getCurrentGame,
  getOpposingSide,
  getServiceCourt,
  type MatchLog,
  type MatchState,
  type Side,
} from '@shuttle-adda/domain';

type NamedMatch = Pick<MatchLog, 'playerNames'>;

export function formatSideName({ playerNames }: NamedMatch, side: Side): string {
  return playerNames[side].join(' / ');
}

export function formatSideNames(match: NamedMatch): Record<Side, string> {
  return { A: formatSideName(match, 'A'), B: formatSideName(match, 'B') };
}

export function formatPairing(match: NamedMatch): string {
  return `${formatSideName(match, 'A')} vs ${formatSideName(match, 'B')}`;
}

export function isDoubles({ playerNames }: NamedMatch): boolean {
  return playerNames.A.length > 1;
}

/** `Kiran S serves from the left, to Manoj J`; null unless `side` is serving. */
export function formatService(log: MatchLog, state: MatchState, side: Side): string | null {
  if (state.service?.side !== side) return null;
  const court = getServiceCourt(getCurrentGame(log.scoring, state.games), side);
  const { players } = state.service;
  if (!players || !isDoubles(log)) return `Serving from the ${court}`;
  const server = log.playerNames[side][players.serverIndex];
  const receiver = log.playerNames[getOpposingSide(side)][players.receiverIndex];
  return `${server} serves from the ${court}, to ${receiver}`;
}

export function formatScoreAnnouncement(log: MatchLog, { games, winner }: MatchState): string {
  if (winner) return `Won by ${formatSideName(log, winner)}, ${formatGames(games, winner)}`;
  const { a, b } = getCurrentGame(log.scoring, games);
  return `${formatSideName(log, 'A')} ${a}, ${formatSideName(log, 'B')} ${b}`;
}
