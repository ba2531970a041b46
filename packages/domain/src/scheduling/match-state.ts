import type { MatchStatus } from '../scoring';

interface MatchState {
  status: MatchStatus;
  calledAt: Date | string | null;
}

/** Called to a court, and not started yet. */
export function isMatchCalled({ status, calledAt }: MatchState): boolean {
  return status === 'scheduled' && calledAt !== null;
}

export function isMatchWaiting({ status, calledAt }: MatchState): boolean {
  return status === 'scheduled' && calledAt === null;
}

/** A match occupies its court and its players from the call until the result is confirmed. */
export function isMatchOnCourt(match: MatchState): boolean {
  return isMatchCalled(match) || match.status === 'live' || match.status === 'pendingConfirm';
}
