import { sumBy } from '@shuttle-adda/domain';
import type { Context } from '../../context';
import { listPlayerRanks } from './rankings.service';

/**
 * The points that the user gives up. Deletion erases nothing in this module: awards hold no name,
 * and they stay in the rankings under "Deleted player" until they expire.
 */
export async function previewRankingErasure(
  context: Context,
  userId: string,
): Promise<{ rankingPoints: number }> {
  const ranks = await listPlayerRanks(context, userId);
  const nationalRanks = ranks.filter((rank) => rank.scope === 'country');
  return { rankingPoints: sumBy(nationalRanks, (rank) => rank.points) };
}
