import { once } from 'node:events';
import { beforeEach, describe, expect, it } from 'vitest';
import { RecentChanges } from '../src/modules/live/recent-changes';
import type { Match } from '../src/modules/matches/matches.schemas';
import { connectViewer } from './support/live-viewer';
import { sendRallies } from './support/scoring';
import { createFinal } from './support/scoring-setup';
import { useTestServer } from './support/use-test-server';
import { createUser } from './support/users';

const server = await useTestServer();
const organiser = await createUser(server);

describe('a replay request', () => {
  const hasScore = (pointsA: number) => (match: Match) => match.games[0]?.a === pointsA;

  /** A rally that the hub has already delivered to `earlyViewer`, then a new viewer's request. */
  async function replayMissedRally() {
    const match = await createFinal(organiser);
    const earlyViewer = await connectViewer(server, match.tournamentId);
    const startTime = performance.now();
    await sendRallies(organiser, match, 'A');
    await earlyViewer.waitForRecord('match.updated', hasScore(1));
    const viewer = await connectViewer(server, match.tournamentId);
    viewer.socket.send(`replay ${Math.ceil(performance.now() - startTime)}`);
    const record = await viewer.waitForRecord<Match>('match.updated');
    return { match, earlyViewer, record };
  }

  it('delivers a change from before the socket opened', async () => {
    const { record } = await replayMissedRally();
    expect(record.games).toEqual([{ a: 1, b: 0 }]);
  });

  it('repeats nothing to other viewers', async () => {
    const { match, earlyViewer } = await replayMissedRally();
    await sendRallies(organiser, match, 'A');
    await earlyViewer.waitForRecord('match.updated', hasScore(2));
    const matchEvents = earlyViewer.events.filter(({ type }) => type === 'match.updated');
    expect(matchEvents.filter(({ record }) => hasScore(1)(record as Match))).toHaveLength(1);
  });

  it('closes the socket if it reaches back too far', async () => {
    const viewer = await connectViewer(server, (await createFinal(organiser)).tournamentId);
    viewer.socket.send('replay 3600000');
    expect((await once(viewer.socket, 'close'))[0]).toBe(1012);
  });
});

describe('RecentChanges', () => {
  const CHANGE = { type: 'match.updated', tournamentId: 'open', recordId: 'final' } as const;
  let recentChanges: RecentChanges;

  beforeEach(() => {
    recentChanges = new RecentChanges();
    recentChanges.markListeningStart(0);
    recentChanges.addChange(CHANGE, 1000);
  });

  it('lists a record once, however often it changed', () => {
    recentChanges.addChange(CHANGE, 2000);
    expect(recentChanges.listChanges('open', 500, 3000)).toEqual([CHANGE]);
  });

  it('leaves out earlier changes', () => {
    expect(recentChanges.listChanges('open', 1500, 3000)).toEqual([]);
  });

  it("leaves out another tournament's changes", () => {
    expect(recentChanges.listChanges('cup', 500, 3000)).toEqual([]);
  });

  it('has no answer for a time before listening resumed', () => {
    recentChanges.markListeningStart(2000);
    expect(recentChanges.listChanges('open', 500, 3000)).toBeNull();
  });

  it('has no answer for a time over 20 seconds ago', () => {
    expect(recentChanges.listChanges('open', 500, 21_000)).toBeNull();
  });
});
