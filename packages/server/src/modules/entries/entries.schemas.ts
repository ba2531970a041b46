import { z } from 'zod';
import { idSchema } from '../../http/schemas';
import { playerNameSchema, usernameSchema } from '../profile/profile.schemas';

export const playerChoiceSchema = z
  .discriminatedUnion('kind', [
    z.object({ kind: z.literal('account'), username: usernameSchema }),
    z.object({ kind: z.literal('typed'), name: playerNameSchema }),
  ])
  .meta({ id: 'PlayerChoice' });
export type PlayerChoice = z.infer<typeof playerChoiceSchema>;

export const deskEntryInputSchema = z
  .object({
    categoryId: idSchema,
    players: z.array(playerChoiceSchema).min(1).max(2),
    checkedIn: z.boolean().default(false),
  })
  .meta({ id: 'DeskEntryInput' });
export type DeskEntryInput = z.infer<typeof deskEntryInputSchema>;
