import { addDays, getIndiaDate, getItemAt } from '@shuttle-adda/domain';
import type { Context } from '../../packages/server/src/context';
import { setCheckedIn } from '../../packages/server/src/modules/entries/check-in.service';
import {
  assignMatch,
  changeCourt,
} from '../../packages/server/src/modules/schedule/assignments.service';
import { callMatch } from '../../packages/server/src/modules/schedule/queue-controls.service';
import {
  addScorer,
  findStaffId,
} from '../../packages/server/src/modules/tournaments/staff.service';
import { buildRalliesForScore } from './match-rallies';
import {
  applyEdit,
  drawCategory,
  listReadyMatches,
  playCategory,
  startMatch,
  type DrawnCategory,
} from './tournament-play';
import {
  buildCategory,
  buildVenue,
  publishTournament,
  selectPlayers,
  shiftClock,
  type SeedTournament,
} from './tournament-setup';
import type { SeedUsers } from './users';

const ELAPSED_MINUTES = 240;

/** Calls and starts the category's next match so that it has reached `games` by now. */
async function startNextMatch(
  context: Context,
  category: DrawnCategory,
  courtIndex: number,
  ...games: [number, number][]
): Promise<void> {
  const match = getItemAt(await listReadyMatches(context, category), 0);
  const rallies = buildRalliesForScore(...games);
  const startContext = shiftClock(context, -Math.round(rallies.length / 3));
  const { tournament } = category;
  const call = { courtId: getItemAt(tournament.courts, courtIndex).id, overridesRest: true };
  await callMatch(startContext, tournament.organiserId, match.id, call);
  await startMatch(startContext, tournament, match, rallies);
}

/** Complete pools and a knockout in which the player's quarterfinal is still to come. */
async function playOpenSingles(
  context: Context,
  tournament: SeedTournament,
  users: SeedUsers,
): Promise<DrawnCategory> {
  const category = await drawCategory(context, tournament, 0, [
    ...selectPlayers(users, 0),
    users.player,
    ...selectPlayers(users, 3, 1, 2, 4, 13, 14, 10, 11, 12, 9),
  ]);
  await playCategory(
    context,
    category,
    [1, 3],
    ({ round, order }) => round === 'groups' || (round === 'quarterfinal' && order === 0),
  );
  return category;
}

async function playEliteDoubles(
  context: Context,
  tournament: SeedTournament,
  users: SeedUsers,
): Promise<DrawnCategory> {
  const players = selectPlayers(users, 5, 6, 16, 19, 20, 21, 7, 8, 15, 27);
  const category = await drawCategory(context, tournament, 1, [
    ...players,
    'Naveen Paul',
    'Sai Teja',
  ]);
  await playCategory(context, category, [0], ({ round }) => round === 'quarterfinal');
  return category;
}

/** One complete pool with a no-show, and one pool that is still running. */
async function playAdvancedSingles(
  context: Context,
  tournament: SeedTournament,
  users: SeedUsers,
): Promise<DrawnCategory> {
  const players = selectPlayers(users, 17, 18, 22, 23, 24, 25, 26, 28);
  const category = await drawCategory(context, tournament, 2, players);
  const absentEntryId = getItemAt(category.entryIds, 7);
  await setCheckedIn(context, tournament.organiserId, tournament.id, {
    entryIds: [absentEntryId],
    checkedIn: false,
  });
  await applyEdit(context, category, { type: 'markNoShow', entryId: absentEntryId });

  const firstPoolEntryIds = [0, 3, 4].map((index) => getItemAt(category.entryIds, index));
  await playCategory(
    context,
    category,
    [2],
    ({ round, order, entryA }) =>
      round === 'groups' && (order < 3 || firstPoolEntryIds.includes(entryA)),
  );
  return category;
}

/** Gives the scorer Court 3 and the remaining pool matches of `category`. */
async function assignScorer(
  context: Context,
  category: DrawnCategory,
  users: SeedUsers,
): Promise<void> {
  const { id: tournamentId, organiserId, courts } = category.tournament;
  const staffId = await findStaffId(context, tournamentId, users.scorer.id);
  await changeCourt(
    context,
    organiserId,
    { tournamentId, courtId: getItemAt(courts, 2).id },
    { staffId },
  );
  for (const match of await listReadyMatches(context, category)) {
    await assignMatch(context, organiserId, match.id, { staffId });
  }
}

export async function seedLiveTournament(context: Context, users: SeedUsers): Promise<void> {
  const startContext = shiftClock(context, -ELAPSED_MINUTES);
  const startDate = getIndiaDate(startContext.clock.now());
  const tournament = await publishTournament(startContext, users.organiser, {
    name: `Deccan Open ${startDate.slice(0, 4)}`,
    startDate,
    endDate: addDays(startDate, 1),
    venue: buildVenue('Banyan Sports Club', 'Gachibowli'),
    prizePaise: 5_000_000,
    categories: [
      buildCategory('Open', 'singles', { format: 'groupsKnockout', poolSize: 3 }),
      buildCategory('Elite', 'doubles'),
      buildCategory('Advanced', 'singles', { format: 'groupsKnockout' }),
    ],
  });
  await addScorer(startContext, users.organiser.id, tournament.id, users.scorer.username);

  const openSingles = await playOpenSingles(startContext, tournament, users);
  const eliteDoubles = await playEliteDoubles(shiftClock(startContext, 60), tournament, users);
  const advancedSingles = await playAdvancedSingles(
    shiftClock(startContext, 110),
    tournament,
    users,
  );
  await startNextMatch(context, eliteDoubles, 0, [21, 19], [18, 21], [17, 15]);
  await startNextMatch(context, openSingles, 1, [16, 21], [18, 20]);
  await startNextMatch(context, advancedSingles, 2, [11, 8]);
  await assignScorer(context, advancedSingles, users);
}
