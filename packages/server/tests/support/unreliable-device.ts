import { randomUUID } from 'node:crypto';
import {
  ScoringQueue,
  type MatchLog,
  type QueueStorage,
  type QueueTransport,
} from '@shuttle-adda/domain';
import type { Scoresheet } from '../../src/modules/scoring/scoring.schemas';
import { createApiClient } from './api-client';
import { getScoresheet } from './scoring';
import type { TestUser } from './users';

export const NETWORK_FAULTS = [
  'none',
  'dropRequest',
  'dropResponse',
  'duplicate',
  'expiredToken',
  /** The server gets the request, but the app is killed before the response. */
  'killApp',
] as const;
export type NetworkFault = (typeof NETWORK_FAULTS)[number];

function toMatchLog({ match, events, playerNames }: Scoresheet): MatchLog {
  const { id: matchId, entryA, entryB, scoring } = match;
  return { matchId, entryAId: entryA!, entryBId: entryB!, scoring, title: '', playerNames, events };
}

/** A phone that runs the app's queue over real HTTP, with faults injected on request. */
export class UnreliableDevice {
  readonly id = randomUUID();
  queue!: ScoringQueue;
  /** The scoresheet as last fetched, which stands for the app's query cache. */
  cachedLog!: MatchLog;
  private storedItems = new Map<string, string>();
  private fault: NetworkFault = 'none';

  constructor(
    private readonly user: TestUser,
    private readonly matchId: string,
  ) {}

  async refresh(): Promise<void> {
    this.cachedLog = toMatchLog(await getScoresheet(this.user, { id: this.matchId }, this.id));
  }

  async takeOver(): Promise<void> {
    await this.user.post(`/matches/${this.matchId}/takeover`, { deviceId: this.id });
    await this.refresh();
  }

  /** Opens a new queue on a copy of the storage, so the old queue can no longer write to it. */
  async restart(): Promise<void> {
    const items = (this.storedItems = new Map(this.storedItems));
    const storage: QueueStorage = {
      getAllKeys: async () => [...items.keys()],
      getItem: async (key) => items.get(key) ?? null,
      setItem: async (key, value) => void items.set(key, value),
      removeItem: async (key) => void items.delete(key),
    };
    const transport: QueueTransport = {
      postEvents: (matchId, batch) => this.post(`/matches/${matchId}/rallies`, batch),
      postConfirmation: (matchId, body) => this.post(`/matches/${matchId}/confirm`, body),
    };
    const identity = { userId: this.user.id, deviceId: this.id };
    this.queue = await ScoringQueue.open({ ...identity, storage, transport, getNowMs: () => 0 });
  }

  async sync(fault: NetworkFault): Promise<void> {
    this.fault = fault;
    await this.queue.sync();
    await this.queue.waitForStorage();
  }

  private async post(path: string, body: unknown) {
    if (this.fault === 'dropRequest') throw new Error('request dropped');
    if (this.fault === 'expiredToken') {
      return createApiClient(this.user.server.url, 'expired').post(path, body);
    }
    const [response] = await Promise.all([
      this.user.post(path, body),
      this.fault === 'duplicate' && this.user.post(path, body),
    ]);
    if (this.fault === 'killApp') await this.restart();
    if (this.fault === 'dropResponse' || this.fault === 'killApp') {
      throw new Error('response dropped');
    }
    return response;
  }
}
