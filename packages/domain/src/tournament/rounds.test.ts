import { describe, expect, it } from 'vitest';
import { formatRound, resolveRoundScoring, type RoundScoring } from './rounds';

const SETTINGS: RoundScoring[] = [
  { round: 'groups', bestOf: 1, points: 21 },
  { round: 'quarterfinal', bestOf: 3, points: 15, cap: 21 },
];

describe('resolveRoundScoring', () => {
  it("uses the round's own setting", () => {
    expect(resolveRoundScoring(SETTINGS, 'quarterfinal')).toEqual({
      bestOf: 3,
      points: 15,
      cap: 21,
    });
  });

  it('extends the last knockout setting to the final', () => {
    expect(resolveRoundScoring(SETTINGS, 'final').bestOf).toBe(3);
  });

  it("keeps earlier knockout rounds on the groups' scoring", () => {
    expect(resolveRoundScoring(SETTINGS, 'roundOf16').bestOf).toBe(1);
  });

  it('applies a single setting to every round', () => {
    const settings: RoundScoring[] = [{ round: 'final', bestOf: 3, points: 11 }];
    expect(resolveRoundScoring(settings, 'groups')).toEqual({ bestOf: 3, points: 11 });
  });
});

describe('formatRound', () => {
  it.each([
    ['groups', 'Groups'],
    ['roundOf16', 'Round of 16'],
  ] as const)('formats %s as %s', (round, expected) => {
    expect(formatRound(round)).toBe(expected);
  });
});
