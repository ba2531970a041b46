import { buildNamedEntries } from '@/tests/draw-builders';
import { buildBracketRounds } from './bracket-nodes';
import { countSections, getSectionRounds, locateOwnEntry } from './bracket-sections';

function buildRounds(entryCount: number) {
  const slots = buildNamedEntries(entryCount).map(({ id }) => ({ entryId: id, qualifier: null }));
  return buildBracketRounds(slots, []);
}

it.each([
  [2, 1],
  [32, 1],
  [64, 2],
  [256, 8],
])('divides %i entries into %i sections', (entryCount, sectionCount) => {
  expect(countSections(buildRounds(entryCount))).toBe(sectionCount);
});

it('leaves a bracket of one section unchanged', () => {
  expect(getSectionRounds(buildRounds(16), 0)).toEqual(buildRounds(16));
});

it('starts each round of a section at its top', () => {
  const firstNodes = getSectionRounds(buildRounds(64), 1).map(({ nodes }) => nodes[0]);
  expect(firstNodes.map(({ shortName, position }) => [shortName, position])).toEqual([
    ['M17', 0],
    ['M9', 0],
    ['M5', 0],
    ['QF 3', 0],
    ['SF 2', 0],
  ]);
});

it("locates the viewer's entry", () => {
  const entries = new Map([['entry-70', { isMine: true }]]);
  expect(locateOwnEntry(buildRounds(256), entries)).toEqual({ sectionIndex: 2, rowIndex: 2 });
});
