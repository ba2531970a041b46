import fc from 'fast-check';
import { expect, it } from 'vitest';
import { groupBy } from '../common';
import { CATEGORY_FORMATS, TIE_BREAKS } from '../tournament';
import { deriveDraw } from './derive';
import { applyDrawEdit } from './edits';
import { findDrawnEntryIds, setAbsence } from './entries';
import { getMatchEntryIds, isMatchResolved, isMatchStarted } from './matches';
import { computePodium } from './podium';
import { DrawRefusalError } from './refusal';
import { createDraw, listPlayableMatches, recordResult, updateMatch } from './test-draws';
import type { Draw, DrawEdit } from './types';

const STEP_KINDS = [
  'play',
  'play',
  'play',
  'start',
  'retire',
  'correct',
  'noShow',
  'withdraw',
  'reinstate',
  'lateEntry',
  'newPool',
  'move',
] as const;
const stepArbitrary = fc.record({
  kind: fc.constantFrom(...STEP_KINDS),
  first: fc.nat(9999),
  second: fc.nat(9999),
});
type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

const selectItem = <Item>(items: Item[], choice: number) => items[choice % items.length];

function createEdit(draw: Draw, { kind, first, second }: Step): DrawEdit {
  const entryId = selectItem(draw.entries, first).id;
  const drawnEntryIds = findDrawnEntryIds(draw);
  const lateEntryIds = draw.entries.map(({ id }) => id).filter((id) => !drawnEntryIds.has(id));
  if (kind === 'noShow') return { type: 'markNoShow', entryId };
  if (kind === 'withdraw') return { type: 'withdraw', entryId };
  if (kind === 'reinstate') {
    const absentEntries = draw.entries.filter((entry) => entry.absence !== null);
    return { type: 'reinstate', entryId: selectItem(absentEntries, first)?.id ?? entryId };
  }
  if (draw.format === 'knockout') {
    const size = draw.slots.length;
    return kind === 'move'
      ? { type: 'swapSlots', firstSlotIndex: first % size, secondSlotIndex: second % size }
      : { type: 'addToBracket', entryId: lateEntryIds[0] ?? entryId };
  }
  if (kind === 'newPool') return { type: 'addPool', entryIds: lateEntryIds.slice(0, first % 4) };
  const poolIndex = selectItem(draw.pools, second).index;
  return {
    type: 'moveEntry',
    entryId: (kind === 'lateEntry' && lateEntryIds[0]) || entryId,
    poolIndex,
  };
}

/** Confirms up to `count` playable matches, then derives once. */
function playBatch(draw: Draw, count: number, choice: number): Draw {
  const batch = new Set(listPlayableMatches(draw).slice(0, count));
  const matches = draw.matches.map((match, index) => {
    if (!batch.has(match)) return match;
    const losingScore = 16 + ((choice + index) % 4);
    return (choice >> (index % 13)) % 2 === 0
      ? {
          ...match,
          status: 'done' as const,
          winner: match.entryA,
          games: [{ a: 21, b: losingScore }],
        }
      : {
          ...match,
          status: 'done' as const,
          winner: match.entryB,
          games: [{ a: losingScore, b: 21 }],
        };
  });
  return deriveDraw({ ...draw, matches });
}

function applyResultStep(draw: Draw, { kind, first, second }: Step): Draw {
  if (kind === 'play') return playBatch(draw, 1 + (first % draw.matches.length), second);
  const candidates =
    kind === 'correct'
      ? draw.matches.filter(({ status }) => status === 'done')
      : listPlayableMatches(draw);
  const match = selectItem(candidates, first);
  if (!match) return draw;
  if (kind === 'start') return updateMatch(draw, match, { status: 'live' });

  const [winner, loser] =
    second % 2 ? [match.entryA!, match.entryB!] : [match.entryB!, match.entryA!];
  const isRetirement =
    kind === 'retire' && draw.entries.some(({ id, absence }) => id === loser && !absence);
  return recordResult(
    isRetirement ? setAbsence(draw, loser, 'retired') : draw,
    match,
    winner,
    second % 20,
  );
}

function applyStep(draw: Draw, step: Step): Draw {
  // A result is never refused, so an error here fails the test.
  if (['play', 'start', 'retire'].includes(step.kind)) return applyResultStep(draw, step);
  try {
    if (step.kind === 'correct') return applyResultStep(draw, step);
    const editedDraw = applyDrawEdit(draw, createEdit(draw, step));
    const keptMatches = new Set(editedDraw.matches);
    expect(
      draw.matches.filter((match) => isMatchStarted(match) && !keptMatches.has(match)),
    ).toEqual([]);
    return editedDraw;
  } catch (error) {
    const isRefusable =
      step.kind !== 'noShow' && step.kind !== 'withdraw' && step.kind !== 'reinstate';
    if (error instanceof DrawRefusalError && (isRefusable || error.reason === 'entryAbsent'))
      return draw;
    throw error;
  }
}

function findDuplicates(entryIds: string[]) {
  return [...groupBy(entryIds, (id) => id)]
    .filter(([, group]) => group.length > 1)
    .map(([id]) => id);
}

function listViolations(draw: Draw): string[] {
  const knockout = draw.matches.filter(({ round }) => round !== 'groups');
  const rounds = [...groupBy(knockout, ({ round }) => round).values()];
  const duplicates = [
    draw.pools.flatMap((pool) => pool.entryIds),
    draw.slots.flatMap((slot) => slot?.entryId ?? []),
    ...rounds.map((matches) => matches.flatMap(getMatchEntryIds)),
  ].flatMap(findDuplicates);
  const violations = duplicates.map((id) => `${id} is in two slots`);

  const losers = new Set<string>();
  for (const match of knockout) {
    for (const id of getMatchEntryIds(match)) {
      if (losers.has(id)) violations.push(`${id} reappears after a loss`);
      if (isMatchResolved(match) && id !== match.winner) losers.add(id);
    }
  }

  const qualifierCount = draw.pools.reduce(
    (total, pool) => total + Math.min(2, pool.entryIds.length),
    0,
  );
  if (draw.pools.length > 0 && draw.slots.filter(Boolean).length !== qualifierCount)
    violations.push('a qualifier has no slot');
  return violations;
}

function playToEnd(draw: Draw): Draw {
  return listPlayableMatches(draw).length > 0 ? playToEnd(playBatch(draw, Infinity, 5)) : draw;
}

function expectSinglePodium(finishedDraw: Draw) {
  const { isComplete, championEntryId, runnerUpEntryIds, thirdEntryIds } =
    computePodium(finishedDraw);
  expect({
    isComplete: isComplete && finishedDraw.matches.every(isMatchResolved),
    hasChampion: championEntryId !== null || finishedDraw.matches.at(-1)?.status === 'walkover',
    duplicates: findDuplicates([championEntryId ?? '', ...runnerUpEntryIds, ...thirdEntryIds]),
  }).toEqual({ isComplete: true, hasChampion: true, duplicates: [] });
}

it('keeps 1,000 random tournaments consistent and able to finish after every step', () => {
  const settingsArbitrary = fc.record({
    format: fc.constantFrom(...CATEGORY_FORMATS),
    tieBreak: fc.constantFrom(...TIE_BREAKS),
    poolSize: fc.integer({ min: 3, max: 5 }),
  });
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 12, maxLength: 20 });

  fc.assert(
    fc.property(
      fc.integer({ min: 2, max: 64 }),
      settingsArbitrary,
      stepsArbitrary,
      (entryCount, settings, steps) => {
        let draw = createDraw(entryCount, settings);
        for (const step of steps) {
          const previousDraw = draw;
          draw = applyStep(draw, step);
          if (draw === previousDraw) continue;
          expect(listViolations(draw)).toEqual([]);
          expectSinglePodium(playToEnd(draw));
        }
      },
    ),
    { numRuns: 1000 },
  );
}, 180_000);
