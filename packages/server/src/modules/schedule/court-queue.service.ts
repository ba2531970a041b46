import type { Context } from '../../context';
import { publishChange } from '../live/live.service';

/** Tells viewers that the order of play changed. The caller must hold the tournament's lock. */
export function callNextMatches(context: Context, tournamentId: string): Promise<void> {
  return publishChange(context, { type: 'schedule.updated', tournamentId, recordId: tournamentId });
}
