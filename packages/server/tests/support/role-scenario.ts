import type { StaffMember } from '../../src/modules/tournaments/staff.schemas';
import { addEmail, addPhoto, requestCode } from './accounts';
import { requireSuccess } from './api-client';
import { createUncheckedEntries, generateDraw, listMatches } from './draws';
import {
  createApprovedEntry,
  createEntry,
  createSubmittedEntry,
  getEntry,
  rejectEntry,
} from './entries';
import { createGame, joinGame } from './games';
import { playMatch, sendEvents } from './scoring';
import type { TestServer } from './test-server';
import {
  buildCategoryInput,
  createDeskEntry,
  createDraftTournament,
  createTournament,
} from './tournaments';
import { createUser, type TestUser } from './users';
import { createBooking, createPublishedVenue, getSlotStart } from './venues';

export const SIGNED_IN_ROLES = [
  'player',
  'invitee',
  'scorer',
  'organiser',
  'venueOwner',
  'host',
  'stranger',
] as const;
export const ROLES = [...SIGNED_IN_ROLES, 'guest'] as const;
export type Role = (typeof ROLES)[number];

type Users = Record<(typeof SIGNED_IN_ROLES)[number], TestUser>;

async function addScorer(organiser: TestUser, tournamentId: string, { username }: TestUser) {
  const path = `/tournaments/${tournamentId}/staff`;
  await requireSuccess(organiser.post(path, { username }));
  return (await requireSuccess(organiser.get<StaffMember[]>(path)))[0]!;
}

/** A tournament that takes entries, with one of the player's entries in each status. */
async function createOpenTournament({ organiser, player, invitee, scorer }: Users) {
  const categories = [
    buildCategoryInput({ name: 'Doubles', type: 'doubles' }),
    buildCategoryInput({ name: 'Free Singles', feePaise: 0 }),
    buildCategoryInput({ name: 'Open Singles' }),
    buildCategoryInput({ name: 'Elite Singles' }),
    buildCategoryInput({ name: 'Mixed Doubles', type: 'doubles' }),
  ];
  const tournament = await createTournament(organiser, { categories });
  const [doubles, free, singles, elite, mixed] = tournament.categories.map(({ id }) => id);
  const staff = await addScorer(organiser, tournament.id, scorer);

  const rejectedFreeEntry = await createEntry(player, free!);
  await requireSuccess(rejectEntry(organiser, rejectedFreeEntry.id, 'Wrong age group'));
  const withdrawnEntry = await createApprovedEntry(organiser, player, singles!);
  await requireSuccess(player.post(`/entries/${withdrawnEntry.id}/withdraw`));
  const deskEntryId = await createDeskEntry(organiser, singles!, 'Ravi Kumar');
  const deskEntry = await getEntry(organiser, deskEntryId);
  return {
    ...tournament,
    staffId: staff.id,
    emptyCategoryId: mixed!,
    placeholderId: deskEntry.members[0]!.placeholderId!,
    submittedEntry: await createSubmittedEntry(player, doubles!, { partner: invitee }),
    approvedEntry: await createApprovedEntry(organiser, player, elite!),
    rejectedFreeEntry,
    withdrawnEntry,
  };
}

/** Two pools and a knockout. The scorer has one waiting match and one that awaits confirmation. */
async function createLiveTournament(organiser: TestUser, scorer: TestUser, player: TestUser) {
  const tournament = await createTournament(organiser, {
    categories: [buildCategoryInput(), buildCategoryInput({ name: 'Cup', format: 'knockout' })],
  });
  const [poolsId, knockoutId] = tournament.categories.map(({ id }) => id) as [string, string];
  const { id: staffId } = await addScorer(organiser, tournament.id, scorer);
  const knockoutEntryIds = [(await createApprovedEntry(organiser, player, knockoutId)).id];
  for (const name of ['Anil', 'Bina', 'Charu', 'Dev', 'Esha', 'Farid', 'Gita'])
    knockoutEntryIds.push(await createDeskEntry(organiser, knockoutId, name));
  const poolNames = ['Hari', 'Indu', 'Jai', 'Kala', 'Lata', 'Manu', 'Nila'];
  const poolEntryIds = await createUncheckedEntries(organiser, poolsId, poolNames);
  await generateDraw(organiser, knockoutId, knockoutEntryIds);
  const { version } = await generateDraw(organiser, poolsId, poolEntryIds);

  // The first quarterfinal is the player's, who has not checked in.
  const [playerMatch, waitingMatch, decidedMatch, doneMatch] = (
    await listMatches(organiser, tournament.id)
  ).filter((match) => match.round === 'quarterfinal');
  await playMatch(organiser, doneMatch!);
  await sendEvents(organiser, decidedMatch!, [{ type: 'setScore', games: [{ a: 21, b: 9 }] }]);
  for (const match of [waitingMatch!, decidedMatch!])
    await requireSuccess(organiser.patch(`/matches/${match.id}/assignment`, { staffId }));
  return {
    ...tournament,
    staffId,
    pools: { id: poolsId, version, entryIds: poolEntryIds },
    knockout: { id: knockoutId, entryIds: knockoutEntryIds },
    playerMatch: playerMatch!,
    waitingMatch: waitingMatch!,
    decidedMatch: decidedMatch!,
    doneMatch: doneMatch!,
  };
}

async function createPlayedTournament({ organiser, player, scorer }: Users) {
  const category = buildCategoryInput({ format: 'knockout' });
  const tournament = await createTournament(organiser, { categories: [category] });
  const categoryId = tournament.categories[0]!.id;
  await addScorer(organiser, tournament.id, scorer);
  await createApprovedEntry(organiser, player, categoryId);
  await createDeskEntry(organiser, categoryId, 'Ravi Kumar');
  await generateDraw(organiser, categoryId);
  await playMatch(organiser, (await listMatches(organiser, tournament.id))[0]!);
  return tournament;
}

/**
 * One user for each role, and the records that every write needs. The stranger has a tournament,
 * a venue and a game too, so that having the role somewhere else is shown to grant nothing.
 */
export async function createRoleScenario(server: TestServer) {
  const users = {} as Users;
  for (const role of SIGNED_IN_ROLES) users[role] = await createUser(server);
  const { player, scorer, organiser, venueOwner, host, stranger } = users;
  await addPhoto(player);
  const email = await addEmail(server, player);
  const newEmail = 'new.address@mail.example';

  const draft = await createDraftTournament(organiser);
  const open = await createOpenTournament(users);
  const live = await createLiveTournament(organiser, scorer, player);
  const played = await createPlayedTournament(users);
  const venue = await createPublishedVenue(venueOwner);
  const unbookedVenue = await createPublishedVenue(venueOwner);
  const booking = await createBooking(player, venue, { start: getSlotStart(server, '18:00') });
  const game = await createGame(host);
  const joinedGame = await createGame(await createUser(server));
  await joinGame(game.id, player);
  await joinGame(joinedGame.id, player);

  const otherTournament = await createLiveTournament(stranger, host, venueOwner);
  const otherVenue = await createPublishedVenue(stranger);
  const otherGame = await createGame(stranger);
  const tournaments = [open, live, played, draft, otherTournament];

  return {
    server,
    users,
    records: { draft, open, live, played, venue, unbookedVenue, booking, game, joinedGame },
    emailProof: { email, code: await requestCode(server, email) },
    newEmailProof: { email: newEmail, code: await requestCode(server, newEmail) },
    /** By kind, under the first segment of their routes. */
    ids: {
      players: [player.id, stranger.id],
      tournaments: tournaments.map(({ id }) => id),
      categories: [
        live.pools.id,
        live.knockout.id,
        open.emptyCategoryId,
        otherTournament.pools.id,
        draft.categories[0]!.id,
      ],
      entries: [
        open.submittedEntry.id,
        open.approvedEntry.id,
        open.withdrawnEntry.id,
        ...live.pools.entryIds.slice(0, 2),
        live.doneMatch.entryA!,
        otherTournament.pools.entryIds[0]!,
      ],
      matches: [
        live.waitingMatch,
        live.decidedMatch,
        live.doneMatch,
        live.playerMatch,
        otherTournament.waitingMatch,
      ].map(({ id }) => id),
      courts: [live, open, otherTournament, venue, otherVenue].map(({ courts }) => courts[0]!.id),
      staff: [open.staffId, live.staffId, otherTournament.staffId],
      placeholders: [open.placeholderId],
      venues: [venue.id, unbookedVenue.id, otherVenue.id],
      bookings: [booking.id],
      games: [game.id, otherGame.id],
    },
  };
}

export type RoleScenario = Awaited<ReturnType<typeof createRoleScenario>>;
