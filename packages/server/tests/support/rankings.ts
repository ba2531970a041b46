import type { CategoryLevel, Finish } from '@shuttle-adda/domain';
import { awardRankingPoints, type EntryResult } from '../../src/modules/rankings/awards.service';
import { acceptInvitation } from './entries';
import type { ServerHandle, TestServer } from './test-server';
import { buildCategoryInput, createDeskEntry, createTournament } from './tournaments';
import type { TestUser } from './users';

/** An entry's finish, then its players. A string is a player without an account. */
export type Placing = [Finish, ...(TestUser | string)[]];

/**
 * Awards the points of a new one-category tournament without playing its matches. This is the one
 * factory that calls a service, because no route awards points without a complete draw.
 */
export async function awardPlacings(
  server: ServerHandle & Pick<TestServer, 'context'>,
  organiser: TestUser,
  placings: Placing[],
  { level = 'Open', name = 'Deccan Open' }: { level?: CategoryLevel; name?: string } = {},
): Promise<{ tournamentId: string; results: EntryResult[] }> {
  const isDoubles = placings.some(([, ...players]) => players.length === 2);
  const category = buildCategoryInput({
    name: `${level} ${isDoubles ? 'Doubles' : 'Singles'}`,
    level,
    type: isDoubles ? 'doubles' : 'singles',
  });
  const tournament = await createTournament(organiser, { name, categories: [category] });
  const categoryId = tournament.categories[0]!.id;
  const results: EntryResult[] = [];
  for (const [finish, ...players] of placings) {
    const entryId = await createDeskEntry(organiser, categoryId, ...players);
    for (const player of players)
      if (typeof player !== 'string') await acceptInvitation(player, entryId);
    results.push({ categoryId, entryId, finish });
  }
  await awardRankingPoints(server.context, tournament.id, results);
  return { tournamentId: tournament.id, results };
}
