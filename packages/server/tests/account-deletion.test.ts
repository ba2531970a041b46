import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { execute } from '../src/database/query';
import { generateDraw, listMatches } from './support/draws';
import { createApprovedEntry, createSubmittedEntry, getEntry } from './support/entries';
import { createGame, joinGame } from './support/games';
import { listInboxTexts } from './support/inbox-texts';
import { awardPlacings } from './support/rankings';
import { playMatch } from './support/scoring';
import {
  buildCategoryInput,
  createDeskEntry,
  createDraftTournament,
  createTournament,
} from './support/tournaments';
import { useTestServer } from './support/use-test-server';
import { createUser, type TestUser } from './support/users';
import { createBooking, createPublishedVenue, getSlotStart } from './support/venues';

const server = await useTestServer();
const neighbour = await createUser(server);
const tomorrowEvening = { start: getSlotStart(server, '18:00') };

async function getStatus(path: string) {
  return (await neighbour.get(path)).body.status;
}

/** A tournament whose only match is between `player` and a player without an account. */
async function createFinal(organiser: TestUser, player: TestUser) {
  const categories = [buildCategoryInput({ format: 'knockout' })];
  const tournament = await createTournament(organiser, { categories });
  const categoryId = tournament.categories[0]!.id;
  const entry = await createApprovedEntry(organiser, player, categoryId);
  await generateDraw(organiser, categoryId, [
    entry.id,
    await createDeskEntry(organiser, categoryId, 'Ramesh'),
  ]);
  const [match] = await listMatches(organiser, tournament.id);
  return { tournamentId: tournament.id, entryId: entry.id, match: match! };
}

describe('GET /me/deletion-preview', () => {
  it('counts what the deletion would affect', async () => {
    const user = await createUser(server);
    await createGame(user);
    await joinGame((await createGame(neighbour)).id, user);
    await createBooking(user, await createPublishedVenue(neighbour), tomorrowEvening);
    await createBooking(neighbour, await createPublishedVenue(user), tomorrowEvening);
    await createTournament(user);
    await createDraftTournament(user);
    await createSubmittedEntry(user, (await createTournament(neighbour)).categories[0]!.id);

    expect((await user.get('/me/deletion-preview')).body).toEqual({
      hostedGameCount: 1,
      joinedGameCount: 1,
      bookingCount: 1,
      venueCount: 1,
      venueBookingCount: 1,
      activeEntryCount: 1,
      activeTournamentCount: 1,
      draftTournamentCount: 1,
      rankingPoints: 0,
    });
  });
});

describe('DELETE /me', () => {
  it('cancels a hosted game and tells its players', async () => {
    const host = await createUser(server);
    const game = await createGame(host);
    await joinGame(game.id, neighbour);
    await host.delete('/me');
    expect(await getStatus(`/games/${game.id}`)).toBe('cancelled');
    expect(await listInboxTexts(neighbour, game.id)).toHaveLength(1);
  });

  it('frees the slot in a joined game', async () => {
    const player = await createUser(server);
    const game = await createGame(neighbour, { slots: 2 });
    await joinGame(game.id, player);
    await player.delete('/me');
    expect(await getStatus(`/games/${game.id}`)).toBe('open');
  });

  it('frees the court of an upcoming booking', async () => {
    const player = await createUser(server);
    const venue = await createPublishedVenue(await createUser(server));
    await createBooking(player, venue, tomorrowEvening);
    await player.delete('/me');
    await expect(createBooking(neighbour, venue, tomorrowEvening)).resolves.toMatchObject({
      status: 'booked',
    });
  });

  it("cancels the bookings at the user's venue and tells their players", async () => {
    const owner = await createUser(server);
    const booking = await createBooking(
      neighbour,
      await createPublishedVenue(owner),
      tomorrowEvening,
    );
    await owner.delete('/me');
    expect(await getStatus(`/bookings/${booking.id}`)).toBe('cancelled');
    expect(await listInboxTexts(neighbour, booking.id)).toHaveLength(1);
  });

  it('cancels an unfinished tournament and tells its players', async () => {
    const organiser = await createUser(server);
    const { tournamentId } = await createFinal(organiser, neighbour);
    await organiser.delete('/me');
    expect(await getStatus(`/tournaments/${tournamentId}`)).toBe('cancelled');
    expect(await listInboxTexts(neighbour, tournamentId)).toContain(
      'Tournament cancelled: Deccan Open has been cancelled.',
    );
  });

  it('keeps the results of a cancelled tournament', async () => {
    const organiser = await createUser(server);
    const { tournamentId, match } = await createFinal(organiser, neighbour);
    const { games, winner } = await playMatch(organiser, match);
    await organiser.delete('/me');
    expect(await listMatches(server.guest, tournamentId)).toContainEqual(
      expect.objectContaining({ id: match.id, games, winner }),
    );
  });

  it('withdraws an entry before the draw', async () => {
    const player = await createUser(server);
    const entry = await createSubmittedEntry(
      player,
      (await createTournament(neighbour)).categories[0]!.id,
    );
    await player.delete('/me');
    expect((await getEntry(neighbour, entry.id)).status).toBe('withdrawn');
  });

  it('gives the opponent a walkover after the draw', async () => {
    const player = await createUser(server);
    const { tournamentId, match } = await createFinal(neighbour, player);
    await player.delete('/me');
    expect(await listMatches(server.guest, tournamentId)).toContainEqual(
      expect.objectContaining({ id: match.id, status: 'walkover' }),
    );
  });

  it('removes a scorer from the staff', async () => {
    const scorer = await createUser(server);
    const staffPath = `/tournaments/${(await createTournament(neighbour)).id}/staff`;
    await neighbour.post(staffPath, { username: scorer.username });
    await scorer.delete('/me');
    expect((await neighbour.get(staffPath)).body).toEqual([]);
  });

  it('shows "Deleted player" in a past match', async () => {
    const player = await createUser(server);
    const { tournamentId, entryId, match } = await createFinal(neighbour, player);
    await playMatch(neighbour, match);
    await player.delete('/me');
    const { body } = await server.guest.get(`/tournaments/${tournamentId}/entries`);
    expect(body.find(({ id }) => id === entryId).players).toMatchObject([
      { name: 'Deleted player', id: null },
    ]);
  });

  it('shows "Deleted player" in the rankings', async () => {
    const champion = await createUser(server);
    await awardPlacings(server, neighbour, [['champion', champion]], { level: 'Elite' });
    await champion.delete('/me');
    expect((await server.guest.get('/rankings?level=Elite')).body.items).toMatchObject([
      { points: 100, player: { name: 'Deleted player', id: null } },
    ]);
  });

  it('changes nothing if its last step fails', async () => {
    const host = await createUser(server);
    const game = await createGame(host);
    const { db, logger } = server.context;
    await execute(
      db,
      sql`ALTER TABLE users ADD CONSTRAINT refuse_deletion CHECK (deleted_at IS NULL) NOT VALID`,
    );
    logger.silent = true;
    await host.delete('/me');
    logger.silent = false;
    await execute(db, sql`ALTER TABLE users DROP CONSTRAINT refuse_deletion`);
    expect([await getStatus(`/games/${game.id}`), (await host.get('/me')).status]).toEqual([
      'open',
      200,
    ]);
  });
});
