import { DAY_MS, FINISHES, getAwardExpiry, POINTS_BY_FINISH, sumBy } from '@shuttle-adda/domain';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { awardPlacings } from './support/rankings';
import { TEST_START_TIME } from './support/test-server';
import { useTestServer } from './support/use-test-server';
import { createUser } from './support/users';

const server = await useTestServer();
const organiser = await createUser(server);
const players = await Promise.all(Array.from({ length: 5 }, () => createUser(server)));

const tournamentArbitrary = fc.record({
  dayGap: fc.integer({ min: 1, max: 120 }),
  placings: fc.uniqueArray(fc.tuple(fc.constantFrom(...FINISHES), fc.constantFrom(...players)), {
    minLength: 1,
    selector: ([, player]) => player.id,
  }),
});

function computeExpectedRows(awards, now: Date) {
  const totals = players
    .map(({ id }) => ({
      id,
      points: sumBy(
        awards.filter((award) => award.userId === id && award.expiresAt > now),
        (award) => award.points,
      ),
    }))
    .filter((total) => total.points > 0);
  return totals.map((total) => ({
    ...total,
    rank: 1 + totals.filter((other) => other.points > total.points).length,
  }));
}

it('keeps the stored totals and ranks equal to a sum over the unexpired awards', async () => {
  const awards = [];
  // The history ends before the start time, so that the users' sessions stay valid.
  let now = new Date(TEST_START_TIME.getTime() - 2000 * DAY_MS);
  for (const { dayGap, placings } of fc.sample(tournamentArbitrary, { numRuns: 16, seed: 3 })) {
    now = new Date(now.getTime() + dayGap * DAY_MS);
    server.clock.set(now);
    await awardPlacings(server, organiser, placings);
    for (const [finish, { id }] of placings) {
      awards.push({ userId: id, points: POINTS_BY_FINISH[finish], expiresAt: getAwardExpiry(now) });
    }

    const { body } = await server.guest.get('/rankings?level=Open');
    const rows = body.items.map(({ player, points, rank }) => ({ id: player.id, points, rank }));
    expect(new Set(rows)).toEqual(new Set(computeExpectedRows(awards, now)));
  }
});
