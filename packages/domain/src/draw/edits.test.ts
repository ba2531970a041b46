import { describe, expect, it } from 'vitest';
import { applyDrawEdit } from './edits';
import {
  createDraw,
  createEmptyDraw,
  findMatch,
  formatBracket,
  formatMatch,
  playMatch,
  playPools,
  startMatch,
} from './test-draws';
import type { Draw, DrawEdit } from './types';

const addPool = (draw: Draw, ...entryIds: string[]) =>
  applyDrawEdit(draw, { type: 'addPool', entryIds });
const moveEntry = (draw: Draw, entryId: string, poolIndex: number) =>
  applyDrawEdit(draw, { type: 'moveEntry', entryId, poolIndex });
const removePool = (draw: Draw, poolIndex: number) =>
  applyDrawEdit(draw, { type: 'removePool', poolIndex });
const addToBracket = (draw: Draw, entryId: string) =>
  applyDrawEdit(draw, { type: 'addToBracket', entryId });
const swapSlots = (draw: Draw, firstSlotIndex: number, secondSlotIndex: number) =>
  applyDrawEdit(draw, { type: 'swapSlots', firstSlotIndex, secondSlotIndex });
const createKnockout = (entryCount: number) => createDraw(entryCount, { format: 'knockout' });

describe('moving an entry', () => {
  it('gives it a match against each entry of its new pool', () => {
    const { matches } = moveEntry(createDraw(6), 'e5', 1);
    const ownMatches = matches.filter(({ entryA, entryB }) => [entryA, entryB].includes('e5'));
    expect(ownMatches.map((match) => match.poolIndex)).toEqual([1, 1, 1]);
  });

  it('keeps the sides of the other matches in order', () => {
    const draw = createDraw(8, { poolSize: 4 });
    expect(moveEntry(draw, 'e101', 0).matches.map(formatMatch)).toEqual(
      expect.arrayContaining(draw.matches.map(formatMatch)),
    );
  });

  it('empties the slots of a complete pool that gets a late entry', () => {
    const draw = moveEntry(playPools(createDraw(3)), 'e101', 0);
    expect(draw.slots.map((slot) => slot?.entryId)).toEqual([null, null]);
  });

  it('is refused once it has started a match', () => {
    expect(() => moveEntry(startMatch(createDraw(6), 'e1', 'e5'), 'e5', 1)).toThrow(
      'entryHasPlayed',
    );
  });

  it('is refused into a pool whose qualifier has started the knockout', () => {
    const draw = startMatch(playPools(createDraw(6)), 'e1', 'e3');
    expect(() => moveEntry(draw, 'e101', 0)).toThrow('poolClosed');
  });

  it('is refused into a pool of 16', () => {
    expect(() => moveEntry(createDraw(16, { poolSize: 16 }), 'e101', 0)).toThrow('poolFull');
  });

  it('is refused for an entry of another category', () => {
    expect(() => moveEntry(createDraw(3), 'unknown', 0)).toThrow('unknownEntry');
  });
});

describe('adding a pool', () => {
  it('regenerates an unplayed knockout', () => {
    expect(formatBracket(addPool(createDraw(6), 'e101', 'e102'))).toBe('A1, B2–C2 / B1, C1–A2');
  });

  it('seeds the other qualifiers around a played match', () => {
    const draw = playMatch(playPools(createDraw(9)), 'e4', 'e5');
    expect(formatBracket(addPool(draw, 'e101', 'e102'))).toBe('A1–D2, B2–C2 / B1–A2, C1–D1');
  });

  it("keeps a started match's distance from the final when the bracket grows", () => {
    const draw = playMatch(playPools(createDraw(6)), 'e1', 'e3');
    const grownDraw = addPool(draw, 'e101', 'e102');
    expect(formatBracket(grownDraw)).toBe('A1, B2 / B1–C2, C1–A2');
    expect(findMatch(grownDraw, 'e1', 'e3')).toBe(findMatch(draw, 'e1', 'e3'));
  });

  it("makes the runner-up's slot a bye in a pool of one", () => {
    expect(formatBracket(addPool(createDraw(9), 'e101'))).toBe('A1–C2, D1–B2 / B1, C1–A2');
  });

  it('finds a slot for a late runner-up whose bye has been used', () => {
    const draw = addPool(playMatch(playPools(createDraw(9)), 'e4', 'e5'), 'e101');
    const grownDraw = moveEntry(startMatch(draw, 'e1', 'e4'), 'e102', 3);
    expect(formatBracket(grownDraw)).toContain('D2');
  });

  it('leaves the knockout unchanged while the pool is empty', () => {
    expect(formatBracket(addPool(createDraw(6)))).toBe('A1–B2 / B1–A2');
  });

  it('is refused once both semifinals have started', () => {
    const draw = startMatch(startMatch(playPools(createDraw(6)), 'e1', 'e3'), 'e2', 'e4');
    expect(() => addPool(draw, 'e101')).toThrow('bracketFull');
  });

  it('is refused if the knockout would need two extra rounds', () => {
    const startedPairs = [
      ['e1', 'e6'],
      ['e4', 'e7'],
      ['e2', 'e5'],
    ];
    let draw = startedPairs.reduce(
      (current, pair) => startMatch(current, ...pair),
      playPools(createDraw(12)),
    );
    draw = addPool(addPool(addPool(draw, 'e101', 'e102'), 'e103', 'e104'), 'e105', 'e106');
    expect(() => addPool(draw, 'e107', 'e108')).toThrow('bracketFull');
  });
});

describe('removing a pool', () => {
  it('keeps the names of the other pools', () => {
    const draw = addPool(addPool(createDraw(3)), 'e101', 'e102');
    expect(formatBracket(removePool(draw, 1))).toBe('A1–C2 / C1–A2');
  });

  it('frees its name for the next pool', () => {
    const draw = addPool(removePool(addPool(addPool(createDraw(3))), 1));
    expect(draw.pools.map((pool) => pool.index)).toEqual([0, 1, 2]);
  });

  it('is refused while it has entries', () => {
    expect(() => removePool(createDraw(6), 1)).toThrow('poolNotEmpty');
  });
});

describe('a knockout-only draw', () => {
  it("gives a late entry the lowest seed's bye", () => {
    expect(formatBracket(addToBracket(createKnockout(6), 'e101'))).toBe(
      'e1, e4–e5 / e2–e101, e3–e6',
    );
  });

  it('adds a round for a late entry when no bye is left', () => {
    const draw = addToBracket(startMatch(createKnockout(4), 'e1', 'e4'), 'e101');
    expect(formatBracket(draw)).toBe('e1, e4 / e2, e3–e101');
  });

  it('swaps two unplayed slots', () => {
    expect(formatBracket(swapSlots(createKnockout(4), 1, 3))).toBe('e1–e3 / e2–e4');
  });

  it('refuses to swap a slot of a started match', () => {
    expect(() => swapSlots(startMatch(createKnockout(4), 'e1', 'e4'), 1, 3)).toThrow(
      'matchStarted',
    );
  });

  it('refuses a swap that pairs two byes', () => {
    expect(() => swapSlots(createKnockout(6), 0, 5)).toThrow('invalidSwap');
  });

  it('refuses pool edits', () => {
    expect(() => addPool(createKnockout(4))).toThrow('wrongFormat');
  });
});

describe('the lock', () => {
  const lockedDraw = applyDrawEdit(createDraw(6), { type: 'lock' });

  it.each<DrawEdit>([
    { type: 'generate' },
    { type: 'moveEntry', entryId: 'e1', poolIndex: 1 },
    { type: 'addPool', entryIds: [] },
  ])('blocks $type', (edit) => {
    expect(() => applyDrawEdit(lockedDraw, edit)).toThrow('locked');
  });

  it('allows a no-show', () => {
    const draw = applyDrawEdit(lockedDraw, { type: 'markNoShow', entryId: 'e5' });
    expect(findMatch(draw, 'e1', 'e5').status).toBe('walkover');
  });

  it('can be undone', () => {
    expect(addPool(applyDrawEdit(lockedDraw, { type: 'unlock' })).pools).toHaveLength(3);
  });

  it('needs a generated draw', () => {
    expect(() => applyDrawEdit(createEmptyDraw(4), { type: 'lock' })).toThrow('notGenerated');
  });
});
