import { describe, expect, it } from 'vitest';
import { requireSuccess } from './support/api-client';
import { generateDraw, listMatches } from './support/draws';
import { acceptInvitation } from './support/entries';
import { playMatch } from './support/scoring';
import { buildCategoryInput, createDeskEntry, createTournament } from './support/tournaments';
import { useTestServer } from './support/use-test-server';
import { createUser } from './support/users';

const server = await useTestServer();
const organiser = await createUser(server);

/** A player who won a tournament that they were added to at the desk, and has not accepted. */
async function createInvitedChampion(visibility, city) {
  const player = await createUser(server, { visibility, city });
  const { id, categories } = await createTournament(organiser, {
    categories: [buildCategoryInput({ format: 'knockout' })],
  });
  const categoryId = categories[0].id;
  const entryId = await createDeskEntry(organiser, categoryId, player);
  await createDeskEntry(organiser, categoryId, 'Ravi Kumar');
  await generateDraw(organiser, categoryId, [entryId]);
  await playMatch(organiser, (await listMatches(organiser, id))[0]);
  await requireSuccess(organiser.post(`/tournaments/${id}/finish`));
  return { player, entryId, tournamentId: id };
}

async function listBoardPoints(city) {
  const { body } = await organiser.get(`/rankings?level=Open&state=Telangana&city=${city}`);
  return body.items.map(({ points }) => points);
}

describe('the points of an entry that the player has not accepted', () => {
  it('count for a public player', async () => {
    await createInvitedChampion('public', 'Warangal');
    expect(await listBoardPoints('Warangal')).toEqual([100]);
  });

  it.each(['events', 'private'])(
    'stay off the board of a player whose visibility is %s',
    async (visibility) => {
      await createInvitedChampion(visibility, 'Khammam');
      expect(await listBoardPoints('Khammam')).toEqual([]);
    },
  );

  it("stay out of a private player's awards", async () => {
    const { player } = await createInvitedChampion('private', 'Khammam');
    expect((await player.get(`/players/${player.id}/awards`)).body.items).toEqual([]);
  });

  it('count once a private player accepts after the finish', async () => {
    const { player, entryId } = await createInvitedChampion('private', 'Nalgonda');
    await acceptInvitation(player, entryId);
    expect(await listBoardPoints('Nalgonda')).toEqual([100]);
  });

  it('stop counting when a public player declines after the finish', async () => {
    const { player, entryId } = await createInvitedChampion('public', 'Adilabad');
    await requireSuccess(player.post(`/entries/${entryId}/decline`));
    expect(await listBoardPoints('Adilabad')).toEqual([]);
  });

  it('stay as "Deleted player" when a public player deletes their account', async () => {
    const { player } = await createInvitedChampion('public', 'Siddipet');
    await requireSuccess(player.delete('/me'));
    const { body } = await organiser.get('/rankings?level=Open&state=Telangana&city=Siddipet');
    expect(body.items).toMatchObject([{ points: 100, player: { name: 'Deleted player' } }]);
  });
});

it('shows "Deleted player" on a past entry that the deleted player never accepted', async () => {
  const { player, tournamentId } = await createInvitedChampion('public', 'Hyderabad');
  await requireSuccess(player.delete('/me'));
  const { body } = await server.guest.get(`/tournaments/${tournamentId}/entries`);
  expect(body.map(({ name }) => name)).toEqual(['Deleted player', 'Ravi Kumar']);
});
