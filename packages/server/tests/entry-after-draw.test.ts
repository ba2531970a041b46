import { describe, expect, it } from 'vitest';
import { eraseUserEntries } from '../src/modules/entries/entries-erasure.service';
import { createUncheckedEntries, editDraw, generateDraw, listMatches } from './support/draws';
import {
  createApprovedEntry,
  createSubmittedEntry,
  approveEntry,
  getEntry,
  toPlayerChoice,
} from './support/entries';
import { createEntryFixture } from './support/entry-fixture';
import { useTestServer } from './support/use-test-server';
import { createUser } from './support/users';

const server = await useTestServer();

/** A drawn doubles category, in which the player's partner has not accepted. */
async function createDrawnFixture() {
  const fixture = await createEntryFixture(server);
  const { organiser, player, doublesId } = fixture;
  const partner = await createUser(server);
  const { id: entryId } = await createSubmittedEntry(player, doublesId, { partner });
  await approveEntry(organiser, entryId);
  const incompleteEntrant = await createUser(server);
  const incompleteEntry = await createApprovedEntry(organiser, incompleteEntrant, doublesId);
  await createUncheckedEntries(organiser, doublesId, ['Dev / Omkar', 'Jai / Yash']);
  await generateDraw(organiser, doublesId);
  return { ...fixture, partner, entryId, incompleteEntrant, incompleteEntry };
}

describe('a drawn category', () => {
  it('takes no more entries from the app', async () => {
    const { doublesId } = await createDrawnFixture();
    const { body } = await (await createUser(server)).post('/entries', { categoryId: doublesId });
    expect(body.code).toBe('category_drawn');
  });
});

describe('an entry after the draw', () => {
  it('cannot be withdrawn by its player', async () => {
    const { player, entryId } = await createDrawnFixture();
    expect((await player.post(`/entries/${entryId}/withdraw`)).body.code).toBe('entry_drawn');
  });

  it('gives walkovers when the organiser withdraws it', async () => {
    const { organiser, tournament, entryId } = await createDrawnFixture();
    await organiser.post(`/entries/${entryId}/withdraw`);
    const matches = (await listMatches(organiser, tournament.id)).filter((match) =>
      [match.entryA, match.entryB].includes(entryId),
    );
    expect(matches.map(({ status }) => status)).toEqual(['walkover', 'walkover']);
  });

  it('keeps its partner', async () => {
    const { player, entryId } = await createDrawnFixture();
    expect(
      (await player.put(`/entries/${entryId}/partner`, { partner: toPlayerChoice('Kiran') }))
        .status,
    ).toBe(409);
  });

  it('can still get a partner if it was left out as incomplete', async () => {
    const { incompleteEntrant, incompleteEntry } = await createDrawnFixture();
    const response = await incompleteEntrant.put(`/entries/${incompleteEntry.id}/partner`, {
      partner: toPlayerChoice('Kiran'),
    });
    expect(response.status).toBe(204);
  });

  it('stays in the draw with an unnamed partner when the invited player declines', async () => {
    const { player, partner, entryId } = await createDrawnFixture();
    await partner.post(`/entries/${entryId}/decline`);
    expect(await getEntry(player, entryId)).toMatchObject({
      isDrawn: true,
      name: 'Arjun Rao / Unnamed player #1',
    });
  });

  it('cannot check in while it is a no-show', async () => {
    const { organiser, tournament, doublesId, entryId } = await createDrawnFixture();
    await editDraw(organiser, doublesId, { type: 'markNoShow', entryId });
    const { body } = await organiser.post(`/tournaments/${tournament.id}/check-ins`, {
      entryIds: [entryId],
    });
    expect(body.code).toBe('entry_no_show');
  });

  it('is returned by erasure, for the draw to withdraw', async () => {
    const { player, entryId } = await createDrawnFixture();
    expect(await eraseUserEntries(server.context, player.id)).toEqual([entryId]);
  });
});
