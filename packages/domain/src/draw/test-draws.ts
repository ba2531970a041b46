import { deriveDraw } from './derive';
import { applyDrawEdit } from './edits';
import { formatMatchName, formatQualifier } from './labels';
import { getMatchEntryIds } from './matches';
import type { Draw, DrawEntry, DrawMatch, Qualifier } from './types';

/** Entry `eN` has lot N, so it is seed N in a generated draw. */
export function createEntry(entryNumber: number): DrawEntry {
  const id = `e${entryNumber}`;
  return { id, seed: null, rankingPoints: 0, lot: entryNumber, isCheckedIn: false, absence: null };
}

export function createEmptyDraw(entryCount: number, overrides: Partial<Draw> = {}): Draw {
  return {
    format: 'groupsKnockout',
    poolSize: 3,
    tieBreak: 'standard',
    roundScoring: [{ round: 'groups', bestOf: 1, points: 21 }],
    isLocked: false,
    entries: Array.from({ length: entryCount }, (_, index) => createEntry(index + 1)),
    pools: [],
    slots: [],
    matches: [],
    ...overrides,
  };
}

/** A generated draw. Entries `e101` to `e108` are approved but not drawn. */
export function createDraw(entryCount: number, overrides: Partial<Draw> = {}): Draw {
  const draw = applyDrawEdit(createEmptyDraw(entryCount, overrides), { type: 'generate' });
  const lateEntries = Array.from({ length: 8 }, (_, index) => createEntry(101 + index));
  return { ...draw, entries: [...draw.entries, ...lateEntries] };
}

/** The latest match that all of `entryIds` play in. */
export function findMatch(draw: Draw, ...entryIds: string[]): DrawMatch {
  const match = draw.matches
    .filter((candidate) => entryIds.every((id) => getMatchEntryIds(candidate).includes(id)))
    .at(-1);
  if (!match) throw new Error(`no match has the entries ${entryIds.join(', ')}`);
  return match;
}

export function updateMatch(draw: Draw, target: DrawMatch, changes: Partial<DrawMatch>): Draw {
  const matches = draw.matches.map((match) =>
    match === target ? { ...match, ...changes } : match,
  );
  return deriveDraw({ ...draw, matches });
}

export function recordResult(draw: Draw, match: DrawMatch, winner: string, losingScore = 15): Draw {
  const game = match.entryA === winner ? { a: 21, b: losingScore } : { a: losingScore, b: 21 };
  return updateMatch(draw, match, { status: 'done', winner, games: [game] });
}

/** Confirms or corrects the latest match between the two entries. */
export function playMatch(draw: Draw, winner: string, loser: string): Draw {
  return recordResult(draw, findMatch(draw, winner, loser), winner);
}

export function startMatch(draw: Draw, ...entryIds: string[]): Draw {
  return updateMatch(draw, findMatch(draw, ...entryIds), { status: 'live' });
}

export function listPlayableMatches(draw: Draw): DrawMatch[] {
  return draw.matches.filter(
    ({ status, entryA, entryB }) => status !== 'done' && status !== 'walkover' && entryA && entryB,
  );
}

/** Plays every match that `isIncluded` accepts. The entry with the lower number wins. */
export function playMatches(
  draw: Draw,
  isIncluded: (match: DrawMatch) => boolean = () => true,
): Draw {
  const match = listPlayableMatches(draw).find(isIncluded);
  if (!match) return draw;
  const winnerNumber = Math.min(...getMatchEntryIds(match).map((id) => Number(id.slice(1))));
  return playMatches(recordResult(draw, match, `e${winnerNumber}`), isIncluded);
}

export function playPools(draw: Draw): Draw {
  return playMatches(draw, (match) => match.round === 'groups');
}

/** `A1, B2–C2 / B1, C1–A2`: a lone label has a bye, and `/` separates the halves. */
export function formatFirstRound(slots: readonly (Qualifier | string | null)[]): string {
  const labels = slots.map((slot) =>
    slot && typeof slot === 'object' ? formatQualifier(slot) : slot,
  );
  const pairs = Array.from({ length: labels.length / 2 }, (_, index) =>
    labels
      .slice(2 * index, 2 * index + 2)
      .filter(Boolean)
      .join('–'),
  );
  const halves = [pairs.slice(0, pairs.length / 2), pairs.slice(pairs.length / 2)];
  return halves
    .map((half) => half.filter(Boolean).join(', '))
    .filter(Boolean)
    .join(' / ');
}

export function formatBracket(draw: Draw): string {
  return formatFirstRound(draw.slots.map((slot) => slot?.qualifier ?? slot?.entryId ?? null));
}

/** `Semifinal 1: e1–?` */
export function formatMatch(match: DrawMatch): string {
  return `${formatMatchName(match)}: ${match.entryA ?? '?'}–${match.entryB ?? '?'}`;
}
