import type { Context } from '../../packages/server/src/context';
import { markNotificationsRead } from '../../packages/server/src/modules/notifications/notifications.service';
import { seedFinishedTournaments } from './finished-tournaments';
import { seedLiveTournament } from './live-tournament';
import type { SeedUsers } from './users';
import { seedUpcomingTournaments } from './upcoming-tournaments';

export async function seedTournaments(context: Context, users: SeedUsers): Promise<void> {
  await seedFinishedTournaments(context, users);
  // The player has long since read the inbox items of past tournaments.
  await markNotificationsRead(context, users.player.id, {
    firstId: 1,
    lastId: Number.MAX_SAFE_INTEGER,
  });
  await seedLiveTournament(context, users);
  await seedUpcomingTournaments(context, users);
}
