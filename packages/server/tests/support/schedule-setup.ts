import type { Match } from '../../src/modules/matches/matches.schemas';
import { requireSuccess } from './api-client';
import { generateDraw, listMatches } from './draws';
import { getSchedule } from './schedule';
import { buildSinglesEntries, createKnockout } from './scoring-setup';
import { buildCategoryInput, createDeskEntry, createTournament } from './tournaments';
import type { TestUser } from './users';

/** A knockout on two courts, with functions that read its current state. */
export async function createQueue(organiser: TestUser, entries: number | (string | TestUser)[][]) {
  const { tournament, matches } = await createKnockout(
    organiser,
    Array.isArray(entries) ? entries : buildSinglesEntries(entries),
  );
  const [court1, court2] = tournament.courts.map((court) => court.id) as [string, string];
  return {
    id: tournament.id,
    court1,
    court2,
    matches: matches as [Match, Match, Match, Match, ...Match[]],
    getMatch: ({ id }: Match) => requireSuccess(organiser.get<Match>(`/matches/${id}`)),
    getSchedule: () => getSchedule(organiser, tournament.id),
    getQueuedIds: async () =>
      (await getSchedule(organiser, tournament.id)).queue.map((item) => item.matchId),
  };
}

/** Two finals in different categories that `player` plays in. */
export async function createOverlappingFinals(organiser: TestUser, player: TestUser) {
  const categories = ['Open Singles', 'Elite Singles'].map((name) =>
    buildCategoryInput({ name, format: 'knockout' }),
  );
  const tournament = await createTournament(organiser, { categories });
  for (const category of tournament.categories) {
    await createDeskEntry(organiser, category.id, player);
    await createDeskEntry(organiser, category.id, `${category.name} opponent`);
    await generateDraw(organiser, category.id);
  }
  return {
    id: tournament.id,
    courtIds: tournament.courts.map((court) => court.id) as [string, string],
    matches: (await listMatches(organiser, tournament.id)) as [Match, Match],
  };
}
