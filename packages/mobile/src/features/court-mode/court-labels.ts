import {
  formatDecidingPoint,
  formatGame,
  formatGames,
  getCurrentGame,
  getDecidingPoint,
  getGameWinner,
  getOpposingSide,
  getServiceCourt,
  SIDES,
  type MatchLog,
  type MatchState,
  type PlayBreak,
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

/** `Interval`, `Change ends` or `Interval · Change ends`. */
export function formatBreak({ type, isChangeOfEnds }: PlayBreak, separator = ' · '): string {
  return [type === 'interval' && 'Interval', isChangeOfEnds && 'Change ends']
    .filter(Boolean)
    .join(separator);
}

function formatScore(log: MatchLog, { games, playBreak }: MatchState): string {
  const lastGame = games.at(-1);
  const gameWinner = lastGame && getGameWinner(log.scoring, lastGame);
  if (gameWinner && playBreak) {
    return `Game ${games.length} to ${formatSideName(log, gameWinner)}, ${formatGame(lastGame, gameWinner)}`;
  }
  const { a, b } = getCurrentGame(log.scoring, games);
  return `${formatSideName(log, 'A')} ${a}, ${formatSideName(log, 'B')} ${b}`;
}

/** What a screen reader says after an event. */
export function formatScoreAnnouncement(log: MatchLog, state: MatchState): string {
  const { games, winner, playBreak } = state;
  // The server has not acknowledged the confirmation yet, and can still refuse it.
  if (state.isConfirmed) return 'Result saved';
  if (winner) return `Won by ${formatSideName(log, winner)}, ${formatGames(games, winner)}`;
  const decidingPoints = SIDES.map((side) => {
    const decidingPoint = getDecidingPoint(log.scoring, games, side);
    return (
      decidingPoint && `${formatDecidingPoint(decidingPoint)} for ${formatSideName(log, side)}`
    );
  });
  return [formatScore(log, state), playBreak && formatBreak(playBreak, '. '), ...decidingPoints]
    .filter(Boolean)
    .join('. ');
}
