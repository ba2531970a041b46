import { createHash } from 'node:crypto';
import {
  createMatchConverter,
  DrawRefusalError,
  type Absence,
  type Draw,
} from '@shuttle-adda/domain';
import type { Context } from '../../context';
import { ConflictError } from '../../http/errors';
import {
  hasAllPlayers,
  listEntryRecords,
  type EntryRecord,
} from '../entries/entry-records.service';
import type { Match } from '../matches/matches.schemas';
import { lockMatches } from '../matches/matches.service';
import type { Category } from '../tournaments/categories.schemas';
import { getCategory } from '../tournaments/categories.service';
import { getDrawRow, type DrawRow } from './draws.queries';

/** The stored records that a category's draw consists of. */
export interface DrawState {
  category: Category;
  row: DrawRow;
  entries: EntryRecord[];
  matches: Match[];
}

/** The caller must hold the tournament's lock. */
export async function lockDrawState(context: Context, categoryId: string): Promise<DrawState> {
  const category = await getCategory(context, categoryId);
  const entries = await listEntryRecords(context, { categoryId });
  return {
    category,
    row: await getDrawRow(context.db, categoryId),
    entries: entries.filter(
      (entry) =>
        entry.isDrawn || (entry.status === 'approved' && hasAllPlayers(entry, category.type)),
    ),
    matches: await lockMatches(context, { categoryId }),
  };
}

/** A hash instead of a fresh random number, so that a saved draw equals its preview. */
export function getLot(entryId: string, lotSalt: number): number {
  return createHash('sha256').update(`${entryId}:${lotSalt}`).digest().readUIntBE(0, 6);
}

/** The confirmed retirements that still keep an entry out. A knockout retirement needs no record. */
export function listRetirements({
  row,
  matches,
}: DrawState): { matchId: string; entryId: string }[] {
  return matches.flatMap((match) => {
    if (!match.retiredSide || match.status !== 'done' || match.round !== 'groups') return [];
    const entryId = match.retiredSide === 'A' ? match.entryA : match.entryB;
    const isWaived = row.waivedRetirementMatchIds.includes(match.id);
    return entryId && !isWaived ? [{ matchId: match.id, entryId }] : [];
  });
}

function getAbsence(entry: EntryRecord, retiredEntryIds: Set<string>): Absence | null {
  if (entry.status === 'withdrawn') return 'withdrawn';
  if (entry.noShow) return 'noShow';
  return retiredEntryIds.has(entry.id) ? 'retired' : null;
}

/** `rankingPoints` is by entry id, and matters only when the draw is generated. */
export function toDraw(state: DrawState, rankingPoints = new Map<string, number>()): Draw {
  const { category, row } = state;
  const retiredEntryIds = new Set(listRetirements(state).map(({ entryId }) => entryId));
  return {
    format: category.format,
    poolSize: category.poolSize,
    tieBreak: category.tieBreak,
    roundScoring: category.roundScoring,
    isLocked: row.isLocked,
    pools: row.pools,
    slots: row.slots,
    matches: state.matches.map(createMatchConverter(row.pools)),
    entries: state.entries.map((entry) => ({
      id: entry.id,
      seed: entry.seed,
      rankingPoints: rankingPoints.get(entry.id) ?? 0,
      lot: getLot(entry.id, row.lotSalt),
      isCheckedIn: entry.checkedIn,
      absence: getAbsence(entry, retiredEntryIds),
    })),
  };
}

/** Runs a draw rule, and turns its refusal into a 409 with a code such as `draw_pool_closed`. */
export function runDrawRule(rule: () => Draw): Draw {
  try {
    return rule();
  } catch (error) {
    if (!(error instanceof DrawRefusalError)) throw error;
    const code = error.reason.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
    throw new ConflictError(`draw_${code}`, error.userMessage);
  }
}
