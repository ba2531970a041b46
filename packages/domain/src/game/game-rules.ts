import { addDays, createIndiaInstant, DAY_MS, getIndiaDate, type PlainDate } from '../common';

export const GAME_STATUSES = ['open', 'full', 'cancelled', 'done'] as const;
export type GameStatus = (typeof GAME_STATUSES)[number];

export const MIN_GAME_SLOTS = 2;
export const MAX_GAME_SLOTS = 24;
export const MIN_GAME_MINUTES = 30;
export const MAX_GAME_MINUTES = 360;
const MAX_GAME_DAYS_AHEAD = 90;
export const MAX_GAME_COST_PAISE = 1_000_000;
export const MAX_GAME_NOTES_LENGTH = 500;

const WEEK_MS = 7 * DAY_MS;

interface GameState {
  isCancelled: boolean;
  startsAt: Date;
  slots: number;
  playerCount: number;
}

export function getGameStatus(game: GameState, now: Date): GameStatus {
  if (game.isCancelled) return 'cancelled';
  if (game.startsAt <= now) return 'done';
  return game.playerCount >= game.slots ? 'full' : 'open';
}

/** Whether the game is still to be played, so that it can be edited, cancelled or left. */
export function isGameUpcoming(status: GameStatus): boolean {
  return status === 'open' || status === 'full';
}

export function getLastGameDate(now: Date): PlainDate {
  return addDays(getIndiaDate(now), MAX_GAME_DAYS_AHEAD);
}

/** The first instant after `now` that is `startsAt` or a whole number of weeks later. */
export function getNextWeeklyStart(startsAt: Date, now: Date): Date {
  const weekCount = Math.max(0, Math.floor((now.getTime() - startsAt.getTime()) / WEEK_MS) + 1);
  return new Date(startsAt.getTime() + weekCount * WEEK_MS);
}

/** The user-facing reason why a game cannot start at `startsAt`, or null if it can. */
export function findGameStartProblem(startsAt: Date, now: Date): string | null {
  if (startsAt <= now) return 'That time has passed. Choose a later one.';
  if (startsAt >= createIndiaInstant(addDays(getLastGameDate(now), 1))) {
    return `Choose a day within the next ${MAX_GAME_DAYS_AHEAD} days.`;
  }
  return null;
}
