import {
  MAX_VENUE_ADDRESS_LENGTH,
  MAX_VENUE_AREA_LENGTH,
  MAX_VENUE_NAME_LENGTH,
} from '@shuttle-adda/domain';
import { z } from 'zod';
import { createTextSchema, idSchema, stateSchema } from '../../http/schemas';
import { cityNameSchema } from '../cities/cities.schemas';

export const venueAddressSchema = z.object({
  name: createTextSchema(MAX_VENUE_NAME_LENGTH).min(1, 'Enter the name of the venue.'),
  address: createTextSchema(MAX_VENUE_ADDRESS_LENGTH).default(''),
  area: createTextSchema(MAX_VENUE_AREA_LENGTH).default(''),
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

export const positionSchema = z.object({ latitude: z.number(), longitude: z.number() });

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
