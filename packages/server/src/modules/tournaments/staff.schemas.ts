import { z } from 'zod';
import { idSchema } from '../../http/schemas';
import { playerSchema } from '../players/players.schemas';
import { usernameSchema } from '../profile/profile.schemas';

export const staffInputSchema = z.object({ username: usernameSchema });
export const staffParamsSchema = z.object({ id: idSchema, staffId: idSchema });

export const staffMemberSchema = z
  .object({ id: idSchema, number: z.int(), player: playerSchema })
  .meta({ id: 'StaffMember' });
export type StaffMember = z.infer<typeof staffMemberSchema>;
