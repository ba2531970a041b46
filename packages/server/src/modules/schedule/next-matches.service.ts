import { getIndiaDate, isMatchCalled, isMatchOnCourt, isMatchStarted } from '@shuttle-adda/domain';
import type { Context } from '../../context';
import { loadEntryNames } from '../entries/entry-names.service';
import { listEntryRecords } from '../entries/entry-records.service';
import {
  findPlayerTournaments,
  findUnresolvedMatches,
  type PlayerMatchRow,
  type PlayerTournamentRow,
} from './next-matches.queries';
import type { NextMatch, PlayerTournament } from './next-matches.schemas';
import { findSchedules } from './schedule.queries';
import type { QueuedMatch } from './schedule.schemas';

function chooseNextMatch(
  matches: PlayerMatchRow[],
  queue: QueuedMatch[],
): PlayerMatchRow | undefined {
  const matchesById = new Map(matches.map((match) => [match.id, match]));
  const firstItem = queue.find((item) => !item.isHeld && matchesById.has(item.matchId));
  return matches.find(isMatchOnCourt) ?? matchesById.get(firstItem?.matchId ?? '') ?? matches[0];
}

function getState(match: PlayerMatchRow, item: QueuedMatch | undefined): NextMatch['state'] {
  if (isMatchStarted(match)) return 'playing';
  if (isMatchCalled(match)) return 'called';
  return item?.isHeld ? 'held' : 'waiting';
}

function toNextMatch(
  match: PlayerMatchRow,
  { courts }: PlayerTournamentRow,
  queue: QueuedMatch[],
): Omit<NextMatch, 'opponentName'> {
  const item = queue.find(({ matchId }) => matchId === match.id);
  const upNextCourt = courts.find(({ id }) => id === item?.upNextCourtId);
  const court = upNextCourt ?? courts.find(({ id }) => id === match.courtId);
  const queueIndex =
    item && !item.isHeld ? queue.filter(({ isHeld }) => !isHeld).indexOf(item) : null;
  return {
    ...match,
    state: getState(match, item),
    courtName: court?.name ?? null,
    matchesAheadCount: upNextCourt?.currentMatchCount ?? queueIndex,
    estimatedStartAt: item?.estimatedStartAt ?? null,
    needsCheckIn: !match.isCheckedIn && item?.blocker === 'notCheckedIn',
  };
}

/** The user's next match in each of their current tournaments. */
export async function listNextMatches(
  context: Context,
  userId: string,
): Promise<PlayerTournament[]> {
  const tournaments = await findPlayerTournaments(
    context.db,
    userId,
    getIndiaDate(context.clock.now()),
  );
  if (tournaments.length === 0) return [];
  const tournamentIds = tournaments.map(({ id }) => id);
  const matches = await findUnresolvedMatches(context.db, userId, tournamentIds);
  const schedules = await findSchedules(context.db, tournamentIds);
  const opponents = await listEntryRecords(context, {
    entryIds: matches.flatMap((match) => match.opponentId ?? []),
  });
  const nameEntry = await loadEntryNames(context, userId, opponents);

  return tournaments.map((tournament) => {
    const queue = schedules.find((row) => row.tournamentId === tournament.id)?.plan.queue ?? [];
    const match = chooseNextMatch(
      matches.filter((row) => row.tournamentId === tournament.id),
      queue,
    );
    if (!match) return { ...tournament, nextMatch: null };
    const opponent = opponents.find(({ id }) => id === match.opponentId);
    const opponentName = opponent ? nameEntry(opponent).name : null;
    return {
      ...tournament,
      nextMatch: { ...toNextMatch(match, tournament, queue), opponentName },
    };
  });
}
