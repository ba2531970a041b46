import { z } from 'zod';
import { idSchema } from '../../http/schemas';

export const sheetParamsSchema = z.object({
  id: idSchema,
  sheet: z.enum(['pools', 'brackets', 'order-of-play']),
});
export type SheetName = z.infer<typeof sheetParamsSchema>['sheet'];
