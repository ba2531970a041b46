import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { notifyUsers } from '../src/modules/notifications/notifications.service';
import { createDeskEntry, createTournament } from './support/tournaments';
import { useTestServer } from './support/use-test-server';
import { createUser } from './support/users';

const server = await useTestServer();

async function notify(user, title: string) {
  const notification = { kind: 'gameChanged', targetId: randomUUID(), title, body: '' } as const;
  await notifyUsers(server.context, [user.id], notification);
}

/** A user with three unread items, and those items, newest first. */
async function createInbox() {
  const user = await createUser(server);
  for (const title of ['First', 'Second', 'Third']) await notify(user, title);
  return { user, items: (await user.get('/me/notifications')).body.items };
}

async function getUnreadCount(user) {
  return (await user.get('/me/notifications/unread-count')).body.unreadCount;
}

describe('GET /me/notifications', () => {
  it('names the record that an item opens', async () => {
    const [organiser, player] = [await createUser(server), await createUser(server)];
    const { categories } = await createTournament(organiser);
    const entryId = await createDeskEntry(organiser, categories[0].id, player);
    expect((await player.get('/me/notifications')).body.items).toMatchObject([
      { kind: 'entryInvitation', targetType: 'entry', targetId: entryId, isRead: false },
    ]);
  });

  it('pages from the newest item to the oldest', async () => {
    const { user } = await createInbox();
    const first = (await user.get('/me/notifications?limit=2')).body;
    const second = (await user.get(`/me/notifications?limit=2&cursor=${first.nextCursor}`)).body;
    expect([first, second]).toMatchObject([
      { items: [{ title: 'Third' }, { title: 'Second' }] },
      { items: [{ title: 'First' }], nextCursor: null },
    ]);
  });

  it("lists nothing of another user's inbox", async () => {
    await createInbox();
    const stranger = await createUser(server);
    expect((await stranger.get('/me/notifications')).body.items).toEqual([]);
  });

  it('refuses a guest', async () => {
    expect((await server.guest.get('/me/notifications')).status).toBe(401);
  });
});

describe('POST /me/notifications/read', () => {
  it('marks one item', async () => {
    const { user, items } = await createInbox();
    await user.post('/me/notifications/read', { firstId: items[1].id, lastId: items[1].id });
    const { body } = await user.get('/me/notifications');
    expect(body.items.map((item) => item.isRead)).toEqual([false, true, false]);
  });

  it('leaves an item that arrived after the list was loaded unread', async () => {
    const { user, items } = await createInbox();
    await notify(user, 'Fourth');
    const { body } = await user.post('/me/notifications/read', { lastId: items[0].id });
    expect(body).toEqual({ unreadCount: 1 });
  });

  it("leaves another user's items unread", async () => {
    const { user, items } = await createInbox();
    const stranger = await createUser(server);
    await stranger.post('/me/notifications/read', { lastId: items[0].id });
    expect(await getUnreadCount(user)).toBe(3);
  });

  it('accepts an id beyond the 32-bit range', async () => {
    const { user } = await createInbox();
    await user.post('/me/notifications/read', { lastId: Number.MAX_SAFE_INTEGER });
    expect(await getUnreadCount(user)).toBe(0);
  });
});
