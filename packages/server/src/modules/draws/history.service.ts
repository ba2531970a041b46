import type { Context } from '../../context';
import { createPage, type Page } from '../../http/pagination';
import { loadEntryNames } from '../entries/entry-names.service';
import { listEntryRecords } from '../entries/entry-records.service';
import { loadPlayers } from '../players/players.service';
import { getCategory } from '../tournaments/categories.service';
import { getOwnTournament } from '../tournaments/tournament-access.service';
import * as queries from './history.queries';
import type { HistoryInput, HistoryItem, HistoryQuery } from './history.schemas';

export function recordHistory(context: Context, item: HistoryInput): Promise<void> {
  return queries.insertHistory(context.db, item, context.clock.now());
}

/** Newest first. */
export async function listHistory(
  context: Context,
  userId: string,
  categoryId: string,
  query: HistoryQuery,
): Promise<Page<HistoryItem>> {
  const category = await getCategory(context, categoryId);
  await getOwnTournament(context, userId, category.tournamentId);
  const rows = await queries.findHistory(context.db, categoryId, query);
  const { items, nextCursor } = createPage(rows, query.limit, (row) => row.id);

  const getPlayer = await loadPlayers(
    context,
    userId,
    items.map((row) => row.actorId),
  );
  const entries = await listEntryRecords(context, {
    entryIds: items.flatMap((row) => row.entryIds),
  });
  const nameEntry = await loadEntryNames(context, userId, entries);
  const namesById = new Map(entries.map((entry) => [entry.id, nameEntry(entry).name]));
  return {
    nextCursor,
    items: items.map((row) => ({
      ...row,
      actor: getPlayer(row.actorId),
      entryNames: row.entryIds.flatMap((entryId) => namesById.get(entryId) ?? []),
    })),
  };
}
