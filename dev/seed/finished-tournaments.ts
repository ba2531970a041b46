import { addDays, createIndiaInstant, getIndiaDate } from '@shuttle-adda/domain';
import type { Context } from '../../packages/server/src/context';
import { finishTournament } from '../../packages/server/src/modules/draws/finish.service';
import type { CategoryInput } from '../../packages/server/src/modules/tournaments/categories.schemas';
import type { Entrant } from './tournament-entries';
import { drawCategory, playCategory } from './tournament-play';
import {
  buildCategory,
  buildVenue,
  publishTournament,
  selectPlayers,
  shiftClock,
  type TournamentPlan,
} from './tournament-setup';
import type { SeedUsers } from './users';

const START_MINUTE_OF_DAY = 9 * 60;
const DURATION_MINUTES = 9 * 60;

interface PastTournament extends Pick<TournamentPlan, 'name' | 'venue'> {
  daysAgo: number;
  /** Two categories, each with its entrants from the winner down. */
  fields: [CategoryInput, Entrant[]][];
}

function listPastTournaments(users: SeedUsers): PastTournament[] {
  const { player } = users;
  const select = (...indexes: number[]): Entrant[] => selectPlayers(users, ...indexes);
  return [
    {
      name: 'Nizam Trophy',
      // Its points are close to their expiry.
      daysAgo: 345,
      venue: buildVenue('Banyan Sports Club', 'Gachibowli'),
      fields: [
        [buildCategory('Open', 'singles'), [...select(0, 2, 27, 3, 1, 4), player, ...select(5)]],
        [buildCategory('Advanced', 'doubles'), select(17, 18, 24, 25, 26, 28, 22, 23)],
      ],
    },
    {
      name: 'Hussain Sagar Open',
      daysAgo: 200,
      venue: buildVenue('Northside Indoor Courts', 'Kondapur'),
      fields: [
        [buildCategory('Open', 'singles'), [...select(1, 0, 3, 4, 2, 9, 27, 10, 7), player]],
        [buildCategory('Elite', 'singles'), select(16, 12, 19, 20, 13, 15)],
      ],
    },
    {
      name: 'Garden City Classic',
      daysAgo: 110,
      venue: buildVenue('Cubbon Shuttle Hall', 'Indiranagar', 'Bengaluru', 'Karnataka'),
      fields: [
        [buildCategory('Open', 'doubles'), select(5, 6, 1, 2, 0, 8, 3, 24, 21, 29, 18, 22)],
        [buildCategory('Advanced', 'singles'), [player, ...select(26, 17, 25, 30, 31, 28, 23)]],
      ],
    },
    {
      name: 'Pearl City Championship',
      daysAgo: 21,
      venue: buildVenue('Lakeview Shuttle Arena', 'Madhapur'),
      fields: [
        [
          buildCategory('Open', 'singles', { format: 'groupsKnockout', poolSize: 3 }),
          [...select(0, 1, 4), player, ...select(2, 27)],
        ],
        [buildCategory('Elite', 'doubles'), select(12, 19, 16, 20, 11, 14, 15, 13)],
      ],
    },
  ];
}

export async function seedFinishedTournaments(context: Context, users: SeedUsers): Promise<void> {
  const today = getIndiaDate(context.clock.now());
  for (const { daysAgo, fields, ...details } of listPastTournaments(users)) {
    const startDate = addDays(today, -daysAgo);
    const startTime = createIndiaInstant(startDate, START_MINUTE_OF_DAY);
    const pastContext = { ...context, clock: { now: () => startTime } };
    const categories = fields.map(([category]) => category);
    const plan = { ...details, startDate, categories };
    const tournament = await publishTournament(pastContext, users.organiser, plan);
    for (const [index, [, entrants]] of fields.entries()) {
      const category = await drawCategory(pastContext, tournament, index, entrants);
      await playCategory(pastContext, category, [2 * index, 2 * index + 1]);
    }
    const eveningContext = shiftClock(pastContext, DURATION_MINUTES);
    await finishTournament(eveningContext, users.organiser.id, tournament.id);
  }
}
