import { z } from 'zod';
import type { Context } from '../../context';

export const LIVE_CHANNEL = 'live_events';

export const LIVE_EVENT_TYPES = [
  'match.updated',
  'standings.updated',
  'draw.updated',
  'podium.updated',
  'tournament.updated',
  'schedule.updated',
] as const;
export type LiveEventType = (typeof LIVE_EVENT_TYPES)[number];

/** What crosses processes. NOTIFY carries under 8,000 bytes, so it names the record only. */
export const liveChangeSchema = z.object({
  type: z.enum(LIVE_EVENT_TYPES),
  tournamentId: z.string(),
  recordId: z.string(),
});
export type LiveChange = z.infer<typeof liveChangeSchema>;

/** Equal for all changes to one record, which one event covers. */
export function getChangeKey({ type, recordId }: LiveChange): string {
  return `${type} ${recordId}`;
}

/** Declares an event. Its record is the same for all viewers, so it holds ids and no names. */
export interface LiveEventSource {
  type: LiveEventType;
  record: z.ZodType;
  /** Resolves with null if the record no longer exists. */
  loadRecord(context: Context, recordId: string): Promise<unknown>;
}
