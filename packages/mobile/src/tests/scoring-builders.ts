import type { Scoresheet } from '@/api/schema';
import { buildMatch } from './builders';

export function buildScoresheet(overrides: Partial<Scoresheet> = {}): Scoresheet {
  return {
    match: buildMatch({ scoring: { bestOf: 3, points: 21 } }),
    tournamentName: 'Deccan Open',
    categoryName: 'Open Singles',
    roundName: 'Semifinal',
    courtName: 'Court 1',
    playerNames: { A: ['Arjun R'], B: ['Manoj J'] },
    events: [],
    isScoredElsewhere: false,
    ...overrides,
  };
}
