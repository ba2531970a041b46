import { getMatchEntryIds, getMatchOrder } from '../draw';
import { linkKnockoutMatches } from './bracket-links';
import { assignCategoryTiers } from './category-tiers';
import { estimateMatchMinutes } from './durations';
import { isMatchWaiting } from './match-state';
import type { PlayerActivity } from './players';
import type { QueueMatch, QueueState } from './types';

/** Categories that share players would block each other's last rounds, so one runs this far ahead. */
const TIER_LEAD_MINUTES = 120;

/**
 * For each match, the minutes of play and rest in the longest chain from it to its category's
 * final. It depends on the draw alone, so the order stays stable through the day.
 */
function computeCriticalPaths({ matches, minRestMinutes }: QueueState): Map<string, number> {
  const nextMatchById = linkKnockoutMatches(matches);
  const minutesByMatch = new Map<string, number>();
  const knockoutMinutesByCategory = new Map<string, number>();
  const poolMinutesByEntry = new Map<string, number>();
  const getOrder = ({ round, order }: QueueMatch): number =>
    getMatchOrder({ round, position: order });

  for (const match of [...matches].sort((first, second) => getOrder(second) - getOrder(first))) {
    const ownMinutes = estimateMatchMinutes(match.scoring) + minRestMinutes;
    const knockoutMinutes = knockoutMinutesByCategory.get(match.categoryId) ?? 0;
    if (match.round === 'groups') {
      const entryIds = getMatchEntryIds(match);
      const minutes =
        ownMinutes +
        Math.max(...entryIds.map((entryId) => poolMinutesByEntry.get(entryId) ?? knockoutMinutes));
      minutesByMatch.set(match.id, minutes);
      for (const entryId of entryIds) poolMinutesByEntry.set(entryId, minutes);
    } else {
      const nextMatch = nextMatchById.get(match.id);
      const minutes = ownMinutes + ((nextMatch && minutesByMatch.get(nextMatch.id)) ?? 0);
      minutesByMatch.set(match.id, minutes);
      knockoutMinutesByCategory.set(match.categoryId, Math.max(knockoutMinutes, minutes));
    }
  }
  return minutesByMatch;
}

/** The waiting matches: pinned ones, then those assigned to a court, then those that hold up the most play. */
export function sortByPriority(state: QueueState, activity: PlayerActivity): QueueMatch[] {
  const criticalPaths = computeCriticalPaths(state);
  const tiers = assignCategoryTiers(state.matches, activity);
  const pinnedIndexes = new Map(state.pinnedMatchIds.map((matchId, index) => [matchId, index]));
  return state.matches
    .filter(isMatchWaiting)
    .map((match) => ({
      match,
      pinnedIndex: pinnedIndexes.get(match.id) ?? state.pinnedMatchIds.length,
      isAssigned: match.courtId !== null,
      heldUpMinutes:
        (criticalPaths.get(match.id) ?? 0) + TIER_LEAD_MINUTES * (tiers.get(match.categoryId) ?? 0),
    }))
    .sort(
      (first, second) =>
        first.pinnedIndex - second.pinnedIndex ||
        Number(second.isAssigned) - Number(first.isAssigned) ||
        second.heldUpMinutes - first.heldUpMinutes,
    )
    .map(({ match }) => match);
}

/** The `pinnedMatchIds` that put `matchId` at `index` of `queuedMatchIds` and keep what precedes it. */
export function pinMatchAt(
  {
    queuedMatchIds,
    pinnedMatchIds,
  }: { queuedMatchIds: readonly string[]; pinnedMatchIds: readonly string[] },
  matchId: string,
  index: number,
): string[] {
  const precedingIds = queuedMatchIds.filter((id) => id !== matchId).slice(0, index);
  return [...new Set([...precedingIds, matchId, ...pinnedMatchIds])];
}
