import {
  formatPoolName,
  formatQualifier,
  getKnockoutMatchKey,
  getKnockoutRound,
  isMatchResolved,
  type KnockoutRound,
} from '@shuttle-adda/domain';
import type { DrawSlot, Match } from '@/api/schema';

export interface BracketSide {
  entryId: string | null;
  /** The pool place that the entry qualified from, such as `A1`. */
  label: string;
  placeholder: string;
}

export interface BracketNode {
  position: number;
  /** `QF 2` or `M5`; empty for the final. */
  shortName: string;
  /** Undefined if a side is a bye. */
  match: Match | undefined;
  /** Null is a bye. */
  sideA: BracketSide | null;
  sideB: BracketSide | null;
}

export interface BracketRound {
  round: KnockoutRound;
  /** Without the nodes that hold two byes. */
  nodes: BracketNode[];
}

const ROUND_PREFIXES: Partial<Record<KnockoutRound, string>> = {
  semifinal: 'SF ',
  quarterfinal: 'QF ',
};

function toFirstRoundSide(slot: DrawSlot | null): BracketSide | null {
  if (!slot) return null;
  const { entryId, qualifier } = slot;
  if (!qualifier) return { entryId, label: '', placeholder: '' };
  const placeholder = `${formatPoolName(qualifier.poolIndex)} ${qualifier.rank === 1 ? 'winner' : 'runner-up'}`;
  return { entryId, label: formatQualifier(qualifier), placeholder };
}

function getAdvancingSide({ shortName, match, sideA, sideB }: BracketNode): BracketSide | null {
  if (!sideA || !sideB) return sideA ?? sideB;
  if (!match || !isMatchResolved(match)) {
    return { entryId: null, label: '', placeholder: `Winner of ${shortName}` };
  }
  if (!match.winner) return { entryId: null, label: '', placeholder: 'No opponent' };
  return match.winner === match.entryA ? sideA : sideB;
}

/** The bracket from its first round to the final. */
export function buildBracketRounds(
  slots: readonly (DrawSlot | null)[],
  matches: readonly Match[],
): BracketRound[] {
  const matchesByKey = new Map(
    matches.map((match) => [getKnockoutMatchKey(match.round, match.order), match]),
  );
  const rounds: BracketRound[] = [];
  let sides = slots.map(toFirstRoundSide);
  while (sides.length > 1) {
    const round = getKnockoutRound(Math.log2(sides.length) - 1);
    const nodes = Array.from({ length: sides.length / 2 }, (_, position) => ({
      position,
      shortName: round === 'final' ? '' : `${ROUND_PREFIXES[round] ?? 'M'}${position + 1}`,
      match: matchesByKey.get(getKnockoutMatchKey(round, position)),
      sideA: sides[2 * position] ?? null,
      sideB: sides[2 * position + 1] ?? null,
    }));
    rounds.push({ round, nodes: nodes.filter((node) => node.sideA ?? node.sideB) });
    sides = nodes.map(getAdvancingSide);
  }
  return rounds;
}

/** The first round with a match still to be played, or the final if there is none. */
export function findCurrentRoundIndex(rounds: BracketRound[]): number {
  const index = rounds.findIndex(({ nodes }) =>
    nodes.some(({ match }) => match && !isMatchResolved(match)),
  );
  return index === -1 ? rounds.length - 1 : index;
}
