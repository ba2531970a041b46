import type { Route } from './http/route';
import { accountDeletionRoutes } from './modules/account-deletion/account-deletion.router';
import { authRoutes } from './modules/auth/auth.router';
import { bookingRoutes } from './modules/bookings/bookings.router';
import { cityRoutes } from './modules/cities/cities.router';
import { drawEventSources, drawRoutes } from './modules/draws/draws.router';
import { entryRoutes } from './modules/entries/entries.router';
import { exportRoutes } from './modules/exports/exports.router';
import { gameRoutes } from './modules/games/games.router';
import type { LiveEventSource } from './modules/live/live.schemas';
import { matchEventSources, matchRoutes } from './modules/matches/matches.router';
import { notificationRoutes } from './modules/notifications/notifications.router';
import { playerRoutes } from './modules/players/players.router';
import { profileRoutes } from './modules/profile/profile.router';
import { rankingRoutes } from './modules/rankings/rankings.router';
import { scheduleEventSources, scheduleRoutes } from './modules/schedule/schedule.router';
import { scoringRoutes } from './modules/scoring/scoring.router';
import { searchRoutes } from './modules/search/search.router';
import { sharingRoutes } from './modules/sharing/sharing.router';
import { systemRoutes } from './modules/system/system.router';
import { staffRoutes } from './modules/tournaments/staff.router';
import { tournamentEventSources, tournamentRoutes } from './modules/tournaments/tournaments.router';
import { venueRoutes } from './modules/venues/venues.router';

export const routes: Route[] = [
  ...systemRoutes,
  ...gameRoutes,
  ...venueRoutes,
  ...bookingRoutes,
  ...searchRoutes,
  ...cityRoutes,
  ...tournamentRoutes,
  ...staffRoutes,
  ...entryRoutes,
  ...drawRoutes,
  ...matchRoutes,
  ...scoringRoutes,
  ...scheduleRoutes,
  ...rankingRoutes,
  ...playerRoutes,
  ...authRoutes,
  ...profileRoutes,
  ...accountDeletionRoutes,
  ...notificationRoutes,
  ...sharingRoutes,
  ...exportRoutes,
];

export const liveEventSources: LiveEventSource[] = [
  ...tournamentEventSources,
  ...matchEventSources,
  ...drawEventSources,
  ...scheduleEventSources,
];
