import { MAX_UPLOAD_BYTES } from '@shuttle-adda/domain';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import {
  acceptInvitation,
  approveEntry,
  createApprovedEntry,
  createEntry,
  createSubmittedEntry,
  getEntry,
  listDeskEntries,
  rejectEntry,
  uploadScreenshot,
} from './support/entries';
import { createEntryFixture } from './support/entry-fixture';
import { createImage } from './support/images';
import { createDeskEntry } from './support/tournaments';
import { useTestServer } from './support/use-test-server';
import { createUser } from './support/users';

const server = await useTestServer();

describe('POST /entries/:id/screenshot', () => {
  it("puts the entry in the organiser's queue with a normalised reference", async () => {
    const { organiser, player, tournament, singlesId } = await createEntryFixture(server);
    await createSubmittedEntry(player, singlesId, { txnRef: ' t4015 2233 8871 ' });
    expect(await listDeskEntries(organiser, tournament.id)).toMatchObject([
      { status: 'submitted', name: 'Arjun Rao', txnRef: 'T401522338871' },
    ]);
  });

  it.each([
    ['a file that is not an image', Buffer.from('%PDF-1.7'), 400],
    ['a file over the size limit', Buffer.alloc(MAX_UPLOAD_BYTES + 1), 413],
  ])('refuses %s and leaves the entry pending', async (_description, image, expectedStatus) => {
    const { player, singlesId } = await createEntryFixture(server);
    const { id } = await createEntry(player, singlesId);
    expect((await uploadScreenshot(player, id, { image })).status).toBe(expectedStatus);
    expect((await getEntry(player, id)).status).toBe('pending');
  });

  it('stores a wide image at 1600 px', async () => {
    const { player, singlesId } = await createEntryFixture(server);
    const { payment } = await createSubmittedEntry(player, singlesId, {
      image: await createImage(2000, 100),
    });
    const { body } = await player.get<Buffer>(payment!.screenshotUrl!);
    expect((await sharp(body).metadata()).width).toBe(1600);
  });

  it('keeps the position in the queue when the upload is repeated', async () => {
    const { player, singlesId } = await createEntryFixture(server);
    const first = await createSubmittedEntry(player, singlesId);
    server.clock.set(new Date('2027-01-10T06:00:00Z'));
    const { body } = await uploadScreenshot(player, first.id);
    expect(body.payment!.submittedAt).toBe(first.payment!.submittedAt);
  });

  it('refuses to replace the screenshot of an approved entry', async () => {
    const { organiser, player, singlesId } = await createEntryFixture(server);
    const { id } = await createApprovedEntry(organiser, player, singlesId);
    expect((await uploadScreenshot(player, id)).status).toBe(409);
  });
});

describe('payment details', () => {
  it('serves the screenshot to the entrant and the organiser only', async () => {
    const { organiser, player, doublesId } = await createEntryFixture(server);
    const partner = await createUser(server);
    const { id } = await createSubmittedEntry(player, doublesId, { partner });
    await acceptInvitation(partner, id);
    const viewers = [player, organiser, partner, await createUser(server), server.guest];
    const responses = await Promise.all(
      viewers.map((viewer) => viewer.get(`/entries/${id}/screenshot`)),
    );
    expect(responses.map(({ status }) => status)).toEqual([200, 200, 404, 404, 401]);
  });

  it('hides the reference and the rejection reason from the partner', async () => {
    const { organiser, player, doublesId } = await createEntryFixture(server);
    const partner = await createUser(server);
    const { id } = await createSubmittedEntry(player, doublesId, {
      partner,
      txnRef: '401522338871',
    });
    await acceptInvitation(partner, id);
    await rejectEntry(organiser, id, 'Wrong amount');
    expect(await getEntry(partner, id)).toMatchObject({ status: 'rejected', payment: null });
  });
});

describe('PATCH /entries/:id/review', () => {
  it('refuses the entrant', async () => {
    const { player, singlesId } = await createEntryFixture(server);
    const { id } = await createSubmittedEntry(player, singlesId);
    expect((await approveEntry(player, id)).status).toBe(403);
  });

  it('refuses an entry without a payment', async () => {
    const { organiser, player, singlesId } = await createEntryFixture(server);
    const { id } = await createEntry(player, singlesId);
    expect((await approveEntry(organiser, id)).status).toBe(409);
  });

  it('requires a reason to reject', async () => {
    const { organiser, player, singlesId } = await createEntryFixture(server);
    const { id } = await createSubmittedEntry(player, singlesId);
    expect((await rejectEntry(organiser, id, ' ')).body).toMatchObject({
      fields: { reason: 'Tell the player what to fix.' },
    });
  });

  it('shows the rejection reason until the player resubmits', async () => {
    const { organiser, player, singlesId } = await createEntryFixture(server);
    const { id } = await createSubmittedEntry(player, singlesId);
    await rejectEntry(organiser, id, 'Wrong amount');
    expect((await getEntry(player, id)).payment!.rejectReason).toBe('Wrong amount');
    expect((await uploadScreenshot(player, id)).body).toMatchObject({
      status: 'submitted',
      payment: { rejectReason: null },
    });
  });

  it('accepts a repeated approval of the last slot', async () => {
    const { organiser, player, singlesId } = await createEntryFixture(server, { cap: 2 });
    await createDeskEntry(organiser, singlesId, 'Dev');
    const { id } = await createApprovedEntry(organiser, player, singlesId);
    expect((await approveEntry(organiser, id)).status).toBe(200);
  });

  it('gives the last slot to one of many concurrent approvals and desk entries', async () => {
    const { organiser, singlesId } = await createEntryFixture(server, { cap: 2 });
    await createDeskEntry(organiser, singlesId, 'Dev');
    const entries = await Promise.all(
      Array.from({ length: 6 }, async () =>
        createSubmittedEntry(await createUser(server), singlesId),
      ),
    );
    const deskEntry = { categoryId: singlesId, players: [{ kind: 'typed', name: 'Omkar' }] };
    const responses = await Promise.all([
      ...entries.map(({ id }) => approveEntry(organiser, id)),
      organiser.post('/desk-entries', deskEntry),
    ]);
    expect(responses.filter(({ status }) => status === 409)).toHaveLength(6);
    expect((await getEntry(organiser, entries[0]!.id)).category.approvedCount).toBe(2);
  });
});

describe('POST /entries/:id/resubmit', () => {
  it.each([
    [0, 'submitted'],
    [30_000, 'rejected'],
  ])('leaves a rejected entry with a fee of %i paise %s', async (feePaise, expectedStatus) => {
    const { organiser, player, singlesId } = await createEntryFixture(server, { feePaise });
    const { id } = await createSubmittedEntry(player, singlesId);
    await rejectEntry(organiser, id, 'Under 17 only');
    await player.post(`/entries/${id}/resubmit`);
    expect((await getEntry(player, id)).status).toBe(expectedStatus);
  });
});

describe('POST /entries/:id/cash-payment', () => {
  it('approves a pending entry as paid in cash', async () => {
    const { organiser, player, singlesId } = await createEntryFixture(server);
    const { id } = await createEntry(player, singlesId);
    await organiser.post(`/entries/${id}/cash-payment`);
    expect(await getEntry(player, id)).toMatchObject({
      status: 'approved',
      payment: { paymentMethod: 'cash' },
    });
  });

  it('refuses the entrant', async () => {
    const { player, singlesId } = await createEntryFixture(server);
    const { id } = await createEntry(player, singlesId);
    expect((await player.post(`/entries/${id}/cash-payment`)).status).toBe(403);
  });
});
