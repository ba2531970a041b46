import { z } from 'zod';
import { createTextSchema, idSchema, stateSchema } from '../../http/schemas';
import { cityNameSchema } from '../cities/cities.schemas';

export const venueAddressSchema = z.object({
  name: createTextSchema(80).min(1, 'Enter the name of the venue.'),
  address: createTextSchema(200).default(''),
  area: createTextSchema(60).default(''),
  city: cityNameSchema,
  state: stateSchema,
});
export type VenueAddress = z.infer<typeof venueAddressSchema>;

/** Where a game or tournament is played: an existing venue, or one that its creator types in. */
export const venueChoiceSchema = z
  .discriminatedUnion(
    'kind',
    [
      z.object({ kind: z.literal('existing'), id: idSchema }),
      venueAddressSchema.extend({ kind: z.literal('typed') }),
    ],
    'Choose a venue.',
  )
  .meta({ id: 'VenueChoice' });
export type VenueChoice = z.infer<typeof venueChoiceSchema>;

export const venueSummarySchema = z
  .object({
    id: idSchema,
    name: z.string(),
    address: z.string(),
    area: z.string(),
    city: z.string(),
    state: stateSchema,
    isListed: z.boolean(),
  })
  .meta({ id: 'VenueSummary' });
export type VenueSummary = z.infer<typeof venueSummarySchema>;
