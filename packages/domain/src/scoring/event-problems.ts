import type { CorrectionEvent, ScoringEvent } from './events';
import { findScoreProblem } from './reachable-scores';
import type { MatchState } from './replay';
import { getMatchWinner } from './score';
import type { Scoring } from './types';

function findCorrectionProblem(scoring: Scoring, event: CorrectionEvent): string | null {
  const scoreProblem = findScoreProblem(scoring, event.games);
  if (scoreProblem) return scoreProblem.message;
  const winner = getMatchWinner(scoring, event.games);
  if (event.retiredSide) {
    return winner === event.retiredSide ? 'The side that retired cannot be the winner.' : null;
  }
  return winner ? null : 'Enter the full result. This score has no winner yet.';
}

/** Why `event` cannot follow `state`, in the user's words; null if it can. */
export function findEventProblem(
  scoring: Scoring,
  state: MatchState,
  event: ScoringEvent,
): string | null {
  if (event.type === 'correction') {
    if (!state.isConfirmed) return 'Only a confirmed result can be corrected.';
    return findCorrectionProblem(scoring, event);
  }
  if (state.isConfirmed) return 'This result is already confirmed.';

  switch (event.type) {
    case 'rally':
    case 'retire':
    case 'service':
      return state.winner ? 'The match is decided. Undo or confirm the result.' : null;
    case 'undo':
      return state.undoState ? null : 'There is nothing to undo.';
    case 'setScore':
      return findScoreProblem(scoring, event.games)?.message ?? null;
    case 'confirm':
      return state.winner ? null : 'The match has no winner yet.';
  }
}
