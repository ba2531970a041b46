import { z } from 'zod';
import { createTextSchema, stateSchema } from '../../http/schemas';
import { cityNameSchema } from '../cities/cities.schemas';
import { venueSummarySchema } from '../venues/venue-choice.schemas';

export const searchQuerySchema = z.object({
  q: createTextSchema(80),
  /** Matches in this city come first. */
  city: cityNameSchema.optional(),
});
export type SearchQuery = z.infer<typeof searchQuerySchema>;

/** An area, or a whole city if `area` is empty. */
const placeSchema = z
  .object({ city: z.string(), state: stateSchema, area: z.string() })
  .meta({ id: 'Place' });
export type Place = z.infer<typeof placeSchema>;

export const searchResultsSchema = z
  .object({
    places: z.array(placeSchema),
    venues: z.array(venueSummarySchema),
    /** Whether nothing matched as typed, so that the results are for similar spellings. */
    isApproximate: z.boolean(),
  })
  .meta({ id: 'SearchResults' });
export type SearchResults = z.infer<typeof searchResultsSchema>;
