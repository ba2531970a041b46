import { addMinutes, MINUTES_PER_DAY } from '@shuttle-adda/domain';
import sql, { raw } from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { queryColumn } from '../src/database/query';
import { addEmail, addPhoto, requestCode, signInWithEmail } from './support/accounts';
import { requireSuccess } from './support/api-client';
import { generateDraw, listMatches } from './support/draws';
import {
  acceptInvitation,
  approveEntry,
  createApprovedEntry,
  createEntry,
  createSubmittedEntry,
  rejectEntry,
} from './support/entries';
import { createGame, joinGame } from './support/games';
import { useOpenIdProvider } from './support/openid-provider';
import { playMatch } from './support/scoring';
import {
  buildCategoryInput,
  createDeskEntry,
  createDraftTournament,
  createTournament,
} from './support/tournaments';
import { useTestServer } from './support/use-test-server';
import { createUser, TEST_PASSCODE, type TestUser } from './support/users';
import { createBooking, createPublishedVenue, getSlotStart } from './support/venues';

const PERSONAL_DATA = {
  name: 'Zubin Wadiawala',
  username: 'zubin.w',
  email: 'zubin.wadiawala@gmail.com',
  googleSubject: '108234567890123456789',
  upiId: 'zubinpays@examplebank',
  txnRef: '401522338871',
  rejectReason: 'Zubin paid the wrong amount',
  contactName: 'Zubin bhai',
  contactPhone: '9876501234',
  gameNotes: 'Call Zubin on arrival',
  deskName: 'Zubin W',
};

const google = await useOpenIdProvider();
const server = await useTestServer(google.serverOverrides);
const { db } = server.context;

async function signInWithGoogle() {
  const idToken = await google.createIdToken({
    sub: PERSONAL_DATA.googleSubject,
    email: PERSONAL_DATA.email,
  });
  return requireSuccess(server.guest.post('/auth/google', { idToken }));
}

async function createCategory(organiser: TestUser, type: 'singles' | 'doubles' = 'singles') {
  return (await createTournament(organiser, { categories: [buildCategoryInput({ type })] }))
    .categories[0]!.id;
}

async function finishTournament(organiser: TestUser, player: TestUser, upiId?: string) {
  const category = buildCategoryInput({ format: 'knockout' });
  const { id, categories } = await createTournament(organiser, {
    categories: [category],
    ...(upiId && { upiId }),
  });
  const categoryId = categories[0]!.id;
  const entry = await createSubmittedEntry(player, categoryId, {
    txnRef: upiId ? undefined : PERSONAL_DATA.txnRef,
  });
  await requireSuccess(approveEntry(organiser, entry.id));
  await createDeskEntry(organiser, categoryId, 'Ramesh');
  await generateDraw(organiser, categoryId);
  for (const match of await listMatches(organiser, id)) await playMatch(organiser, match);
  await requireSuccess(organiser.post(`/tournaments/${id}/finish`));
}

async function useTournaments(user: TestUser, other: TestUser) {
  const { upiId, txnRef, rejectReason, deskName } = PERSONAL_DATA;
  await finishTournament(user, other, upiId);
  await finishTournament(other, user);
  await createDraftTournament(user, { upiId });
  await createTournament(user, { upiId });
  await requireSuccess(
    other.post(`/tournaments/${(await createTournament(other)).id}/staff`, {
      username: user.username,
    }),
  );

  const rejectedEntry = await createSubmittedEntry(user, await createCategory(other), { txnRef });
  await requireSuccess(rejectEntry(other, rejectedEntry.id, rejectReason));
  await createApprovedEntry(other, user, await createCategory(other, 'doubles'), other);
  await acceptInvitation(
    user,
    (await createEntry(other, await createCategory(other, 'doubles'), user)).id,
  );
  await createEntry(other, await createCategory(other, 'doubles'), user);

  const deskEntryId = await createDeskEntry(other, await createCategory(other), deskName);
  const [placeholderId] = await queryColumn(
    db,
    sql`SELECT placeholder_id FROM entry_players WHERE entry_id = ${deskEntryId}`,
  );
  await requireSuccess(
    other.put(`/placeholders/${placeholderId}/account`, { username: user.username }),
  );
  await acceptInvitation(user, deskEntryId);
}

async function useGamesAndVenues(user: TestUser, other: TestUser, dayOffset: number) {
  const { contactName, contactPhone, gameNotes } = PERSONAL_DATA;
  const startsAt = addMinutes(server.clock.now(), dayOffset * MINUTES_PER_DAY);
  await joinGame((await createGame(user, { startsAt, notes: gameNotes })).id, other);
  await joinGame((await createGame(other, { startsAt })).id, user);
  const start = getSlotStart(server, '18:00', dayOffset);
  await createBooking(user, await createPublishedVenue(other), {
    start,
    contactName,
    contactPhone,
  });
  await createBooking(other, await createPublishedVenue(user), { start });
}

/** Every row of every table, as lowercase text. */
async function dumpDatabase() {
  const tableNames = await queryColumn<string>(
    db,
    sql`SELECT quote_ident(tablename) FROM pg_tables WHERE schemaname = 'public'`,
  );
  const tables = tableNames.map((name) =>
    queryColumn<string>(db, sql`SELECT record::text FROM ${raw(name)} record`),
  );
  return (await Promise.all(tables)).flat().join('\n').toLowerCase();
}

/** The values that are the user's by reference: their images and their passcode hash. */
function listStoredSecrets(userId: string) {
  return queryColumn<string>(
    db,
    sql`SELECT passcode_hash FROM users WHERE id = ${userId}
        UNION SELECT photo_id::text FROM users WHERE id = ${userId}
        UNION SELECT photo_id::text FROM venues WHERE owner_id = ${userId} AND photo_id IS NOT NULL
        UNION SELECT screenshot_id::text FROM entries JOIN entry_players ON entry_id = entries.id
              WHERE user_id = ${userId} AND position = 0 AND screenshot_id IS NOT NULL`,
  );
}

const user = await createUser(server, {
  name: PERSONAL_DATA.name,
  username: PERSONAL_DATA.username,
});
const other = await createUser(server);
await addPhoto(user);
await addEmail(server, user, PERSONAL_DATA.email);
await signInWithGoogle();
await useTournaments(user, other);
await useGamesAndVenues(user, other, 1);
await useGamesAndVenues(user, other, 5);
server.clock.set(addMinutes(server.clock.now(), 3 * MINUTES_PER_DAY));
await requestCode(server, PERSONAL_DATA.email);

const personalValues = [...Object.values(PERSONAL_DATA), ...(await listStoredSecrets(user.id))].map(
  (value) => value.toLowerCase(),
);
const dumpBeforeDeletion = await dumpDatabase();
await requireSuccess(user.delete('/me'));
const dumpAfterDeletion = await dumpDatabase();

describe('a user who has used every feature', () => {
  it('has all of the personal data in the database before deletion', () => {
    expect(personalValues.filter((value) => !dumpBeforeDeletion.includes(value))).toEqual([]);
  });

  it('has none of it in any table after deletion', () => {
    expect(personalValues.filter((value) => dumpAfterDeletion.includes(value))).toEqual([]);
  });

  it('leaves a user row that holds only its id and timestamps', async () => {
    const columnNames = await queryColumn(
      db,
      sql`SELECT jsonb_object_keys(jsonb_strip_nulls(to_jsonb(users))) FROM users WHERE id = ${user.id}`,
    );
    expect(columnNames.sort()).toEqual(['created_at', 'deleted_at', 'id', 'visibility']);
  });

  it('cannot use the session token', async () => {
    expect((await user.get('/me')).status).toBe(401);
  });

  it('cannot sign in with the passcode', async () => {
    const credentials = { mode: 'login', username: user.username, passcode: TEST_PASSCODE };
    expect((await server.guest.post('/auth/password', credentials)).status).toBe(401);
  });

  it.each([
    ['email', () => signInWithEmail(server, PERSONAL_DATA.email)],
    ['Google account', signInWithGoogle],
  ])('gets a new, empty account with the same %s', async (_method, signIn) => {
    expect((await signIn()).account).toMatchObject({
      id: expect.not.stringMatching(user.id),
      hasProfile: false,
    });
  });
});
