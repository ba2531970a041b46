import { CALL_BLOCKERS, MAX_REST_MINUTES } from '@shuttle-adda/domain';
import { z } from 'zod';
import { idSchema } from '../../http/schemas';

/** Bounds the record that every viewer receives. Later matches have no estimate yet. */
export const MAX_QUEUE_LENGTH = 500;

const settingsShape = {
  minRestMinutes: z
    .int()
    .min(0, 'Enter 0 minutes or more.')
    .max(MAX_REST_MINUTES, `Enter ${MAX_REST_MINUTES} minutes or less.`),
  isAutoCalling: z.boolean(),
  /** `HH:MM` in India. Without it, there are no estimates until the day's first call. */
  dailyStartTime: z.iso.time({ precision: -1, error: 'Choose a time.' }).nullable(),
};

const scheduleSettingsSchema = z.object(settingsShape).meta({ id: 'ScheduleSettings' });
export type ScheduleSettings = z.infer<typeof scheduleSettingsSchema>;

export const settingsChangeSchema = z
  .object(settingsShape)
  .partial()
  .meta({ id: 'ScheduleSettingsChange' });

// Fields that do not apply are omitted, which halves the event that every phone in the hall receives.
const queuedMatchSchema = z
  .object({
    matchId: idSchema,
    /** The court on which the match is up next. */
    upNextCourtId: idSchema.optional(),
    estimatedStartAt: z.iso.datetime().nullable(),
    isHeld: z.literal(true).optional(),
    isPinned: z.literal(true).optional(),
    blocker: z.enum(CALL_BLOCKERS).optional(),
    restEndsAt: z.iso.datetime().optional(),
  })
  .meta({ id: 'QueuedMatch' });
export type QueuedMatch = z.infer<typeof queuedMatchSchema>;

export const scheduleSchema = z
  .object({
    tournamentId: idSchema,
    version: z.int(),
    settings: scheduleSettingsSchema,
    /** The matches that are called or in play. */
    currentMatchIds: z.array(idSchema),
    /** The waiting matches, in the expected order of play. */
    queue: z.array(queuedMatchSchema),
    estimatedEndAt: z.iso.datetime().nullable(),
  })
  .meta({ id: 'Schedule' });
export type Schedule = z.infer<typeof scheduleSchema>;
export type SchedulePlan = Pick<Schedule, 'currentMatchIds' | 'queue' | 'estimatedEndAt'>;

export const callInputSchema = z.object({
  courtId: idSchema,
  overridesRest: z.boolean().default(false),
});
export type CallInput = z.infer<typeof callInputSchema>;

export const holdInputSchema = z.object({ isHeld: z.boolean() });
export const queueIndexSchema = z.object({ index: z.int().min(0).max(MAX_QUEUE_LENGTH) });
