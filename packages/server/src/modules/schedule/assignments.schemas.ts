import { z } from 'zod';
import { idSchema } from '../../http/schemas';

/** An omitted field keeps its value, and null removes the assignment. */
export const matchAssignmentSchema = z
  .object({ courtId: idSchema.nullable().optional(), staffId: idSchema.nullable().optional() })
  .meta({ id: 'MatchAssignment' });
export type MatchAssignment = z.infer<typeof matchAssignmentSchema>;

export const courtParamsSchema = z.object({ id: idSchema, courtId: idSchema });

export const courtChangeSchema = z
  .object({ staffId: idSchema.nullable().optional(), isClosed: z.boolean().optional() })
  .meta({ id: 'CourtChange' });
export type CourtChange = z.infer<typeof courtChangeSchema>;
