import { z } from 'zod';
import { idSchema } from '../../http/schemas';
import { playerSchema } from '../players/players.schemas';

/** What anyone may know of an entry. Matches and draws hold entry ids, which resolve to these. */
export const namedEntrySchema = z
  .object({
    id: idSchema,
    categoryId: idSchema,
    number: z.int(),
    /** The players' names as this viewer sees them, such as `Arjun R / Hidden player #14`. */
    name: z.string(),
    players: z.array(playerSchema),
    isMine: z.boolean(),
    isWithdrawn: z.boolean(),
    checkedIn: z.boolean(),
    noShow: z.boolean(),
    seed: z.int().nullable(),
  })
  .meta({ id: 'NamedEntry' });
export type NamedEntry = z.infer<typeof namedEntrySchema>;
