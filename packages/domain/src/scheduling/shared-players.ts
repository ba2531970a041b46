import { sumBy } from '../common';
import { isMatchResolved } from '../draw';
import type { PlayerActivity } from './players';
import type { QueueMatch } from './types';

/** Two categories that share players would block each other's last rounds, so one runs this far ahead. */
const STAGGER_MINUTES = 90;
/** A player goes out of most categories early, so only part of their other play holds up the day. */
const OTHER_PLAY_WEIGHT = 0.25;

/** For each player, the minutes of their longest remaining critical path in each of their categories. */
type PathsByPlayer = Map<string, Map<string, number>>;

function collectPaths(
  matches: readonly QueueMatch[],
  activity: PlayerActivity,
  criticalPaths: Map<string, number>,
): PathsByPlayer {
  const pathsByPlayer: PathsByPlayer = new Map();
  for (const match of matches) {
    const minutes = isMatchResolved(match) ? 0 : (criticalPaths.get(match.id) ?? 0);
    for (const playerId of activity.getPlayerIds(match)) {
      const paths = pathsByPlayer.get(playerId) ?? new Map<string, number>();
      paths.set(match.categoryId, Math.max(paths.get(match.categoryId) ?? 0, minutes));
      pathsByPlayer.set(playerId, paths);
    }
  }
  return pathsByPlayer;
}

/** Greedy graph colouring: each category gets the lowest tier that no category with a shared player has. */
function assignTiers(pathsByPlayer: PathsByPlayer): Map<string, number> {
  // One item per shared player, so the length is the category's number of overlaps.
  const overlapsByCategory = new Map<string, string[]>();
  for (const paths of pathsByPlayer.values()) {
    if (paths.size < 2) continue;
    for (const categoryId of paths.keys()) {
      const overlaps = overlapsByCategory.get(categoryId) ?? [];
      overlaps.push(...[...paths.keys()].filter((otherId) => otherId !== categoryId));
      overlapsByCategory.set(categoryId, overlaps);
    }
  }

  const tiers = new Map<string, number>();
  const leastOverlappingFirst = [...overlapsByCategory].sort(
    ([firstId, first], [secondId, second]) =>
      first.length - second.length || (firstId < secondId ? -1 : 1),
  );
  for (const [categoryId, overlaps] of leastOverlappingFirst) {
    const takenTiers = new Set(overlaps.map((otherId) => tiers.get(otherId)));
    let tier = 0;
    while (takenTiers.has(tier)) tier += 1;
    tiers.set(categoryId, tier);
  }
  return tiers;
}

/** Returns the minutes by which players in several categories raise a match's priority. */
export function createOverlapBonus(
  matches: readonly QueueMatch[],
  activity: PlayerActivity,
  criticalPaths: Map<string, number>,
): (match: QueueMatch) => number {
  const pathsByPlayer = collectPaths(matches, activity, criticalPaths);
  const tiers = assignTiers(pathsByPlayer);
  return (match) => {
    const otherPlayMinutes = activity
      .getPlayerIds(match)
      .map((playerId) =>
        sumBy([...(pathsByPlayer.get(playerId) ?? [])], ([categoryId, minutes]) =>
          categoryId === match.categoryId ? 0 : minutes,
        ),
      );
    return (
      STAGGER_MINUTES * (tiers.get(match.categoryId) ?? 0) +
      OTHER_PLAY_WEIGHT * Math.max(0, ...otherPlayMinutes)
    );
  };
}
