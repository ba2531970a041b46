import type { Game, GameSummary, VenueCard, VenueSummary } from '@/api/schema';
import { buildPlayer } from './builders';

export function buildVenueSummary(overrides: Partial<VenueSummary> = {}): VenueSummary {
  return {
    id: 'venue-1',
    name: 'Lakeview Shuttle Arena',
    address: 'Plot 12, Road 36',
    area: 'Madhapur',
    city: 'Hyderabad',
    state: 'Telangana',
    isListed: true,
    ...overrides,
  };
}

export function buildVenueCard(overrides: Partial<VenueCard> = {}): VenueCard {
  return {
    ...buildVenueSummary(),
    latitude: 17.448,
    longitude: 78.391,
    photoUrl: null,
    priceFromPaise: 40_000,
    courtCount: 5,
    surfaces: ['wood'],
    distanceKm: null,
    ...overrides,
  };
}

/** Tonight at 7 pm with one place left, in the shape of both a list item and a detail. */
export function buildGame(overrides: Partial<Game & GameSummary> = {}): Game & GameSummary {
  return {
    id: 'game-1',
    status: 'open',
    startsAt: '2027-01-10T13:30:00.000Z',
    durationMin: 90,
    level: 'Intermediate',
    costPerPlayerPaise: 12_000,
    slots: 4,
    playerCount: 3,
    players: ['Arjun Reddy', 'Kiran Shetty', 'Priya Menon'].map((name) => buildPlayer(name)),
    venue: buildVenueSummary(),
    viewerRole: 'viewer',
    distanceKm: null,
    notes: '',
    position: { latitude: 17.448, longitude: 78.391 },
    ...overrides,
  };
}

export const PERMISSIONS = {
  unasked: { granted: false, canAskAgain: true },
  granted: { granted: true, canAskAgain: true },
  denied: { granted: false, canAskAgain: true },
  blocked: { granted: false, canAskAgain: false },
};
