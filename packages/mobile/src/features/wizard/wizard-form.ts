import {
  addDays,
  formatAmountInput,
  getIndiaDate,
  MAX_PRIZE_TEXT_LENGTH,
  MAX_TITLE_LENGTH,
  normaliseUpiId,
  UPI_ID_HINT,
  UPI_ID_PATTERN,
} from '@shuttle-adda/domain';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import type { Category, CategoryInput, Tournament, TournamentInput } from '@/api/schema';
import { amountSchema, createTextSchema } from '@/components/form/field-schemas';
import { chosenVenueSchema, createChosenVenue } from '@/features/venue-choice/chosen-venue';

export const STEP_TITLES = ['Basics', 'Categories', 'Format', 'Scoring', 'Review'] as const;
export type Step = (typeof STEP_TITLES)[number];

const DEFAULT_COURT_COUNT = 4;
const DEFAULT_DAYS_AHEAD = 14;

/** A saved category also says whether it has entries and a draw. */
export type WizardCategory = CategoryInput &
  Pick<Category, 'poolSize' | 'tieBreak'> &
  Partial<Pick<Category, 'entryCount' | 'isDrawn'>>;

export const wizardSchema = z.object({
  name: createTextSchema(MAX_TITLE_LENGTH).min(1, 'Name the tournament.'),
  startDate: z.string().min(1, 'Choose a date.'),
  endDate: z.string().min(1, 'Choose a date.'),
  venue: chosenVenueSchema,
  courtNames: z.array(z.string()),
  upiId: z
    .string()
    .overwrite(normaliseUpiId)
    .refine((text) => text === '' || UPI_ID_PATTERN.test(text), UPI_ID_HINT)
    .transform((text) => text || null),
  prizeText: createTextSchema(MAX_PRIZE_TEXT_LENGTH),
  prizePaise: z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(amountSchema.nullable()),
  categories: z.array(z.custom<WizardCategory>()),
}) satisfies z.ZodType<TournamentInput>;

export type WizardValues = z.input<typeof wizardSchema>;
export type WizardForm = UseFormReturn<WizardValues, unknown, z.output<typeof wizardSchema>>;

/** Keeps the first `courtCount` names, and gives any further court an unused number. */
export function resizeCourtNames(courtNames: string[], courtCount: number): string[] {
  const names = courtNames.slice(0, courtCount);
  for (let number = names.length + 1; names.length < courtCount; number++) {
    if (!names.includes(`Court ${number}`)) names.push(`Court ${number}`);
  }
  return names;
}

export function createWizardValues(tournament?: Tournament): WizardValues {
  if (!tournament) {
    const date = addDays(getIndiaDate(new Date()), DEFAULT_DAYS_AHEAD);
    return {
      name: '',
      startDate: date,
      endDate: date,
      venue: null,
      courtNames: resizeCourtNames([], DEFAULT_COURT_COUNT),
      upiId: '',
      prizeText: '',
      prizePaise: '',
      categories: [],
    };
  }
  const { name, startDate, endDate, prizeText, prizePaise, categories } = tournament;
  return {
    name,
    startDate,
    endDate,
    prizeText,
    categories,
    venue: createChosenVenue(tournament.venue),
    courtNames: tournament.courts.map((court) => court.name),
    upiId: tournament.upiId ?? '',
    prizePaise: prizePaise === null ? '' : formatAmountInput(prizePaise),
  };
}
