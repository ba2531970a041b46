import { describe, expect, it } from 'vitest';
import {
  approveEntry,
  createApprovedEntry,
  createEntry,
  createSubmittedEntry,
  getEntry,
  listDeskEntries,
  rejectEntry,
} from './support/entries';
import { createEntryFixture } from './support/entry-fixture';
import { createImage } from './support/images';
import { createDeskEntry, createTournament } from './support/tournaments';
import { useTestServer } from './support/use-test-server';
import { createUser } from './support/users';

const server = await useTestServer();

describe('duplicate payments', () => {
  it('flags a reused reference on both entries and leaves them submitted', async () => {
    const { organiser, player, tournament, singlesId } = await createEntryFixture(server);
    await createSubmittedEntry(player, singlesId, { txnRef: '4015 2233 8871' });
    await createSubmittedEntry(await createUser(server), singlesId, { txnRef: '401522338871' });
    expect(await listDeskEntries(organiser, tournament.id)).toMatchObject([
      {
        status: 'submitted',
        duplicates: [{ number: 2, isSameReference: true, isSameScreenshot: false }],
      },
      {
        status: 'submitted',
        duplicates: [{ number: 1, name: 'Arjun Rao', otherTournamentName: null }],
      },
    ]);
  });

  it("flags an identical screenshot from the organiser's other tournament", async () => {
    const { organiser, player, tournament, singlesId } = await createEntryFixture(server);
    const image = await createImage();
    const other = await createTournament(organiser, { name: 'Monsoon Cup' });
    await createSubmittedEntry(player, other.categories[0]!.id, { image });
    await createSubmittedEntry(player, singlesId, { image });
    const [entry] = await listDeskEntries(organiser, tournament.id);
    expect(entry!.duplicates).toMatchObject([
      { otherTournamentName: 'Monsoon Cup', isSameScreenshot: true, isSameReference: false },
    ]);
  });

  it("does not reveal another organiser's entries", async () => {
    const proof = { image: await createImage(), txnRef: '401599120446' };
    const { organiser, player, tournament, singlesId } = await createEntryFixture(server);
    await createSubmittedEntry(player, (await createEntryFixture(server)).singlesId, proof);
    await createSubmittedEntry(player, singlesId, proof);
    expect(await listDeskEntries(organiser, tournament.id)).toMatchObject([{ duplicates: [] }]);
  });
});

describe('refunds', () => {
  it('lists a paid entry that was withdrawn, but not an unpaid or rejected one', async () => {
    const { organiser, player, tournament, singlesId, doublesId, mixedId } =
      await createEntryFixture(server);
    const paid = await createApprovedEntry(organiser, player, singlesId);
    const unpaid = await createEntry(player, doublesId);
    const rejected = await createSubmittedEntry(player, mixedId);
    await rejectEntry(organiser, rejected.id, 'No money arrived');
    for (const { id } of [paid, unpaid, rejected]) await player.post(`/entries/${id}/withdraw`);
    const entries = await listDeskEntries(organiser, tournament.id);
    expect(entries.map(({ refundReason }) => refundReason)).toEqual(['withdrawn', null, null]);
  });

  it('lists the UPI and cash entries of a cancelled tournament', async () => {
    const { organiser, player, tournament, singlesId } = await createEntryFixture(server);
    await createApprovedEntry(organiser, player, singlesId);
    await createDeskEntry(organiser, singlesId, 'Dev');
    await organiser.post(`/tournaments/${tournament.id}/cancel`);
    expect(await listDeskEntries(organiser, tournament.id)).toMatchObject([
      { refundReason: 'cancelled', paymentMethod: 'upi' },
      { refundReason: 'cancelled', paymentMethod: 'cash' },
    ]);
  });

  it('cannot approve an entry over the cap after refunding it', async () => {
    const { organiser, player, singlesId } = await createEntryFixture(server, { cap: 2 });
    const { id } = await createSubmittedEntry(player, singlesId);
    await createDeskEntry(organiser, singlesId, 'Dev');
    const lastEntryId = await createDeskEntry(organiser, singlesId, 'Omkar');
    expect((await getEntry(player, id)).payment!.refundReason).toBe('overCap');
    await organiser.put(`/entries/${id}/refund`, { outcome: 'refunded' });
    await organiser.post(`/entries/${lastEntryId}/withdraw`);
    expect((await approveEntry(organiser, id)).status).toBe(409);
  });

  it('shows the player that the refund was made', async () => {
    const { organiser, player, tournament, singlesId } = await createEntryFixture(server);
    const { id } = await createApprovedEntry(organiser, player, singlesId);
    await organiser.post(`/tournaments/${tournament.id}/cancel`);
    await organiser.put(`/entries/${id}/refund`, { outcome: 'refunded' });
    expect((await getEntry(player, id)).payment!.refundOutcome).toBe('refunded');
  });

  it('refuses to mark an entry that is still playing', async () => {
    const { organiser, player, singlesId } = await createEntryFixture(server);
    const { id } = await createApprovedEntry(organiser, player, singlesId);
    expect((await organiser.put(`/entries/${id}/refund`, { outcome: 'refunded' })).status).toBe(
      409,
    );
  });

  it('refuses the player', async () => {
    const { player, singlesId } = await createEntryFixture(server);
    const { id } = await createSubmittedEntry(player, singlesId);
    await player.post(`/entries/${id}/withdraw`);
    expect((await player.put(`/entries/${id}/refund`, { outcome: 'refunded' })).status).toBe(403);
  });
});
