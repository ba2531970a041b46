import {
  addMinutes,
  formatGameTime,
  formatPlacesLeft,
  getGameStatus,
  isGameUpcoming,
  type GameStatus,
} from '@shuttle-adda/domain';
import type { Game, GameSummary } from '@/api/schema';
import type { TagProps } from '@/components/tag';

type GameFacts = Pick<GameSummary, 'status' | 'startsAt' | 'durationMin' | 'slots' | 'playerCount'>;

export function describeGameTime(game: GameFacts, now?: Date): string {
  return formatGameTime({ ...game, startsAt: new Date(game.startsAt) }, now);
}

export function getGameShareTitle(game: Game): string {
  return `Badminton at ${game.venue.name}, ${describeGameTime(game)}`;
}

export function describeStartedGame({ startsAt, durationMin }: GameFacts, now: Date): string {
  return addMinutes(new Date(startsAt), durationMin) <= now
    ? 'This game is over.'
    : 'This game has already started.';
}

/** A cached game may have started since the server described it. */
export function getCurrentStatus(game: GameFacts, now: Date): GameStatus {
  if (game.status === 'done') return 'done';
  const isCancelled = game.status === 'cancelled';
  return getGameStatus({ ...game, isCancelled, startsAt: new Date(game.startsAt) }, now);
}

export function getRoleLabel(game: GameFacts & Pick<Game, 'viewerRole'>, now: Date): string | null {
  const hostLabel = isGameUpcoming(getCurrentStatus(game, now)) ? 'Hosting' : 'Your game';
  return { host: hostLabel, player: 'Joined', viewer: null }[game.viewerRole];
}

export function getGameStatusTag(game: GameFacts, now: Date): TagProps {
  const isLastSlot = game.slots - game.playerCount === 1;
  const tags: Record<GameStatus, TagProps> = {
    open: { text: formatPlacesLeft(game), tone: isLastSlot ? 'warning' : 'success' },
    full: { text: 'Full' },
    cancelled: { text: 'Cancelled', tone: 'danger' },
    done: { text: 'Done' },
  };
  return tags[getCurrentStatus(game, now)];
}
