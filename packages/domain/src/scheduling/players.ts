import { addMinutes, indexById } from '../common';
import { getMatchEntryIds, isMatchStarted } from '../draw';
import { isMatchCalled, isMatchOnCourt, isMatchWaiting } from './match-state';
import type { CallBlocker, QueueMatch, QueueState } from './types';

/** Answers who plays in a match, and what each of them is doing now. */
export class PlayerActivity {
  private readonly entriesById;
  private readonly heldMatchIds;
  private readonly currentMatchByPlayer = new Map<string, QueueMatch>();
  private readonly restEndByPlayer = new Map<string, number>();
  /** An entry that has played is in the hall, whether or not the desk checked it in. */
  private readonly playedEntryIds;

  constructor(private readonly state: QueueState) {
    this.entriesById = indexById(state.entries);
    this.heldMatchIds = new Set(state.heldMatchIds);
    this.playedEntryIds = new Set(state.matches.filter(isMatchStarted).flatMap(getMatchEntryIds));
    for (const match of state.matches) this.recordMatch(match);
  }

  getPlayerIds(match: QueueMatch): string[] {
    return [...this.getEntryPlayerIds(match.entryA), ...this.getEntryPlayerIds(match.entryB)];
  }

  /** In epoch milliseconds; 0 for a player who has not played. */
  getRestEnd(playerId: string): number {
    return this.restEndByPlayer.get(playerId) ?? 0;
  }

  isHeld(match: QueueMatch): boolean {
    return this.heldMatchIds.has(match.id);
  }

  findAbsentEntryId(match: QueueMatch): string | undefined {
    return getMatchEntryIds(match).find(
      (entryId) => !this.entriesById.get(entryId)?.isCheckedIn && !this.playedEntryIds.has(entryId),
    );
  }

  findPlayingBlocker(match: QueueMatch): CallBlocker | null {
    for (const entryId of getMatchEntryIds(match)) {
      for (const playerId of this.getEntryPlayerIds(entryId)) {
        const currentMatch = this.currentMatchByPlayer.get(playerId);
        if (currentMatch && currentMatch.id !== match.id)
          return { type: 'playing', entryId, match: currentMatch };
      }
    }
    return null;
  }

  /** The blockers that cannot be overridden come first. */
  findBlocker(match: QueueMatch): CallBlocker | null {
    if (!match.entryA || !match.entryB) return { type: 'undecided' };
    const playingBlocker = this.findPlayingBlocker(match);
    if (playingBlocker) return playingBlocker;
    const absentEntryId = this.findAbsentEntryId(match);
    if (absentEntryId) return { type: 'notCheckedIn', entryId: absentEntryId };

    const restEndA = this.getEntryRestEnd(match.entryA);
    const restEndB = this.getEntryRestEnd(match.entryB);
    const restEndsAt = new Date(Math.max(restEndA, restEndB));
    if (restEndsAt <= this.state.now) return null;
    return {
      type: 'resting',
      entryId: restEndA >= restEndB ? match.entryA : match.entryB,
      restEndsAt,
    };
  }

  private getEntryPlayerIds(entryId: string | null): string[] {
    return (entryId && this.entriesById.get(entryId)?.playerIds) || [];
  }

  private getEntryRestEnd(entryId: string): number {
    return Math.max(
      0,
      ...this.getEntryPlayerIds(entryId).map((playerId) => this.getRestEnd(playerId)),
    );
  }

  private recordMatch(match: QueueMatch): void {
    if (isMatchWaiting(match)) return;
    for (const playerId of this.getPlayerIds(match)) {
      if (match.status === 'done' && match.finishedAt) {
        const restEnd = addMinutes(match.finishedAt, this.state.minRestMinutes).getTime();
        this.restEndByPlayer.set(playerId, Math.max(this.getRestEnd(playerId), restEnd));
      }
      // A started match takes precedence over a call.
      const isSuperseded = isMatchCalled(match) && this.currentMatchByPlayer.has(playerId);
      if (isMatchOnCourt(match) && !isSuperseded) this.currentMatchByPlayer.set(playerId, match);
    }
  }
}

export function findCallBlocker(state: QueueState, match: QueueMatch): CallBlocker | null {
  return new PlayerActivity(state).findBlocker(match);
}

/** The calls with a player who has since started another match, which a scorer can do offline. */
export function findInvalidCalls(state: QueueState): QueueMatch[] {
  const activity = new PlayerActivity(state);
  return state.matches.filter(
    (match) => isMatchCalled(match) && activity.findPlayingBlocker(match),
  );
}
