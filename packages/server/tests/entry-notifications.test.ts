import { describe, expect, it } from 'vitest';
import type { Page } from '../src/http/pagination';
import {
  approveEntry,
  createApprovedEntry,
  createEntry,
  createSubmittedEntry,
  rejectEntry,
} from './support/entries';
import { createEntryFixture } from './support/entry-fixture';
import { createDeskEntry } from './support/tournaments';
import { useTestServer } from './support/use-test-server';
import { createUser, type TestUser } from './support/users';

const server = await useTestServer();

async function listInbox(user: TestUser) {
  return (await user.get<Page<{ kind: string }>>('/me/notifications')).body.items;
}

describe('entry notifications', () => {
  it('tells the player of an approval once, even if it is repeated', async () => {
    const { organiser, player, singlesId } = await createEntryFixture(server);
    const { id } = await createApprovedEntry(organiser, player, singlesId);
    await approveEntry(organiser, id);
    expect(await listInbox(player)).toMatchObject([{ kind: 'entryApproved' }]);
  });

  it('tells the partner of a rejection without its reason', async () => {
    const { organiser, player, doublesId } = await createEntryFixture(server);
    const partner = await createUser(server);
    await rejectEntry(
      organiser,
      (await createSubmittedEntry(player, doublesId, { partner })).id,
      'Wrong amount',
    );
    const [item] = await listInbox(partner);
    expect(item!.kind).toBe('entryRejected');
    expect(JSON.stringify(item)).not.toContain('Wrong amount');
  });

  it('invites a player who is added at the desk', async () => {
    const { organiser, player, singlesId } = await createEntryFixture(server);
    await createDeskEntry(organiser, singlesId, player);
    expect(await listInbox(player)).toMatchObject([{ kind: 'entryInvitation' }]);
  });

  it('tells the entrant that the partner declined', async () => {
    const { player, doublesId } = await createEntryFixture(server);
    const partner = await createUser(server);
    await partner.post(`/entries/${(await createEntry(player, doublesId, partner)).id}/decline`);
    expect(await listInbox(player)).toMatchObject([{ kind: 'invitationDeclined' }]);
  });

  it('tells the organiser of a paid withdrawal only', async () => {
    const { organiser, player, singlesId, doublesId } = await createEntryFixture(server);
    await player.post(`/entries/${(await createEntry(player, doublesId)).id}/withdraw`);
    await player.post(`/entries/${(await createSubmittedEntry(player, singlesId)).id}/withdraw`);
    expect(await listInbox(organiser)).toMatchObject([{ kind: 'entryWithdrawn' }]);
  });
});
