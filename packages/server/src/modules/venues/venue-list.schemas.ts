import { COURT_SURFACES, MAX_VENUE_AREA_LENGTH, MAX_VENUE_NAME_LENGTH } from '@shuttle-adda/domain';
import { z } from 'zod';
import { createCursorSchema, limitSchema } from '../../http/pagination';
import { createTextSchema, idSchema, stateSchema } from '../../http/schemas';
import { cityNameSchema } from '../cities/cities.schemas';
import { venueSummarySchema } from './venue-choice.schemas';

const NEAR_MESSAGE = 'Give a latitude from −90 to 90 and a longitude from −180 to 180.';

/** `latitude,longitude` in a query string. */
export const nearSchema = z
  .string()
  .max(60)
  .regex(/^-?\d+(\.\d+)?,-?\d+(\.\d+)?$/, NEAR_MESSAGE)
  .transform((text) => {
    const [latitude, longitude] = text.split(',');
    return { latitude: Number(latitude), longitude: Number(longitude) };
  })
  .refine((near) => Math.abs(near.latitude) <= 90 && Math.abs(near.longitude) <= 180, NEAR_MESSAGE);

const venueNameSchema = createTextSchema(MAX_VENUE_NAME_LENGTH);

// A cursor holds the id of the last venue, from which the query reads its sort key.
export const venueListQuerySchema = z.object({
  near: nearSchema.optional().describe('Sorts by distance from `latitude,longitude`.'),
  city: cityNameSchema.optional().describe('Without `near`, this city comes first.'),
  state: stateSchema.optional(),
  onlyCity: z.stringbool().optional().describe('Leaves out the venues of other cities.'),
  area: createTextSchema(MAX_VENUE_AREA_LENGTH)
    .optional()
    .describe('With `onlyCity`, keeps this area alone.'),
  cursor: createCursorSchema(idSchema),
  limit: limitSchema,
});
export type VenueListQuery = z.infer<typeof venueListQuerySchema>;

export const ownVenueQuerySchema = z.object({
  cursor: createCursorSchema(z.tuple([venueNameSchema, idSchema])),
  limit: limitSchema,
});
export type OwnVenueQuery = z.infer<typeof ownVenueQuerySchema>;

export const venueCardSchema = venueSummarySchema
  .omit({ isListed: true })
  .extend({
    latitude: z.number(),
    longitude: z.number(),
    photoUrl: z.string().nullable(),
    priceFromPaise: z.int().nullable().describe('The lowest price per hour.'),
    courtCount: z.int(),
    surfaces: z.array(z.enum(COURT_SURFACES)),
    distanceKm: z.number().nullable(),
  })
  .meta({ id: 'VenueCard' });
export type VenueCard = z.infer<typeof venueCardSchema>;
