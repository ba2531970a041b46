import { addMinutes } from '@shuttle-adda/domain';
import type { Game, GameInput } from '../../src/modules/games/games.schemas';
import type { VenueAddress, VenueChoice } from '../../src/modules/venues/venue-choice.schemas';
import { requireSuccess } from './api-client';
import type { TestUser } from './users';

export function buildTypedVenue(overrides: Partial<VenueAddress> = {}): VenueChoice {
  return {
    kind: 'typed',
    name: 'Colony Community Hall',
    address: 'Road 12',
    area: 'Kukatpally',
    city: 'Hyderabad',
    state: 'Telangana',
    ...overrides,
  };
}

/** A game for four that starts a day after `now`. */
export function buildGameInput(now: Date, overrides: Partial<GameInput> = {}): GameInput {
  return {
    venue: buildTypedVenue(),
    startsAt: addMinutes(now, 24 * 60),
    durationMin: 90,
    level: 'Intermediate',
    costPerPlayerPaise: 12_000,
    slots: 4,
    notes: '',
    ...overrides,
  };
}

export function createGame(host: TestUser, overrides?: Partial<GameInput>): Promise<Game> {
  const input = buildGameInput(host.server.clock.now(), overrides);
  return requireSuccess(host.post<Game>('/games', input));
}

export async function joinGame(gameId: string, ...players: TestUser[]): Promise<void> {
  for (const player of players) await requireSuccess(player.post(`/games/${gameId}/join`));
}
