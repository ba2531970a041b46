import type { Visibility } from '@shuttle-adda/domain';
import { describe, expect, it } from 'vitest';
import { generateDraw } from './support/draws';
import { acceptInvitation } from './support/entries';
import { awardPlacings } from './support/rankings';
import { createDeskEntry, createTournament } from './support/tournaments';
import { useTestServer } from './support/use-test-server';
import { createUser } from './support/users';

const server = await useTestServer();
const organiser = await createUser(server);

/** Draws a player with 100 points, whom the desk added, against an accepted one with 70. */
async function findTopSeed(visibility: Visibility, isAccepted: boolean) {
  const champion = await createUser(server, { visibility });
  const runnerUp = await createUser(server);
  await awardPlacings(server, organiser, [
    ['champion', champion],
    ['final', runnerUp],
  ]);
  const categoryId = (await createTournament(organiser)).categories[0]!.id;
  const runnerUpEntryId = await createDeskEntry(organiser, categoryId, runnerUp);
  const championEntryId = await createDeskEntry(organiser, categoryId, champion);
  await acceptInvitation(runnerUp, runnerUpEntryId);
  if (isAccepted) await acceptInvitation(champion, championEntryId);

  const { pools } = await generateDraw(organiser, categoryId);
  return pools[0]!.entryIds[0] === championEntryId ? 'champion' : 'runnerUp';
}

describe('seeding by ranking points', () => {
  it('counts a private player who has accepted the entry', async () => {
    expect(await findTopSeed('private', true)).toBe('champion');
  });

  it('counts a public player who has not accepted the entry', async () => {
    expect(await findTopSeed('public', false)).toBe('champion');
  });

  it.each(['events', 'private'] as const)(
    'ignores a player with visibility %s who has not accepted the entry',
    async (visibility) => {
      expect(await findTopSeed(visibility, false)).toBe('runnerUp');
    },
  );
});
