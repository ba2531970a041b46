import type { EntriesById } from '@/features/tournaments/named-entry-queries';
import type { BracketRound } from './bracket-nodes';

// A section of 32 entries has 31 cards, few enough to mount at once. A scroll then renders nothing.
const SECTION_ROUND_COUNT = 5;

export interface BracketLocation {
  sectionIndex: number;
  rowIndex: number;
}

function countSectionNodes(columnIndex: number): number {
  return 2 ** (SECTION_ROUND_COUNT - 1 - columnIndex);
}

export function countSections(rounds: BracketRound[]): number {
  return 2 ** Math.max(0, rounds.length - SECTION_ROUND_COUNT);
}

/** The rounds of one section, with positions counted from its top. */
export function getSectionRounds(rounds: BracketRound[], sectionIndex: number): BracketRound[] {
  return rounds.slice(0, SECTION_ROUND_COUNT).map(({ round, nodes }, columnIndex) => {
    const nodeCount = countSectionNodes(columnIndex);
    return {
      round,
      nodes: nodes
        .filter(({ position }) => Math.floor(position / nodeCount) === sectionIndex)
        .map((node) => ({ ...node, position: node.position % nodeCount })),
    };
  });
}

/** Where the viewer's entry is in the first of `rounds`, or the top if it is not there. */
export function locateOwnEntry(rounds: BracketRound[], entries: EntriesById): BracketLocation {
  const position =
    rounds[0]?.nodes.find(({ sideA, sideB }) =>
      [sideA, sideB].some((side) => entries.get(side?.entryId ?? '')?.isMine),
    )?.position ?? 0;
  const rowCount = countSectionNodes(0);
  return { sectionIndex: Math.floor(position / rowCount), rowIndex: position % rowCount };
}
