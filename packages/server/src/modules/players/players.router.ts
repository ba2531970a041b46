import type { Route } from '../../http/route';

export const playerRoutes: Route[] = [];
