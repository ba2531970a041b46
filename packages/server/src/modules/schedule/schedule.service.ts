import { DEFAULT_REST_MINUTES } from '@shuttle-adda/domain';
import type { Context } from '../../context';
import { publishChange } from '../live/live.service';
import { getVisibleTournament } from '../tournaments/tournament-access.service';
import { findSchedules, upsertSchedule, type ScheduleRow } from './schedule.queries';
import type { Schedule } from './schedule.schemas';

export async function getScheduleRow(context: Context, tournamentId: string): Promise<ScheduleRow> {
  const [row] = await findSchedules(context.db, [tournamentId]);
  return (
    row ?? {
      tournamentId,
      settings: {
        minRestMinutes: DEFAULT_REST_MINUTES,
        isAutoCalling: false,
        dailyStartTime: null,
      },
      heldMatchIds: [],
      pinnedMatchIds: [],
      plan: { currentMatchIds: [], queue: [], estimatedEndAt: null },
      version: 0,
    }
  );
}

/** The caller must hold the tournament's lock. */
export async function saveAndPublishSchedule(context: Context, row: ScheduleRow): Promise<void> {
  const { tournamentId } = row;
  await upsertSchedule(context.db, row);
  await publishChange(context, { type: 'schedule.updated', tournamentId, recordId: tournamentId });
}

export async function getSchedule(context: Context, tournamentId: string): Promise<Schedule> {
  const { version, settings, plan } = await getScheduleRow(context, tournamentId);
  return { tournamentId, version, settings, ...plan };
}

export async function getVisibleSchedule(
  context: Context,
  viewerId: string | null,
  tournamentId: string,
): Promise<Schedule> {
  await getVisibleTournament(context, viewerId, tournamentId);
  return getSchedule(context, tournamentId);
}
