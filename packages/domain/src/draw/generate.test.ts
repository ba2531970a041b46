import { describe, expect, it } from 'vitest';
import { applyDrawEdit } from './edits';
import { formatPoolLetter } from './labels';
import { listRoundRobinPairs } from './pools';
import { buildKnockoutSlots } from './qualifier-slots';
import { sortBySeed } from './seeding';
import {
  createDraw,
  createEmptyDraw,
  createEntry,
  formatBracket,
  formatFirstRound,
  formatMatch,
  startMatch,
} from './test-draws';

describe('seed order', () => {
  it('is manual seed, then ranking points, then the lot', () => {
    const entries = [
      createEntry(2),
      createEntry(1),
      { ...createEntry(3), rankingPoints: 100 },
      { ...createEntry(4), seed: 2 },
      { ...createEntry(5), seed: 1 },
    ];
    expect(sortBySeed(entries).map(({ id }) => id)).toEqual(['e5', 'e4', 'e3', 'e1', 'e2']);
  });
});

describe('pools', () => {
  it.each([
    [2, [2]],
    [5, [5]],
    [10, [3, 3, 4]],
  ])('splits %i entries into %j with size 4', (entryCount, expected) => {
    const { pools } = createDraw(entryCount, { poolSize: 4 });
    expect(pools.map((pool) => pool.entryIds.length)).toEqual(expected);
  });

  it('fills pools in serpentine order', () => {
    expect(createDraw(7, { poolSize: 4 }).pools.map((pool) => pool.entryIds)).toEqual([
      ['e1', 'e4', 'e5'],
      ['e2', 'e3', 'e6', 'e7'],
    ]);
  });

  it.each([1, 2, 3, 4, 5, 8, 16])(
    'pairs each of %i entries with every other once',
    (entryCount) => {
      const pairs = listRoundRobinPairs([...'ABCDEFGHIJKLMNOP'.slice(0, entryCount)]);
      const distinctPairs = new Set(pairs.map((pair) => pair.sort().join('')));
      const expectedCount = (entryCount * (entryCount - 1)) / 2;
      expect([pairs.length, distinctPairs.size]).toEqual([expectedCount, expectedCount]);
    },
  );

  it('lets the top two seeds meet in the last round', () => {
    const pairs = listRoundRobinPairs([...'1234']).map((pair) => pair.join(''));
    expect(pairs).toEqual(['14', '23', '13', '42', '12', '34']);
  });

  it.each([
    [0, 'A'],
    [25, 'Z'],
    [26, 'AA'],
    [52, 'BA'],
  ])('names pool %i %s', (poolIndex, expected) => {
    expect(formatPoolLetter(poolIndex)).toBe(expected);
  });
});

describe('buildKnockoutSlots', () => {
  it.each([
    [1, 'A1–A2'],
    [2, 'A1–B2 / B1–A2'],
    [3, 'A1, B2–C2 / B1, C1–A2'],
    [4, 'A1–C2, D1–B2 / B1–D2, C1–A2'],
    [5, 'A1, B2–C2, D1, E1 / B1, D2–E2, C1, A2'],
  ])('arranges %i pools as %s', (poolCount, expected) => {
    expect(formatFirstRound(buildKnockoutSlots(poolCount))).toBe(expected);
  });

  it('puts one qualifier of every pool in each half, for every pool count', () => {
    for (let poolCount = 1; poolCount <= 128; poolCount += 1) {
      const slots = buildKnockoutSlots(poolCount);
      for (const half of [slots.slice(0, slots.length / 2), slots.slice(slots.length / 2)]) {
        const poolIndexes = half
          .flatMap((slot) => slot?.poolIndex ?? [])
          .sort((first, second) => first - second);
        expect(poolIndexes).toEqual([...Array(poolCount).keys()]);
      }
    }
  });
});

describe('generate', () => {
  it('draws a knockout in standard seed order', () => {
    expect(formatBracket(createDraw(8, { format: 'knockout' }))).toBe(
      'e1–e8, e4–e5 / e2–e7, e3–e6',
    );
  });

  it('gives the byes to the top seeds, with no match for a bye', () => {
    expect(createDraw(5, { format: 'knockout' }).matches.map(formatMatch)).toEqual([
      'Quarterfinal 2: e4–e5',
      'Semifinal 1: e1–?',
      'Semifinal 2: e2–e3',
      'Final: ?–?',
    ]);
  });

  it('applies new manual seeds', () => {
    const draw = createEmptyDraw(4, { format: 'knockout' });
    const seededDraw = applyDrawEdit(draw, { type: 'generate', seededEntryIds: ['e4', 'e3'] });
    expect(formatBracket(seededDraw)).toBe('e4–e2 / e3–e1');
  });

  it('leaves absent entries out', () => {
    const draw = applyDrawEdit(createEmptyDraw(4), { type: 'markNoShow', entryId: 'e2' });
    expect(applyDrawEdit(draw, { type: 'generate' }).pools[0].entryIds).toEqual(['e1', 'e3', 'e4']);
  });

  it('refuses a single entry', () => {
    expect(() => createDraw(1)).toThrow('tooFewEntries');
  });

  it('refuses once a match has started', () => {
    const draw = startMatch(createDraw(3), 'e1', 'e2');
    expect(() => applyDrawEdit(draw, { type: 'generate' })).toThrow('matchStarted');
  });
});
