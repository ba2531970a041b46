import type { Match } from '../../src/modules/matches/matches.schemas';
import type { Schedule, ScheduleSettings } from '../../src/modules/schedule/schedule.schemas';
import { requireSuccess, type ApiClient } from './api-client';

export function getSchedule(client: ApiClient, tournamentId: string): Promise<Schedule> {
  return requireSuccess(client.get<Schedule>(`/tournaments/${tournamentId}/schedule`));
}

export async function changeScheduleSettings(
  organiser: ApiClient,
  tournamentId: string,
  change: Partial<ScheduleSettings>,
): Promise<void> {
  await requireSuccess(organiser.patch(`/tournaments/${tournamentId}/schedule`, change));
}

export async function callMatch(
  organiser: ApiClient,
  match: Pick<Match, 'id'>,
  courtId: string,
): Promise<void> {
  await requireSuccess(organiser.post(`/matches/${match.id}/call`, { courtId }));
}
