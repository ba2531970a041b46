import { beforeEach, describe, expect, it, vi } from 'vitest';
import type { QueueStorage } from './queue-storage';
import type { QueueTransport } from './queue-transport';
import { replayQueuedMatch, type DeviceEvent, type MatchLog } from './queued-match';
import { ScoringQueue } from './scoring-queue';

const DAY_MS = 24 * 60 * 60 * 1000;
const RALLY_A: DeviceEvent = { type: 'rally', side: 'A' };
const RALLY_B: DeviceEvent = { type: 'rally', side: 'B' };
const ACCEPTED = { status: 200, body: { lastSequence: 1 } };
const REFUSED = { status: 409, body: { code: 'taken_over', message: 'Taken over.' } };
const LOG: MatchLog = {
  matchId: 'match-1',
  entryAId: 'entry-1',
  entryBId: 'entry-2',
  scoring: { bestOf: 1, points: 21 },
  title: 'Court 1 · Final',
  playerNames: { A: ['Priya'], B: ['Lata'] },
  events: [],
};

const storedItems = new Map<string, string>();
const storage: QueueStorage = {
  getAllKeys: async () => [...storedItems.keys()],
  getItem: async (key) => storedItems.get(key) ?? null,
  setItem: async (key, value) => void storedItems.set(key, value),
  removeItem: async (key) => void storedItems.delete(key),
};
const postEvents = vi.fn<QueueTransport['postEvents']>();
const postConfirmation = vi.fn<QueueTransport['postConfirmation']>();

function openQueue({ userId = 'user-1', nowMs = 0, queueStorage = storage } = {}) {
  const transport = { postEvents, postConfirmation };
  const getNowMs = () => nowMs;
  return ScoringQueue.open({ userId, deviceId: 'd1', storage: queueStorage, transport, getNowMs });
}

async function openQueueWith(...events: DeviceEvent[]) {
  const queue = await openQueue();
  events.forEach((event) => queue.recordEvent(LOG, event));
  await queue.waitForStorage();
  return queue;
}

const getMatch = (queue: ScoringQueue) => queue.getSnapshot().matches.get(LOG.matchId)!;
const getSentBatches = () => postEvents.mock.calls.map(([, batch]) => batch);

beforeEach(() => {
  storedItems.clear();
  postEvents.mockReset().mockResolvedValue(ACCEPTED);
  postConfirmation.mockReset().mockResolvedValue(ACCEPTED);
});

describe('recording', () => {
  it('updates the score synchronously', async () => {
    const queue = await openQueue();
    queue.recordEvent(LOG, RALLY_A);
    expect(replayQueuedMatch(getMatch(queue)).games).toEqual([{ a: 1, b: 0 }]);
  });

  it('refuses an event that the rules do not allow', async () => {
    const queue = await openQueue();
    expect(queue.recordEvent(LOG, { type: 'undo' })).toBe('There is nothing to undo.');
    expect(queue.getSnapshot().matches.size).toBe(0);
  });

  it('continues from its own acknowledged events when the server log is stale', async () => {
    const queue = await openQueueWith(RALLY_A);
    await queue.sync();
    queue.recordEvent(LOG, RALLY_B);
    expect(getMatch(queue)).toMatchObject({ events: [RALLY_A], pendingEvents: [RALLY_B] });
  });

  it('continues from a server log that is ahead', async () => {
    const queue = await openQueueWith(RALLY_A);
    await queue.sync();
    queue.recordEvent({ ...LOG, events: [RALLY_A, RALLY_B] }, RALLY_B);
    expect(replayQueuedMatch(getMatch(queue)).games).toEqual([{ a: 1, b: 2 }]);
  });
});

describe('storage', () => {
  it('keeps pending events across a restart, however old', async () => {
    await openQueueWith(RALLY_A, RALLY_B);
    const reopenedQueue = await openQueue({ nowMs: 30 * DAY_MS });
    expect(getMatch(reopenedQueue).pendingEvents).toEqual([RALLY_A, RALLY_B]);
  });

  it('deletes an acknowledged record after three days', async () => {
    const queue = await openQueueWith(RALLY_A);
    await queue.sync();
    await queue.waitForStorage();
    await openQueue({ nowMs: 4 * DAY_MS });
    expect(storedItems.size).toBe(0);
  });

  it('keeps only unsent events when synced matches are removed', async () => {
    const queue = await openQueueWith(RALLY_A);
    await queue.sync();
    queue.recordEvent({ ...LOG, matchId: 'match-2' }, RALLY_B);
    queue.removeSyncedMatches();
    await queue.waitForStorage();
    expect([...(await openQueue()).getSnapshot().matches.keys()]).toEqual(['match-2']);
  });

  it("does not load another account's events", async () => {
    await openQueueWith(RALLY_A);
    expect((await openQueue({ userId: 'user-2' })).getSnapshot().matches.size).toBe(0);
  });

  it('stores an event before sending it', async () => {
    let storedCountAtSend = 0;
    postEvents.mockImplementation(async () => {
      storedCountAtSend = storedItems.size;
      return ACCEPTED;
    });
    const queue = await openQueue();
    queue.recordEvent(LOG, RALLY_A);
    await queue.sync();
    expect(storedCountAtSend).toBe(1);
  });

  it('reports a storage failure and still sends', async () => {
    const setItem = () => Promise.reject(new Error('disk full'));
    const queue = await openQueue({ queueStorage: { ...storage, setItem } });
    queue.recordEvent(LOG, RALLY_A);
    await queue.sync();
    expect(queue.getSnapshot().hasStorageFailed).toBe(true);
    expect(getMatch(queue).events).toEqual([RALLY_A]);
  });
});

describe('an unreadable record', () => {
  const KEY = 'scoring-queue/v1/user-1/match-2';

  it.each(['{"matchId":"mat', 'null', '{}'])(
    'such as %s leaves the others usable',
    async (json) => {
      await openQueueWith(RALLY_A);
      storedItems.set(KEY, json);
      const queue = await openQueue();
      expect([...queue.getSnapshot().matches.keys()]).toEqual([LOG.matchId]);
      expect(queue.getSnapshot().hasLoadFailed).toBe(true);
    },
  );

  it('is kept when its match is scored again', async () => {
    storedItems.set(KEY, '{"matchId":"mat');
    const queue = await openQueue();
    queue.recordEvent({ ...LOG, matchId: 'match-2' }, RALLY_A);
    await queue.waitForStorage();
    expect([...storedItems.values()]).toContain('{"matchId":"mat');
  });

  it('is reported only once', async () => {
    storedItems.set(KEY, '{"matchId":"mat');
    await openQueue();
    expect((await openQueue()).getSnapshot().hasLoadFailed).toBe(false);
  });

  it.each(['getAllKeys', 'getItem'])('is reported when %s rejects', async (methodName) => {
    await openQueueWith(RALLY_A);
    const queueStorage = { ...storage, [methodName]: () => Promise.reject(new Error('I/O error')) };
    expect((await openQueue({ queueStorage })).getSnapshot().hasLoadFailed).toBe(true);
  });
});

describe('sync', () => {
  it('sends one batch at a time', async () => {
    const queue = await openQueueWith(RALLY_A);
    const firstSync = queue.sync();
    queue.recordEvent(LOG, RALLY_B);
    await Promise.all([firstSync, queue.sync()]);
    expect(getSentBatches()).toMatchObject([
      { firstSequence: 1, events: [RALLY_A] },
      { firstSequence: 2, events: [RALLY_B] },
    ]);
  });

  it('resends an unanswered batch unchanged after a restart', async () => {
    postEvents.mockRejectedValueOnce(new Error('timeout'));
    const queue = await openQueueWith(RALLY_A);
    await queue.sync();
    queue.recordEvent(LOG, RALLY_B);
    await queue.waitForStorage();
    await (await openQueue()).sync();
    expect(getSentBatches().map((batch) => batch.events)).toEqual([
      [RALLY_A],
      [RALLY_A],
      [RALLY_B],
    ]);
  });

  it('confirms with the last sequence number', async () => {
    const setScore: DeviceEvent = { type: 'setScore', games: [{ a: 20, b: 3 }] };
    await (await openQueueWith(setScore, RALLY_A, { type: 'confirm' })).sync();
    expect(postConfirmation.mock.calls).toMatchObject([[LOG.matchId, { lastSequence: 2 }]]);
  });

  it.each([
    ['an expired token', { status: 401, body: REFUSED.body }],
    ['a server error', { status: 500, body: REFUSED.body }],
    ['a Wi-Fi login page', { status: 200, body: '<html>' }],
    ["a proxy's 403", { status: 403, body: '<html>' }],
  ])('keeps events for a retry after %s', async (_title, response) => {
    postEvents.mockResolvedValue(response);
    const queue = await openQueueWith(RALLY_A);
    await queue.sync();
    expect(getMatch(queue)).toMatchObject({ pendingEvents: [RALLY_A], refusalMessage: null });
    expect(queue.getSnapshot().hasSendFailed).toBe(true);
  });

  it('sends other matches when one fails', async () => {
    postEvents.mockRejectedValueOnce(new Error('timeout'));
    const queue = await openQueueWith(RALLY_A);
    queue.recordEvent({ ...LOG, matchId: 'match-2' }, RALLY_B);
    await queue.sync();
    expect(queue.getSnapshot().matches.get('match-2')?.events).toEqual([RALLY_B]);
  });
});

describe('refused events', () => {
  let queue: ScoringQueue;

  beforeEach(async () => {
    postEvents.mockResolvedValueOnce(REFUSED);
    queue = await openQueueWith(RALLY_A);
    await queue.sync();
    await queue.waitForStorage();
  });

  it('are kept with the reason across a restart', async () => {
    expect(getMatch(await openQueue())).toMatchObject({
      pendingEvents: [RALLY_A],
      refusalMessage: 'Taken over.',
    });
  });

  it('block further events', () => {
    expect(queue.recordEvent(LOG, RALLY_B)).toBe('Taken over.');
  });

  it('are sent again only on request', async () => {
    await queue.sync();
    expect(postEvents).toHaveBeenCalledTimes(1);
    queue.retryRefusedEvents(LOG.matchId);
    await queue.sync();
    expect(getMatch(queue).events).toEqual([RALLY_A]);
  });

  it('can be discarded', async () => {
    queue.discardRefusedEvents(LOG.matchId);
    await queue.waitForStorage();
    expect(storedItems.size).toBe(0);
  });
});
