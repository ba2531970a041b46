import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { queryColumn } from '../src/database/query';
import { addPhoto } from './support/accounts';
import { createUploadForm } from './support/images';
import { useTestServer } from './support/use-test-server';
import { createUser, type TestUser } from './support/users';

const server = await useTestServer();

function saveProfile(user: TestUser, changes: Record<string, string>) {
  const { name, username, city, state, level, visibility } = user;
  return user.put('/me', { name, username, city, state, level, visibility, ...changes });
}

async function countImages() {
  const [count] = await queryColumn<number>(server.context.db, sql`SELECT count(*) FROM images`);
  return count!;
}

describe('PUT /me', () => {
  it.each(['प्रिया', 'முருகன்', "D'Souza"])('keeps the name %s unchanged', async (name) => {
    expect((await saveProfile(await createUser(server), { name })).body.name).toBe(name);
  });

  it("refuses another user's username under its field", async () => {
    const { username } = await createUser(server);
    const { body } = await saveProfile(await createUser(server), { username });
    expect(body.fields).toEqual({ username: 'That username is taken. Try another.' });
  });
});

describe('the profile photo', () => {
  it('gets a new URL when it is replaced', async () => {
    const user = await createUser(server);
    const urls = [(await addPhoto(user)).photoUrl, (await addPhoto(user)).photoUrl];
    expect(new Set(urls).size).toBe(2);
  });

  it('leaves one stored image after concurrent uploads', async () => {
    const user = await createUser(server);
    const previousCount = await countImages();
    await Promise.all([addPhoto(user), addPhoto(user), addPhoto(user)]);
    expect(await countImages()).toBe(previousCount + 1);
  });

  it('is erased on removal', async () => {
    const user = await createUser(server);
    const previousCount = await countImages();
    await addPhoto(user);
    const { body } = await user.delete('/me/photo');
    expect([body.photoUrl, await countImages()]).toEqual([null, previousCount]);
  });

  it('stays when an upload is not an image', async () => {
    const user = await createUser(server);
    const { photoUrl } = await addPhoto(user);
    const { status } = await user.put('/me/photo', createUploadForm('photo', Buffer.from('text')));
    expect([status, (await user.get('/me')).body.photoUrl]).toEqual([400, photoUrl]);
  });

  it('is refused after 60 uploads by the same user in an hour', async () => {
    const user = await createUser(server);
    const uploadText = () => user.put('/me/photo', createUploadForm('photo', Buffer.from('text')));
    const responses = await Promise.all(Array.from({ length: 61 }, uploadText));
    expect(responses.filter(({ status }) => status === 429)).toHaveLength(1);
  });
});
