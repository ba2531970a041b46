import { getMatchEntryIds } from '@shuttle-adda/domain';
import type { Context } from '../../context';
import { getEntryUserIds } from '../entries/entry-records.service';
import type { Match } from '../matches/matches.schemas';
import { lockMatch, saveAndPublishMatch } from '../matches/matches.service';
import { notifyUsers } from '../notifications/notifications.service';
import { getCategory } from '../tournaments/categories.service';
import { getCourt, type TournamentDay } from './tournament-day.service';

type Assignment = Partial<Pick<Match, 'courtId' | 'staffId' | 'calledAt'>>;

export async function saveAssignment(
  context: Context,
  day: TournamentDay,
  matchId: string,
  assignment: Assignment,
): Promise<Match> {
  const savedMatch = await saveAndPublishMatch(context, {
    ...(await lockMatch(context, matchId)),
    ...assignment,
  });
  day.matches = day.matches.map((match) => (match.id === matchId ? savedMatch : match));
  return savedMatch;
}

/** Calls a match that the caller has checked, and tells its players. */
export async function saveCall(
  context: Context,
  day: TournamentDay,
  { matchId, courtId }: { matchId: string; courtId: string },
): Promise<void> {
  const match = await saveAssignment(context, day, matchId, {
    courtId,
    calledAt: context.clock.now(),
  });
  const category = await getCategory(context, match.categoryId);
  const entries = day.entries.filter((entry) => getMatchEntryIds(match).includes(entry.id));
  await notifyUsers(context, entries.flatMap(getEntryUserIds), {
    kind: 'matchCalled',
    targetId: matchId,
    title: `Go to ${getCourt(day, courtId).name}`,
    body: `Your ${category.name} match at ${day.tournament.name} has been called.`,
  });
}

export async function clearCall(
  context: Context,
  day: TournamentDay,
  matchId: string,
): Promise<void> {
  await saveAssignment(context, day, matchId, { courtId: null, calledAt: null });
}
