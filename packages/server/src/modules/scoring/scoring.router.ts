import type { Route } from '../../http/route';

export const scoringRoutes: Route[] = [];
