import type { Route } from '../../http/route';

export const rankingRoutes: Route[] = [];
