import { describe, expect, it } from 'vitest';
import {
  acceptInvitation,
  createEntry,
  getEntry,
  listDeskEntries,
  toPlayerChoice,
} from './support/entries';
import { createEntryFixture } from './support/entry-fixture';
import { createDeskEntry } from './support/tournaments';
import { useTestServer } from './support/use-test-server';
import { createUser } from './support/users';

const server = await useTestServer();

describe('partners', () => {
  it('reveals a private partner to the organiser only after they accept', async () => {
    const { organiser, player, doublesId } = await createEntryFixture(server);
    const partner = await createUser(server, { name: 'Kiran S', visibility: 'private' });
    const { id } = await createEntry(player, doublesId, partner);
    expect((await getEntry(organiser, id)).name).toBe('Arjun Rao / Hidden player #1');
    await acceptInvitation(partner, id);
    expect((await getEntry(organiser, id)).name).toBe('Arjun Rao / Kiran S');
  });

  it('reports an unknown username under the partner field and creates nothing', async () => {
    const { organiser, player, tournament, doublesId } = await createEntryFixture(server);
    const { body } = await player.post('/entries', {
      categoryId: doublesId,
      partner: { kind: 'account', username: '@Nobody' },
    });
    expect(body.fields).toEqual({ partner: 'No one has the username nobody.' });
    expect(await listDeskEntries(organiser, tournament.id)).toEqual([]);
  });

  it('refuses the entrant as their own partner', async () => {
    const { player, doublesId } = await createEntryFixture(server);
    const { body } = await player.post('/entries', {
      categoryId: doublesId,
      partner: toPlayerChoice(player),
    });
    expect(body.fields).toHaveProperty('partner');
  });

  it('refuses a partner in singles', async () => {
    const { player, singlesId } = await createEntryFixture(server);
    const { body } = await player.post('/entries', {
      categoryId: singlesId,
      partner: toPlayerChoice('Kiran'),
    });
    expect(body.fields).toEqual({ partner: 'A singles entry has one player.' });
  });

  it('adds a partner later', async () => {
    const { player, doublesId } = await createEntryFixture(server);
    const { id } = await createEntry(player, doublesId);
    await player.put(`/entries/${id}/partner`, { partner: toPlayerChoice('प्रिया') });
    expect((await getEntry(player, id)).name).toBe('Arjun Rao / प्रिया');
  });

  it('does not let the entrant replace a partner who accepted', async () => {
    const { player, doublesId } = await createEntryFixture(server);
    const partner = await createUser(server);
    const { id } = await createEntry(player, doublesId, partner);
    await acceptInvitation(partner, id);
    expect(
      (await player.put(`/entries/${id}/partner`, { partner: toPlayerChoice('Kiran') })).status,
    ).toBe(403);
  });

  it('leaves the pair incomplete when the partner declines', async () => {
    const { organiser, player, tournament, doublesId } = await createEntryFixture(server);
    const partner = await createUser(server);
    const { id } = await createEntry(player, doublesId, partner);
    await partner.post(`/entries/${id}/decline`);
    expect(await listDeskEntries(organiser, tournament.id)).toMatchObject([
      { name: 'Arjun Rao', needsPartner: true },
    ]);
  });

  it('declines an invitation when the invited player enters the category', async () => {
    const { player, doublesId } = await createEntryFixture(server);
    const partner = await createUser(server);
    const { id } = await createEntry(player, doublesId, partner);
    await createEntry(partner, doublesId);
    expect((await getEntry(player, id)).members).toHaveLength(1);
  });

  it('refuses the own entry of a partner who accepted', async () => {
    const { player, doublesId } = await createEntryFixture(server);
    const partner = await createUser(server);
    await acceptInvitation(partner, (await createEntry(player, doublesId, partner)).id);
    expect((await partner.post('/entries', { categoryId: doublesId })).body.code).toBe(
      'already_entered',
    );
  });

  it('withdraws a desk entry whose only player declines', async () => {
    const { organiser, player, singlesId } = await createEntryFixture(server);
    const id = await createDeskEntry(organiser, singlesId, player);
    await player.post(`/entries/${id}/decline`);
    expect(await getEntry(organiser, id)).toMatchObject({
      status: 'withdrawn',
      name: 'Unnamed player #1',
    });
  });
});

describe('an unaccepted invitation', () => {
  async function createInvitationFixture() {
    const fixture = await createEntryFixture(server);
    const { organiser, player, doublesId } = fixture;
    const partner = await createUser(server);
    const { id: entryId } = await createEntry(player, doublesId, partner);
    const addAtDesk = () =>
      organiser.post('/desk-entries', {
        categoryId: doublesId,
        players: [toPlayerChoice(partner)],
      });
    return { ...fixture, partner, entryId, addAtDesk };
  }

  it('is cancelled by a desk entry for the invited player', async () => {
    const { player, entryId, addAtDesk } = await createInvitationFixture();
    expect((await addAtDesk()).status).toBe(201);
    expect((await getEntry(player, entryId)).members).toHaveLength(1);
  });

  it('notifies its sender when a desk entry cancels it', async () => {
    const { player, entryId, addAtDesk } = await createInvitationFixture();
    await addAtDesk();
    expect((await player.get('/me/notifications')).body.items).toMatchObject([
      { kind: 'invitationDeclined', targetId: entryId },
    ]);
  });

  it('blocks a desk entry once it is accepted', async () => {
    const { partner, entryId, addAtDesk } = await createInvitationFixture();
    await acceptInvitation(partner, entryId);
    expect((await addAtDesk()).status).toBe(400);
  });

  it('blocks a desk entry if it came from the desk', async () => {
    const { addAtDesk } = await createInvitationFixture();
    await addAtDesk();
    expect((await addAtDesk()).status).toBe(400);
  });

  it("blocks another player's invitation", async () => {
    const { partner, doublesId } = await createInvitationFixture();
    const otherPlayer = await createUser(server);
    const { body } = await otherPlayer.post('/entries', {
      categoryId: doublesId,
      partner: toPlayerChoice(partner),
    });
    expect(body.fields).toEqual({ partner: 'This player is already in Open Doubles.' });
  });
});

describe('placeholders', () => {
  async function createPlaceholderFixture() {
    const fixture = await createEntryFixture(server);
    const entryId = await createDeskEntry(fixture.organiser, fixture.singlesId, 'Arjun');
    const { placeholderId } = (await getEntry(fixture.organiser, entryId)).members[0]!;
    const linkAccount = () =>
      fixture.organiser.put(`/placeholders/${placeholderId}/account`, {
        username: fixture.player.username,
      });
    return {
      ...fixture,
      entryId,
      placeholderId,
      linkAccount,
      choice: { kind: 'placeholder', placeholderId },
    };
  }

  it("treats a player's typed partner as one person across categories", async () => {
    const { player, doublesId, mixedId } = await createEntryFixture(server);
    const first = await createEntry(player, doublesId, 'Kiran S');
    const second = await createEntry(player, mixedId, 'kiran  s');
    expect(second.members[1]!.placeholderId).toBe(first.members[1]!.placeholderId);
  });

  it('lets the organiser reuse a placeholder in another category only', async () => {
    const { organiser, singlesId, doublesId, choice } = await createPlaceholderFixture();
    const responses = await Promise.all(
      [singlesId, doublesId].map((categoryId) =>
        organiser.post('/desk-entries', { categoryId, players: [choice] }),
      ),
    );
    expect(responses.map(({ status }) => status)).toEqual([400, 201]);
  });

  it("refuses another entry's placeholder as a player's partner", async () => {
    const { player, doublesId, choice } = await createPlaceholderFixture();
    expect((await player.post('/entries', { categoryId: doublesId, partner: choice })).status).toBe(
      400,
    );
  });

  it('keeps the typed name until the linked account accepts', async () => {
    const { organiser, player, entryId, linkAccount } = await createPlaceholderFixture();
    await linkAccount();
    expect((await getEntry(organiser, entryId)).name).toBe('Arjun');
    await acceptInvitation(player, entryId);
    expect((await getEntry(organiser, entryId)).name).toBe('Arjun Rao');
  });

  it('keeps the entry when the linked account declines', async () => {
    const { organiser, player, entryId, linkAccount } = await createPlaceholderFixture();
    await linkAccount();
    await player.post(`/entries/${entryId}/decline`);
    expect(await getEntry(organiser, entryId)).toMatchObject({
      status: 'approved',
      name: 'Arjun',
      members: [{ state: 'withoutAccount' }],
    });
  });

  it('refuses to link an account that is already in the category', async () => {
    const { player, singlesId, linkAccount } = await createPlaceholderFixture();
    await createEntry(player, singlesId);
    expect((await linkAccount()).body.fields).toEqual({
      username: 'This player is already in Open Singles.',
    });
  });

  it('refuses a link by anyone but the organiser', async () => {
    const { player, placeholderId } = await createPlaceholderFixture();
    expect(
      (await player.put(`/placeholders/${placeholderId}/account`, { username: player.username }))
        .status,
    ).toBe(403);
  });

  it('corrects a name', async () => {
    const { organiser, entryId, placeholderId } = await createPlaceholderFixture();
    await organiser.patch(`/placeholders/${placeholderId}`, { name: 'முருகன்' });
    expect((await getEntry(organiser, entryId)).name).toBe('முருகன்');
  });
});
