import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import type { TieBreak } from '../tournament';
import { listDecidedTies } from './pool-tables';
import { computeStandings } from './standings';

/** Parses `AB 21-15 21-9`, in which the first entry is the winner. */
function parseResult(result: string) {
  const [[entryA, entryB], ...scores] = result.split(' ');
  const games = scores.map((score) => score.split('-').map(Number)).map(([a, b]) => ({ a, b }));
  return { entryA, entryB, games, winner: entryA };
}

function computeRows(lotOrder: string, results: string[], tieBreak: TieBreak = 'standard') {
  return computeStandings({ entryIds: [...lotOrder], tieBreak, matches: results.map(parseResult) });
}

function computeOrder(...parameters: Parameters<typeof computeRows>) {
  return computeRows(...parameters)
    .map((row) => row.entryId)
    .join('');
}

const TWO_TIED_PAIRS = ['AB 21-19', 'AC 21-19', 'DA 21-19', 'BC 21-5', 'BD 21-5', 'CD 21-19'];
const LEVEL_CYCLE = ['AB 21-19', 'BC 21-19', 'CA 21-19'];

describe('computeStandings', () => {
  it('totals wins, losses, games and points', () => {
    expect(computeRows('AB', ['BA 21-15 19-21 21-10'])[0]).toEqual({
      entryId: 'B',
      wins: 1,
      losses: 0,
      gameDifference: 1,
      pointDifference: 15,
      decidedBy: null,
    });
  });

  it('breaks a three-way tie on point difference', () => {
    expect(computeOrder('ABC', ['AB 21-15', 'BC 21-19', 'CA 21-18'])).toBe('ACB');
  });

  it('ranks game difference above point difference', () => {
    const results = ['AB 21-19 21-19', 'BC 21-0 19-21 21-0', 'CA 21-19 19-21 21-19'];
    expect(computeOrder('CBA', results)).toBe('ACB');
  });

  it('uses the lot for a level cycle, in any match order', () => {
    fc.assert(
      fc.property(fc.shuffledSubarray(LEVEL_CYCLE, { minLength: 3 }), (results) => {
        expect(computeOrder('CAB', results)).toBe('CAB');
      }),
    );
  });

  it('uses head-to-head when games and points are level', () => {
    const results = ['BA 21-19', 'AC 21-19', 'AD 21-19', 'BC 21-19', 'DB 21-19', 'CD 21-19'];
    expect(computeRows('ABDC', results)).toMatchObject(
      [...'BACD'].map((entryId) => ({ entryId, decidedBy: 'headToHead' })),
    );
  });

  it('reapplies head-to-head to the entries that it leaves tied', () => {
    // A to D have three wins each. Among them, A and B have two and C and D have one.
    const results = [
      'BA',
      'AC',
      'AD',
      'BC',
      'DB',
      'CD',
      'AE',
      'FA',
      'BE',
      'FB',
      'CE',
      'CF',
      'DE',
      'DF',
      'EF',
    ];
    expect(
      computeOrder(
        'DCABEF',
        results.map((pair) => `${pair} 21-19`),
      ),
    ).toBe('BACDFE');
  });

  it('ranks point difference above head-to-head by default', () => {
    expect(computeOrder('ABCD', TWO_TIED_PAIRS)).toBe('BACD');
  });

  it('lets the match decide between two tied entries under bwf', () => {
    expect(computeOrder('DCBA', TWO_TIED_PAIRS, 'bwf')).toBe('ABCD');
  });

  it('lets the match decide under bwf once game difference leaves two entries tied', () => {
    const results = [
      'AB 21-19 21-19',
      'BC 21-0 21-0',
      'CA 21-19 21-19',
      'AD 21-19 21-19',
      'BD 21-0 21-0',
      'CD 21-19 19-21 21-19',
    ];
    expect(computeOrder('DCBA', results, 'bwf')).toBe('ABCD');
  });

  it('counts a match without a winner as a loss for both', () => {
    const matches = [{ entryA: 'A', entryB: 'B', games: [], winner: null }];
    expect(computeStandings({ entryIds: ['A', 'B'], tieBreak: 'standard', matches })).toMatchObject(
      [
        { wins: 0, losses: 1 },
        { wins: 0, losses: 1 },
      ],
    );
  });
});

describe('listDecidedTies', () => {
  it('names the lot for a level cycle', () => {
    expect(listDecidedTies(computeRows('ABC', LEVEL_CYCLE))).toEqual([
      { firstRank: 1, lastRank: 3, criterion: 'lot' },
    ]);
  });

  it('reports ties at different win counts separately', () => {
    expect(listDecidedTies(computeRows('ABCD', TWO_TIED_PAIRS, 'bwf'))).toEqual([
      { firstRank: 1, lastRank: 2, criterion: 'headToHead' },
      { firstRank: 3, lastRank: 4, criterion: 'headToHead' },
    ]);
  });

  it('is empty when wins decide every rank', () => {
    expect(listDecidedTies(computeRows('ABC', ['AB 21-1', 'AC 21-1', 'BC 21-1']))).toEqual([]);
  });
});
