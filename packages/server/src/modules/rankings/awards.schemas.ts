import { FINISHES, RANKED_LEVELS } from '@shuttle-adda/domain';
import { z } from 'zod';
import { createCursorSchema, limitSchema } from '../../http/pagination';
import { idSchema, timestampSchema } from '../../http/schemas';

export const awardSchema = z
  .object({
    tournamentId: idSchema,
    tournamentName: z.string(),
    categoryId: idSchema,
    categoryName: z.string(),
    level: z.enum(RANKED_LEVELS),
    finish: z.enum(FINISHES),
    points: z.int(),
    /** The number of entries that played in the category. */
    fieldSize: z.int(),
    /** The city whose ranking the points count for. */
    city: z.string().nullable(),
    awardedAt: timestampSchema,
    expiresAt: timestampSchema,
  })
  .meta({ id: 'Award' });
export type Award = z.infer<typeof awardSchema>;

const awardedAtSchema = z.iso.datetime().transform((text) => new Date(text));

export const awardQuerySchema = z.object({
  cursor: createCursorSchema(z.tuple([awardedAtSchema, idSchema])),
  limit: limitSchema,
});
export type AwardQuery = z.infer<typeof awardQuerySchema>;
