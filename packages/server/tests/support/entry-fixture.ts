import type { CategoryInput } from '../../src/modules/tournaments/categories.schemas';
import type { Tournament } from '../../src/modules/tournaments/tournaments.schemas';
import type { ServerHandle } from './test-server';
import { buildCategoryInput, createTournament } from './tournaments';
import { createUser, type TestUser } from './users';

interface EntryFixture {
  organiser: TestUser;
  player: TestUser;
  tournament: Tournament;
  singlesId: string;
  doublesId: string;
  mixedId: string;
}

/** A new organiser's open tournament with three ₹300 categories, and a player who has not entered. */
export async function createEntryFixture(
  server: ServerHandle,
  overrides: Partial<CategoryInput> = {},
): Promise<EntryFixture> {
  const organiser = await createUser(server, { name: 'Meera Iyer' });
  const player = await createUser(server, { name: 'Arjun Rao' });
  const tournament = await createTournament(organiser, {
    categories: [
      buildCategoryInput(overrides),
      buildCategoryInput({ name: 'Open Doubles', type: 'doubles', ...overrides }),
      buildCategoryInput({ name: 'Mixed Doubles', type: 'doubles', ...overrides }),
    ],
  });
  const [singlesId, doublesId, mixedId] = tournament.categories.map(({ id }) => id) as [
    string,
    string,
    string,
  ];
  return { organiser, player, tournament, singlesId, doublesId, mixedId };
}
