import type { Route } from '../../http/route';

export const venueRoutes: Route[] = [];
