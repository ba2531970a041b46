import { addDays, getIndiaDate } from '@shuttle-adda/domain';
import type { PlayerChoice } from '../../src/modules/entries/entries.schemas';
import type { CategoryInput } from '../../src/modules/tournaments/categories.schemas';
import type {
  Tournament,
  TournamentInput,
} from '../../src/modules/tournaments/tournaments.schemas';
import { requireSuccess } from './api-client';
import type { TestUser } from './users';

export function buildCategoryInput(overrides: Partial<CategoryInput> = {}): CategoryInput {
  return {
    name: 'Open Singles',
    level: 'Open',
    type: 'singles',
    feePaise: 30_000,
    cap: 32,
    format: 'groupsKnockout',
    poolSize: 4,
    tieBreak: 'standard',
    roundScoring: [{ round: 'groups', bestOf: 1, points: 21 }],
    ...overrides,
  };
}

/** A tournament that starts on the day of `now`. */
export function buildTournamentInput(
  now: Date,
  overrides: Partial<TournamentInput> = {},
): TournamentInput {
  const today = getIndiaDate(now);
  return {
    name: 'Deccan Open',
    startDate: today,
    endDate: addDays(overrides.startDate ?? today, 1),
    venue: {
      kind: 'typed',
      name: 'Lakeview Shuttle Arena',
      address: 'Road 36',
      area: 'Madhapur',
      city: 'Hyderabad',
      state: 'Telangana',
    },
    courtNames: ['Court 1', 'Court 2'],
    upiId: 'smashclub@examplebank',
    prizeText: 'Trophies and cash',
    prizePaise: 2_500_000,
    categories: [buildCategoryInput()],
    ...overrides,
  };
}

export function createDraftTournament(
  organiser: TestUser,
  overrides?: Partial<TournamentInput>,
): Promise<Tournament> {
  const input = buildTournamentInput(organiser.server.clock.now(), overrides);
  return requireSuccess(organiser.post<Tournament>('/tournaments', input));
}

/** Creates a tournament that is open for entries. */
export async function createTournament(
  organiser: TestUser,
  overrides?: Partial<TournamentInput>,
): Promise<Tournament> {
  const { id } = await createDraftTournament(organiser, overrides);
  await requireSuccess(organiser.put(`/tournaments/${id}/status`, { status: 'open' }));
  return requireSuccess(organiser.get<Tournament>(`/tournaments/${id}`));
}

/** Adds an approved, checked-in entry and returns its id. A string is a player without an account. */
export async function createDeskEntry(
  organiser: TestUser,
  categoryId: string,
  ...players: (string | TestUser)[]
): Promise<string> {
  const choices = players.map((player): PlayerChoice =>
    typeof player === 'string'
      ? { kind: 'typed', name: player }
      : { kind: 'account', username: player.username },
  );
  const entry = await requireSuccess(
    organiser.post<{ id: string }>('/desk-entries', {
      categoryId,
      players: choices,
      checkedIn: true,
    }),
  );
  return entry.id;
}
