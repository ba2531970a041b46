import { describe, expect, it } from 'vitest';
import { listDrawChanges } from './difference';
import { applyDrawEdit } from './edits';
import { computeEntryFinishes, computePodium } from './podium';
import { computePoolTables } from './pool-tables';
import {
  createDraw,
  findMatch,
  formatMatch,
  playMatch,
  playMatches,
  playPools,
  startMatch,
  updateMatch,
} from './test-draws';
import type { Draw } from './types';

const createKnockout = (entryCount: number) => createDraw(entryCount, { format: 'knockout' });
const markNoShows = (draw: Draw, ...entryIds: string[]) =>
  entryIds.reduce(
    (current, entryId) => applyDrawEdit(current, { type: 'markNoShow', entryId }),
    draw,
  );
const reinstate = (draw: Draw, entryId: string) =>
  applyDrawEdit(draw, { type: 'reinstate', entryId });
const listKnockout = (draw: Draw) =>
  draw.matches.filter(({ round }) => round !== 'groups').map(formatMatch);

describe('results', () => {
  it('fills the slots of a complete pool only', () => {
    const draw = playMatch(
      playMatches(createDraw(6), (match) => match.poolIndex === 0),
      'e2',
      'e3',
    );
    expect(listKnockout(draw)).toEqual(['Semifinal 1: e1–?', 'Semifinal 2: ?–e4', 'Final: ?–?']);
  });

  it('does not advance a winner before the result is confirmed', () => {
    const draw = createKnockout(4);
    const pendingDraw = updateMatch(draw, findMatch(draw, 'e1'), {
      status: 'pendingConfirm',
      winner: 'e1',
    });
    expect(listKnockout(pendingDraw)).toContain('Final: ?–?');
  });
});

describe('no-shows', () => {
  it('turns unplayed pool matches into 21–0 walkovers and keeps played results', () => {
    const draw = markNoShows(playMatch(createDraw(3), 'e3', 'e1'), 'e3');
    expect(computePoolTables(draw)[0].rows).toMatchObject([
      { entryId: 'e2', wins: 1, pointDifference: 21 },
      { entryId: 'e3', wins: 1, pointDifference: -15 },
      { entryId: 'e1', wins: 0, pointDifference: -6 },
    ]);
  });

  it('awards 21–0 for each game needed in a knockout round', () => {
    const draw = createDraw(2, {
      format: 'knockout',
      roundScoring: [{ round: 'final', bestOf: 3, points: 15 }],
    });
    expect(markNoShows(draw, 'e1').matches).toMatchObject([
      {
        status: 'walkover',
        winner: 'e2',
        games: [
          { a: 0, b: 21 },
          { a: 0, b: 21 },
        ],
      },
    ]);
  });

  it('waits for an undecided opponent', () => {
    expect(findMatch(markNoShows(createKnockout(3), 'e1'), 'e1').status).toBe('scheduled');
  });

  it('lets two absent sides both lose with no games', () => {
    const draw = markNoShows(createDraw(3), 'e2', 'e3');
    expect(findMatch(draw, 'e2', 'e3')).toMatchObject({
      status: 'walkover',
      winner: null,
      games: [],
    });
  });

  it('gives the next opponent of two absent sides a walkover', () => {
    const draw = markNoShows(createKnockout(5), 'e4', 'e5');
    expect(draw.matches).toContainEqual(
      expect.objectContaining({
        round: 'semifinal',
        entryB: null,
        status: 'walkover',
        winner: 'e1',
      }),
    );
  });

  it('restores the matches when the no-show is cleared', () => {
    const draw = createDraw(6);
    expect(reinstate(markNoShows(draw, 'e4'), 'e4')).toEqual(draw);
  });

  it('keeps a knockout walkover once the next match has started', () => {
    const draw = startMatch(markNoShows(createKnockout(5), 'e4'), 'e1', 'e5');
    expect(reinstate(draw, 'e4').matches).toEqual(draw.matches);
  });

  it('keeps pool walkovers once a qualifier has started the knockout', () => {
    const draw = startMatch(playPools(markNoShows(createDraw(3), 'e3')), 'e1', 'e2');
    expect(reinstate(draw, 'e3').matches).toEqual(draw.matches);
  });

  it('refuses an entry that has checked in', () => {
    const draw = createDraw(3);
    const entries = draw.entries.map((entry) => ({ ...entry, isCheckedIn: true }));
    expect(() => markNoShows({ ...draw, entries }, 'e1')).toThrow('entryCheckedIn');
  });

  it('does not reinstate a withdrawn entry', () => {
    const draw = applyDrawEdit(createDraw(3), { type: 'withdraw', entryId: 'e1' });
    expect(() => reinstate(draw, 'e1')).toThrow('entryAbsent');
  });
});

describe('corrections', () => {
  it('replaces the winner in the next round', () => {
    const draw = playMatch(playMatch(createKnockout(4), 'e1', 'e4'), 'e4', 'e1');
    expect(listKnockout(draw)).toContain('Final: e4–?');
  });

  it('refuses to change the entries of a started match, and names it', () => {
    const draw = startMatch(playMatch(createKnockout(5), 'e4', 'e5'), 'e1', 'e4');
    expect(() => playMatch(draw, 'e5', 'e4')).toThrow(
      expect.objectContaining({ userMessage: expect.stringContaining('Semifinal 1') }),
    );
  });

  it('refuses a pool result that would replace a qualifier who has started', () => {
    const draw = startMatch(playPools(createDraw(6)), 'e2', 'e4');
    expect(() => playMatch(draw, 'e5', 'e4')).toThrow('matchStarted');
  });

  it('allows a pool result that replaces a qualifier who has not started', () => {
    const draw = startMatch(playPools(createDraw(6)), 'e1', 'e3');
    expect(listKnockout(playMatch(draw, 'e5', 'e4'))).toContain('Semifinal 2: e2–e5');
  });
});

describe('listDrawChanges', () => {
  it('lists the matches that a move adds and removes', () => {
    const draw = createDraw(6);
    const changes = listDrawChanges(
      draw,
      applyDrawEdit(draw, { type: 'moveEntry', entryId: 'e5', poolIndex: 1 }),
    );
    expect([changes.addedMatches.length, changes.removedMatches.length]).toEqual([3, 2]);
  });

  it('lists the walkovers and the qualifiers that a no-show decides', () => {
    const draw = playMatch(createDraw(3), 'e1', 'e2');
    expect(listDrawChanges(draw, markNoShows(draw, 'e3'))).toMatchObject({
      walkovers: [{ winner: 'e2' }, { winner: 'e1' }],
      qualifierChanges: [
        { previousEntryId: null, entryId: 'e1' },
        { previousEntryId: null, entryId: 'e2' },
      ],
    });
  });

  it('lists the walkovers that are restored', () => {
    const draw = markNoShows(createDraw(3), 'e3');
    expect(listDrawChanges(draw, reinstate(draw, 'e3')).restoredMatches).toHaveLength(2);
  });
});

describe('computePodium', () => {
  it('shares third between the losing semifinalists', () => {
    expect(computePodium(playMatches(createKnockout(8)))).toEqual({
      isComplete: true,
      championEntryId: 'e1',
      runnerUpEntryIds: ['e2'],
      thirdEntryIds: ['e4', 'e3'],
    });
  });

  it('has no champion if both finalists are absent', () => {
    const draw = markNoShows(playPools(createDraw(3)), 'e1', 'e2');
    expect(computePodium(draw)).toMatchObject({ isComplete: true, championEntryId: null });
  });

  it('gives no place to an entry that never played', () => {
    const draw = playMatches(markNoShows(createKnockout(4), 'e4'));
    expect(computePodium(draw).thirdEntryIds).toEqual(['e3']);
  });
});

describe('computeEntryFinishes', () => {
  it('gives the best round of each entry that played', () => {
    const finishes = computeEntryFinishes(playMatches(markNoShows(createDraw(6), 'e6')));
    expect(finishes.sort((first, second) => first.entryId.localeCompare(second.entryId))).toEqual([
      { entryId: 'e1', finish: 'champion' },
      { entryId: 'e2', finish: 'final' },
      { entryId: 'e3', finish: 'semifinal' },
      { entryId: 'e4', finish: 'semifinal' },
      { entryId: 'e5', finish: 'participation' },
    ]);
  });
});
