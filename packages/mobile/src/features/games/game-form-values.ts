import {
  addDays,
  createIndiaInstant,
  findGameStartProblem,
  formatAmountInput,
  formatRupees,
  getIndiaDate,
  getIndiaMinuteOfDay,
  MAX_GAME_COST_PAISE,
  MAX_GAME_MINUTES,
  MAX_GAME_NOTES_LENGTH,
  MIN_GAME_MINUTES,
  parseClockTime,
  PLAYER_LEVELS,
  toClockTime,
  type PlayerLevel,
} from '@shuttle-adda/domain';
import { z } from 'zod';
import type { Game, GameInput, VenueSummary } from '@/api/schema';
import { amountSchema, createTextSchema } from '@/components/form/field-schemas';
import { chosenVenueSchema, createChosenVenue } from '@/features/venue-choice/chosen-venue';

const DEFAULT_START_MINUTE = 19 * 60;
/** Later than this, a new game defaults to tomorrow, so that players have time to join. */
const LAST_SAME_DAY_MINUTE = 17 * 60;
const DEFAULT_DURATION_MIN = 60;
const DEFAULT_SLOTS = 4;

const startSchema = z
  .object({ date: z.string(), time: z.string() })
  .refine(({ date, time }) => date !== '' && time !== '', 'Choose a day and a time.')
  .transform(({ date, time }, refinement) => {
    const startsAt = createIndiaInstant(date, parseClockTime(time));
    const problem = findGameStartProblem(startsAt, new Date());
    if (problem) refinement.addIssue(problem);
    return problem ? z.NEVER : startsAt.toISOString();
  });

const costSchema = z
  .string()
  .trim()
  .min(1, 'Enter the cost, or 0 if the game is free.')
  .pipe(amountSchema)
  .refine(
    (amountPaise) => amountPaise <= MAX_GAME_COST_PAISE,
    `Enter ${formatRupees(MAX_GAME_COST_PAISE)} or less.`,
  );

export const gameFormSchema = z.object({
  venue: chosenVenueSchema,
  startsAt: startSchema,
  durationMin: z.number(),
  level: z.enum(PLAYER_LEVELS),
  costPerPlayerPaise: costSchema,
  slots: z.number(),
  notes: createTextSchema(MAX_GAME_NOTES_LENGTH),
}) satisfies z.ZodType<GameInput>;

export type GameFormValues = z.input<typeof gameFormSchema>;

/** What a link to the form may preset, as the text of its parameters. */
export interface GamePreset {
  startsAt?: string;
  durationMin?: string;
}

function toStartValue(startsAt: Date): GameFormValues['startsAt'] {
  return { date: getIndiaDate(startsAt), time: toClockTime(getIndiaMinuteOfDay(startsAt)) };
}

function getDefaultStart(now: Date): Date {
  const dayOffset = getIndiaMinuteOfDay(now) > LAST_SAME_DAY_MINUTE ? 1 : 0;
  return createIndiaInstant(addDays(getIndiaDate(now), dayOffset), DEFAULT_START_MINUTE);
}

export function getNewGameValues(
  preset: GamePreset & { venue: VenueSummary | null; level: PlayerLevel },
): GameFormValues {
  const now = new Date();
  const presetStart = new Date(preset.startsAt ?? NaN);
  const presetMinutes = Math.round(Number(preset.durationMin)) || DEFAULT_DURATION_MIN;
  return {
    venue: preset.venue && createChosenVenue(preset.venue),
    startsAt: toStartValue(presetStart > now ? presetStart : getDefaultStart(now)),
    durationMin: Math.min(Math.max(presetMinutes, MIN_GAME_MINUTES), MAX_GAME_MINUTES),
    level: preset.level,
    costPerPlayerPaise: '',
    slots: DEFAULT_SLOTS,
    notes: '',
  };
}

export function getGameValues(game: Game): GameFormValues {
  const { durationMin, level, slots, notes } = game;
  return {
    venue: createChosenVenue(game.venue),
    startsAt: toStartValue(new Date(game.startsAt)),
    costPerPlayerPaise: formatAmountInput(game.costPerPlayerPaise),
    durationMin,
    level,
    slots,
    notes,
  };
}
