import type { Context } from '../../context';
import type { Player } from '../players/players.schemas';
import {
  createPlayerWithoutProfile,
  loadPlayers,
  type GetPlayer,
} from '../players/players.service';
import { getVisibleTournament } from '../tournaments/tournament-access.service';
import type { NamedEntry } from './entry-names.schemas';
import {
  getEntryUserIds,
  listEntryRecords,
  type EntryPlayerRecord,
  type EntryRecord,
} from './entry-records.service';

function toEntryPlayer(
  record: EntryPlayerRecord,
  entryNumber: number,
  getPlayer: GetPlayer,
): Player {
  // A placeholder keeps its typed name until the account linked to it accepts.
  if (!record.userId || (record.placeholderName && !record.isAccepted)) {
    return createPlayerWithoutProfile('placeholder', record.placeholderName ?? '');
  }
  const player = getPlayer(record.userId);
  return player.kind === 'hidden' ? { ...player, name: `${player.name} #${entryNumber}` } : player;
}

/** Returns a function that names any of `entries` as `viewerId` may see it. */
export async function loadEntryNames(
  context: Context,
  viewerId: string | null,
  entries: EntryRecord[],
): Promise<(entry: EntryRecord) => NamedEntry> {
  const getPlayer = await loadPlayers(context, viewerId, entries.flatMap(getEntryUserIds));
  return (entry) => {
    const players = entry.players.map((record) => toEntryPlayer(record, entry.number, getPlayer));
    const { id, categoryId, number, checkedIn, noShow, seed } = entry;
    return {
      id,
      categoryId,
      number,
      checkedIn,
      noShow,
      seed,
      players,
      name: players.map((player) => player.name).join(' / '),
      isMine: entry.players.some((record) => viewerId !== null && record.userId === viewerId),
      isWithdrawn: entry.status === 'withdrawn',
    };
  };
}

/** The tournament's approved entries, and those that were withdrawn after the draw. */
export async function listNamedEntries(
  context: Context,
  viewerId: string | null,
  tournamentId: string,
): Promise<NamedEntry[]> {
  await getVisibleTournament(context, viewerId, tournamentId);
  const allEntries = await listEntryRecords(context, { tournamentId });
  const entries = allEntries.filter((entry) => entry.status === 'approved' || entry.isDrawn);
  return entries.map(await loadEntryNames(context, viewerId, entries));
}
