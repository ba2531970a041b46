import { MINUTE_MS } from '../common';
import { getMatchEntryIds, isMatchResolved } from '../draw';
import { linkKnockoutMatches } from './bracket-links';
import type { PlayerActivity } from './players';
import type { QueueMatch, QueueState } from './types';

/** How long the forecast assumes that a hold or a missing check-in lasts. */
const ASSUMED_DELAY_MS = 15 * MINUTE_MS;

/** Unresolved matches that must all end before a later one starts. */
interface Prerequisites {
  unplacedCount: number;
  readyTime: number;
}

/** Tracks the earliest start of each match while a forecast places matches. Times are epoch milliseconds. */
export class Readiness {
  private readonly nextMatchById;
  /** By match id for the matches that feed it, and by category id for that category's pools. */
  private readonly prerequisitesById = new Map<string, Prerequisites>();
  private readonly poolDependentIds = new Set<string>();
  private readonly readyTimeByPlayer = new Map<string, number>();

  constructor(
    private readonly state: QueueState,
    private readonly activity: PlayerActivity,
  ) {
    this.nextMatchById = linkKnockoutMatches(state.matches);
    const unresolvedMatches = state.matches.filter((match) => !isMatchResolved(match));
    for (const match of unresolvedMatches) {
      const prerequisites = this.findPrerequisitesWith(match);
      if (prerequisites) prerequisites.unplacedCount += 1;
    }
    for (const match of unresolvedMatches) {
      const sourceCount =
        getMatchEntryIds(match).length + this.getPrerequisites(match.id).unplacedCount;
      if (sourceCount < 2) this.poolDependentIds.add(match.id);
    }
  }

  /** Infinity while a match that it depends on has not been placed. */
  getReadyTime(match: QueueMatch): number {
    let readyTime = this.getPrerequisitesEnd(match.id);
    if (this.poolDependentIds.has(match.id))
      readyTime = Math.max(readyTime, this.getPrerequisitesEnd(match.categoryId));
    if (readyTime === Infinity) return readyTime;

    const { activity } = this;
    for (const playerId of activity.getPlayerIds(match)) {
      readyTime = Math.max(
        readyTime,
        this.readyTimeByPlayer.get(playerId) ?? activity.getRestEnd(playerId),
      );
    }
    const isDelayed = activity.isHeld(match) || activity.findAbsentEntryId(match) !== undefined;
    return isDelayed ? Math.max(readyTime, this.state.now.getTime() + ASSUMED_DELAY_MS) : readyTime;
  }

  recordEnd(match: QueueMatch, endTime: number): void {
    const restEnd = endTime + this.state.minRestMinutes * MINUTE_MS;
    for (const playerId of this.activity.getPlayerIds(match))
      this.readyTimeByPlayer.set(playerId, restEnd);
    const prerequisites = this.findPrerequisitesWith(match);
    if (!prerequisites) return;
    prerequisites.unplacedCount -= 1;
    prerequisites.readyTime = Math.max(prerequisites.readyTime, restEnd);
  }

  private getPrerequisites(id: string): Prerequisites {
    const prerequisites = this.prerequisitesById.get(id) ?? { unplacedCount: 0, readyTime: 0 };
    this.prerequisitesById.set(id, prerequisites);
    return prerequisites;
  }

  private getPrerequisitesEnd(id: string): number {
    const { unplacedCount, readyTime } = this.getPrerequisites(id);
    return unplacedCount > 0 ? Infinity : readyTime;
  }

  private findPrerequisitesWith(match: QueueMatch): Prerequisites | null {
    const id = match.round === 'groups' ? match.categoryId : this.nextMatchById.get(match.id)?.id;
    return id === undefined ? null : this.getPrerequisites(id);
  }
}
