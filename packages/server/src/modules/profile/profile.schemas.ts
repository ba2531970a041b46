import {
  MAX_NAME_LENGTH,
  normaliseUsername,
  PLAYER_LEVELS,
  USERNAME_HINT,
  USERNAME_PATTERN,
  VISIBILITIES,
} from '@shuttle-adda/domain';
import { z } from 'zod';
import { createTextSchema, idSchema, stateSchema } from '../../http/schemas';
import { cityNameSchema } from '../cities/cities.schemas';

export const usernameSchema = z
  .string()
  .max(100)
  .overwrite(normaliseUsername)
  .refine((username) => USERNAME_PATTERN.test(username), USERNAME_HINT);

export const playerNameSchema = createTextSchema(MAX_NAME_LENGTH).min(1, 'Enter a name.');

export const profileInputSchema = z
  .object({
    name: playerNameSchema,
    username: usernameSchema,
    city: cityNameSchema,
    state: stateSchema,
    level: z.enum(PLAYER_LEVELS),
    visibility: z.enum(VISIBILITIES),
  })
  .meta({ id: 'ProfileInput' });
export type ProfileInput = z.infer<typeof profileInputSchema>;

/** The signed-in user's own record. The profile fields are null until Profile setup is saved. */
export const accountSchema = z
  .object({
    id: idSchema,
    username: z.string().nullable(),
    email: z.string().nullable(),
    name: z.string().nullable(),
    city: z.string().nullable(),
    state: stateSchema.nullable(),
    level: z.enum(PLAYER_LEVELS).nullable(),
    visibility: z.enum(VISIBILITIES),
    photoUrl: z.string().nullable(),
    hasPasscode: z.boolean(),
    hasProfile: z.boolean(),
  })
  .meta({ id: 'Account' });
export type Account = z.infer<typeof accountSchema>;
