import type {
  Match,
  NextMatch,
  PlayerTournament,
  QueuedMatch,
  Schedule,
  Tournament,
} from '@/api/schema';
import { buildCategory, buildMatch, buildNamedEntry, buildPage, buildTournament } from './builders';
import { mockApi } from './mock-api';

export function buildQueuedMatch(
  matchId: string,
  overrides: Partial<QueuedMatch> = {},
): QueuedMatch {
  return { matchId, estimatedStartAt: null, ...overrides };
}

export function buildSchedule(overrides: Partial<Schedule> = {}): Schedule {
  return {
    tournamentId: 'tournament-1',
    version: 1,
    settings: { minRestMinutes: 10, isAutoCalling: false, dailyStartTime: null },
    currentMatchIds: [],
    queue: [],
    estimatedEndAt: null,
    ...overrides,
  };
}

export function buildPlayerTournament(nextMatch: Partial<NextMatch> = {}): PlayerTournament {
  return {
    id: 'tournament-1',
    name: 'Deccan Open',
    isRunning: true,
    nextMatch: {
      id: 'match-3',
      state: 'waiting',
      categoryName: 'Open Singles',
      round: 'quarterfinal',
      poolName: null,
      opponentName: 'Vikram N',
      courtName: 'Court 2',
      matchesAheadCount: 1,
      estimatedStartAt: '2027-01-10T06:10:00Z',
      calledAt: null,
      needsCheckIn: false,
      ...nextMatch,
    },
  };
}

const NAMES = [
  'Arjun R',
  'Manoj J',
  'Rohit K',
  'Dev C',
  'Priya M',
  'Sneha I',
  'Nikhil B',
  'Farhan A',
];

/** Quarterfinal `number`, from 1 to 4. */
export function buildQuarterfinal(number: number, overrides: Partial<Match> = {}): Match {
  const [entryA, entryB] = [`entry-${2 * number - 1}`, `entry-${2 * number}`];
  return buildMatch({
    id: `match-${number}`,
    round: 'quarterfinal',
    order: number - 1,
    entryA,
    entryB,
    ...overrides,
  });
}

export const LIVE_TOURNAMENT = buildTournament({
  status: 'live',
  categories: [buildCategory({ isDrawn: true })],
});
export const LIVE_MATCH = buildQuarterfinal(1, {
  status: 'live',
  courtId: 'court-1',
  games: [{ a: 17, b: 15 }],
  servingSide: 'A',
});

/** By default Court 1 has a live match, Court 2 is free with match 2 up next, and two more wait. */
export function mockTournamentDay({
  tournament = LIVE_TOURNAMENT,
  matches = [LIVE_MATCH, ...[2, 3, 4].map((number) => buildQuarterfinal(number))],
  queue = [
    buildQueuedMatch('match-2', { upNextCourtId: 'court-2' }),
    buildQueuedMatch('match-3', { upNextCourtId: 'court-1' }),
    buildQueuedMatch('match-4', { estimatedStartAt: '2027-01-10T06:10:00Z' }),
  ],
}: { tournament?: Tournament; matches?: Match[]; queue?: QueuedMatch[] } = {}) {
  return mockApi({
    'GET /tournaments': buildPage([tournament]),
    'GET /tournaments/tournament-1': tournament,
    'GET /tournaments/tournament-1/matches': matches,
    'GET /tournaments/tournament-1/entries': NAMES.map((name, index) =>
      buildNamedEntry(index + 1, name),
    ),
    'GET /tournaments/tournament-1/schedule': buildSchedule({ queue }),
  });
}
