import {
  replayQueuedMatch,
  replayScoringEvents,
  selectCurrentMatch,
  type DeviceEvent,
} from '@shuttle-adda/domain';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import type { Match } from '../src/modules/matches/matches.schemas';
import { getScoresheet, toRallyEvents } from './support/scoring';
import { createFinal } from './support/scoring-setup';
import { NETWORK_FAULTS, UnreliableDevice } from './support/unreliable-device';
import { useTestServer } from './support/use-test-server';
import { createUser } from './support/users';

const server = await useTestServer();
const organiser = await createUser(server);

const arbitraryEvent = fc.constantFrom<DeviceEvent>(
  ...toRallyEvents('AAAAABBB'),
  { type: 'undo' },
  { type: 'confirm' },
);
const arbitraryAction = fc.oneof(
  { weight: 5, arbitrary: fc.array(arbitraryEvent, { minLength: 1, maxLength: 4 }) },
  { weight: 5, arbitrary: fc.record({ fault: fc.constantFrom(...NETWORK_FAULTS) }) },
  { weight: 3, arbitrary: fc.constantFrom('restart', 'refresh', 'takeOver') },
);
const arbitrarySteps = fc.array(fc.record({ index: fc.nat(1), action: arbitraryAction }), {
  minLength: 40,
  maxLength: 70,
});

/** A device, with the events that its user recorded and those that the queue showed as refused. */
async function createScorer(match: Match) {
  const device = new UnreliableDevice(organiser, match.id);
  await device.restart();
  await device.refresh();
  return { device, keptEvents: [] as DeviceEvent[], refusedEventCount: 0 };
}
type Scorer = Awaited<ReturnType<typeof createScorer>>;

/** Does what a user does on seeing a refusal: discards the events and reloads the match. */
async function discardRefusedEvents(scorer: Scorer, matchId: string) {
  const { queue } = scorer.device;
  const queuedMatch = queue.getSnapshot().matches.get(matchId);
  if (!queuedMatch?.refusalMessage) return;
  scorer.refusedEventCount += scorer.keptEvents.splice(-queuedMatch.pendingEvents.length).length;
  queue.discardRefusedEvents(matchId);
  await scorer.device.refresh();
}

async function findEventsOfDevice(matchId: string, deviceId: string) {
  const { rows } = await server.context.db.query(
    'SELECT event FROM match_events WHERE match_id = $1 AND device_id = $2 ORDER BY sequence',
    [matchId, deviceId],
  );
  return rows.map(({ event }) => event);
}

describe('the offline queue against the server', () => {
  it('saves every event exactly once or shows it as refused, whatever fails', async () => {
    const totals = { keptEventCount: 0, refusedEventCount: 0, confirmedMatchCount: 0 };

    const property = fc.asyncProperty(arbitrarySteps, async (steps) => {
      const match = await createFinal(organiser, { bestOf: 1, points: 11 });
      const scorers = [await createScorer(match), await createScorer(match)];

      for (const { index, action } of steps) {
        const { device, keptEvents } = scorers[index]!;
        if (typeof action === 'string') await device[action]();
        else if ('fault' in action) await device.sync(action.fault);
        else {
          const isRecorded = (event: DeviceEvent) =>
            device.queue.recordEvent(device.cachedLog, event) === null;
          keptEvents.push(...action.filter(isRecorded));
        }
        await discardRefusedEvents(scorers[index]!, match.id);
        await device.queue.waitForStorage();
      }
      for (const scorer of scorers) {
        await scorer.device.sync('none');
        await discardRefusedEvents(scorer, match.id);
      }

      const scoresheet = await getScoresheet(organiser, match);
      const serverState = replayScoringEvents(match.scoring, scoresheet.events);
      expect(scoresheet.match.games).toEqual(serverState.games);
      for (const { device, keptEvents, refusedEventCount } of scorers) {
        expect(await findEventsOfDevice(match.id, device.id)).toEqual(keptEvents);
        await device.refresh();
        const queuedMatch = device.queue.getSnapshot().matches.get(match.id);
        const deviceState = replayQueuedMatch(selectCurrentMatch(queuedMatch, device.cachedLog));
        expect(deviceState).toEqual(serverState);
        totals.keptEventCount += keptEvents.length;
        totals.refusedEventCount += refusedEventCount;
      }
      totals.confirmedMatchCount += Number(serverState.isConfirmed);
    });

    await fc.assert(property, { seed: 20270110, numRuns: 30, endOnFailure: true });
    // Guards against generators that never reach an outcome.
    expect(Math.min(...Object.values(totals))).toBeGreaterThan(0);
  }, 120_000);
});
