import type { Visibility } from '@shuttle-adda/domain';
import { addEmail, addPhoto } from './accounts';
import { requireSuccess } from './api-client';
import { generateDraw, listMatches } from './draws';
import {
  approveEntry,
  checkInEntries,
  createApprovedEntry,
  createEntry,
  createSubmittedEntry,
  rejectEntry,
} from './entries';
import { createGame, joinGame } from './games';
import { connectViewer } from './live-viewer';
import { playMatch, sendRallies } from './scoring';
import type { TestServer } from './test-server';
import { buildCategoryInput, createTournament } from './tournaments';
import { createUser, type TestUser } from './users';
import { createBooking, createPublishedVenue, getSlotStart } from './venues';

const PAYMENT = { txnRef: '401522338871', rejectReason: 'The amount is short by a hundred' };
const CONTACT = { contactName: 'Contact of the booking', contactPhone: '9876501234' };

async function createSubject(server: TestServer, visibility: Visibility) {
  const user = await createUser(server, { visibility });
  const email = await addEmail(server, user);
  const photoId = (await addPhoto(user)).photoUrl!.split('=').at(-1)!;
  return { ...user, email, profileValues: [user.id, user.name, user.username, photoId] };
}

/** Plays one pool of `players` to the end, with a viewer on the socket throughout. */
async function runTournament(
  server: TestServer,
  organiser: TestUser,
  scorer: TestUser,
  players: TestUser[],
  shouldFinish: boolean,
) {
  const tournament = await createTournament(organiser);
  const categoryId = tournament.categories[0]!.id;
  const liveViewer = await connectViewer(server, tournament.id);
  await requireSuccess(
    organiser.post(`/tournaments/${tournament.id}/staff`, { username: scorer.username }),
  );
  const entryIds: string[] = [];
  for (const player of players)
    entryIds.push((await createApprovedEntry(organiser, player, categoryId)).id);
  await checkInEntries(organiser, tournament.id, entryIds);
  await generateDraw(organiser, categoryId);

  const matches = await listMatches(organiser, tournament.id);
  const poolMatches = matches.filter((match) => match.poolId);
  if (shouldFinish) {
    for (const match of [...poolMatches, ...matches.filter((match) => !match.poolId)])
      await playMatch(organiser, match);
    await requireSuccess(organiser.post(`/tournaments/${tournament.id}/finish`));
  } else {
    await sendRallies(organiser, poolMatches[0]!, 'AB');
  }
  return {
    id: tournament.id,
    categoryId,
    entryIds,
    matchIds: matches.map(({ id }) => id),
    liveViewer,
  };
}

/** Gives a player with each visibility a record of every kind, and one viewer of every kind. */
export async function createPrivacyScenario(server: TestServer) {
  const eventsPlayer = await createSubject(server, 'events');
  const privatePlayer = await createSubject(server, 'private');
  const subjects = [await createSubject(server, 'public'), eventsPlayer, privatePlayer];
  const organiser = await createUser(server);
  const scorer = await createUser(server);
  const opponent = await createUser(server);
  const applicant = await createUser(server);
  const gamePartner = await createUser(server);
  const venueOwner = await createUser(server);
  const inviter = await createUser(server);

  const finished = await runTournament(server, organiser, scorer, [...subjects, opponent], true);
  const live = await runTournament(server, organiser, scorer, [...subjects, opponent], false);

  const open = await createTournament(organiser, {
    categories: [buildCategoryInput(), buildCategoryInput({ name: 'Second Singles' })],
  });
  const [firstCategory, secondCategory] = open.categories;
  const rejectedEntry = await createSubmittedEntry(privatePlayer, firstCategory!.id, PAYMENT);
  await requireSuccess(rejectEntry(organiser, rejectedEntry.id, PAYMENT.rejectReason));
  await requireSuccess(
    approveEntry(organiser, (await createSubmittedEntry(eventsPlayer, secondCategory!.id)).id),
  );
  await createSubmittedEntry(applicant, secondCategory!.id);

  const invitational = await createTournament(inviter, {
    categories: [buildCategoryInput({ type: 'doubles' })],
  });
  const invitation = await createEntry(inviter, invitational.categories[0]!.id, privatePlayer);
  await requireSuccess(
    inviter.post(`/tournaments/${invitational.id}/staff`, { username: eventsPlayer.username }),
  );

  const venue = await createPublishedVenue(venueOwner);
  const booking = await createBooking(privatePlayer, venue, {
    start: getSlotStart(server, '18:00'),
    ...CONTACT,
  });
  const game = await createGame(privatePlayer);
  await joinGame(game.id, eventsPlayer, gamePartner);

  return {
    viewers: {
      guest: server.guest,
      organiser,
      scorer,
      opponent,
      applicant,
      gamePartner,
      venueOwner,
      inviter,
    },
    secrets: {
      eventsProfile: eventsPlayer.profileValues,
      privateProfile: privatePlayer.profileValues,
      email: subjects.map(({ email }) => email),
      payment: Object.values(PAYMENT),
      bookingContact: Object.values(CONTACT),
    },
    ids: {
      players: subjects.map(({ id }) => id),
      tournaments: [
        finished.id,
        live.id,
        open.id,
        invitational.id,
        (await createTournament(privatePlayer)).id,
      ],
      categories: [finished.categoryId, live.categoryId],
      entries: [...live.entryIds, rejectedEntry.id, invitation.id],
      matches: [finished.matchIds[0]!, ...live.matchIds],
      venues: [venue.id, (await createPublishedVenue(privatePlayer)).id],
      bookings: [booking.id],
      games: [game.id],
    },
    privatePlayerId: privatePlayer.id,
    rejectedEntryId: rejectedEntry.id,
    liveViewers: [finished.liveViewer, live.liveViewer],
  };
}
