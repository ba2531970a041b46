import { describe, expect, it } from 'vitest';
import {
  eraseUserEntries,
  previewEntriesErasure,
} from '../src/modules/entries/entries-erasure.service';
import {
  acceptInvitation,
  createApprovedEntry,
  createEntry,
  createSubmittedEntry,
  getEntry,
} from './support/entries';
import { createEntryFixture } from './support/entry-fixture';
import { createDeskEntry } from './support/tournaments';
import { useTestServer } from './support/use-test-server';
import { createUser } from './support/users';

const server = await useTestServer();

describe('previewEntriesErasure', () => {
  it('counts active entries, and neither invitations nor withdrawn ones', async () => {
    const { player, singlesId, doublesId, mixedId } = await createEntryFixture(server);
    await createEntry(player, singlesId);
    await createEntry(await createUser(server), doublesId, player);
    await player.post(`/entries/${(await createEntry(player, mixedId)).id}/withdraw`);
    expect(await previewEntriesErasure(server.context, player.id)).toEqual({ activeEntryCount: 1 });
  });
});

describe('eraseUserEntries', () => {
  it('withdraws an undrawn entry and erases its screenshot and reference', async () => {
    const { organiser, player, singlesId } = await createEntryFixture(server);
    const { id } = await createSubmittedEntry(player, singlesId, { txnRef: '401522338871' });
    await eraseUserEntries(server.context, player.id);
    expect(await getEntry(organiser, id)).toMatchObject({
      status: 'withdrawn',
      payment: { screenshotUrl: null, txnRef: null },
    });
  });

  it("takes a partner out of the pair and keeps the entrant's entry", async () => {
    const { organiser, player, doublesId } = await createEntryFixture(server);
    const partner = await createUser(server);
    const { id } = await createApprovedEntry(organiser, player, doublesId, partner);
    await eraseUserEntries(server.context, partner.id);
    expect(await getEntry(player, id)).toMatchObject({
      status: 'approved',
      name: 'Arjun Rao',
      payment: { screenshotUrl: expect.any(String) },
    });
  });

  it('erases the typed name of a placeholder that the user had accepted', async () => {
    const { organiser, player, singlesId } = await createEntryFixture(server);
    const entryId = await createDeskEntry(organiser, singlesId, 'Arjun R');
    const { placeholderId } = (await getEntry(organiser, entryId)).members[0]!;
    await organiser.put(`/placeholders/${placeholderId}/account`, { username: player.username });
    await acceptInvitation(player, entryId);
    await eraseUserEntries(server.context, player.id);
    const { rows } = await server.context.db.query('SELECT name FROM placeholders WHERE id = $1', [
      placeholderId,
    ]);
    expect(rows).toEqual([{ name: 'Deleted player' }]);
  });
});
