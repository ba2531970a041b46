import { INDIAN_STATES, MAX_NAME_LENGTH, PLAYER_LEVELS, VISIBILITIES } from '@shuttle-adda/domain';
import type { DefaultValues } from 'react-hook-form';
import { z } from 'zod';
import type { Account } from '@/api/schema';
import { createTextSchema, usernameSchema } from '@/components/form/field-schemas';

export const profileFormSchema = z.object({
  name: createTextSchema(MAX_NAME_LENGTH).min(1, 'Enter your name.'),
  username: usernameSchema,
  city: z.object({ city: z.string(), state: z.enum(INDIAN_STATES) }, 'Choose your city.'),
  level: z.enum(PLAYER_LEVELS, 'Choose your level.'),
  visibility: z.enum(VISIBILITIES, 'Choose who can see your profile.'),
});
export type ProfileFormValues = z.infer<typeof profileFormSchema>;

/** Visibility is never preselected for a new profile: it must be the user's own choice. */
export function getProfileFormValues(account: Account): DefaultValues<ProfileFormValues> {
  const { name, username, city, state, level, visibility, hasProfile } = account;
  return {
    name: name ?? '',
    username: username ?? '',
    city: city && state ? { city, state } : undefined,
    level: level ?? undefined,
    visibility: hasProfile ? visibility : undefined,
  };
}
