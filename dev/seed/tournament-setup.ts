import {
  addMinutes,
  getItemAt,
  type CategoryLevel,
  type CategoryType,
  type IndianState,
} from '@shuttle-adda/domain';
import type { Context } from '../../packages/server/src/context';
import type { CategoryInput } from '../../packages/server/src/modules/tournaments/categories.schemas';
import { createTournament } from '../../packages/server/src/modules/tournaments/tournament-setup.service';
import { changeEntryStatus } from '../../packages/server/src/modules/tournaments/tournament-status.service';
import type {
  Tournament,
  TournamentInput,
} from '../../packages/server/src/modules/tournaments/tournaments.schemas';
import { getTournament } from '../../packages/server/src/modules/tournaments/tournaments.service';
import type { SeedUser, SeedUsers } from './users';

export const SEED_UPI_ID = 'smashclub@examplebank';

export type SeedTournament = Tournament & { organiserId: string };

export type TournamentPlan = Pick<TournamentInput, 'name' | 'startDate' | 'venue' | 'categories'> &
  Partial<TournamentInput>;

/** A context whose clock stands `minuteCount` minutes after that of `context`. */
export function shiftClock(context: Context, minuteCount: number): Context {
  const instant = addMinutes(context.clock.now(), minuteCount);
  return { ...context, clock: { now: () => instant } };
}

/** Community players by index. */
export function selectPlayers(users: SeedUsers, ...indexes: number[]): SeedUser[] {
  return indexes.map((index) => getItemAt(users.community, index));
}

export function buildVenue(
  name: string,
  area: string,
  city = 'Hyderabad',
  state: IndianState = 'Telangana',
): TournamentInput['venue'] {
  return { kind: 'typed', name, address: `${area} Main Road`, area, city, state };
}

export function buildCategory(
  level: CategoryLevel,
  type: CategoryType,
  overrides: Partial<CategoryInput> = {},
): CategoryInput {
  return {
    name: `${level} ${type === 'singles' ? 'Singles' : 'Doubles'}`,
    level,
    type,
    feePaise: type === 'singles' ? 30_000 : 60_000,
    cap: 24,
    format: 'knockout',
    poolSize: 4,
    tieBreak: 'standard',
    roundScoring: [
      { round: 'groups', bestOf: 1, points: 21 },
      { round: 'quarterfinal', bestOf: 3, points: 21 },
    ],
    ...overrides,
  };
}

export function createDraft(
  context: Context,
  organiser: SeedUser,
  plan: TournamentPlan,
): Promise<string> {
  return createTournament(
    context,
    { userId: organiser.id },
    {
      endDate: plan.startDate,
      courtNames: ['Court 1', 'Court 2', 'Court 3', 'Court 4'],
      upiId: SEED_UPI_ID,
      prizeText: 'Trophies and cash for the finalists',
      prizePaise: 2_500_000,
      ...plan,
    },
  );
}

export async function publishTournament(
  context: Context,
  organiser: SeedUser,
  plan: TournamentPlan,
): Promise<SeedTournament> {
  const tournamentId = await createDraft(context, organiser, plan);
  await changeEntryStatus(context, organiser.id, tournamentId, 'open');
  const tournament = await getTournament(context, organiser.id, tournamentId);
  return { ...tournament, organiserId: organiser.id };
}
