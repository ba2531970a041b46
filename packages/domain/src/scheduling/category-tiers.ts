import type { PlayerActivity } from './players';
import type { QueueMatch } from './types';

/** For each category, the other categories of its players: one item per shared player. */
function collectOverlaps(
  matches: readonly QueueMatch[],
  activity: PlayerActivity,
): Map<string, string[]> {
  const categoryIdsByPlayer = new Map<string, Set<string>>();
  for (const match of matches) {
    for (const playerId of activity.getPlayerIds(match)) {
      const categoryIds = categoryIdsByPlayer.get(playerId) ?? new Set();
      categoryIdsByPlayer.set(playerId, categoryIds.add(match.categoryId));
    }
  }

  const overlapsByCategory = new Map<string, string[]>();
  for (const categoryIds of categoryIdsByPlayer.values()) {
    for (const categoryId of categoryIds) {
      const overlaps = overlapsByCategory.get(categoryId) ?? [];
      for (const otherId of categoryIds) if (otherId !== categoryId) overlaps.push(otherId);
      overlapsByCategory.set(categoryId, overlaps);
    }
  }
  return overlapsByCategory;
}

/**
 * Greedy graph colouring: categories that share a player get different tiers. The ones that overlap
 * least get tier 0 and play last, so the day ends with finals that can all run at once.
 */
export function assignCategoryTiers(
  matches: readonly QueueMatch[],
  activity: PlayerActivity,
): Map<string, number> {
  const leastOverlappingFirst = [...collectOverlaps(matches, activity)].sort(
    ([firstId, first], [secondId, second]) =>
      first.length - second.length || (firstId < secondId ? -1 : 1),
  );
  const tiers = new Map<string, number>();
  for (const [categoryId, overlaps] of leastOverlappingFirst) {
    const takenTiers = new Set(overlaps.map((otherId) => tiers.get(otherId)));
    let tier = 0;
    while (takenTiers.has(tier)) tier += 1;
    tiers.set(categoryId, tier);
  }
  return tiers;
}
