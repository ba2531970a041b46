import type { Account, Category, Match, NamedEntry, Player, Tournament } from '@/api/schema';

export function buildPage<Item>(items: Item[], nextCursor: string | null = null) {
  return { items, nextCursor };
}

export function buildAccount(overrides: Partial<Account> = {}): Account {
  return {
    id: 'user-1',
    username: 'ananya',
    email: null,
    name: 'Ananya Nair',
    city: 'Hyderabad',
    state: 'Telangana',
    level: 'Open',
    visibility: 'public',
    photoUrl: null,
    hasPasscode: true,
    hasProfile: true,
    ...overrides,
  };
}

export function buildPlayer(name: string, overrides: Partial<Player> = {}): Player {
  const username = name.toLowerCase().replaceAll(' ', '.');
  return {
    kind: 'shown',
    id: `user-${username}`,
    name,
    username,
    city: 'Hyderabad',
    photoUrl: null,
    isViewer: false,
    ...overrides,
  };
}

export function buildCategory(overrides: Partial<Category> = {}): Category {
  return {
    id: 'category-1',
    tournamentId: 'tournament-1',
    name: 'Open Singles',
    level: 'Open',
    type: 'singles',
    feePaise: 30_000,
    cap: 24,
    format: 'groupsKnockout',
    poolSize: 4,
    tieBreak: 'standard',
    roundScoring: [{ round: 'groups', bestOf: 1, points: 21 }],
    entryCount: 0,
    approvedCount: 0,
    submittedCount: 0,
    isDrawn: false,
    ...overrides,
  };
}

export function buildTournament(overrides: Partial<Tournament> = {}): Tournament {
  return {
    id: 'tournament-1',
    name: 'Deccan Open',
    status: 'open',
    version: 1,
    startDate: '2027-01-16',
    endDate: '2027-01-17',
    venue: {
      id: 'venue-1',
      name: 'Lakeview Shuttle Arena',
      address: 'Road 36',
      area: 'Madhapur',
      city: 'Hyderabad',
      state: 'Telangana',
      isListed: false,
    },
    prizeText: '',
    prizePaise: 2_500_000,
    categories: [buildCategory()],
    liveMatchCount: 0,
    courts: [1, 2].map((number) => ({
      id: `court-${number}`,
      name: `Court ${number}`,
      staffId: null,
      isClosed: false,
    })),
    organiser: buildPlayer('Ravi Kumar'),
    viewerRole: 'viewer',
    viewerStaffId: null,
    upiId: null,
    ...overrides,
  };
}

export function buildNamedEntry(
  number: number,
  name: string,
  overrides: Partial<NamedEntry> = {},
): NamedEntry {
  return {
    id: `entry-${number}`,
    categoryId: 'category-1',
    number,
    name,
    players: name.split(' / ').map((playerName) => buildPlayer(playerName)),
    isMine: false,
    isWithdrawn: false,
    checkedIn: true,
    noShow: false,
    seed: null,
    ...overrides,
  };
}

export function buildMatch(overrides: Partial<Match> = {}): Match {
  return {
    id: 'match-1',
    tournamentId: 'tournament-1',
    categoryId: 'category-1',
    round: 'final',
    poolId: null,
    poolName: null,
    order: 0,
    entryA: 'entry-1',
    entryB: 'entry-2',
    status: 'scheduled',
    scoring: { bestOf: 1, points: 21 },
    games: [],
    winner: null,
    servingSide: null,
    retiredSide: null,
    isCorrected: false,
    courtId: null,
    staffId: null,
    calledAt: null,
    startedAt: null,
    finishedAt: null,
    version: 1,
    ...overrides,
  };
}
