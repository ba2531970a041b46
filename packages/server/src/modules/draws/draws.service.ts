import {
  computePodium,
  computePoolTables,
  createMatchConverter,
  type DrawMatch,
} from '@shuttle-adda/domain';
import type { Context } from '../../context';
import { listMatches } from '../matches/matches.service';
import { getCategory } from '../tournaments/categories.service';
import { getVisibleTournament } from '../tournaments/tournament-access.service';
import { getLot } from './draw-state.service';
import { getDrawRow, type DrawRow } from './draws.queries';
import type { CategoryDraw, CategoryPodium, CategoryStandings } from './draws.schemas';

export async function requireVisibleCategory(
  context: Context,
  viewerId: string | null,
  categoryId: string,
): Promise<void> {
  const { tournamentId } = await getCategory(context, categoryId);
  await getVisibleTournament(context, viewerId, tournamentId);
}

export function getDraw(context: Context, categoryId: string): Promise<CategoryDraw> {
  return getDrawRow(context.db, categoryId);
}

/** Reads the matches after `row`, so that a result is never older than the version it is sent with. */
async function listDrawMatches(context: Context, row: DrawRow): Promise<DrawMatch[]> {
  const matches = await listMatches(context, { categoryId: row.categoryId });
  return matches.map(createMatchConverter(row.pools));
}

export async function getStandings(
  context: Context,
  categoryId: string,
): Promise<CategoryStandings> {
  const { tieBreak } = await getCategory(context, categoryId);
  const row = await getDrawRow(context.db, categoryId);
  const entries = row.pools
    .flatMap((pool) => pool.entryIds)
    .map((id) => ({ id, lot: getLot(id, row.lotSalt) }));
  const matches = await listDrawMatches(context, row);
  return {
    categoryId,
    version: row.resultsVersion,
    pools: computePoolTables({ pools: row.pools, tieBreak, entries, matches }),
  };
}

export async function getPodium(context: Context, categoryId: string): Promise<CategoryPodium> {
  const row = await getDrawRow(context.db, categoryId);
  const matches = await listDrawMatches(context, row);
  return { categoryId, version: row.resultsVersion, ...computePodium({ matches }) };
}
