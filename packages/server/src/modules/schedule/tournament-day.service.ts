import type { QueueState } from '@shuttle-adda/domain';
import type { Context } from '../../context';
import { NotFoundError } from '../../http/errors';
import { listEntryRecords, type EntryRecord } from '../entries/entry-records.service';
import type { Match } from '../matches/matches.schemas';
import { listMatches } from '../matches/matches.service';
import type { TournamentRow } from '../tournaments/tournament-access.service';
import { findTournamentState } from '../tournaments/tournament-status.service';
import type { TournamentCourt } from '../tournaments/tournaments.schemas';
import { listCourts } from '../tournaments/tournaments.service';
import type { ScheduleRow } from './schedule.queries';
import { getScheduleRow } from './schedule.service';

/** Everything that the court queue depends on. A change updates it in place. */
export interface TournamentDay {
  tournament: TournamentRow;
  courts: TournamentCourt[];
  entries: EntryRecord[];
  matches: Match[];
  schedule: ScheduleRow;
}

/**
 * The caller must hold the tournament's lock. The matches are not locked, so that rallies go on:
 * without that lock only the score of a started match can change.
 */
export async function loadTournamentDay(
  context: Context,
  tournamentId: string,
): Promise<TournamentDay> {
  const tournament = await findTournamentState(context, tournamentId);
  if (!tournament) throw new NotFoundError('tournament');
  return {
    tournament,
    courts: await listCourts(context, tournamentId),
    entries: await listEntryRecords(context, { tournamentId }),
    matches: await listMatches(context, { tournamentId }),
    schedule: await getScheduleRow(context, tournamentId),
  };
}

export function toQueueState(
  { courts, entries, matches, schedule }: TournamentDay,
  now: Date,
): QueueState {
  return {
    now,
    courts,
    matches,
    minRestMinutes: schedule.settings.minRestMinutes,
    heldMatchIds: schedule.heldMatchIds,
    pinnedMatchIds: schedule.pinnedMatchIds,
    entries: entries.map(({ id, players, checkedIn }) => ({
      id,
      isCheckedIn: checkedIn,
      // A placeholder that is linked to an account is one player under both ids.
      playerIds: players
        .flatMap((player) => [player.userId, player.placeholderId])
        .filter((playerId) => playerId !== null),
    })),
  };
}

export function getCourt(day: TournamentDay, courtId: string): TournamentCourt {
  const court = day.courts.find(({ id }) => id === courtId);
  if (!court) throw new NotFoundError('court');
  return court;
}
