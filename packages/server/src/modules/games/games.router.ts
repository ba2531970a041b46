import type { Route } from '../../http/route';

export const gameRoutes: Route[] = [];
