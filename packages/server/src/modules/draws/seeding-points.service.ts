import { sumBy } from '@shuttle-adda/domain';
import type { Context } from '../../context';
import { getEntryUserIds, type EntryPlayerRecord } from '../entries/entry-records.service';
import { loadPlayers } from '../players/players.service';
import { getRankingPoints } from '../rankings/awards.service';
import type { DrawState } from './draw-state.service';

/**
 * The ranking points of each entry at the category's level, summed for a pair. A player who has not
 * accepted the entry counts only with a public profile, since the seed order would reveal the
 * points to whoever added them.
 */
export async function loadSeedingPoints(
  context: Context,
  { category, entries }: DrawState,
): Promise<Map<string, number>> {
  const userIds = entries.flatMap(getEntryUserIds);
  const pointsByUser = await getRankingPoints(context, category.level, userIds);
  const getGuestView = await loadPlayers(context, null, userIds);

  function getPlayerPoints({ userId, isAccepted }: EntryPlayerRecord): number {
    if (userId === null) return 0;
    const isCounted = isAccepted || getGuestView(userId).kind === 'shown';
    return isCounted ? (pointsByUser.get(userId) ?? 0) : 0;
  }

  return new Map(entries.map((entry) => [entry.id, sumBy(entry.players, getPlayerPoints)]));
}
