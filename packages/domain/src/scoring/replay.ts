import { getRetirementGames } from './awarded-games';
import { getBreakAfterRally, type PlayBreak } from './breaks';
import type { ScoringEvent } from './events';
import { removeUnplayedGames } from './reachable-scores';
import { addRally, getCurrentGame, getMatchWinner, type Score } from './score';
import { getNextService, type Service } from './service';
import type { GameScore, MatchStatus, Scoring, Side } from './types';

export interface MatchState extends Score {
  retiredSide: Side | null;
  /** Null until the first rally or the scorer's choice shows who serves. */
  service: Service | null;
  playBreak: PlayBreak | null;
  isConfirmed: boolean;
  isCorrected: boolean;
  /** The state that an undo event restores. */
  undoState: MatchState | null;
}

const INITIAL_STATE: MatchState = {
  games: [],
  winner: null,
  retiredSide: null,
  service: null,
  playBreak: null,
  isConfirmed: false,
  isCorrected: false,
  undoState: null,
};

function applyRally(scoring: Scoring, state: MatchState, side: Side): MatchState {
  const { games, winner } = addRally(scoring, state, side);
  const playBreak = getBreakAfterRally(scoring, games, side);
  // Each pair chooses its server and receiver anew for the next game.
  const lastService = playBreak?.type === 'betweenGames' ? null : state.service;
  const service = winner ? null : getNextService(lastService, side, getCurrentGame(scoring, games));
  return { ...state, games, winner, service, playBreak, undoState: state };
}

function createStateAt(scoring: Scoring, score: GameScore[], retiredSide: Side | null): MatchState {
  const playedGames = removeUnplayedGames(score);
  const games = retiredSide ? getRetirementGames(scoring, playedGames, retiredSide) : playedGames;
  return { ...INITIAL_STATE, games, winner: getMatchWinner(scoring, games), retiredSide };
}

/** The state after `event`, which must have passed `findEventProblem`. */
export function applyScoringEvent(
  scoring: Scoring,
  state: MatchState,
  event: ScoringEvent,
): MatchState {
  switch (event.type) {
    case 'rally':
      return applyRally(scoring, state, event.side);
    case 'undo':
      return state.undoState ?? state;
    case 'setScore': {
      // At 0–0 the draw may replace the players, and undo must not give them the earlier score.
      const nextState = createStateAt(scoring, event.games, null);
      return { ...nextState, undoState: nextState.games.length > 0 ? state : null };
    }
    case 'retire':
      return { ...createStateAt(scoring, state.games, event.side), undoState: state };
    case 'service': {
      const { side, serverIndex, receiverIndex } = event;
      return { ...state, service: { side, players: { serverIndex, receiverIndex } } };
    }
    case 'confirm':
      return { ...state, isConfirmed: true, undoState: null };
    case 'correction':
      return {
        ...createStateAt(scoring, event.games, event.retiredSide),
        isConfirmed: true,
        isCorrected: true,
      };
  }
}

export function replayScoringEvents(scoring: Scoring, events: readonly ScoringEvent[]): MatchState {
  return events.reduce((state, event) => applyScoringEvent(scoring, state, event), INITIAL_STATE);
}

/** A match undone to 0–0 is scheduled again, so a tap on the wrong match does not fix the draw. */
export function getMatchStatus(state: MatchState): Exclude<MatchStatus, 'walkover'> {
  if (state.isConfirmed) return 'done';
  if (state.winner) return 'pendingConfirm';
  return state.games.length > 0 ? 'live' : 'scheduled';
}
