import {
  formatDuration,
  formatRupees,
  GAME_STATUSES,
  MAX_GAME_COST_PAISE,
  MAX_GAME_MINUTES,
  MAX_GAME_NOTES_LENGTH,
  MAX_GAME_SLOTS,
  MAX_VENUE_AREA_LENGTH,
  MIN_GAME_MINUTES,
  MIN_GAME_SLOTS,
  PLAYER_LEVELS,
} from '@shuttle-adda/domain';
import { z } from 'zod';
import { createCursorSchema, limitSchema } from '../../http/pagination';
import {
  createTextSchema,
  idSchema,
  plainDateSchema,
  stateSchema,
  timestampSchema,
} from '../../http/schemas';
import { cityNameSchema } from '../cities/cities.schemas';
import { playerSchema } from '../players/players.schemas';
import {
  positionSchema,
  venueChoiceSchema,
  venueSummarySchema,
} from '../venues/venue-choice.schemas';
import { nearSchema } from '../venues/venue-list.schemas';

const DURATION_HINT = `Choose ${formatDuration(MIN_GAME_MINUTES)} to ${formatDuration(MAX_GAME_MINUTES)}.`;
const SLOTS_HINT = `Choose ${MIN_GAME_SLOTS} to ${MAX_GAME_SLOTS} players.`;

const levelSchema = z.enum(PLAYER_LEVELS);
const instantSchema = z.iso
  .datetime({ offset: true, error: 'Choose a day and a time.' })
  .transform((text) => new Date(text));

export const gameInputSchema = z
  .object({
    venue: venueChoiceSchema,
    startsAt: instantSchema,
    durationMin: z.int().min(MIN_GAME_MINUTES, DURATION_HINT).max(MAX_GAME_MINUTES, DURATION_HINT),
    level: levelSchema,
    costPerPlayerPaise: z
      .int()
      .min(0, 'Enter ₹0 or more.')
      .max(MAX_GAME_COST_PAISE, `Enter ${formatRupees(MAX_GAME_COST_PAISE)} or less.`),
    slots: z.int().min(MIN_GAME_SLOTS, SLOTS_HINT).max(MAX_GAME_SLOTS, SLOTS_HINT),
    notes: createTextSchema(MAX_GAME_NOTES_LENGTH).default(''),
  })
  .meta({ id: 'GameInput' });
export type GameInput = z.infer<typeof gameInputSchema>;

export const gameSummarySchema = z
  .object({
    id: idSchema,
    status: z.enum(GAME_STATUSES),
    startsAt: timestampSchema,
    durationMin: z.int(),
    level: levelSchema,
    costPerPlayerPaise: z.int(),
    slots: z.int(),
    playerCount: z.int(),
    /** In joining order, so the host is first. A list has only the first few. */
    players: z.array(playerSchema),
    venue: venueSummarySchema,
    /** Null without `near`, and for a typed venue, whose exact position is unknown. */
    distanceKm: z.number().nullable(),
    viewerRole: z.enum(['host', 'player', 'viewer']),
  })
  .meta({ id: 'GameSummary' });
export type GameSummary = z.infer<typeof gameSummarySchema>;

export const gameSchema = z
  .object({
    ...gameSummarySchema.omit({ distanceKm: true }).shape,
    notes: z.string(),
    /** Null for a typed venue. */
    position: positionSchema.nullable(),
  })
  .meta({ id: 'Game' });
export type Game = z.infer<typeof gameSchema>;

/** The cursor holds the distance (0 in a list by date), the start and the id. */
const gamePageQuerySchema = z.object({
  cursor: createCursorSchema(z.tuple([z.number(), instantSchema, idSchema])),
  limit: limitSchema,
});
export type GamePageQuery = z.infer<typeof gamePageQuerySchema>;

export const gameFilterSchema = gamePageQuerySchema.extend({
  near: nearSchema.optional(),
  date: plainDateSchema.optional(),
  level: levelSchema.optional(),
  city: cityNameSchema.optional(),
  state: stateSchema.optional(),
  area: createTextSchema(MAX_VENUE_AREA_LENGTH).optional(),
  venueId: idSchema.optional(),
});
export type GameFilter = z.infer<typeof gameFilterSchema>;

export const joinedGamesQuerySchema = gamePageQuerySchema.extend({
  period: z.enum(['upcoming', 'past']).default('upcoming'),
});
export type JoinedGamesQuery = z.infer<typeof joinedGamesQuerySchema>;
