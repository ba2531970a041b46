import { z } from 'zod';
import { createTextSchema, stateSchema } from '../../http/schemas';

export const cityNameSchema = createTextSchema(60).min(1, 'Choose a city.');

export const citySchema = z
  .object({ city: z.string(), state: stateSchema, latitude: z.number(), longitude: z.number() })
  .meta({ id: 'City' });
export type City = z.infer<typeof citySchema>;

export const cityQuerySchema = z.object({ q: createTextSchema(60).default('') });
