import { z } from 'zod';
import { idSchema } from '../../http/schemas';

/** What one viewer gets of a player. Only a `shown` player has an id, username, city or photo. */
export const playerSchema = z
  .object({
    kind: z.enum(['shown', 'hidden', 'deleted', 'placeholder']),
    name: z.string(),
    id: idSchema.nullable(),
    username: z.string().nullable(),
    city: z.string().nullable(),
    photoUrl: z.string().nullable(),
    isViewer: z.boolean(),
  })
  .meta({ id: 'Player' });
export type Player = z.infer<typeof playerSchema>;
