import { formatRound } from '../tournament';
import type { DrawMatch, Qualifier } from './types';

const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** `A` for index 0, `AA` for index 26. */
export function formatPoolLetter(poolIndex: number): string {
  const prefix = LETTERS.charAt(Math.floor(poolIndex / LETTERS.length) - 1);
  return prefix + LETTERS.charAt(poolIndex % LETTERS.length);
}

/** `Pool A` */
export function formatPoolName(poolIndex: number): string {
  return `Pool ${formatPoolLetter(poolIndex)}`;
}

/** `B2` for the runner-up of Pool B. */
export function formatQualifier({ poolIndex, rank }: Qualifier): string {
  return `${formatPoolLetter(poolIndex)}${rank}`;
}

/** `Pool A`, `Round of 16, match 3`, `Quarterfinal 2` or `Final`. */
export function formatMatchName(
  match: Pick<DrawMatch, 'round' | 'poolIndex' | 'position'>,
): string {
  if (match.poolIndex !== null) return formatPoolName(match.poolIndex);
  const roundName = formatRound(match.round);
  if (match.round === 'final') return roundName;
  return `${roundName}${match.round.startsWith('roundOf') ? ', match' : ''} ${match.position + 1}`;
}
